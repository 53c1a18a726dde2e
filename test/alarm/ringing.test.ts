import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import {
  approaching,
  armedPhone,
  FOR_KOTA,
  kmOut,
  KOTA,
  listedAlarms,
  loseLocation,
  newPhone,
  PLATFORMS,
} from './scenes';

const ringingPhone = (platform, options) => armedPhone(platform, () => kmOut(4.8), options);

describe.each(PLATFORMS)('on %s', (platform) => {
  test('it sounds without a break until dismissed, and then everything stops', async () => {
    const phone = await ringingPhone(platform);
    expect(await phone.wait(20 * MINUTE_MS, () => !phone.isRinging)).toBe(false);

    await phone.tap('dismiss');
    expect(phone).toMatchObject({ isAtRest: true, screen: null, warnings: [] });
    const { past } = await listedAlarms(phone);
    expect(past).toMatchObject([{ state: 'Done', firedAt: '2025-10-07T22:00:02+05:30' }]);
    expect([...phone.disk.rows.values()].join()).not.toContain(String(kmOut(4.8).lat));
  });

  test('Snooze and Dismiss work with the app killed, and a snooze lasts two minutes', async () => {
    const phone = await ringingPhone(platform, { settings: { ringer: 'normal' } });
    phone.kill();
    await phone.tap('snooze');
    expect(phone.storedAlarm.state).toBe('Snoozed');
    phone.kill();
    expect(await phone.sleep(119 * SECOND_MS)).toBe(false);
    expect(await phone.sleep(SECOND_MS)).toBe(true);

    phone.kill();
    await phone.tap('dismiss');
    expect(phone).toMatchObject({ isAtRest: true, storedAlarm: null });
  });

  test('a snooze ends early on coming within 1 km', async () => {
    const phone = await armedPhone(platform, approaching(2.5, 120));
    await phone.tap('snooze');
    expect(await phone.sleep(40 * SECOND_MS)).toBe(false);
    expect(await phone.sleep(15 * SECOND_MS)).toBe(true);
  });

  test('a second alarm needs consent, and a leftover button of the first cannot end it', async () => {
    const phone = await ringingPhone(platform);
    const leftover = phone.alert;
    expect(await phone.arm(FOR_KOTA, 2)).toEqual({ outcome: 'anotherIsActive' });
    expect(phone.storedAlarm.triggerKm).toBe(5);

    await phone.arm(FOR_KOTA, 2, { replace: true });
    await phone.tap('dismiss', leftover);
    expect(phone.sounds).toEqual([]);
    expect(await listedAlarms(phone)).toMatchObject({
      active: { state: 'Armed', triggerKm: 2 },
      past: [{ state: 'Cancelled', endReason: 'replaced' }],
    });
  });

  test('a cancelled alarm stops, is listed, and can be removed from the list', async () => {
    const phone = await armedPhone(platform);
    const app = await phone.open();
    await app.cancelAlarm();
    const [cancelled] = app.alarmsStore.getState().past;
    expect([cancelled.state, phone.isAtRest]).toEqual(['Cancelled', true]);

    await app.removePastAlarm(cancelled);
    expect(phone.disk.rows.size).toBe(0);
  });

  test('"Clear saved data" leaves nothing stored, scheduled or tracking', async () => {
    const phone = await armedPhone(platform, approaching(20, 60));
    const app = await phone.open();
    await app.stopAllAlarms();
    await app.eraseStorage();

    expect(await phone.sleep(HOUR_MS)).toBe(false);
    expect([phone.isAtRest, phone.disk.rows.size]).toEqual([true, 0]);
    expect(app.alarmsStore.getState()).toMatchObject({ active: null, past: [] });
  });

  test('new settings reach a ring that the system already holds', async () => {
    const phone = await armedPhone(platform, () => kmOut(30));
    const app = await phone.open();
    await app.changeSettings({ language: 'hi', sound: 'bell', vibrate: false, clock24: false });
    await phone.wait();

    const { posting } = [...phone.tray.scheduled.values()].find((held) => held.posting.buttons[0]);
    expect(posting.body).toMatch(/^समय के अंदाज़ से बजा: .*10:00/);
    expect(posting.buttons[0].label).toBe('बंद करें');
    expect(phone.tray.channels.get(posting.channelId) ?? posting).toMatchObject({
      sound: 'bell.wav',
      ...(platform === 'android' && { vibrates: false }),
    });

    await phone.reboot();
    phone.world.positionAt = approaching(30, 60);
    await phone.sleep(HOUR_MS);
    expect([phone.alert.title, phone.sounds]).toEqual(['Kota Jn आने वाला है', ['bell.wav']]);
  });

  test('a test ring and a preview sound on silent, end by themselves and spare the alarm', async () => {
    const phone = await armedPhone(platform);
    const app = await phone.open();
    await app.startTestRing();
    expect([phone.alert.title, phone.sounds]).toEqual(['Test ring', ['whistle.wav']]);
    await phone.tap('dismiss');
    expect(phone).toMatchObject({ sounds: [], alert: null, storedAlarm: { state: 'Armed' } });

    await app.previewSound('chime');
    expect(phone.sounds).toEqual(['chime.wav']);
    await phone.wait(3 * SECOND_MS);
    expect(phone.sounds).toEqual([]);
  });

  test('the end of a test ring does not silence a real one', async () => {
    const phone = await armedPhone(platform, () => kmOut(5.05));
    await (await phone.open()).startTestRing();
    phone.world.positionAt = () => kmOut(4.95);
    await phone.wait(20 * SECOND_MS);
    expect(phone).toMatchObject({ isRinging: true, alert: { title: 'Kota Jn is coming up' } });
  });

  test('a ring by time says so when the location comes back', async () => {
    const phone = await armedPhone(platform, () => kmOut(15));
    const restoreLocation = loseLocation(phone);
    await phone.sleep(HOUR_MS);
    restoreLocation();
    await phone.wait(2 * MINUTE_MS);
    expect(phone.alert.body).toBe(
      'Rang by time. The location is back, and your stop is 15 km away.',
    );
  });
});

describe('when one of Android’s ways of sounding fails', () => {
  test('Samsung’s silent mode leaves the player', async () => {
    const phone = await ringingPhone('android', { settings: { ringer: 'samsungSilent' } });
    expect([phone.tray.audibleSounds, phone.sounds]).toEqual([[], ['whistle.wav']]);
  });

  test('a dead app leaves the channel, which sounds again after the shade has stopped it', async () => {
    const phone = await ringingPhone('android');
    phone.kill();
    expect(phone.isRinging).toBe(true);
    phone.tray.openShade();
    expect(phone.isRinging).toBe(false);
    expect(await phone.sleep(30 * SECOND_MS)).toBe(true);
  });

  test('without full-screen access it rings as a banner', async () => {
    const phone = await ringingPhone('android', { settings: { fullScreen: false } });
    expect(phone).toMatchObject({ isRinging: true, screen: null });
  });

  test('with notifications taken away the player still sounds', async () => {
    const phone = await armedPhone('android', approaching(65, 60));
    await phone.change({ notifications: false });
    await phone.wait(61 * MINUTE_MS);
    expect(phone).toMatchObject({ alert: null, sounds: ['whistle.wav'] });
  });
});

test('a station’s name cannot become markup in an Android notification', async () => {
  const stations = [{ code: 'KOTA', name: '<b>Kota', bundledPosition: KOTA }];
  const phone = newPhone('android', { world: { stations, positionAt: () => kmOut(4) } });
  await phone.arm(FOR_KOTA);
  await phone.sleep(MINUTE_MS);
  expect(phone.alert.title).toBe('&#60;b&#62;Kota is coming up');
});
