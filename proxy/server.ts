import { hash, timingSafeEqual } from 'node:crypto';
import cors from '@fastify/cors';
import Fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { SECOND_MS } from '@/src/domain/time';
import { fingerprint, openState } from './data/state';
import { drainOnClose } from './http/draining';
import { createSharedSender, JSON_TYPE } from './http/bodies';
import { mismatch, ProxyError } from './errors';
import {
  REQUEST_ARRIVES_WITHIN_MS,
  REQUEST_BODY_MAX_BYTES,
  REQUEST_HEAD_MAX_BYTES,
} from './limits';
import { createLog, explain } from './monitoring/log';
import { openApiDocument } from './http/openapi';
import { railRadar } from './providers/railradar';
import { railRadarCall } from './providers/railradar/call';
import { createRailData } from './data/railData';
import {
  readInput,
  readPurpose,
  refuseUnreadable,
  requestFailure,
  type RailRequest,
} from './http/requests';
import { railRoutes } from './routes';
import { examplesRoute, type ListExamples } from './routes/examples';
import type { Route } from './routes/route';
import type { Settings } from './settings';

export interface ServerOptions {
  settings: Settings;
  now?: () => number;
  writeLog?: (line: string) => void;
  /** Given when the provider invents its data. Every reply then says so. */
  sampleExamples?: ListExamples;
  /** May answer a request that no route takes. */
  fallback?: (request: FastifyRequest, reply: FastifyReply) => FastifyReply | undefined;
  /** Closing drops the requests under way, rather than waiting for them. */
  forceCloseConnections?: boolean;
}

/** The proxy's clock in epoch milliseconds, by which the app corrects a phone's. */
const TIME_HEADER = 'seeti-time';

const digest = (text: string) => hash('sha256', text, 'buffer');

export async function createServer(options: ServerOptions) {
  const { settings, now = Date.now, sampleExamples, fallback } = options;
  const { RAIL_API_URL: url, RAIL_API_KEY: key, METRICS_TOKEN } = settings;
  const log = createLog(key, options.writeLog ?? ((line) => process.stderr.write(line)));
  const app = Fastify({
    bodyLimit: REQUEST_BODY_MAX_BYTES,
    http: {
      maxHeaderSize: REQUEST_HEAD_MAX_BYTES,
      headersTimeout: REQUEST_ARRIVES_WITHIN_MS,
      connectionsCheckingInterval: SECOND_MS,
    },
    requestTimeout: REQUEST_ARRIVES_WITHIN_MS,
    trustProxy: settings.TRUST_PROXY,
    forceCloseConnections: options.forceCloseConnections,
    return503OnClosing: false,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnreadable,
  });

  const routes: Route[] = [...railRoutes, examplesRoute(sampleExamples)];
  const openApi = JSON.stringify(openApiDocument(routes));
  const { metrics, countRequest, sourceFor, close } = await createRailData({
    settings,
    // Sample calls cost nothing, so they are never counted on disk.
    ...(await openState(
      sampleExamples ? { ...settings, STATE_DIR: undefined } : settings,
      log,
      now,
    )),
    recordsVersion: fingerprint(openApi),
    connect: (onQuota) => railRadar(railRadarCall({ url, key, now, onQuota }), now),
    log,
    now,
  });
  const sendShared = createSharedSender();

  function sendError(error: FastifyError, _: FastifyRequest, reply: FastifyReply) {
    const failure = requestFailure(error);
    if (failure.code === 'INTERNAL') log(explain(failure));
    metrics.errors.inc({ code: failure.code });
    const waitMs = (failure.details.retryAtMs ?? 0) - now();
    if (waitMs > 0) reply.header('retry-after', Math.ceil(waitMs / SECOND_MS));
    return reply.code(failure.status).header('cache-control', 'no-store').send(failure.toReply());
  }

  function toJson(route: Route, record: object) {
    const { data, error } = route.reply.safeParse(record);
    if (!error) return JSON.stringify(sampleExamples ? { ...data, sample: true } : data);
    log(`No valid reply for ${route.path}. ${explain(mismatch(error))}`);
    throw mismatch(error);
  }

  await app.register(cors, { maxAge: 86_400, exposedHeaders: TIME_HEADER });
  app.addHook('onSend', (_request, reply, _body, done) => {
    reply.header(TIME_HEADER, now());
    done();
  });
  if (!options.forceCloseConnections) drainOnClose(app);
  app.addHook('onClose', close);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => {
    if (!fallback?.(request, reply))
      throw new ProxyError('NOT_FOUND', { message: 'There is no such route.' });
  });

  for (const route of routes) {
    app.route({
      method: route.method ?? 'GET',
      url: route.path,
      async handler(request: RailRequest, reply) {
        const source = await sourceFor(request.ip ?? '', readPurpose(request));
        const record = await route.answer(readInput(route, request), source);
        if (route.method !== 'POST')
          return sendShared(request, reply, record, () => toJson(route, record));
        return reply
          .header('cache-control', 'no-store')
          .type(JSON_TYPE)
          .send(toJson(route, record));
      },
    });
  }

  // The timetable's route is added by the caller, and is the largest reply of all.
  app.addHook('onRoute', (route) => {
    if (route.url === '/v1/timetable')
      route.onRequest = async ({ ip = '' }) => void (await countRequest(ip));
  });
  app.get('/health', (_, reply) =>
    reply.header('cache-control', 'no-store').send({ status: 'ok' }),
  );
  app.get('/openapi.json', (request, reply) => sendShared(request, reply, routes, () => openApi));
  app.get('/metrics', async ({ headers: { authorization = '' } }, reply) => {
    const isOperator =
      METRICS_TOKEN && timingSafeEqual(digest(authorization), digest(`Bearer ${METRICS_TOKEN}`));
    if (!isOperator) throw new ProxyError('NOT_FOUND');
    return reply.type(metrics.registry.contentType).send(await metrics.registry.metrics());
  });
  return app;
}
