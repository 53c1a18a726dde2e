import { LRUCache } from 'lru-cache';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { ProxyError } from '../errors';
import type { CallKind } from '../providers/provider';

const FIRST_OPEN_MS = 2 * SECOND_MS;
const LONGEST_OPEN_MS = MINUTE_MS;

/** Nobody waits for these lists, so a broken one is retried less often. */
const LIST_KINDS: CallKind[] = ['disruptions', 'stationNames', 'trainNames', 'trainEnds'];
const LIST_SLOWDOWN = 30;
const RESERVATION_KINDS: CallKind[] = ['pnr', 'seats', 'fare'];

export interface Call {
  kind: CallKind;
  /** `name:subject:…`, where the subject is the train, station or ticket asked about. */
  key: string;
  clientId: string;
  hasCopy?: boolean;
}

export const subjectOf = (key: string) => key.split(':')[1] ?? '';

interface Circuit {
  error: ProxyError;
  failures: number;
  openUntilMs: number;
}

/**
 * Narrowest first. A circuit opens after `tolerated` failures in a row, and passes only its first
 * `passedOn` to the next. So a kind of call is cut off only when it fails for many subjects and for
 * several clients: never by one broken train, nor by one phone.
 */
const circuitsOf = ({ kind, key, clientId }: Call) => [
  { name: `lookup ${key}`, tolerated: 2, passedOn: 1 },
  { name: `${kind} of ${subjectOf(key)}`, tolerated: Infinity, passedOn: 1 },
  { name: `${kind} for ${clientId}`, tolerated: 6, passedOn: 3 },
  { name: kind, tolerated: 6, passedOn: 0 },
];

const circuitNamesOf = (call: Call) => [
  'provider',
  ...(RESERVATION_KINDS.includes(call.kind) ? ['reservations'] : []),
  ...circuitsOf(call).map(({ name }) => name),
];

/** Stops calls that keep failing, for a time that doubles with each further failure. */
export function createCircuitBreaker(now: () => number) {
  const circuits = new LRUCache<string, Circuit>({ max: 2000, ttl: HOUR_MS, ttlAutopurge: true });

  /** Gives the failures in a row so far. */
  function countFailure(name: string, tolerated: number, error: ProxyError, slowdown = 1) {
    const last = circuits.get(name);
    // Calls that were under way when the circuit opened do not keep it open for longer.
    if (last && now() < last.openUntilMs) return Infinity;
    const failures = (last?.failures ?? 0) + 1;
    const openMs = Math.min(FIRST_OPEN_MS * 2 ** (failures - tolerated - 1), LONGEST_OPEN_MS);
    const openUntilMs = failures > tolerated ? now() + openMs * slowdown : 0;
    circuits.set(name, { error, failures, openUntilMs });
    return failures;
  }

  return {
    /** Throws the last failure again while its circuit is open. */
    check(call: Call) {
      for (const name of circuitNamesOf(call)) {
        const circuit = circuits.get(name);
        if (circuit && now() < circuit.openUntilMs) throw circuit.error;
      }
    },

    succeeded(call: Call) {
      for (const name of circuitNamesOf(call)) {
        if (now() >= (circuits.get(name)?.openUntilMs ?? Infinity)) circuits.delete(name);
      }
    },

    /** A larger plan may include the calls that the last one lacked. */
    planGrew() {
      for (const [name, { error }] of [...circuits.entries()])
        if (error.code === 'PLAN_LACKS_CALL') circuits.delete(name);
    },

    failed(call: Call, error: ProxyError) {
      const { retryAtMs = 0, isIsolated } = error.details;
      const slowdown = LIST_KINDS.includes(call.kind) ? LIST_SLOWDOWN : 1;
      if (error.code === 'RESERVATIONS_CLOSED' && retryAtMs > now()) {
        const openUntilMs = Math.min(retryAtMs, now() + HOUR_MS);
        circuits.set('reservations', { error, failures: 1, openUntilMs });
      } else if (error.code === 'BUDGET_SPENT') {
        countFailure('provider', 0, error);
      } else if (error.code === 'PLAN_LACKS_CALL') {
        // The provider can count a refused call, and the plan that lacks calls has only 100.
        circuits.set(call.kind, { error, failures: 1, openUntilMs: now() + HOUR_MS });
      } else if (error.code === 'KEY_REFUSED') {
        countFailure(call.kind, 0, error, slowdown);
      } else {
        for (const { name, tolerated, passedOn } of circuitsOf(call)) {
          if (countFailure(name, tolerated, error, slowdown) > passedOn || isIsolated) break;
        }
      }
    },
  };
}
