import { clamp } from '../clamp';
import { haversineKm, type Position } from '../geo';
import { HOUR_MS } from '../time';
import type { Alarm, Fix } from './alarm';

/** No train in India is allowed to run faster. */
const TOP_SPEED_KMH = 160;
/** The longest stretch that a train could hold that speed. */
const SPRINT_KM = 120;
/** Beyond it. The two together still beat the quickest timetables: 188 km in 100 min, 440 in 248. */
const LONG_RUN_SPEED_KMH = 100;

type Destination = Pick<Alarm, 'destLat' | 'destLng' | 'otherPosition'>;

/** The least time in which a train can cover a distance. */
export function fastestRunMs(distanceKm: number): number {
  const sprintKm = clamp(distanceKm, 0, SPRINT_KM);
  const restKm = Math.max(distanceKm - SPRINT_KM, 0);
  return Math.round((sprintKm / TOP_SPEED_KMH + restKm / LONG_RUN_SPEED_KMH) * HOUR_MS);
}

export const stationPositions = ({ destLat, destLng, otherPosition }: Destination): Position[] => [
  { lat: destLat, lng: destLng },
  ...(otherPosition ? [otherPosition] : []),
];

/** To whichever of the station's positions is nearer. */
export const kmToStation = (destination: Destination, from: Position) =>
  Math.min(...stationPositions(destination).map((station) => haversineKm(from, station)));

export const errorKm = (fix: Fix) => fix.accuracyM / 1000;

/** Gives the fix's error to the train. */
export const leastKmToStation = (destination: Destination, fix: Fix) =>
  Math.max(kmToStation(destination, fix) - errorKm(fix), 0);
