import { TODAY } from '@/test/support/seatRailway';
import { seatLeg, seatSchedule } from '@/test/support/seatRecords';
import { addDays } from '../time';
import { bookedLeg, journeyProblems } from './journey';

const journey = { from: 'KOTA', to: 'QLN', date: TODAY };

test.each([
  [{}, {}],
  [{ date: addDays(TODAY, 120) }, {}],
  [{ date: addDays(TODAY, 121) }, { date: 'dateOutOfRange' }],
  [{ date: addDays(TODAY, -1) }, { date: 'dateOutOfRange' }],
  [{ to: 'KOTA' }, { to: 'sameStation' }],
  [{ to: 'NZM' }, { to: 'wrongOrder' }],
  [{ from: 'TVC' }, { from: 'endsHere' }],
  [{ from: 'TVC', to: 'TVC' }, { from: 'endsHere' }],
  [{ from: 'HWH' }, { from: 'offRoute' }],
  [{ to: 'HWH' }, { to: 'offRoute' }],
])('%j has the problems %j', async (change, problems) => {
  const { stops } = await seatSchedule('12432');
  expect(journeyProblems({ ...journey, ...change }, TODAY, stops)).toEqual(problems);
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

test('a halt across midnight is boarded on the later day', async () => {
  const schedule = await seatSchedule('12432');
  Object.assign(schedule.stops[3], { schArr: '23:58', dayOffset: 1 });
  expect(bookedLeg(schedule, { from: 'QLN', to: 'TVC' })).toEqual(await seatLeg('12432', 'QLN'));
});

test('a station that a route visits twice can be travelled back to', async () => {
  const schedule = await seatSchedule('12432');
  schedule.stops[4].stationCode = 'NZM';
  expect(journeyProblems({ ...journey, to: 'NZM' }, TODAY, schedule.stops)).toEqual({});
  expect(bookedLeg(schedule, { from: 'KOTA', to: 'NZM' }).train.distanceKm).toBe(2390);
});
