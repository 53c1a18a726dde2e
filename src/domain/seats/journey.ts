import type { Schedule, ScheduleStop } from '../records/schedule';
import type { SeatJourney } from '../records/seats';
import type { TrainSummary } from '../records/train';
import { runsOn, shiftRunDays } from '../runDays';
import { currentStationCode } from '../stations/formerCodes';
import { departureDayOffset } from '../run/stopTimes';
import { addDays, istMoment, minutesBetween } from '../time';
import { MAX_DAYS_AHEAD } from '../travelDate';

export const GRID_DAYS = 6;

export const datesFrom = (date: string, count = GRID_DAYS) =>
  Array.from({ length: count }, (_, days) => addDays(date, days));

export function nearestSearchDate(date: string, today: string) {
  const last = addDays(today, MAX_DAYS_AHEAD);
  if (date > last) return last;
  return date < today ? today : date;
}

const isSameStation = (one: string, other: string) =>
  currentStationCode(one) === currentStationCode(other);

const isAt = (code: string) => (stop: ScheduleStop) => isSameStation(stop.stationCode, code);

/** Where one can get off after boarding at `from`, or at the origin if `from` is not a stop. */
export const stopsAfter = (stops: ScheduleStop[], from: string) =>
  stops.slice(Math.max(0, stops.findIndex(isAt(from))) + 1);

/** Keeps the stations that a route has, in its order, and takes its ends for the others. */
export function fitToRoute(chosen: Pick<SeatJourney, 'from' | 'to'>, stops: ScheduleStop[]) {
  const from = (stops.find(isAt(chosen.from)) ?? stops.at(0))?.stationCode ?? '';
  const to = (stops.find(isAt(chosen.to)) ?? stops.at(-1))?.stationCode ?? '';
  return stopsAfter(stops, from).some(isAt(to)) ? { from, to } : { from: to, to: from };
}

export type JourneyProblem = 'sameStation' | 'offRoute' | 'wrongOrder' | 'dateOutOfRange';
export type JourneyProblems = Partial<Record<'from' | 'to' | 'date', JourneyProblem>>;

/** What is wrong with each field, for the form and the proxy. Without `stops`, all that needs none. */
export function journeyProblems(
  { from, to, date }: Pick<SeatJourney, 'from' | 'to' | 'date'>,
  today: string,
  stops?: ScheduleStop[],
): JourneyProblems {
  const problems: JourneyProblems = {};
  if (stops) {
    if (!stops.some(isAt(from))) problems.from = 'offRoute';
    if (!stops.some(isAt(to))) problems.to = 'offRoute';
    else if (!problems.from && !stopsAfter(stops, from).some(isAt(to))) problems.to = 'wrongOrder';
  }
  if (isSameStation(from, to)) problems.to = 'sameStation';
  if (nearestSearchDate(date, today) !== date) problems.date = 'dateOutOfRange';
  return problems;
}

export interface Leg {
  /** With the times, distance and run days between the two stations. */
  train: TrainSummary;
  /** Days from leaving the origin to leaving the boarding station. */
  dayOffset: number;
}

/** Any date serves to measure a journey's length. */
const SOME_DATE = '2000-01-01';

/** Null unless the train halts at `from` and later at `to`. */
export function findLeg({ train, stops }: Schedule, from: string, to: string): Leg | null {
  const boarding = stops.find(isAt(from));
  const alighting = stopsAfter(stops, from).find(isAt(to));
  const departs = boarding?.schDep ?? boarding?.schArr;
  const arrives = alighting?.schArr ?? alighting?.schDep;
  if (!boarding || !alighting || !departs || !arrives) return null;

  const dayOffset = departureDayOffset(boarding);
  return {
    dayOffset,
    train: {
      ...train,
      fromCode: boarding.stationCode,
      fromName: boarding.stationName,
      toCode: alighting.stationCode,
      toName: alighting.stationName,
      departs,
      arrives,
      durationMin: minutesBetween(
        istMoment(SOME_DATE, departs, dayOffset),
        istMoment(SOME_DATE, arrives, alighting.dayOffset),
      ),
      distanceKm: alighting.distanceKm - boarding.distanceKm,
      runDays: shiftRunDays(train.runDays, dayOffset),
    },
  };
}

/** A timetable that names no run days rules no day out. */
export const mayRunOn = ({ runDays }: TrainSummary, date: string) =>
  runsOn(runDays, date) || !runDays.includes(true);

export const lacksClass = ({ classes }: TrainSummary, classCode: string) =>
  classes !== null && !classes.includes(classCode);
