import pLimit from 'p-limit';
import { z } from 'zod';
import { trueNowMs } from '@/src/device/clock';
import { collection, RESPONSE_CACHE } from '@/src/device/storage';

/** A third of the 6 MB that Android allows, which leaves the rest to alarms, PNRs and routes. */
export const CACHE_MAX_CHARS = 2_000_000;
const ENTRY_MAX_CHARS = 250_000;

const entries = collection(RESPONSE_CACHE, z.object({ savedAtMs: z.number(), reply: z.unknown() }));

/** Stored lengths, oldest entry first. Read at the first save, to keep it out of start-up. */
let ledger: Map<string, number> | undefined;
const inTurn = pLimit(1);

async function readLedger() {
  const [sizes, sound] = await Promise.all([entries.sizes(), entries.readAll()]);
  const savedAtMs = (key: string) => sound.get(key)?.savedAtMs ?? 0;
  return new Map([...sizes].sort(([a], [b]) => savedAtMs(a) - savedAtMs(b)));
}

async function evictAndWrite(key: string, reply: unknown) {
  const entry = { savedAtMs: trueNowMs(), reply };
  const size = JSON.stringify(entry).length;
  if (size > ENTRY_MAX_CHARS) return false;

  ledger ??= await readLedger();
  ledger.delete(key);
  ledger.set(key, size);
  let total = [...ledger.values()].reduce((sum, chars) => sum + chars, 0);
  for (const [oldest, chars] of ledger) {
    if (total <= CACHE_MAX_CHARS) break;
    await entries.remove(oldest);
    ledger.delete(oldest);
    total -= chars;
  }
  await entries.write(key, entry);
  return true;
}

/** Resolves to whether the reply was kept. A full disk must not fail a reply that arrived. */
export const cacheResponse = (key: string, reply: unknown) =>
  inTurn(evictAndWrite, key, reply).catch(() => false);

/** Await it before erasing storage. Queued saves finish, and the ledger's keys, PNRs too, go. */
export const forgetCacheLedger = () =>
  inTurn(() => {
    ledger = undefined;
  });

/** Erases the replies whose keys start so, except any that `isKept` picks. */
export const forgetResponses = (
  keyPrefix: string,
  isKept?: (key: string, savedAtMs: number) => boolean,
) =>
  inTurn(async () => {
    for (const [key, { savedAtMs }] of await entries.readAll(keyPrefix)) {
      if (isKept?.(key, savedAtMs)) continue;
      await entries.remove(key);
      ledger?.delete(key);
    }
  });

export async function readCachedResponse<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  const entry = await entries.read(key);
  return entry && (schema.safeParse(entry.reply).data ?? null);
}
