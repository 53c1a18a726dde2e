import { haversineKm } from '../geo';
import { CITY_STATIONS } from '../timetable/cities';
import type { Timetable } from '../timetable/file';
import { stationAt, stationCount, stationIndex } from '../timetable/stations';
import type { Steps } from './steps';

/** A way from one station to another without a train. Its time comes on top of the time to change. */
export interface Crossing {
  /** In a straight line. */
  distanceKm: number;
  allowedMin: number;
}

/** By the station that they leave. Each can be made both ways. */
export type Crossings = ((Crossing & { station: number })[] | undefined)[];

export const WALK_KM = 0.8;
const WALK_MIN = 15;
/** Finding a taxi and then the platform, and 15 km/h in a straight line through traffic. */
const ROAD = { fixedMin: 30, minPerKm: 4 };
const ROUNDING_MIN = 5;

const allowedMinFor = (km: number) =>
  km <= WALK_KM
    ? WALK_MIN
    : Math.ceil((ROAD.fixedMin + km * ROAD.minPerKm) / ROUNDING_MIN) * ROUNDING_MIN;

export function crossingBetween(crossings: Crossings, from: number, to: number): Crossing | null {
  const found = crossings[from]?.find(({ station }) => station === to);
  return found ? { distanceKm: found.distanceKm, allowedMin: found.allowedMin } : null;
}

export function* crossingsOf(timetable: Timetable): Steps<Crossings> {
  const crossings: Crossings = new Array(stationCount(timetable)).fill(undefined);

  function join(stations: readonly number[]) {
    for (const from of stations) {
      for (const to of stations) {
        const [here, there] = [from, to].map((station) => stationAt(timetable, station).position);
        if (from === to || !here || !there || crossingBetween(crossings, from, to)) continue;
        const km = haversineKm(here, there);
        const distanceKm = Math.max(0.1, Math.round(km * 10) / 10);
        (crossings[from] ??= []).push({ station: to, distanceKm, allowedMin: allowedMinFor(km) });
      }
    }
  }

  for (const codes of CITY_STATIONS) {
    join(codes.flatMap((code) => stationIndex(timetable, code) ?? []));
    yield;
  }
  const { walks } = timetable.sections;
  for (let index = 0; index < walks.length; index += 2) join([walks[index]!, walks[index + 1]!]);
  return crossings;
}
