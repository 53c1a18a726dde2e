import { adaptSchedule } from '@/test/live/adapted';
import { istMoment } from '../time';
import { offeredRuns } from './offeredRuns';

const THURSDAY_NOON = istMoment('2027-01-07', '12:00');
const daysOffered = (schedule, station) =>
  offeredRuns(schedule, station, THURSDAY_NOON).map(({ startDate }) => Number(startDate.slice(8)));

test('offers run days only, and older runs for a stop further down the line', async () => {
  const schedule = await adaptSchedule();
  expect(daysOffered(schedule, 'TVC')).toEqual([5, 6, 10, 12, 13]);
  expect(daysOffered(schedule, schedule.stops[1].stationCode)).toEqual([10, 12, 13]);
});

test('with no timetable, offers every day on which a run could have set out', () => {
  expect(daysOffered(null, 'TVC')).toEqual([3, 4, 5, 6, 7, 8]);
});
