import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { ticketSchema } from '@/src/api/pnrQuery';
import { collection } from '@/src/device/storage';
import { legSchema } from '@/src/domain/pnr/journey';
import { reportedArrival } from '@/src/domain/pnr/rideProgress';
import type { LiveStatus } from '@/src/domain/records/live';
import { dropRoute } from './savedRoutes';

export const savedPnrSchema = z.object({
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

export const findSaved = (pnr: string) => savedPnrsStore.getState().saved.get(pnr);

function show(pnr: string, record: SavedPnr | undefined) {
  const saved = new Map(savedPnrsStore.getState().saved);
  if (record) saved.set(pnr, record);
  else saved.delete(pnr);
  savedPnrsStore.setState({ saved });
}

/** Shows the change at once, and takes it back if storage refuses it. */
export async function commit(pnr: string, record: SavedPnr | undefined) {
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
export async function amend(pnr: string, change: (saved: SavedPnr) => Partial<SavedPnr>) {
  const saved = findSaved(pnr);
  if (saved) await commit(pnr, { ...saved, ...change(saved) }).catch(() => false);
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
