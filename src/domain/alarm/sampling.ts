import { MINUTE_MS, SECOND_MS } from '../time';
import type { Alarm } from './alarm';
import { fastestRunMs, leastKmToStation } from './reach';

/** Rings within 15 s of entering the circle. */
export const DENSEST_INTERVAL_MS = 12 * SECOND_MS;
/** Few steps, because each change of rate costs a fix of its own. */
const SPARSER_INTERVALS_MS = [10 * MINUTE_MS, 5 * MINUTE_MS, 2 * MINUTE_MS, 40 * SECOND_MS];
/** Before the first fix, and while riding a loop of line that lies inside the circle. */
const SEARCH_INTERVAL_MS = 40 * SECOND_MS;

/** Leaves room for two fixes before the fastest train could reach the circle, so one may fail. */
export function fixIntervalMs(alarm: Alarm): number {
  const { lastFix, heard } = alarm.watch;
  if (!lastFix) return SEARCH_INTERVAL_MS;
  const gapKm = leastKmToStation(alarm, lastFix) - alarm.triggerKm;
  if (gapKm < 0 && heard.includes('passingBy')) return SEARCH_INTERVAL_MS;
  const roomMs = fastestRunMs(gapKm) / 2;
  return SPARSER_INTERVALS_MS.find((intervalMs) => intervalMs <= roomMs) ?? DENSEST_INTERVAL_MS;
}
