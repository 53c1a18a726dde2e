import { DAY_MS, HOUR_MS, istInstant, istMoment, MINUTE_MS } from '@/src/domain/time';
import { liveAt } from '../live/adapted';
import { rajdhani } from '../live/wireTrain';
import { buttonsOf, loseLocation, onRajdhani, phoneOnBoard, PLATFORMS, RUN_DATE } from './scenes';

const daily = { ...rajdhani, runDays: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] };
const NEXT_DAY = '2025-10-08';

const onDailyTrain = (platform, date, clock, options = {}) =>
  phoneOnBoard(platform, { train: daily, startsAtMs: istMoment(date, clock), ...options });
const runOf = async (phone, request) =>
  (await (await phone.open()).prepareAlarm(request)).draft.run;

describe.each(PLATFORMS)('on %s, sitting in the run of 7 Oct', (platform) => {
  test.each([
    ['today’s, not yet started', 'MAO', NEXT_DAY, [NEXT_DAY, '01:00'], 0, '08T09:13'],
    ['today’s, while 12 h late', 'BRC', NEXT_DAY, [NEXT_DAY, '01:00'], 720, '08T05:25'],
    ['that of the day of arrival', 'TVC', '2025-10-09', [RUN_DATE, '06:30'], 0, '09T01:41'],
  ])('it rings though the run named is %s', async (_, code, startDate, now, lateMin, ringsAt) => {
    const phone = await onDailyTrain(platform, ...now, { lateMin });
    await phone.arm({ ...onRajdhani(code), startDate });
    await phone.sleep(2 * DAY_MS);
    expect(phone.storedAlarm.ringReason).toBe('near');
    expect(istInstant(phone.nowMs)).toMatch(ringsAt);
  });
});

describe('the next run’s timetable does not put off the ring by time', () => {
  async function expectRingBeforeKota(phone) {
    loseLocation(phone);
    expect(await phone.sleep(istMoment(RUN_DATE, '10:44') - phone.nowMs)).toBe(true);
  }
  async function armedForNextRun() {
    const phone = await onDailyTrain('android', RUN_DATE, '10:00');
    await phone.arm({ ...onRajdhani('KOTA'), startDate: NEXT_DAY });
    return phone;
  }

  test('after a few minutes of closing in', async () => {
    const phone = await armedForNextRun();
    await phone.wait(11 * MINUTE_MS);
    await expectRingBeforeKota(phone);
  });

  test('after one fix taken at speed', async () => {
    const phone = await armedForNextRun();
    await phone.report({ ...phone.position, speedKmh: 100 });
    await expectRingBeforeKota(phone);
  });
});

test('without a date it links a run 12 h late, and doubts its guess when it cannot ask', async () => {
  const phone = await onDailyTrain('android', RUN_DATE, '20:00', { lateMin: 720 });
  const request = { stationCode: 'KOTA', trainNumber: '12432' };
  expect(await runOf(phone, request)).toMatchObject({ startDate: NEXT_DAY, isInDoubt: true });

  phone.world.live = await liveAt(istInstant(phone.nowMs), { train: daily, lateMin: 720 });
  expect(await runOf(phone, request)).toMatchObject({ startDate: RUN_DATE });
});

test('armed for next week with no signal and no saved route, it still sleeps', async () => {
  const phone = await onDailyTrain('android', '2025-09-30', '12:00');
  phone.world.hasNetwork = () => false;
  await phone.arm(onRajdhani('KOTA'));
  expect(await phone.sleep(6 * DAY_MS)).toBe(false);
  expect(phone.receiver.fixCount).toBe(0);

  await phone.sleep(DAY_MS);
  expect(istInstant(phone.nowMs)).toMatch('07T10:41');
});

describe('a route that calls at Kota twice', () => {
  const train = {
    ...daily,
    places: [
      ['SWM', 'Sawai Madhopur', 0, 26.019, 76.357, null, '09:00', 1, '1'],
      ['KOTA', 'Kota Jn', 108, 25.224, 75.881, '10:45', '10:55', 1, '2'],
      ['BAZ', 'Baran', 175, 25.104, 76.512, '12:00', '12:20', 1, '1'],
      ['KOTA', 'Kota Jn', 242, 25.224, 75.881, '13:30', null, 1, '2'],
    ],
  };

  test.each([
    ['the second call once the first is past', '11:30', 0, 242, '13:23'],
    ['the first call while a late train is short of it', '17:00', 420, 108, '17:39'],
  ])('links %s', async (_, clock, lateMin, stopKm, ringsAt) => {
    const phone = await onDailyTrain('android', RUN_DATE, clock, { train, lateMin });
    phone.world.live = await liveAt(istInstant(phone.nowMs), { train, lateMin });
    await phone.arm(onRajdhani('KOTA'));
    expect(phone.storedAlarm).toMatchObject({
      run: { stopKm },
      watch: { report: { hasReachedStop: false } },
    });
    await phone.sleep(3 * HOUR_MS);
    expect(istInstant(phone.nowMs)).toMatch(ringsAt);
    expect(buttonsOf(phone)[0]).toBe('Dismiss');
  });
});
