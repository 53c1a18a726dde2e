import { istClock } from '../time';
import { liveAt, stopOf } from '@/test/live/adapted';
import { bestArrival, bestDeparture } from './bestTimes';

const PAST_KOTA = '2025-10-07T12:30+05:30';
const BEFORE_START = '2025-10-07T05:00+05:30';
const noForecast = { BRC: { actualArrival: null } };
const rescheduled = [{ type: 'RESCHEDULED', message: 'Rescheduled to 08:16' }];

test.each([
  ['what happened', PAST_KOTA, { lateMin: 8 }, 'KOTA', '10:53 actual 8'],
  ['the forecast', PAST_KOTA, { lateMin: 8, delayMinutes: 30 }, 'BRC', '17:38 forecast 8'],
  [
    'the delay carried on',
    PAST_KOTA,
    { lateMin: 20, rows: noForecast },
    'BRC',
    '17:50 forecast 20',
  ],
  ['never early', PAST_KOTA, { lateMin: -9, rows: noForecast }, 'BRC', '17:30 forecast 0'],
  [
    'the timetable when untracked',
    PAST_KOTA,
    { trackingMode: 'none' },
    'BRC',
    '17:30 timetable null',
  ],
  ['the timetable before the start', BEFORE_START, {}, 'BRC', '17:30 timetable null'],
  [
    'moved by a rescheduling',
    BEFORE_START,
    { exceptions: rescheduled },
    'BRC',
    '19:30 forecast 120',
  ],
])('an arrival is %s', async (_, at, options, code, expected) => {
  const live = await liveAt(at, options);
  const { atMs, basis, delayMin } = bestArrival(live, stopOf(live, code));
  expect(`${istClock(atMs)} ${basis} ${delayMin}`).toBe(expected);
});

test('the origin has no arrival and the terminus no departure', async () => {
  const live = await liveAt(PAST_KOTA);
  expect(bestArrival(live, stopOf(live, 'NZM'))).toBeNull();
  expect(bestDeparture(live, stopOf(live, 'TVC'))).toBeNull();
});
