import { NOW_MS, TODAY } from '@/test/support/seatRailway';
import { addDays } from '../time';
import { bestSeats, seatRows, sortClasses, withRetried } from './grid';

const cell = (classCode, days, fareInr, more = {}) => ({
  classCode,
  date: addDays(TODAY, days),
  fareInr,
  status: 'AVAILABLE',
  opensAt: null,
  ...more,
});
const gridOf = (cells, more = {}) => ({
  train: { departs: '06:16' },
  cells,
  fares: [],
  failedClasses: [],
  fetchedAt: `${TODAY}T09:00:00+05:30`,
  ...more,
});

test('the chosen class leads, and one that we have no name for still gets a row', () => {
  expect(sortClasses(['VA', '1A', 'SL', '2A', '3E', 'SL'], '2A').join(' ')).toBe('2A SL 3E 1A VA');
});

test('ties go to the cheaper of the earliest and the earlier of the cheapest', () => {
  const cells = [cell('SL', 4, 860), cell('SL', 3, 860), cell('1A', 1, 5590), cell('2A', 1, 3260)];
  expect(bestSeats(gridOf(cells), NOW_MS)).toEqual({ earliest: cells[3], cheapest: cells[1] });
});

test('a queue, a seat not yet on sale and a train that has left are not open seats', () => {
  const cells = [
    cell('SL', 0, 860),
    cell('SL', 1, 860, { status: 'RAC' }),
    cell('SL', 2, 860, { opensAt: '2025-10-08T11:00:00+05:30' }),
  ];
  expect(bestSeats(gridOf(cells), NOW_MS)).toEqual({});
});

test('no seat is called cheapest while an open one has no fare', () => {
  const cells = [cell('SL', 1, null), cell('3A', 1, 2245)];
  expect(bestSeats(gridOf(cells), NOW_MS)).toEqual({ earliest: cells[1] });
});

test('a retried class joins the grid, which keeps its older time', () => {
  const failedClasses = ['SL', '2A'].map((classCode) => ({ classCode, reason: 'unavailable' }));
  const grid = gridOf([cell('3A', 1, 2245)], { failedClasses });
  const retried = gridOf([cell('SL', 1, 860)], { fetchedAt: `${TODAY}T09:04:00+05:30` });
  const joined = withRetried(grid, retried);

  expect(joined.fetchedAt).toBe(grid.fetchedAt);
  expect(seatRows(joined).map((row) => [row.classCode, row.cells.length, row.failure])).toEqual([
    ['SL', 1, undefined],
    ['3A', 1, undefined],
    ['2A', 0, 'unavailable'],
  ]);
});
