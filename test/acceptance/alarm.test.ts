import { HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import {
  approaching,
  armedPhone,
  buttonsOf,
  FOR_KOTA,
  kmOut,
  listedAlarms,
  newPhone,
  PLATFORMS,
  START_MS,
} from '../alarm/scenes';

describe.each(PLATFORMS)('on %s', (platform) => {
  test('check 7: a simulated location 4.8 km out rings a silent phone in the background', async () => {
    const phone = await armedPhone(platform);
    await phone.wait(30 * MINUTE_MS);
    expect(phone).toMatchObject({ screen: null, isRinging: false, settings: { ringer: 'silent' } });

    // iOS does not mark a simulated location, so there the jump waits two seconds for a second fix.
    phone.world.positionAt = () => kmOut(4.8, { isMocked: true });
    await phone.report(phone.position);
    await phone.wait(platform === 'ios' ? 2000 : 0);

    expect(phone.sounds).toEqual(['whistle.wav']);
    expect(phone.alert.title).toBe('Kota Jn is coming up');
    expect(buttonsOf(phone)).toEqual(['Dismiss', 'Snooze 2 min']);
    expect(phone.screen).toBe(platform === 'android' ? 'alarm' : null);
    expect(phone.storedAlarm.state).toBe('Ringing');
    expect(phone.warnings).toEqual([]);
  });

  test('check 8: after a restart the alarm is listed as Armed, and an approach rings it', async () => {
    const phone = await armedPhone(platform, approaching(65, 60));
    await phone.reboot();

    expect((await listedAlarms(phone)).active).toMatchObject({ state: 'Armed', destCode: 'KOTA' });
    await phone.lock();
    expect(await phone.sleep(HOUR_MS)).toBe(true);
    expect(phone.alert.title).toBe('Kota Jn is coming up');
  });

  test('check 8: it rings on time after a restart even if nobody opens the app', async () => {
    const phone = await armedPhone(platform, approaching(65, 60));
    await phone.reboot();

    await phone.sleep(2 * HOUR_MS);
    expect(phone.alert.title).toBe('Kota Jn is coming up');
    expect((phone.nowMs - START_MS) / MINUTE_MS).toBeCloseTo(60, 0);
  });

  test('check 9: denying "always" location blocks the save and names the cause', async () => {
    const phone = newPhone(platform, {
      settings: { location: 'never' },
      answers: { location: 'whileInUse' },
    });

    expect(await phone.arm(FOR_KOTA)).toEqual({ outcome: 'blocked', item: 'location' });
    expect(phone).toMatchObject({ storedAlarm: null, isAtRest: true });

    await (await phone.open()).openSettingsFor('location');
    expect(phone.prompts).toEqual(['location', 'always location', 'app settings']);
  });
});
