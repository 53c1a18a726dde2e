import fc from 'fast-check';
import {
  clockStore,
  dropOffsetIfClockWasSet,
  loadClockOffset,
  setClockOffset,
  toPhoneMs,
  trueNowMs,
} from '@/src/device/clock';
import { CLOCK_TOLERANCE_MS } from '@/src/domain/clockOffset';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import { requestCheckingClock } from './clockSync';

const BOARD = { url: '/v1/stations/NDLS/board' };

/** A proxy whose clock is `aheadMs` ahead of the phone's. */
function proxy(aheadMs, { upMs = 0, downMs = 0, cachedForMs = 0 } = {}) {
  return {
    request: jest.fn(async ({ url }) => {
      jest.advanceTimersByTime(upMs);
      const stampMs = Date.now() + aheadMs - (url === BOARD.url ? cachedForMs : 0);
      jest.advanceTimersByTime(downMs);
      return { status: 200, data: url, headers: { 'seeti-time': String(stampMs) } };
    }),
  };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T13:10+05:30') });
  await setClockOffset(0);
});

test('a right clock costs no request', async () => {
  const client = proxy(0, { upMs: 9000 });
  await requestCheckingClock(client, BOARD);
  expect(client.request).toHaveBeenCalledTimes(1);
  expect(trueNowMs()).toBe(Date.now());
});

test('any error is corrected before the reply is handed on, over any link', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }),
      fc.record({ upMs: fc.nat(5000), downMs: fc.nat(5000) }),
      async (aheadMs, link) => {
        await setClockOffset(0);
        expect((await requestCheckingClock(proxy(aheadMs, link), BOARD)).data).toBe(BOARD.url);
        const errorMs = Math.abs(trueNowMs() - Date.now() - aheadMs);
        expect(errorMs).toBeLessThanOrEqual(CLOCK_TOLERANCE_MS + 2500);
        expect(toPhoneMs(trueNowMs())).toBe(Date.now());
      },
    ),
  ));

test('the correction outlives a restart, and goes once the phone is set right', async () => {
  await requestCheckingClock(proxy(10 * MINUTE_MS), BOARD);
  clockStore.setState({ offsetMs: 0 });
  await loadClockOffset();
  expect(trueNowMs() - Date.now()).toBe(10 * MINUTE_MS);

  await requestCheckingClock(proxy(0), BOARD);
  await loadClockOffset();
  expect(trueNowMs()).toBe(Date.now());
});

test.each([
  ['a copy that a cache kept for an hour', proxy(0, { cachedForMs: HOUR_MS })],
  ['a reply that waited while the app slept', proxy(0, { downMs: HOUR_MS })],
  ['a captive portal’s page', { request: async () => ({ status: 200, data: '', headers: {} }) }],
])('%s teaches nothing', async (_, client) => {
  await requestCheckingClock(client, BOARD);
  expect(trueNowMs()).toBe(Date.now());
});

test.each([
  ['ten minutes ahead, and set back', -10 * MINUTE_MS, -10 * MINUTE_MS, 0],
  ['a day behind, and set forward', DAY_MS, DAY_MS - 20_000, 0],
  ['a day behind, and asleep for the night', DAY_MS, 8 * HOUR_MS, DAY_MS],
  ['ten minutes behind, and asleep for as long', 10 * MINUTE_MS, 10 * MINUTE_MS, 10 * MINUTE_MS],
])('with no signal, a phone that is %s keeps true time', async (_, offsetMs, stepMs, afterMs) => {
  await setClockOffset(offsetMs);
  jest.advanceTimersByTime(5 * MINUTE_MS);
  jest.setSystemTime(Date.now() + stepMs);
  dropOffsetIfClockWasSet();
  expect(trueNowMs() - Date.now()).toBe(afterMs);
});

test('a reply is not lost when the second request fails', async () => {
  const { request } = proxy(DAY_MS);
  const client = {
    request: (sent) => (sent === BOARD ? request(sent) : Promise.reject(new Error())),
  };
  expect((await requestCheckingClock(client, BOARD)).data).toBe(BOARD.url);
  expect(trueNowMs()).toBe(Date.now());
});
