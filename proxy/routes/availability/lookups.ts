import { isNegativeAnswer, lostData } from '@/proxy/errors';
import type { Lookup } from '@/proxy/data/lookups';
import type { Fare, SeatCalendar, SeatSearch } from '@/src/domain/records/seats';
import { bookingOpensMs } from '@/src/domain/seats/bookingWindow';
import { isFareDynamic } from '@/src/domain/seats/cell';
import type { Leg } from '@/src/domain/seats/journey';
import { DAY_MS, MINUTE_MS } from '@/src/domain/time';

/** Tatkal sells out within minutes. */
const SEATS_FRESH_FOR_MS = { GN: 5 * MINUTE_MS, TQ: MINUTE_MS };
/** The railway revises its fare tables about once a year. */
export const FIXED_FARE_FRESH_FOR_MS = 7 * DAY_MS;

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

export interface SeatsExpected {
  /** A refusal is an empty calendar, and is cached as one. */
  mayRefuse: boolean;
  /** The date is on sale and has had a status, so an empty calendar is the provider's fault. */
  hadStatus: boolean;
}

export const seatsLookup = (
  search: SeatSearch,
  leg: Leg,
  { mayRefuse, hadStatus }: SeatsExpected,
): Lookup<SeatCalendar> => ({
  kind: 'seats',
  key: `seats:${classKey(search)}:${search.date}`,
  async ask(provider) {
    const calendar = await provider.seats(search).catch((error: unknown) => {
      if (mayRefuse && isNegativeAnswer(error)) return { days: [] };
      throw error;
    });
    if (hadStatus && calendar.days.length === 0) throw lostData('no seats');
    return calendar;
  },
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
