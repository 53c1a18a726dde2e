import { createCircuitBreaker, type CallName } from './circuitBreaker';
import type { Budget } from '../budget/budget';
import type { Requester, ClientLimits } from '../budget/clients';
import { asProxyError, hasCode, isNegativeAnswer } from '../errors';
import { explain, type Log } from '../monitoring/log';
import type { Metrics } from '../monitoring/metrics';
import { createOutageWatch } from './outage';
import type { RailProvider } from '../providers/provider';

interface CallerParts {
  provider: RailProvider;
  budget: Budget;
  clients: ClientLimits;
  metrics: Metrics;
  log: Log;
  now: () => number;
}

/** The one way to the provider: `admit`, then `call`. */
export function createCaller({ provider, budget, clients, metrics, log, now }: CallerParts) {
  const breaker = createCircuitBreaker(now);
  const outage = createOutageWatch(now);

  return {
    isProviderDown: outage.isDown,

    /** Pays for a call, or rejects with the reason why it cannot be made now. */
    async admit(name: CallName, requester: Requester, lifetimesOld = Infinity) {
      const { priority } = requester;
      breaker.check(name);
      try {
        await clients.countCall(requester, (isHeavyClient) =>
          budget.spend({ priority, lifetimesOld, isHeavyClient }),
        );
      } catch (error) {
        if (priority !== 'automatic' && hasCode(error, 'BUDGET_SPENT')) log(explain(error));
        throw error;
      }
    },

    async call<T>(name: CallName, ask: (provider: RailProvider) => Promise<T>): Promise<T> {
      const attempt = outage.begin(name);
      try {
        const record = await ask(provider);
        metrics.calls.inc({ kind: name.kind, outcome: 'OK' });
        breaker.succeeded(name);
        attempt.answered();
        return record;
      } catch (thrown) {
        const error = asProxyError(thrown, 'PROVIDER_FAILED');
        metrics.calls.inc({ kind: name.kind, outcome: error.code });
        if (isNegativeAnswer(error)) {
          breaker.succeeded(name);
          attempt.answered();
        } else {
          attempt.failed();
          breaker.failed(name, error);
          log(`The ${name.kind} call failed. ${explain(error)}`);
        }
        throw error;
      }
    },
  };
}

export type Caller = ReturnType<typeof createCaller>;
