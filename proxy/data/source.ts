import { hash, randomUUID } from 'node:crypto';
import type { PnrRecord } from '@/src/domain/records/pnr';
import type { Reply } from '@/src/domain/records/reply';
import { istInstant, MINUTE_MS } from '@/src/domain/time';
import type { Requester } from '../budget/clients';
import type { Priority } from '../budget/rules';
import { isGoodEnough, type Cache, type Entry } from '../cache/cache';
import type { Caller } from '../calls/caller';
import { subjectOf } from '../calls/circuitBreaker';
import { ProxyError } from '../errors';
import { ANSWER_WITHIN_MS } from '../limits';
import { refuseFarDate } from './farDates';
import type { Lookup } from './lookups';
import type { Metrics } from '../monitoring/metrics';

/** A refresh that is put off for less than this gets the copy without the `stale` mark. */
const REFRESH_GRACE_MS = 4 * MINUTE_MS;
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

/** What a request is for. */
export interface Purpose {
  priority: Priority;
  /** A copy this young will do, even past its lifetime. */
  maxAgeMs?: number;
}

const pnrSalt = randomUUID();
/** Tells tickets apart for the circuit breaker. Over 100,000 numbers share each tag. */
const pnrTag = (pnr: string) => hash('sha256', pnrSalt + pnr).slice(0, 4);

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
  { clientId, priority, maxAgeMs = 0 }: Requester & Purpose,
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

  const put: Source['put'] = (key, reply, freshForMs) =>
    cache.write(key, { reply, freshForMs, fetchedAtMs: Date.parse(reply.fetchedAt) });

  const probes = new Map<string, Promise<Entry>>();
  /** In an outage a request's first call about a train is a probe, and its others wait for that. */
  function refreshAfterProbe(lookup: Lookup<object>, requester: Requester) {
    const start = () => refresh(lookup, requester);
    if (!caller.isProviderDown()) return start();
    const earlier = probes.get(subjectOf(lookup.key));
    if (earlier) return earlier.then(start);
    const probe = start();
    probes.set(subjectOf(lookup.key), probe);
    return probe;
  }

  /** Counts tries rather than answers, so that a lookup that keeps failing cannot drain the plan. */
  async function takePromotion({ key, promotedEveryMs }: Lookup<object>) {
    if (!promotedEveryMs) return false;
    const last = await cache.read(`promoted:${key}`);
    if (last && cache.isFresh(last)) return false;
    await put(`promoted:${key}`, { fetchedAt: istInstant(now()) }, promotedEveryMs);
    return true;
  }

  async function get<T extends object>(lookup: Lookup<T>, asked = priority): Promise<Reply<T>> {
    const cached = await cache.read(lookup.key);
    const copy = cached && 'reply' in cached ? cached : undefined;
    const isYoungEnough = copy && now() - copy.fetchedAtMs < maxAgeMs;
    const isHit = cached && (isYoungEnough || cache.isFresh(cached));
    metrics.lookups.inc({ result: isHit ? 'hit' : 'miss' });
    if (isHit) return replyIn(cached);

    if (lookup.date) refuseFarDate(lookup.date, now());
    const need = asked === 'refresh' && (await takePromotion(lookup)) ? 'look' : asked;
    const fetched = inTime(() => refreshAfterProbe(lookup, { clientId, priority: need }));
    return fetched.then(replyIn<T>, (error: unknown) => {
      if (!copy) throw error;
      metrics.lookups.inc({ result: 'old_copy' });
      const graceMs = {
        essential: 0,
        look: lookup.graceMs,
        refresh: Math.max(lookup.graceMs ?? 0, REFRESH_GRACE_MS) + maxAgeMs,
      }[need];
      const isPutOff = error instanceof ProxyError && error.details.isHeldBack;
      return replyIn<T>(copy, !(isPutOff && isGoodEnough(copy, graceMs, now())));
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
      (await peek<T>(lookup.key)) ?? get(lookup, 'refresh').catch(() => null),
    put,
    pnr: (pnr) =>
      inTime(async () => {
        const call = { kind: 'pnr', key: `pnr:${pnrTag(pnr)}`, clientId } as const;
        await caller.admit(call, { priority: priority === 'refresh' ? priority : 'essential' });
        const record = await caller.call(call, (provider) => provider.pnr(pnr));
        return { ...record, fetchedAt: istInstant(now()) };
      }),
  };
}
