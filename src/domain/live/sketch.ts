import { toRadians, type Position } from '../geo';

export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  width: number;
  height: number;
}

/** About a kilometre, so that a single place does not zoom without end. */
const SMALLEST_SPAN_DEGREES = 0.01;

function extent(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, span: Math.max(SMALLEST_SPAN_DEGREES, high - low) };
}

export const boundsOf = (places: readonly Position[]) => ({
  lat: extent(places.map((place) => place.lat)),
  lng: extent(places.map((place) => place.lng)),
});

/** A north-up projection, true to shape, that fits `places` inside the frame's margin. */
export function fitToFrame(places: readonly Position[], frame: Frame, marginPx: number) {
  const { lat, lng } = boundsOf(places);
  const eastScale = Math.cos(toRadians(lat.middle));
  const pxPerDegree = Math.min(
    (frame.width - 2 * marginPx) / (lng.span * eastScale),
    (frame.height - 2 * marginPx) / lat.span,
  );
  return (place: Position): Point => ({
    x: frame.width / 2 + (place.lng - lng.middle) * eastScale * pxPerDegree,
    y: frame.height / 2 - (place.lat - lat.middle) * pxPerDegree,
  });
}

/** Of points listed by importance, those in the frame that have a line of text to themselves. */
export function withRoomForLabels<T extends Point>(points: T[], frame: Frame, linePx: number): T[] {
  const labelled: T[] = [];
  for (const point of points) {
    const isInFrame =
      point.x > 0 && point.x < frame.width && point.y > linePx && point.y < frame.height - linePx;
    if (isInFrame && labelled.every(({ y }) => Math.abs(y - point.y) >= linePx))
      labelled.push(point);
  }
  return labelled;
}

/** Beside a place on a line that runs across the frame, a label would cover the line. */
export function clearOfLine<T extends Point>(points: T[], frame: Frame, gapPx: number): T[] {
  const [across, down] = [extent(points.map(({ x }) => x)), extent(points.map(({ y }) => y))];
  if (across.span < 2 * down.span) return points;
  return points.map((point) => ({
    ...point,
    x: point.x + (point.x < frame.width / 2 ? -gapPx : gapPx),
    y: point.y + (point.y < down.middle ? -gapPx : gapPx),
  }));
}
