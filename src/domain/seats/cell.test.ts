import fc from 'fast-check';
import { NOW_MS, TODAY } from '@/test/support/seatRailway';
import { seatLeg } from '@/test/support/seatRecords';
import { runsOn } from '../runDays';
import { addDays, HOUR_MS, istDate, istMoment } from '../time';
import { bookingOpensMs, fareDate, nextSale } from './bookingWindow';
import { seatCell } from './cell';

async function cellOf({ train = '16001', from = 'NZM', days, text = null, ...rest }) {
  const { classCode = '3A', quota = 'GN', fare = null, nowMs = NOW_MS } = rest;
  const date = addDays(TODAY, days);
  const search = { trainNumber: train, from, to: 'TVC', date, classCode, quota };
  return seatCell(search, { leg: await seatLeg(train, from), text, fare, nowMs });
}

test.each([
  [{ days: 90 }, '2025-11-06T08:00'],
  [{ days: 90, text: 'AVAILABLE-0042' }, '2025-11-06T08:00'],
  [{ days: 61, text: 'NOT AVAILABLE' }, '2025-10-08T08:00'],
  [{ days: 60, nowMs: istMoment(TODAY, '07:59') }, '2025-10-07T08:00'],
  [{ days: 63, from: 'QLN' }, '2025-10-08T08:00'],
  [{ days: 1, quota: 'TQ' }, '2025-10-07T10:00'],
  [{ days: 1, quota: 'TQ', classCode: 'SL' }, '2025-10-07T11:00'],
  [{ days: 3, quota: 'TQ', from: 'QLN' }, '2025-10-07T10:00'],
])('%j opens at %s', async (given, opensAt) => {
  expect(await cellOf(given)).toMatchObject({
    status: 'NA',
    reason: 'notOpen',
    opensAt: `${opensAt}:00+05:30`,
  });
});

test.each([
  { days: 60 },
  { days: 62, from: 'QLN' },
  { days: 2, quota: 'TQ', from: 'QLN' },
  { days: 1, quota: 'TQ', nowMs: istMoment(TODAY, '10:00') },
])('%j is open', async (given) => {
  expect(await cellOf({ ...given, text: 'AVL 7' })).toMatchObject({ count: 7, opensAt: null });
});

test('Tatkal seats counted before their hour are not on sale, but a queue proves they are', async () => {
  expect(await cellOf({ days: 1, quota: 'TQ', text: 'AVAILABLE-0042#' })).toMatchObject({
    status: 'AVAILABLE',
    count: 42,
    opensAt: '2025-10-07T10:00:00+05:30',
  });
  expect((await cellOf({ days: 1, quota: 'TQ', text: 'TQWL8/WL3' })).opensAt).toBeNull();
});

test.each([
  [{ train: '12432', days: 2 }, 'doesNotRun'],
  [{ train: '12432', days: 2, text: 'NOT AVAILABLE' }, 'doesNotRun'],
  [{ train: '12432', days: 1, from: 'QLN' }, 'doesNotRun'],
  [{ train: '12432', days: 2, from: 'QLN' }, 'unlisted'],
  [{ days: 0 }, 'departed'],
  [{ days: 1, text: 'NOT AVAILABLE' }, 'closed'],
  [{ days: 1, quota: 'TQ', text: 'TRAIN CANCELLED' }, 'cancelled'],
  [{ days: 1, quota: 'TQ', classCode: '1A' }, 'noTatkal'],
])('%j has no seat: %s', async (given, reason) => {
  expect(await cellOf(given)).toMatchObject({ status: 'NA', reason, opensAt: null });
});

test.each([
  [{ days: 90 }, { quota: 'GN', opensAt: '2025-11-06T08:00:00+05:30' }],
  [
    { days: 9, text: 'GNWL56/WL32' },
    { quota: 'TQ', opensAt: '2025-10-15T10:00:00+05:30' },
  ],
  [
    { days: 9, text: 'REGRET', from: 'QLN', classCode: 'SL' },
    { quota: 'TQ', opensAt: '2025-10-13T11:00:00+05:30' },
  ],
  [{ days: 9, text: 'AVL 7' }, null],
  [{ days: 9, text: 'TRAIN CANCELLED' }, null],
  [{ days: 9, text: 'GNWL5/WL3', classCode: '1A' }, null],
  [{ days: 2, text: 'GNWL5/WL3', from: 'QLN' }, null],
])('the sale worth a reminder for %j is %j', async (given, sale) => {
  expect(nextSale(await cellOf(given), await seatLeg('16001', given.from), NOW_MS)).toEqual(sale);
});

describe('a fare quoted for tomorrow', () => {
  const dynamic = [{ kind: 'dynamic', amountInr: 170 }];
  test.each([
    ['fixed, on another date', { days: 5 }, {}, false],
    ['dynamic, on its own date', { days: 1 }, { parts: dynamic }, false],
    ['dynamic, on another date', { days: 5 }, { parts: dynamic }, true],
    ['a Rajdhani’s that has yet to rise', { train: '12432', days: 5 }, {}, true],
    ['a Rajdhani’s in First AC', { train: '12432', days: 5 }, { classCode: '1A' }, false],
    ['an old copy', { days: 1 }, { stale: true }, true],
  ])('%s', async (_, given, quote, isFareApproximate) => {
    const fare = { classCode: '3A', date: '2025-10-08', totalInr: 1005, parts: [], ...quote };
    expect(await cellOf({ ...given, fare })).toMatchObject({ fareInr: 1005, isFareApproximate });
  });
});

test('even a weekly train always has a run on sale to quote a fare for', async () => {
  const legs = await Promise.all(['NZM', 'ALLP', 'QLN'].map((from) => seatLeg('16003', from)));
  fc.assert(
    fc.property(fc.constantFrom(...legs), fc.nat(120), fc.nat(7 * 24), (leg, days, hours) => {
      const nowMs = NOW_MS + hours * HOUR_MS;
      const booking = { date: addDays(istDate(nowMs), days), classCode: 'SL', quota: 'GN' };
      const date = fareDate(booking, leg, nowMs);
      expect(runsOn(leg.train.runDays, date)).toBe(true);
      expect(istMoment(date, leg.train.departs)).toBeGreaterThan(nowMs);
      expect(bookingOpensMs({ ...booking, date }, leg)).toBeLessThanOrEqual(nowMs);
    }),
  );
});
