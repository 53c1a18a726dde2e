import type { Reply } from '../records/reply';
import type { Availability, Fare, SeatSearch } from '../records/seats';
import type { TrainSummary, TrainType } from '../records/train';
import { mayRunOn } from '../runDays';
import { istInstant, istMoment } from '../time';
import { bookingOpensMs, hasQuota, isFarFromOpening } from './bookingWindow';
import { type Leg } from './journey';
import { noSeat, parseSeatStatus, type SeatStatus } from './seatStatus';

const FLEXI_FARE_TRAINS: TrainType[] = ['Rajdhani', 'Shatabdi', 'Duronto'];
const FIXED_FARE_CLASSES = ['1A', 'EC', 'EA', 'EV'];

export const hasDynamicPart = (fare: Fare) => fare.parts.some(({ kind }) => kind === 'dynamic');

/** A flexi-fare train adds nothing until a tenth is sold, so one plain quote proves little. */
export const isFareDynamic = (fare: Fare, train: TrainSummary) =>
  hasDynamicPart(fare) ||
  (FLEXI_FARE_TRAINS.includes(train.type) && !FIXED_FARE_CLASSES.includes(fare.classCode));

function statusByRule(search: SeatSearch, leg: Leg, nowMs: number): SeatStatus {
  if (!mayRunOn(leg.train.runDays, search.date)) return noSeat('doesNotRun');
  if (!hasQuota(search)) return noSeat('noTatkal');
  if (bookingOpensMs(search, leg) > nowMs) return noSeat('notOpen');
  return noSeat(istMoment(search.date, leg.train.departs) < nowMs ? 'departed' : 'unlisted');
}

/** The railway's count outlives the departure, in its own replies and in copies of them. */
export const unlessDeparted = (cell: Availability, { departs }: TrainSummary, nowMs: number) =>
  cell.status !== 'NA' && istMoment(cell.date, departs) < nowMs
    ? { ...cell, ...noSeat('departed'), opensAt: null }
    : cell;

interface Knowledge {
  leg: Leg;
  /** The railway's status, or null where it gave none. */
  text: string | null;
  fare: Reply<Fare> | null;
  nowMs: number;
}

/** The railway's word where it gave one, and otherwise what the timetable and the rules say. */
export function seatCell(search: SeatSearch, { leg, text, fare, nowMs }: Knowledge): Availability {
  const { trainNumber, classCode, quota, date } = search;
  const statusText = isFarFromOpening(search, leg, nowMs) ? null : text;
  const byRule = statusByRule(search, leg, nowMs);
  const told = statusText === null ? byRule : parseSeatStatus(statusText);
  // A bare NOT AVAILABLE gives no cause, where the rules may know one.
  const seat = told.reason === 'closed' && byRule.reason !== 'unlisted' ? byRule : told;
  const isYetToOpen =
    byRule.reason === 'notOpen' && (seat.reason === 'notOpen' || seat.status === 'AVAILABLE');

  const cell = {
    trainNumber,
    classCode,
    quota,
    date,
    ...seat,
    statusText,
    opensAt: isYetToOpen ? istInstant(bookingOpensMs(search, leg)) : null,
    fareInr: fare?.totalInr ?? null,
    isFareApproximate:
      fare !== null && (fare.stale || (fare.date !== date && isFareDynamic(fare, leg.train))),
  };
  return unlessDeparted(cell, leg.train, nowMs);
}

/** The row's quote does not settle this date's fare, and the run is one that the railway quotes. */
export function needsOwnFare({ fareInr, isFareApproximate, reason, quota }: Availability) {
  const isQuoted = reason === 'notOpen' ? quota === 'TQ' : reason === null || reason === 'closed';
  return isQuoted && (isFareApproximate || fareInr === null);
}
