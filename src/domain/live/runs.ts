import type { LiveStatus } from '../records/live';
import type { TrainSummary } from '../records/train';
import { runsOn } from '../runDays';
import { addDays, DAY_MS, HOUR_MS, istDate, istMoment, MINUTE_MS } from '../time';

type Timetable = Pick<TrainSummary, 'departs' | 'durationMin' | 'runDays'>;

export interface RunChoice {
  startDate: string;
  state: LiveStatus['runState'] | 'noRun';
}

/** Today, yesterday and the day before are always offered. */
const USUAL_DAYS = 3;
const LATE_RUNNING_MS = 12 * HOUR_MS;
const JUST_DUE_IN_MS = 2 * HOUR_MS;

const daysUpTo = (date: string, count: number) =>
  Array.from({ length: count }, (_, index) => addDays(date, index + 1 - count));

const dueOutMs = (train: Timetable, startDate: string) => istMoment(startDate, train.departs);
const dueInMs = (train: Timetable, startDate: string) =>
  dueOutMs(train, startDate) + train.durationMin * MINUTE_MS;

/** Past its time, but not by so much that it must have arrived. Short runs lose less. */
function mayBeOverdue(train: Timetable, startDate: string, nowMs: number) {
  const overdueMs = nowMs - dueInMs(train, startDate);
  const mostMs = Math.min(LATE_RUNNING_MS, train.durationMin * MINUTE_MS);
  return runsOn(train.runDays, startDate) && overdueMs >= 0 && overdueMs < mostMs;
}

function timetabledState(train: Timetable, startDate: string, nowMs: number): RunChoice['state'] {
  if (!train.runDays.includes(true) || mayBeOverdue(train, startDate, nowMs)) return 'unknown';
  if (!runsOn(train.runDays, startDate)) return 'noRun';
  if (nowMs < dueOutMs(train, startDate)) return 'notStarted';
  return nowMs < dueInMs(train, startDate) ? 'running' : 'arrived';
}

/** The start dates to offer, oldest first, each with its state by the timetable. */
export function runChoices(train: Timetable | null, nowMs: number): RunChoice[] {
  const today = istDate(nowMs);
  const usualDates = daysUpTo(today, USUAL_DAYS);
  if (!train) return usualDates.map((startDate) => ({ startDate, state: 'unknown' }));

  return daysUpTo(today, USUAL_DAYS + Math.ceil((train.durationMin * MINUTE_MS) / DAY_MS))
    .map((startDate) => ({ startDate, state: timetabledState(train, startDate, nowMs) }))
    .filter(
      ({ startDate, state }) =>
        usualDates.includes(startDate) ||
        mayBeOverdue(train, startDate, nowMs) ||
        (state !== 'noRun' && dueInMs(train, startDate) >= istMoment(today)),
    );
}

/** Puts the run on screen among the choices. What was reported of it outranks the timetable. */
export function withShownRun(
  choices: RunChoice[],
  startDate: string,
  reportedState?: RunChoice['state'],
): RunChoice[] {
  const isShown = (choice: RunChoice) => choice.startDate === startDate;
  const state = reportedState ?? choices.find(isShown)?.state ?? 'unknown';
  return [...choices.filter((choice) => !isShown(choice)), { startDate, state }].sort((a, b) =>
    a.startDate < b.startDate ? -1 : 1,
  );
}

/**
 * The run under way that the traveller has marked; else the newest under way; else one only just
 * due in, which may be late; else today's.
 */
export function likeliestStartDate(train: Timetable, nowMs: number, markedDates: string[] = []) {
  const today = istDate(nowMs);
  const choices = runChoices(train, nowMs);
  const isTodayToCome = timetabledState(train, today, nowMs) === 'notStarted';
  const graceMs = Math.min(
    JUST_DUE_IN_MS,
    isTodayToCome ? dueOutMs(train, today) - nowMs : Infinity,
  );
  const likeliest =
    choices.findLast(
      ({ state, startDate }) => state === 'running' && markedDates.includes(startDate),
    ) ??
    choices.findLast(({ state }) => state === 'running') ??
    choices.findLast(
      ({ startDate }) =>
        mayBeOverdue(train, startDate, nowMs) && nowMs - dueInMs(train, startDate) < graceMs,
    );
  return likeliest?.startDate ?? today;
}

/** A run that should have arrived, and that comes before the likeliest if it is still on its way. */
export function overdueStartDate(train: Timetable, nowMs: number, markedDates: string[] = []) {
  const mayBeOut = runChoices(train, nowMs).filter(
    ({ state, startDate }) => state === 'running' || mayBeOverdue(train, startDate, nowMs),
  );
  const run =
    mayBeOut.findLast(({ startDate }) => markedDates.includes(startDate)) ?? mayBeOut.at(-1);
  return run && run.state !== 'running' ? run.startDate : null;
}

/** The last run day up to today, other than the date that was just refused. */
export const latestStartDate = (runDays: readonly boolean[], refusedDate: string, nowMs: number) =>
  daysUpTo(istDate(nowMs), 8).findLast((date) => date !== refusedDate && runsOn(runDays, date)) ??
  null;
