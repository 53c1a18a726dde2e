import { LRUCache } from 'lru-cache';
import { ENTRY_OVERHEAD_BYTES, STORED_MAX_BYTES } from '../limits';
import { memoryCounter, type Counter } from './counter';

/** All that instances of the proxy have in common. No method fails for want of the store. */
export interface Store {
  get(key: string): Promise<string | null>;
  set(key: string, text: string, keepForMs: number): Promise<void>;
  /** Gives the function that unlocks, or null while another instance has the lock. */
  lock(key: string): Promise<(() => Promise<unknown>) | null>;
  /** Replaces the budget's ledger in one step. `change` may run more than once. */
  updateLedger(change: (text: string | null) => string): Promise<void>;
  counter(name: string, windowMs: number): Counter;
  close(): void;
}

export function memoryStore(now: () => number): Store {
  const texts = new LRUCache<string, string>({
    maxSize: STORED_MAX_BYTES,
    sizeCalculation: (text) => text.length + ENTRY_OVERHEAD_BYTES,
  });
  let ledger: string | null = null;
  return {
    get: async (key) => texts.get(key) ?? null,
    set: async (key, text, ttl) => void texts.set(key, text, { ttl }),
    lock: async () => async () => {},
    async updateLedger(change) {
      ledger = change(ledger);
    },
    counter: (_, windowMs) => memoryCounter(windowMs, now),
    close: () => texts.clear(),
  };
}
