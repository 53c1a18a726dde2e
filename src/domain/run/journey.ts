import type { LiveStatus, LiveStop } from '../records/live';
import type { Schedule, ScheduleStop } from '../records/schedule';
import type { TrainSummary } from '../records/train';
import { shiftRunDays } from '../runDays';
import { istClock, minutesBetween } from '../time';
import { seenAtKm } from './progress';
import type { Run } from './run';
import {
  departureDayOffset,
  runStartDate,
  scheduledArrivalMs,
  scheduledDepartureMs,
} from './stopTimes';

/** The traveller's stations. One that is left out is the origin, or the terminus. */
export interface Ends {
  fromCode?: string | null;
  toCode?: string | null;
}

/** A traveller's part of one run. */
export interface Journey extends Run, Ends {}

export interface JourneyTimes {
  departsAtMs: number;
  arrivesAtMs: number;
}

/** The parameters that carry a journey to Live Status, Schedule or Alarm Setup. */
export const journeyParams = ({ trainNumber, startDate, fromCode, toCode }: Journey) => ({
  train: trainNumber,
  date: startDate,
  ...(fromCode && { from: fromCode }),
  ...(toCode && { to: toCode }),
});

type Call = Pick<ScheduleStop, 'stationCode' | 'distanceKm'> & Partial<Pick<LiveStop, 'progress'>>;

/**
 * The journey's two stops, or null unless the train calls at the one and later at the other. Of
 * two calls at a station, it takes those that make the shortest ride. Given one station only, it
 * takes the first call that `live` has not seen the train pass.
 */
export function journeyStops<Stop extends Call>(
  stops: readonly Stop[],
  { fromCode, toCode }: Ends,
  live?: LiveStatus | null,
): { from: Stop; to: Stop } | null {
  const boardings = stops.slice(0, -1).filter(({ stationCode }) => stationCode === fromCode);
  const alightings = stops
    .slice(boardings[0] ? stops.indexOf(boardings[0]) + 1 : 1)
    .filter(({ stationCode }) => stationCode === toCode);

  if (fromCode && toCode) {
    const [to] = alightings;
    const from = to && boardings.findLast((stop) => stops.indexOf(stop) < stops.indexOf(to));
    return from ? { from, to } : null;
  }

  const trainAtKm = (live && seenAtKm(live)) ?? 0;
  const next = (calls: Stop[]) =>
    calls.find((stop) => stop.distanceKm >= trainAtKm) ?? calls.at(-1);
  const served = stops.filter(({ progress }) => progress !== 'skipped');
  const from = fromCode ? next(boardings) : (served[0] ?? stops[0]);
  const to = toCode ? next(alightings) : (served.at(-1) ?? stops.at(-1));
  return from && to ? { from, to } : null;
}

/** By the timetable. */
export function journeyTimes(
  stops: readonly ScheduleStop[],
  startDate: string,
  ends: Ends,
  live?: LiveStatus | null,
): JourneyTimes | null {
  const found = journeyStops(stops, ends, live);
  if (!found) return null;
  const { from, to } = found;
  const departsAtMs = scheduledDepartureMs(startDate, from) ?? scheduledArrivalMs(startDate, from);
  const arrivesAtMs = scheduledArrivalMs(startDate, to) ?? scheduledDepartureMs(startDate, to);
  return departsAtMs === null || arrivesAtMs === null ? null : { departsAtMs, arrivesAtMs };
}

/** The run that a ticket or a search means. Their date is the day of boarding. */
export function journeyBoardingOn(
  stops: readonly ScheduleStop[],
  boardingDate: string,
  ends: Ends,
) {
  const from = journeyStops(stops, ends)?.from;
  if (!from) return null;
  const startDate = runStartDate(boardingDate, from);
  const times = journeyTimes(stops, startDate, ends);
  return times && { startDate, ...times };
}

/** Any date serves to measure a journey's length. */
const SOME_DATE = '2000-01-01';

/** The train with the times, distance and run days that it has between the two stations. */
export function journeySummary(
  { train, stops }: Pick<Schedule, 'train' | 'stops'>,
  ends: Ends,
): TrainSummary | null {
  const found = journeyStops(stops, ends);
  const times = journeyTimes(stops, SOME_DATE, ends);
  if (!found || !times) return null;
  const { from, to } = found;
  return {
    ...train,
    fromCode: from.stationCode,
    fromName: from.stationName,
    toCode: to.stationCode,
    toName: to.stationName,
    departs: istClock(times.departsAtMs),
    arrives: istClock(times.arrivesAtMs),
    durationMin: minutesBetween(times.departsAtMs, times.arrivesAtMs),
    distanceKm: to.distanceKm - from.distanceKm,
    runDays: shiftRunDays(train.runDays, departureDayOffset(from)),
  };
}
