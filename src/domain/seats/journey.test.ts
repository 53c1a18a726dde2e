import { TODAY } from '@/test/support/seatRailway';
import { seatLeg, seatSchedule } from '@/test/support/seatRecords';
import { addDays } from '../time';
import { findLeg, fitToRoute, journeyProblems, mayRunOn } from './journey';

const journey = { from: 'KOTA', to: 'QLN', date: TODAY };

test.each([
  [{}, {}],
  [{ date: addDays(TODAY, 120) }, {}],
  [{ date: addDays(TODAY, 121) }, { date: 'dateOutOfRange' }],
  [{ date: addDays(TODAY, -1) }, { date: 'dateOutOfRange' }],
  [{ to: 'KOTA' }, { to: 'sameStation' }],
  [{ to: 'NZM' }, { to: 'wrongOrder' }],
  [{ from: 'TVC' }, { to: 'wrongOrder' }],
  [{ from: 'HWH' }, { from: 'offRoute' }],
  [{ to: 'HWH' }, { to: 'offRoute' }],
])('%j has the problems %j', async (change, problems) => {
  const { stops } = await seatSchedule('12432');
  expect(journeyProblems({ ...journey, ...change }, TODAY, stops)).toEqual(problems);
});

test.each([
  ['', '', 'NZM', 'TVC'],
  ['KOTA', 'HWH', 'KOTA', 'TVC'],
  ['QLN', 'KOTA', 'KOTA', 'QLN'],
])('"%s" to "%s" fits the route as %s to %s', async (from, to, fittedFrom, fittedTo) => {
  const { stops } = await seatSchedule('12432');
  expect(fitToRoute({ from, to }, stops)).toEqual({ from: fittedFrom, to: fittedTo });
});

test('a former code is the same station as its current one', () => {
  expect(journeyProblems({ ...journey, from: 'BCT', to: 'MMCT' }, TODAY)).toEqual({
    to: 'sameStation',
  });
});

test('12432 from QLN runs on Tuesday, Thursday and Friday', async () => {
  expect(await seatLeg('12432', 'QLN')).toMatchObject({
    dayOffset: 2,
    train: {
      runDays: [false, true, false, true, true, false, false],
      departs: '00:05',
      arrives: '01:50',
      durationMin: 105,
      distanceKm: 64,
    },
  });
});

test('a timetable without run days rules no day out', () => {
  expect(mayRunOn({ runDays: Array(7).fill(false) }, TODAY)).toBe(true);
});

test('a halt across midnight is boarded on the later day', async () => {
  const schedule = await seatSchedule('12432');
  Object.assign(schedule.stops[3], { schArr: '23:58', dayOffset: 1 });
  expect(findLeg(schedule, 'QLN', 'TVC')).toEqual(await seatLeg('12432', 'QLN'));
});

test('a station that a route visits twice can be travelled back to', async () => {
  const schedule = await seatSchedule('12432');
  schedule.stops[4].stationCode = 'NZM';
  expect(journeyProblems({ ...journey, to: 'NZM' }, TODAY, schedule.stops)).toEqual({});
  expect(findLeg(schedule, 'KOTA', 'NZM').train.distanceKm).toBe(2390);
});
