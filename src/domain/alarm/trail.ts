import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { Alarm, Fix, Watch } from './alarm';
import { oncePerAlarm } from './oncePerAlarm';
import { errorKm, kmToStation, TOP_SPEED_KMH } from './reach';

const TRAIL = { stepMs: 20 * MINUTE_MS, points: DAY_MS / (20 * MINUTE_MS) };
const RECENT = { stepMs: 30 * SECOND_MS, points: 3 };
/** Long enough to take in a halt or two. */
const PACE_WINDOW_MS = HOUR_MS;
const PACE_MIN_SPAN_MS = 5 * MINUTE_MS;
const SPEED_MIN_SPAN_MS = 10 * SECOND_MS;
/** More than an errand across town. */
const JOURNEY_MIN_KM = 25;
/** Fixes taken in one building lie closer together than this. */
export const ONE_PLACE_KM = 3;
/** Below this the phone is not on a moving train, and its pace says nothing. */
export const RIDING_KMH = 15;

type Point = Watch['trail'][number];

const speedKmh = ([fromMs, fromKm]: Point, [toMs, toKm]: Point) =>
  ((fromKm - toKm) * HOUR_MS) / (toMs - fromMs);

const pointOf = (alarm: Alarm, fix: Fix): Point => [
  fix.atMs,
  Math.round(kmToStation(alarm, fix) * 100) / 100,
];

export function extendTrail(alarm: Alarm, fix: Fix): Pick<Watch, 'trail' | 'recent'> {
  function extend(points: Point[], limits: typeof TRAIL) {
    if (Math.abs(fix.atMs - (points.at(-1)?.[0] ?? -Infinity)) < limits.stepMs) return points;
    const lastDay = points.filter(([atMs]) => atMs < fix.atMs && fix.atMs - atMs <= DAY_MS);
    return [...lastDay, pointOf(alarm, fix)].slice(-limits.points);
  }
  return { trail: extend(alarm.watch.trail, TRAIL), recent: extend(alarm.watch.recent, RECENT) };
}

/** How fast the phone has neared the station in the last hour; negative when it draws away. */
export function closingSpeedKmh(alarm: Alarm): number | null {
  const { lastFix, trail } = alarm.watch;
  if (!lastFix) return null;
  const start = trail.findLast(([atMs]) => lastFix.atMs - atMs >= PACE_WINDOW_MS) ?? trail[0];
  if (!start || lastFix.atMs - start[0] < PACE_MIN_SPAN_MS) return null;
  return speedKmh(start, pointOf(alarm, lastFix));
}

/** The same over the last few fixes. Zero when their error could account for it. */
export function recentClosingKmh(alarm: Alarm): number {
  const { lastFix, recent } = alarm.watch;
  const [start] = recent;
  if (!lastFix || !start || lastFix.atMs - start[0] < SPEED_MIN_SPAN_MS) return 0;
  const end = pointOf(alarm, lastFix);
  return Math.abs(start[1] - end[1]) > 2 * errorKm(lastFix) ? speedKmh(start, end) : 0;
}

/** The receiver's own figure or that of the last few fixes, whichever is more. */
export const presentSpeedKmh = (alarm: Alarm) =>
  Math.min(
    Math.max(alarm.watch.lastFix?.speedKmh ?? 0, Math.abs(recentClosingKmh(alarm))),
    TOP_SPEED_KMH,
  );

/** The fastest that the phone has been seen to travel. */
export const bestSpeedKmh = (alarm: Alarm) =>
  alarm.watch.trail.reduce((best, point, index, trail) => {
    const previous = trail[index - 1];
    return previous ? Math.max(best, Math.abs(speedKmh(previous, point))) : best;
  }, presentSpeedKmh(alarm));

/** In either direction, because a line can lead away from its destination for hours. */
const travelledKm = oncePerAlarm((alarm) => {
  const { lastFix, trail } = alarm.watch;
  if (!lastFix) return 0;
  const distancesKm = [...trail.map(([, km]) => km), kmToStation(alarm, lastFix)];
  return Math.max(...distancesKm) - Math.min(...distancesKm);
});

const wasSeenForAnHour = ({ watch: { lastFix, trail } }: Alarm) =>
  lastFix !== null && lastFix.atMs - (trail[0]?.[0] ?? Infinity) >= PACE_WINDOW_MS;

export const hasTravelled = (alarm: Alarm) => travelledKm(alarm) >= JOURNEY_MIN_KM;

/** Whether enough of the ride has been seen to say what kind of train it is. */
export const isPaceKnown = (alarm: Alarm) => wasSeenForAnHour(alarm) && hasTravelled(alarm);

/** Whether the phone was on its way when last seen. */
export const isUnderWay = (alarm: Alarm) =>
  hasTravelled(alarm) ||
  Math.max(presentSpeedKmh(alarm), closingSpeedKmh(alarm) ?? 0) >= RIDING_KMH;

/** At home or on a platform. A phone seen only briefly is neither waiting nor under way. */
export const isWaiting = (alarm: Alarm) =>
  wasSeenForAnHour(alarm) && travelledKm(alarm) < ONE_PLACE_KM && !isUnderWay(alarm);
