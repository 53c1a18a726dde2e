import type { z } from 'zod';
import { errorReplySchema, type ErrorReply } from '@/src/domain/records/reply';
import { requestCheckingClock } from './clockSync';
import { hasProvider, SERVICE_URL } from './service';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface RailRequest {
  url: string;
  method?: 'GET' | 'POST';
  params?: Record<string, string | undefined>;
  data?: unknown;
}

/** The part of an axios instance that Seeti uses. It resolves whatever the HTTP status. */
export interface RailClient {
  request(
    request: RailRequest,
  ): Promise<{ status: number; data: unknown; headers?: Record<string, unknown> }>;
}

/** `unavailable` covers a timeout, a lost connection, a 429 and a 5xx alike. */
export type RailErrorKind =
  'badInput' | 'notFound' | 'doesNotRun' | 'closed' | 'noProvider' | 'notInPlan' | 'unavailable';

export class RailError extends Error {
  constructor(
    readonly kind: RailErrorKind,
    readonly details: Partial<ErrorReply['error']> = {},
  ) {
    super(kind);
  }

  /** Asking again would get the same answer. */
  get isFinal() {
    return this.kind !== 'unavailable' && this.kind !== 'closed';
  }
}

const KIND_BY_STATUS: Record<number, RailErrorKind> = {
  400: 'badInput',
  404: 'notFound',
  422: 'doesNotRun',
};

function refusal(status: number, body: unknown): RailError {
  // A captive portal's 404 is not ours, and must not read as "Not found".
  const details = errorReplySchema.safeParse(body).data?.error;
  if (!details) return new RailError('unavailable');
  if (details.code === 'NO_PROVIDER') return new RailError('noProvider');
  if (details.code === 'PLAN_LACKS_CALL') return new RailError('notInPlan');
  return new RailError(
    details.reopensAt ? 'closed' : (KIND_BY_STATUS[status] ?? 'unavailable'),
    details,
  );
}

let client: RailClient;

export function setRailClient(chosen: RailClient) {
  client = chosen;
}

const awaited = new Set<RailRequest>();

/** Makes every request under way fail, so that nothing of its reply is kept. */
export const abandonRequests = () => awaited.clear();

/** Rejects with a `RailError` only: the client's own error would carry the request, PNR and all. */
export async function askProxy<T>(schema: z.ZodType<T>, request: RailRequest): Promise<T> {
  if (!hasProvider() && request.url !== SERVICE_URL) throw new RailError('noProvider');
  const sent = { ...request };
  awaited.add(sent);
  const response = await requestCheckingClock(client, sent).catch(() => null);
  const isAwaited = awaited.delete(sent);
  if (!response || !isAwaited) throw new RailError('unavailable');
  const { status, data } = response;
  if (status !== 200) throw refusal(status, data);
  const parsed = schema.safeParse(data);
  if (!parsed.success) throw new RailError('unavailable');
  return parsed.data;
}
