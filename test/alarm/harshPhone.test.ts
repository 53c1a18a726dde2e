import { DAY_MS, HOUR_MS, istClock, istMoment, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import {
  approaching,
  armedPhone,
  FOR_KOTA,
  kmOut,
  loseLocation,
  newPhone,
  onRajdhani,
  phoneOnBoard,
  PLATFORMS,
  RUN_DATE,
} from './scenes';

const LEAVES_AT_MS = istMoment(RUN_DATE, '06:16');

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a ring that a call interrupts comes back, without spinning meanwhile', async () => {
    const settings = { ringer: platform === 'ios' ? 'silent' : 'samsungSilent' };
    const phone = await armedPhone(platform, () => kmOut(4), { settings });
    await phone.wait(SECOND_MS);
    phone.interruptAudio(20 * SECOND_MS);
    expect(await phone.sleep(19 * SECOND_MS)).toBe(false);
    expect(phone.warnings.length).toBeLessThanOrEqual(20);
    expect(await phone.sleep(4 * SECOND_MS)).toBe(true);

    phone.interruptAudio(5 * SECOND_MS);
    await phone.tap('dismiss');
    expect(await phone.wait(MINUTE_MS, () => phone.sounds.length > 0)).toBe(false);
  });

  test('a sleeping alarm keeps its fences, costs next to nothing, and wakes with no tap', async () => {
    const phone = await phoneOnBoard(platform, { startsAtMs: LEAVES_AT_MS - 2 * DAY_MS });
    await phone.arm(onRajdhani('KOTA'));
    await phone.wait(DAY_MS);
    expect([phone.geofences.isWatching, ...phone.services]).toEqual([true]);
    expect(phone.receiver.fixCount).toBeLessThan(5);

    phone.kill();
    await phone.sleep(2 * DAY_MS);
    expect([istClock(phone.nowMs), phone.alert.title]).toEqual(['10:41', 'Kota Jn is coming up']);
  });

  describe.each([-10 * MINUTE_MS, DAY_MS])('with its clock %d ms out', (clockErrorMs) => {
    async function ringTime(errorMs, isBlind) {
      const world = { positionAt: approaching(65, 60) };
      const phone = newPhone(platform, { world, clockErrorMs: errorMs });
      phone.settings.ringer = 'normal';
      phone.disk.rows.set('seeti/v1/clock/offsetMs', String(-errorMs));
      await phone.arm(FOR_KOTA);
      await phone.wait(40 * MINUTE_MS);
      if (isBlind) loseLocation(phone);
      await phone.reboot(0, { staysLocked: isBlind && platform === 'android' });
      expect(await phone.sleep(25 * MINUTE_MS)).toBe(true);
      return phone.nowMs;
    }

    test.each([
      ['distance', false],
      ['time', true],
    ])('it rings by %s just when a true clock would', async (_, isBlind) => {
      expect(await ringTime(clockErrorMs, isBlind)).toBe(await ringTime(0, isBlind));
    });
  });
});

describe('on Android', () => {
  test('the lock screen shows the distance, the time left and a bar, and their age', async () => {
    const phone = await armedPhone('android', approaching(120, 60));
    await phone.wait(61 * MINUTE_MS);
    const { title, body, progress } = phone.tray.onLockScreen;
    expect(title).toBe('60 km, about 1 h to Kota Jn');
    expect(body).toMatch(/^Rings 5 km before, around 23:5[45]$/);
    expect(progress.current / progress.max).toBe(0.5);
    expect([...phone.services]).toEqual(['notifyKit']);

    loseLocation(phone);
    await phone.wait(16 * MINUTE_MS);
    expect(phone.tray.onLockScreen).toMatchObject({
      title: '60 km to Kota Jn',
      body: expect.stringMatching(
        /^No location since 23:00 · Without one, it rings by time at 23:/,
      ),
    });
  });

  test.each([
    [{}, { outcome: 'blocked', item: 'exactAlarms' }],
    [{ isBatteryExempt: true }, { outcome: 'armed' }],
  ])(
    'with no exact alarms, answering %j to the battery question gives %j',
    async (answers, result) => {
      const settings = { exactAlarms: false, isBatteryExempt: false };
      expect(await newPhone('android', { settings, answers }).arm(FOR_KOTA)).toEqual(result);
    },
  );

  test('two hours at a signal just outside the circle stay within the job quota', async () => {
    const phone = await armedPhone('android', () => kmOut(5.2), { fenceLoss: 1 });
    await phone.reboot();
    await phone.wait(2 * HOUR_MS);
    expect(phone.jobs.usedMs).toBeLessThan(10 * MINUTE_MS);
    phone.world.positionAt = () => kmOut(4.9);
    expect(await phone.sleep(15 * SECOND_MS)).toBe(true);
  });

  test('the processor is held for a check, and sleeps for nearly all the night', async () => {
    const phone = await armedPhone('android', approaching(485, 60), { fenceLoss: 1 });
    phone.kill();
    phone.receiver.stop();
    const { atMs } = phone.tray.scheduled.get('check');
    await phone.wait(atMs + 20 * SECOND_MS - phone.nowMs);
    expect(phone.storedAlarm.watch.lastFix.atMs).toBeGreaterThan(atMs);

    await phone.sleep(9 * HOUR_MS);
    expect(istClock(phone.nowMs)).toBe('06:00');
    expect(phone.cpu.heldMs).toBeLessThan(2 * MINUTE_MS);
  });

  test('a low volume is raised on saving and on ringing, and a high one is left', async () => {
    const phone = await armedPhone('android', approaching(15, 60), { settings: { volume: 0.1 } });
    expect(phone.settings.volume).toBe(0.5);
    await phone.change({ volume: 0 });
    await phone.wait(5 * MINUTE_MS);
    expect(phone.notices).toEqual(['The alarm volume is low']);
    expect(await phone.sleep(6 * MINUTE_MS)).toBe(true);

    await phone.tap('snooze');
    await phone.change({ volume: 0.9 });
    await phone.sleep(3 * MINUTE_MS);
    expect(phone).toMatchObject({ isRinging: true, settings: { volume: 0.9 } });
  });

  test('with "always" taken away, opening the app still lets it watch', async () => {
    const phone = await armedPhone('android', approaching(25, 60));
    await phone.change({ location: 'whileInUse' });
    await phone.open();
    await phone.lock();
    await phone.sleep(HOUR_MS);
    expect([istClock(phone.nowMs), phone.alert.title]).toEqual(['22:20', 'Kota Jn is coming up']);
  });
});

test('a successor says so on Android’s lock screen, where one tap ends it', async () => {
  const phone = await armedPhone('android', approaching(30, 60));
  loseLocation(phone);
  await phone.sleep(HOUR_MS);
  await phone.tap('dismiss');
  expect(phone.tray.onLockScreen.title).toBe('Still watching for Kota Jn');

  await phone.tap('cancel', phone.tray.onLockScreen);
  expect([phone.isAtRest, phone.storedAlarm]).toEqual([true, null]);
});

test.each(PLATFORMS)(
  'on %s, meeting a train neither asks for location nor misses it',
  async (platform) => {
    const phone = await phoneOnBoard(platform, { settings: { location: 'never' } });
    expect(await phone.arm({ ...onRajdhani('KOTA'), isMeeting: true })).toEqual({
      outcome: 'armed',
    });
    const { rows } = (await phone.open()).readinessStore.getState();
    expect([rows.filter(({ isReady }) => !isReady), phone.prompts]).toEqual([[], []]);
  },
);

test('an iPhone that never starts the app again still rings by time', async () => {
  const settings = { relaunchesInBackground: false, ringer: 'normal' };
  const phone = await armedPhone('ios', approaching(65, 60), { settings });
  phone.kill();
  expect(await phone.sleep(HOUR_MS)).toBe(true);
  expect(phone.process).toBeNull();
});

test('a clock error that is learnt on the way moves both of Android’s triggers', async () => {
  const clockErrorMs = -10 * MINUTE_MS;
  const phone = await phoneOnBoard('android', { clockErrorMs });
  await phone.arm({ ...onRajdhani('KOTA'), isMeeting: true });
  const triggersMs = () => [phone.tray.scheduled.get('ring').atMs, phone.lockedClock.ring.atMs];
  const [dueAtMs] = triggersMs();

  phone.world.proxy = (_, atMs) => ({ status: 503, data: null, headers: { 'seeti-time': atMs } });
  await phone.wait(3 * HOUR_MS);
  expect(triggersMs()).toEqual([dueAtMs + clockErrorMs, dueAtMs + clockErrorMs]);
});
