import { hash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { DAY_MS, MINUTE_MS } from '@/src/domain/time';
import { memoryCounter, type Count } from '../cache/counter';
import type { Store } from '../cache/store';
import { ProxyError } from '../errors';
import { USUAL_CLIENT_REQUESTS_PER_MIN, type Settings } from '../settings';
import { minuteAllowance, type Priority } from './priority';

export interface Requester {
  address: string;
  priority: Priority;
  /** Shared by all the lookups of one request. */
  request: { calls: number };
}

/** A phone on IPv6 owns a whole /64, and could take a new address for each request. */
function networkOf(address: string) {
  if (!address.includes(':') || !ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Many people can be behind one address, so answers are limited loosely and calls tightly. */
export function createClientLimits(settings: Settings, store: Store, now: () => number) {
  const scale = settings.CLIENT_REQUESTS_PER_MIN / USUAL_CLIENT_REQUESTS_PER_MIN;
  const usualCallsPerMin = Math.min(25, (settings.RAIL_API_CALLS_PER_MIN * 5) / 6);
  const callsPerMin = Math.floor(scale * usualCallsPerMin);
  // However low the limit is set, a minute's first request may finish: half a grid is no answer.
  const firstRequestCalls = Math.max(callsPerMin, Math.floor(usualCallsPerMin));
  const callsPerDay = Math.max(
    callsPerMin,
    Math.ceil((scale * settings.RAIL_API_CALLS_PER_MONTH) / 100),
  );

  // Counted in each instance: a cached answer should not cost a trip to Redis.
  const countRequests = memoryCounter(MINUTE_MS, now);
  const countMinuteCalls = store.counter('minute', MINUTE_MS);
  const countDayCalls = store.counter('day', DAY_MS);

  /** No address is kept, only a tag that cannot be traced to it without the provider's key. */
  const tagOf = (address: string) =>
    hash('sha256', `${networkOf(address)} ${settings.RAIL_API_KEY}`, 'base64url').slice(0, 12);
  const refusal = ({ resetsInMs }: Count) =>
    new ProxyError('TOO_MANY_REQUESTS', { retryAtMs: now() + resetsInMs });

  return {
    async countRequest(address: string) {
      const minute = await countRequests(tagOf(address), 1);
      if (minute.total > settings.CLIENT_REQUESTS_PER_MIN) throw refusal(minute);
    },

    /** Charges the client for a call, unless its own limit or `spend` refuses it. */
    async countCall(
      { address, priority, request }: Requester,
      spend: (isHeavyClient: boolean) => Promise<void>,
    ) {
      const tag = tagOf(address);
      const charge = (calls: number) => {
        request.calls += calls;
        return Promise.all([countMinuteCalls(tag, calls), countDayCalls(tag, calls)]);
      };
      const [minute, day] = await charge(1);
      try {
        const limit = minute.total <= request.calls ? firstRequestCalls : callsPerMin;
        if (minute.total > minuteAllowance(limit, priority)) throw refusal(minute);
        await spend(day.total > callsPerDay);
      } catch (error) {
        await charge(-1);
        throw error;
      }
    },
  };
}

export type ClientLimits = ReturnType<typeof createClientLimits>;
