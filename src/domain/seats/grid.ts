import type { Reply } from '../records/reply';
import type { Availability, FailedClass, Fare, SeatGrid } from '../records/seats';
import { istMoment } from '../time';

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

/** `grid` with the classes of `retried` replaced. It is as old as its oldest part. */
export function withRetried(grid: Reply<SeatGrid>, retried: Reply<SeatGrid>): Reply<SeatGrid> {
  const replaced = classesOf(retried);
  const isKept = ({ classCode }: { classCode: string }) => !replaced.includes(classCode);
  const older = Date.parse(retried.fetchedAt) < Date.parse(grid.fetchedAt) ? retried : grid;
  return {
    ...older,
    cells: [...grid.cells.filter(isKept), ...retried.cells],
    fares: [...grid.fares.filter(isKept), ...retried.fares],
    failedClasses: [...grid.failedClasses.filter(isKept), ...retried.failedClasses],
  };
}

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
