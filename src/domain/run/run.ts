import type { Schedule } from '../records/schedule';
import { mayRunOn } from '../runDays';
import { addDays, HOUR_MS, istMoment } from '../time';

/** One day's journey of a train, named by the day that it leaves its origin. */
export interface Run {
  trainNumber: string;
  startDate: string;
}

/** The longest run in the country ends on its fourth day. */
export const LONGEST_RUN_DAYS = 4;
/** How late a run may be, with no word of it, before it is taken to be over. Fog has done 30 h. */
export const LONGEST_DELAY_MS = 36 * HOUR_MS;

export const runId = ({ trainNumber, startDate }: Run) => `${trainNumber}-${startDate}`;

export const isSameRun = (one: Run, other: Run) => runId(one) === runId(other);

/** When a run of that day has ended, whichever the train. */
export const runOverAtMs = (startDate: string) =>
  istMoment(startDate, '00:00', LONGEST_RUN_DAYS) + LONGEST_DELAY_MS;

/** The days on which a train of unknown route can have left its origin, the boarding day first. */
export const possibleStartDates = (boardingDate: string) =>
  Array.from({ length: LONGEST_RUN_DAYS }, (_, daysBefore) => addDays(boardingDate, -daysBefore));

export const mayStartOn = (
  { train, exceptionDates = [] }: Pick<Schedule, 'train' | 'exceptionDates'>,
  startDate: string,
) => mayRunOn(train.runDays, startDate) !== exceptionDates.includes(startDate);
