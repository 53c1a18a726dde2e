import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@/src/domain/time';
import { ProxyError } from '../errors';
import type { QuotaLeft } from '../providers/provider';
import {
  ledgerAt,
  leftThisMinute,
  leftThisMonth,
  monthCalls,
  tokensIn,
  withCall,
  withQuota,
  type Ledger,
  type Plan,
} from './ledger';
import type { LedgerStore } from './ledgerStore';
import { limitReached, type Claim, type Limit } from './rules';

const NOTES: Record<Limit, string> = {
  minute: 'Holding calls back to stay within RAIL_API_CALLS_PER_MIN',
  month: 'Holding calls back to make RAIL_API_CALLS_PER_MONTH last',
  fairShare: 'Holding one address to its fair share. Behind a load balancer, set TRUST_PROXY',
};

/** The plan's calls, shared by every client and every instance. */
export function createBudget(plan: Plan, store: LedgerStore, now: () => number) {
  const processId = randomBytes(6).toString('base64url');
  const update = (change: (ledger: Ledger) => Ledger) =>
    store.update((saved) => change(ledgerAt(saved, plan, now())));

  return {
    /** Takes one call from the budget, or rejects. It is saved first, so no kill can lose it. */
    async spend(claim: Claim) {
      let limit = null as Limit | null;
      await update((ledger) => {
        limit = limitReached(ledger, plan, claim);
        return limit ? ledger : withCall(ledger, processId);
      });
      if (!limit) return store.save();
      throw new ProxyError(limit === 'fairShare' ? 'TOO_MANY_REQUESTS' : 'BUDGET_SPENT', {
        note: NOTES[limit],
        retryAtMs: now() + MINUTE_MS,
        isHeldBack: true,
      });
    },

    /** Resolves to whether the quota shows a larger plan than before. */
    async recordQuota(quota: QuotaLeft) {
      if (quota.minute === undefined && quota.month === undefined) return false;
      let callsBefore = 0;
      const told = await update((ledger) => {
        callsBefore = monthCalls(ledger);
        return withQuota(ledger, plan, quota);
      });
      void store.save();
      // Replies overtake each other, which can look like a rise of up to a minute's calls.
      return monthCalls(told) > callsBefore + plan.callsPerMin;
    },

    async left() {
      const ledger = await update((unchanged) => unchanged);
      return {
        minute: leftThisMinute(ledger, plan),
        month: leftThisMonth(ledger),
        saved: tokensIn(ledger),
      };
    },
  };
}

export type Budget = ReturnType<typeof createBudget>;
