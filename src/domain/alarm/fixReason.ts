import { haversineKm } from '../geo';
import { keptWatchingAfter, TRIGGER_KMS, type Alarm, type Fix, type RingReason } from './alarm';
import { isPassingBy } from './approach';
import { errorKm, isInCircle, kmToStation, leastKmToStation } from './reach';

/** A fix with a larger error comes from a mast, or from an approximate grant. */
const GOOD_ERROR_KM = 1;
/** Coming this close rings a snoozed alarm at once. */
const AT_STATION_KM = 1;
/** Covers a long platform, and a station whose surveyed position is a little off. */
const THROUGH_STATION_KM = 2;
/** A phone that has drawn away by this much is not just rounding a curve. */
const DRAWN_AWAY_KM = 1;
/** The station lies between two fixes when going by way of it is at most this much longer. */
const PASSED_DETOUR = 1.15;

export const isGood = (fix: Fix) => errorKm(fix) <= GOOD_ERROR_KM;

/** A rough fix just outside the smallest circle may have been taken at the platform. */
export const seemsNear = (alarm: Alarm, fix: Fix) =>
  isInCircle(alarm, fix) || (!isGood(fix) && leastKmToStation(alarm, fix) <= TRIGGER_KMS[0]);

function liesBetween(alarm: Alarm, from: Fix, to: Fix): boolean {
  const [beforeKm, afterKm] = [kmToStation(alarm, from), kmToStation(alarm, to)];
  const apartKm = haversineKm(from, to);
  return (
    leastKmToStation(alarm, to) > AT_STATION_KM &&
    apartKm >= Math.max((beforeKm + afterKm) / PASSED_DETOUR, beforeKm + afterKm / 2)
  );
}

function hasPassed(alarm: Alarm, fix: Fix): boolean {
  const { lastFix, nearestKm } = alarm.watch;
  // The jump from a simulated ride back to the true position passes nothing.
  if (!lastFix || (lastFix.isMocked && !fix.isMocked)) return false;
  if (liesBetween(alarm, lastFix, fix)) return true;
  const leastKm = leastKmToStation(alarm, fix);
  const isNearer = kmToStation(alarm, fix) + errorKm(fix) < leastKmToStation(alarm, lastFix);
  if (alarm.ringReason === 'passed' && !isNearer) return leastKm > AT_STATION_KM;
  if (nearestKm === null) return false;
  // A winding line can dip in and out at the edge of a wide circle.
  const leftAtKm =
    nearestKm <= THROUGH_STATION_KM ? nearestKm : Math.max(alarm.triggerKm, 1.5 * nearestKm);
  return leastKm > leftAtKm + DRAWN_AWAY_KM;
}

/** What a believed fix says about the stop; null while it is still far. */
export function reasonFrom(alarm: Alarm, fix: Fix): RingReason | null {
  const isNear = seemsNear(alarm, fix);
  if (isPassingBy(alarm, fix)) return isNear ? 'passingBy' : null;
  if (hasPassed(alarm, fix)) return 'passed';
  if (!isNear) return null;
  return isGood(fix) || fix.isMocked || alarm.ringReason === 'near' ? 'near' : 'roughlyNear';
}

/** Whether the traveller has already put this off, with Snooze or "Keep watching". */
export function isAnswered(alarm: Alarm, reason: RingReason, fix: Fix): boolean {
  const isAtStation = (at: Fix | null) => at !== null && kmToStation(alarm, at) <= AT_STATION_KM;
  if (isAtStation(fix) && !isAtStation(alarm.watch.lastFix)) return false;
  if (alarm.state === 'Snoozed') return reason !== 'passed' || alarm.ringReason === 'passed';
  if (alarm.state !== 'Armed') return false;
  if (reason === 'passingBy') return keptWatchingAfter(alarm, reason);
  // After "may have passed", the phone has to leave the circle or reach the station.
  const { lastFix } = alarm.watch;
  return keptWatchingAfter(alarm, 'passed') && lastFix !== null && seemsNear(alarm, lastFix);
}
