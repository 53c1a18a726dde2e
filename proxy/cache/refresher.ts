import { setTimeout as sleep } from 'node:timers/promises';
import { istInstant, MINUTE_MS } from '@/src/domain/time';
import type { Requester } from '../budget/clients';
import type { Caller } from '../calls/caller';
import { isNegativeAnswer, ProxyError } from '../errors';
import { ANSWER_WITHIN_MS } from '../limits';
import type { Lookup } from '../data/lookups';
import type { Cache, Entry } from './cache';
import type { Store } from './store';

const REFUSAL_FRESH_FOR_MS = 2 * MINUTE_MS;
const LOCK_POLL_MS = 50;

type Outcome = { entry: Entry } | { turnedAway: Requester; reason: unknown };

/** Makes one provider call for all who want the same lookup, in this instance or another. */
export function createRefresher(cache: Cache, store: Store, caller: Caller, now: () => number) {
  const underWay = new Map<string, Promise<Outcome>>();

  async function fetchEntry(lookup: Lookup<object>, hasCopy: boolean): Promise<Entry> {
    try {
      const record = await caller.call(lookup, (provider) => lookup.ask(provider, hasCopy));
      const fetchedAtMs = now();
      return {
        reply: { ...record, fetchedAt: istInstant(fetchedAtMs) },
        fetchedAtMs,
        freshForMs: lookup.freshForMs(record, fetchedAtMs),
        usableStaleForMs: lookup.usableStaleForMs,
      };
    } catch (error) {
      if (!(error instanceof ProxyError && isNegativeAnswer(error))) throw error;
      return {
        refusal: { code: error.code, details: error.details },
        fetchedAtMs: now(),
        freshForMs: REFUSAL_FRESH_FOR_MS,
        usableStaleForMs: 0,
      };
    }
  }

  async function waitForLock(key: string) {
    for (let waitedMs = 0; waitedMs < ANSWER_WITHIN_MS; waitedMs += LOCK_POLL_MS) {
      const unlock = await store.lock(key);
      if (unlock) return unlock;
      await sleep(LOCK_POLL_MS);
    }
    throw new ProxyError('PROVIDER_TIMEOUT');
  }

  async function attempt(lookup: Lookup<object>, requester: Requester): Promise<Outcome> {
    const unlock = await waitForLock(lookup.key);
    try {
      const copy = await cache.read(lookup.key);
      if (copy && cache.isFresh(copy)) return { entry: copy };
      try {
        await caller.admit(lookup, requester, copy && (now() - copy.fetchedAtMs) / copy.freshForMs);
      } catch (reason) {
        return { turnedAway: requester, reason };
      }
      const entry = await fetchEntry(lookup, copy !== undefined && 'reply' in copy);
      await cache.write(lookup.key, entry);
      return { entry };
    } finally {
      await unlock();
    }
  }

  return async function refresh(lookup: Lookup<object>, requester: Requester): Promise<Entry> {
    const shared =
      underWay.get(lookup.key) ??
      attempt(lookup, requester).finally(() => underWay.delete(lookup.key));
    underWay.set(lookup.key, shared);
    const outcome = await shared;
    if ('entry' in outcome) return outcome.entry;

    // The shared attempt was refused for another client's limit or priority, so try under our own.
    const { address, priority } = outcome.turnedAway;
    if (address === requester.address && priority === requester.priority) throw outcome.reason;
    return refresh(lookup, requester);
  };
}
