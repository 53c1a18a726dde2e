import { z } from 'zod';
import { queueHistorySchema } from '../pnr/queueHistory';
import { ticketSchema } from '../records/pnr';
import type { Journey } from '../run/journey';
import { legSchema, plannedRide, rideId, rideOn, rideSchema, type PlannedLeg } from './ride';
import { runNewsSchema } from './runNews';
import { watchSchema } from './watch';

export const ROLES = ['travelling', 'meeting'] as const;
export const NAME_MAX_CHARS = 40;

// A damaged field that Seeti can do without starts afresh, and spares the ticket.
const storedTripSchema = z.object({
  ticket: ticketSchema.nullable().default(null),
  ride: z.unknown().optional(),
  /** Null until the train's route is known. */
  leg: legSchema.nullable().catch(null),
  news: runNewsSchema.nullable().catch(null),
  /** All that 1.0.0 kept of a live reply. `news` replaces it. */
  arrival: z.object({ atMs: z.number(), hasHappened: z.boolean() }).nullable().catch(null),

  /** The last check before something moved. A check that finds nothing new leaves it be. */
  earlier: ticketSchema.pick({ fetchedAt: true, passengers: true }).nullable().catch(null),
  queueHistory: queueHistorySchema.catch([]),
  /** The railway did not have the PNR at the last check. */
  isGone: z.boolean().catch(false),
  notFoundAtMs: z.number().nullable().catch(null),

  name: z.string().nullable().catch(null),
  role: z.enum(ROLES).catch('travelling'),
  /** The ride that the traveller planned to change onto. */
  onwardRideId: z.string().nullable().catch(null),
  watch: watchSchema.nullable().catch(null),
  /** How long before the train the traveller wants to be told to leave for the station. */
  leaveLeadMin: z.int().nullable().catch(null),
});

/** A saved journey on one train, with a ticket or pinned without one. Throws on a damaged record. */
export function parseTrip(record: unknown) {
  const stored = storedTripSchema.parse(record);
  const ride = stored.ticket ? rideOn(stored.ticket) : rideSchema.parse(stored.ride);
  return { ...stored, ride, id: stored.ticket?.pnr ?? rideId(ride) };
}
export type Trip = ReturnType<typeof parseTrip>;
export type TripDetails = Pick<Trip, 'name' | 'role'>;

/** Each leg is a trip of its own, linked to the next. */
export function pinnedTrips(legs: readonly PlannedLeg[], details?: Partial<TripDetails>): Trip[] {
  const trips = legs.map((leg) => parseTrip({ ...details, leg, ride: plannedRide(leg) }));
  return trips.map((trip, at) => ({ ...trip, onwardRideId: trips[at + 1]?.id ?? null }));
}

/** Null until the run is known. */
export const journeyOf = ({ ride, leg }: Trip): Journey | null =>
  leg && { ...ride, startDate: leg.startDate };

/** The station that the phone's owner has to get to. */
export const ownEnd = ({ role }: Trip) => (role === 'meeting' ? 'to' : 'from');
