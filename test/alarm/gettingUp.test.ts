import { alarmProgress } from '@/src/domain/alarm/progress';
import { HOUR_MS, istClock, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import {
  approaching,
  armedPhone,
  buttonsOf,
  FOR_KOTA,
  kmOut,
  listedAlarms,
  loseLocation,
  newPhone,
  PLATFORMS,
  START_MS,
} from './scenes';

const arrivalMs = (fromKm, speedKmh) => START_MS + (fromKm / speedKmh) * HOUR_MS;

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each([
    [10, 110],
    [60, 110],
    [60, 40],
  ])('blind from %i km at %i km/h, one ring says to get ready', async (fromKm, speedKmh) => {
    const phone = await armedPhone(platform, approaching(fromKm, speedKmh));
    await phone.wait(2 * MINUTE_MS);
    loseLocation(phone);

    expect(await phone.sleep(arrivalMs(fromKm, speedKmh) - MINUTE_MS - phone.nowMs)).toBe(true);
    expect(phone.alert.title).toBe('Get ready: Kota Jn could be near');
    expect(buttonsOf(phone)).toEqual(['Dismiss', 'Snooze 2 min']);
  });

  test('after "Keep watching" it rings in time for a train that doubles its speed', async () => {
    const speedsUpAtMs = START_MS + 2 * HOUR_MS;
    const phone = await armedPhone(platform, approaching(280, 40));
    await phone.wait(speedsUpAtMs - phone.nowMs);
    loseLocation(phone);

    await phone.sleep(2 * HOUR_MS);
    const [, promised] = phone.alert.body.match(/rings again by (\d\d:\d\d)/);
    await phone.tap('keepWatching');
    await phone.sleep(2 * HOUR_MS);
    expect(istClock(phone.nowMs)).toBe(promised);
    expect(phone.nowMs).toBeLessThan(speedsUpAtMs + (200 / 80) * HOUR_MS - MINUTE_MS);
    expect(buttonsOf(phone)).toEqual(['Dismiss', 'Snooze 2 min']);
  });

  test('"Keep watching" is withdrawn from a ring that is slept through', async () => {
    const phone = await armedPhone(platform, approaching(300, 60));
    loseLocation(phone);
    await phone.sleep(3 * HOUR_MS);
    const first = phone.alert;
    await phone.wait(25 * MINUTE_MS);
    await phone.tap('keepWatching', first);
    expect([phone.isRinging, buttonsOf(phone)[0]]).toEqual([true, 'Dismiss']);
  });

  test('a snooze with no location ends before the train is in', async () => {
    const phone = await armedPhone(platform, approaching(10, 130));
    await phone.wait(100 * SECOND_MS);
    loseLocation(phone);
    await phone.sleep(HOUR_MS);
    await phone.tap('snooze');
    expect(await phone.sleep(arrivalMs(10, 130) - phone.nowMs)).toBe(true);
  });

  describe.each([5, 20])('with good fixes and a %i km circle', (triggerKm) => {
    test.each(['slept', 'snoozed'])(
      '%s through, it says that the stop may have passed',
      async (how) => {
        const phone = newPhone(platform, { world: { positionAt: approaching(21, 90) } });
        await phone.arm(FOR_KOTA, triggerKm);
        const titleAt = async (km) => {
          const leftMs = () => arrivalMs(21 - km, 90) - phone.nowMs;
          while (how === 'snoozed' && leftMs() > 0 && (await phone.sleep(leftMs()))) {
            await phone.tap('snooze');
          }
          await phone.wait(leftMs());
          await phone.sleep(3 * MINUTE_MS);
          return phone.alert.title;
        };
        expect(await titleAt(3)).toBe('Kota Jn is coming up');
        expect(await titleAt(-2)).toBe('Kota Jn may have passed');
        expect(await titleAt(-25)).toBe('Kota Jn may have passed');
      },
    );
  });

  test('a phone that is found again just short of the stop has not passed it', async () => {
    const phone = await armedPhone(platform, () => kmOut(200));
    loseLocation(phone);
    await phone.wait(90 * MINUTE_MS);
    await phone.report(kmOut(9));
    expect(phone.storedAlarm.state).toBe('Armed');
  });

  test('nor has one that dips out of a wide circle', async () => {
    const phone = newPhone(platform, { world: { positionAt: approaching(19.5, -30) } });
    await phone.arm(FOR_KOTA, 20);
    await phone.wait(6 * MINUTE_MS);
    expect(phone.alert.title).toBe('Kota Jn is coming up');
  });

  describe('the successor of a dismissed ring by time', () => {
    async function dismissed(fromKm = 100) {
      const phone = await armedPhone(platform, approaching(fromKm, 50));
      const restoreLocation = loseLocation(phone);
      await phone.sleep(HOUR_MS);
      await phone.tap('dismiss');
      return { phone, restoreLocation };
    }

    test('rings at the station when the location returns far from it', async () => {
      const { phone, restoreLocation } = await dismissed();
      expect(await phone.sleep(20 * MINUTE_MS)).toBe(false);
      restoreLocation();
      await phone.sleep(2 * HOUR_MS);
      expect([istClock(phone.nowMs), phone.alert.title]).toEqual(['23:54', 'Kota Jn is coming up']);
    });

    test('rings for someone who got up and was then held outside the station', async () => {
      const { phone } = await dismissed(12);
      phone.world.positionAt = () => kmOut(7);
      expect(await phone.sleep(40 * MINUTE_MS)).toBe(false);
      phone.world.positionAt = approaching(7 + ((phone.nowMs - START_MS) / HOUR_MS) * 40, 40);
      expect(await phone.sleep(4 * MINUTE_MS)).toBe(true);
    });

    test.each([
      ['at the station', 85, 0.2],
      ['at home, far from it', 150, 30],
      ['never', 0, null],
    ])('ends without a sound when it returns %s', async (_, afterMin, km) => {
      const { phone } = await dismissed();
      expect(await phone.sleep(afterMin * MINUTE_MS)).toBe(false);
      phone.world.positionAt = () => km && kmOut(km);
      expect(await phone.sleep(6 * HOUR_MS)).toBe(false);
      expect([phone.isAtRest, phone.notices]).toEqual([true, []]);
      expect((await listedAlarms(phone)).past).toMatchObject([{ state: 'Done' }]);
    });

    test('gives way to a new alarm without a question', async () => {
      const { phone } = await dismissed();
      expect(await phone.arm(FOR_KOTA, 2)).toEqual({ outcome: 'armed' });
      expect((await listedAlarms(phone)).past).toHaveLength(1);
    });
  });
});

test.each([
  [120, 10],
  [60, 20],
])('at %i km/h with no train, 20 km is about %i minutes', async (speedKmh, minutesLeft) => {
  const phone = newPhone('android', { world: { positionAt: approaching(24, speedKmh) } });
  await phone.arm(FOR_KOTA, 20);
  await phone.sleep(HOUR_MS);
  expect(alarmProgress(phone.storedAlarm, phone.nowMs)).toMatchObject({ minutesLeft });
});
