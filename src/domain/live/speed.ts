import { z } from 'zod';
import type { LiveStatus } from '../records/live';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { isOnItsWay, lastPassedStop, staleReportMin, standingStop } from '../run/progress';

export const sightingSchema = z.object({ atMs: z.number(), km: z.number() });
export type Sighting = z.infer<typeof sightingSchema>;

export interface Speed {
  kmh: number;
  isApproximate: boolean;
}

/** Above any Indian train, so a higher figure is a corrected position. */
export const TOP_SPEED_KMH = 180;
const SHORTEST_SPAN_MS = 45 * SECOND_MS;
const LONGEST_SPAN_MS = 20 * MINUTE_MS;
const SIGHTINGS_KEPT = 4;

export const averageKmh = (from: Sighting, to: Sighting) =>
  ((to.km - from.km) / (to.atMs - from.atMs)) * HOUR_MS;

export const approximately = (kmh: number): Speed => ({
  kmh: Math.round(kmh / 5) * 5,
  isApproximate: true,
});

/** A repeated position is left out: the provider repeats one for a train that is moving, too. */
export function withSighting(sightings: Sighting[], live: LiveStatus): Sighting[] {
  if (!live.isTracked || live.runState !== 'running') return sightings;
  if (live.updatedAt === null || live.positionKm === null) return sightings;
  const sighting = { atMs: Date.parse(live.updatedAt), km: live.positionKm };
  const last = sightings.at(-1);
  const isNews = !last || (sighting.atMs > last.atMs && sighting.km !== last.km);
  return isNews ? [...sightings, sighting].slice(-SIGHTINGS_KEPT) : sightings;
}

/** The provider's figure; else the average between its last two reports; else none. */
export function currentSpeed(live: LiveStatus, sightings: Sighting[], nowMs: number): Speed | null {
  if (!isOnItsWay(live) || staleReportMin(live, nowMs) !== null) return null;
  if (standingStop(live) || live.isHeld) return { kmh: 0, isApproximate: false };
  if (live.speedKmh !== null && live.speedKmh >= 0 && live.speedKmh <= TOP_SPEED_KMH) {
    return { kmh: Math.round(live.speedKmh), isApproximate: false };
  }

  const last = sightings.at(-1);
  if (!last || last.atMs !== Date.parse(live.updatedAt ?? '')) return null;
  const left = lastPassedStop(live);
  const departure = left?.actDep ? [{ atMs: Date.parse(left.actDep), km: left.distanceKm }] : [];
  // Counting from the last departure keeps the halt out of the average.
  const sinceHalt = sightings.filter(({ atMs }) => atMs > (departure[0]?.atMs ?? 0));
  const earlier = [...departure, ...sinceHalt].findLast(
    ({ atMs }) => last.atMs - atMs >= SHORTEST_SPAN_MS,
  );
  if (!earlier || last.atMs - earlier.atMs > LONGEST_SPAN_MS) return null;
  const kmh = averageKmh(earlier, last);
  return kmh > 0 && kmh <= TOP_SPEED_KMH ? approximately(kmh) : null;
}
