import { clamp } from '@/src/domain/clamp';
import type { BetweenSearch, TrainsBetween } from '@/src/domain/records/between';
import type { Board } from '@/src/domain/records/board';
import type { Disruptions } from '@/src/domain/records/disruptions';
import type { LiveStatus } from '@/src/domain/records/live';
import type { Schedule } from '@/src/domain/records/schedule';
import { scheduledDepartureMs } from '@/src/domain/run/stopTimes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import { hasCode, ProxyError } from '../errors';
import type { CallKind, RailProvider, TrainEnds } from '../providers/provider';

/** One provider call whose answer everybody may share. */
export interface Lookup<T extends object> {
  kind: CallKind;
  /** Names the answer in the cache, among those of every kind. */
  key: string;
  /** Calls the provider's method `kind`, once. The result must survive JSON. */
  ask(provider: RailProvider, hasCopy: boolean): Promise<T>;
  freshForMs(record: T, nowMs: number): number;
  /** How long past its lifetime a copy is still better than an error. A day unless given. */
  usableStaleForMs?: number;
}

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
  if (runState !== 'notStarted' || !leavesAtMs) return MINUTE_MS;
  // News of a late start or a platform grows likelier as the departure nears.
  return clamp((leavesAtMs - nowMs) / 12, MINUTE_MS, HOUR_MS);
}

export const liveLookup = (trainNumber: string, startDate: string): Lookup<LiveStatus> => ({
  kind: 'live',
  key: `live:${trainNumber}:${startDate}`,
  ask: (provider, hasCopy) =>
    provider.live(trainNumber, startDate).catch((error: unknown) => {
      // A run does not cease to exist, and those on board must keep its last report.
      if (!hasCopy || !hasCode(error, 'NOT_FOUND')) throw error;
      throw new ProxyError('PROVIDER_FAILED', { note: 'It has lost a run that it reported' });
    }),
  freshForMs: liveFreshForMs,
});

export const scheduleLookup = (trainNumber: string): Lookup<Schedule> => ({
  kind: 'schedule',
  key: `schedule:${trainNumber}`,
  ask: (provider) => provider.schedule(trainNumber),
  freshForMs: () => DAY_MS,
  usableStaleForMs: 14 * DAY_MS,
});

export const boardLookup = (stationCode: string): Lookup<Board> => ({
  kind: 'board',
  key: `board:${stationCode}`,
  ask: (provider) => provider.board(stationCode),
  freshForMs: () => MINUTE_MS,
  // Any older and it would read as a station with no trains.
  usableStaleForMs: HOUR_MS,
});

export const betweenLookup = (search: BetweenSearch): Lookup<TrainsBetween> => ({
  kind: 'between',
  key: `between:${search.from}:${search.to}:${search.date}`,
  ask: (provider) => provider.between(search),
  freshForMs: () => 6 * HOUR_MS,
});

export const disruptionsLookup: Lookup<Disruptions> = {
  kind: 'disruptions',
  key: 'disruptions',
  ask: (provider) => provider.disruptions(),
  freshForMs: () => 15 * MINUTE_MS,
};

export const namesLookup = (
  kind: 'stationNames' | 'trainNames',
): Lookup<{ names: Record<string, string> }> => ({
  kind,
  key: kind,
  ask: async (provider) => ({ names: await provider[kind]() }),
  freshForMs: () => DAY_MS,
});

export const trainEndsLookup: Lookup<{ ends?: TrainEnds }> = {
  kind: 'trainEnds',
  key: 'trainEnds',
  ask: async (provider) => ({ ends: await provider.trainEnds() }),
  freshForMs: () => DAY_MS,
};
