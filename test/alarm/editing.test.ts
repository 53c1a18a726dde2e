import { estimateRing } from '@/src/domain/alarm/estimate';
import { DAY_MS, HOUR_MS, istClock, MINUTE_MS } from '@/src/domain/time';
import stored from '../stored/v1.json';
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

describe.each(PLATFORMS)('on %s', (platform) => {
  async function edit(phone, triggerKm) {
    const app = await phone.open();
    const { draft } = await app.prepareAlarm(FOR_KOTA);
    const result = await app.editAlarm(draft, triggerKm);
    await phone.lock();
    return result;
  }

  test('an edited alarm is the same one, and rings at its new distance', async () => {
    const phone = await armedPhone(platform, approaching(60, 60));
    const { id } = phone.storedAlarm;
    expect(await edit(phone, 20)).toEqual({ outcome: 'armed' });
    await phone.sleep(HOUR_MS);
    expect(istClock(phone.nowMs)).toBe('22:40');
    expect(await listedAlarms(phone)).toMatchObject({ active: { id }, past: [] });
  });

  test('edited with no location, it keeps its last fix and so its ring by time', async () => {
    const phone = await armedPhone(platform, approaching(65, 60));
    loseLocation(phone);
    await phone.wait(5 * MINUTE_MS);
    await edit(phone, 10);
    await phone.sleep(HOUR_MS);
    expect(istClock(phone.nowMs)).toBe('22:23');
  });

  test('it warns an hour before it expires, and can be kept on', async () => {
    const phone = await armedPhone(platform);
    await phone.wait(23 * HOUR_MS - MINUTE_MS);
    expect(phone.notices).toEqual([]);
    await phone.wait(2 * MINUTE_MS);
    expect(phone.notices).toEqual(['Your alarm for Kota Jn ends within an hour']);

    await (await phone.open()).renewAlarm();
    await phone.lock();
    await phone.wait(2 * HOUR_MS);
    expect([phone.notices, phone.storedAlarm.state]).toEqual([[], 'Armed']);
  });

  test.each([
    ['at its circle', true, '03:13 Kota Jn is coming up'],
    ['by time', false, '02:38 Get ready: Kota Jn could be near'],
  ])('an alarm that 1.0.0 stored rings %s', async (_, hasLocation, ring) => {
    const key = 'seeti/v1/activeAlarm/current';
    const dueAtMs = Date.parse('2027-01-08T03:18:00+05:30');
    const positionAt = (atMs) => (hasLocation ? kmOut((atMs - dueAtMs) / MINUTE_MS) : null);
    const phone = newPhone(platform, { startsAtMs: dueAtMs - 3 * HOUR_MS, world: { positionAt } });
    phone.disk.rows.set(key, stored[key]);
    await phone.open();
    await phone.lock();
    await phone.sleep(DAY_MS);
    expect(`${istClock(phone.nowMs)} ${phone.alert.title}`).toBe(ring);
  });
});

test.each([-DAY_MS, -10 * MINUTE_MS, 10 * MINUTE_MS, DAY_MS])(
  'a clock that is found to be %i ms out only after the last fix does not move the ring',
  async (clockErrorMs) => {
    const phone = await armedPhone('android', approaching(65, 60), { clockErrorMs });
    loseLocation(phone);
    phone.world.proxy = (_, atMs) => ({ status: 503, data: null, headers: { 'seeti-time': atMs } });
    await (await phone.open()).prepareAlarm(FOR_KOTA);
    await phone.lock();
    expect(phone.disk.rows.get('seeti/v1/clock/offsetMs')).toBe(String(-clockErrorMs));

    await phone.sleep(2 * DAY_MS);
    expect(istClock(phone.nowMs)).toBe('22:23');
  },
);

test('a distance that leaves under five minutes brings a longer one, if that is still ahead', async () => {
  const phone = newPhone('android');
  const { draft } = await (await phone.open()).prepareAlarm(FOR_KOTA);
  const longerThan = (triggerKm, at) =>
    estimateRing(draft, triggerKm, at, phone.nowMs).longerTriggerKm;
  const fast = kmOut(80, { speedKmh: 110 });
  expect([longerThan(2, null), longerThan(5, null), longerThan(2, kmOut(4))]).toEqual([
    5,
    null,
    null,
  ]);
  expect([longerThan(2, fast), longerThan(5, fast), longerThan(10, fast)]).toEqual([10, 10, null]);
});
