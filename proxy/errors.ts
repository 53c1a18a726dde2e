import type { ZodError } from 'zod';
import type { ErrorReply } from '@/src/domain/records/reply';

/** Every way a request can fail, with its HTTP status and its usual message. */
const FAILURES = {
  BAD_INPUT: [400, 'The request is not valid.'],
  NOT_FOUND: [404, 'Not found.'],
  NO_REPORT: [404, 'There is no live report of this run.'],
  TOO_SLOW: [408, 'The request took too long to arrive.'],
  TOO_LARGE: [413, 'The request is too large.'],
  DOES_NOT_RUN: [422, 'The train does not run on this day.'],
  TOO_MANY_REQUESTS: [429, 'Too many requests from this address. Try again shortly.'],
  BUDGET_SPENT: [429, 'The allowance of rail data calls is used up for now. Try again later.'],
  HEADERS_TOO_LARGE: [431, 'The URL and headers are too large.'],
  INTERNAL: [500, 'The proxy failed.'],
  PROVIDER_FAILED: [502, 'The rail data provider failed.'],
  KEY_REFUSED: [502, 'The rail data provider refused the key of this proxy.'],
  PLAN_LACKS_CALL: [502, 'The rail data plan of this proxy does not include this call.'],
  PROVIDER_UNAVAILABLE: [503, 'The rail data provider is unavailable.'],
  NO_PROVIDER: [503, 'This proxy has no RAIL_API_KEY. Add sample=1 to get invented data.'],
  RESERVATIONS_CLOSED: [503, 'The reservation system is closed for the night.'],
  SHUTTING_DOWN: [503, 'The proxy is restarting. Try again shortly.'],
  PROVIDER_TIMEOUT: [504, 'The rail data provider did not answer in time.'],
} as const;

export type ErrorCode = keyof typeof FAILURES;

export interface ErrorDetails extends Partial<Omit<ErrorReply['error'], 'code'>> {
  /** Asking again before this moment is of no use. */
  retryAtMs?: number;
  /** The proxy's own budget refused the call, so the provider was not asked. */
  isHeldBack?: true;
  /** The provider works, but has no data for this one question. */
  isIsolated?: true;
  /** For the operator's log, never sent. It must hold no URL and no value from a reply. */
  note?: string;
}

export class ProxyError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    const [status, usualMessage] = FAILURES[code];
    super(details.message ?? usualMessage);
    this.status = status;
  }

  toReply(): ErrorReply {
    const { runDays, reopensAt } = this.details;
    return { error: { code: this.code, message: this.message, runDays, reopensAt } };
  }
}

export const hasCode = (error: unknown, ...codes: ErrorCode[]): error is ProxyError =>
  error instanceof ProxyError && codes.includes(error.code);

/** A valid answer from a working provider, so it is cached and is not counted as a failure. */
export const isNegativeAnswer = (error: unknown) =>
  hasCode(error, 'NOT_FOUND', 'NO_REPORT', 'DOES_NOT_RUN', 'BAD_INPUT');

/** An answer that would erase a good copy. */
export const lostData = (answer: string) =>
  new ProxyError('PROVIDER_FAILED', {
    note: `It answered with ${answer} where it had data before`,
    isIsolated: true,
  });

/** Keeps where an unforeseen error arose, but not its message, which can quote a request. */
export function asProxyError(error: unknown, code: ErrorCode): ProxyError {
  if (error instanceof ProxyError) return error;
  const { name, stack } = error instanceof Error ? error : new Error();
  return new ProxyError(code, { note: `${name} ${stack?.match(/^ +(at .*)/m)?.[1]}` });
}

/** Names the fields that a schema refused, without their values. */
export function mismatch({ issues }: ZodError): ProxyError {
  const fields = issues.map(({ path, message }) => {
    const steps = path.map((step) => (typeof step === 'number' ? '[]' : `.${String(step)}`));
    return `data${steps.join('')}: ${message}`;
  });
  return new ProxyError('PROVIDER_FAILED', { note: [...new Set(fields)].slice(0, 10).join('; ') });
}
