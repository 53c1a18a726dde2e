import { clamp } from '../clamp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { isSuccessor, type Alarm } from './alarm';
import { likelyArrivalMs } from './arrival';
import { clockAlarmAtMs } from './clock';
import { lacksFix } from './sampling';
import { nearlyDueAtMs, watchingSinceMs } from './sleep';

/** Time for a report, and a second try at it, to call off the clock alarm. */
export const LAST_REPORT_AHEAD_MS = 90 * SECOND_MS;
/** While the phone can see, reports serve only to catch a diversion, so they are few. */
const ROUTINE_GAP_MS = { least: 30 * MINUTE_MS, most: 4 * HOUR_MS };
/** The wait after a failed request doubles each time. */
const RETRY_GAP_MS = { least: MINUTE_MS, most: 10 * MINUTE_MS };
/** Nearer to the ring than this, a report can change when it comes. */
const URGENT_WITHIN_MS = 90 * MINUTE_MS;

function reportGapMs(alarm: Alarm, askedAtMs: number): number {
  const { reportTries } = alarm.watch;
  if (reportTries > 0) {
    return Math.min(RETRY_GAP_MS.least * 2 ** (reportTries - 1), RETRY_GAP_MS.most);
  }
  const halfOfRestMs = ((likelyArrivalMs(alarm) ?? Infinity) - askedAtMs) / 2;
  return Math.round(clamp(halfOfRestMs, ROUTINE_GAP_MS.least, ROUTINE_GAP_MS.most));
}

/** When the next routine report or retry is due; null if the alarm has no use for one. */
export function reportDueAtMs(alarm: Alarm): number | null {
  const { run, state, watch } = alarm;
  if (!run || state !== 'Armed' || isSuccessor(alarm) || watch.report?.hasReachedStop) return null;
  const firstAtMs = Math.max(nearlyDueAtMs(run), watchingSinceMs(alarm));
  const askedAtMs = watch.reportAskedAtMs ?? -Infinity;
  return askedAtMs < firstAtMs ? firstAtMs : askedAtMs + reportGapMs(alarm, askedAtMs);
}

/** `urgent` goes first at the proxy. */
export type ReportNeed = 'routine' | 'urgent';

/** Each report costs a provider call, so one is fetched only when it could change the ring. */
export function reportNeed(alarm: Alarm, nowMs: number): ReportNeed | null {
  const dueAtMs = reportDueAtMs(alarm);
  if (!alarm.run || dueAtMs === null || nowMs < nearlyDueAtMs(alarm.run)) return null;
  const { report, reportAskedAtMs } = alarm.watch;
  const toRingMs = clockAlarmAtMs(alarm) - nowMs;
  const isLastChance =
    lacksFix(alarm, nowMs) &&
    toRingMs <= LAST_REPORT_AHEAD_MS &&
    nowMs - (reportAskedAtMs ?? 0) >= RETRY_GAP_MS.least;
  if (nowMs < dueAtMs && !isLastChance) return null;
  return !report || toRingMs <= URGENT_WITHIN_MS ? 'urgent' : 'routine';
}
