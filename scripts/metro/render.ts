import { renderAsync } from '@resvg/resvg-js';
import { drawCity } from './draw';
import { papers, type Scheme } from './inks';
import { detailPxPerUnit, SHEET_CORNER, type CityLayout } from './layout';
import { font } from './lettering';

/** Android shrinks a bitmap without mipmaps, so a map seen from afar needs a smaller image. */
export const IMAGE_SHRINK = { detail: 1, overview: 3 };

export type ImageKind = keyof typeof IMAGE_SHRINK;

/** RGBA pixels of SVG elements on the city's grid. */
export async function rasterise(
  city: CityLayout,
  elements: string[],
  pxPerUnit: number,
  background?: string,
) {
  const { pixels, width, height } = await renderAsync(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${SHEET_CORNER.join(' ')} ${city.size.join(' ')}">${elements.join('')}</svg>`,
    { background, fitTo: { mode: 'zoom', value: pxPerUnit }, font },
  );
  return { pixels, width, height };
}

export function renderMap(city: CityLayout, scheme: Scheme, kind: ImageKind) {
  const paper = papers[scheme];
  const elements = Object.values(drawCity(city, paper)).flat();
  return rasterise(city, elements, detailPxPerUnit(city) / IMAGE_SHRINK[kind], paper.land);
}

export const imageFile = (city: CityLayout, scheme: Scheme, kind: ImageKind) =>
  `${city.cityId}-${scheme}-${kind}.webp`;
