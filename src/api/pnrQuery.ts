import { ticketSchema, type Ticket } from '@/src/domain/records/pnr';
import { MINUTE_MS } from '@/src/domain/time';
import { askProxy } from './client';
import { purposeParams } from './purpose';
import type { RailQuery } from './query';
import { cacheResponse, forgetResponses, readCachedResponse } from './responseCache';

const KEY_PREFIX = 'pnr ';

export const forgetPnrReply = (pnr: string) => forgetResponses(KEY_PREFIX + pnr);
export const keepPnrReply = (ticket: Ticket) => cacheResponse(KEY_PREFIX + ticket.pnr, ticket);

export const forgetOldPnrReplies = (beforeMs: number, keptPnrs: readonly string[]) =>
  forgetResponses(
    KEY_PREFIX,
    (key, savedAtMs) => savedAtMs >= beforeMs || keptPnrs.includes(key.slice(KEY_PREFIX.length)),
  );

/** A POST, which keeps the number out of every URL. */
export function pnrQuery(pnr: string): RailQuery<Ticket> {
  const key = KEY_PREFIX + pnr;
  return {
    key,
    freshForMs: MINUTE_MS,
    readSaved: () => readCachedResponse(key, ticketSchema),
    async fetch(options) {
      const ticket = await askProxy(ticketSchema, {
        url: '/v1/pnr',
        method: 'POST',
        data: { pnr },
        params: purposeParams(options),
      });
      void cacheResponse(key, ticket);
      return ticket;
    },
  };
}
