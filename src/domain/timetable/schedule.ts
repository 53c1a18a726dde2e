import type { Schedule, ScheduleStop } from '../records/schedule';
import { mayRunOn } from '../runDays';
import {
  areTimesOlder,
  dateOfDay,
  dayNumber,
  hasEnded,
  isInForce,
  isInSeason,
  startsOnDay,
} from './calendar';
import type { Timetable } from './file';
import { pathOf } from './path';
import { clockOf, dayOffsetOf, summaryOf } from './ride';
import { stationAt } from './stations';
import { haltsOf, isSpecialNumber, tripsOf, type Halt, type Trip } from './trips';

/** Where a train's times come from. */
export interface TimetableNote {
  /** Of the edition that gave them, as `YYYY-MM`. */
  month: string;
  /** They were published for earlier dates, or for the other season. */
  isOlder: boolean;
}

/** The trip that starts that day, or else the one that describes the train best. */
function tripFor(timetable: Timetable, trainNumber: string, day: number): Trip | undefined {
  const trips = tripsOf(timetable, trainNumber).sort(
    (a, b) => a.calendar.firstDay - b.calendar.firstDay,
  );
  const remaining = trips.filter(({ calendar }) => !hasEnded(calendar, day));
  return (
    remaining.find(({ calendar }) => startsOnDay(calendar, day)) ??
    remaining.find(({ calendar }) => isInForce(calendar, day)) ??
    remaining.find(({ calendar }) => isInSeason(calendar, day)) ??
    remaining[0] ??
    (isSpecialNumber(trainNumber) ? undefined : trips.at(-1))
  );
}

function stopsOf(timetable: Timetable, halts: readonly Halt[]): ScheduleStop[] {
  return halts.map((halt, index) => {
    const { code, name } = stationAt(timetable, halt.station);
    return {
      seq: index + 1,
      stationCode: code,
      stationName: name,
      schArr: index === 0 ? null : clockOf(halt.arrivalMin),
      schDep: index === halts.length - 1 ? null : clockOf(halt.departureMin),
      actArr: null,
      actDep: null,
      delayMin: null,
      haltMin: halt.departureMin - halt.arrivalMin,
      distanceKm: halt.km,
      platform: null,
      dayOffset: dayOffsetOf(halt.arrivalMin),
      coachOrder: null,
    };
  });
}

/** Either side of the date asked for. It covers every run that a screen offers beside that one. */
const EXCEPTION_DAYS = 14;

/**
 * The times and days in force on `startDate`, also on a weekday when the train does not run. Null
 * for an unknown train, or a special that has ended.
 */
export function timetableSchedule(
  timetable: Timetable,
  trainNumber: string,
  startDate: string,
): (Schedule & { timetable: TimetableNote }) | null {
  const day = dayNumber(startDate);
  const trip = tripFor(timetable, trainNumber, day);
  if (!trip) return null;
  const halts = haltsOf(timetable, trip);
  const train = summaryOf(timetable, { trip, from: halts[0]!, to: halts.at(-1)! });
  const exceptionDates = Array.from({ length: 2 * EXCEPTION_DAYS + 1 }, (_, index) =>
    dateOfDay(day + index - EXCEPTION_DAYS),
  ).filter((date) => startsOn(timetable, trainNumber, date) !== mayRunOn(train.runDays, date));
  return {
    train,
    ...(exceptionDates.length > 0 && { exceptionDates }),
    stops: stopsOf(timetable, halts),
    path: pathOf(timetable, halts),
    coachOrders: [],
    timetable: {
      month: dateOfDay(trip.calendar.publishedDay).slice(0, 7),
      isOlder: areTimesOlder(trip.calendar, day),
    },
  };
}

/** By its run days, first and last dates, season and listed exceptions. */
export const startsOn = (timetable: Timetable, trainNumber: string, startDate: string) =>
  tripsOf(timetable, trainNumber).some(({ calendar }) =>
    startsOnDay(calendar, dayNumber(startDate)),
  );

/** The codes of a train's halts after a station. Null when the train or that halt is not known. */
export function stationsAfter(
  timetable: Timetable,
  trainNumber: string,
  startDate: string,
  stationCode: string,
): string[] | null {
  const trip = tripFor(timetable, trainNumber, dayNumber(startDate));
  if (!trip) return null;
  const codes = haltsOf(timetable, trip).map(({ station }) => stationAt(timetable, station).code);
  return codes.includes(stationCode) ? codes.slice(codes.indexOf(stationCode) + 1) : null;
}
