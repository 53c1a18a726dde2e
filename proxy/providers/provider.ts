import type { BetweenSearch, TrainsBetween } from '@/src/domain/records/between';
import type { Board } from '@/src/domain/records/board';
import type { Disruptions } from '@/src/domain/records/disruptions';
import type { LiveStatus } from '@/src/domain/records/live';
import type { PnrRecord } from '@/src/domain/records/pnr';
import type { Schedule } from '@/src/domain/records/schedule';
import type { Fare, SeatCalendar, SeatSearch } from '@/src/domain/records/seats';

/** Each train's origin and destination, by its number. */
export type TrainEnds = Record<string, [string, string]>;

/** A source of rail data. Each method costs exactly one call, and fails with a `ProxyError`. */
export interface RailProvider {
  live(trainNumber: string, startDate: string): Promise<LiveStatus>;
  schedule(trainNumber: string): Promise<Schedule>;
  pnr(pnr: string): Promise<PnrRecord>;
  between(search: BetweenSearch): Promise<TrainsBetween>;
  seats(search: SeatSearch): Promise<SeatCalendar>;
  fare(search: SeatSearch): Promise<Fare>;
  board(stationCode: string): Promise<Board>;
  disruptions(): Promise<Disruptions>;
  stationNames(): Promise<Record<string, string>>;
  trainNames(): Promise<Record<string, string>>;
  trainEnds(): Promise<TrainEnds>;
}

export type CallKind = keyof RailProvider;

/** The calls that the provider says are left on the plan. */
export interface QuotaLeft {
  minute?: number;
  month?: number;
}
