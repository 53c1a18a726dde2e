import type { PnrRecord } from '@/src/domain/records/pnr';
import type { Reply } from '@/src/domain/records/reply';
import { istInstant, MINUTE_MS } from '@/src/domain/time';
import type { Requester } from '../budget/clients';
import type { Cache, Entry } from '../cache/cache';
import type { Caller } from '../calls/caller';
import { hasCode, ProxyError } from '../errors';
import { ANSWER_WITHIN_MS } from '../limits';
import type { Lookup } from './lookups';
import type { Metrics } from '../monitoring/metrics';

/** An automatic refresh that is put off for less than this has been slowed, and has not failed. */
const SLOWED_UP_TO_MS = 4 * MINUTE_MS;
/** With less time than this left, no call is started. */
const SHORTEST_CALL_MS = 50;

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

export interface SourceParts {
  cache: Cache;
  caller: Caller;
  refresh(lookup: Lookup<object>, requester: Requester): Promise<Entry>;
  metrics: Metrics;
  now: () => number;
}

const staleReplies = new WeakMap<Entry, Reply<object>>();

/** Always the same object for an entry, which lets its body be made once. */
function replyIn<T>(entry: Entry, isStale = false): Reply<T> {
  if ('refusal' in entry) throw new ProxyError(entry.refusal.code, entry.refusal.details);
  if (!isStale) return entry.reply as Reply<T>;
  if (!staleReplies.has(entry)) staleReplies.set(entry, { ...entry.reply, stale: true });
  return staleReplies.get(entry) as Reply<T>;
}

export function openSource(
  { cache, caller, refresh, metrics, now }: SourceParts,
  requester: Requester,
): Source {
  const deadlineMs = performance.now() + ANSWER_WITHIN_MS;

  /** Work that runs late goes on, so that its answer is in the cache for the Retry. */
  const inTime = <T>(work: () => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      const giveUp = () => reject(new ProxyError('PROVIDER_TIMEOUT'));
      const leftMs = deadlineMs - performance.now();
      if (leftMs < SHORTEST_CALL_MS) return giveUp();
      const timer = setTimeout(giveUp, leftMs);
      work()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });

  let probe: Promise<Entry> | undefined;
  /** In an outage a request's first call is a probe. Its other calls wait for that to succeed. */
  function refreshAfterProbe(lookup: Lookup<object>, priority: Requester['priority']) {
    const start = () => refresh(lookup, { ...requester, priority });
    if (!caller.isProviderDown()) return start();
    return probe ? probe.then(start) : (probe = start());
  }

  async function get<T extends object>(
    lookup: Lookup<T>,
    priority = requester.priority,
  ): Promise<Reply<T>> {
    const copy = await cache.read(lookup.key);
    const isHit = copy && cache.isFresh(copy);
    metrics.lookups.inc({ result: isHit ? 'hit' : 'miss' });
    if (isHit) return replyIn(copy);

    return inTime(() => refreshAfterProbe(lookup, priority)).then(replyIn<T>, (error) => {
      if (!copy) throw error;
      metrics.lookups.inc({ result: 'old_copy' });
      const isSlowed =
        priority === 'automatic' &&
        hasCode(error, 'BUDGET_SPENT', 'TOO_MANY_REQUESTS') &&
        now() - copy.fetchedAtMs < copy.freshForMs + SLOWED_UP_TO_MS;
      return replyIn<T>(copy, !isSlowed);
    });
  }

  async function peek<T extends object>(key: string) {
    const copy = await cache.read(key);
    return copy && 'reply' in copy ? replyIn<T>(copy, !cache.isFresh(copy)) : null;
  }

  return {
    now,
    get: (lookup) => get(lookup),
    peek,
    getIfRoom: async <T extends object>(lookup: Lookup<T>) =>
      (await peek<T>(lookup.key)) ?? get(lookup, 'automatic').catch(() => null),
    put: (key, reply, freshForMs) =>
      cache.write(key, { reply, freshForMs, fetchedAtMs: Date.parse(reply.fetchedAt) }),
    pnr: (pnr) =>
      inTime(async () => {
        await caller.admit(
          { kind: 'pnr' },
          requester.priority === 'person' ? { ...requester, priority: 'pnr' } : requester,
        );
        const record = await caller.call({ kind: 'pnr' }, (provider) => provider.pnr(pnr));
        return { ...record, fetchedAt: istInstant(now()) };
      }),
  };
}
