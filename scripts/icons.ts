import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { BRAND_MARK } from '@/constants/brandMark';
import { lightPalette } from '@/constants/colors';

/** `margin` is in the mark's grid units. Without a `corner` radius the ground is transparent. */
const ICONS = [
  { file: 'assets/brand/icon.png', widthPx: 1024, margin: 6, corner: 0 },
  // Android crops an adaptive icon to the middle two thirds.
  { file: 'assets/brand/mark.png', widthPx: 1024, margin: 18 },
  { file: 'assets/brand/notification.png', widthPx: 96, margin: 0, ink: lightPalette.inverse },
  { file: 'public/icon-192.png', widthPx: 192, margin: 6, corner: 15 },
  { file: 'public/icon-512.png', widthPx: 512, margin: 6, corner: 15 },
];

for (const { file, widthPx, margin, corner, ink = lightPalette.onAccent } of ICONS) {
  const side = BRAND_MARK.gridSize + 2 * margin;
  const ground =
    corner === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${corner}" fill="${lightPalette.accent}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">${ground}
    <path transform="translate(${margin} ${margin})" d="${BRAND_MARK.path}" fill="none" stroke="${ink}"
      stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round"/></svg>`;
  writeFileSync(
    file,
    new Resvg(svg, { fitTo: { mode: 'width', value: widthPx } }).render().asPng(),
  );
}
