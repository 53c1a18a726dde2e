import type { LiveStatus, LiveStop } from '../records/live';
import { scheduledArrivalMs, scheduledDepartureMs } from './stopTimes';
import { clockMinutesBetween, MINUTE_MS } from '../time';

export interface BestTime {
  atMs: number;
  basis: 'actual' | 'forecast' | 'timetable';
  /** Null when only the timetable is known. */
  delayMin: number | null;
}

type Status = Pick<
  LiveStatus,
  'startDate' | 'runState' | 'isTracked' | 'delayMin' | 'rescheduledTo' | 'stops'
>;

/** How late the run is as a whole, to carry forward to stops that have no forecast. */
export function carriedDelayMs({
  startDate,
  runState,
  delayMin,
  rescheduledTo,
  stops: [origin],
}: Status) {
  if (runState !== 'notStarted' && delayMin !== null) return Math.max(0, delayMin) * MINUTE_MS;
  const dueOutMs = origin && scheduledDepartureMs(startDate, origin);
  if (rescheduledTo && dueOutMs) return Date.parse(rescheduledTo) - dueOutMs;
  return delayMin !== null && delayMin > 0 ? delayMin * MINUTE_MS : null;
}

function forecastMs(
  run: Status,
  stop: LiveStop,
  scheduledMs: number | null,
  expected: string | null,
) {
  const expectedMs = expected === null ? null : Date.parse(expected);
  // With nothing to go on, the provider echoes the timetable as its forecast.
  const hasNoReport = run.runState === 'notStarted' || run.delayMin === null;
  const isEcho = hasNoReport && expectedMs === scheduledMs;
  if (expectedMs !== null && !isEcho) return expectedMs;
  const isToCome = stop.progress === 'passed' ? !run.isTracked : stop.progress !== 'skipped';
  const delayMs = isToCome ? carriedDelayMs(run) : null;
  return scheduledMs === null || delayMs === null ? null : scheduledMs + delayMs;
}

function bestTime(
  scheduledMs: number | null,
  actual: string | null,
  expectedMs: number | null,
): BestTime | null {
  const atMs = actual === null ? expectedMs : Date.parse(actual);
  if (atMs === null) {
    return scheduledMs === null ? null : { atMs: scheduledMs, basis: 'timetable', delayMin: null };
  }
  const delayMin = scheduledMs === null ? null : clockMinutesBetween(scheduledMs, atMs);
  return { atMs, basis: actual === null ? 'forecast' : 'actual', delayMin };
}

/** Null at the terminus. */
export function bestDeparture(run: Status, stop: LiveStop) {
  const scheduledMs = scheduledDepartureMs(run.startDate, stop);
  return bestTime(scheduledMs, stop.actDep, forecastMs(run, stop, scheduledMs, stop.expDep));
}

/** Null at the origin. */
export function bestArrival(run: Status, stop: LiveStop) {
  const scheduledMs = scheduledArrivalMs(run.startDate, stop);
  return bestTime(scheduledMs, stop.actArr, forecastMs(run, stop, scheduledMs, stop.expArr));
}
