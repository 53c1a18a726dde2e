import { Counter, Gauge, Registry } from 'prom-client';
import type { Budget } from '../budget/budget';

/** Totals only: nothing here tells one client, train or ticket from another. */
export function createMetrics(budget: Budget) {
  const registry = new Registry();
  const counter = (name: string, help: string, labelNames: string[]) =>
    new Counter({ name, help, labelNames, registers: [registry] });

  new Gauge({
    name: 'seeti_calls_left',
    help: 'Provider calls left this minute and this month, and saved up for use now',
    labelNames: ['of'],
    registers: [registry],
    async collect() {
      for (const [of, calls] of Object.entries(await budget.left()))
        this.set({ of }, Math.floor(calls));
    },
  });

  return {
    registry,
    calls: counter('seeti_provider_calls_total', 'Calls made to the provider', ['kind', 'outcome']),
    lookups: counter(
      'seeti_lookups_total',
      'Cache hits and misses, and misses answered with an old copy',
      ['result'],
    ),
    errors: counter('seeti_error_replies_total', 'Error replies sent', ['code']),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
