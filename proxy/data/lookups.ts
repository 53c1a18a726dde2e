import { clamp } from '@/src/domain/clamp';
import type { BetweenSearch, TrainsBetween } from '@/src/domain/records/between';
import type { Board } from '@/src/domain/records/board';
import type { Disruptions } from '@/src/domain/records/disruptions';
import type { LiveStatus } from '@/src/domain/records/live';
import type { Schedule } from '@/src/domain/records/schedule';
import { scheduledDepartureMs } from '@/src/domain/run/stopTimes';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { CallKind, RailProvider, TrainEnds } from '../providers/provider';

/** One provider call whose answer everybody may share. */
export interface Lookup<T extends object> {
  kind: CallKind;
  /** Names the answer in the cache: `kind:subject:…`, with the train or station as the subject. */
  key: string;
  /** The day that it is about, if the request chose one. */
  date?: string;
  /** Calls the provider's method `kind`, once. The result must survive JSON. */
  ask(provider: RailProvider): Promise<T>;
  freshForMs(record: T, nowMs: number): number;
  /** How long past its lifetime a copy is still better than an error. A day unless given. */
  usableStaleForMs?: number;
  /** How long past its lifetime a copy answers a first look, unmarked, when calls are short. */
  graceMs?: number;
  /** Once in this long, a refresh ranks as a first look. For what the app only ever refreshes. */
  promotedEveryMs?: number;
  /** Whether a new answer lacks so much of the last good copy that it must be a fault. */
  hasLostData?(record: T, copy: T, nowMs: number): boolean;
}

/** After a lifetime of a minute: under ten minutes old, even by a `fetchedAt` in whole seconds. */
const LIVE_GRACE_MS = 9 * MINUTE_MS - SECOND_MS;

const SELDOM_CHANGED = {
  freshForMs: () => DAY_MS,
  graceMs: 6 * DAY_MS,
  usableStaleForMs: 14 * DAY_MS,
};

const hasEmptied = (list: unknown[], before: unknown[]) => list.length === 0 && before.length > 0;
const hasHalved = (list: object = {}, before: object = {}) =>
  Object.keys(list).length < Object.keys(before).length / 2;

function liveFreshForMs(live: LiveStatus, nowMs: number): number {
  const {
    runState,
    startDate,
    stops: [origin],
    rescheduledTo,
    updatedAt,
  } = live;
  if (runState === 'cancelled') return 30 * MINUTE_MS;
  if (runState === 'arrived') {
    // An arrival is sometimes reported early, and then withdrawn.
    const isSettled = updatedAt !== null && nowMs - Date.parse(updatedAt) > HOUR_MS;
    return isSettled ? 12 * HOUR_MS : 10 * MINUTE_MS;
  }
  const leavesAtMs = rescheduledTo
    ? Date.parse(rescheduledTo)
    : origin && scheduledDepartureMs(startDate, origin);
  // An untracked run's reply only repeats the timetable.
  if (runState !== 'notStarted' || !leavesAtMs) return live.isTracked ? MINUTE_MS : 5 * MINUTE_MS;
  // News of a late start or a platform grows likelier as the departure nears.
  return clamp((leavesAtMs - nowMs) / 12, MINUTE_MS, HOUR_MS);
}

export const liveLookup = (trainNumber: string, startDate: string): Lookup<LiveStatus> => ({
  kind: 'live',
  key: `live:${trainNumber}:${startDate}`,
  date: startDate,
  ask: (provider) => provider.live(trainNumber, startDate),
  graceMs: LIVE_GRACE_MS,
  freshForMs: liveFreshForMs,
});

export const scheduleLookup = (trainNumber: string): Lookup<Schedule> => ({
  kind: 'schedule',
  key: `schedule:${trainNumber}`,
  ask: (provider) => provider.schedule(trainNumber),
  ...SELDOM_CHANGED,
});

export const boardLookup = (stationCode: string): Lookup<Board> => ({
  kind: 'board',
  key: `board:${stationCode}`,
  ask: (provider) => provider.board(stationCode),
  freshForMs: () => MINUTE_MS,
  // Any older and it would read as a station with no trains.
  usableStaleForMs: HOUR_MS,
  graceMs: LIVE_GRACE_MS,
  // A small station's board empties as its trains leave, which can be before their forecast.
  hasLostData: ({ entries }, copy, nowMs) =>
    hasEmptied(
      entries,
      copy.entries.filter(({ expTime }) => Date.parse(expTime) > nowMs + 15 * MINUTE_MS),
    ),
});

export const betweenLookup = (search: BetweenSearch): Lookup<TrainsBetween> => ({
  kind: 'between',
  key: `between:${search.from}:${search.to}:${search.date}`,
  date: search.date,
  ask: (provider) => provider.between(search),
  freshForMs: () => 6 * HOUR_MS,
  graceMs: 18 * HOUR_MS,
  hasLostData: ({ trains }, copy) => hasEmptied(trains, copy.trains),
});

export const disruptionsLookup: Lookup<Disruptions> = {
  kind: 'disruptions',
  key: 'disruptions',
  ask: (provider) => provider.disruptions(),
  freshForMs: () => 15 * MINUTE_MS,
  graceMs: 45 * MINUTE_MS,
  promotedEveryMs: 3 * HOUR_MS,
  hasLostData: ({ runs }, copy) => hasEmptied(runs, copy.runs),
};

export const namesLookup = (
  kind: 'stationNames' | 'trainNames',
): Lookup<{ names: Record<string, string> }> => ({
  kind,
  key: kind,
  ask: async (provider) => ({ names: await provider[kind]() }),
  ...SELDOM_CHANGED,
  hasLostData: ({ names }, copy) => hasHalved(names, copy.names),
});

export const trainEndsLookup: Lookup<{ ends?: TrainEnds }> = {
  kind: 'trainEnds',
  key: 'trainEnds',
  ask: async (provider) => ({ ends: await provider.trainEnds() }),
  ...SELDOM_CHANGED,
  hasLostData: ({ ends }, copy) => hasHalved(ends, copy.ends),
};
