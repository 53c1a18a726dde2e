import { DAY_MS } from '../time';
import { perTimetable, type Timetable } from './file';
import { readCounted, readNumber, recordAt } from './varints';

/** Days since 1 January 1970. */
export const dayNumber = (date: string) => Date.parse(`${date}T00:00:00Z`) / DAY_MS;
export const dateOfDay = (day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** Bit 0 is Monday. Day 0 was a Thursday. */
const weekdayBit = (day: number) => 1 << ((day + 3) % 7);

export const SEASONS = ['allYear', 'monsoon', 'ordinary'] as const;
export type Season = (typeof SEASONS)[number];

/** The Konkan line slows its trains, by hours, for these days of every year. */
const MONSOON = { from: '06-15', to: '10-20' };

/** A search asks about the same few days thousands of times. */
const seasonsByDay = new Map<number, Season>();

export function seasonOf(day: number): Season {
  if (!seasonsByDay.has(day)) {
    const dayOfYear = dateOfDay(day).slice(5);
    const isMonsoon = dayOfYear >= MONSOON.from && dayOfYear <= MONSOON.to;
    seasonsByDay.set(day, isMonsoon ? 'monsoon' : 'ordinary');
  }
  return seasonsByDay.get(day)!;
}

/** The days on which a trip leaves its origin, as a feed states them. */
export interface Service {
  weekdays: number;
  firstDay: number;
  lastDay: number;
  addedDays: number[];
  removedDays: number[];
}

export interface Calendar extends Service {
  /** `lastDay` ends these times, not the train, which goes on with times that nobody has yet. */
  outlivesLastDay: boolean;
  /** The part of the year that the times are for. */
  season: Season;
  /** Another trip of the train covers the rest of the year. */
  hasOtherSeason: boolean;
  /** When the edition that gave the times came out. */
  publishedDay: number;
}

const decodedCalendars = perTimetable(() => new Map<number, Calendar>());

export function calendarAt(timetable: Timetable, index: number): Calendar {
  const decoded = decodedCalendars(timetable);
  const known = decoded.get(index);
  if (known) return known;

  const record = recordAt(timetable.sections.calendars, timetable.sections.calendarStarts, index);
  const calendar = {
    weekdays: readNumber(record),
    firstDay: readNumber(record),
    lastDay: readNumber(record),
    addedDays: readCounted(record),
    removedDays: readCounted(record),
    outlivesLastDay: readNumber(record) === 1,
    season: SEASONS[readNumber(record)]!,
    hasOtherSeason: readNumber(record) === 1,
    publishedDay: readNumber(record),
  };
  decoded.set(index, calendar);
  return calendar;
}

export const isInSeason = ({ season }: Calendar, day: number) =>
  season === 'allYear' || season === seasonOf(day);

export const hasEnded = ({ lastDay, outlivesLastDay, addedDays }: Calendar, day: number) =>
  day > lastDay && !outlivesLastDay && addedDays.every((added) => added < day);

/** Whether these are the train's times on that day, whatever the weekday. */
export const isInForce = (calendar: Calendar, day: number) =>
  day >= calendar.firstDay &&
  (day <= calendar.lastDay || calendar.outlivesLastDay) &&
  (!calendar.hasOtherSeason || isInSeason(calendar, day));

export function startsOnDay(calendar: Calendar, day: number): boolean {
  const isUsualDay = (calendar.weekdays & weekdayBit(day)) !== 0 && isInForce(calendar, day);
  return isUsualDay ? !calendar.removedDays.includes(day) : calendar.addedDays.includes(day);
}

/** The times were published for earlier dates, or for the other season. */
export const areTimesOlder = (calendar: Calendar, day: number) =>
  (day > calendar.lastDay && !calendar.addedDays.includes(day)) || !isInSeason(calendar, day);

/** Monday first. A train that runs on listed dates alone gets their weekdays. */
export function runDaysOf({ weekdays, addedDays }: Service): boolean[] {
  const bits = weekdays || addedDays.reduce((all, day) => all | weekdayBit(day), 0);
  return [1, 2, 4, 8, 16, 32, 64].map((bit) => (bits & bit) !== 0);
}
