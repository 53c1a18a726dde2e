import { hash } from 'node:crypto';
import { openLedgerFile } from '../budget/ledgerFile';
import { redisStore } from '../cache/redisStore';
import { memoryStore } from '../cache/store';
import type { Log } from '../monitoring/log';
import type { Settings } from '../settings';

export const fingerprint = (text: string) => hash('sha256', text).slice(0, 8);

/** Where the cache and the count of calls are kept. Each key has its own, wherever that is. */
export async function openState(settings: Settings, log: Log, now: () => number) {
  const { RAIL_API_URL, RAIL_API_KEY, REDIS_URL, STATE_DIR } = settings;
  // A real key that is tried against a stand-in provider must not spend the real count.
  const fileName = `calls-${fingerprint(new URL(RAIL_API_URL).origin + RAIL_API_KEY)}.json`;
  const opening = STATE_DIR ? openLedgerFile(STATE_DIR, fileName) : undefined;
  const memory = memoryStore(now);
  if (!REDIS_URL) return { store: memory, ledgerFile: await opening };

  return {
    // Redis keeps the count too, so an instance with no disk may still start.
    ledgerFile: await opening?.catch((error: Error) => void log(error.message)),
    store: await redisStore(REDIS_URL, `seeti:${fingerprint(RAIL_API_KEY)}:`, memory, log),
  };
}
