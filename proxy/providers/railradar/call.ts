import axios from 'axios';
import { z } from 'zod';
import { mismatch, ProxyError } from '@/proxy/errors';
import { ANSWER_WITHIN_MS, PROVIDER_REPLY_MAX_BYTES } from '@/proxy/limits';
import type { QuotaLeft } from '../provider';
import { refusal } from './refusal';

/** One GET. Gives the envelope's `data` as `schema` reads it, or rejects with a `ProxyError`. */
export type RailRadarCall = <T>(
  path: string,
  schema: z.ZodType<T>,
  params?: Record<string, string | number | boolean>,
) => Promise<T>;

export interface RailRadarOptions {
  url: string;
  key: string;
  now?: () => number;
  onQuota?: (left: QuotaLeft) => Promise<void>;
}

const successSchema = z.object({ success: z.literal(true), data: z.unknown() });

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Reading a long route is most of a call's work, and a compiled schema is several times as fast. */
function compiled<T>(schema: z.ZodType<T>) {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as z.ZodType<T>;
}

const headerCount = (header: unknown) =>
  /^\d+$/.test(String(header)) ? Number(header) : undefined;

/** Only the code leaves here: an axios error holds the key, and the URL with any PNR in it. */
function lostCall(error: unknown): never {
  if (axios.isCancel(error)) throw new ProxyError('PROVIDER_TIMEOUT');
  const code = axios.isAxiosError(error) ? error.code : undefined;
  const note = code === 'ERR_BAD_RESPONSE' ? 'The reply was cut short or too large' : code;
  throw new ProxyError('PROVIDER_FAILED', { note });
}

export function railRadarCall({
  url,
  key,
  now = Date.now,
  onQuota,
}: RailRadarOptions): RailRadarCall {
  const http = axios.create({
    baseURL: url,
    headers: { Authorization: `Bearer ${key}` },
    maxContentLength: PROVIDER_REPLY_MAX_BYTES,
    maxRedirects: 0,
    validateStatus: null,
  });

  return async (path, schema, params) => {
    // A signal, unlike axios's own timeout, also ends a reply that trickles in for ever.
    const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
    const { status, headers, data } = await http
      .get<unknown>(path, { params, signal })
      .catch(lostCall);
    await onQuota?.({
      minute: headerCount(headers['x-ratelimit-remaining-min']),
      month: headerCount(headers['x-ratelimit-remaining-month']),
    });

    const envelope = successSchema.safeParse(data);
    if (status !== 200 || !envelope.success) throw refusal(status, data, now());
    const parsed = compiled(schema).safeParse(envelope.data.data);
    if (!parsed.success) throw mismatch(parsed.error);
    return parsed.data;
  };
}
