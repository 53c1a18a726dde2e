import type { z } from 'zod';
import { trueNowMs } from '@/src/device/clock';
import type { Provenance } from '@/src/domain/records/reply';
import { askProxy, type RailRequest } from './client';
import { purposeParams, type FetchOptions } from './purpose';
import { cacheResponse, readCachedResponse } from './responseCache';

/** One question for the proxy, and where its last answer is kept. Usable without React. */
export interface RailQuery<T> {
  key: string;
  /** How long an answer is good enough to show without asking again. */
  freshForMs: number;
  fetch(options?: FetchOptions): Promise<T>;
  readSaved(): Promise<T | null>;
}

/** A GET whose every success is kept in the response cache. */
export function cachedQuery<T>(
  schema: z.ZodType<T>,
  { url, params = {} }: Pick<RailRequest, 'url' | 'params'>,
  freshForMs = 0,
): RailQuery<T> {
  const key = `${url} ${JSON.stringify(params, Object.keys(params).sort())}`;
  return {
    key,
    freshForMs,
    readSaved: () => readCachedResponse(key, schema),
    async fetch(options) {
      const reply = await askProxy(schema, {
        url,
        params: { ...params, ...purposeParams(options) },
      });
      void cacheResponse(key, reply);
      return reply;
    },
  };
}

/**
 * Spares a call while the saved copy is fresh. Sample data never counts as fresh, so that it
 * cannot outlast the proxy's change to a real provider.
 */
export async function savedOrFetched<T extends Provenance>(
  query: RailQuery<T>,
  options?: FetchOptions,
): Promise<T> {
  const saved = query.freshForMs > 0 ? await query.readSaved() : null;
  const isFresh =
    saved &&
    !saved.stale &&
    !saved.sample &&
    trueNowMs() - Date.parse(saved.fetchedAt) < query.freshForMs;
  return isFresh ? saved : query.fetch(options);
}
