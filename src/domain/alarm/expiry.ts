import { LONGEST_DELAY_MS, runOverAtMs } from '../run/run';
import { DAY_MS, HOUR_MS } from '../time';
import { isSuccessor, type Alarm } from './alarm';
import { closingSpeedKmh, hasTravelled } from './trail';

const LIFETIME_MS = DAY_MS;
/** Time to renew an alarm that is about to expire. */
const WARNING_AHEAD_MS = HOUR_MS;
/** Faster than a fix drifts, and reached by a train that left only minutes ago. */
const CLOSING_IN_KMH = 2;

/** A ring that nobody answered, on a phone that then ran flat, lapses in the same way. */
export const expiresAtMs = ({ state, createdAt, firedAt }: Alarm) =>
  Date.parse(state === 'Armed' ? createdAt : (firedAt ?? createdAt)) + LIFETIME_MS;

function isRunStillComing({ run, watch: { report } }: Alarm, nowMs: number): boolean {
  if (!run || report?.hasReachedStop || report?.change) return false;
  const dueAtMs = report?.expectedAtMs ?? run.dueAtMs;
  return nowMs < (dueAtMs === null ? runOverAtMs(run.startDate) : dueAtMs + LONGEST_DELAY_MS);
}

function isPhoneStillTravelling(alarm: Alarm, nowMs: number): boolean {
  const { lastFix } = alarm.watch;
  if (!lastFix || nowMs - lastFix.atMs >= LIFETIME_MS) return false;
  return hasTravelled(alarm) || (closingSpeedKmh(alarm) ?? 0) >= CLOSING_IN_KMH;
}

export const isJourneyOn = (alarm: Alarm, nowMs: number) =>
  alarm.state === 'Armed' &&
  (isRunStillComing(alarm, nowMs) || isPhoneStillTravelling(alarm, nowMs));

/** When it will expire with no fresh alarm to take over, as things stand; otherwise null. */
export function lapsesAtMs(alarm: Alarm): number | null {
  const atMs = expiresAtMs(alarm);
  return alarm.state !== 'Armed' || isSuccessor(alarm) || isJourneyOn(alarm, atMs) ? null : atMs;
}

/** When to warn of that; null once it has been done. */
export function expiryWarningAtMs(alarm: Alarm): number | null {
  const atMs = alarm.watch.isExpiryAnnounced ? null : lapsesAtMs(alarm);
  return atMs && atMs - WARNING_AHEAD_MS;
}
