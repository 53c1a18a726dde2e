import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { Alarm, Fix, Watch } from './alarm';
import { kmToStation } from './reach';

const TRAIL_STEP_MS = 20 * MINUTE_MS;
/** Long enough to take in a halt or two. */
const PACE_WINDOW_MS = HOUR_MS;
const PACE_MIN_SPAN_MS = 5 * MINUTE_MS;
/** More than an errand across town. */
const JOURNEY_MIN_KM = 25;
/** Below this the phone is not on a moving train, and its pace says nothing. */
export const RIDING_KMH = 15;

export function extendTrail(alarm: Alarm, fix: Fix): Watch['trail'] {
  const { trail } = alarm.watch;
  const lastAtMs = trail.at(-1)?.[0] ?? -Infinity;
  if (Math.abs(fix.atMs - lastAtMs) < TRAIL_STEP_MS) return trail;
  const lastDay = trail.filter(([atMs]) => atMs < fix.atMs && fix.atMs - atMs <= DAY_MS);
  return [...lastDay, [fix.atMs, Number(kmToStation(alarm, fix).toFixed(1))]];
}

/** How fast the phone has lately been nearing the station; negative when it draws away. */
export function closingSpeedKmh(alarm: Alarm): number | null {
  const { lastFix, trail } = alarm.watch;
  if (!lastFix) return null;
  const start = trail.findLast(([atMs]) => lastFix.atMs - atMs >= PACE_WINDOW_MS) ?? trail[0];
  if (!start || lastFix.atMs - start[0] < PACE_MIN_SPAN_MS) return null;
  return ((start[1] - kmToStation(alarm, lastFix)) * HOUR_MS) / (lastFix.atMs - start[0]);
}

/** In either direction, because a line can lead away from its destination for hours. */
export function hasTravelled(alarm: Alarm): boolean {
  const { lastFix, trail } = alarm.watch;
  if (!lastFix) return false;
  const distancesKm = [...trail.map(([, km]) => km), kmToStation(alarm, lastFix)];
  return Math.max(...distancesKm) - Math.min(...distancesKm) >= JOURNEY_MIN_KM;
}

/** Whether the phone was on its way when last seen, and not waiting at home or on a platform. */
export const isUnderWay = (alarm: Alarm) =>
  hasTravelled(alarm) ||
  Math.max(alarm.watch.lastFix?.speedKmh ?? 0, closingSpeedKmh(alarm) ?? 0) >= RIDING_KMH;
