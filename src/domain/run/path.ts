import { clamp } from '../clamp';
import { hasPosition, haversineKm, toRadians, type Position } from '../geo';

/** A place on a route, `km` from its origin. */
interface Milestone {
  km: number;
  lat: number | null;
  lng: number | null;
}

interface Projection {
  /** Along the route, from the origin. */
  km: number;
  /** From the straight line between the two nearest places. */
  offsetKm: number;
  isOnRoute: boolean;
}

/** Covers a station's surveyed position and the length of a train. */
const ROUTE_WIDTH_KM = 2;
/** What a kilometre from the expected place costs, in kilometres of offset. */
const AHEAD_COST = 0.01;
const BEHIND_COST = 0.03;
const HINT_MAX_COST_KM = 1;

/** Where `value` lies between two others, from 0 to 1. */
export const fractionBetween = (from: number, to: number, value: number) =>
  to > from ? clamp((value - from) / (to - from), 0, 1) : 0;

export const interpolate = (from: number, to: number, fraction: number) =>
  from + (to - from) * fraction;

const pointBetween = (from: Position, to: Position, fraction: number): Position => ({
  lat: interpolate(from.lat, to.lat, fraction),
  lng: interpolate(from.lng, to.lng, fraction),
});

/** The places with a position, less any that lies too far from both neighbours to be true. */
export function locatedPlaces<T extends Milestone>(path: readonly T[]): (T & Position)[] {
  const places = path.filter(hasPosition);
  return places.filter(
    (place, index) =>
      ![places[index - 1], places[index + 1]].every(
        (other) => other && haversineKm(place, other) > 1.5 * Math.abs(place.km - other.km) + 10,
      ),
  );
}

function projectOnLeg(from: Milestone & Position, to: Milestone & Position, at: Position) {
  const eastScale = Math.cos(toRadians(at.lat));
  const [east, north] = [(to.lng - from.lng) * eastScale, to.lat - from.lat];
  const along = (at.lng - from.lng) * eastScale * east + (at.lat - from.lat) * north;
  const fraction = fractionBetween(0, east ** 2 + north ** 2, along);
  const offsetKm = haversineKm(at, pointBetween(from, to, fraction));

  // Track that is longer than the straight line bows away from it, by this much at most.
  const trackKm = to.km - from.km;
  const bowKm = Math.sqrt(Math.max(0, trackKm ** 2 - haversineKm(from, to) ** 2)) / 2;
  const bowHereKm = bowKm * 2 * Math.sqrt(fraction * (1 - fraction));
  return {
    km: interpolate(from.km, to.km, fraction),
    offsetKm,
    isOnRoute: offsetKm <= ROUTE_WIDTH_KM + bowHereKm,
  };
}

/**
 * The point of the route nearest to `position`, or null if under two places have a position. Where
 * a route doubles back on itself, `expectedKm` picks the pass, with a preference for going on.
 */
export function projectOnPath(
  path: readonly Milestone[],
  position: Position,
  expectedKm: number | null = null,
): Projection | null {
  function cost({ km, offsetKm }: Projection) {
    const aheadKm = km - (expectedKm ?? km);
    const hintCost = Math.max(aheadKm * AHEAD_COST, -aheadKm * BEHIND_COST);
    return offsetKm + Math.min(HINT_MAX_COST_KM, hintCost);
  }

  let best: Projection | null = null;
  let from: (Milestone & Position) | undefined;
  for (const to of locatedPlaces(path)) {
    const candidate = from && projectOnLeg(from, to, position);
    if (candidate && (!best || cost(candidate) < cost(best))) best = candidate;
    from = to;
  }
  return best;
}

/** The two places on either side of `km`, which are one and the same beyond either end. */
export function legAtKm<T extends { km: number }>(places: readonly T[], km: number) {
  const from = places.findLast((place) => place.km <= km) ?? places[0];
  const to = places.find((place) => place.km > km) ?? from;
  return from && to ? { from, to, fraction: fractionBetween(from.km, to.km, km) } : null;
}

export function positionAtKm(path: readonly Milestone[], km: number): Position | null {
  const leg = legAtKm(locatedPlaces(path), km);
  return leg && pointBetween(leg.from, leg.to, leg.fraction);
}
