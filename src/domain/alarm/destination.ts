import { haversineKm, type Position } from '../geo';
import type { LiveStatus } from '../records/live';
import type { Schedule, ScheduleStop } from '../records/schedule';
import { currentStationCode } from '../stations/formerCodes';
import { scheduledArrivalMs } from '../run/stopTimes';
import { addDays, HOUR_MS, istDate, weekdayIndex } from '../time';

/** About the length of a platform. */
const SAME_PLACE_KM = 0.5;
/** A run that was due this long ago may well be the one that the traveller is on. */
const COMMON_DELAY_MS = 6 * HOUR_MS;
/** How late a run may be, with no word of it, before it is taken to be over. Fog does this much. */
export const LONGEST_DELAY_MS = 18 * HOUR_MS;

/** One position when the sources agree. Otherwise both, since nothing says which is wrong. */
export function choosePositions(bundled: Position | null, provided: Position | null): Position[] {
  if (bundled && provided && haversineKm(bundled, provided) <= SAME_PLACE_KM) return [bundled];
  return [bundled, provided].filter((position) => position !== null);
}

export const arrivalsAt = ({ stops }: Schedule, stationCode: string) =>
  stops
    .slice(1)
    .filter((stop) => currentStationCode(stop.stationCode) === currentStationCode(stationCode));

const mayBeAhead = (stop: ScheduleStop, startDate: string, nowMs: number, delayMs: number) =>
  (scheduledArrivalMs(startDate, stop) ?? Infinity) + delayMs > nowMs;

/** A route can call at a station twice. The earlier call is the safer one to wake for. */
export function chooseStop(
  schedule: Schedule,
  stationCode: string,
  startDate: string,
  nowMs: number,
): ScheduleStop | undefined {
  const calls = arrivalsAt(schedule, stationCode);
  return calls.find((stop) => mayBeAhead(stop, startDate, nowMs, COMMON_DELAY_MS)) ?? calls.at(-1);
}

/** The next call at the station, if the train has been seen short of one. */
export function stopSeenAhead(schedule: Schedule, stationCode: string, live: LiveStatus | null) {
  if (!live?.isTracked || live.runState === 'arrived' || live.runState === 'cancelled') return;
  const seenAtKm = live.runState === 'notStarted' ? 0 : (live.positionKm ?? Infinity);
  return arrivalsAt(schedule, stationCode).find(({ distanceKm }) => distanceKm > seenAtKm);
}

/** A timetable that names no days rules none out. */
export const isRestDay = ({ train: { runDays } }: Schedule, startDate: string) =>
  runDays.includes(true) && !runDays[weekdayIndex(startDate)];

/**
 * The earliest run that may still be on its way to the station, with a common delay and with the
 * longest. Never one after today's, so that a wrong guess cannot put the alarm to sleep.
 */
export function possibleStartDates(schedule: Schedule, stop: ScheduleStop, nowMs: number) {
  function earliest(delayMs: number) {
    for (let daysAgo = stop.dayOffset + 1; daysAgo >= 0; daysAgo--) {
      const date = addDays(istDate(nowMs), -daysAgo);
      if (!isRestDay(schedule, date) && mayBeAhead(stop, date, nowMs, delayMs)) return date;
    }
    return null;
  }
  return { likely: earliest(COMMON_DELAY_MS), ifVeryLate: earliest(LONGEST_DELAY_MS) };
}
