import { RailError } from '@/src/api/client';
import { pnrQuery, type Ticket } from '@/src/api/pnrQuery';
import type { RailQuery } from '@/src/api/query';
import { legOf } from '@/src/domain/pnr/journey';
import { hasAnyoneMoved } from '@/src/domain/pnr/movement';
import { amend, commit, findSaved, savedPnrSchema, type SavedPnr } from '@/src/stores/savedPnrs';
import { keepRoute } from './routeQuery';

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
