import { MINUTE_MS } from '../time';
import { TRIGGER_KMS, type Alarm } from './alarm';
import { approachMinutes, estimateAlarm } from './estimate';
import { kmToStation } from './reach';
import { reportedPlace, runWarning } from './report';
import { isBlind, lacksFix } from './sampling';
import { isUnderWay, presentSpeedKmh } from './trail';

/** Within this, the present speed says more than the timetable or the last hour's pace. */
const LAST_STRETCH_KM = Math.max(...TRIGGER_KMS) + 5;

export interface AlarmProgress {
  leftKm: number;
  /** Of the way from the furthest that the phone has been, or for a report from the origin. */
  fraction: number;
  /** An estimate; null when nothing recent supports one. */
  minutesLeft: number | null;
  source: 'phone' | 'report';
  seenAtMs: number;
}

function minutesToArrival(alarm: Alarm, nowMs: number): number | null {
  const { timing } = estimateAlarm(alarm, nowMs);
  return timing && Math.max(Math.round((timing.arrivesAtMs - nowMs) / MINUTE_MS), 1);
}

function minutesFromFix(alarm: Alarm, leftKm: number, nowMs: number): number | null {
  if (isBlind(alarm, nowMs) || alarm.ringReason === 'passed') return null;
  const isArriving =
    alarm.ringReason === 'near' ||
    (leftKm <= LAST_STRETCH_KM && isUnderWay(alarm) && !runWarning(alarm));
  return isArriving
    ? approachMinutes(leftKm, alarm.run, presentSpeedKmh(alarm))
    : minutesToArrival(alarm, nowMs);
}

/** How far is left: by the phone, or by the train's report while the phone has no fix. */
export function alarmProgress(alarm: Alarm, nowMs: number): AlarmProgress | null {
  const { lastFix, trail } = alarm.watch;
  const wayLeft = (leftKm: number, wholeKm = 0) => ({
    leftKm,
    fraction: 1 - leftKm / Math.max(leftKm, wholeKm, alarm.triggerKm, ...trail.map(([, km]) => km)),
  });
  const seen = lacksFix(alarm, nowMs) && reportedPlace(alarm);
  if (seen) {
    return {
      ...wayLeft(seen.km, lastFix ? 0 : (alarm.run?.stopKm ?? 0)),
      minutesLeft: minutesToArrival(alarm, nowMs),
      source: 'report',
      seenAtMs: seen.atMs,
    };
  }
  if (!lastFix) return null;
  const leftKm = kmToStation(alarm, lastFix);
  return {
    ...wayLeft(leftKm),
    minutesLeft: minutesFromFix(alarm, leftKm, nowMs),
    source: 'phone',
    seenAtMs: lastFix.atMs,
  };
}
