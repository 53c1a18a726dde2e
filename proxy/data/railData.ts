import { createBudget } from '../budget/budget';
import { createClientLimits } from '../budget/clients';
import type { LedgerFile } from '../budget/ledgerFile';
import { openLedgerStore } from '../budget/ledgerStore';
import { createCache } from '../cache/cache';
import { createRefresher } from '../cache/refresher';
import type { Store } from '../cache/store';
import { createCaller } from '../calls/caller';
import type { Log } from '../monitoring/log';
import { createMetrics } from '../monitoring/metrics';
import type { QuotaLeft, RailProvider } from '../providers/provider';
import type { Settings } from '../settings';
import { openSource, type Purpose } from './source';

interface RailDataOptions {
  settings: Settings;
  store: Store;
  /** Without it or Redis, the count of calls lasts only as long as the process. */
  ledgerFile?: LedgerFile;
  recordsVersion: string;
  connect(onQuota: (left: QuotaLeft) => Promise<void>): RailProvider;
  log: Log;
  now: () => number;
}

/** The provider behind its cache, budget and limits: the whole proxy except HTTP. */
export async function createRailData({
  settings,
  store,
  ledgerFile,
  recordsVersion,
  connect,
  log,
  now,
}: RailDataOptions) {
  const plan = {
    callsPerMin: settings.RAIL_API_CALLS_PER_MIN,
    callsPerMonth: settings.RAIL_API_CALLS_PER_MONTH,
    renewalDay: settings.RAIL_API_RENEWAL_DAY,
  };
  const ledgers = await openLedgerStore({ shared: store.ledger, file: ledgerFile }, log, now);
  const budget = createBudget(plan, ledgers, now);
  const clients = createClientLimits(settings, store, now);
  const metrics = createMetrics(budget);
  async function onQuota(quota: QuotaLeft) {
    if (await budget.recordQuota(quota)) caller.planGrew();
  }
  const caller = createCaller({
    provider: connect(onQuota),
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
    countRequest: clients.countRequest,
    /** Rejects when the address is over its limit of requests. */
    sourceFor: async (address: string, purpose: Purpose) =>
      openSource(parts, { clientId: await clients.countRequest(address), ...purpose }),
    async close() {
      await ledgers.save();
      store.close();
    },
  };
}
