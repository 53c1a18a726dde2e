import { LRUCache } from 'lru-cache';
import { ENTRY_OVERHEAD_BYTES, STORED_MAX_BYTES } from '../limits';
import { memoryCounter, type Counter } from './counter';

/** One text that every instance reads and changes. */
export interface SharedText {
  read(): Promise<string | null>;
  /** False if it is no longer `expected`, because another instance changed it first. */
  swap(expected: string | null, text: string): Promise<boolean>;
}

/** All that instances of the proxy have in common. No method fails for want of the store. */
export interface Store {
  get(key: string): Promise<string | null>;
  set(key: string, text: string, keepForMs: number): Promise<void>;
  /** Gives the function that unlocks, or null while another instance has the lock. */
  lock(key: string): Promise<(() => Promise<unknown>) | null>;
  /** The budget's ledger, where there are other instances to share it with. */
  ledger?: SharedText;
  counter(name: string, windowMs: number): Counter;
  close(): void;
}

export function memoryStore(now: () => number): Store {
  const texts = new LRUCache<string, string>({
    maxSize: STORED_MAX_BYTES,
    sizeCalculation: (text) => text.length + ENTRY_OVERHEAD_BYTES,
  });
  return {
    get: async (key) => texts.get(key) ?? null,
    set: async (key, text, ttl) => void texts.set(key, text, { ttl }),
    lock: async () => async () => {},
    counter: (_, windowMs) => memoryCounter(windowMs, now),
    close: () => texts.clear(),
  };
}
