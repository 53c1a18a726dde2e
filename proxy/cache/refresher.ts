import { setTimeout as sleep } from 'node:timers/promises';
import { istInstant, MINUTE_MS } from '@/src/domain/time';
import type { Requester } from '../budget/clients';
import type { Caller } from '../calls/caller';
import type { Call } from '../calls/circuitBreaker';
import { isNegativeAnswer, lostData, ProxyError } from '../errors';
import { ANSWER_WITHIN_MS } from '../limits';
import type { Lookup } from '../data/lookups';
import type { RailProvider } from '../providers/provider';
import { isGoodEnough, overdueMs, type Cache, type Entry } from './cache';
import type { Store } from './store';

const REFUSAL_FRESH_FOR_MS = 2 * MINUTE_MS;
const LOCK_POLL_MS = 50;

type Outcome = { entry: Entry } | { turnedAway: Requester; reason: unknown };

/** Trains and stations do not vanish, so an answer that would erase a good copy is a failure. */
async function askToReplace(
  copy: object,
  lookup: Lookup<object>,
  provider: RailProvider,
  nowMs: number,
) {
  const record = await lookup.ask(provider).catch((error: unknown) => {
    throw error instanceof ProxyError && isNegativeAnswer(error) ? lostData(error.code) : error;
  });
  if (lookup.hasLostData?.(record, copy, nowMs)) throw lostData('an empty or shrunken list');
  return record;
}

/** Makes one provider call for all who want the same lookup, in this instance or another. */
export function createRefresher(cache: Cache, store: Store, caller: Caller, now: () => number) {
  const underWay = new Map<string, Promise<Outcome>>();

  async function fetchEntry(lookup: Lookup<object>, call: Call, copy?: object): Promise<Entry> {
    try {
      const record = await caller.call(call, (provider) =>
        copy ? askToReplace(copy, lookup, provider, now()) : lookup.ask(provider),
      );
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
      const cached = await cache.read(lookup.key);
      if (cached && cache.isFresh(cached)) return { entry: cached };

      const copy = cached && 'reply' in cached ? cached : undefined;
      const call = {
        kind: lookup.kind,
        key: lookup.key,
        clientId: requester.clientId,
        hasCopy: !!copy,
      };
      try {
        await caller.admit(call, {
          priority: requester.priority,
          copy: copy && {
            overdueMs: overdueMs(copy, now()),
            isGoodEnough: isGoodEnough(copy, lookup.graceMs, now()),
          },
        });
      } catch (reason) {
        return { turnedAway: requester, reason };
      }
      const entry = await fetchEntry(lookup, call, copy?.reply);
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
    const { clientId, priority } = outcome.turnedAway;
    if (clientId === requester.clientId && priority === requester.priority) throw outcome.reason;
    return refresh(lookup, requester);
  };
}
