import { NOW_MS, TODAY } from '@/test/support/seatRailway';
import { addDays } from '../time';
import { bestSeats, queueChance, reloadAfterMs, seatRows, sortClasses } from './grid';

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

test('a failed class keeps its place among the rows', () => {
  const failedClasses = [{ classCode: '3A', reason: 'unavailable' }];
  const rows = seatRows(gridOf([cell('SL', 1, 860), cell('2A', 1, 3260)], { failedClasses }));
  expect(rows.map((row) => [row.classCode, row.cells.length, row.failure])).toEqual([
    ['SL', 1, undefined],
    ['3A', 0, 'unavailable'],
    ['2A', 1, undefined],
  ]);
});

test.each([
  ['WL', 12, 'GN', 0.826],
  ['WL', 12, 'TQ', 0.576],
  ['RAC', 80, 'GN', 0.02],
  ['WL', null, 'GN', null],
  ['AVAILABLE', 12, 'GN', null],
])('%s %s in %s, ten days ahead, has the chance %s', (status, count, quota, chance) => {
  expect(queueChance(cell('SL', 10, 860, { status, count, quota }), TODAY)).toBe(chance);
});

test.each([
  ['09:10', 605_000],
  ['08:59', 5000],
  ['08:50', 60_000],
  ['07:00', Infinity],
])('at 09:00, a grid that opens at %s reloads after %s ms', (clock, waitMs) => {
  const grid = gridOf([cell('SL', 1, 860, { opensAt: `${TODAY}T${clock}:00+05:30` })]);
  expect(reloadAfterMs(grid, NOW_MS)).toBe(waitMs);
});
