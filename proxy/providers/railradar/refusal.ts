import { z } from 'zod';
import { ProxyError, type ErrorCode } from '@/proxy/errors';
import { istClock, istDate, istInstant, istMoment } from '@/src/domain/time';
import { optionalMoment } from './liveReply';
import { originRunDays } from './train';

const failureSchema = z.object({
  error: z.object({
    // Letters only, since the code is logged.
    code: z
      .string()
      .regex(/^[A-Z_:]{1,64}$/)
      .catch('UNKNOWN'),
    message: z.string().catch(''),
    details: z
      .object({
        runDays: z.array(z.string()).optional().catch(undefined),
        retryAfter: optionalMoment.optional(),
      })
      .catch({}),
  }),
});
type Failure = z.infer<typeof failureSchema>['error'];

const BY_CODE: Record<string, ErrorCode> = {
  TRAIN_NOT_FOUND: 'NOT_FOUND',
  STATION_NOT_FOUND: 'NOT_FOUND',
  NOT_FOUND: 'NOT_FOUND',
  'PRS:PNR_FLUSHED': 'NOT_FOUND',
  'PRS:INVALID_PNR': 'NOT_FOUND',
  'API:DATA_NOT_AVAILABLE': 'NOT_FOUND',
  LIVE_DATA_UNAVAILABLE: 'NO_REPORT',
  TRAIN_NOT_RUNNING: 'DOES_NOT_RUN',
  VALIDATION_ERROR: 'BAD_INPUT',
  'VALIDATION:INVALID_INPUT': 'BAD_INPUT',
  INVALID_DATE: 'BAD_INPUT',
  PLAN_UPGRADE_REQUIRED: 'PLAN_LACKS_CALL',
  UNAUTHORIZED: 'KEY_REFUSED',
  FORBIDDEN: 'KEY_REFUSED',
  TOO_MANY_REQUESTS: 'BUDGET_SPENT',
  'PRS:MAINTENANCE': 'RESERVATIONS_CLOSED',
};

// A 400 or 404 from a gateway, or with an unknown code, says nothing about what was asked.
const BY_STATUS: Record<number, ErrorCode> = {
  401: 'KEY_REFUSED',
  429: 'BUDGET_SPENT',
  503: 'PROVIDER_UNAVAILABLE',
  504: 'PROVIDER_TIMEOUT',
};

const [CLOSES_AT, REOPENS_AT] = ['23:45', '00:20'];

function doesNotRun(details: Failure['details']) {
  const runDays = originRunDays(details);
  return new ProxyError('DOES_NOT_RUN', runDays.includes(true) ? { runDays } : {});
}

function usualReopeningMs(nowMs: number) {
  const clock = istClock(nowMs);
  if (clock >= REOPENS_AT && clock < CLOSES_AT) return null;
  return istMoment(istDate(nowMs), REOPENS_AT, clock < REOPENS_AT ? 0 : 1);
}

/** Past its announced end, a closure is reported as an outage: no reopening time is known. */
function closed({ retryAfter }: Failure['details'], nowMs: number) {
  const retryAtMs = retryAfter && retryAfter > nowMs ? retryAfter : usualReopeningMs(nowMs);
  if (!retryAtMs) return new ProxyError('PROVIDER_UNAVAILABLE', { note: 'PRS:MAINTENANCE' });
  return new ProxyError('RESERVATIONS_CLOSED', { retryAtMs, reopensAt: istInstant(retryAtMs) });
}

/** What a reply other than a success means. Its message is dropped: it can quote a PNR. */
export function refusal(status: number, body: unknown, nowMs: number): ProxyError {
  const failure = failureSchema.safeParse(body).data?.error;
  const note = `HTTP ${status} ${failure?.code ?? 'without the usual envelope'}`;
  if (!failure) return new ProxyError(BY_STATUS[status] ?? 'PROVIDER_FAILED', { note });
  if (failure.code === 'NOT_FOUND' && /^route\b/i.test(failure.message)) {
    return new ProxyError('PROVIDER_FAILED', { note: 'No such route: check RAIL_API_URL' });
  }
  if (failure.code === 'HISTORICAL_NOT_INCLUDED') {
    return new ProxyError('BAD_INPUT', { message: 'date: The run is too old to look up.', note });
  }

  const code = BY_CODE[failure.code] ?? BY_STATUS[status];
  if (code === 'DOES_NOT_RUN') return doesNotRun(failure.details);
  if (code === 'RESERVATIONS_CLOSED') return closed(failure.details, nowMs);
  return new ProxyError(code ?? 'PROVIDER_FAILED', { note });
}
