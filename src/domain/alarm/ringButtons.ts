import { MINUTE_MS } from '../time';
import { usesLocation, type Alarm, type RingReason } from './alarm';
import { earliestArrival } from './arrival';
import { secondRingAtMs, SNOOZE_MS } from './clock';
import type { RingButton } from './decide';
import { fastestRunMs, leastKmToStation } from './reach';
import { lacksFix } from './sampling';

/** Less sleep than this is not worth the risk of a train that suddenly runs at top speed. */
const WORTH_SLEEPING_MS = 20 * MINUTE_MS;
/** Nearer to the circle than this, it is time to get ready anyway. */
const CLEAR_OF_CIRCLE_KM = 5;

const GET_UP: RingButton[] = ['dismiss', 'snooze'];
const SLEEP_ON: RingButton[] = ['keepWatching', ...GET_UP];
/** For news that needs the traveller up, but may be mistaken. */
const GET_UP_OR_WATCH: RingButton[] = [...GET_UP, 'keepWatching'];

function isSeenFarOff(alarm: Alarm, nowMs: number): boolean {
  const { lastFix, doubtedFix } = alarm.watch;
  if (!lastFix || doubtedFix || lacksFix(alarm, nowMs)) return false;
  const spareKm = leastKmToStation(alarm, lastFix) - alarm.triggerKm - CLEAR_OF_CIRCLE_KM;
  return lastFix.atMs + fastestRunMs(spareKm) > nowMs;
}

/** Offered once for each sighting of the train, so a loss of location brings two rings at most. */
const isLikelyFarOff = (alarm: Alarm, nowMs: number) =>
  alarm.watch.quietUntilMs === null &&
  earliestArrival(alarm).slackMs >= WORTH_SLEEPING_MS &&
  secondRingAtMs(alarm) - nowMs > SNOOZE_MS;

/** A ring's buttons, the main one first. It invites more sleep only if it will ring again in time. */
export function ringButtons(
  alarm: Alarm,
  nowMs: number,
  reason: RingReason = alarm.ringReason ?? 'time',
): RingButton[] {
  switch (reason) {
    case 'time':
      return isSeenFarOff(alarm, nowMs) || isLikelyFarOff(alarm, nowMs) ? SLEEP_ON : GET_UP;
    case 'roughlyNear':
    case 'reportedNear':
    case 'reportedAt':
    case 'reportedPassed':
      return isSeenFarOff(alarm, nowMs) ? SLEEP_ON : GET_UP;
    case 'passingBy':
      return lacksFix(alarm, nowMs) ? GET_UP_OR_WATCH : SLEEP_ON;
    case 'near':
      return GET_UP;
    default:
      return usesLocation(alarm) ? GET_UP_OR_WATCH : GET_UP;
  }
}
