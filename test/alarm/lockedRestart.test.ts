import { DAY_MS, HOUR_MS, istClock, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { approaching, armedPhone, buttonsOf } from './scenes';

/** At 22:50, ten minutes before the circle and fifteen before the station. */
async function restartedPhone(platform, options, offForMs = 0) {
  const phone = await armedPhone(platform, approaching(65, 60), options);
  await phone.wait(50 * MINUTE_MS);
  await phone.reboot(offForMs, { staysLocked: true });
  return phone;
}

describe('an Android phone that restarts and stays locked', () => {
  test('asks to be unlocked, and rings before the stop with no JavaScript', async () => {
    const phone = await restartedPhone('android');
    expect(phone.notices).toEqual(['Unlock your phone once']);

    expect(await phone.sleep(13 * MINUTE_MS)).toBe(true);
    expect(phone).toMatchObject({ process: null, notices: [], sounds: ['whistle.wav'] });
    expect([phone.alert.title, ...buttonsOf(phone)]).toEqual([
      'Your alarm for Kota Jn',
      'Unlock',
      'Quiet for 30 s',
    ]);
  });

  test('is heard on Samsung’s silent mode, with the volume turned down since', async () => {
    const phone = await restartedPhone('android', { settings: { ringer: 'samsungSilent' } });
    phone.settings.volume = 0;
    expect(await phone.sleep(13 * MINUTE_MS)).toBe(true);
  });

  test('is quiet for 30 s from the tap, and no longer', async () => {
    const phone = await restartedPhone('android');
    await phone.sleep(HOUR_MS);
    await phone.wait(25 * SECOND_MS);
    await phone.tap('snooze');
    expect(await phone.sleep(29 * SECOND_MS)).toBe(false);
    expect(await phone.sleep(SECOND_MS)).toBe(true);
  });

  test('hands the ring to the app on unlocking, and Dismiss ends both', async () => {
    const phone = await restartedPhone('android');
    await phone.wait(12 * MINUTE_MS);
    await phone.tap('unlock');
    expect(await phone.wait(MINUTE_MS, () => !phone.isRinging)).toBe(false);
    expect([...phone.tray.shown.keys()]).toEqual(['ring']);

    await phone.tap('dismiss');
    await phone.reboot(0, { staysLocked: true });
    expect(await phone.sleep(HOUR_MS)).toBe(false);
    expect(phone).toMatchObject({ isAtRest: true, notices: [] });
  });

  test('rings by distance, and only then, if it is unlocked in time', async () => {
    const phone = await restartedPhone('android');
    await phone.wait(MINUTE_MS);
    await phone.unlock();
    await phone.sleep(HOUR_MS);
    expect([istClock(phone.nowMs), phone.alert.title]).toEqual(['23:00', 'Kota Jn is coming up']);
  });

  test.each([
    [HOUR_MS, true],
    [2 * DAY_MS, false],
  ])('after %d ms switched off, ringing at once is %s', async (offForMs, rings) => {
    const phone = await restartedPhone('android', {}, offForMs);
    expect(await phone.sleep(SECOND_MS)).toBe(rings);
  });
});

test('an iPhone that restarts is silent until it is unlocked', async () => {
  const phone = await restartedPhone('ios', { settings: { ringer: 'normal' } });
  expect(await phone.sleep(20 * MINUTE_MS)).toBe(false);
  await phone.unlock();
  expect(await phone.sleep(MINUTE_MS)).toBe(true);
});
