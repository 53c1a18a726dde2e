import { DAY_MIN } from '../time';
import { directRides } from '../timetable/between';
import { startsOnDay } from '../timetable/calendar';
import type { End, Ends } from '../timetable/ends';
import type { ChangeTimes } from './changeTimes';
import type { Network } from './network';

/** What one search holds fixed. Its minutes count from the midnight that begins `day`. */
export interface Context {
  network: Network;
  day: number;
  change: ChangeTimes;
}

/** A halt of the run that leaves its origin `runDay` days after the search's day. */
export interface Call {
  halt: number;
  runDay: number;
}

/** A ride on one run, from `halt` to `toHalt`. */
export interface Stretch extends Call {
  toHalt: number;
}

export const departsMin = ({ departureMins }: Network, { halt, runDay }: Call) =>
  runDay * DAY_MIN + departureMins[halt]!;

export const arrivesMin = ({ arrivalMins }: Network, { halt, runDay }: Call) =>
  runDay * DAY_MIN + arrivalMins[halt]!;

export const endsMin = (network: Network, { toHalt, runDay }: Stretch) =>
  arrivesMin(network, { halt: toHalt, runDay });

/** One past the last halt of this halt's trip. */
export const endOfTrip = ({ firstHalts, haltTrips }: Network, halt: number) =>
  firstHalts[haltTrips[halt]! + 1]!;

/** Each of the two trains in a change brings half the time that its kind needs. */
export const marginMin = ({ network, change }: Context, halt: number) =>
  (network.isLocal[network.haltTrips[halt]!] ? change.localMin : change.longDistanceMin) / 2;

/** The first run that leaves a halt from `fromMin` and before `untilMin`, or null. */
export function nextRunDay(context: Context, halt: number, fromMin: number, untilMin: number) {
  const { departureMins, calendars, haltTrips } = context.network;
  const leavesMin = departureMins[halt]!;
  let runDay = Math.ceil((fromMin - leavesMin) / DAY_MIN) | 0;
  for (; runDay * DAY_MIN + leavesMin < untilMin; runDay++) {
    if (startsOnDay(calendars[haltTrips[halt]!]!, context.day + runDay)) return runDay;
  }
  return null;
}

/** The halts at a station whose time of day falls from `fromMin` to before `untilMin`, each once. */
export function haltsLeaving(network: Network, station: number, fromMin: number, untilMin: number) {
  const { departures, firstDepartures, departureMins, haltTrips } = network;
  const [first, end] = [firstDepartures[station]!, firstDepartures[station + 1]!];
  let midnightMin = fromMin - (fromMin % DAY_MIN);

  let place = first;
  for (let high = end; place < high;) {
    const middle = (place + high) >> 1;
    if (midnightMin + (departureMins[departures[middle]!]! % DAY_MIN) < fromMin) place = middle + 1;
    else high = middle;
  }

  const halts: number[] = [];
  for (let left = end - first; left > 0; left--, place++) {
    if (place === end) {
      place = first;
      midnightMin += DAY_MIN;
    }
    const halt = departures[place]!;
    if (midnightMin + (departureMins[halt]! % DAY_MIN) >= untilMin) break;
    const goesOn = haltTrips[halt + 1] === haltTrips[halt];
    if (goesOn) halts.push(halt);
  }
  return halts;
}

/** A train that calls at several of an end's stations is taken at the most wanted of them. */
export function haltsAtEnd(network: Network, end: End, use: 'board' | 'alight'): number[] {
  const { departures, firstDepartures, haltTrips } = network;
  const onwards = use === 'board' ? 1 : -1;
  const stationByTrip = new Map<number, number>();
  const halts: number[] = [];
  for (const station of end) {
    for (let place = firstDepartures[station]!; place < firstDepartures[station + 1]!; place++) {
      const halt = departures[place]!;
      const trip = haltTrips[halt]!;
      if (haltTrips[halt + onwards] !== trip) continue;
      if ((stationByTrip.get(trip) ?? station) !== station) continue;
      stationByTrip.set(trip, station);
      halts.push(halt);
    }
  }
  return halts;
}

/** The rides with no change that leave on the search's day, from `fromMin` on. */
export const directTrains = ({ network, day }: Context, ends: Ends, fromMin: number) =>
  directRides(network.timetable, ends, day).filter(
    ({ trip, from, startDay }) =>
      from.departureMin % DAY_MIN >= fromMin &&
      startsOnDay(network.calendars[trip.index]!, startDay),
  );

/** The trains that leave an end on the search's day, from `fromMin` on. */
export function firstTrains(context: Context, end: End, fromMin: number): Call[] {
  return haltsAtEnd(context.network, end, 'board').flatMap((halt) => {
    const runDay = nextRunDay(context, halt, fromMin, DAY_MIN);
    return runDay === null ? [] : { halt, runDay };
  });
}
