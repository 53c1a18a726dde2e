import { HOUR_MS, istInstant, MINUTE_MS } from '../time';
import { usesLocation, withWatch, type Alarm, type RingReason } from './alarm';
import { likelyArrivalMs, SLOW_TRAIN_KMH } from './arrival';
import { rearm } from './edit';
import { expiresAtMs } from './expiry';
import { reasonFrom } from './fixReason';
import { kmToStation } from './reach';
import { ONE_PLACE_KM, recentClosingKmh, RIDING_KMH } from './trail';

/** Rings that no fix vouches for. */
const UNSEEN_REASONS: RingReason[] = [
  'time',
  'roughlyNear',
  'reportedNear',
  'reportedAt',
  'reportedPassed',
];
/** Outside the circle by this much, the stop is far enough off for another sleep. */
const FAR_OFF_KM = 15;
/** Someone who got up this long ago may have lain down again. Woken twice, they take longer. */
const DOZES_AFTER_MS = { wokenOnce: 10 * MINUTE_MS, wokenAgain: 25 * MINUTE_MS };
/** Longer than a train is held outside a station. */
const LINGER_MS = 2 * HOUR_MS;

/** What quietly takes over from a dismissed ring that may have been early; null if none is needed. */
export function successorOf(dismissed: Alarm, id: string, nowMs: number): Alarm | null {
  const { lastFix } = dismissed.watch;
  if (!usesLocation(dismissed) || !UNSEEN_REASONS.includes(dismissed.ringReason ?? 'time')) {
    return null;
  }
  const finding = lastFix && reasonFrom(dismissed, lastFix);
  if (finding && finding !== 'passingBy') return null;
  return withWatch(
    { ...rearm(dismissed), id, journeyId: id, createdAt: istInstant(nowMs), dismissedAtMs: nowMs },
    { trail: [], recent: [], isExpiryAnnounced: false },
  );
}

/** When the slowest train would be in, or, once the location is back, when the phone last moved. */
function journeyOverAtMs(alarm: Alarm): number {
  const { lastFix, trail, report } = alarm.watch;
  if (!lastFix) return Infinity;
  const leftKm = kmToStation(alarm, lastFix);
  const moved = trail.findLast(([, km]) => Math.abs(km - leftKm) > ONE_PLACE_KM) ?? trail[0];
  if (moved) return moved[0];
  return Math.max(
    lastFix.atMs + Math.round((leftKm / SLOW_TRAIN_KMH) * HOUR_MS),
    report?.expectedAtMs ?? alarm.run?.dueAtMs ?? 0,
    Date.parse(alarm.createdAt),
  );
}

export const successorEndsAtMs = (alarm: Alarm) =>
  Math.min(journeyOverAtMs(alarm) + LINGER_MS, expiresAtMs(alarm));

/**
 * A successor after new fixes, given what an ordinary alarm would have made of them. It becomes
 * one if the stop is still far off, and ends without a sound if the phone is already there.
 */
export function followSuccessor(before: Alarm, after: Alarm, nowMs: number): Alarm | null {
  const fix = after.watch.lastFix;
  if (after === before) return before;
  if (!fix || fix === before.watch.lastFix) return { ...before, watch: after.watch };

  const ordinary = { ...after, dismissedAtMs: null };
  const wasSeenOutside = before.watch.trail.length > 0;
  const dozesAfterMs = DOZES_AFTER_MS[before.watch.answeredRings > 1 ? 'wokenAgain' : 'wokenOnce'];
  const mayBeAsleep = nowMs - (before.dismissedAtMs ?? nowMs) >= dozesAfterMs;
  if (after.ringReason === 'passingBy') return rearm(ordinary);
  if (after.state === 'Ringing') {
    return wasSeenOutside && mayBeAsleep && after.ringReason !== 'passed' ? ordinary : null;
  }
  const isFarOff = kmToStation(after, fix) > after.triggerKm + FAR_OFF_KM;
  const isClosingIn = recentClosingKmh(after) >= RIDING_KMH;
  // Far from the station once the train is likely in, the traveller may simply have gone home.
  const inByMs = Math.max(likelyArrivalMs(before) ?? Infinity, before.run?.dueAtMs ?? 0);
  const isOnTheWay = isClosingIn || (!wasSeenOutside && nowMs < inByMs);
  return (isFarOff && isOnTheWay) || (isClosingIn && mayBeAsleep) ? ordinary : after;
}
