import type { Point } from './layout';
import { distance, towards } from './network';

/** Path data through the points, with each bend rounded. */
export function roundedPath(points: Point[], reach = 1): string {
  return points
    .map((point, index) => {
      const before = points[index - 1];
      const after = points[index + 1];
      if (!before) return `M${point}`;
      if (!after) return `L${point}`;
      const cut = Math.min(reach, distance(point, before) / 2, distance(point, after) / 2);
      return `L${towards(point, before, cut)}Q${point} ${towards(point, after, cut)}`;
    })
    .join('');
}

export const stroke = (path: string, colour: string, width: number, more = 'fill="none"') =>
  `<path d="${path}" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" ${more}/>`;

export const disc = ([x, y]: Point, radius: number, colour: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;
