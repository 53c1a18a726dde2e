import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { phaseOf, startMs, type Journey } from './journey';
import { mayTravel, standingOf } from './standing';
import { isQueued } from './status';

// Every check is a paid provider call, so Home asks only when the answer may have changed.

export const LIVE_FRESH_MS = 5 * MINUTE_MS;
/** About when a traveller starts to wonder whether to leave for the station. */
const LIVE_LEAD_MS = 3 * HOUR_MS;

function recheckAfterMs(journey: Journey, checkedAtMs: number, nowMs: number): number {
  const { chartPrepared, passengers } = journey.ticket;
  const isInQueue = passengers.some((passenger) => isQueued(standingOf(passenger).kind));
  if (chartPrepared && (!isInQueue || checkedAtMs > startMs(journey))) return Infinity;
  if (startMs(journey) - nowMs <= DAY_MS) return HOUR_MS;
  return isInQueue ? 12 * HOUR_MS : 7 * DAY_MS;
}

export const isRecheckDue = (journey: Journey, checkedAtMs: number, nowMs: number) =>
  nowMs - checkedAtMs >= recheckAfterMs(journey, checkedAtMs, nowMs);

/** The start date of the run to follow, while its live status is worth a call. */
export function runToFollow(journey: Journey, nowMs: number): string | null {
  const isNear = nowMs >= startMs(journey) - LIVE_LEAD_MS && phaseOf(journey, nowMs) !== 'finished';
  return journey.leg && isNear && mayTravel(journey.ticket) ? journey.leg.startDate : null;
}
