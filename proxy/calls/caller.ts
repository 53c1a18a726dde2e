import type { Budget } from '../budget/budget';
import type { ClientLimits } from '../budget/clients';
import type { Claim } from '../budget/rules';
import { asProxyError, isNegativeAnswer, ProxyError } from '../errors';
import { explain, type Log } from '../monitoring/log';
import type { Metrics } from '../monitoring/metrics';
import type { RailProvider } from '../providers/provider';
import { createCircuitBreaker, type Call } from './circuitBreaker';
import { createOutageWatch } from './outage';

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
    planGrew: breaker.planGrew,

    /** Pays for a call, or rejects with the reason why it cannot be made now. */
    async admit(call: Call, need: Omit<Claim, 'client'>) {
      breaker.check(call);
      try {
        await clients.countCall({ clientId: call.clientId, priority: need.priority }, (client) =>
          budget.spend({ client, ...need }),
        );
      } catch (error) {
        if (need.priority !== 'refresh' && !need.copy?.isGoodEnough && error instanceof ProxyError)
          log(explain(error));
        throw error;
      }
    },

    async call<T>(call: Call, ask: (provider: RailProvider) => Promise<T>): Promise<T> {
      const attempt = outage.begin(call);
      try {
        const record = await ask(provider);
        metrics.calls.inc({ kind: call.kind, outcome: 'OK' });
        breaker.succeeded(call);
        attempt.answered();
        return record;
      } catch (thrown) {
        const error = asProxyError(thrown, 'PROVIDER_FAILED');
        metrics.calls.inc({ kind: call.kind, outcome: error.code });
        if (isNegativeAnswer(error)) {
          breaker.succeeded(call);
          attempt.answered();
        } else {
          attempt.failed();
          breaker.failed(call, error);
          const outcome = call.hasCopy ? ' The last good copy is kept.' : '';
          log(`The ${call.kind} call failed.${outcome} ${explain(error)}`);
        }
        throw error;
      }
    },
  };
}

export type Caller = ReturnType<typeof createCaller>;
