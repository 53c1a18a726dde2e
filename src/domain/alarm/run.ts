import { haversineKm, type Position } from '../geo';
import { bestArrival } from '../run/bestTimes';
import { locatedPlaces } from '../run/path';
import type { LiveStatus, LiveStop } from '../records/live';
import type { Schedule, ScheduleStop } from '../records/schedule';
import { scheduledArrivalMs, scheduledDepartureMs } from '../run/stopTimes';
import { DAY_MS, istMoment, MINUTE_MS } from '../time';
import type { Alarm, LinkedRun, RunReport } from './alarm';
import { fastestRunMs } from './reach';

/** Tracking starts this long before the run leaves its origin. */
const WAKE_AHEAD_MS = 30 * MINUTE_MS;
/** Wider than the widest trigger circle. */
const APPROACH_RADIUS_KM = 40;
export const LONGEST_RUN_DAYS = 4;

/** Someone on board may name the next day's run, or give the day on which they arrive. */
const isFarOff = (leavesAtMs: number, daysToStop: number, nowMs: number) =>
  leavesAtMs - nowMs > Math.max(daysToStop, 1) * DAY_MS + WAKE_AHEAD_MS;

export const runWithoutRoute = (startDate: string, nowMs: number): LinkedRun => ({
  startDate,
  leavesAtMs: null,
  isFarOff: isFarOff(istMoment(startDate), LONGEST_RUN_DAYS, nowMs),
  dueAtMs: null,
  notBeforeMs: null,
  stopKm: null,
  approach: [],
});

/** Takes from a timetable the little that an alarm for one of its stops needs. */
export function linkRun(
  { stops, path }: Pick<Schedule, 'stops' | 'path'>,
  stop: ScheduleStop,
  startDate: string,
  station: Position,
  nowMs: number,
): LinkedRun {
  const [origin, previous] = [stops[0], stops[stops.indexOf(stop) - 1]];
  if (!origin || !previous) return runWithoutRoute(startDate, nowMs);

  const leavesAtMs = scheduledDepartureMs(startDate, origin);
  const dueAtMs = scheduledArrivalMs(startDate, stop);
  // A train can arrive hours early, but it never leaves a halt before its time.
  const leavesPreviousMs = scheduledDepartureMs(startDate, previous);
  const lastLegMs = fastestRunMs(stop.distanceKm - previous.distanceKm);

  const line = locatedPlaces(path).filter(({ km }) => Math.floor(km) <= stop.distanceKm);
  const firstNear = line.findIndex((point) => haversineKm(point, station) <= APPROACH_RADIUS_KM);
  const nearLine = firstNear < 0 ? [] : line.slice(Math.max(firstNear - 1, 0));

  return {
    startDate,
    leavesAtMs,
    isFarOff: isFarOff(leavesAtMs ?? istMoment(startDate), stop.dayOffset, nowMs),
    dueAtMs,
    notBeforeMs: leavesPreviousMs && Math.min(leavesPreviousMs + lastLegMs, dueAtMs ?? Infinity),
    stopKm: stop.distanceKm,
    approach: nearLine.map(({ lat, lng, km, elapsedMin }) => ({
      lat,
      lng,
      km,
      dueAtMs: leavesAtMs && elapsedMin !== null ? leavesAtMs + elapsedMin * MINUTE_MS : null,
    })),
  };
}

const nearlyDueAtMs = ({ leavesAtMs, startDate }: LinkedRun) =>
  (leavesAtMs ?? istMoment(startDate)) - WAKE_AHEAD_MS;

/** Until then the provider has nothing to report. */
export const isNearlyDue = (run: LinkedRun, nowMs: number) => nowMs >= nearlyDueAtMs(run);

/** When an alarm for a run that is still far off starts watching; null once it has. */
export const sleepsUntilMs = ({ run }: Pick<Alarm, 'run'>, nowMs: number) =>
  run?.isFarOff && !isNearlyDue(run, nowMs) ? nearlyDueAtMs(run) : null;

function changeOf(live: LiveStatus, stop: LiveStop | undefined): RunReport['change'] {
  if (live.runState === 'cancelled') return 'cancelled';
  if (!stop) return live.isDiverted ? 'diverted' : null;
  if (stop.progress !== 'skipped') return null;
  const rest = live.stops.slice(live.stops.indexOf(stop));
  return rest.every(({ progress }) => progress === 'skipped') ? 'endsShort' : 'diverted';
}

/** Forecasts are left out on purpose: only where the train has been seen limits where it can be. */
function notBeforeMs(live: LiveStatus, stop: LiveStop, nowMs: number): number | null {
  const from = (atMs: number, km: number) => atMs + fastestRunMs(stop.distanceKm - km);
  if (live.runState === 'notStarted' && live.rescheduledTo) {
    return from(Date.parse(live.rescheduledTo), 0);
  }
  if (!live.isTracked || live.updatedAt === null || live.positionKm === null) return null;
  return from(Math.min(Date.parse(live.updatedAt), nowMs), live.positionKm);
}

/** What a live status says about the alarm's stop. */
export function readReport(
  live: LiveStatus,
  { destCode, run }: Pick<Alarm, 'destCode' | 'run'>,
  nowMs: number,
): RunReport {
  const offKm = ({ distanceKm }: LiveStop) => Math.abs(distanceKm - (run?.stopKm ?? 0));
  const [stop] = live.stops
    .filter(({ stationCode }) => stationCode === destCode)
    .sort((a, b) => offKm(a) - offKm(b));
  const arrival = stop && bestArrival(live, stop);
  return {
    notBeforeMs: stop?.progress === 'ahead' ? notBeforeMs(live, stop, nowMs) : null,
    expectedAtMs: arrival && arrival.basis !== 'timetable' ? arrival.atMs : null,
    hasReachedStop: live.isTracked && (stop?.progress === 'here' || stop?.progress === 'passed'),
    change: changeOf(live, stop),
  };
}
