import { SECOND_MS } from '@/src/domain/time';

/** What a request is for. The proxy spends its provider calls in this order of need. */
export interface FetchOptions {
  /** An alarm needs this report to ring on time, so it goes first. */
  isForAlarm?: boolean;
  /** Nobody asked for this refresh, so the proxy may put people's first looks before it. */
  isAutomatic?: boolean;
  /** A copy this young will do, which saves a call. */
  maxAgeMs?: number;
}

export const purposeParams = ({ isForAlarm, isAutomatic, maxAgeMs }: FetchOptions = {}) => ({
  ...(isForAlarm && { alarm: '1' }),
  ...(isAutomatic && { auto: '1' }),
  ...(maxAgeMs && { maxAge: String(Math.max(0, Math.round(maxAgeMs / SECOND_MS))) }),
});

/**
 * The same query, for a traveller who is on board with good fixes or hours from their station.
 * Its automatic refreshes accept an older copy.
 */
export const unhurried = <Query extends { fetch(options?: FetchOptions): unknown }>(
  query: Query,
  maxAgeMs: number,
): Query => ({
  ...query,
  fetch: (options?: FetchOptions) =>
    query.fetch(options?.isAutomatic ? { ...options, maxAgeMs } : options),
});
