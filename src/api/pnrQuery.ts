import type { z } from 'zod';
import { pnrRecordSchema } from '@/src/domain/records/pnr';
import { replyOf } from '@/src/domain/records/reply';
import { MINUTE_MS } from '@/src/domain/time';
import { askProxy } from './client';
import { purposeParams } from './purpose';
import type { RailQuery } from './query';
import { cacheResponse, readCachedResponse } from './responseCache';

export const ticketSchema = replyOf(pnrRecordSchema);
export type Ticket = z.infer<typeof ticketSchema>;

/** A POST, which keeps the number out of every URL. */
export function pnrQuery(pnr: string): RailQuery<Ticket> {
  const key = `pnr ${pnr}`;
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
