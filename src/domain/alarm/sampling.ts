import { SECOND_MS } from '../time';
import type { Alarm } from './alarm';
import { fastestRunMs, leastKmToStation } from './reach';

/** Rings within 15 s of entering the circle. */
export const DENSEST_INTERVAL_MS = 12 * SECOND_MS;
/** Few steps, because each change of rate costs a fix of its own. */
const SPARSER_INTERVALS_MS = [600, 300, 120, 60, 30].map((seconds) => seconds * SECOND_MS);
/** Before the first fix, and while riding a loop of line that lies inside the circle. */
const SEARCH_INTERVAL_MS = 30 * SECOND_MS;
/** A fix is overdue after this many intervals, and the phone is then asked for one outright. */
export const OVERDUE_INTERVALS = 1.5;
/** The fastest train covers this between two of the densest fixes. A 2 km circle cannot spare it. */
const slackKm = (triggerKm: number) => (triggerKm > 2 ? 0.5 : 0);

/** Short enough that a missing fix is noticed as the fastest train enters the circle. */
export function fixIntervalMs(alarm: Alarm): number {
  const { lastFix, heard } = alarm.watch;
  if (!lastFix) return SEARCH_INTERVAL_MS;
  const gapKm = leastKmToStation(alarm, lastFix) - alarm.triggerKm;
  if (gapKm < 0 && heard.includes('passingBy')) return SEARCH_INTERVAL_MS;
  const roomMs = fastestRunMs(gapKm + slackKm(alarm.triggerKm)) / OVERDUE_INTERVALS;
  return SPARSER_INTERVALS_MS.find((intervalMs) => intervalMs <= roomMs) ?? DENSEST_INTERVAL_MS;
}
