import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { SECOND_MS } from '@/src/domain/time';
import { JSON_TYPE } from './bodies';
import type { Purpose } from '../data/source';
import { asProxyError, ProxyError, type ErrorCode } from '../errors';
import type { Route } from '../routes/route';

type Parameters = Record<string, unknown>;
export type RailRequest = FastifyRequest<{ Params: Parameters; Querystring: Parameters }>;

const plainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'too_big') return 'It is too long.';
  if (issue.code !== 'invalid_type') return undefined;
  if (issue.expected === 'object') return 'Send a JSON object, as application/json.';
  return issue.input === undefined ? 'It is missing.' : 'Give it once, as text.';
};

/** `?date=` means that no date is given. */
const filledIn = (query: Parameters) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export function readInput({ method, input }: Route, { body, query, params }: RailRequest) {
  const given = method === 'POST' ? body : { ...filledIn(query), ...params };
  const { data, error } = input.safeParse(given, { error: plainWords });
  if (!error) return data;
  const causes = error.issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new ProxyError('BAD_INPUT', { message: causes.join(' ') });
}

export function readPurpose({ query: { alarm, auto, maxAge = '' } }: RailRequest): Purpose {
  if (typeof maxAge !== 'string' || !/^\d{0,6}$/.test(maxAge))
    throw new ProxyError('BAD_INPUT', { message: 'maxAge: Give a whole number of seconds.' });
  const maxAgeMs = Number(maxAge) * SECOND_MS;
  if (alarm === '1') return { priority: 'essential', maxAgeMs };
  return { priority: auto === '1' ? 'refresh' : 'look', maxAgeMs };
}

/** Fastify's own messages are not passed on: they quote the request. */
export function requestFailure(error: FastifyError) {
  if (error.statusCode === 413 || error.statusCode === 414) return new ProxyError('TOO_LARGE');
  if ((error.statusCode ?? 500) >= 500) return asProxyError(error, 'INTERNAL');
  return new ProxyError('BAD_INPUT', { message: 'The URL is malformed, or the body is not JSON.' });
}

const UNREADABLE: Record<string, ErrorCode> = {
  ERR_HTTP_REQUEST_TIMEOUT: 'TOO_SLOW',
  HPE_HEADER_OVERFLOW: 'HEADERS_TOO_LARGE',
};

/** Node gave up reading the request, so there is no reply to send with, only the socket. */
export function refuseUnreadable({ code }: ConnectionError, socket: Socket) {
  const failure = new ProxyError(UNREADABLE[code] ?? 'BAD_INPUT');
  const body = JSON.stringify(failure.toReply());
  const head = [
    `HTTP/1.1 ${failure.status} ${STATUS_CODES[failure.status]}`,
    `content-type: ${JSON_TYPE}`,
    `content-length: ${Buffer.byteLength(body)}`,
    'connection: close',
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
