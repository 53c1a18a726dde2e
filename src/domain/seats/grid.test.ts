import { NOW_MS, TODAY } from '@/test/support/seatRailway';
import { openCell as cell } from '@/test/support/seatRecords';
import { gridAt, queueChance, reloadAfterMs, seatRows, sortClasses } from './grid';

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

test('a grid loses the dates gone by, and the seats of a train that has left', () => {
  const grid = gridOf([-1, 0, 1].map((days) => cell('SL', days, 860, { count: 9 })));
  expect(gridAt(grid, TODAY, NOW_MS).cells).toMatchObject([
    { date: TODAY, status: 'NA', reason: 'departed', count: null },
    { status: 'AVAILABLE', count: 9 },
  ]);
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
  expect(reloadAfterMs(`${TODAY}T${clock}:00+05:30`, NOW_MS)).toBe(waitMs);
});
