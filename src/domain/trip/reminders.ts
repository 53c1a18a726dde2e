import { z } from 'zod';
import { clamp } from '../clamp';
import { berthSeekers } from '../pnr/party';
import { dateSchema } from '../records/reply';
import { bookingOpensMs, hasQuota } from '../seats/bookingWindow';
import { daysBetween, MINUTE_MS } from '../time';
import { isAwaited, type Standing } from './standing';
import { ownEnd } from './trip';

export const LEAVE_LEADS_MIN = [45, 60, 90, 120] as const;
/** A late train can make up time, so the reminder follows a delay by this much less. */
export const RECOVERY_MIN = 20;
/** Time to sign in wherever the traveller books. */
const BOOKING_LEAD_MS = 10 * MINUTE_MS;

const bookingSchema = z.object({
  trainNumber: z.string(),
  fromCode: z.string(),
  toCode: z.string(),
  date: dateSchema,
  classCode: z.string(),
  quota: z.enum(['GN', 'TQ']),
});
type Booking = z.infer<typeof bookingSchema>;

export const bookingReminderSchema = z.object({
  booking: bookingSchema,
  opensAtMs: z.number(),
  isSample: z.boolean().optional(),
});
export type BookingReminder = z.infer<typeof bookingReminderSchema>;

export const bookingId = ({ trainNumber, date, fromCode, toCode, classCode, quota }: Booking) =>
  [trainNumber, date, fromCode, toCode, classCode, quota].join('-');

export const bookingReminderMs = ({ opensAtMs }: BookingReminder) => opensAtMs - BOOKING_LEAD_MS;

/** Seat & Fare's parameters. */
export const seatParams = ({ trainNumber, fromCode, toCode, date, classCode, quota }: Booking) => ({
  train: trainNumber,
  from: fromCode,
  to: toCode,
  date,
  quota,
  ...(classCode && { class: classCode }),
});

function openingFor(
  { trip: { ride, leg }, isAhead }: Standing,
  quota: Booking['quota'],
  classCode = '',
): BookingReminder | null {
  if (!isAhead || !leg) return null;
  const booking = bookingSchema.parse({ ...ride, date: ride.boardingDate, classCode, quota });
  const dayOffset = daysBetween(leg.startDate, ride.boardingDate);
  return hasQuota(booking) ? { booking, opensAtMs: bookingOpensMs(booking, { dayOffset }) } : null;
}

/** Tatkal on the same train is a waitlisted party's second chance. */
export function tatkalFallback(standing: Standing) {
  const { ticket } = standing.trip;
  const isWaiting = ticket && berthSeekers(ticket).some(({ kind }) => kind === 'waitlisted');
  return isWaiting && ticket.classCode ? openingFor(standing, 'TQ', ticket.classCode) : null;
}

/** The next sale for a journey that has no ticket yet. With no class, Tatkal's is the earlier one. */
export function openingToBook(standing: Standing, nowMs: number) {
  if (standing.trip.ticket || standing.trip.role === 'meeting') return null;
  const general = openingFor(standing, 'GN');
  return general && general.opensAtMs > nowMs ? general : openingFor(standing, 'TQ');
}

/** When to leave for the station. Null when there is no train to catch or meet. */
export function leaveAtMs(standing: Standing, leadMin: number): number | null {
  const { atMs, delayMin } = standing[ownEnd(standing.trip)];
  if (atMs === null || !isAwaited(standing)) return null;
  return atMs - (leadMin + clamp(delayMin ?? 0, 0, RECOVERY_MIN)) * MINUTE_MS;
}
