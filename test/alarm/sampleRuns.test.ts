import { PLACES } from '@/dev/provider/places';
import { reportOf } from '@/dev/provider/runs';
import { findTrain, haltAt } from '@/dev/provider/timetable';
import { createServer } from '@/proxy/server';
import { readSettings } from '@/proxy/settings';
import { addDays, DAY_MS, HOUR_MS, istMoment, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { askProxy } from '../journeys/journeyWorld';
import { afterTest, startProvider, TODAY } from '../proxy/harness';
import { buttonsOf, loseLocation, newPhone, upAtMs } from './scenes';

const TOMORROW = addDays(TODAY, 1);
const run = { train: findTrain('12951'), startDate: TODAY };
const arrivalMs = (code) =>
  reportOf(run, istMoment(TOMORROW) + DAY_MS).expectedMs(haltAt(run.train, code).arrMin);

/** On the sample provider's 12951, behind the real proxy, with a 5 km alarm. */
async function onBoard(clock, stationCode, startDate = TODAY) {
  const provider = await startProvider();
  const settings = readSettings(provider.env);
  const proxy = await createServer({ settings, now: () => provider.nowMs, writeLog: () => {} });
  afterTest(() => proxy.close());
  const phone = newPhone('android', {
    startsAtMs: istMoment(TOMORROW, clock),
    world: {
      stations: [...PLACES.values()].map((place) => ({ ...place, bundledPosition: place })),
      positionAt: (atMs) => reportOf(run, atMs).position,
      proxy(request, atMs) {
        provider.nowMs = atMs;
        return askProxy(proxy, request);
      },
    },
  });
  await phone.arm({ stationCode, trainNumber: '12951', startDate });
  return phone;
}

test('with the location lost minutes before Nagda, it gets the traveller up in time', async () => {
  const phone = await onBoard('00:40', 'NAD');
  await phone.wait(arrivalMs('NAD') - 216 * SECOND_MS - phone.nowMs);
  loseLocation(phone);

  expect(await phone.sleep(arrivalMs('NAD') - MINUTE_MS - phone.nowMs)).toBe(true);
  expect(buttonsOf(phone)).toEqual(['Dismiss', 'Snooze 2 min']);
  await phone.tap('snooze');
  expect(await phone.sleep(arrivalMs('NAD') - phone.nowMs)).toBe(true);
});

test('with no location and the train standing at the stop, it says so', async () => {
  const phone = await onBoard('03:00', 'NDLS');
  await phone.wait(arrivalMs('KOTA') + MINUTE_MS - phone.nowMs);
  loseLocation(phone);
  await phone.arm({ stationCode: 'KOTA', trainNumber: '12951', startDate: TODAY }, 5, {
    replace: true,
  });

  expect(await phone.sleep(MINUTE_MS)).toBe(true);
  expect(phone.alert.title).toBe('The train has reached Kota Jn');
});

test('with today’s run named for yesterday’s and a single fix, it rings before the stop', async () => {
  const phone = await onBoard('01:30', 'KOTA', TOMORROW);
  await phone.wait(5 * SECOND_MS);
  loseLocation(phone);

  const spareMs = arrivalMs('KOTA') - (await upAtMs(phone));
  expect(spareMs).toBeGreaterThan(MINUTE_MS);
  expect(spareMs).toBeLessThan(HOUR_MS);
});
