import { aPassenger, aTicket } from '@/test/builders/pnr';
import { usualChartMs } from './chart';
import { queueBars, withCheck } from './queueHistory';

const instant = (moment) => `2025-10-${moment}:00+05:30`;
const checked = (moment, status, bookingStatus = 'GNWL/40') => ({
  ...aTicket([aPassenger(status, { bookingStatus })]),
  fetchedAt: instant(moment),
});

test('each day keeps its last check, the bars fall through RAC, and confirmation ends them', () => {
  const checks = [
    checked('01T09:00', 'WL 31'),
    checked('01T21:00', 'WL 20'),
    checked('03T09:00', 'WL 1'),
    checked('04T09:00', 'RAC 58'),
    checked('06T09:00', 'CNF'),
    checked('07T09:00', 'CNF'),
  ];
  const bars = queueBars(checks.reduce(withCheck, []), checks.at(-1));
  expect(bars.map(({ date, wlNumber }) => [date?.slice(8), wlNumber])).toEqual([
    [undefined, 40],
    ['01', 20],
    ['03', 1],
    ['04', 58],
    ['06', null],
  ]);
  const heights = bars.map(({ height }) => height);
  expect(heights).toEqual([...new Set(heights)].sort((a, b) => b - a));
});

test.each([
  ['CNF/B2/17', 'CNF/B2/17'],
  ['WL', 'WL'],
])('%s, booked as %s, has nothing to draw', (status, booked) => {
  expect(queueBars([], checked('01T09:00', status, booked))).toEqual([]);
});

test.each([
  ['08T00:23', '07T14:23'],
  ['08T05:00', '07T20:00'],
  ['08T14:00', '07T20:00'],
  ['08T17:00', '08T07:00'],
])('a train at %s is usually charted by %s', (departure, chart) => {
  expect(usualChartMs(Date.parse(instant(departure)))).toBe(Date.parse(instant(chart)));
});
