import type { BetweenSearch, TrainsBetween } from '@/src/domain/records/between';
import type { Board } from '@/src/domain/records/board';
import type { LiveStatus } from '@/src/domain/records/live';
import type { Schedule } from '@/src/domain/records/schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import type { CallKind, RailProvider } from './providers/provider';

/** One provider call whose answer everybody may share. */
export interface Lookup<T extends object> {
  kind: CallKind;
  /** Names the answer in the cache, among those of every kind. */
  key: string;
  /** Calls the provider's method `kind`, once. The result must survive JSON. */
  ask(provider: RailProvider): Promise<T>;
  freshForMs(record: T, nowMs: number): number;
}

export const liveLookup = (trainNumber: string, startDate: string): Lookup<LiveStatus> => ({
  kind: 'live',
  key: `live:${trainNumber}:${startDate}`,
  ask: (provider) => provider.live(trainNumber, startDate),
  freshForMs: () => MINUTE_MS,
});

export const scheduleLookup = (trainNumber: string): Lookup<Schedule> => ({
  kind: 'schedule',
  key: `schedule:${trainNumber}`,
  ask: (provider) => provider.schedule(trainNumber),
  freshForMs: () => DAY_MS,
});

export const boardLookup = (stationCode: string): Lookup<Board> => ({
  kind: 'board',
  key: `board:${stationCode}`,
  ask: (provider) => provider.board(stationCode),
  freshForMs: () => MINUTE_MS,
});

export const betweenLookup = (search: BetweenSearch): Lookup<TrainsBetween> => ({
  kind: 'between',
  key: `between:${search.from}:${search.to}:${search.date}`,
  ask: (provider) => provider.between(search),
  freshForMs: () => 6 * HOUR_MS,
});

export const namesLookup = (
  kind: 'stationNames' | 'trainNames',
): Lookup<{ names: Record<string, string> }> => ({
  kind,
  key: kind,
  ask: async (provider) => ({ names: await provider[kind]() }),
  freshForMs: () => DAY_MS,
});
