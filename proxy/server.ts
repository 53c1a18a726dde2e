import cors from '@fastify/cors';
import Fastify, { type FastifyError } from 'fastify';
import { ProxyError } from './errors';
import { REQUEST_BODY_MAX_BYTES } from './limits';
import { railRadar } from './providers/railradar';
import { railRadarCall } from './providers/railradar/call';
import { railRoutes } from './routes';
import { examplesRoute, type ListExamples } from './routes/examples';
import type { Route } from './routes/route';
import type { Settings } from './settings';
import { createSources } from './source';

export interface ServerOptions {
  settings: Settings;
  now?: () => number;
  /** Given when the provider invents its data. Every reply then says so. */
  sampleExamples?: ListExamples;
}

function asProxyError(error: FastifyError) {
  if (error instanceof ProxyError) return error;
  if (error.statusCode === 413) return new ProxyError('TOO_LARGE');
  return new ProxyError((error.statusCode ?? 500) < 500 ? 'BAD_INPUT' : 'INTERNAL');
}

export async function createServer({ settings, now = Date.now, sampleExamples }: ServerOptions) {
  const app = Fastify({ bodyLimit: REQUEST_BODY_MAX_BYTES, forceCloseConnections: true });
  const call = railRadarCall({ url: settings.RAIL_API_URL, key: settings.RAIL_API_KEY, now });
  const openSource = createSources(railRadar(call), now);
  await app.register(cors);
  app.setErrorHandler((error: FastifyError, _, reply) => {
    const failure = asProxyError(error);
    if (failure.code === 'INTERNAL') console.error(error);
    return reply.code(failure.status).send(failure.toReply());
  });
  app.get('/health', async () => ({ status: 'ok' }));

  const routes: Route[] = [...railRoutes, examplesRoute(sampleExamples)];
  for (const route of routes) {
    app.route<{ Params: Record<string, string>; Querystring: Record<string, string> }>({
      method: route.method ?? 'GET',
      url: route.path,
      async handler({ body, query, params }) {
        const input = route.input.safeParse(
          route.method === 'POST' ? body : { ...query, ...params },
        );
        if (!input.success)
          throw new ProxyError('BAD_INPUT', { message: input.error.issues[0]?.message });
        const record = route.reply.parse(await route.answer(input.data, openSource()));
        return sampleExamples ? { ...record, sample: true } : record;
      },
    });
  }
  return app;
}
