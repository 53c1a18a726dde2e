import { clamp } from '../clamp';
import { MINUTE_MS, SECOND_MS } from '../time';
import { usesLocation, type Alarm } from './alarm';
import { earliestArrival } from './arrival';
import { fastestRunMs, leastKmToStation } from './reach';
import { isReportedIn } from './report';
import { fixOverdueAtMs } from './sampling';
import { watchingSinceMs } from './sleep';

/** What stopping adds to a run at top speed. */
const BRAKING_MS = 45 * SECOND_MS;
/** With braking, this leaves over a minute even on the fastest train. */
const CLOCK_LEAD_MS = 30 * SECOND_MS;
/** The clock alarm always leaves this long to make good an overdue fix. */
const RETRY_MS = 12 * SECOND_MS;
/** Soon enough that whoever armed it is still awake to hear that the phone is blind. */
export const FIRST_FIX_WAIT_MS = 3 * MINUTE_MS;

export const SNOOZE_MS = 2 * MINUTE_MS;
const SHORTEST_SNOOZE_MS = 20 * SECOND_MS;
/** A snooze ends this long before the train could stop. */
const SNOOZE_LEAD_MS = 15 * SECOND_MS;

/** An alarm that goes by time alone still gives the notice that its distance stands for. */
const leadMs = (alarm: Alarm) =>
  CLOCK_LEAD_MS + (usesLocation(alarm) ? 0 : fastestRunMs(alarm.triggerKm));

/** However near the stop may be, the phone is first given time to find itself. */
function givesUpAtMs(alarm: Alarm): number {
  if (!usesLocation(alarm)) return watchingSinceMs(alarm);
  return alarm.watch.lastFix
    ? fixOverdueAtMs(alarm) + RETRY_MS
    : watchingSinceMs(alarm) + FIRST_FIX_WAIT_MS;
}

/** When an Armed alarm rings if it learns nothing more: just before the earliest arrival. */
export function clockAlarmAtMs(alarm: Alarm): number {
  if (isReportedIn(alarm)) return givesUpAtMs(alarm);
  return Math.max(
    givesUpAtMs(alarm),
    earliestArrival(alarm).atMs - leadMs(alarm),
    alarm.watch.quietUntilMs ?? -Infinity,
  );
}

/** When it rings again after "Keep watching": just before this train could be in. */
export function secondRingAtMs(alarm: Alarm): number {
  const { atMs, slackMs } = earliestArrival(alarm);
  return Math.max(givesUpAtMs(alarm), atMs + slackMs - leadMs(alarm));
}

/** Two minutes, or less when the train could be in by then. */
export function snoozeLengthMs(alarm: Alarm, nowMs: number): number {
  const { ringReason, watch } = alarm;
  const isByPhone = ringReason === 'near' || ringReason === 'roughlyNear' || isReportedIn(alarm);
  const byPhoneMs = watch.lastFix
    ? watch.lastFix.atMs + fastestRunMs(leastKmToStation(alarm, watch.lastFix))
    : -Infinity;
  const { atMs, slackMs } = earliestArrival(alarm);
  // Half the slack, so that it runs out near the stop, where a train can well be at its top speed.
  const stopsAtMs = (isByPhone ? byPhoneMs : atMs + slackMs / 2) + BRAKING_MS;
  return Math.round(clamp(stopsAtMs - SNOOZE_LEAD_MS - nowMs, SHORTEST_SNOOZE_MS, SNOOZE_MS));
}
