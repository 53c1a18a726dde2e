import type { AddressInfo } from 'node:net';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { createServer, type ServerOptions } from '@/proxy/server';
import { readSettings, withoutBlanks, type Environment } from '@/proxy/settings';
import { sampleExamples } from './provider/examples';
import { startSampleProvider } from './provider/server';

export interface ServeOptions extends Pick<ServerOptions, 'now' | 'writeLog'> {
  /** `PORT` unless given. 0 takes a free one. */
  port?: number;
  /** `HOST`, or else loopback. A phone on the same network needs `0.0.0.0`. */
  host?: string;
  /** The folder of the web build. */
  webRoot?: string;
  env?: Environment;
  sample?: Parameters<typeof startSampleProvider>[0];
}

/** Sample calls cost nothing, so only limits that were asked for apply. */
export const NO_LIMITS = {
  RAIL_API_CALLS_PER_MIN: '1000000000',
  RAIL_API_CALLS_PER_MONTH: '1000000000000',
  CLIENT_REQUESTS_PER_MIN: '1000000000',
};

const isAppLink = ({ method, url }: FastifyRequest) =>
  ['GET', 'HEAD'].includes(method) && !/^\/(v1|_expo|assets)\//.test(url);

/** The real proxy and the web build on one port, on the sample provider when there is no key. */
export async function serve({
  port,
  host,
  webRoot,
  env = {},
  now,
  writeLog,
  sample,
}: ServeOptions) {
  const given = withoutBlanks(env);
  const provider = given.RAIL_API_KEY ? undefined : await startSampleProvider({ now, ...sample });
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
    fallback: (request, reply) =>
      webRoot && isAppLink(request) ? reply.sendFile('index.html') : undefined,
    forceCloseConnections: true,
  });
  app.addHook('onClose', async () => provider?.close());
  if (webRoot) await app.register(fastifyStatic, { root: path.resolve(webRoot) });

  await app.listen({ port: port ?? settings.PORT, host: host ?? given.HOST ?? 'localhost' });
  return {
    url: `http://localhost:${(app.server.address() as AddressInfo).port}`,
    close: () => app.close(),
  };
}
