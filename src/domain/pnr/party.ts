import type { Passenger, PnrRecord } from '../records/pnr';
import { daysBetween, istDate } from '../time';
import { confirmProbability } from '../waitlist';
import { canHoldBerth, isCancelled, isQueued, parseStatus, type Status } from './status';

const TATKAL_QUOTAS = ['TQ', 'CK', 'PT'];

function listOfQuota(quota: string | null) {
  if (TATKAL_QUOTAS.includes(quota ?? '')) return 'tatkal';
  return quota === 'PQ' ? 'pooled' : null;
}

function readStatus(passenger: Passenger): Status {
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

// Home asks this of every saved passenger whenever the clock ticks.
const statuses = new WeakMap<Passenger, Status>();

/** Where a passenger stands now. The record's own fields come first, then the status text. */
export function statusOf(passenger: Passenger): Status {
  const status = statuses.get(passenger) ?? readStatus(passenger);
  statuses.set(passenger, status);
  return status;
}

/** The chance of a whole berth, or null when there is nothing left to predict. */
export function chanceOf(ticket: PnrRecord, passenger: Passenger, nowMs: number): number | null {
  const { wlNumber, list } = statusOf(passenger);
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
    const { kind, wlNumber } = statusOf(passenger);
    return { passenger, rank: WORST_FIRST.indexOf(kind), wlNumber: wlNumber ?? 0 };
  });
  return ranked.sort((a, b) => a.rank - b.rank || b.wlNumber - a.wlNumber)[0]?.passenger;
}

/** Those who need a berth of their own. A child without one travels only with them. */
export const berthSeekers = ({ passengers }: PnrRecord) =>
  passengers.map(statusOf).filter(({ kind }) => kind !== 'berthless' && !isCancelled(kind));

export const isAnyoneQueued = (ticket: PnrRecord) =>
  berthSeekers(ticket).some(({ kind }) => isQueued(kind));

export type Setback = 'train_cancelled' | 'ticket_cancelled' | 'ticket_modified' | 'not_cleared';

/** Why nobody travels on the ticket. Null while somebody may. */
export function setbackOf(ticket: PnrRecord): Setback | null {
  if (ticket.trainCancelled) return 'train_cancelled';
  const seekers = berthSeekers(ticket);
  if (seekers.length > 0) {
    const isAllWaiting = seekers.every(({ kind }) => kind === 'waitlisted');
    return ticket.chartPrepared && isAllWaiting ? 'not_cleared' : null;
  }
  const kinds = ticket.passengers.map((passenger) => statusOf(passenger).kind);
  if (kinds.includes('modified')) return 'ticket_modified';
  return kinds.includes('cancelled') ? 'ticket_cancelled' : null;
}

/** The traveller called it off, so it is no news to them and needs no other train. */
export const isCalledOff = (setback: Setback | null) =>
  setback === 'ticket_cancelled' || setback === 'ticket_modified';
