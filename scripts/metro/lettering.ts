import { Resvg } from '@resvg/resvg-js';
import type { Point } from './layout';

/** Half the height of Inter's capitals, in ems. */
export const HALF_CAP = 0.364;

export const font = {
  loadSystemFonts: false,
  defaultFontFamily: 'Inter',
  fontFiles: ['500Medium', '700Bold'].map((weight) =>
    require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
  ),
};

const escape = (words: string) => words.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const spans = new Map<string, number>();

/** The width in ems of some letters between two bars, which give spaces and bearings an edge. */
function barredSpan(letters: string, weight: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"><text font-size="1" font-weight="${weight}">|${escape(letters)}|</text></svg>`;
  const span = spans.get(svg) ?? new Resvg(svg, { font }).getBBox()!.width;
  spans.set(svg, span);
  return span;
}

/**
 * Writes rows of text with their capitals centred on a point's height. Each letter starts on a
 * whole pixel, so that it is drawn alike wherever it occurs and the image compresses far better.
 */
export function lettering(pxPerUnit: number) {
  const snap = (units: number) => Math.round(units * pxPerUnit) / pxPerUnit;
  /** `lean` puts the text left of the point (-1), across it (0) or right of it (1). */
  return (
    words: string,
    [x, y]: Point,
    colour: string,
    { size = 1, weight = 500, lean = 1, spacing = 0 } = {},
  ) => {
    let width = 0;
    const offsets = [...words].map((letter, index, letters) => {
      const next = letters[index + 1] ?? '';
      const offset = width;
      width += size * (barredSpan(letter + next, weight) - barredSpan(next, weight)) + spacing;
      return offset;
    });
    const left = x + ((lean - 1) * width) / 2;
    const starts = offsets.map((offset) => snap(left + offset)).join(' ');
    return `<text x="${starts}" y="${snap(y + HALF_CAP * size)}" fill="${colour}" font-size="${size}" font-weight="${weight}">${escape(words)}</text>`;
  };
}
