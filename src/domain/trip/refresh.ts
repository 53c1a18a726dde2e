import { isAnyoneQueued, isCalledOff } from '../pnr/party';
import { DAY_MS, HOUR_MS, istMoment, MINUTE_MS } from '../time';
import type { Standing } from './standing';

// Every check is a paid provider call, so Home asks only when the answer may have changed.

export const REPORT_FRESH_MS = 5 * MINUTE_MS;
/** The railway lists a disruption a few days ahead at most. */
const LISTED_AHEAD_MS = 4 * DAY_MS;
/** The rest have a screen of their own, and are rechecked less often. */
export const SHOWN_ON_HOME = 5;

const departureMs = ({ from, trip }: Standing) => from.atMs ?? istMoment(trip.ride.boardingDate);

/** `rank` is the trip's place in `standingsOf`. */
export function isRecheckDue(standing: Standing, nowMs: number, rank = 0): boolean {
  const { ticket, notFoundAtMs } = standing.trip;
  if (!ticket || standing.isPast || standing.setback === 'ticket_cancelled') return false;
  const fetchedAtMs = Date.parse(ticket.fetchedAt);
  const isQueued = isAnyoneQueued(ticket);
  const isFinal =
    !isQueued || (standing.stage !== 'upcoming' && fetchedAtMs > departureMs(standing));
  if (ticket.chartPrepared && isFinal && !standing.trip.isGone) return false;

  const leftMs = departureMs(standing) - nowMs;
  const isPressing = rank < SHOWN_ON_HOME || leftMs <= 2 * DAY_MS;
  const isFollowed = isPressing && (isQueued || standing.trip.isGone);
  const afterMs = leftMs <= DAY_MS ? HOUR_MS : isFollowed ? 12 * HOUR_MS : 7 * DAY_MS;
  return nowMs - Math.max(fetchedAtMs, notFoundAtMs ?? 0) >= afterMs;
}

/** How long a live report of the trip's run will do. Null while none is worth a call. */
export function reportFreshForMs(standing: Standing, nowMs: number): number | null {
  const { trip, setback, stage, isPast, isNear } = standing;
  if (!trip.leg || isPast || stage === 'finished' || isCalledOff(setback)) return null;
  if (isNear && !setback) return REPORT_FRESH_MS;
  return trip.leg.departsAtMs - nowMs <= DAY_MS ? 2 * HOUR_MS : null;
}

export const needsDisruptionList = (standing: Standing, nowMs: number) =>
  standing.trip.leg !== null &&
  !standing.isPast &&
  !isCalledOff(standing.setback) &&
  standing.stage !== 'finished' &&
  departureMs(standing) - nowMs <= LISTED_AHEAD_MS;
