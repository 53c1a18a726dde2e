import { DAY_MS } from '../time';
import type { Alarm } from './alarm';
import { LONGEST_DELAY_MS } from './destination';
import { LONGEST_RUN_DAYS } from './run';
import { closingSpeedKmh, hasTravelled } from './trail';

const LIFETIME_MS = DAY_MS;
/** Faster than a fix drifts, and reached by a train that left only minutes ago. */
const CLOSING_IN_KMH = 2;

/** A ring that nobody answered, on a phone that then ran flat, lapses in the same way. */
export const expiresAtMs = ({ state, createdAt, firedAt }: Alarm) =>
  Date.parse(state === 'Armed' ? createdAt : (firedAt ?? createdAt)) + LIFETIME_MS;

function isRunStillComing({ run, watch: { report } }: Alarm, nowMs: number): boolean {
  if (!run || report?.hasReachedStop || report?.change) return false;
  const dueAtMs =
    report?.expectedAtMs ?? run.dueAtMs ?? Date.parse(run.startDate) + LONGEST_RUN_DAYS * DAY_MS;
  return nowMs < dueAtMs + LONGEST_DELAY_MS;
}

function isPhoneStillTravelling(alarm: Alarm, nowMs: number): boolean {
  const { lastFix } = alarm.watch;
  if (!lastFix || nowMs - lastFix.atMs >= LIFETIME_MS) return false;
  return hasTravelled(alarm) || (closingSpeedKmh(alarm) ?? 0) >= CLOSING_IN_KMH;
}

export const isJourneyOn = (alarm: Alarm, nowMs: number) =>
  alarm.state === 'Armed' &&
  (isRunStillComing(alarm, nowMs) || isPhoneStillTravelling(alarm, nowMs));
