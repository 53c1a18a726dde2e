import { LRUCache } from 'lru-cache';
import { CLIENTS_COUNTED_MAX } from '../limits';

export interface Count {
  total: number;
  resetsInMs: number;
}

/** Adds to a key's count. Its window opens at the first use, and the key is erased when it ends. */
export type Counter = (key: string, by: number) => Promise<Count>;

export function memoryCounter(windowMs: number, now: () => number): Counter {
  const windows = new LRUCache<string, { total: number; endsAtMs: number }>({
    max: CLIENTS_COUNTED_MAX,
    ttl: windowMs,
    ttlAutopurge: true,
  });
  return async (key, by) => {
    let open = windows.get(key);
    if (!open || open.endsAtMs <= now()) {
      open = { total: 0, endsAtMs: now() + windowMs };
      windows.set(key, open);
    }
    open.total += by;
    return { total: open.total, resetsInMs: open.endsAtMs - now() };
  };
}
