import { RailError } from '@/src/api/client';
import { forgetPnrReply, pnrQuery } from '@/src/api/pnrQuery';
import type { RailQuery } from '@/src/api/query';
import { trueNowMs } from '@/src/device/clock';
import type { Ticket } from '@/src/domain/records/pnr';
import { withTicket } from '@/src/domain/trip/updates';
import { amendTrip, findTrip } from '@/src/stores/trips';

/** A PNR check that also keeps the saved copy up to date, if there is one. */
export function ticketQuery(pnr: string): RailQuery<Ticket> {
  const query = pnrQuery(pnr);
  return {
    ...query,
    readSaved: async () => findTrip(pnr)?.ticket ?? query.readSaved(),
    async fetch(options) {
      const wasSaved = findTrip(pnr) !== undefined;
      const ticket = await query.fetch(options).catch(async (error: unknown) => {
        const isGone = error instanceof RailError && error.kind === 'notFound';
        if (isGone) await amendTrip(pnr, () => ({ isGone, notFoundAtMs: trueNowMs() }));
        throw error;
      });
      if (wasSaved && !findTrip(pnr)) await forgetPnrReply(pnr);
      await amendTrip(pnr, (trip) => withTicket(trip, ticket));
      return ticket;
    },
  };
}
