import type { TextKey } from '@/constants/i18n';
import type { NearbyRun } from '@/src/domain/run/nearbyRuns';
import type { Stage } from '@/src/domain/run/state';
import { daysBetween, HOUR_MS, istClock, istDate } from '@/src/domain/time';
import type { Wording } from './wording';

/** What it takes to put a run into words. */
export interface WordingContext {
  wording: Wording;
  stationName: (code: string, fallbackName?: string | null) => string;
  nowMs: number;
}

const NIGHT = { from: '19:00', to: '05:00', afterMidnightMs: 5 * HOUR_MS };
const DAY_KEYS: TextKey[] = ['run_at_yesterday', 'run_at_today', 'run_at_tomorrow'];

/** As people say it: "tonight, 01:50", "tomorrow, 08:32", "Sun 10 Jan, 21:45". */
export function dayAndTime(atMs: number, { wording, nowMs }: Omit<WordingContext, 'stationName'>) {
  const eveningOf = (ms: number) => istDate(ms - NIGHT.afterMidnightMs);
  const isNight = istClock(atMs) >= NIGHT.from || istClock(atMs) < NIGHT.to;
  const key =
    isNight && eveningOf(atMs) === eveningOf(nowMs)
      ? 'run_at_tonight'
      : (DAY_KEYS[daysBetween(istDate(nowMs), istDate(atMs)) + 1] ?? 'run_at_date');
  return wording.t(key, { time: wording.time(atMs), date: wording.date(istDate(atMs)) });
}

const REPORTED_STAGE_KEYS: Partial<Record<Stage, TextKey>> = {
  upcoming: 'run_upcoming',
  underWay: 'run_running',
  finished: 'run_finished',
  cancelled: 'run_cancelled',
};

/** A run's state in a word. Undefined where that would be a guess, as no train leaves early. */
export function stateKey({ runs, state }: Pick<NearbyRun, 'runs' | 'state'>) {
  if (!runs) return 'run_none';
  const isKnown = state.source !== 'timetable' || state.stage === 'upcoming';
  return isKnown ? REPORTED_STAGE_KEYS[state.stage] : undefined;
}
