import { LRUCache } from 'lru-cache';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { ProxyError } from '../errors';
import type { CallKind } from '../providers/provider';

const FIRST_PAUSE_MS = 2 * SECOND_MS;
const LONGEST_PAUSE_MS = MINUTE_MS;
/** A traveller's first two Retries really are tried. */
const FREE_FAILURES_OF_LOOKUP = 2;
/** One train whose six classes all fail must not pause the other trains. */
const FREE_FAILURES_OF_KIND = 6;

const RESERVATION_KINDS: CallKind[] = ['pnr', 'seats', 'fare'];

/** A PNR check has no key: its number is not to be kept, even here. */
export interface CallName {
  kind: CallKind;
  key?: string;
}

interface Circuit {
  error: ProxyError;
  failures: number;
  openUntilMs: number;
}

const scopesOf = ({ kind, key }: CallName) => [
  'provider',
  kind,
  ...(RESERVATION_KINDS.includes(kind) ? ['reservations'] : []),
  ...(key ? [`key ${key}`] : []),
];

/** After failures in a row, pauses calls of one lookup, of one kind, or all of them. */
export function createCircuitBreaker(now: () => number) {
  const circuits = new LRUCache<string, Circuit>({ max: 1000 });

  function count(scope: string, freeFailures: number, error: ProxyError) {
    const last = circuits.get(scope);
    // Calls that were under way when a pause began do not lengthen it.
    if (last && now() < last.openUntilMs) return;
    const failures = (last?.failures ?? 0) + 1;
    const pauseMs = Math.min(FIRST_PAUSE_MS * 2 ** (failures - freeFailures - 1), LONGEST_PAUSE_MS);
    circuits.set(scope, {
      error,
      failures,
      openUntilMs: failures > freeFailures ? now() + pauseMs : 0,
    });
  }

  return {
    /** Throws the last failure again while its pause lasts. */
    check(call: CallName) {
      for (const scope of scopesOf(call)) {
        const circuit = circuits.get(scope);
        if (circuit && now() < circuit.openUntilMs) throw circuit.error;
      }
    },

    succeeded(call: CallName) {
      for (const scope of scopesOf(call)) {
        if (now() >= (circuits.get(scope)?.openUntilMs ?? Infinity)) circuits.delete(scope);
      }
    },

    failed({ kind, key }: CallName, error: ProxyError) {
      const {
        code,
        details: { retryAtMs = 0 },
      } = error;
      if (code === 'RESERVATIONS_CLOSED' && retryAtMs > now()) {
        const openUntilMs = Math.min(retryAtMs, now() + HOUR_MS);
        circuits.set('reservations', { error, failures: 1, openUntilMs });
      } else if (code === 'BUDGET_SPENT') {
        count('provider', 0, error);
      } else if (code === 'KEY_REFUSED' || code === 'PLAN_LACKS_CALL') {
        count(kind, 0, error);
      } else {
        count(kind, FREE_FAILURES_OF_KIND, error);
        if (key) count(`key ${key}`, FREE_FAILURES_OF_LOOKUP, error);
      }
    },
  };
}
