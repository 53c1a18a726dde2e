import { clamp } from '../clamp';
import { hasPosition, haversineKm, type Position } from '../geo';
import { HOUR_MS } from '../time';
import type { Alarm, Fix } from './alarm';

/** No train in India is allowed to run faster. */
export const TOP_SPEED_KMH = 160;
/** The longest stretch that a train could hold its top speed. */
export const SPRINT_KM = 120;
/** Beyond it. The two together still beat the quickest timetables: 188 km in 100 min, 440 in 248. */
const LONG_RUN_SPEED_KMH = 100;
/** A straight line is about this share of the track, on a route that winds more than most. */
const DIRECT_SHARE = 0.8;

type Destination = Pick<Alarm, 'destLat' | 'destLng' | 'otherPosition'>;

export function runMs(directKm: number, sprintKmh: number, longRunKmh: number): number {
  const sprintKm = clamp(directKm, 0, SPRINT_KM);
  const restKm = Math.max(directKm - SPRINT_KM, 0);
  return Math.round((sprintKm / sprintKmh + restKm / longRunKmh) * HOUR_MS);
}

/** The least time in which a train can cover a distance, measured in a straight line. */
export const fastestRunMs = (directKm: number) =>
  runMs(directKm, TOP_SPEED_KMH, LONG_RUN_SPEED_KMH);

/** The straight line that `trackKm` of track spans: measured if both ends have a position. */
export const directKmOf = (trackKm: number, from?: Position | null, to?: Position | null) =>
  from && to ? Math.min(haversineKm(from, to), trackKm) : trackKm * DIRECT_SHARE;

export const stationPositions = ({ destLat, destLng, otherPosition }: Destination): Position[] =>
  [{ lat: destLat, lng: destLng }, ...(otherPosition ? [otherPosition] : [])].filter(hasPosition);

/** To whichever of the station's positions is nearer. */
export const kmToStation = (destination: Destination, from: Position) =>
  Math.min(...stationPositions(destination).map((station) => haversineKm(from, station)));

export const isInCircle = (alarm: Alarm, fix: Fix) => kmToStation(alarm, fix) <= alarm.triggerKm;

export const errorKm = (fix: Fix) => fix.accuracyM / 1000;

/** Gives the fix's error to the train. */
export const leastKmToStation = (destination: Destination, fix: Fix) =>
  Math.max(kmToStation(destination, fix) - errorKm(fix), 0);
