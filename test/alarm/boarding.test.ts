import { estimateRing } from '@/src/domain/alarm/estimate';
import { alarmProgress } from '@/src/domain/alarm/progress';
import { DAY_MS, HOUR_MS, istClock, istInstant, istMoment, MINUTE_MS } from '@/src/domain/time';
import { moved } from '../journeys/generateRide';
import { overnight } from '../live/trains';
import { timetableOf } from '../timetable/smallFeed';
import { loseLocation, onRajdhani, phoneOnBoard, PLATFORMS, RUN_DATE, upAtMs } from './scenes';

const NEXT_DAY = '2025-10-08';

describe.each(PLATFORMS)('on %s, armed at home for the journey back', (platform) => {
  test.each([
    ['from its ticket', { isBooked: true }],
    ['from a search', {}],
  ])('%s, it is silent until boarding and rings at the stop', async (_, source) => {
    const phone = await phoneOnBoard(platform, { startsAtMs: istMoment(RUN_DATE, '09:00') });
    const onTheTrain = phone.world.positionAt;
    const home = moved({ lat: 8.487, lng: 76.952 }, 2);
    phone.world.positionAt = () => home;
    const request = { ...onRajdhani('TVC'), boardingCode: 'ALLP', ...source };
    const { draft } = await (await phone.open()).prepareAlarm(request);
    expect(estimateRing(draft, 5, home, phone.nowMs)).toMatchObject({
      isInside: false,
      sleepsUntilMs: istMoment(NEXT_DAY, '22:00'),
    });

    await phone.arm(request);
    expect(await phone.sleep(istMoment(NEXT_DAY, '21:50') - phone.nowMs)).toBe(false);
    phone.world.positionAt = onTheTrain;
    await phone.sleep(DAY_MS);
    expect(istInstant(phone.nowMs)).toMatch('09T01:4');
    expect(phone.storedAlarm.ringReason).toBe('near');
  });
});

/** 12951 of 7 Oct is due at Kota at 03:15 the next morning. */
const onOvernight = (date, clock, options) =>
  phoneOnBoard('android', { train: overnight, startsAtMs: istMoment(date, clock), ...options });
const forKota = (startDate) => ({ stationCode: 'KOTA', trainNumber: '12951', startDate });

describe('on board, naming today’s run for yesterday’s', () => {
  test.each([
    ['one fix', 5000],
    ['no fix', 0],
  ])('with %s it still rings before the stop', async (_, seesForMs) => {
    const phone = await onOvernight(NEXT_DAY, '01:30');
    await phone.arm(forKota(NEXT_DAY));
    await phone.wait(seesForMs);
    loseLocation(phone);
    expect(istInstant(await upAtMs(phone))).toMatch(`${NEXT_DAY}T02:`);
  });
});

test('a phone that has lain at home beside the line is not taken to be on yesterday’s run', async () => {
  const phone = await onOvernight(RUN_DATE, '22:00');
  phone.world.positionAt = () => ({ lat: 23.34, lng: 75.05 });
  await phone.arm(forKota(NEXT_DAY));
  await phone.wait(80 * MINUTE_MS);
  loseLocation(phone);
  expect(await phone.sleep(20 * HOUR_MS)).toBe(false);
});

test('on a train two hours late with no report, the time left goes by the phone', async () => {
  const phone = await onOvernight(NEXT_DAY, '02:00', { lateMin: 120 });
  await phone.arm(forKota(RUN_DATE));
  await phone.wait(HOUR_MS);
  const { minutesLeft } = alarmProgress(phone.storedAlarm, phone.nowMs);
  expect(Math.abs(minutesLeft - 135)).toBeLessThan(60);
});

test('at 13:00 with no date and no report, 12951 for New Delhi is today’s', async () => {
  const app = await (await onOvernight(RUN_DATE, '13:00')).open();
  const { draft } = await app.prepareAlarm({ stationCode: 'NDLS', trainNumber: '12951' });
  expect(draft.run.startDate).toBe(RUN_DATE);
});

describe('with only the bundled timetable', () => {
  const stations = Object.fromEntries(
    overnight.places.map(([code, name, , lat, lng]) => [code, [name, lat, lng]]),
  );
  /** As printed before a revision made the train an hour earlier. */
  const outdated = timetableOf(
    [
      {
        number: '12951',
        name: 'RAJDHANI EXP',
        days: 'Mon-Tue-Wed',
        halts:
          'MMCT 18:00 0, BRC 22:06-22:16 392, RTM 25:20-25:23 653, KOTA 28:15-28:20 920, NDLS 33:32 1386',
      },
    ],
    stations,
  );

  async function offline(clock, mode = 'timetable') {
    const phone = await onOvernight(RUN_DATE, clock);
    phone.world.hasNetwork = () => false;
    const app = await phone.open();
    app.timetableStore.setState({ timetable: outdated });
    app.serviceStore.setState({ mode });
    return { phone, app };
  }

  test('a blind phone that is under way rings just as it would with no train', async () => {
    async function upWith(request) {
      const { phone } = await offline('23:00');
      await phone.arm(request);
      await phone.wait(3.75 * HOUR_MS);
      loseLocation(phone);
      return [istClock(await upAtMs(phone)), phone.storedAlarm.run?.isBundled];
    }
    const [byPhoneAlone] = await upWith({ stationCode: 'KOTA' });
    expect(await upWith(forKota(RUN_DATE))).toEqual([byPhoneAlone, true]);
    expect(byPhoneAlone).toMatch(/^0(2:5|3:0)/);
  });

  test.each([80, 0])(
    'a phone that saw for %i minutes at home counts from the departure',
    async (seenMin) => {
      const { phone } = await offline('08:00');
      await phone.arm(forKota(RUN_DATE));
      await phone.wait(seenMin * MINUTE_MS);
      loseLocation(phone);
      expect(await phone.sleep(istMoment(RUN_DATE, '22:00') - phone.nowMs)).toBe(false);
      expect(await upAtMs(phone)).toBeLessThan(istMoment(NEXT_DAY, '03:14'));
    },
  );

  test.each([
    ['on board', '19:00', 0, {}, '19:03'],
    ['on board, naming the next run', '23:30', 0, { startDate: NEXT_DAY }, '23:33'],
    ['indoors, half an hour before the train', '16:30', 0, {}, '23:10'],
    ['on the platform, with a fix until the train leaves', '16:30', 25, {}, '00:00'],
    ['from a ticket', '08:00', 0, { isBooked: true, boardingCode: 'MMCT' }, '23:10'],
  ])('armed %s, a ride with no fix ends with a ring', async (_, clock, seenMin, link, first) => {
    const { phone } = await offline(clock);
    await phone.arm({ ...forKota(RUN_DATE), ...link });
    await phone.wait(seenMin * MINUTE_MS);
    loseLocation(phone);

    await phone.sleep(DAY_MS);
    expect(istClock(phone.nowMs)).toMatch(first);
    expect(phone.alert.body).toMatch(/By timetable, the train is due at 04:15.* again by 02:4/);
    expect(istInstant(await upAtMs(phone))).toMatch(`${NEXT_DAY}T02:4`);
    expect(phone.alert.title).toBe('Get ready: Kota Jn could be near');
  });

  test('with no fix and the stop nearly due, it invites no more sleep', async () => {
    const { phone } = await offline('23:59');
    await phone.wait(150 * MINUTE_MS);
    loseLocation(phone);
    await phone.arm(forKota(RUN_DATE));
    expect(istClock(await upAtMs(phone))).toBe('02:32');
  });

  test.each([
    ['doesNotRun', forKota('2025-10-10')],
    ['notOnRoute', { ...forKota(RUN_DATE), stationCode: 'MMCT' }],
  ])('%s is said only when there is no provider to ask', async (problem, request) => {
    expect(await (await offline('08:00')).app.prepareAlarm(request)).toEqual({ problem });
    const { app } = await offline('08:00', 'provider');
    expect((await app.prepareAlarm(request)).problem).toBeNull();
  });
});
