import type { TextKey } from '@/constants/i18n';
import type { ScheduleStop } from '@/src/domain/records/schedule';
import type { BestTime } from '@/src/domain/run/bestTimes';
import type { NearbyRun } from '@/src/domain/run/nearbyRuns';
import type { Platform } from '@/src/domain/run/platforms';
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

/** A run's state in a word, unless it is a guess. No train leaves early, so "upcoming" never is. */
export function stateKey({ runs, state }: Pick<NearbyRun, 'runs' | 'state'>) {
  if (!runs) return 'run_none';
  const isKnown = state.source !== 'timetable' || state.stage === 'upcoming';
  return isKnown ? REPORTED_STAGE_KEYS[state.stage] : undefined;
}

export function shortPlatform({ number: platform, former, isUsual }: Platform, { t }: Wording) {
  if (former) return t('run_platform_changed', { platform, former });
  return t(isUsual ? 'run_platform_usual' : 'platform_short', { platform });
}

const CALL_KEYS = {
  timetable: ['run_due_in', 'run_due_out'],
  forecast: ['run_expected_in', 'run_expected_out'],
  actual: ['run_came_in', 'run_went_out'],
} as const;

/** Such as "Expected at Bhopal Jn tonight, 21:51". */
export const callWords = (
  { stationCode, stationName }: ScheduleStop,
  { atMs, basis }: Pick<BestTime, 'atMs' | 'basis'>,
  isDeparture: boolean,
  context: WordingContext,
) =>
  context.wording.t(CALL_KEYS[basis][isDeparture ? 1 : 0], {
    station: context.stationName(stationCode, stationName),
    when: dayAndTime(atMs, context),
  });
