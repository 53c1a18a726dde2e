import { clamp } from '../clamp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { Alarm } from './alarm';
import { fastestRunMs, kmToStation, leastKmToStation } from './reach';
import { sleepsUntilMs } from './run';
import { fixIntervalMs, OVERDUE_INTERVALS } from './sampling';
import { closingSpeedKmh, isUnderWay } from './trail';

/** What stopping adds to a run at top speed. */
const BRAKING_MS = 45 * SECOND_MS;
/** With braking, this leaves over a minute even on the fastest train. */
const CLOCK_LEAD_MS = 30 * SECOND_MS;
/** The clock alarm always leaves this long to make good an overdue fix. */
const RETRY_MS = 12 * SECOND_MS;
/** Soon enough that whoever armed it is still awake to hear that the phone is blind. */
const FIRST_FIX_WAIT_MS = 3 * MINUTE_MS;
/** A train may speed up by this much on its last hour's pace. */
const PACE_HEADROOM = 1.5;
/** A slow passenger train, halts included. */
const SLOW_TRAIN_KMH = 30;
/** The average express, halts included. */
export const TYPICAL_SPEED_KMH = 55;

const SNOOZE_MS = 2 * MINUTE_MS;
const SHORTEST_SNOOZE_MS = 30 * SECOND_MS;
const SHORTEST_QUIET_MS = 3 * MINUTE_MS;
const LONGEST_QUIET_MS = 25 * MINUTE_MS;

/** When the phone was first asked for its position. */
export function watchingSinceMs(alarm: Alarm): number {
  const createdAtMs = Date.parse(alarm.createdAt);
  return sleepsUntilMs(alarm, createdAtMs) ?? createdAtMs;
}

/** The arrival if the phone has kept up `factor` times its recent pace since the last fix. */
function arrivalByPaceMs(alarm: Alarm, factor: number): number | null {
  const { lastFix } = alarm.watch;
  if (!lastFix) return null;
  const paceKmh = closingSpeedKmh(alarm) ?? Math.max(lastFix.speedKmh ?? 0, TYPICAL_SPEED_KMH);
  const speedKmh = Math.max(paceKmh, SLOW_TRAIN_KMH) * factor;
  return Math.round(lastFix.atMs + (kmToStation(alarm, lastFix) / speedKmh) * HOUR_MS);
}

/**
 * The linked run can postpone the ring, but not past what a moving phone has shown: the traveller
 * may have picked the wrong run, and the provider may be wrong.
 */
function earliestByRunMs(alarm: Alarm): number {
  const { report } = alarm.watch;
  if (report?.change) return -Infinity;
  const byRunMs = Math.max(alarm.run?.notBeforeMs ?? -Infinity, report?.notBeforeMs ?? -Infinity);
  const byPhoneMs = isUnderWay(alarm) ? arrivalByPaceMs(alarm, PACE_HEADROOM) : null;
  return Math.min(byRunMs, byPhoneMs ?? Infinity);
}

/** When an Armed alarm rings if it learns nothing more: just before the earliest arrival. */
export function clockAlarmAtMs(alarm: Alarm): number {
  const { lastFix, quietUntilMs } = alarm.watch;
  const byPhoneMs = lastFix
    ? lastFix.atMs +
      Math.max(
        fastestRunMs(leastKmToStation(alarm, lastFix)) - CLOCK_LEAD_MS,
        fixIntervalMs(alarm) * OVERDUE_INTERVALS + RETRY_MS,
      )
    : watchingSinceMs(alarm) + FIRST_FIX_WAIT_MS;
  return Math.max(byPhoneMs, earliestByRunMs(alarm) - CLOCK_LEAD_MS, quietUntilMs ?? -Infinity);
}

/** A guess, the sooner of the phone's and the run's. It paces reminders and never stops a ring. */
export function likelyArrivalMs(alarm: Alarm): number | null {
  const byRunMs = alarm.watch.report?.expectedAtMs ?? alarm.run?.dueAtMs ?? null;
  const byPhoneMs = arrivalByPaceMs(alarm, 1);
  if (byRunMs === null || byPhoneMs === null) return byRunMs ?? byPhoneMs;
  const isOverdue = byRunMs < (alarm.watch.lastFix?.atMs ?? 0);
  return isOverdue ? byPhoneMs : Math.min(byRunMs, byPhoneMs);
}

/** After "Keep watching" a blind phone rings again, more often around the likely arrival. */
export function quietUntilMs(alarm: Alarm, nowMs: number): number {
  const dueAtMs = clockAlarmAtMs(alarm);
  if (dueAtMs > nowMs) return dueAtMs;
  const fromArrivalMs = Math.abs((likelyArrivalMs(alarm) ?? Infinity) - nowMs);
  return nowMs + Math.round(clamp(fromArrivalMs / 2, SHORTEST_QUIET_MS, LONGEST_QUIET_MS));
}

/** Two minutes, or less when the train would be in by then. */
export function snoozeLengthMs(alarm: Alarm, nowMs: number): number {
  const { lastFix } = alarm.watch;
  if (lastFix && alarm.ringReason === 'near') {
    const stopsAtMs = lastFix.atMs + fastestRunMs(kmToStation(alarm, lastFix)) + BRAKING_MS;
    return clamp(stopsAtMs - nowMs, SHORTEST_SNOOZE_MS, SNOOZE_MS);
  }
  const leftMs = (likelyArrivalMs(alarm) ?? Infinity) - nowMs;
  return leftMs > 0 ? clamp(leftMs, SHORTEST_SNOOZE_MS, SNOOZE_MS) : SNOOZE_MS;
}
