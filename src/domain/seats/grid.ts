import type { Availability, FailedClass, Fare, SeatGrid } from '../records/seats';
import { DAY_MS, daysBetween, HOUR_MS, istMoment, MINUTE_MS, SECOND_MS } from '../time';
import { confirmProbability } from '../waitlist';

/** Berths and then chairs, each from the cheapest up. */
const CLASS_ORDER = ['SL', '3E', '3A', '2A', 'FC', '1A', '2S', 'CC', 'EC', 'EV', 'EA'];

export function sortClasses(classCodes: readonly string[], chosen?: string): string[] {
  const order = [chosen, ...CLASS_ORDER, ...classCodes];
  return [...new Set(classCodes)].sort((a, b) => order.indexOf(a) - order.indexOf(b));
}

export interface SeatRow {
  classCode: string;
  cells: Availability[];
  fare: Fare | undefined;
  failure: FailedClass['reason'] | undefined;
}

const classesOf = ({ cells, failedClasses }: SeatGrid) =>
  [...cells, ...failedClasses].map(({ classCode }) => classCode);

export const seatRows = (grid: SeatGrid, chosenClass?: string): SeatRow[] =>
  sortClasses(classesOf(grid), chosenClass).map((classCode) => {
    const isOwn = (record: { classCode: string }) => record.classCode === classCode;
    return {
      classCode,
      cells: grid.cells.filter(isOwn),
      fare: grid.fares.find(isOwn),
      failure: grid.failedClasses.find(isOwn)?.reason,
    };
  });

export const findCell = (cells: Availability[], { classCode, date }: Availability) =>
  cells.find((cell) => cell.classCode === classCode && cell.date === date);

export const unloadedClasses = ({ failedClasses }: SeatGrid) =>
  failedClasses.filter(({ reason }) => reason === 'unavailable').map(({ classCode }) => classCode);

/** A class or a fare did not load, and may on another try. */
export const hasGaps = (grid: SeatGrid) =>
  unloadedClasses(grid).length > 0 || Boolean(grid.failedFares?.length);

const UNKNOWN_FARE_LAST = Number.MAX_SAFE_INTEGER;
const byDate = (a: Availability, b: Availability) => Date.parse(a.date) - Date.parse(b.date);
const byFare = (a: Availability, b: Availability) =>
  (a.fareInr ?? UNKNOWN_FARE_LAST) - (b.fareInr ?? UNKNOWN_FARE_LAST);

/**
 * Among seats that can be had now, which a saved grid's first dates may no longer be. None is
 * called cheapest while one of them has no fare.
 */
export function bestSeats({ cells, train }: SeatGrid, nowMs: number) {
  const open = cells.filter(
    ({ status, opensAt, date }) =>
      status === 'AVAILABLE' && opensAt === null && istMoment(date, train.departs) > nowMs,
  );
  const priced = open.every(({ fareInr }) => fareInr !== null) ? [...open] : [];
  return {
    earliest: open.sort((a, b) => byDate(a, b) || byFare(a, b))[0],
    cheapest: priced.sort((a, b) => byFare(a, b) || byDate(a, b))[0],
  };
}

export const nextOpening = ({ cells }: SeatGrid) =>
  cells
    .flatMap(({ opensAt, quota }) => (opensAt ? [{ opensAt, quota }] : []))
    .sort((a, b) => Date.parse(a.opensAt) - Date.parse(b.opensAt))[0];

export const isQueued = ({ status }: Availability) => status === 'WL' || status === 'RAC';

/** For a ticket booked now. Null unless it would get a numbered place in a queue. */
export const queueChance = (cell: Availability, today: string) =>
  isQueued(cell) && cell.count !== null
    ? confirmProbability({
        wlNumber: cell.count,
        isTatkal: cell.quota === 'TQ',
        daysToJourney: daysBetween(today, cell.date),
      })
    : null;

const OPENING_GRACE_MS = 5 * SECOND_MS;
/** A phone's clock can be this fast, so the first reload may come too soon. */
const CLOCK_ERROR_MS = 2 * MINUTE_MS;

/** A grid on screen reloads when a booking opens, so nobody watches a stale "opens at 10:00". */
export function reloadAfterMs(grid: SeatGrid | null, nowMs: number): number {
  const opening = grid && nextOpening(grid);
  const waitMs = opening ? Date.parse(opening.opensAt) - nowMs : Infinity;
  if (waitMs > DAY_MS || waitMs < -HOUR_MS) return Infinity;
  return waitMs < -CLOCK_ERROR_MS ? MINUTE_MS : Math.max(0, waitMs) + OPENING_GRACE_MS;
}
