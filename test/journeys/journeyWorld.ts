import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { createServer } from '@/proxy/server';
import { readSettings } from '@/proxy/settings';
import type { RailRequest } from '@/src/api/client';
import { SECOND_MS } from '@/src/domain/time';
import type { World } from '../phone/options';
import { isWithin, momentMs, truePosition, type Journey } from './journey';
import { providerData } from './journeyProvider';

const LOOPBACK = '127.0.0.1';

/** The real proxy, with its default plan, in front of a provider that knows the journey's train. */
async function startProxy(journey: Journey, now: () => number) {
  const provider = http.createServer(({ url = '' }, response) => {
    const data = providerData(journey, new URL(url, `http://${LOOPBACK}`), now());
    const body = data ? { success: true, data } : { success: false, error: { code: 'NOT_FOUND' } };
    response.writeHead(data ? 200 : 404, { 'content-type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  await once(provider.listen(0, LOOPBACK), 'listening');
  const { port } = provider.address() as AddressInfo;
  const settings = readSettings({
    RAIL_API_KEY: 'replay',
    RAIL_API_URL: `http://${LOOPBACK}:${port}`,
  });
  const proxy = await createServer({ settings, now, writeLog: () => {} });
  proxy.addHook('onClose', async () => void provider.close());
  return proxy;
}

export async function askProxy(
  proxy: Awaited<ReturnType<typeof createServer>>,
  { url, params = {} }: RailRequest,
) {
  const reply = await proxy.inject({ url, query: JSON.parse(JSON.stringify(params)) });
  return { status: reply.statusCode, data: reply.json(), headers: reply.headers };
}

/** Everything outside the phone on one journey. Close it afterwards. */
export async function journeyWorld(
  journey: Journey,
): Promise<World & { close(): Promise<unknown> }> {
  const { destCode, destLat, destLng } = journey.alarm;
  const startsAtMs = momentMs(journey, 0);
  const toSeconds = (atMs: number) => (atMs - startsAtMs) / SECOND_MS;
  let nowMs = startsAtMs;
  const proxy = await startProxy(journey, () => nowMs);
  return {
    stations: [{ code: destCode, name: destCode, bundledPosition: { lat: destLat, lng: destLng } }],
    hasNetwork: (atMs) => !isWithin(journey.noNetwork, toSeconds(atMs)),
    positionAt: (atMs) =>
      isWithin(journey.noLocation, toSeconds(atMs))
        ? null
        : truePosition(journey.track, toSeconds(atMs)),
    proxy(request, atMs) {
      nowMs = atMs;
      return askProxy(proxy, request);
    },
    close: () => proxy.close(),
  };
}
