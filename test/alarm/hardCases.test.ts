import { kmToStation } from '@/src/domain/alarm/reach';
import { DAY_MS, HOUR_MS, istClock, istInstant, istMoment, MINUTE_MS } from '@/src/domain/time';
import { liveAt } from '../live/adapted';
import { rajdhani } from '../live/wireTrain';
import { DISK_CHARS } from '../phone/disk';
import {
  answer,
  approaching,
  armedPhone,
  buttonsOf,
  FOR_KOTA,
  kmOut,
  KOTA,
  listedAlarms,
  loseLocation,
  newPhone,
  onRajdhani,
  phoneOnBoard,
  PLATFORMS,
  RUN_DATE,
} from './scenes';
import { estimateRing } from '@/src/domain/alarm/estimate';

/** Train 47201 with most halts left out, slowed to take 91 minutes from Malakpet. */
const hyderabadLocal = {
  ...rajdhani,
  number: '47201',
  places: [
    ['FM', 'Falaknuma', 0, 17.332, 78.474, null, '16:00', 1, '1'],
    ['MXT', 'Malakpet', 5, 17.375, 78.494, '16:10', '16:11', 1, '1'],
    ['KCG', 'Kacheguda', 7, 17.39, 78.5, '16:20', '16:21', 1, '1'],
    ['STPD', 'Sitafalmandi', 12, 17.428, 78.52, '16:40', '16:41', 1, '1'],
    ['SJVP', 'Sanjeevaiah Park', 17, 17.436, 78.476, '17:10', '17:11', 1, '1'],
    ['KQD', 'Khairatabad', 21, 17.414, 78.462, '17:25', '17:26', 1, '1'],
    ['HYB', 'Hyderabad', 24, 17.393, 78.467, '17:41', null, 1, '1'],
  ],
};

const kmLeft = (phone) => kmToStation(phone.storedAlarm, phone.position);

async function expectRingAtCircle(phone, withinMs) {
  expect(await phone.sleep(withinMs)).toBe(true);
  expect(phone.storedAlarm.ringReason).toBe('near');
  expect(kmLeft(phone)).toBeGreaterThan(4.5);
  expect(kmLeft(phone)).toBeLessThanOrEqual(5);
}

const boardAt = (position) => (_request, atMs) =>
  answer({ station: { code: 'KOTA', name: 'Kota Jn', ...position }, entries: [] }, atMs);

describe.each(PLATFORMS)('on %s', (platform) => {
  test('with no geofence event, fixes at 9, 6 and 4.8 km ring at 4.8', async () => {
    const phone = await armedPhone(platform, () => kmOut(9), { fenceLoss: 1 });
    loseLocation(phone);
    expect(await phone.sleep(2 * MINUTE_MS)).toBe(false);
    await phone.report(kmOut(6));
    expect(await phone.sleep(MINUTE_MS)).toBe(false);
    await phone.report(kmOut(4.8));
    expect(phone).toMatchObject({ isRinging: true, alert: { title: 'Kota Jn is coming up' } });
  });

  test('between fixes 7 km before and 6 km beyond it rings, and says the stop may have passed', async () => {
    const phone = await armedPhone(platform, () => kmOut(7));
    loseLocation(phone);
    await phone.wait(10 * MINUTE_MS);
    expect(phone.isRinging).toBe(true);

    await phone.report(kmOut(-6));
    expect(phone).toMatchObject({ isRinging: true, alert: { title: 'Kota Jn may have passed' } });
  });

  test.each([8000, 30])(
    'a stray fix 4 km out, accurate to %i m, wakes nobody',
    async (accuracyM) => {
      const phone = await armedPhone(platform, () => kmOut(40), { fenceLoss: 0 });
      await phone.wait(30_000);
      await phone.report(kmOut(4, { accuracyM }));
      phone.world.positionAt = () => kmOut(38);

      expect(await phone.sleep(HOUR_MS)).toBe(false);
      expect(phone.storedAlarm.state).toBe('Armed');
    },
  );

  test.each([onRajdhani('TVC'), { stationCode: 'TVC' }])(
    'armed at NZM as %j, it rings before TVC 43 hours later and is listed once',
    async (request) => {
      const phone = await phoneOnBoard(platform);
      await phone.arm(request);
      const firstId = phone.storedAlarm.id;

      await expectRingAtCircle(phone, 44 * HOUR_MS);
      expect(istInstant(phone.nowMs)).toMatch('2025-10-09T01:4');
      expect(phone.notices).toEqual([]);
      const { active, past } = await listedAlarms(phone);
      expect(active.id).not.toBe(firstId);
      expect([active.journeyId, past]).toEqual([firstId, []]);
    },
  );

  test('armed at home with no train, it is Done after 24 hours, with a notice', async () => {
    const phone = await armedPhone(platform);
    expect(await phone.sleep(DAY_MS - MINUTE_MS)).toBe(false);
    expect(phone.storedAlarm.state).toBe('Armed');

    expect(await phone.sleep(2 * MINUTE_MS)).toBe(false);
    expect(phone.notices).toEqual(['Your alarm for Kota Jn has expired']);
    expect(phone.isAtRest).toBe(true);
    expect(await listedAlarms(phone)).toMatchObject({
      active: null,
      past: [{ state: 'Done', endReason: 'expired' }],
    });
  });

  test('when the provider says "arrived" but a good fix is 22 km away, it waits for 5 km', async () => {
    const phone = await phoneOnBoard(platform, {
      startsAtMs: istMoment('2025-10-09', '02:00'),
      lateMin: 50,
    });
    phone.world.live = await liveAt('2025-10-09T02:00:00+05:30');
    await phone.arm(onRajdhani('TVC'));
    expect(phone.storedAlarm.watch.report.hasReachedStop).toBe(true);
    expect(kmLeft(phone)).toBeCloseTo(22.5, 0);

    await expectRingAtCircle(phone, HOUR_MS);
  });

  test('47201 rings as it passes Hyderabad, explains, and rings again on the true approach', async () => {
    const phone = await phoneOnBoard(platform, { train: hyderabadLocal });
    await phone.arm({ stationCode: 'HYB', trainNumber: '47201', startDate: RUN_DATE });

    await phone.sleep(10 * MINUTE_MS);
    expect(phone.alert.body).toBe(
      'You are within 5 km, but the stop is still far along the route.',
    );
    expect(buttonsOf(phone)[0]).toBe('Keep watching');
    await phone.tap('keepWatching');

    await phone.sleep(2 * HOUR_MS);
    expect(phone.alert.title).toBe('Hyderabad is coming up');
    expect(istClock(phone.nowMs)).toMatch(/17:1[34]/);
  });

  test('armed inside the circle, Setup is told so and given a shorter distance', async () => {
    const phone = newPhone(platform);
    const { draft } = await (await phone.open()).prepareAlarm(FOR_KOTA);
    const from = (km) => estimateRing(draft, 10, kmOut(km), phone.nowMs);

    expect(from(7)).toMatchObject({ isInside: true, shorterTriggerKm: 5 });
    expect(from(1.5)).toMatchObject({ isInside: true, shorterTriggerKm: null });
    expect(from(11)).toMatchObject({ isInside: false, shorterTriggerKm: null });
  });

  test('snoozed when already within 1 km, it does not ring again at once', async () => {
    const phone = await armedPhone(platform, () => kmOut(0.8));
    await phone.tap('snooze');
    expect(await phone.sleep(45_000)).toBe(false);
    expect(await phone.sleep(75_000)).toBe(true);
  });

  test.each([
    ['diverted past the stop', { ALLP: { status: 'diverted' } }, 'Your train will miss Alappuzha'],
    [
      'ends short',
      Object.fromEntries(['ALLP', 'QLN', 'TVC'].map((code) => [code, { status: 'cancelled' }])),
      'Your train ends before Alappuzha',
    ],
  ])('a run that is %s wakes the traveller in time and says why', async (_change, rows, title) => {
    const phone = await phoneOnBoard(platform, { startsAtMs: istMoment('2025-10-08', '15:00') });
    phone.world.live = await liveAt('2025-10-08T15:00:00+05:30');
    await phone.arm(onRajdhani('ALLP'));
    expect(await phone.sleep(5 * HOUR_MS)).toBe(false);

    phone.world.live = await liveAt('2025-10-08T20:00:00+05:30', { rows });
    await phone.sleep(80 * MINUTE_MS);
    expect(phone.alert.title).toBe(title);
    await phone.tap('keepWatching');
    expect(await phone.sleep(30 * MINUTE_MS)).toBe(false);
  });

  test("a station with no position takes the provider's, and never 0,0", async () => {
    const stations = [{ code: 'KOTA', name: 'Kota Jn', bundledPosition: null }];
    const phone = newPhone(platform, { world: { stations } });
    for (const nowhere of [null, 0]) {
      phone.world.proxy = boardAt({ lat: nowhere, lng: nowhere });
      expect(await phone.arm(FOR_KOTA)).toEqual({ outcome: 'noPosition' });
    }
    expect(phone.storedAlarm).toBeNull();

    phone.world.proxy = boardAt(KOTA);
    await phone.arm(FOR_KOTA);
    expect(phone.storedAlarm).toMatchObject({ destLat: KOTA.lat, destLng: KOTA.lng });
  });

  test.each([
    [4, '22:21'],
    [-4, '22:25'],
  ])("with the provider's position %i km off, it rings for the first reached", async (km, time) => {
    const world = { proxy: boardAt(kmOut(km)) };
    const phone = await armedPhone(platform, approaching(30, 60), { world });
    await expectRingAtCircle(phone, HOUR_MS);
    expect(istClock(phone.nowMs)).toBe(time);
  });

  test("an alarm from next week's ticket sleeps with location off, then watches", async () => {
    const leavesAtMs = istMoment(RUN_DATE, '06:16');
    const phone = await phoneOnBoard(platform, { startsAtMs: leavesAtMs - 7 * DAY_MS });
    await phone.arm(onRajdhani('KOTA'));
    await phone.change({ isLocationOn: false });

    expect(await phone.sleep(7 * DAY_MS - HOUR_MS)).toBe(false);
    const standby = { task: { options: { accuracy: 1, pausesUpdatesAutomatically: true } } };
    const receiver = platform === 'ios' ? standby : { task: null, fixCount: 0 };
    expect(phone).toMatchObject({ notices: [], receiver });
    expect(phone.requests).toHaveLength(1);

    await phone.wait(31 * MINUTE_MS);
    expect(phone.notices).toEqual(['Location is switched off']);
    await phone.change({ isLocationOn: true });
    await phone.wait(leavesAtMs - phone.nowMs);
    expect(phone.storedAlarm.watch.lastFix).not.toBeNull();
    expect(phone.notices).toEqual([]);

    await expectRingAtCircle(phone, 5 * HOUR_MS);
  });

  test('a sleeping alarm rings before the stop even if its notice is ignored', async () => {
    const phone = await phoneOnBoard(platform, {
      startsAtMs: istMoment('2025-10-01'),
      settings: { ringer: 'normal' },
    });
    await phone.arm(onRajdhani('KOTA'));
    while ((await phone.sleep(7 * DAY_MS)) && buttonsOf(phone).includes('Keep watching')) {
      await phone.tap('keepWatching');
    }
    expect(istInstant(phone.nowMs)).toMatch('2025-10-07T10:41');
  });

  test('blind 300 km out it rings by time, and after "Keep watching" again at the station', async () => {
    const phone = await armedPhone(platform, approaching(300, 60));
    const restoreLocation = loseLocation(phone);
    expect(await phone.sleep(3 * HOUR_MS)).toBe(true);
    expect(phone.alert.body).toBe(
      'Rang by time: no location since 22:00. Try the phone at a window. Keep watching, and it rings again by 00:54.',
    );
    expect(buttonsOf(phone)).toEqual(['Keep watching', 'Dismiss', 'Snooze 2 min']);

    await phone.tap('keepWatching');
    expect(phone).toMatchObject({ sounds: [], storedAlarm: { state: 'Armed' } });
    restoreLocation();
    await expectRingAtCircle(phone, 3 * HOUR_MS);
  });

  test('the alarm saves though the response cache has filled the disk', async () => {
    const phone = newPhone(platform);
    for (const row of [1, 2, 3, 4]) {
      phone.disk.rows.set(`seeti/v1/cache/${row}`, 'x'.repeat(DISK_CHARS / 4));
    }
    expect(await phone.arm(FOR_KOTA)).toEqual({ outcome: 'armed' });
    expect(phone.storedAlarm.state).toBe('Armed');
  });
});
