import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { RailError } from '@/src/api/client';
import { pnrQuery, ticketSchema, type Ticket } from '@/src/api/pnrQuery';
import type { RailQuery } from '@/src/api/query';
import { collection } from '@/src/device/storage';
import { legOf, legSchema } from '@/src/domain/pnr/journey';
import { hasAnyoneMoved } from '@/src/domain/pnr/movement';
import { reportedArrival } from '@/src/domain/pnr/rideProgress';
import type { LiveStatus } from '@/src/domain/records/live';
import { dropRoute, keepRoute } from './savedRoutes';

const savedPnrSchema = z.object({
  ticket: ticketSchema,
  /** Copied from the route, so that Home need not read a route for each ticket. */
  leg: legSchema.nullable().default(null),
  arrival: z.object({ atMs: z.number(), hasHappened: z.boolean() }).nullable().default(null),
  /** The last check before something moved. A check that finds nothing new leaves it be. */
  earlier: ticketSchema.pick({ fetchedAt: true, passengers: true }).nullable().default(null),
  /** The railway has deleted the PNR, so this copy is the last. */
  isGone: z.boolean().default(false),
});
export type SavedPnr = z.infer<typeof savedPnrSchema>;

const stored = collection('pnrs', savedPnrSchema);

export const savedPnrsStore = createStore<{ saved: ReadonlyMap<string, SavedPnr> }>(() => ({
  saved: new Map(),
}));

export async function loadSavedPnrs() {
  savedPnrsStore.setState({ saved: await stored.readAll() });
}

const findSaved = (pnr: string) => savedPnrsStore.getState().saved.get(pnr);

function show(pnr: string, record: SavedPnr | undefined) {
  const saved = new Map(savedPnrsStore.getState().saved);
  if (record) saved.set(pnr, record);
  else saved.delete(pnr);
  savedPnrsStore.setState({ saved });
}

/** Shows the change at once, and takes it back if storage refuses it. */
async function commit(pnr: string, record: SavedPnr | undefined) {
  const before = findSaved(pnr);
  show(pnr, record);
  try {
    await (record ? stored.write(pnr, record) : stored.remove(pnr));
  } catch (error) {
    if (findSaved(pnr) === record) show(pnr, before);
    throw error;
  }
}

/** For news from the network. A full disk keeps the older copy, and must not fail the reply. */
async function amend(pnr: string, change: (saved: SavedPnr) => Partial<SavedPnr>) {
  const saved = findSaved(pnr);
  if (saved) await commit(pnr, { ...saved, ...change(saved) }).catch(() => false);
}

/** Keeps a saved ticket's route. With no signal it does nothing, and can be called again later. */
export async function attachRoute(pnr: string) {
  const saved = findSaved(pnr);
  const route = saved && (await keepRoute(saved.ticket.trainNumber).catch(() => null));
  if (route) await amend(pnr, ({ ticket }) => ({ leg: legOf(ticket, route.stops) }));
}

export async function savePnr(ticket: Ticket) {
  await commit(ticket.pnr, savedPnrSchema.parse({ ticket }));
  void attachRoute(ticket.pnr);
}

/** Resolves to a function that undoes it. */
export async function removePnr(record: SavedPnr) {
  const { pnr, trainNumber } = record.ticket;
  await commit(pnr, undefined);
  const isRouteShared = [...savedPnrsStore.getState().saved.values()].some(
    ({ ticket }) => ticket.trainNumber === trainNumber,
  );
  const restoreRoute = isRouteShared ? undefined : await dropRoute(trainNumber);
  return async () => {
    await commit(pnr, record);
    await restoreRoute?.();
  };
}

/** Lets a late journey stay on Home, and one that has arrived sink. */
export const noteLiveStatus = (pnr: string, live: LiveStatus) =>
  amend(pnr, ({ ticket, arrival }) => ({ arrival: reportedArrival(ticket, live) ?? arrival }));

const tripOf = ({ trainNumber, journeyDate, boardingCode, destCode }: Ticket) =>
  [trainNumber, journeyDate, boardingCode, destCode].join();

function afterCheck({ ticket: last, earlier }: SavedPnr, ticket: Ticket): Partial<SavedPnr> {
  // A boarding point can be changed, and the railway reuses old numbers.
  if (tripOf(last) !== tripOf(ticket)) return savedPnrSchema.parse({ ticket });
  const { fetchedAt, passengers } = last;
  const hasMoved = hasAnyoneMoved(passengers, ticket.passengers);
  return { ticket, isGone: false, earlier: hasMoved ? { fetchedAt, passengers } : earlier };
}

/** A PNR check that also keeps the saved copy up to date, if there is one. */
export function ticketQuery(pnr: string): RailQuery<Ticket> {
  const query = pnrQuery(pnr);
  return {
    ...query,
    readSaved: async () => findSaved(pnr)?.ticket ?? query.readSaved(),
    async fetch(options) {
      const ticket = await query.fetch(options).catch(async (error: unknown) => {
        const isGone = error instanceof RailError && error.kind === 'notFound';
        if (isGone) await amend(pnr, () => ({ isGone }));
        throw error;
      });
      await amend(pnr, (saved) => afterCheck(saved, ticket));
      void attachRoute(pnr);
      return ticket;
    },
  };
}
