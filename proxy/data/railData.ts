import { createBudget } from '../budget/budget';
import { createClientLimits, type Requester } from '../budget/clients';
import { createCache } from '../cache/cache';
import { createRefresher } from '../cache/refresher';
import type { Store } from '../cache/store';
import { createCaller } from '../calls/caller';
import type { Log } from '../monitoring/log';
import { createMetrics } from '../monitoring/metrics';
import type { QuotaLeft, RailProvider } from '../providers/provider';
import type { Settings } from '../settings';
import { openSource } from './source';

interface RailDataOptions {
  settings: Settings;
  store: Store;
  recordsVersion: string;
  connect(onQuota: (left: QuotaLeft) => Promise<void>): RailProvider;
  log: Log;
  now: () => number;
}

/** The provider behind its cache, budget and limits: the whole proxy except HTTP. */
export function createRailData({
  settings,
  store,
  recordsVersion,
  connect,
  log,
  now,
}: RailDataOptions) {
  const plan = {
    callsPerMin: settings.RAIL_API_CALLS_PER_MIN,
    callsPerMonth: settings.RAIL_API_CALLS_PER_MONTH,
  };
  const budget = createBudget(plan, store, now);
  const clients = createClientLimits(settings, store, now);
  const metrics = createMetrics(budget);
  const caller = createCaller({
    provider: connect(budget.recordQuota),
    budget,
    clients,
    metrics,
    log,
    now,
  });
  const cache = createCache(store, recordsVersion, now);
  const parts = {
    cache,
    caller,
    refresh: createRefresher(cache, store, caller, now),
    metrics,
    now,
  };

  return {
    metrics,
    /** Rejects when the requester is over its limit of requests. */
    async sourceFor({ address, priority }: Omit<Requester, 'request'>) {
      await clients.countRequest(address);
      return openSource(parts, { address, priority, request: { calls: 0 } });
    },
  };
}
