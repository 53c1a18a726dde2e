import { haversineKm, type Position } from '../geo';
import type { Schedule, ScheduleStop } from '../records/schedule';
import { currentStationCode } from '../stations/formerCodes';
import { scheduledArrivalMs } from '../stopTimes';
import { addDays, HOUR_MS, istDate, weekdayIndex } from '../time';

/** About the length of a platform. */
const SAME_PLACE_KM = 0.5;
/** A run that was due this long ago may well be the one that the traveller is on. */
const COMMON_DELAY_MS = 6 * HOUR_MS;

/** One position when the sources agree. Otherwise both, since nothing says which is wrong. */
export function choosePositions(bundled: Position | null, provided: Position | null): Position[] {
  if (bundled && provided && haversineKm(bundled, provided) <= SAME_PLACE_KM) return [bundled];
  return [bundled, provided].filter((position) => position !== null);
}

const arrivalsAt = ({ stops }: Schedule, stationCode: string) =>
  stops
    .slice(1)
    .filter((stop) => currentStationCode(stop.stationCode) === currentStationCode(stationCode));

const mayBeAhead = (stop: ScheduleStop, startDate: string, nowMs: number) =>
  (scheduledArrivalMs(startDate, stop) ?? Infinity) + COMMON_DELAY_MS > nowMs;

/** A route can call at a station twice. The earlier call is the safer one to wake for. */
export function chooseStop(
  schedule: Schedule,
  stationCode: string,
  startDate: string | null,
  nowMs: number,
): ScheduleStop | undefined {
  const calls = arrivalsAt(schedule, stationCode);
  return calls.find((stop) => !startDate || mayBeAhead(stop, startDate, nowMs)) ?? calls.at(-1);
}

/** A timetable that names no days rules none out. */
export const isRestDay = ({ train: { runDays } }: Schedule, startDate: string) =>
  runDays.includes(true) && !runDays[weekdayIndex(startDate)];

/**
 * The earliest run that may still be on its way to the station. Never one after today's: a wrong
 * guess must not put the alarm to sleep while its traveller is on board.
 */
export function likelyStartDate(schedule: Schedule, stationCode: string, nowMs: number) {
  const [stop] = arrivalsAt(schedule, stationCode);
  if (!stop) return null;
  for (let daysAgo = stop.dayOffset + 1; daysAgo >= 0; daysAgo--) {
    const date = addDays(istDate(nowMs), -daysAgo);
    if (!isRestDay(schedule, date) && mayBeAhead(stop, date, nowMs)) return date;
  }
  return null;
}
