import { isNegativeAnswer } from '@/proxy/errors';
import type { Lookup } from '@/proxy/data/lookups';
import type { Fare, SeatCalendar, SeatSearch } from '@/src/domain/records/seats';
import { bookingOpensMs } from '@/src/domain/seats/bookingWindow';
import { isFareDynamic } from '@/src/domain/seats/cell';
import type { Leg } from '@/src/domain/seats/journey';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time';

/** Tatkal sells out within minutes. */
const SEATS_FRESH_FOR_MS = { GN: 5 * MINUTE_MS, TQ: MINUTE_MS };
const FIXED_FARE_FRESH_FOR_MS = 6 * HOUR_MS;

const classKey = ({ trainNumber, from, to, classCode, quota }: SeatSearch) =>
  [trainNumber, from, to, classCode, quota].join(':');

export const seatDayKey = (search: SeatSearch, date: string) =>
  `seat-day:${classKey(search)}:${date}`;

export const fixedFareKey = (search: SeatSearch) => `fixed-fare:${classKey(search)}`;

/** A new date opens at the same hour each day, and no copy from before that hour outlives it. */
export function seatsFreshForMs(search: SeatSearch, leg: Leg, fetchedMs: number) {
  const offsetMs = (bookingOpensMs(search, leg) - fetchedMs) % DAY_MS;
  return Math.min(SEATS_FRESH_FOR_MS[search.quota], offsetMs > 0 ? offsetMs : offsetMs + DAY_MS);
}

/** With `mayRefuse`, a refusal is an empty calendar, and is cached as one. */
export const seatsLookup = (
  search: SeatSearch,
  leg: Leg,
  mayRefuse: boolean,
): Lookup<SeatCalendar> => ({
  kind: 'seats',
  key: `seats:${classKey(search)}:${search.date}`,
  ask: (provider) =>
    provider.seats(search).catch((error: unknown) => {
      if (mayRefuse && isNegativeAnswer(error)) return { days: [] };
      throw error;
    }),
  freshForMs: (_, nowMs) => seatsFreshForMs(search, leg, nowMs),
});

export const fareFreshForMs = (fare: Fare, { train }: Leg) =>
  isFareDynamic(fare, train) ? SEATS_FRESH_FOR_MS.GN : FIXED_FARE_FRESH_FOR_MS;

export const fareLookup = (search: SeatSearch, leg: Leg): Lookup<Fare> => ({
  kind: 'fare',
  key: `fare:${classKey(search)}:${search.date}`,
  ask: (provider) => provider.fare(search),
  freshForMs: (fare) => fareFreshForMs(fare, leg),
});
