import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ProxyError } from '@/proxy/errors';
import { addServiceRoutes } from '@/proxy/http/service';
import { createServer, type ServerOptions } from '@/proxy/server';
import { readSettings, withoutBlanks, type Environment } from '@/proxy/settings';
import type { Service } from '@/src/domain/records/service';
import { sampleExamples } from './provider/examples';
import { startSampleProvider } from './provider/server';
import { addWebApp, sendAppForLink } from './webApp';

export interface ServeOptions extends Pick<ServerOptions, 'now' | 'writeLog'> {
  /** `PORT` unless given. 0 takes a free one. */
  port?: number;
  /** `HOST`, or else loopback. A phone on the same network needs `0.0.0.0`. */
  host?: string;
  /** The folder of the web build. */
  webRoot?: string;
  /** The packed timetable to offer the app. */
  timetable?: Uint8Array | null;
  env?: Environment;
  /** Closing waits for the requests under way. Otherwise it drops them, which tests want. */
  drains?: boolean;
  sample?: Parameters<typeof startSampleProvider>[0];
}

/** Sample calls cost nothing, so only limits that were asked for apply. */
export const NO_LIMITS = {
  RAIL_API_CALLS_PER_MIN: '1000000000',
  RAIL_API_CALLS_PER_MONTH: '1000000000000',
  CLIENT_REQUESTS_PER_MIN: '1000000000',
};

function modeOf(
  { SAMPLE_DATA = '0', RAIL_API_KEY }: Environment,
  hasTimetable: boolean,
): Service['mode'] {
  const wantsSamples = z.stringbool().safeParse(SAMPLE_DATA).data;
  if (wantsSamples === undefined) throw new Error('SAMPLE_DATA: It must be 1 or 0.');
  if (wantsSamples) return 'sample';
  if (RAIL_API_KEY) return 'provider';
  return hasTimetable ? 'timetable' : 'sample';
}

/** Invents nothing for a request that does not ask for samples. */
function serveSamplesOnRequestOnly(app: FastifyInstance) {
  app.addHook<{ Querystring: { sample?: string } }>(
    'onRequest',
    async ({ routeOptions, query }) => {
      const isRailData = /^\/v1\/(?!service|timetable)/.test(routeOptions.url ?? '');
      if (isRailData && query.sample !== '1') throw new ProxyError('NO_PROVIDER');
    },
  );
}

/** The real proxy and the web build on one port. With no key, the provider is the sample one. */
export async function serve(options: ServeOptions) {
  const { port, host, webRoot, timetable = null, env = {}, now, writeLog, sample } = options;
  const given = withoutBlanks(env);
  const mode = modeOf(given, timetable !== null);
  const provider = mode === 'provider' ? undefined : await startSampleProvider({ now, ...sample });
  const settings = readSettings(
    provider
      ? { ...NO_LIMITS, ...given, RAIL_API_URL: provider.url, RAIL_API_KEY: provider.key }
      : given,
  );
  const app = await createServer({
    settings,
    now,
    writeLog,
    sampleExamples: provider && sampleExamples,
    fallback: webRoot ? sendAppForLink : undefined,
    forceCloseConnections: !options.drains,
  });
  addServiceRoutes(app, mode, timetable);
  if (mode === 'timetable') serveSamplesOnRequestOnly(app);
  app.addHook('onClose', async () => provider?.close());
  if (webRoot) await addWebApp(app, webRoot);

  await app.listen({ port: port ?? settings.PORT, host: host ?? given.HOST ?? 'localhost' });
  return {
    url: `http://localhost:${(app.server.address() as AddressInfo).port}`,
    mode,
    close: () => app.close(),
  };
}
