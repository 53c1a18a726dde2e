import { deflateSync, inflateSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { Reply } from '@/src/domain/records/reply';
import { DAY_MS, MINUTE_MS } from '@/src/domain/time';
import type { ErrorCode, ErrorDetails } from '../errors';
import { ENTRY_OVERHEAD_BYTES, PARSED_MAX_BYTES } from '../limits';
import type { Store } from './store';

type Answer = { reply: Reply<object> } | { refusal: { code: ErrorCode; details: ErrorDetails } };

interface Lifetime {
  fetchedAtMs: number;
  freshForMs: number;
  usableStaleForMs?: number;
}

export type Entry = Answer & Lifetime;

const keptForMs = ({ freshForMs, usableStaleForMs = DAY_MS }: Lifetime) =>
  freshForMs + usableStaleForMs;

export const overdueMs = ({ fetchedAtMs, freshForMs }: Lifetime, nowMs: number) =>
  nowMs - fetchedAtMs - freshForMs;

export const isGoodEnough = (copy: Lifetime, graceMs: number | undefined, nowMs: number) =>
  overdueMs(copy, nowMs) < (graceMs ?? 0);

/** `version` names the shape of the records, so that a release never reads another's. */
export function createCache(store: Store, version: string, now: () => number) {
  const parsed = new LRUCache<string, Entry>({ maxSize: PARSED_MAX_BYTES });
  const packedAs = new WeakMap<Entry, string>();

  // An entry from the future means that the clock was set back, and its age is unknown.
  const isYoungerThan = ({ fetchedAtMs }: Entry, limitMs: number) =>
    now() - fetchedAtMs < limitMs && fetchedAtMs - now() < MINUTE_MS;
  const isFresh = (entry: Entry) => isYoungerThan(entry, entry.freshForMs);

  function hold(key: string, json: string, packed: string) {
    const entry: Entry = JSON.parse(json);
    parsed.set(key, entry, { size: json.length + ENTRY_OVERHEAD_BYTES });
    packedAs.set(entry, packed);
  }

  function unpack(key: string, packed: string) {
    try {
      const json = inflateSync(Buffer.from(packed, 'base64')).toString();
      // A Redis that was away for a while comes back with older copies than this instance has.
      if (JSON.parse(json).fetchedAtMs >= (parsed.peek(key)?.fetchedAtMs ?? 0))
        hold(key, json, packed);
    } catch {
      // A damaged entry is a miss, and the next call replaces it.
      return;
    }
  }

  return {
    isFresh,

    async read(key: string): Promise<Entry | undefined> {
      let entry = parsed.get(key);
      if (entry && isFresh(entry)) return entry;

      const packed = await store.get(`${version}:${key}`);
      if (packed && packed !== (entry && packedAs.get(entry))) unpack(key, packed);
      entry = parsed.get(key);
      return entry && isYoungerThan(entry, keptForMs(entry)) ? entry : undefined;
    },

    async write(key: string, entry: Entry) {
      const json = JSON.stringify(entry);
      const packed = deflateSync(json).toString('base64');
      hold(key, json, packed);
      await store.set(`${version}:${key}`, packed, Math.ceil(keptForMs(entry)));
    },
  };
}

export type Cache = ReturnType<typeof createCache>;
