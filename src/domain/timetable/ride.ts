import type { TrainSummary } from '../records/train';
import { shiftRunDays } from '../runDays';
import { DAY_MIN } from '../time';
import { areTimesOlder, dateOfDay, runDaysOf } from './calendar';
import type { Timetable } from './file';
import { stationAt } from './stations';
import { trainNameOf, trainNumberOf, type Halt, type Trip } from './trips';

/** The part of a trip between two of its halts. */
export interface Ride {
  trip: Trip;
  from: Halt;
  to: Halt;
}

/** A ride on the run that leaves its origin on `startDay`. */
export interface DatedRide extends Ride {
  startDay: number;
}

export interface TimetabledTrain extends TrainSummary {
  startDate: string;
  isOlder: boolean;
}

/** The midnights that a run has passed by this minute of it. */
export const dayOffsetOf = (runMin: number) => Math.floor(runMin / DAY_MIN);

const twoDigits = (value: number) => (value < 10 ? `0${value}` : value);

export const clockOf = (runMin: number) =>
  `${twoDigits(Math.floor(runMin / 60) % 24)}:${twoDigits(runMin % 60)}`;

export function summaryOf(timetable: Timetable, { trip, from, to }: Ride): TrainSummary {
  const boarding = stationAt(timetable, from.station);
  const alighting = stationAt(timetable, to.station);
  return {
    number: trainNumberOf(timetable, trip),
    name: trainNameOf(timetable, trip),
    type: trip.type,
    fromCode: boarding.code,
    fromName: boarding.name,
    toCode: alighting.code,
    toName: alighting.name,
    departs: clockOf(from.departureMin),
    arrives: clockOf(to.arrivalMin),
    durationMin: to.arrivalMin - from.departureMin,
    distanceKm: to.km - from.km,
    runDays: shiftRunDays(runDaysOf(trip.calendar), dayOffsetOf(from.departureMin)),
    classes: null,
  };
}

export const timetabledTrain = (timetable: Timetable, ride: DatedRide): TimetabledTrain => ({
  ...summaryOf(timetable, ride),
  startDate: dateOfDay(ride.startDay),
  isOlder: areTimesOlder(ride.trip.calendar, ride.startDay),
});
