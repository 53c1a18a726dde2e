import type { Availability, FailedClass, Fare, SeatGrid } from '../records/seats';
import { DAY_MS, daysBetween, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { confirmProbability } from '../waitlist';
import { unlessDeparted } from './cell';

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

export const findCell = (
  cells: Availability[],
  { classCode, date }: Pick<Availability, 'classCode' | 'date'>,
) => cells.find((cell) => cell.classCode === classCode && cell.date === date);

export const withCells = (grid: SeatGrid, newer: Availability[]): SeatGrid => ({
  ...grid,
  cells: grid.cells.map((cell) => findCell(newer, cell) ?? cell),
});

export const unloadedClasses = ({ failedClasses }: SeatGrid) =>
  failedClasses.filter(({ reason }) => reason === 'unavailable').map(({ classCode }) => classCode);

/** A class or a fare did not load, and may on another try. */
export const hasGaps = (grid: SeatGrid) =>
  unloadedClasses(grid).length > 0 || Boolean(grid.failedFares?.length);

/** A grid of any age as it stands now: its dates from `firstDate` on, less the trains that have left. */
export const gridAt = <Grid extends SeatGrid>(grid: Grid, firstDate: string, nowMs: number) => ({
  ...grid,
  cells: grid.cells
    .filter(({ date }) => date >= firstDate)
    .map((cell) => unlessDeparted(cell, grid.train, nowMs)),
});

export const nextOpening = (cells: Availability[]) =>
  cells
    .flatMap((cell) => (cell.opensAt ? [{ ...cell, opensAt: cell.opensAt }] : []))
    .sort((a, b) => Date.parse(a.opensAt) - Date.parse(b.opensAt))[0];

/** False where there is no such run or quota, and so nothing to put a price on. */
export const isOffered = ({ reason }: Availability) =>
  reason !== 'doesNotRun' && reason !== 'noTatkal';

/** Where nothing is on sale yet, the first cell to open: in the chosen class, if there is one. */
export function awaitedOpening(cells: Availability[], chosenClass?: string) {
  if (cells.some((cell) => isOffered(cell) && cell.opensAt === null)) return undefined;
  return (
    nextOpening(cells.filter(({ classCode }) => classCode === chosenClass)) ?? nextOpening(cells)
  );
}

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
export function reloadAfterMs(opensAt: string, nowMs: number): number {
  const waitMs = Date.parse(opensAt) - nowMs;
  if (waitMs > DAY_MS || waitMs < -HOUR_MS) return Infinity;
  return waitMs < -CLOCK_ERROR_MS ? MINUTE_MS : Math.max(0, waitMs) + OPENING_GRACE_MS;
}
