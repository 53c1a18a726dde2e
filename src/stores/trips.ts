import { createStore } from 'zustand/vanilla';
import { collection } from '@/src/device/storage';
import { rideId, type PlannedLeg } from '@/src/domain/trip/ride';
import { parseTrip, type Trip } from '@/src/domain/trip/trip';

const tickets = collection('pnrs', { parse: parseTrip });
const pins = collection('pins', { parse: parseTrip });

/** Saved tickets by their PNR, and pinned journeys by their ride's id. */
export const tripsStore = createStore<{ trips: ReadonlyMap<string, Trip> }>(() => ({
  trips: new Map(),
}));

export async function loadTrips() {
  const [saved, pinned] = await Promise.all([tickets.readAll(), pins.readAll()]);
  tripsStore.setState({ trips: new Map([...saved, ...pinned]) });
}

export const allTrips = () => [...tripsStore.getState().trips.values()];
export const findTrip = (id: string) => tripsStore.getState().trips.get(id);
export const tripsOnRide = (id: string) => allTrips().filter(({ ride }) => rideId(ride) === id);

/** Every saved journey whose run is known. */
export const savedLegs = (): PlannedLeg[] =>
  allTrips().flatMap(({ ride, leg }) => (leg ? { ...ride, ...leg } : []));

function show(id: string, trip: Trip | undefined) {
  const trips = new Map(tripsStore.getState().trips);
  if (trip) trips.set(id, trip);
  else trips.delete(id);
  tripsStore.setState({ trips });
}

/** Shows the change at once, and takes it back if storage refuses it. */
async function commit({ id, ticket }: Trip, after: Trip | undefined) {
  const stored = ticket ? tickets : pins;
  const before = findTrip(id);
  show(id, after);
  try {
    await (after ? stored.write(id, after) : stored.remove(id));
  } catch (error) {
    if (findTrip(id) === after) show(id, before);
    throw error;
  }
}

export const storeTrip = (trip: Trip) => commit(trip, trip);
export const eraseTrip = (trip: Trip) => commit(trip, undefined);

/** Does nothing for a trip that has been removed meanwhile, or that comes out the same. */
export async function changeTrip(id: string, change: (trip: Trip) => Partial<Trip>) {
  const before = findTrip(id);
  const after = before && { ...before, ...change(before) };
  if (after && JSON.stringify(after) !== JSON.stringify(before)) await storeTrip(after);
}

/** For news from the network. A full disk keeps the older copy, and must not fail the reply. */
export const amendTrip: typeof changeTrip = (id, change) =>
  changeTrip(id, change).catch(() => undefined);
