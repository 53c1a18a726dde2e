import { estimateRing } from '@/src/domain/alarm/estimate';
import { HOUR_MS, istClock, istInstant, istMoment, MINUTE_MS } from '@/src/domain/time';
import { liveAt } from '../live/adapted';
import { loseLocation, onRajdhani, phoneOnBoard, RUN_DATE } from './scenes';

const prepare = async (phone, request) => (await phone.open()).prepareAlarm(request);
const liveCalls = (phone) => phone.requests.filter(({ url }) => url.endsWith('/live'));
const refusal = (status) => () => ({ status, data: { error: { code: '', message: '' } } });

describe('preparing an alarm', () => {
  test.each([
    ['notOnRoute', onRajdhani('HWH')],
    ['notOnRoute', onRajdhani('NZM')],
    ['notOnRoute', onRajdhani('MTJ')],
    ['doesNotRun', { ...onRajdhani('KOTA'), startDate: '2025-10-16' }],
  ])('says %s for %j', async (problem, request) => {
    expect(await prepare(await phoneOnBoard('android'), request)).toEqual({ problem });
  });

  test('says when there is no such train', async () => {
    const phone = await phoneOnBoard('android');
    phone.world.proxy = refusal(404);
    expect(await prepare(phone, onRajdhani('KOTA'))).toEqual({ problem: 'trainNotFound' });
  });

  test('with no signal uses the saved route, and without one still arms', async () => {
    const phone = await phoneOnBoard('android', { startsAtMs: istMoment('2025-10-04') });
    const { draft } = await prepare(phone, onRajdhani('KOTA'));
    await phone.wait(78 * HOUR_MS);
    phone.world.hasNetwork = () => false;
    expect((await prepare(phone, onRajdhani('KOTA'))).draft).toEqual({
      ...draft,
      run: { ...draft.run, isFarOff: false },
    });

    phone.disk.rows.clear();
    await phone.arm(onRajdhani('KOTA'));
    await phone.sleep(5 * HOUR_MS);
    expect(istClock(phone.nowMs)).toBe('10:41');
  });

  test('without a date links the run that is on its way, and never sleeps on a guess', async () => {
    const startDateAt = async (date, clock) => {
      const phone = await phoneOnBoard('android', { startsAtMs: istMoment(date, clock) });
      phone.world.live = await liveAt(istInstant(phone.nowMs));
      const { draft } = await prepare(phone, { stationCode: 'TVC', trainNumber: '12432' });
      expect(estimateRing(draft, 5, null, phone.nowMs).sleepsUntilMs).toBeNull();
      return draft.run.startDate;
    };
    expect(await startDateAt('2025-10-09', '00:30')).toBe('2025-10-07');
    expect(await startDateAt('2025-10-09', '12:00')).toBe('2025-10-08');
    expect(await startDateAt('2025-10-11', '12:00')).toBe('2025-10-12');
  });

  test('estimates the ring from the live report, or else from the timetable', async () => {
    const phone = await phoneOnBoard('android', { startsAtMs: istMoment(RUN_DATE, '08:00') });
    const estimate = async () => {
      const { draft } = await prepare(phone, onRajdhani('KOTA'));
      const { leadMin, timing } = estimateRing(draft, 10, null, phone.nowMs);
      return [timing.basis, istClock(timing.ringsAtMs), leadMin];
    };
    expect(await estimate()).toEqual(['timetable', '10:39', 6]);
    phone.world.live = await liveAt(istInstant(phone.nowMs), { lateMin: 40 });
    expect(await estimate()).toEqual(['live', '11:19', 6]);
  });
});

describe('while watching', () => {
  test('a phone that can see makes few calls, and none carries its position', async () => {
    const phone = await phoneOnBoard('android');
    phone.world.live = await liveAt(istInstant(phone.nowMs));
    await phone.arm(onRajdhani('BRC'));
    await phone.sleep(12 * HOUR_MS);

    const [, ...automatic] = liveCalls(phone);
    expect(automatic.length).toBeLessThanOrEqual(6);
    expect(new Set(automatic.map((request) => JSON.stringify(request)))).toEqual(
      new Set([
        '{"url":"/v1/trains/12432/live","params":{"date":"2025-10-07","auto":"1","maxAge":"900"}}',
        '{"url":"/v1/trains/12432/live","params":{"date":"2025-10-07","alarm":"1"}}',
      ]),
    );
  });

  test('live reports keep a blind phone quiet on a train three hours late', async () => {
    const lateMin = 180;
    const phone = await phoneOnBoard('android', { lateMin });
    await phone.arm(onRajdhani('KOTA'));
    loseLocation(phone);
    do phone.world.live = await liveAt(istInstant(phone.nowMs), { lateMin });
    while (!(await phone.sleep(2 * MINUTE_MS)));

    // It arrives at 13:45.
    expect(istClock(phone.nowMs)).toMatch(/13:(3\d|4[0-3])/);
    expect(liveCalls(phone).length).toBeLessThanOrEqual(15);
  });

  test('a report that is wrong cannot postpone the ring past what the phone has shown', async () => {
    const phone = await phoneOnBoard('android');
    await phone.arm(onRajdhani('KOTA'));
    await phone.wait(4 * HOUR_MS);
    loseLocation(phone);
    phone.world.live = await liveAt(istInstant(phone.nowMs), { lateMin: 200 });

    await phone.sleep(HOUR_MS);
    expect(phone.storedAlarm.watch.report.notBeforeMs).toBeGreaterThan(phone.nowMs + HOUR_MS);
    expect(phone.nowMs).toBeLessThan(istMoment(RUN_DATE, '10:44'));
  });
});
