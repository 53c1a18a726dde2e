import type { z } from 'zod';
import { askProxy, type RailRequest } from './client';
import { cacheResponse, readCachedResponse } from './responseCache';

export interface FetchOptions {
  signal?: AbortSignal;
  /** Nobody asked for this refresh, so the proxy may put people's first looks before it. */
  isAutomatic?: boolean;
}

/** One question for the proxy, and where its last answer is kept. Usable without React. */
export interface RailQuery<T> {
  key: string;
  /** How long an answer is good enough to show without asking again. */
  freshForMs: number;
  fetch(options?: FetchOptions): Promise<T>;
  readSaved(): Promise<T | null>;
}

export const automaticParam = (isAutomatic?: boolean) => (isAutomatic ? { auto: '1' } : {});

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
    async fetch({ signal, isAutomatic } = {}) {
      const reply = await askProxy(schema, {
        url,
        signal,
        params: { ...params, ...automaticParam(isAutomatic) },
      });
      void cacheResponse(key, reply);
      return reply;
    },
  };
}
