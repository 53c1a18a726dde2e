import fc from 'fast-check';
import { delayBand } from './delay';
import { runsOn, shiftRunDays } from './runDays';
import { runStartDate, scheduledArrivalMs, scheduledDepartureMs } from './run/stopTimes';
import {
  addDays,
  daysBetween,
  istClock,
  istDate,
  istInstant,
  istMoment,
  weekdayIndex,
} from './time';
import { isTravelDate } from './travelDate';

const anySecond = fc.integer({ min: 1.6e9, max: 2.1e9 }).map((seconds) => seconds * 1000);

test('dates and clocks agree with the time zone database', () => {
  const kolkata = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Kolkata',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(anySecond, (atMs) => {
      expect(`${istDate(atMs)} ${istClock(atMs)}`).toBe(kolkata.format(atMs));
      expect(Date.parse(istInstant(atMs))).toBe(atMs);
    }),
  );
});

test('adding days is undone by counting them', () => {
  fc.assert(
    fc.property(anySecond.map(istDate), fc.integer({ min: -400, max: 400 }), (date, days) => {
      expect(daysBetween(date, addDays(date, days))).toBe(days);
    }),
  );
});

test('run days move with the day on which the train reaches a station', () => {
  const tueWedSun = [false, true, true, false, false, false, true];
  expect(weekdayIndex('2025-10-07')).toBe(1);
  expect(runsOn(tueWedSun, '2025-10-09')).toBe(false);
  expect(shiftRunDays(tueWedSun, 2)).toEqual([false, true, false, true, true, false, false]);
});

test('a halt across midnight departs on the next day', () => {
  const stop = { schArr: '23:55', schDep: '00:05', dayOffset: 1 };
  expect(scheduledArrivalMs('2025-10-07', stop)).toBe(istMoment('2025-10-08', '23:55'));
  expect(scheduledDepartureMs('2025-10-07', stop)).toBe(istMoment('2025-10-09', '00:05'));
  expect(runStartDate('2025-10-09', stop)).toBe('2025-10-07');
});

test('travel dates run from today in India to 120 days ahead', () => {
  const nowMs = Date.parse('2025-10-08T19:00Z');
  const dates = ['2025-10-08', '2025-10-09', '2026-02-06', '2026-02-07'];
  expect(dates.map((date) => isTravelDate(date, nowMs))).toEqual([false, true, true, false]);
});

test('delays fall into their bands at 0 and 15 minutes', () => {
  expect([null, -3, 0, 1, 15, 16].map(delayBand)).toEqual([
    'unknown',
    'onTime',
    'onTime',
    'late',
    'late',
    'veryLate',
  ]);
});
