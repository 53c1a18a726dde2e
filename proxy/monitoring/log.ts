import { LRUCache } from 'lru-cache';
import { istInstant, MINUTE_MS } from '@/src/domain/time';
import type { ErrorCode, ProxyError } from '../errors';

export type Log = (message: string) => void;

const ADVICE: Partial<Record<ErrorCode, string>> = {
  KEY_REFUSED: 'Check RAIL_API_KEY.',
  PLAN_LACKS_CALL: 'PNR, seats and fares need a paid plan.',
};

export const explain = ({ code, message, details: { note } }: ProxyError) =>
  [message, ADVICE[code], note && `(${note})`].filter(Boolean).join(' ');

/** A second line of defence: masks a key or a PNR that reaches the log by mistake. */
export const withoutSecrets = (text: string, key: string) =>
  text.replaceAll(key, '[key]').replace(/\d{10,}/g, '**********');

/** A line at most once a minute, so that an outage cannot flood the log. */
export function createLog(key: string, write: (line: string) => void): Log {
  const recent = new LRUCache<string, true>({ max: 100, ttl: MINUTE_MS });
  return (message) => {
    const line = withoutSecrets(message, key).replace(/\p{Cc}/gu, ' ');
    if (recent.has(line)) return;
    recent.set(line, true);
    write(`${istInstant(Date.now())} ${line}\n`);
  };
}
