import { weekdayIndex } from './time';

export const runsOn = (runDays: readonly boolean[], date: string) =>
  runDays[weekdayIndex(date)] === true;

/** Run days count at the origin. This gives them at a station reached `dayOffset` days later. */
export const shiftRunDays = (runDays: readonly boolean[], dayOffset: number): boolean[] =>
  runDays.map((_, weekday) => runDays.at((weekday - dayOffset) % 7) === true);

/** A timetable that names no run days rules no day out. */
export const mayRunOn = (runDays: readonly boolean[], date: string) =>
  runsOn(runDays, date) || !runDays.includes(true);
