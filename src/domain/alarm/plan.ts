import type { Position } from '../geo';
import { MINUTE_MS, SECOND_MS } from '../time';
import { isSuccessor, usesLocation, type Alarm, type RingReason } from './alarm';
import { clockAlarmAtMs } from './clock';
import type { RingButton } from './decide';
import { expiresAtMs, expiryWarningAtMs } from './expiry';
import { fastestRunMs, leastKmToStation, stationPositions } from './reach';
import { reportedReason } from './report';
import { LAST_REPORT_AHEAD_MS, reportDueAtMs } from './reportTimes';
import { ringButtons } from './ringButtons';
import { DENSEST_INTERVAL_MS, fixIntervalMs, fixOverdueAtMs } from './sampling';
import { sleepsUntilMs, watchingSinceMs } from './sleep';
import { successorEndsAtMs } from './successor';

/** Geofence events come minutes late, so a wider circle wakes the app in time to track closely. */
const APPROACH_FENCE_EXTRA_KM = 15;
/** A blind phone keeps trying: harder when a fix could soon spare the traveller a ring by time. */
const BLIND_INTERVAL_MS = { ringIsNear: MINUTE_MS, otherwise: 3 * MINUTE_MS };
const RING_IS_NEAR_MS = 10 * MINUTE_MS;
const BLIND_CHECK_EVERY_MS = 15 * MINUTE_MS;
/** Before ringing by time, try for a fix and a report: the tunnel may just have ended. */
const LAST_LOOKS_AHEAD_MS = [LAST_REPORT_AHEAD_MS, 15 * SECOND_MS];
/** The system sounds a ring again this often, in case the app dies or the shade silences it. */
export const RING_REPEAT_MS = 30 * SECOND_MS;

export interface Fence extends Position {
  kind: 'trigger' | 'approach';
  radiusKm: number;
}

export interface Ring {
  reason: RingReason;
  /** The main one first. */
  buttons: RingButton[];
}

/** What the phone should be doing for an alarm. */
export interface AlarmPlan {
  ringing: Ring | null;
  /** A ring that the system holds, to sound even if the app is dead. A successor has none. */
  scheduledRing: (Ring & { atMs: number }) | null;
  /** When to wake the app if nothing else has. */
  check: { atMs: number; endsSleep: boolean } | null;
  fixIntervalMs: number | null;
  fences: Fence[];
}

/** The first of `fromMs`, `fromMs + stepMs` and so on that is still to come. */
const nextBeatMs = (fromMs: number, stepMs: number, nowMs: number) =>
  nowMs < fromMs ? fromMs : nowMs + stepMs - ((nowMs - fromMs) % stepMs);

function currentIntervalMs(alarm: Alarm, nowMs: number): number {
  const { lastFix } = alarm.watch;
  const unseenMs = nowMs - (lastFix?.atMs ?? watchingSinceMs(alarm));
  const toCircleMs = lastFix ? fastestRunMs(leastKmToStation(alarm, lastFix) - alarm.triggerKm) : 0;
  if (unseenMs >= Math.max(toCircleMs, BLIND_INTERVAL_MS.ringIsNear)) {
    const isRingNear = !isSuccessor(alarm) && clockAlarmAtMs(alarm) - nowMs <= RING_IS_NEAR_MS;
    return BLIND_INTERVAL_MS[isRingNear ? 'ringIsNear' : 'otherwise'];
  }
  return alarm.state === 'Snoozed' ? DENSEST_INTERVAL_MS : fixIntervalMs(alarm);
}

function nextCheckMs(alarm: Alarm, nowMs: number): number {
  const overdueAtMs = fixOverdueAtMs(alarm);
  const ringsAtMs = clockAlarmAtMs(alarm);
  const lastLooksMs = LAST_LOOKS_AHEAD_MS.map((aheadMs) => ringsAtMs - aheadMs);
  const momentsMs = [
    usesLocation(alarm) ? nextBeatMs(overdueAtMs, BLIND_CHECK_EVERY_MS, nowMs) : null,
    ...(isSuccessor(alarm)
      ? [successorEndsAtMs(alarm)]
      : lastLooksMs.filter((atMs) => atMs > overdueAtMs)),
    reportDueAtMs(alarm),
    expiryWarningAtMs(alarm),
  ];
  const comingMs = momentsMs.flatMap((atMs) => (atMs !== null && atMs > nowMs ? atMs : []));
  return Math.min(...comingMs, expiresAtMs(alarm));
}

/** The ring that the alarm has, or would have at `atMs` if it learnt nothing more. */
export function ringAt(alarm: Alarm, atMs: number): Ring {
  const reason = alarm.ringReason ?? reportedReason(alarm, atMs) ?? 'time';
  return { reason, buttons: ringButtons(alarm, atMs, reason) };
}

const fencesFor = (alarm: Alarm) =>
  stationPositions(alarm).flatMap((station): Fence[] => [
    { ...station, kind: 'trigger', radiusKm: alarm.triggerKm },
    { ...station, kind: 'approach', radiusKm: alarm.triggerKm + APPROACH_FENCE_EXTRA_KM },
  ]);

export function planFor(alarm: Alarm, nowMs: number): AlarmPlan {
  const wakesAtMs = sleepsUntilMs(alarm, nowMs);
  const ringingAt = (atMs: number): AlarmPlan => ({
    ringing: alarm.state === 'Ringing' ? ringAt(alarm, nowMs) : null,
    scheduledRing: isSuccessor(alarm) ? null : { ...ringAt(alarm, atMs), atMs },
    check: null,
    fences: usesLocation(alarm) ? fencesFor(alarm) : [],
    fixIntervalMs: usesLocation(alarm) && !wakesAtMs ? currentIntervalMs(alarm, nowMs) : null,
  });

  if (alarm.state === 'Ringing') {
    const firedAtMs = Date.parse(alarm.firedAt ?? alarm.createdAt);
    return ringingAt(nextBeatMs(firedAtMs, RING_REPEAT_MS, nowMs));
  }
  if (alarm.snoozedUntilMs !== null) return ringingAt(alarm.snoozedUntilMs);
  return {
    ...ringingAt(clockAlarmAtMs(alarm)),
    check: { atMs: wakesAtMs ?? nextCheckMs(alarm, nowMs), endsSleep: wakesAtMs !== null },
  };
}
