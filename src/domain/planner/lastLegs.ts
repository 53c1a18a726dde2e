import type { End } from '../timetable/ends';
import { stationCount } from '../timetable/stations';
import { haltsAtEnd, marginMin, type Context } from './departures';

/** Later than any minute of a search. */
export const NEVER = 1e6;

interface LastLeg {
  halt: number;
  toHalt: number;
  marginMin: number;
  rideMin: number;
}

/** The rides that end at the destination, on any day, by the station that they leave. */
export function lastLegsTo(context: Context, destination: End) {
  const { network } = context;
  const { firstHalts, haltTrips, haltStations, arrivalMins, departureMins, crossings } = network;
  const count = stationCount(network.timetable);
  const byStation = new Array<LastLeg[] | undefined>(count).fill(undefined);
  /** No traveller at a station can be at the destination sooner than this with one more train. */
  const leastMins = new Float64Array(count).fill(NEVER);
  const served: number[] = [];

  for (const toHalt of haltsAtEnd(network, destination, 'alight')) {
    const margin = marginMin(context, toHalt);
    for (let halt = firstHalts[haltTrips[toHalt]!]!; halt < toHalt; halt++) {
      const station = haltStations[halt]!;
      const rideMin = arrivalMins[toHalt]! - departureMins[halt]!;
      if (!byStation[station]) served.push(station);
      (byStation[station] ??= []).push({ halt, toHalt, marginMin: margin, rideMin });
      if (margin + rideMin < leastMins[station]!) leastMins[station] = margin + rideMin;
    }
  }
  for (const from of served) {
    for (const { station, allowedMin } of crossings[from] ?? []) {
      leastMins[station] = Math.min(leastMins[station]!, leastMins[from]! + allowedMin);
    }
  }
  return { byStation, leastMins };
}
