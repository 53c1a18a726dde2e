import type { Passenger, PnrRecord } from '../records/pnr';
import { daysBetween, istDate } from '../time';
import { confirmProbability } from '../waitlist';
import { canHoldBerth, isCancelled, isQueued, parseStatus, type Status } from './status';

const TATKAL_QUOTAS = ['TQ', 'CK', 'PT'];

function listOfQuota(quota: string | null) {
  if (TATKAL_QUOTAS.includes(quota ?? '')) return 'tatkal';
  return quota === 'PQ' ? 'pooled' : null;
}

/** Where a passenger stands now. The record's own fields come first, then the status text. */
export function standingOf(passenger: Passenger): Status {
  const current = parseStatus(passenger.currentStatus);
  const place = canHoldBerth(current.kind) && passenger.coach ? passenger : current;
  return {
    kind: current.kind,
    // A plain `WL 12` is still on the list that it was booked on.
    list: listOfQuota(passenger.quota) ?? current.list ?? parseStatus(passenger.bookingStatus).list,
    wlNumber: isQueued(current.kind) ? (passenger.wlNumber ?? current.wlNumber) : null,
    coach: place.coach,
    berth: place.berth,
    berthType: place.berthType ?? current.berthType,
  };
}

/** The chance of a whole berth, or null when there is nothing left to predict. */
export function chanceOf(ticket: PnrRecord, passenger: Passenger, nowMs: number): number | null {
  const { wlNumber, list } = standingOf(passenger);
  const daysToJourney = daysBetween(istDate(nowMs), ticket.journeyDate);
  const isSettled = ticket.chartPrepared || ticket.trainCancelled || daysToJourney < 0;
  if (isSettled || wlNumber === null) return null;
  return confirmProbability({ wlNumber, isTatkal: list === 'tatkal', daysToJourney });
}

const WORST_FIRST: Status['kind'][] = [
  'waitlisted',
  'unknown',
  'rac',
  'released',
  'confirmed',
  'berthless',
  'modified',
  'cancelled',
];

/** The passenger who speaks for the ticket: the worst placed of those still travelling. */
export function worstPlaced({ passengers }: PnrRecord): Passenger | undefined {
  const ranked = passengers.map((passenger) => {
    const { kind, wlNumber } = standingOf(passenger);
    return { passenger, rank: WORST_FIRST.indexOf(kind), wlNumber: wlNumber ?? 0 };
  });
  return ranked.sort((a, b) => a.rank - b.rank || b.wlNumber - a.wlNumber)[0]?.passenger;
}

export const isTicketCancelled = ({ passengers }: PnrRecord) =>
  passengers.every((passenger) => isCancelled(standingOf(passenger).kind));

/** Those whom the chart has left on the waiting list. They may not board. */
export const leftBehind = ({ chartPrepared, passengers }: PnrRecord) =>
  passengers.filter((passenger) => chartPrepared && standingOf(passenger).kind === 'waitlisted');

/** False once it is certain that nobody travels on this ticket. */
export function mayTravel(ticket: PnrRecord): boolean {
  const booked = ticket.passengers.filter((passenger) => !isCancelled(standingOf(passenger).kind));
  return !ticket.trainCancelled && booked.length > leftBehind(ticket).length;
}
