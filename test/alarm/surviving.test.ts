import { HOUR_MS, istClock, MINUTE_MS } from '@/src/domain/time';
import {
  approaching,
  armedPhone,
  FOR_KOTA,
  kmOut,
  listedAlarms,
  loseLocation,
  newPhone,
  PLATFORMS,
} from './scenes';

/** Enters the circle at 23:00 and arrives at 23:05. */
const anHourOut = (platform, options) => armedPhone(platform, approaching(65, 60), options);

async function nextRing(phone) {
  await phone.sleep(2 * HOUR_MS);
  return `${istClock(phone.nowMs)} ${phone.alert?.title}`;
}

const ON_TIME = '23:00 Kota Jn is coming up';
const BY_TIME = '22:23 Get ready: Kota Jn could be near';

describe.each(PLATFORMS)('on %s', (platform) => {
  test('saving asks for location, notifications and, where there is one, the battery exemption', async () => {
    const phone = newPhone(platform, {
      settings: { location: 'never', notifications: false, isBatteryExempt: false },
      answers: { location: 'always', notifications: true },
    });
    expect(await phone.arm(FOR_KOTA)).toEqual({ outcome: 'armed' });
    const battery = platform === 'android' ? ['isBatteryExempt'] : [];
    expect(phone.prompts).toEqual(['location', 'always location', 'notifications', ...battery]);
    expect(phone.notices).toEqual([]);
  });

  test.each([
    [{ isPrecise: false }, 'location'],
    [{ isLocationOn: false }, 'locationOn'],
    [{ notifications: false }, 'notifications'],
  ])('%j blocks the save', async (settings, item) => {
    expect(await newPhone(platform, { settings }).arm(FOR_KOTA)).toEqual({
      outcome: 'blocked',
      item,
    });
  });

  test('switching location off is announced at once, and switching it on mends it', async () => {
    const phone = await anHourOut(platform);
    await phone.change({ isLocationOn: false });
    expect(phone.notices).toEqual(['Location is switched off']);

    await phone.wait(5 * MINUTE_MS);
    await phone.change({ isLocationOn: true });
    expect(await nextRing(phone)).toBe(ON_TIME);
    expect([phone.notices, phone.geofences.isWatching]).toEqual([[], true]);
  });

  test('with the permission taken away it says so, rings by time, and can still be stopped', async () => {
    const phone = await anHourOut(platform);
    await phone.change({ location: 'never' });
    expect(await nextRing(phone)).toBe(BY_TIME);
    expect(phone.notices).toEqual(['Your alarm has lost its location']);

    await phone.tap('dismiss');
    await (await phone.open()).cancelAlarm();
    expect(phone.isAtRest).toBe(true);
    expect(phone.warnings.join()).not.toContain('Crashed');
  });

  test('with location made approximate it still rings before the station', async () => {
    const phone = await anHourOut(platform);
    await phone.change({ isPrecise: false });
    expect(await nextRing(phone)).toMatch(/^(22:5\d|23:0[0-3]) /);
  });

  test('it rings on time after the system kills the process', async () => {
    const phone = await anHourOut(platform, { fenceLoss: 1 });
    await phone.wait(45 * MINUTE_MS);
    phone.kill();
    expect(await nextRing(phone)).toBe(ON_TIME);
  });

  test('a restart while it is ringing does not end the ring', async () => {
    const phone = await armedPhone(platform, () => kmOut(4), { settings: { ringer: 'normal' } });
    await phone.reboot();
    expect(await phone.sleep(MINUTE_MS)).toBe(true);
  });

  test('a full disk refuses a new alarm, keeps the old one, and lets it ring and end', async () => {
    const phone = await anHourOut(platform);
    phone.disk.failsWrites = true;
    expect(await phone.arm(FOR_KOTA, 2, { replace: true })).toEqual({ outcome: 'saveFailed' });
    expect(await nextRing(phone)).toBe(ON_TIME);
    expect((await listedAlarms(phone)).hasFailedSave).toBe(true);

    await phone.tap('dismiss');
    await phone.reboot();
    expect((await listedAlarms(phone)).active).toBeNull();
  });

  test('storage that cannot be read is not taken for having no alarm', async () => {
    const phone = await anHourOut(platform, { settings: { ringer: 'normal' } });
    phone.kill();
    phone.disk.failsReads = true;
    expect(await nextRing(phone)).toBe(BY_TIME);

    phone.disk.failsReads = false;
    await phone.tap('dismiss');
    expect(await nextRing(phone)).toBe(ON_TIME);
  });

  test('it finds the one fix of a batch that is in the circle, but not one from before it', async () => {
    const phone = await armedPhone(platform, () => kmOut(5.2));
    await phone.report(kmOut(1, { atMs: phone.nowMs - HOUR_MS }));
    expect(await phone.sleep(10_000)).toBe(false);

    await phone.report(kmOut(5.01), kmOut(4.99, { atMs: phone.nowMs - 500 }));
    expect(phone.isRinging).toBe(true);
  });

  test('a fix dated tomorrow neither blinds it nor delays it', async () => {
    const phone = await anHourOut(platform);
    await phone.report(kmOut(65, { atMs: phone.nowMs + 24 * HOUR_MS }));
    expect(await nextRing(phone)).toBe(ON_TIME);
  });
});

describe('after an Android restart', () => {
  test('with every geofence event lost, the overdue fix brings it back', async () => {
    const phone = await anHourOut('android', { fenceLoss: 1 });
    await phone.wait(55 * MINUTE_MS);
    await phone.reboot();
    expect(await nextRing(phone)).toBe(ON_TIME);
    expect(phone.notices).toEqual([]);
  });

  test('one process and its service last the night, and end with the alarm', async () => {
    const phone = await armedPhone('android', approaching(485, 60), {
      settings: { fullScreen: false, ringer: 'samsungSilent' },
    });
    await phone.reboot();
    await phone.wait(20 * MINUTE_MS);
    const { process } = phone;

    expect(await phone.sleep(8 * HOUR_MS)).toBe(true);
    expect([process.isAlive, ...phone.services]).toEqual([true, 'notifyKit']);
    await phone.tap('dismiss');
    await phone.wait(MINUTE_MS);
    expect([process.isAlive, phone.isAtRest]).toEqual([false, true]);
  });

  test('when the service is refused it asks to be opened, and opening mends it', async () => {
    const phone = await armedPhone('android', approaching(125, 60), { fenceLoss: 1 });
    await phone.change({ isBatteryExempt: false, exactAlarms: false });
    await phone.open();
    await phone.reboot();
    await phone.wait(21 * MINUTE_MS);
    expect(phone.notices).toEqual(['Open Seeti to keep your alarm on']);

    await phone.open();
    await phone.lock();
    expect(phone.notices).toEqual([]);
    expect(await nextRing(phone)).toBe('00:00 Kota Jn is coming up');
  });

  test('a phone that was off past the clock alarm rings as soon as it is on', async () => {
    const phone = await anHourOut('android');
    loseLocation(phone);
    await phone.reboot(HOUR_MS);
    expect(phone.isRinging).toBe(true);
  });

  test('a vendor that blocks autostart leaves nothing until the app is opened', async () => {
    const phone = await anHourOut('android', { settings: { restoresAfterBoot: false } });
    await phone.reboot();
    await phone.wait(15 * MINUTE_MS);
    expect(phone.process).toBeNull();

    await phone.open();
    await phone.lock();
    expect(await nextRing(phone)).toBe(ON_TIME);
  });
});

test('a force-quit iPhone still asks to be opened, and rings by time', async () => {
  const phone = await anHourOut('ios', { settings: { ringer: 'normal' } });
  phone.forceStop();
  expect(await nextRing(phone)).toBe(BY_TIME);
  expect(phone.notices).toEqual(['Open Seeti to keep your alarm on']);

  await phone.tap('dismiss');
  expect(await nextRing(phone)).toBe(ON_TIME);
});

test.each([
  ['locationOn', { isLocationOn: false }, { isLocationOn: true }],
  ['notifications', { blockedChannel: 'alarm-whistle-vibrating' }, { blockedChannel: null }],
  ['fullScreen', { fullScreen: false }, { fullScreen: true }],
  ['exactAlarms', { exactAlarms: false, isBatteryExempt: false }, { exactAlarms: true }],
  ['doNotDisturb', { mutesAlarms: true }, { mutesAlarms: false }],
  ['volume', { volume: 0.2 }, {}],
  ['battery', { isBatteryExempt: false }, { isBatteryExempt: true }],
])('Android’s checklist announces the loss of %s, and fixes it', async (item, loss, answers) => {
  const phone = await anHourOut('android', { answers });
  await phone.change(loss);
  const app = await phone.open();
  const isReady = () => app.readinessStore.getState().rows.find((row) => row.item === item).isReady;
  const isAnnounced = () => phone.tray.shown.has(`notice-${item}`);
  expect([isReady(), isAnnounced()]).toEqual([false, true]);

  await app.fixReadiness(item);
  expect([isReady(), isAnnounced()]).toEqual([true, false]);
});

test.each(['ring', 'check'])(
  'a %s that is moved just as Android shows it is set again',
  async (id) => {
    const phone = await armedPhone('android');
    const { atMs, posting } = phone.tray.scheduled.get(id);
    // notify-kit shows the old one, then deletes whatever is scheduled under its id.
    phone.tray.post({ ...posting, fullScreenActivity: undefined });
    phone.tray.unschedule(id);
    await phone.wait();
    expect(phone.tray.scheduled.get(id)).toMatchObject({ atMs });
  },
);
