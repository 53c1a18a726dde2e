import type { BetweenSearch } from '../records/between';
import { DAY_MIN } from '../time';
import { dayNumber, startsOnDay } from './calendar';
import { endsOf, type End, type Ends } from './ends';
import type { Timetable } from './file';
import { dayOffsetOf, timetabledTrain, type DatedRide, type TimetabledTrain } from './ride';
import { tripsCallingAt } from './stations';
import { haltsOf, tripAt, type Halt } from './trips';

export type { TimetabledTrain };

/**
 * Each call at one station with the next call at the other, as a train can call at either twice.
 * The earlier arrival comes first, and then the later boarding.
 */
function haltPairs(halts: readonly Halt[], fromStation: number, toStation: number) {
  const pairs: { from: Halt; to: Halt }[] = [];
  let to: Halt | undefined;
  for (let index = halts.length - 1; index >= 0; index--) {
    const halt = halts[index]!;
    if (halt.station === toStation) to = halt;
    else if (to && halt.station === fromStation) pairs.push({ from: halt, to });
  }
  return pairs.sort((a, b) => a.to.arrivalMin - b.to.arrivalMin);
}

/** For the most wanted two stations that the train joins. */
function preferredHaltPairs(halts: readonly Halt[], ends: Ends) {
  const stations = halts.map(({ station }) => station);
  const calledAt = (end: End) => end.filter((station) => stations.includes(station));
  for (const fromStation of calledAt(ends.from)) {
    for (const toStation of calledAt(ends.to)) {
      const pairs = haltPairs(halts, fromStation, toStation);
      if (pairs.length > 0) return pairs;
    }
  }
  return [];
}

/** The rides with no change that leave on a day, one for each run, in order of departure. */
export function directRides(timetable: Timetable, ends: Ends, day: number): DatedRide[] {
  const tripsAt = (end: End) =>
    new Set(end.flatMap((station) => tripsCallingAt(timetable, station)));
  const arriving = tripsAt(ends.to);
  const rides = [...tripsAt(ends.from)].flatMap((index) => {
    if (!arriving.has(index)) return [];
    const trip = tripAt(timetable, index);
    return preferredHaltPairs(haltsOf(timetable, trip), ends)
      .map(({ from, to }) => ({ trip, from, to, startDay: day - dayOffsetOf(from.departureMin) }))
      .filter((ride, _, all) => ride === all.find(({ startDay }) => startDay === ride.startDay))
      .filter(({ startDay }) => startsOnDay(trip.calendar, startDay));
  });
  const leavesMin = ({ from }: DatedRide) => from.departureMin % DAY_MIN;
  const takesMin = ({ from, to }: DatedRide) => to.arrivalMin - from.departureMin;
  return rides.sort((a, b) => leavesMin(a) - leavesMin(b) || takesMin(a) - takesMin(b));
}

/** Like the provider's list, it covers the other main stations of each end's city. */
export function timetableBetween(
  timetable: Timetable,
  { from, to, date }: BetweenSearch,
): { trains: TimetabledTrain[] } | null {
  const ends = endsOf(timetable, from, to);
  if (!ends) return null;
  const rides = directRides(timetable, ends, dayNumber(date));
  return { trains: rides.map((ride) => timetabledTrain(timetable, ride)) };
}
