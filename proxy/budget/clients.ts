import { hash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { DAY_MS, MINUTE_MS } from '@/src/domain/time';
import { memoryCounter } from '../cache/counter';
import type { Store } from '../cache/store';
import { ProxyError } from '../errors';
import { USUAL_CLIENT_REQUESTS_PER_MIN, type Settings } from '../settings';
import type { Claim, Priority } from './rules';

export interface Requester {
  /** Stands for the address, which cannot be traced from it without the provider's key. */
  clientId: string;
  priority: Priority;
}

/** A phone on IPv6 owns a whole /64, and could take a new address for each request. */
function networkOf(address: string) {
  if (!address.includes(':') || !ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Counts each address's requests and calls. Many phones can be behind one address. */
export function createClientLimits(settings: Settings, store: Store, now: () => number) {
  const scale = settings.CLIENT_REQUESTS_PER_MIN / USUAL_CLIENT_REQUESTS_PER_MIN;
  // Counted in each instance: a cached answer should not cost a trip to Redis.
  const countRequests = memoryCounter(MINUTE_MS, now);
  const countMinuteCalls = store.counter('minute', MINUTE_MS);
  const countAskedCalls = store.counter('day', DAY_MS);
  // Refreshes use only spare calls, so they must not use up the share that an alarm will need.
  const countRefreshCalls = store.counter('refreshes', DAY_MS);

  return {
    /** Gives the address's `clientId`, or rejects when it is over its limit of requests. */
    async countRequest(address: string) {
      const keyed = `${networkOf(address)} ${settings.RAIL_API_KEY}`;
      const clientId = hash('sha256', keyed, 'base64url').slice(0, 12);
      const { total, resetsInMs } = await countRequests(clientId, 1);
      if (total <= settings.CLIENT_REQUESTS_PER_MIN) return clientId;
      throw new ProxyError('TOO_MANY_REQUESTS', { retryAtMs: now() + resetsInMs });
    },

    /** Charges the client for a call, unless `spend` refuses it. */
    async countCall(
      { clientId, priority }: Requester,
      spend: (client: Claim['client']) => Promise<void>,
    ) {
      const isRefresh = priority === 'refresh';
      const charge = (calls: number) =>
        Promise.all([
          countMinuteCalls(clientId, calls),
          countAskedCalls(clientId, isRefresh ? 0 : calls),
          isRefresh ? countRefreshCalls(clientId, calls) : { total: 0 },
        ]);
      const [minute, asked, refreshes] = await charge(1);
      try {
        await spend({ minuteCalls: minute.total, dayCalls: asked.total + refreshes.total, scale });
      } catch (error) {
        await charge(-1);
        throw error;
      }
    },
  };
}

export type ClientLimits = ReturnType<typeof createClientLimits>;
