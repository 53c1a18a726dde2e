import type { Position } from '../geo';
import type { LiveStatus } from '../records/live';
import type { PathPoint } from '../records/schedule';
import { MINUTE_MS, SECOND_MS } from '../time';
import { projectOnPath } from '../run/path';
import { approximately, averageKmh, TOP_SPEED_KMH, type Sighting, type Speed } from './speed';

export interface PhoneFix extends Position {
  atMs: number;
  accuracyM: number | null;
  speedKmh: number | null;
}

export interface RideReading extends Position, Sighting {
  speed: Speed | null;
  /** Kept until the train is clear of the place. Unless its start was seen, it may be older. */
  standstill: { sinceMs: number; km: number; isStartSeen: boolean } | null;
}

/** What the phone's own fixes say of a traveller who claims to be on the train. */
export type Ride = { trail: Sighting[] } & (
  | { status: 'searching' | 'weakSignal' | 'noPath' | 'wrongWay' }
  | { status: 'offRoute'; offsetKm: number }
  | { status: 'onRoute'; reading: RideReading }
);

export const NEW_RIDE: Ride = { status: 'searching', trail: [] };

const WORST_ACCURACY_M = 1500;
const TRAIL_MS = 3 * MINUTE_MS;
const SHORTEST_SPAN_MS = 20 * SECOND_MS;
/** A fix can wander this far, beyond its stated accuracy, with the train standing still. */
const WANDER_KM = 1;
const WALKING_PACE_KMH = 10;

function speedOf(fix: PhoneFix, since: Sighting | undefined, now: Sighting): Speed | null {
  if (fix.speedKmh) return { kmh: Math.round(fix.speedKmh), isApproximate: false };
  // Android says 0 for "not measured" too, so the trail has to confirm a standstill.
  if (!since || now.atMs - since.atMs < SHORTEST_SPAN_MS) return null;
  return approximately(Math.max(0, averageKmh(since, now)));
}

const isMoving = (speed: Speed | null) => (speed?.kmh ?? 0) > WALKING_PACE_KMH;

function standstillOf(ride: Ride, now: Sighting, speed: Speed | null): RideReading['standstill'] {
  const last = ride.status === 'onRoute' ? ride.reading : null;
  const goneKm = Math.abs(now.km - (last?.standstill?.km ?? Infinity));
  if (isMoving(speed)) return (goneKm <= 2 * WANDER_KM && last?.standstill) || null;
  const wasMoving = last !== null && isMoving(last.speed);
  if (last && !wasMoving && goneKm <= WANDER_KM) return last.standstill;
  const isStartSeen = wasMoving && now.atMs - last.atMs <= TRAIL_MS;
  return { sinceMs: now.atMs, km: now.km, isStartSeen };
}

/** `reportedKm`, where the provider last saw the train, picks the pass of a doubled track after a gap. */
export function withFix(
  ride: Ride,
  fix: PhoneFix,
  path: PathPoint[],
  reportedKm: number | null = null,
): Ride {
  const recent = ride.trail.filter(({ atMs }) => atMs < fix.atMs && fix.atMs - atMs <= TRAIL_MS);
  if ((fix.accuracyM ?? 0) > WORST_ACCURACY_M) {
    return recent.length > 0 ? ride : { status: 'weakSignal', trail: ride.trail };
  }

  const seenKms = ride.trail
    .map(({ km }) => km)
    .concat(recent.length > 0 ? [] : (reportedKm ?? []));
  const place = projectOnPath(path, fix, seenKms.length > 0 ? Math.max(...seenKms) : null);
  if (!place) return { status: 'noPath', trail: [] };
  if (!place.isOnRoute) return { status: 'offRoute', offsetKm: place.offsetKm, trail: ride.trail };

  const now = { atMs: fix.atMs, km: place.km };
  const slackKm = WANDER_KM + (fix.accuracyM ?? 0) / 1000;
  const isJump = (from: Sighting) =>
    Math.abs(now.km - from.km) > slackKm && Math.abs(averageKmh(from, now)) > TOP_SPEED_KMH;
  const before = recent.some(isJump) ? [] : recent;
  const trail = [...before, now];
  if (before[0] && before[0].km - now.km > slackKm) return { status: 'wrongWay', trail };

  const speed = speedOf(
    fix,
    before.findLast(({ atMs }) => now.atMs - atMs >= MINUTE_MS) ?? before[0],
    now,
  );
  const standstill = standstillOf(ride, now, speed);
  return {
    status: 'onRoute',
    trail,
    reading: { ...now, lat: fix.lat, lng: fix.lng, speed, standstill },
  };
}

/** The phone's reading, unless its fixes have stopped and the provider has seen the train since. */
export function leadingReading(ride: Ride | null, report: LiveStatus | null): RideReading | null {
  if (ride?.status !== 'onRoute') return null;
  const reportedMs = report?.isTracked && report.updatedAt ? Date.parse(report.updatedAt) : 0;
  return reportedMs - ride.reading.atMs > TRAIL_MS ? null : ride.reading;
}

export const readingSpeed = ({ speed, atMs }: RideReading, nowMs: number) =>
  nowMs - atMs > TRAIL_MS ? null : speed;
