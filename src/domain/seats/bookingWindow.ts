import type { Availability, SeatGrid, SeatSearch } from '../records/seats';
import { mayRunOn } from '../runDays';
import { addDays, DAY_MS, istDate, istInstant, istMoment } from '../time';
import { datesFrom, type Leg } from './journey';

/** Since 1 November 2024. The day of travel is not counted. */
export const BOOKING_OPENS_DAYS_AHEAD = 60;

const NON_AC_CLASSES = ['SL', '2S', 'FC', 'VS'];

type Booking = Pick<SeatSearch, 'date' | 'classCode' | 'quota'>;

export const hasQuota = ({ classCode, quota }: Booking) => quota === 'GN' || classCode !== '1A';

/** Both windows count from the day the train leaves its origin, wherever one boards. */
export function bookingOpensMs(
  { date, classCode, quota }: Booking,
  { dayOffset }: Pick<Leg, 'dayOffset'>,
): number {
  if (quota === 'GN') return istMoment(date, '08:00', -dayOffset - BOOKING_OPENS_DAYS_AHEAD);
  return istMoment(date, NON_AC_CLASSES.includes(classCode) ? '11:00' : '10:00', -dayOffset - 1);
}

/** A cell's own opening, or else Tatkal's where the general quota has no seat left. */
export function nextSale(cell: Availability, { dayOffset }: SeatGrid, nowMs: number) {
  if (cell.opensAt) return { quota: cell.quota, opensAt: cell.opensAt };
  const tatkal = { ...cell, quota: 'TQ' as const };
  const isFull = cell.status === 'NA' ? cell.reason === 'closed' : cell.status !== 'AVAILABLE';
  if (!isFull || !hasQuota(tatkal) || dayOffset === undefined) return null;
  const opensMs = bookingOpensMs(tatkal, { dayOffset });
  return opensMs > nowMs ? { quota: tatkal.quota, opensAt: istInstant(opensMs) } : null;
}

export const isOnSale = (booking: Booking, leg: Leg, nowMs: number) =>
  mayRunOn(leg.train.runDays, booking.date) &&
  bookingOpensMs(booking, leg) <= nowMs &&
  nowMs < istMoment(booking.date, leg.train.departs);

/** In its last day before opening, the railway may already say how many seats will go on sale. */
export const isFarFromOpening = (booking: Booking, leg: Leg, nowMs: number) =>
  bookingOpensMs(booking, leg) > nowMs + DAY_MS;

/** The dates of a row that the timetable and the rules cannot answer, and that merit a call. */
export function datesToAsk(booking: Booking, leg: Leg, nowMs: number): string[] {
  if (!hasQuota(booking)) return [];
  const near = datesFrom(booking.date).filter(
    (date) =>
      mayRunOn(leg.train.runDays, date) && !isFarFromOpening({ ...booking, date }, leg, nowMs),
  );
  return near.filter(
    (date, index) => index === 0 || bookingOpensMs({ ...booking, date }, leg) <= nowMs,
  );
}

/**
 * The railway quotes a fare only for a run that is on general sale. This is the first such from
 * the row's date or, for a row beyond the window, the last.
 */
export function fareDate(booking: Booking, leg: Leg, nowMs: number): string | undefined {
  if (!hasQuota(booking)) return undefined;
  const isQuoted = (date: string) => isOnSale({ ...booking, date, quota: 'GN' }, leg, nowMs);
  const lastWeekOnSale = addDays(istDate(nowMs), BOOKING_OPENS_DAYS_AHEAD - 7);
  return (
    datesFrom(booking.date, 8).find(isQuoted) ??
    datesFrom(lastWeekOnSale, 8).reverse().find(isQuoted)
  );
}
