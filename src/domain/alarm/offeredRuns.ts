import type { Schedule } from '../records/schedule';
import { runsOn } from '../runDays';
import { scheduledArrivalMs } from '../run/stopTimes';
import { addDays, DAY_MS, istDate } from '../time';
import { journeyStops } from '../run/journey';

/** The longest run in the country, a day late. */
const DAYS_BACK = 4;
/** Far enough to hold a weekly train's next run. */
const DAYS_AHEAD = 7;
const MOST_RUNS = 6;

interface OfferedRun {
  startDate: string;
  /** By the timetable, when there is one. */
  arrival?: { atMs: number; stationName: string };
}

/** The runs that could still reach the station, oldest first. One due yesterday may be late. */
export function offeredRuns(
  schedule: Schedule | null,
  stationCode: string,
  nowMs: number,
): OfferedRun[] {
  const runDays = schedule?.train.runDays ?? [];
  return Array.from({ length: DAYS_BACK + 1 + DAYS_AHEAD }, (_, index) =>
    addDays(istDate(nowMs), index - DAYS_BACK),
  )
    .filter((startDate) => !runDays.includes(true) || runsOn(runDays, startDate))
    .map((startDate): OfferedRun => {
      const stop = schedule && journeyStops(schedule.stops, { toCode: stationCode })?.to;
      const atMs = stop && scheduledArrivalMs(startDate, stop);
      return atMs ? { startDate, arrival: { atMs, stationName: stop.stationName } } : { startDate };
    })
    .filter(({ arrival }) => !arrival || arrival.atMs > nowMs - DAY_MS)
    .slice(0, MOST_RUNS);
}
