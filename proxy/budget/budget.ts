import { MINUTE_MS } from '@/src/domain/time';
import type { Store } from '../cache/store';
import { ProxyError } from '../errors';
import type { QuotaLeft } from '../providers/provider';
import {
  callsLeft,
  ledgerAt,
  ledgerSchema,
  limitReached,
  withCall,
  withQuota,
  type Ledger,
  type Plan,
} from './ledger';
import type { Claim } from './priority';

const NOTES = {
  minute: 'Holding calls back to stay within RAIL_API_CALLS_PER_MIN',
  month: 'Holding calls back to make RAIL_API_CALLS_PER_MONTH last',
};

function readLedger(text: string | null) {
  try {
    return text ? ledgerSchema.parse(JSON.parse(text)) : undefined;
  } catch {
    // A new ledger replaces a damaged one, and the provider's next headers correct it.
    return undefined;
  }
}

/** The plan's calls, shared by every client and every instance. */
export function createBudget(plan: Plan, store: Store, now: () => number) {
  async function update<Result>(change: (ledger: Ledger) => [Ledger, Result]) {
    let result!: Result;
    await store.updateLedger((text) => {
      const [ledger, outcome] = change(ledgerAt(readLedger(text), plan, now()));
      result = outcome;
      return JSON.stringify(ledger);
    });
    return result;
  }

  return {
    /** Takes one call from the budget, or rejects. */
    async spend(claim: Claim) {
      const limit = await update((ledger) => {
        const reached = limitReached(ledger, plan, claim);
        return [reached ? ledger : withCall(ledger), reached];
      });
      if (limit)
        throw new ProxyError('BUDGET_SPENT', { note: NOTES[limit], retryAtMs: now() + MINUTE_MS });
    },
    recordQuota: (quota: QuotaLeft) =>
      update((ledger) => [withQuota(ledger, plan, quota), undefined]),
    left: () => update((ledger) => [ledger, { ...callsLeft(ledger, plan), saved: ledger.tokens }]),
  };
}

export type Budget = ReturnType<typeof createBudget>;
