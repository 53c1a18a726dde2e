import { randomUUID } from 'node:crypto';
import { Redis } from 'ioredis';
import { SECOND_MS } from '@/src/domain/time';
import { LEDGER_KEPT_MS } from '../budget/ledger';
import { ANSWER_WITHIN_MS } from '../limits';
import type { Log } from '../monitoring/log';
import type { Store } from './store';

const LOCK_MS = ANSWER_WITHIN_MS + SECOND_MS;

const DELETE_IF_UNCHANGED = `
  if redis.call('get', KEYS[1]) == ARGV[1] then redis.call('del', KEYS[1]) end`;
const SET_IF_UNCHANGED = `
  if (redis.call('get', KEYS[1]) or '') ~= ARGV[1] then return false end
  return redis.call('set', KEYS[1], ARGV[2], 'PX', ARGV[3])`;
const COUNT_IN_WINDOW = `
  redis.call('set', KEYS[1], 0, 'PX', ARGV[2], 'NX')
  return { redis.call('incrby', KEYS[1], ARGV[1]), redis.call('pttl', KEYS[1]) }`;

/** Everything is kept in `memory` too, and an instance that loses Redis carries on from there. */
export async function redisStore(
  url: string,
  keyPrefix: string,
  memory: Store,
  log: Log,
): Promise<Store> {
  // A command must fail at once, not wait for a Redis that is gone or silent.
  const redis = new Redis(url, {
    keyPrefix,
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    connectTimeout: 2 * SECOND_MS,
    socketTimeout: SECOND_MS,
  });
  const reportLoss = (error: Error) =>
    log(`Redis failed, so this instance is working from its own memory. (${error})`);
  // A lost connection is logged once, not for each command that it fails.
  const report = (error: Error) => redis.status === 'ready' && reportLoss(error);
  const orElse = <T>(command: Promise<T>, fallback: T) =>
    command.catch((error: Error) => {
      report(error);
      return fallback;
    });
  redis.on('error', reportLoss).on('ready', () => log('Connected to Redis.'));
  await redis.connect().catch(report);

  return {
    get: async (key) => (await orElse(redis.get(key), null)) ?? memory.get(key),
    async set(key, text, keepForMs) {
      await memory.set(key, text, keepForMs);
      await redis.set(key, text, 'PX', keepForMs).catch(report);
    },
    async lock(key) {
      const [lockKey, holder] = [`lock:${key}`, randomUUID()];
      if (!(await orElse(redis.set(lockKey, holder, 'PX', LOCK_MS, 'NX'), 'OK'))) return null;
      return () => redis.eval(DELETE_IF_UNCHANGED, 1, lockKey, holder).catch(report);
    },
    ledger: {
      read: () => orElse(redis.get('ledger'), null),
      async swap(expected, text) {
        const swap = redis.eval(
          SET_IF_UNCHANGED,
          1,
          'ledger',
          expected ?? '',
          text,
          LEDGER_KEPT_MS,
        );
        return Boolean(await orElse(swap, 'OK'));
      },
    },
    counter(name, windowMs) {
      const countHere = memory.counter(name, windowMs);
      return async (key, by) => {
        const here = await countHere(key, by);
        const shared = await orElse(
          redis.eval(COUNT_IN_WINDOW, 1, `${name}:${key}`, by, windowMs),
          null,
        );
        return Array.isArray(shared) ? { total: shared[0], resetsInMs: shared[1] } : here;
      };
    },
    close: () => redis.disconnect(),
  };
}
