import fc from 'fast-check';
import { kmOut, KOTA, START_MS } from '@/test/alarm/scenes';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { alarmSchema, createAlarm } from './alarm';
import { clockAlarmAtMs } from './clock';
import { decide } from './decide';
import { planFor } from './plan';
import { ringButtons } from './ringButtons';

const BRAKING_MS = 45 * SECOND_MS;

const draft = {
  ...{ trainNumber: null, run: null, report: null, otherPosition: null },
  ...{ destCode: 'KOTA', destNames: {}, destLat: KOTA.lat, destLng: KOTA.lng },
};

const fix = (km, afterMs, accuracyM = 20) => [
  { type: 'fixes', fixes: [kmOut(km, { atMs: START_MS + afterMs, accuracyM })] },
  afterMs,
];
const event = (type, afterMs) => [{ type }, afterMs];

/** The last decision, after events given as `[event, time since arming]`. */
const after = (events, triggerKm = 5) =>
  events.reduce(
    ({ alarm }, [next, afterMs]) => decide(alarm, next, START_MS + afterMs, () => 'second'),
    { alarm: createAlarm(draft, triggerKm, 'first', START_MS) },
  );

const triggerKm = fc.constantFrom(2, 5, 10, 20);

test('a jump into the circle asks for a fresh fix, and counts only if a new one agrees', () => {
  const jump = [fix(40, 0), fix(4, 30_000)];
  expect(after(jump)).toMatchObject({ alarm: { state: 'Armed' }, wantsFreshFix: true });
  expect(after([...jump, fix(4, 30_000)]).alarm.state).toBe('Armed');
  expect(after([...jump, fix(4, 32_000, 8000)]).alarm.state).toBe('Armed');
  expect(after([...jump, event('fenceEntry', 31_000)]).alarm.state).toBe('Armed');
  expect(after([...jump, fix(4, 32_000)]).alarm.ringReason).toBe('near');
});

test('a jump into the circle asks at once, even straight after another doubted fix', () => {
  expect(after([fix(40, 0), fix(20, 1000), fix(4.8, 2000)]).wantsFreshFix).toBe(true);
});

test.each([
  ['a jump away', fix(300, 20_000)],
  ['a coarse fix that may be in the circle', fix(9, 20_000, 8000)],
  ['the same place dated tomorrow', [fix(8, DAY_MS)[0], MINUTE_MS]],
  ['a fix that is not a number', fix(NaN, 20_000)],
])('%s does not postpone the clock alarm', (_name, doubtful) => {
  const clockAfter = (...events) => clockAlarmAtMs(after([fix(8, 0), ...events]).alarm);
  expect(clockAfter(doubtful)).toBe(clockAfter());
});

test('a geofence rings a blind phone that could be there, and good fixes remove the doubt', () => {
  const entry = [fix(25, 0), event('fenceEntry', 5 * MINUTE_MS)];
  expect(after(entry, 20).alarm.ringReason).toBe('roughlyNear');
  const fixes = [fix(19, 6 * MINUTE_MS), fix(19, 6.1 * MINUTE_MS)];
  expect(after([...entry, ...fixes], 20).alarm.ringReason).toBe('near');
});

test('a lone fix in the circle after a gap rings as rough until one agrees', () => {
  const glimpse = [fix(30, 0), fix(1, 8 * MINUTE_MS)];
  expect(after(glimpse)).toMatchObject({
    alarm: { ringReason: 'roughlyNear' },
    wantsFreshFix: true,
  });
  expect(after([...glimpse, fix(1, 8.1 * MINUTE_MS)]).alarm.ringReason).toBe('near');
});

test.each([20, 3000])('a lone fix far back, accurate to %i m, postpones no ring', (accuracyM) => {
  const clockAfter = (...events) => clockAlarmAtMs(after([fix(30, 0), ...events]).alarm);
  expect(clockAfter(fix(60, 9 * MINUTE_MS, accuracyM))).toBe(clockAfter());
});

test('setting the phone’s clock back does not block new fixes', () => {
  expect(after([fix(6, MINUTE_MS), fix(4.9, -HOUR_MS)]).alarm.ringReason).toBe('near');
});

test('a snooze is two minutes, unless the fastest train would be in by then', () => {
  const snoozeMs = (km) => after([fix(km, 0), event('snooze', 0)]).alarm.snoozedUntilMs - START_MS;
  expect([snoozeMs(4.8), snoozeMs(2)]).toEqual([120 * SECOND_MS, 74_550]);
});

test('after 24 hours it is Done, and a fresh alarm takes over only on a journey', () => {
  const afterADay = (km) =>
    after([fix(2500, 0), fix(km, 22 * HOUR_MS), fix(km, 23.9 * HOUR_MS), event('check', DAY_MS)]);
  expect(afterADay(2495)).toMatchObject({ alarm: null, notices: ['expired'] });
  expect(afterADay(900)).toMatchObject({
    ended: { id: 'first', state: 'Done' },
    alarm: { id: 'second', journeyId: 'first', state: 'Armed' },
  });
});

test('the clock alarm is never later than a train at 160 km/h, less half a minute', () => {
  fc.assert(
    fc.property(triggerKm, fc.integer({ min: 1, max: 1000 }), (circleKm, gapHectometres) => {
      const km = circleKm + gapHectometres / 10;
      const ringsAfterMs = clockAlarmAtMs(after([fix(km, 0)], circleKm).alarm) - START_MS;
      expect(ringsAfterMs).toBeLessThanOrEqual(Math.max((km / 160) * HOUR_MS - 30_000, 30_000));
    }),
    { numRuns: 500 },
  );
});

test('a blind traveller who takes the main button is up in time, after two rings at most', () => {
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      between(25, 900),
      between(20, 90),
      between(0, 12),
      between(20, 90),
      (leftKm, seenKmh, seenSteps, blindKmh) => {
        const stepMs = 10 * MINUTE_MS;
        const events = Array.from({ length: seenSteps + 1 }, (_, step) =>
          fix(leftKm + ((seenSteps - step) * seenKmh) / 6, step * stepMs),
        );
        const mainButtons = [1, 2].map(() => {
          const { alarm } = after(events);
          if (alarm.state === 'Ringing') return 'dismiss';
          const atMs = clockAlarmAtMs(alarm);
          expect(atMs - START_MS).toBeLessThan(
            seenSteps * stepMs + (leftKm / blindKmh) * HOUR_MS + BRAKING_MS - MINUTE_MS,
          );
          events.push(event('keepWatching', atMs - START_MS));
          return ringButtons(alarm, atMs)[0];
        });
        expect(mainButtons[1]).toBe('dismiss');
      },
    ),
    { numRuns: 300 },
  );
});

test('whatever happens, an active alarm can be stored and has a ring still to come', () => {
  const step = fc.tuple(
    fc.oneof(
      fc.tuple(fc.integer({ min: -20, max: 60 }), fc.constantFrom(20, 3000)),
      fc.constantFrom('check', 'fenceEntry', 'snooze', 'keepWatching'),
    ),
    fc.constantFrom(0, 2 * SECOND_MS, MINUTE_MS, 20 * MINUTE_MS),
  );
  fc.assert(
    fc.property(triggerKm, fc.array(step, { maxLength: 25 }), (circleKm, steps) => {
      let elapsedMs = 0;
      const events = steps.map(([what, gapMs]) => {
        elapsedMs += gapMs;
        return Array.isArray(what) ? fix(what[0], elapsedMs, what[1]) : event(what, elapsedMs);
      });
      const { alarm } = after(events, circleKm);
      const nowMs = START_MS + elapsedMs;
      const { scheduledRing, check } = planFor(alarm, nowMs);

      expect(alarmSchema.parse(JSON.parse(JSON.stringify(alarm)))).toEqual(alarm);
      expect(Math.min(scheduledRing.atMs, check?.atMs ?? Infinity)).toBeGreaterThan(nowMs);
    }),
    { numRuns: 500 },
  );
});
