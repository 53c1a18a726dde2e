import { SECOND_MS } from '../time';
import { keptWatchingAfter, usesLocation, type Alarm } from './alarm';
import { fastestRunMs, leastKmToStation } from './reach';
import { watchingSinceMs } from './sleep';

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
  const { lastFix } = alarm.watch;
  if (!lastFix) return SEARCH_INTERVAL_MS;
  const gapKm = leastKmToStation(alarm, lastFix) - alarm.triggerKm;
  if (gapKm < 0 && keptWatchingAfter(alarm, 'passingBy')) return SEARCH_INTERVAL_MS;
  const roomMs = fastestRunMs(gapKm + slackKm(alarm.triggerKm)) / OVERDUE_INTERVALS;
  return SPARSER_INTERVALS_MS.find((intervalMs) => intervalMs <= roomMs) ?? DENSEST_INTERVAL_MS;
}

/** An alarm that does not use the location is without a fix from the start. */
export const fixOverdueAtMs = (alarm: Alarm) =>
  usesLocation(alarm)
    ? (alarm.watch.lastFix?.atMs ?? watchingSinceMs(alarm)) +
      fixIntervalMs(alarm) * OVERDUE_INTERVALS
    : -Infinity;

/** The train's reports and the clock have to stand in for the phone. */
export const lacksFix = (alarm: Alarm, nowMs: number) => nowMs >= fixOverdueAtMs(alarm);

/** Watching, but the fix that was due has not come. */
export const isBlind = (alarm: Alarm, nowMs: number) =>
  usesLocation(alarm) && lacksFix(alarm, nowMs);
