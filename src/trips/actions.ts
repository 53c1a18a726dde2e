import { forgetPnrReply } from '@/src/api/pnrQuery';
import { rideId, type PlannedLeg } from '@/src/domain/trip/ride';
import { pinnedTrips, type Trip, type TripDetails } from '@/src/domain/trip/trip';
import { withTicket } from '@/src/domain/trip/updates';
import { attachRoute, noteRun } from '@/src/queries/tripNews';
import { dropRoute } from '@/src/stores/savedRoutes';
import {
  allTrips,
  changeTrip,
  eraseTrip,
  findTrip,
  storeTrip,
  tripsOnRide,
} from '@/src/stores/trips';
import { forgetPnrSearch } from './unsavedPnrs';

/** With no signal this does nothing, and Home tries again. */
async function learnRun(trip: Trip) {
  await Promise.allSettled([attachRoute(trip)]);
  await Promise.allSettled([noteRun(trip.id)]);
}

/** A ticket takes the place of a journey pinned on the same ride, and keeps its choices. */
export async function saveTrip(trip: Trip) {
  const { id, ticket, ride } = trip;
  const pinned = ticket && findTrip(rideId(ride));
  await storeTrip(pinned ? withTicket(pinned, ticket) : trip);
  if (pinned) await eraseTrip(pinned);
  await forgetPnrSearch(id);
  void learnRun(trip);
}

/** A leg that is already saved, perhaps with a ticket, is only linked to the next. */
export async function pinJourney(legs: readonly PlannedLeg[], details?: Partial<TripDetails>) {
  for (const trip of pinnedTrips(legs, details)) {
    const { onwardRideId } = trip;
    const saved = tripsOnRide(trip.id);
    if (onwardRideId)
      await Promise.all(saved.map(({ id }) => changeTrip(id, () => ({ onwardRideId }))));
    if (saved.length === 0) await saveTrip(trip);
  }
}

/** Leaves no copy of a PNR in storage. Resolves to its own undo, which needs no signal. */
export async function removeTrip(trip: Trip) {
  const { ticket, ride } = trip;
  await eraseTrip(trip);
  if (ticket) {
    await Promise.all([forgetPnrReply(ticket.pnr), forgetPnrSearch(ticket.pnr)]);
  }
  const isRouteShared = allTrips().some((other) => other.ride.trainNumber === ride.trainNumber);
  const restoreRoute = isRouteShared ? undefined : await dropRoute(ride.trainNumber);
  return async () => {
    await storeTrip(trip);
    await restoreRoute?.();
  };
}
