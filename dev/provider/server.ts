import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { ZodError, prettifyError } from 'zod';
import { istInstant } from '@/src/domain/time';
import { betweenReply } from './between';
import { boardReply } from './board';
import { type Call, Refusal } from './call';
import { exceptionsReply } from './exceptions';
import { fareReply } from './fare';
import { liveReply } from './live';
import { PLACES } from './places';
import { createPnrReplies } from './pnr';
import { scheduleReply } from './schedule';
import { seatsReply } from './seats';
import { TRAINS } from './timetable';

export interface SampleProviderOptions {
  now?: () => number;
  /** Added to every reply. */
  latencyMs?: number;
  /** RailRadar advertises 14. */
  seatDatesPerReply?: number;
  /** Runs first. Return `reply.send(…)` to replace the answer, or nothing to let it through. */
  intercept?: (request: FastifyRequest, reply: FastifyReply) => unknown;
}

const KEY = 'rr_sample_key';

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return new Refusal(400, 'VALIDATION_ERROR', prettifyError(error));
  return new Refusal(500, 'SYSTEM:UNKNOWN_ERROR', String(error));
}

/** Serves invented trains on loopback, in RailRadar's HTTP format. */
export async function startSampleProvider(options: SampleProviderOptions = {}) {
  const { now = Date.now, latencyMs = 0, seatDatesPerReply, intercept } = options;
  const app = Fastify({ forceCloseConnections: true });
  const meta = () => ({ timestamp: istInstant(now()), traceId: randomUUID() });

  app.addHook('onRequest', async (request, reply) => intercept?.(request, reply));
  app.addHook('onRequest', async ({ headers }) => {
    if (latencyMs > 0) await sleep(latencyMs);
    if (headers.authorization !== `Bearer ${KEY}` && headers['x-api-key'] !== KEY) {
      throw new Refusal(401, 'UNAUTHORIZED', 'The API key is missing or wrong.');
    }
  });
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'NOT_FOUND', 'Route not found');
  });
  app.setErrorHandler((error, _request, reply) => {
    const { status, code, message, details } = asRefusal(error);
    return reply
      .code(status)
      .send({ success: false, error: { code, message, details }, meta: meta() });
  });

  const route = (path: string, source: string, answer: (call: Call) => object | string) =>
    app.get<{ Params: Call['params']; Querystring: Call['params'] }>(
      `/v1${path}`,
      async ({ params, query }) => ({
        success: true,
        data: answer({ params: { ...query, ...params }, nowMs: now() }),
        meta: { ...meta(), source },
      }),
    );
  route('/trains/:number', 'database', scheduleReply);
  route('/trains/:number/live', 'hybrid', liveReply);
  route('/trains/:number/seats', 'prs', (call) => seatsReply(call, seatDatesPerReply));
  route('/trains/:number/fare', 'prs', fareReply);
  route('/trains/between/:from/:to', 'database', betweenReply);
  route('/trains/exceptions', 'database', exceptionsReply);
  route('/stations/:code/live', 'hybrid', boardReply);
  route('/pnr/:pnr', 'prs', createPnrReplies());
  route('/lookup/stations', 'database', () =>
    Object.fromEntries([...PLACES.values()].map(({ code, name }) => [code, name])),
  );
  route('/lookup/trains', 'database', () =>
    Object.fromEntries(TRAINS.map(({ number, name }) => [number, name])),
  );
  route('/lookup/trains/compressed', 'database', () =>
    TRAINS.map(({ number, name, halts }) =>
      [number, name, halts[0]?.place.code, halts.at(-1)?.place.code].join('|'),
    ).join('\n'),
  );

  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url: `${origin}/v1`, key: KEY, close: () => app.close() };
}
