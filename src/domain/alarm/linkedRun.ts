import { haversineKm, type Position } from '../geo';
import type { Schedule, ScheduleStop } from '../records/schedule';
import { locatedPlaces } from '../run/path';
import { LONGEST_RUN_DAYS } from '../run/run';
import { scheduledArrivalMs, scheduledDepartureMs } from '../run/stopTimes';
import { mayRunOn } from '../runDays';
import { addDays, DAY_MS, istMoment, MINUTE_MS } from '../time';
import { directKmOf, fastestRunMs } from './reach';
import { linkedRunSchema, type LinkedRun } from './runFacts';
import { WAKE_AHEAD_MS } from './sleep';

/** Wider than the widest trigger circle. */
const APPROACH_RADIUS_KM = 40;

/** Someone on board, or about to be, may name the next day's run or the day on which they arrive. */
const isFarOff = (leavesAtMs: number, daysToStop: number, nowMs: number) =>
  leavesAtMs - nowMs > Math.max(daysToStop, 1) * DAY_MS + WAKE_AHEAD_MS.bundled;

export const runWithoutRoute = (startDate: string, nowMs: number): LinkedRun =>
  linkedRunSchema.parse({
    startDate,
    leavesAtMs: null,
    isFarOff: isFarOff(istMoment(startDate), LONGEST_RUN_DAYS, nowMs),
    dueAtMs: null,
    notBeforeMs: null,
    stopKm: null,
    approach: [],
  });

interface Link extends Pick<LinkedRun, 'startDate' | 'isCertain' | 'isInDoubt' | 'isBundled'> {
  /** A guess never puts the alarm to sleep. */
  isGuessed: boolean;
  /** Null when the traveller has not said where they board. */
  from: ScheduleStop | null;
  to: ScheduleStop;
  station: Position | null;
}

/** Takes from a timetable the little that an alarm for one of its stops needs. */
export function linkRun(
  { train, stops, path }: Schedule,
  { from, to, station, isGuessed, ...link }: Link,
  nowMs: number,
): LinkedRun {
  const { startDate } = link;
  const [origin, previous] = [stops[0], stops[stops.indexOf(to) - 1]];
  if (!origin || !previous) return runWithoutRoute(startDate, nowMs);

  const line = locatedPlaces(path).filter(({ km }) => Math.floor(km) <= to.distanceKm);
  const firstNear = line.findIndex(
    (point) => station && haversineKm(point, station) <= APPROACH_RADIUS_KM,
  );
  const nearLine = firstNear < 0 ? [] : line.slice(Math.max(firstNear - 1, 0));

  const leavesAtMs = scheduledDepartureMs(startDate, origin);
  const dueAtMs = scheduledArrivalMs(startDate, to);
  // A train can arrive hours early, but it never leaves a halt before its time.
  const leavesPreviousMs = scheduledDepartureMs(startDate, previous);
  const directKmFrom = ({ stationCode, distanceKm }: ScheduleStop) =>
    directKmOf(
      to.distanceKm - distanceKm,
      line.findLast(({ code }) => code === stationCode),
      station,
    );
  const lastLegKm = directKmFrom(previous);

  return {
    ...link,
    leavesAtMs,
    boardingCode: from?.stationCode ?? null,
    boardsAtMs: from && scheduledDepartureMs(startDate, from),
    isFarOff: !isGuessed && isFarOff(leavesAtMs ?? istMoment(startDate), to.dayOffset, nowMs),
    earlierRunDays: Array.from({ length: LONGEST_RUN_DAYS }, (_, index) => index + 1).filter(
      (days) => link.isBundled || mayRunOn(train.runDays, addDays(startDate, -days)),
    ),
    dueAtMs,
    notBeforeMs:
      leavesPreviousMs && Math.min(leavesPreviousMs + fastestRunMs(lastLegKm), dueAtMs ?? Infinity),
    lastLegKm,
    rideKm: directKmFrom(from ?? origin),
    stopKm: to.distanceKm,
    approach: nearLine.map(({ lat, lng, km, elapsedMin }) => ({
      lat,
      lng,
      km,
      dueAtMs: leavesAtMs && elapsedMin !== null ? leavesAtMs + elapsedMin * MINUTE_MS : null,
    })),
  };
}
