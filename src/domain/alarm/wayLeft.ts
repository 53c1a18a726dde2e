import type { Alarm } from './alarm';
import { estimateAlarm } from './estimate';
import { isBlind } from './plan';
import { kmToStation } from './reach';

/** From the furthest that the phone has been from the station; null before the first fix. */
export function wayCovered(alarm: Alarm) {
  const { lastFix, trail } = alarm.watch;
  if (!lastFix) return null;
  const leftKm = kmToStation(alarm, lastFix);
  const wholeKm = Math.max(leftKm, alarm.triggerKm, ...trail.map(([, km]) => km));
  return { leftKm, fraction: 1 - leftKm / wholeKm };
}

/** What is left once it rings. Null unless a fresh fix inside the circle vouches for it. */
export function lastStretch(alarm: Alarm, nowMs: number) {
  const { distanceKm, leadMin } = estimateAlarm(alarm, nowMs);
  if (alarm.ringReason !== 'near' || distanceKm === null || isBlind(alarm, nowMs)) return null;
  return {
    km: distanceKm,
    minutes: Math.max(Math.round((leadMin * distanceKm) / alarm.triggerKm), 1),
  };
}
