import { interpolate, fractionBetween, positionAtKm } from '@/src/domain/run/path';
import { DAY_MS, HOUR_MS, istInstant, istMoment, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { moved } from '../journeys/generateRide';
import { adaptSchedule } from '../live/adapted';
import { rajdhani, wireSchedule } from '../live/wireTrain';
import { TravellersPhone } from '../phone/traveller';

export const PLATFORMS = ['android', 'ios'];
export const RUN_DATE = '2025-10-07';
export const START_MS = istMoment(RUN_DATE, '22:00');

export const KOTA = { lat: 25.224, lng: 75.881 };
export const FOR_KOTA = { stationCode: 'KOTA' };

/** North of Kota; beyond it when negative. */
export const kmOut = (km, details = {}) => ({ ...moved(KOTA, km), ...details });

export const approaching = (fromKm, speedKmh) => (atMs) =>
  kmOut(fromKm - ((atMs - START_MS) / HOUR_MS) * speedKmh);

/** A phone on silent, with every permission and no proxy, standing 300 km from Kota. */
export function newPhone(platform, { world, ...options } = {}) {
  return new TravellersPhone({
    platform,
    startsAtMs: START_MS,
    ...options,
    world: {
      positionAt: () => kmOut(300),
      hasNetwork: () => true,
      proxy: () => ({ status: 503, data: null }),
      stations: [{ code: 'KOTA', name: 'Kota Jn', bundledPosition: KOTA }],
      ...world,
    },
  });
}

/** The same, locked, with a 5 km alarm for Kota that has had its first fix. */
export async function armedPhone(platform, positionAt = () => kmOut(300), options = {}) {
  const phone = newPhone(platform, { ...options, world: { positionAt, ...options.world } });
  expect(await phone.arm(FOR_KOTA)).toEqual({ outcome: 'armed' });
  await phone.wait(3 * SECOND_MS);
  return phone;
}

export const answer = (record, atMs) => ({
  status: 200,
  data: { ...record, fetchedAt: istInstant(atMs) },
});

/**
 * A phone on board a train's run of `RUN_DATE`, which is 12432 unless another is given. The proxy
 * has its schedule, and whatever live status a test puts in `phone.world.live`.
 */
export async function phoneOnBoard(platform, { train = rajdhani, lateMin = 0, ...options } = {}) {
  const schedule = await adaptSchedule(wireSchedule(train));
  const { path } = schedule;
  const leavesAtMs = istMoment(RUN_DATE, schedule.train.departs);

  function positionAt(atMs) {
    const elapsedMin = (atMs - leavesAtMs) / MINUTE_MS - lateMin;
    const from = path.findLast((point) => point.elapsedMin <= elapsedMin) ?? path[0];
    const to = path[path.indexOf(from) + 1] ?? from;
    const fraction = fractionBetween(from.elapsedMin, to.elapsedMin, elapsedMin);
    return positionAtKm(path, interpolate(from.km, to.km, fraction));
  }

  function proxy({ url }, atMs) {
    const record = url.endsWith('/schedule') ? schedule : url.endsWith('/live') && this.live;
    return record ? answer(record, atMs) : { status: 503, data: null };
  }

  const stations = path.map(({ code, name, lat, lng }) => ({
    code,
    name,
    bundledPosition: { lat, lng },
  }));
  return newPhone(platform, {
    startsAtMs: leavesAtMs,
    ...options,
    world: { positionAt, proxy, stations },
  });
}

export const onRajdhani = (stationCode) => ({
  stationCode,
  trainNumber: '12432',
  startDate: RUN_DATE,
});

/** Returns a function that brings the location back. */
export function loseLocation({ world }) {
  const { positionAt } = world;
  world.positionAt = () => null;
  return () => Object.assign(world, { positionAt });
}

export const buttonsOf = (phone) => phone.alert.buttons.map(({ label }) => label);

/** Takes "Keep watching" while it is the main button. Resolves to when the traveller gets up. */
export async function upAtMs(phone) {
  while ((await phone.sleep(DAY_MS)) && buttonsOf(phone)[0] === 'Keep watching') {
    await phone.tap('keepWatching');
  }
  return phone.nowMs;
}

export const listedAlarms = async (phone) => (await phone.open()).alarmsStore.getState();
