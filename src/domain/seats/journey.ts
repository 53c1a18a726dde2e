import type { Schedule, ScheduleStop } from '../records/schedule';
import type { SeatJourney } from '../records/seats';
import type { TrainSummary } from '../records/train';
import { journeyStops, journeySummary } from '../run/journey';
import { departureDayOffset } from '../run/stopTimes';
import { addDays } from '../time';
import { MAX_DAYS_AHEAD } from '../travelDate';

export const GRID_DAYS = 6;

export const datesFrom = (date: string, count = GRID_DAYS) =>
  Array.from({ length: count }, (_, days) => addDays(date, days));

export function nearestSearchDate(date: string, today: string) {
  const last = addDays(today, MAX_DAYS_AHEAD);
  if (date > last) return last;
  return date < today ? today : date;
}

type Stations = Pick<SeatJourney, 'from' | 'to'>;

const isAt = (code: string) => (stop: ScheduleStop) => stop.stationCode === code;

export const boardingStops = (stops: ScheduleStop[]) => stops.slice(0, -1);

/** Where one can get off after boarding at `from`, or at the origin if one cannot board there. */
export const stopsAfter = (stops: ScheduleStop[], from: string) =>
  stops.slice(Math.max(0, boardingStops(stops).findIndex(isAt(from))) + 1);

export type JourneyProblem =
  'sameStation' | 'offRoute' | 'wrongOrder' | 'endsHere' | 'dateOutOfRange';
export type JourneyProblems = Partial<Record<'from' | 'to' | 'date', JourneyProblem>>;

function routeProblems({ from, to }: Stations, stops: ScheduleStop[]): JourneyProblems {
  const problems: JourneyProblems = {};
  if (!stops.some(isAt(from))) problems.from = 'offRoute';
  else if (!boardingStops(stops).some(isAt(from))) problems.from = 'endsHere';
  if (!stops.some(isAt(to))) problems.to = 'offRoute';
  else if (!problems.from && !stopsAfter(stops, from).some(isAt(to))) problems.to = 'wrongOrder';
  return problems;
}

/** What is wrong with each field, for the form and the proxy. The route is checked if it is given. */
export function journeyProblems(
  { from, to, date }: Stations & { date: string },
  today: string,
  stops?: ScheduleStop[],
): JourneyProblems {
  const problems = stops ? routeProblems({ from, to }, stops) : {};
  if (from === to && !problems.from) problems.to = 'sameStation';
  if (nearestSearchDate(date, today) !== date) problems.date = 'dateOutOfRange';
  return problems;
}

/** What the booking rules need to know of a journey. */
export interface Leg {
  /** With the times, distance and run days between the two stations. */
  train: TrainSummary;
  /** Days from leaving the origin to leaving the boarding station. */
  dayOffset: number;
}

/** Null unless the train halts at `from` and later at `to`. */
export function bookedLeg(schedule: Schedule, { from, to }: Stations): Leg | null {
  const ends = { fromCode: from, toCode: to };
  const boarding = journeyStops(schedule.stops, ends)?.from;
  const train = journeySummary(schedule, ends);
  return boarding && train ? { train, dayOffset: departureDayOffset(boarding) } : null;
}

export const lacksClass = ({ classes }: TrainSummary, classCode: string) =>
  classes !== null && !classes.includes(classCode);
