import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { armedPhone, FOR_KOTA, kmOut, PLATFORMS } from './scenes';

const km = fc.constantFrom(200, 40, 9, 5.2, 4.8, 0.5, -7);
const step = (type, details = {}) => fc.record({ type: fc.constant(type), ...details });

const steps = fc.array(
  fc.oneof(
    step('move', { km: fc.option(km) }),
    step('fix', { km, accuracyM: fc.constantFrom(20, 3000), isMocked: fc.boolean() }),
    step('wait', { ms: fc.constantFrom(3 * SECOND_MS, 40 * SECOND_MS, 8 * MINUTE_MS) }),
    step('tap', { button: fc.constantFrom('dismiss', 'snooze', 'keepWatching') }),
    step('arm', { replace: fc.boolean() }),
    step('failWrites', { isFailing: fc.boolean() }),
    step('killMidway', { calls: fc.nat(30) }),
    fc.constantFrom('kill', 'reboot', 'open', 'lock').map((type) => ({ type })),
  ),
  { maxLength: 40, size: 'max' },
);

/** A successor is not the traveller's alarm until it has seen that the stop is still far. */
const isOn = (alarm) => /Armed|Ringing|Snoozed/.test(alarm?.state) && !alarm.dismissedAtMs;
const journeyOn = ({ storedAlarm }) => (isOn(storedAlarm) ? storedAlarm.journeyId : null);

async function cancelSuccessor(phone) {
  expect(phone.sounds).toEqual([]);
  await (await phone.open()).cancelAlarm();
  await phone.lock();
}

/** Resolves to the journey that must be on afterwards. */
async function take(phone, action, expected) {
  switch (action.type) {
    case 'move':
      phone.world.positionAt = () => action.km && kmOut(action.km);
      return expected;
    case 'fix':
      await phone.report(kmOut(action.km, action));
      return expected;
    case 'wait':
      await phone.wait(action.ms, () => !expected && phone.sounds.length > 0);
      return expected;
    case 'failWrites':
      phone.disk.failsWrites = action.isFailing;
      return expected;
    case 'killMidway':
      phone.callsBeforeKill = action.calls;
      return expected;
    case 'tap':
      if (!phone.alert?.buttons.some(({ id }) => id === action.button)) return expected;
      // A tap or a save that dies with the process was never confirmed, and promises nothing.
      phone.callsBeforeKill = Infinity;
      await phone.tap(action.button);
      if (action.button !== 'dismiss') return expected;
      expect(journeyOn(phone)).not.toBe(expected);
      if (!phone.isAtRest) await cancelSuccessor(phone);
      return null;
    case 'arm': {
      phone.callsBeforeKill = Infinity;
      const { outcome } = await phone.arm(FOR_KOTA, 5, action);
      const isRefused = (expected && !action.replace) || phone.disk.failsWrites;
      expect(outcome === 'armed').toBe(!isRefused);
      if (isRefused) return expected;
      expect([null, expected]).not.toContain(journeyOn(phone));
      return journeyOn(phone);
    }
    default:
      await phone[action.type]();
      return expected;
  }
}

test.each(PLATFORMS)(
  'on %s no order of events loses an alarm, makes two, or rings after Dismiss',
  (platform) =>
    fc.assert(
      fc.asyncProperty(steps, async (actions) => {
        const phone = await armedPhone(platform, () => kmOut(9));
        let expected = journeyOn(phone);

        for (const action of actions) {
          expected = await take(phone, action, expected);
          const active = [...phone.disk.rows.values()].map((json) => JSON.parse(json)).filter(isOn);
          expect([journeyOn(phone), active.length]).toEqual([expected, expected ? 1 : 0]);
          if (!expected) expect([phone.sounds, phone.isAtRest]).toEqual([[], true]);
        }

        // Nobody opens the app: an alarm that is still on must ring by itself.
        phone.callsBeforeKill = Infinity;
        phone.world.positionAt = () => kmOut(3);
        expect(await phone.sleep(HOUR_MS)).toBe(expected !== null);
      }),
      { numRuns: 80 },
    ),
);
