import { estimateAlarm } from '@/src/domain/alarm/estimate';
import { alarmProgress } from '@/src/domain/alarm/progress';
import { runWarning } from '@/src/domain/alarm/report';
import { HOUR_MS, istClock, istInstant, istMoment, MINUTE_MS } from '@/src/domain/time';
import { liveAt } from '../live/adapted';
import { rajdhani } from '../live/wireTrain';
import {
  answer,
  buttonsOf,
  kmOut,
  loseLocation,
  onRajdhani,
  phoneOnBoard,
  RUN_DATE,
} from './scenes';

const REFUSED = { status: 429, data: null };

/** Puts `reply` in front of the phone's proxy, for the addresses that end in `path`. */
function answering(phone, path, reply) {
  const proxy = phone.world.proxy.bind(phone.world);
  phone.world.proxy = async (request, atMs) =>
    (request.url.endsWith(path) && (await reply(atMs))) || proxy(request, atMs);
}

/** On 12432, due at Kota at 10:45, with a provider that tells where it is. */
async function reportedPhone(clock, { lateMin = 0, train, ...options } = {}, told = {}) {
  const startsAtMs = istMoment(RUN_DATE, clock);
  const phone = await phoneOnBoard('android', { startsAtMs, lateMin, train, ...options });
  answering(phone, '/live', async (atMs) =>
    answer(await liveAt(istInstant(atMs), { lateMin, train, ...told }), atMs),
  );
  return phone;
}

async function nextRing(phone) {
  await phone.sleep(8 * HOUR_MS);
  return `${istClock(phone.nowMs)} ${phone.alert?.title}`;
}

test('with no location, a train that is reported at the stop says so, and no later ring is promised', async () => {
  const phone = await reportedPhone('10:00', { lateMin: -50 });
  loseLocation(phone);
  await phone.arm(onRajdhani('KOTA'));
  expect(runWarning(phone.storedAlarm)).toBe('reached');
  expect(estimateAlarm(phone.storedAlarm, phone.nowMs).timing).toBeNull();

  expect(await nextRing(phone)).toBe('10:00 The train has reached Kota Jn');
  expect(phone.alert.body).toBe('It is reported to have arrived at 09:55. Check where you are.');
});

test('a cancellation stays as a warning after "Keep watching", and rings only once', async () => {
  const phone = await reportedPhone('06:00', { lateMin: 600 }, { status: 'cancelled' });
  await phone.arm(onRajdhani('KOTA'));
  expect(await nextRing(phone)).toBe('06:00 Your train is cancelled');
  expect(buttonsOf(phone)[0]).toBe('Dismiss');
  await phone.tap('keepWatching');

  expect(await phone.sleep(3 * HOUR_MS)).toBe(false);
  expect(runWarning(phone.storedAlarm)).toBe('cancelled');
  expect(estimateAlarm(phone.storedAlarm, phone.nowMs).timing).toBeNull();
});

test.each([
  ['a refusal', () => REFUSED],
  [
    'a stale copy',
    async (atMs) => answer({ ...(await liveAt(`${RUN_DATE}T06:20+05:30`)), stale: true }, atMs),
  ],
])('%s delays the warning of a diversion by a minute', async (_, failure) => {
  async function warnedAtMs(failures) {
    const told = {};
    const phone = await reportedPhone('06:20', {}, told);
    await phone.arm(onRajdhani('BRC'));
    told.rows = { BRC: { status: 'diverted' } };
    answering(phone, '/live', (atMs) => failures-- > 0 && failure(atMs));
    expect(await nextRing(phone)).toMatch('Your train will miss Vadodara Jn');
    return phone.nowMs;
  }
  expect(((await warnedAtMs(1)) - (await warnedAtMs(0))) / MINUTE_MS).toBeCloseTo(1, 0);
});

test('the nationwide list warns of a run that ends short, though its report fails', async () => {
  const phone = await reportedPhone('06:20');
  await phone.arm(onRajdhani('BRC'));
  const listed = {
    ...{ trainNumber: '12432', startDate: RUN_DATE, kinds: ['partlyCancelled'] },
    ...{ newOriginCode: null, newTerminusCode: 'KOTA', diversions: [], skippedCodes: [] },
    ...{ rescheduledTo: null, rescheduledByMin: null, cancelledStretches: [], notices: [] },
  };
  answering(phone, '/live', () => REFUSED);
  answering(phone, '/disruptions', (atMs) => answer({ runs: [listed] }, atMs));
  expect(await nextRing(phone)).toMatch('Your train ends before Vadodara Jn');
});

test('a train that was seen to be following the phone cannot hold the ring', async () => {
  const phone = await reportedPhone('06:16', {}, { lateMin: 40 });
  await phone.arm(onRajdhani('KOTA'));
  await phone.wait(2.75 * HOUR_MS);
  loseLocation(phone);
  await phone.sleep(3 * HOUR_MS);
  if (buttonsOf(phone)[0] === 'Keep watching') await phone.tap('keepWatching');
  expect(await phone.sleep(istMoment(RUN_DATE, '10:44') - phone.nowMs)).toBe(true);
});

describe('an alarm for meeting a train', () => {
  const meeting = { ...onRajdhani('KOTA'), isMeeting: true };

  test('goes by its reports, wherever the phone is, and asks for no location', async () => {
    const phone = await reportedPhone('09:00', { lateMin: 120, settings: { location: 'never' } });
    phone.world.positionAt = () => kmOut(1);
    expect(await phone.arm(meeting, 20)).toEqual({ outcome: 'armed' });
    expect(alarmProgress(phone.storedAlarm, phone.nowMs).leftKm).toBeCloseTo(388, 0);

    // It is 20 km out at 12:33.
    expect(await nextRing(phone)).toMatch(
      /^12:(2[5-9]|3[0-3]) The train (is nearing|could be near) Kota Jn/,
    );
    expect(phone.alert.body).toMatch(/reported \d+ km away at 12:/);
    expect([phone.prompts, phone.notices, phone.receiver.fixCount]).toEqual([[], [], 0]);
    expect(phone.requests.filter(({ url }) => url.endsWith('/live')).length).toBeLessThan(12);
  });

  test('needs a train', async () => {
    const phone = await reportedPhone('09:00');
    expect(await phone.arm({ ...meeting, trainNumber: null })).toEqual({ outcome: 'needsTrain' });
  });
});

describe('a station with no position', () => {
  const places = rajdhani.places.map((place) =>
    place[0] === 'KOTA' ? place.with(3, null).with(4, null) : place,
  );

  async function armedByTime(options) {
    const phone = await reportedPhone('06:20', { train: { ...rajdhani, places }, ...options });
    phone.world.stations = [{ code: 'KOTA', name: 'Kota Jn', bundledPosition: null }];
    expect(await phone.arm(onRajdhani('KOTA'))).toEqual({ outcome: 'armed' });
    expect(phone.storedAlarm).toMatchObject({ destLat: null, destLng: null });
    return phone;
  }

  test('waits for a late train while there are reports', async () => {
    expect(await nextRing(await armedByTime({ lateMin: 60 }))).toMatch(/^11:(3[5-9]|4[0-3]) /);
  });

  test('rings before the earliest arrival when there are none', async () => {
    const phone = await armedByTime();
    phone.world.hasNetwork = () => false;
    expect(await nextRing(phone)).toMatch(/^09:\d\d Kota Jn is likely still far/);
    await phone.tap('keepWatching');
    expect(await nextRing(phone)).toMatch(/^09:5\d Get ready/);
  });
});
