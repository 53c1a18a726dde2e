import type { Schedule } from '../records/schedule';
import { runsOn } from '../runDays';
import { addDays, DAY_MS, HOUR_MS, istDate, istMoment, MINUTE_MS } from '../time';
import { journeyTimes, type Ends, type JourneyTimes } from './journey';
import { LONGEST_DELAY_MS, mayStartOn } from './run';
import {
  expectedTimes,
  isOver,
  journeyReport,
  journeyState,
  remotenessMs,
  type JourneyReport,
  type JourneyState,
} from './state';
import type { RunStatus } from './status';

export interface Knowledge extends Ends {
  /** Of any of the train's runs. */
  reports?: readonly RunStatus[];
}

/** One day's run, as it concerns a journey. */
export interface NearbyRun {
  startDate: string;
  /** False on a day that the timetable gives the train no run, and nothing reports one. */
  runs: boolean;
  /** By the timetable. */
  times: JourneyTimes;
  status: RunStatus | null;
  report: JourneyReport | null;
  state: JourneyState;
}

type Choosing = Knowledge & { chosenDate?: string | null };
type Route = Pick<Schedule, 'train' | 'stops' | 'exceptionDates'>;

/** Far enough to hold a weekly train's next run. */
const DAYS_AHEAD = 7;
const NEARBY_MS = 12 * HOUR_MS;
const MOST_RUNS_LISTED = 6;

/** Under way, due out within 12 hours, or due in within the last six. */
export const isNearby = (remoteMs: number) => remoteMs <= NEARBY_MS;

const datesAround = (nowMs: number, daysBack: number, daysAhead = 0) =>
  Array.from({ length: daysBack + 1 + daysAhead }, (_, index) =>
    addDays(istDate(nowMs), index - daysBack),
  );

/** The day before yesterday, yesterday and today. */
export const usualStartDates = (nowMs: number) => datesAround(nowMs, 2);

/** The train's last run day up to today and its next after, other than dates known to have no run. */
export function runDaysAround(
  runDays: readonly boolean[],
  refusedDates: readonly string[],
  nowMs: number,
) {
  const dates = datesAround(nowMs, DAYS_AHEAD, DAYS_AHEAD).filter(
    (date) => !refusedDates.includes(date) && runsOn(runDays, date),
  );
  const today = istDate(nowMs);
  return {
    latest: dates.findLast((date) => date <= today),
    next: dates.find((date) => date > today),
  };
}

/** Stations that the route lacks give way to its ends. */
export function runOn(route: Route, startDate: string, known: Knowledge, nowMs: number): NearbyRun {
  const { train, stops } = route;
  const status = known.reports?.find((each) => each.startDate === startDate) ?? null;
  const startMs = istMoment(startDate, train.departs);
  const ownTimes = journeyTimes(stops, startDate, known, status);
  const times = ownTimes ?? {
    departsAtMs: startMs,
    arrivesAtMs: startMs + train.durationMin * MINUTE_MS,
  };
  const report = journeyReport(status, known) ?? journeyReport(status, {});
  const runs = mayStartOn(route, startDate) || report !== null;
  return { startDate, runs, times, status, report, state: journeyState(times, report, nowMs) };
}

/** Every day from the oldest whose run can still be out to a week ahead. */
export function runsAround(route: Route, known: Knowledge, nowMs: number) {
  const daysBack = Math.ceil((route.train.durationMin * MINUTE_MS + LONGEST_DELAY_MS) / DAY_MS);
  return datesAround(nowMs, daysBack, DAYS_AHEAD).map((date) => runOn(route, date, known, nowMs));
}

const withChosenRun = (dates: string[], route: Route, known: Choosing, nowMs: number) =>
  [...new Set(dates.concat(known.chosenDate || []))]
    .sort()
    .map((startDate) => runOn(route, startDate, known, nowMs));

/** The runs to switch between: the usual three, the chosen one, and earlier ones still of interest. */
export function runChoices(route: Route, known: Choosing, nowMs: number) {
  const today = istDate(nowMs);
  const isStillOut = ({ runs, times, report }: NearbyRun) =>
    runs &&
    (isNearby(remotenessMs(times, report, nowMs)) ||
      expectedTimes(times, report).arrivesAtMs >= istMoment(today));
  const earlier = runsAround(route, known, nowMs)
    .filter((run) => run.startDate < today && isStillOut(run))
    .map(({ startDate }) => startDate);
  return withChosenRun([...earlier, ...usualStartDates(nowMs)], route, known, nowMs);
}

/** The runs yet to reach the traveller's station, the last that is overdue, and the chosen one. */
export function runsToCome(route: Route, known: Choosing, nowMs: number) {
  const open = runsAround(route, known, nowMs).filter(
    ({ runs, state, times }) => runs && (!isOver(state.stage) || times.arrivesAtMs > nowMs),
  );
  const lastOverdue = open.findLast(({ state }) => state.stage === 'overdue');
  const dates = open
    .filter((run) => run.state.stage !== 'overdue' || run === lastOverdue)
    .slice(0, MOST_RUNS_LISTED)
    .map(({ startDate }) => startDate);
  return withChosenRun(dates, route, known, nowMs);
}
