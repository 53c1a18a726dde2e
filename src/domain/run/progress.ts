import { clamp } from '../clamp';
import type { LiveStatus, LiveStop } from '../records/live';
import { minutesBetween } from '../time';
import { bestDeparture } from './bestTimes';

type RunPhase =
  'cancelled' | 'rescheduled' | 'yetToStart' | 'untracked' | 'arrived' | 'atStation' | 'running';

/** Reports come every few minutes. Past this age the train is likely to be somewhere else. */
const OLD_REPORT_MIN = 10;

export const isOldReport = (asOfMs: number, nowMs: number) =>
  minutesBetween(asOfMs, nowMs) > OLD_REPORT_MIN;

export const standingStop = ({ stops }: LiveStatus) =>
  stops.find((stop) => stop.progress === 'here');

export const lastPassedStop = ({ stops }: LiveStatus) =>
  stops.findLast((stop) => stop.progress === 'passed');

export const nextStop = ({ stops }: LiveStatus) => stops.find((stop) => stop.progress === 'ahead');

/** An untracked run "arrives" by the timetable alone, so a real report may yet come. */
export const hasEnded = ({ runState, isTracked }: LiveStatus) =>
  runState === 'cancelled' || (runState === 'arrived' && isTracked);

export function runPhase(live: LiveStatus): RunPhase {
  if (live.runState === 'cancelled') return 'cancelled';
  if (live.runState === 'notStarted') {
    return live.isRescheduled || live.rescheduledTo ? 'rescheduled' : 'yetToStart';
  }
  if (!live.isTracked) return 'untracked';
  if (live.runState === 'arrived') return 'arrived';
  if (standingStop(live)) return 'atStation';
  return lastPassedStop(live) ? 'running' : 'untracked';
}

/** Reported between its origin and its terminus. */
export const isOnItsWay = (live: LiveStatus) => ['running', 'atStation'].includes(runPhase(live));

/** How far the train has come, held between the halts on either side of it. */
export function trainKm(live: LiveStatus): number {
  const here = standingStop(live);
  if (here) return here.distanceKm;
  const fromKm = lastPassedStop(live)?.distanceKm ?? 0;
  return clamp(live.positionKm ?? 0, fromKm, nextStop(live)?.distanceKm ?? Infinity);
}

/** Null when nobody has seen the train. */
export const seenAtKm = (live: LiveStatus) =>
  live.isTracked && !['cancelled', 'untracked'].includes(runPhase(live)) ? trainKm(live) : null;

/** Distances are whole kilometres, so a stop not yet reached is at least one away. */
export const kmToGo = (live: LiveStatus, stop: LiveStop) =>
  Math.max(stop.progress === 'ahead' ? 1 : 0, Math.round(stop.distanceKm - trainKm(live)));

function mayHaveMoved(live: LiveStatus, nowMs: number) {
  if (live.runState !== 'notStarted') return isOnItsWay(live);
  const origin = standingStop(live);
  return nowMs > ((origin && bestDeparture(live, origin))?.atMs ?? Infinity);
}

/** The age of the last report, once the train may well be somewhere else. */
export function staleReportMin(live: LiveStatus, nowMs: number): number | null {
  if (!live.updatedAt || !mayHaveMoved(live, nowMs)) return null;
  const asOfMs = Date.parse(live.updatedAt);
  return isOldReport(asOfMs, nowMs) ? minutesBetween(asOfMs, nowMs) : null;
}

/** The train's place is a real and recent one. */
export const isSeenNow = (live: LiveStatus, nowMs: number) =>
  live.isTracked && staleReportMin(live, nowMs) === null;

/** An untracked run may be late, so no stop of it is known to be behind. */
export const isStillToCall = (live: LiveStatus, { progress }: LiveStop) =>
  progress === 'ahead' || (!live.isTracked && progress !== 'skipped');
