import { clamp } from '../clamp';
import type { Position } from '../geo';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { Alarm, RingReason } from './alarm';
import { clockAlarmAtMs, likelyArrivalMs, watchingSinceMs } from './clock';
import { expiresAtMs } from './expiry';
import { fastestRunMs, leastKmToStation, stationPositions } from './reach';
import { isNearlyDue, sleepsUntilMs } from './run';
import { DENSEST_INTERVAL_MS, fixIntervalMs, OVERDUE_INTERVALS } from './sampling';

/** Geofence events come minutes late, so a wider circle wakes the app in time to track closely. */
const APPROACH_FENCE_EXTRA_KM = 15;
/** A blind phone that may be near keeps trying, at a rate that a long tunnel can afford. */
const BLIND_INTERVAL_MS = MINUTE_MS;
const BLIND_CHECK_EVERY_MS = 15 * MINUTE_MS;
/** Time for a live report to call off the clock alarm. */
const LAST_REPORT_AHEAD_MS = 90 * SECOND_MS;
/** Before ringing by time, try for a fix: the tunnel may just have ended. */
const LAST_LOOKS_AHEAD_MS = [LAST_REPORT_AHEAD_MS, 12 * SECOND_MS];
/** The system sounds a ring again this often, in case the app dies or the shade silences it. */
export const RING_REPEAT_MS = 30 * SECOND_MS;

/** Reports exist to catch a diversion while the phone can see, so they are few. */
const REPORT_GAP_MS = { least: 30 * MINUTE_MS, most: 4 * HOUR_MS };

export interface Fence extends Position {
  kind: 'trigger' | 'approach';
  radiusKm: number;
}

/** What the phone should be doing for an alarm. */
export interface AlarmPlan {
  ringing: RingReason | null;
  /** A ring that the system holds, to sound even if the app is dead. */
  scheduledRing: { atMs: number; reason: RingReason };
  /** When to wake the app if nothing else has. */
  check: { atMs: number; endsSleep: boolean } | null;
  fixIntervalMs: number | null;
  fences: Fence[];
}

/** The first of `fromMs`, `fromMs + stepMs` and so on that is still to come. */
const nextBeatMs = (fromMs: number, stepMs: number, nowMs: number) =>
  nowMs < fromMs ? fromMs : nowMs + stepMs - ((nowMs - fromMs) % stepMs);

const fixOverdueAtMs = (alarm: Alarm) =>
  (alarm.watch.lastFix?.atMs ?? watchingSinceMs(alarm)) + fixIntervalMs(alarm) * OVERDUE_INTERVALS;

/** Watching, but the fix that was due has not come. */
export const isBlind = (alarm: Alarm, nowMs: number) => nowMs >= fixOverdueAtMs(alarm);

function currentIntervalMs(alarm: Alarm, nowMs: number): number {
  const { lastFix } = alarm.watch;
  const unseenMs = nowMs - (lastFix?.atMs ?? watchingSinceMs(alarm));
  const toCircleMs = lastFix ? fastestRunMs(leastKmToStation(alarm, lastFix) - alarm.triggerKm) : 0;
  if (unseenMs >= Math.max(toCircleMs, BLIND_INTERVAL_MS)) return BLIND_INTERVAL_MS;
  return alarm.state === 'Snoozed' ? DENSEST_INTERVAL_MS : fixIntervalMs(alarm);
}

function nextCheckMs(alarm: Alarm, nowMs: number): number {
  const ringsAtMs = clockAlarmAtMs(alarm);
  const lastLooksMs = LAST_LOOKS_AHEAD_MS.map((aheadMs) => ringsAtMs - aheadMs);
  const overdueAtMs = fixOverdueAtMs(alarm);
  return Math.min(
    nextBeatMs(overdueAtMs, BLIND_CHECK_EVERY_MS, nowMs),
    ...lastLooksMs.filter((atMs) => atMs > Math.max(nowMs, overdueAtMs)),
    expiresAtMs(alarm),
  );
}

/** Each report costs a provider call, so one is fetched only when it could change the ring. */
export function wantsReport(alarm: Alarm, nowMs: number): boolean {
  const { report, reportAskedAtMs } = alarm.watch;
  if (!alarm.run || alarm.state !== 'Armed' || !isNearlyDue(alarm.run, nowMs)) return false;
  if (report?.hasReachedStop || report?.change) return false;
  if (reportAskedAtMs === null) return true;

  const isAboutToRingBlind =
    isBlind(alarm, nowMs) && clockAlarmAtMs(alarm) - nowMs <= LAST_REPORT_AHEAD_MS;
  const halfOfRestMs = ((likelyArrivalMs(alarm) ?? Infinity) - reportAskedAtMs) / 2;
  const gapMs = isAboutToRingBlind
    ? LAST_REPORT_AHEAD_MS
    : clamp(halfOfRestMs, REPORT_GAP_MS.least, REPORT_GAP_MS.most);
  return nowMs - reportAskedAtMs >= gapMs;
}

export function planFor(alarm: Alarm, nowMs: number): AlarmPlan {
  const fences = stationPositions(alarm).flatMap((station): Fence[] => [
    { ...station, kind: 'trigger', radiusKm: alarm.triggerKm },
    { ...station, kind: 'approach', radiusKm: alarm.triggerKm + APPROACH_FENCE_EXTRA_KM },
  ]);
  const watching = {
    ringing: null,
    check: null,
    fences,
    fixIntervalMs: currentIntervalMs(alarm, nowMs),
  };
  const reason = alarm.ringReason ?? 'time';

  if (alarm.state === 'Ringing') {
    const atMs = nextBeatMs(Date.parse(alarm.firedAt ?? alarm.createdAt), RING_REPEAT_MS, nowMs);
    return { ...watching, ringing: reason, scheduledRing: { atMs, reason } };
  }
  if (alarm.snoozedUntilMs !== null) {
    return { ...watching, scheduledRing: { atMs: alarm.snoozedUntilMs, reason } };
  }
  const scheduledRing = { atMs: clockAlarmAtMs(alarm), reason };
  const wakesAtMs = sleepsUntilMs(alarm, nowMs);
  return wakesAtMs
    ? {
        ...watching,
        fixIntervalMs: null,
        scheduledRing,
        check: { atMs: wakesAtMs, endsSleep: true },
      }
    : { ...watching, scheduledRing, check: { atMs: nextCheckMs(alarm, nowMs), endsSleep: false } };
}
