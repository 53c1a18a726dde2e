import { hasPosition, haversineKm } from '../geo';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { keptWatchingAfter, ring, withWatch, type Alarm, type Fix } from './alarm';
import { FIRST_FIX_WAIT_MS } from './clock';
import { isAnswered, isGood, reasonFrom, seemsNear } from './fixReason';
import { errorKm, fastestRunMs, isInCircle, kmToStation, leastKmToStation } from './reach';
import { DENSEST_INTERVAL_MS, fixIntervalMs, lacksFix } from './sampling';
import { setAtTheStop } from './sleep';
import { extendTrail } from './trail';

/** Well above any train, so that jitter in time or place is not taken for a jump. */
const IMPOSSIBLE_SPEED_KMH = 250;
/** A fix from masts is this good at worst. A coarser one cannot be steered by. */
const USABLE_ERROR_KM = 2;
/** The first fix after a gap is the likeliest to be false. Beyond this it needs a second. */
const LEAP_KM = 5;
/** A second opinion that disagrees asks for a third straight away only from the circle. */
const ASK_AGAIN_AFTER_MS = 30 * SECOND_MS;
/** Satellite time and the phone's own differ a little. */
const CLOCK_SKEW_MS = 10 * SECOND_MS;
/** While a ride is being simulated, the true position must not pull it back. */
const MOCK_HOLDS_MS = MINUTE_MS;
/** iOS reports every second. A fix that is neither due nor this far on is not worth a write. */
const NEWS = { leastKm: 0.3, shareOfDistance: 0.02 };

interface Sighting {
  alarm: Alarm;
  wantsFreshFix?: boolean;
}

function canFollow(earlier: Fix, later: Fix): boolean {
  const reachKm = (Math.abs(later.atMs - earlier.atMs) / HOUR_MS) * IMPOSSIBLE_SPEED_KMH;
  return haversineKm(earlier, later) <= reachKm + errorKm(earlier) + errorKm(later);
}

function isOutdated({ createdAt, watch: { lastFix } }: Alarm, fix: Fix, nowMs: number): boolean {
  // Times in the future mean that the phone's clock was set back, and must not block new fixes.
  const isAfterFix = (atMs: number) => atMs > fix.atMs && atMs <= nowMs;
  if (isAfterFix(Date.parse(createdAt)) || (lastFix && isAfterFix(lastFix.atMs))) return true;
  // A fix from the future is filed as of now, so a repeat of it would pass for a new one.
  if (lastFix && fix.atMs > nowMs + CLOCK_SKEW_MS && haversineKm(lastFix, fix) === 0) return true;
  return Boolean(lastFix?.isMocked && !fix.isMocked && nowMs - lastFix.atMs < MOCK_HOLDS_MS);
}

/** A leap that would, if false, end the alarm early or put off its ring by time. */
function isRiskyLeap(alarm: Alarm, fix: Fix): boolean {
  const { lastFix } = alarm.watch;
  if (!lastFix || !lacksFix(alarm, fix.atMs)) return false;
  const [fromKm, toKm] = [kmToStation(alarm, lastFix), kmToStation(alarm, fix)];
  return (toKm <= alarm.triggerKm ? fromKm - toKm : toKm - fromKm) > LEAP_KM;
}

/** Rings on weak evidence, unless the traveller has answered a ring from inside the circle. */
function ringRoughly(alarm: Alarm, nowMs: number): Alarm {
  const isExpected = keptWatchingAfter(alarm, 'passingBy') || keptWatchingAfter(alarm, 'passed');
  return alarm.state === 'Armed' && !isExpected ? ring(alarm, 'roughlyNear', nowMs) : alarm;
}

/** Puts to sleep an alarm that proves, as it is being set, to be at the stop ahead of the journey. */
function sleepIfAtHome(alarm: Alarm, nowMs: number): Alarm {
  const isBeingSet =
    !alarm.watch.lastFix && nowMs - Date.parse(alarm.createdAt) < FIRST_FIX_WAIT_MS;
  return isBeingSet && alarm.state === 'Armed' ? setAtTheStop(alarm, nowMs) : alarm;
}

function believe(alarm: Alarm, reported: Fix, nowMs: number): Alarm {
  // A timestamp from the future would postpone the clock alarm.
  const fix = { ...reported, atMs: Math.min(reported.atMs, nowMs) };
  const { lastFix, doubtedFix, nearestKm } = alarm.watch;
  const finding = reasonFrom(alarm, fix);
  const reason = finding && !isAnswered(alarm, finding, fix) ? finding : null;
  const changesRing = reason !== null && (alarm.state !== 'Ringing' || reason !== alarm.ringReason);
  const isRepeat =
    lastFix !== null &&
    Math.abs(fix.atMs - lastFix.atMs) < fixIntervalMs(alarm) / 2 &&
    haversineKm(lastFix, fix) <
      Math.max(NEWS.leastKm, kmToStation(alarm, fix) * NEWS.shareOfDistance);
  if (isRepeat && !changesRing && !doubtedFix) return alarm;

  const moved = withWatch(alarm, {
    lastFix: fix,
    doubtedFix: null,
    quietUntilMs: null,
    ...extendTrail(alarm, fix),
    ...((finding === 'near' || finding === 'roughlyNear') && {
      nearestKm: Math.min(nearestKm ?? Infinity, kmToStation(alarm, fix) + errorKm(fix)),
    }),
  });
  return reason ? ring(moved, reason, nowMs) : moved;
}

function doubt(alarm: Alarm, fix: Fix): Sighting {
  const { doubtedFix } = alarm.watch;
  return {
    alarm: withWatch(alarm, { doubtedFix: fix }),
    wantsFreshFix:
      !doubtedFix ||
      fix.atMs - doubtedFix.atMs > ASK_AGAIN_AFTER_MS ||
      (isInCircle(alarm, fix) && !isInCircle(alarm, doubtedFix)),
  };
}

function applyFix(alarm: Alarm, fix: Fix, nowMs: number): Sighting {
  // iOS marks a position as invalid with a negative accuracy.
  if (!hasPosition(fix) || fix.accuracyM < 0 || isOutdated(alarm, fix, nowMs)) return { alarm };
  if (fix.isMocked) return { alarm: believe(alarm, fix, nowMs) };

  const isInside = isInCircle(alarm, fix);
  const asleep = isInside ? sleepIfAtHome(alarm, nowMs) : alarm;
  if (asleep !== alarm) return { alarm: asleep };

  const { lastFix, doubtedFix } = alarm.watch;
  const isPossible = !lastFix || canFollow(lastFix, fix);
  const isSecondOpinion =
    doubtedFix !== null && fix.atMs > doubtedFix.atMs && canFollow(doubtedFix, fix);

  if (isPossible && !isSecondOpinion && isRiskyLeap(alarm, fix)) {
    // It may be the only glimpse of the station, so it rings while a second is sought.
    return doubt(isInside && isGood(fix) ? ringRoughly(alarm, nowMs) : alarm, fix);
  }
  if (errorKm(fix) <= USABLE_ERROR_KM) {
    // Masts misplace a phone now and then, so a rough fix rings only if another is close to it.
    const isLoneRough =
      !isGood(fix) && seemsNear(alarm, fix) && !(lastFix && haversineKm(lastFix, fix) <= LEAP_KM);
    const isConfirmed = isSecondOpinion && (isPossible || isGood(fix) || !isGood(doubtedFix));
    return (isPossible && !isLoneRough) || isConfirmed
      ? { alarm: believe(alarm, fix, nowMs) }
      : doubt(alarm, fix);
  }
  if (isInside) {
    return isPossible && isSecondOpinion ? { alarm: ringRoughly(alarm, nowMs) } : doubt(alarm, fix);
  }
  // A coarse fix helps only when it clears the circle and rules out more than the last one does.
  const earliestMs = (from: Fix) => from.atMs + fastestRunMs(leastKmToStation(alarm, from));
  const isHelpful =
    leastKmToStation(alarm, fix) > alarm.triggerKm &&
    (!lastFix || earliestMs(fix) > earliestMs(lastFix));
  return { alarm: isPossible && isHelpful ? believe(alarm, fix, nowMs) : alarm };
}

/** The system may hand over several at once, and any of them may be the one in the circle. */
export const applyFixes = (alarm: Alarm, fixes: readonly Fix[], nowMs: number) =>
  [...fixes]
    .sort((a, b) => a.atMs - b.atMs)
    .reduce<Sighting>((seen, fix) => ({ ...seen, ...applyFix(seen.alarm, fix, nowMs) }), { alarm });

/** A geofence event has no position and follows false fixes too, so the last fix must allow it. */
export function applyFenceEntry(alarm: Alarm, nowMs: number): Sighting {
  if (alarm.state !== 'Armed') return { alarm };
  const { lastFix } = alarm.watch;
  const asleep = sleepIfAtHome(alarm, nowMs);
  if (asleep !== alarm) return { alarm: asleep };
  const isCredible =
    !lastFix ||
    nowMs - lastFix.atMs >=
      Math.max(
        fastestRunMs(leastKmToStation(alarm, lastFix) - alarm.triggerKm),
        2 * DENSEST_INTERVAL_MS,
      );
  return { alarm: isCredible ? ringRoughly(alarm, nowMs) : alarm, wantsFreshFix: true };
}
