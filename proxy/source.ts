import { LRUCache } from 'lru-cache';
import type { PnrRecord } from '@/src/domain/records/pnr';
import type { Reply } from '@/src/domain/records/reply';
import { istInstant } from '@/src/domain/time';
import { hasCode, ProxyError } from './errors';
import { ANSWER_WITHIN_MS } from './limits';
import type { Lookup } from './lookups';
import type { RailProvider } from './providers/provider';

/**
 * Rail data, as one request sees it. Every promise settles within 8 s of the request's arrival.
 * Replies are shared between requests, so they must not be changed.
 */
export interface Source {
  now(): number;
  /** A fresh copy, else one call for all who ask, else the last good copy marked `stale`. */
  get<T extends object>(lookup: Lookup<T>): Promise<Reply<T>>;
  /** For extras: a copy of any age, else a call if the budget has room to spare, else null. */
  getIfRoom<T extends object>(lookup: Lookup<T>): Promise<Reply<T> | null>;
  /** The cached copy, marked `stale` when past its lifetime. Never calls. */
  peek<T extends object>(key: string): Promise<Reply<T> | null>;
  /** Caches a reply, as fresh for `freshForMs` from its `fetchedAt`. */
  put<T extends object>(key: string, reply: Reply<T>, freshForMs: number): Promise<void>;
  /** Always a call, and never cached. */
  pnr(pnr: string): Promise<Reply<PnrRecord>>;
}

export function createSources(provider: RailProvider, now: () => number): () => Source {
  const copies = new LRUCache<string, { reply: Reply<object>; freshUntilMs: number }>({
    max: 2000,
  });
  const flights = new Map<string, Promise<Reply<object>>>();

  const peek = async <T extends object>(key: string) => {
    const copy = copies.get(key);
    if (!copy) return null;
    return (now() < copy.freshUntilMs ? copy.reply : { ...copy.reply, stale: true }) as Reply<T>;
  };
  const put = async (key: string, reply: Reply<object>, freshForMs: number) => {
    copies.set(key, { reply, freshUntilMs: Date.parse(reply.fetchedAt) + freshForMs });
  };
  async function call<T extends object>(lookup: Lookup<T>) {
    const reply = { ...(await lookup.ask(provider)), fetchedAt: istInstant(now()) };
    await put(lookup.key, reply, lookup.freshForMs(reply, now()));
    return reply;
  }

  return () => {
    const deadlineMs = performance.now() + ANSWER_WITHIN_MS;
    const inTime = <T>(work: Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new ProxyError('PROVIDER_TIMEOUT')),
          deadlineMs - performance.now(),
        );
        work.then(resolve, reject).finally(() => clearTimeout(timer));
      });

    async function get<T extends object>(lookup: Lookup<T>): Promise<Reply<T>> {
      const copy = await peek<T>(lookup.key);
      if (copy && !copy.stale) return copy;
      const flight =
        flights.get(lookup.key) ?? call(lookup).finally(() => flights.delete(lookup.key));
      flights.set(lookup.key, flight);
      return inTime(flight as Promise<Reply<T>>).catch((error: unknown) => {
        if (!copy || hasCode(error, 'NOT_FOUND', 'DOES_NOT_RUN', 'BAD_INPUT')) throw error;
        return copy;
      });
    }

    return {
      now,
      get,
      peek,
      put,
      getIfRoom: async <T extends object>(lookup: Lookup<T>) =>
        (await peek<T>(lookup.key)) ?? get(lookup).catch(() => null),
      pnr: async (pnr) => ({ ...(await provider.pnr(pnr)), fetchedAt: istInstant(now()) }),
    };
  };
}
