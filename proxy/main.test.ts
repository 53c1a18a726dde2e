import { once } from 'node:events';
import { connect } from 'node:net';
import { NO_LIMITS } from '@/dev/serve';
import {
  afterTest,
  clientOf,
  failure,
  LIVE,
  PNR,
  startProvider,
  ticket,
} from '@/test/proxy/harness';
import { startBuiltProxy } from '@/test/proxy/processes';

async function startBuilt(env = {}, providerOptions = {}) {
  const provider = await startProvider(providerOptions);
  const built = await startBuiltProxy({ ...provider.env, ...NO_LIMITS, ...env });
  afterTest(() => built.stop('SIGKILL'));
  return { provider, built, proxy: clientOf(built.url) };
}

describe('the built proxy', () => {
  it('runs on Node alone, and finishes the request under way when told to stop', async () => {
    const { provider, built, proxy } = await startBuilt({}, { latencyMs: 300 });
    const isForeign = (file) =>
      !/^(proxy|src\/domain)\/|node_modules\//.test(file) ||
      /node_modules\/(@?expo|@?react)/.test(file);
    expect(built.sources.filter(isForeign)).toEqual([]);

    let stopping;
    provider.answer = () => void (stopping = built.stop());
    expect((await proxy.get(LIVE)).data.trainNumber).toBe('12951');
    expect(await stopping).toBe(0);
  });

  it('stops cleanly though a connection has yet to ask anything', async () => {
    const { built, proxy } = await startBuilt();
    const socket = connect(Number(new URL(built.url).port), '127.0.0.1');
    afterTest(() => socket.destroy());
    await once(socket, 'connect');
    await proxy.get('/health');
    expect(await built.stop()).toBe(0);
  });

  it('exits without a key, naming the variable', async () => {
    await expect(startBuilt({ RAIL_API_KEY: ' ' })).rejects.toThrow(/Exit code 1.*RAIL_API_KEY/s);
  });

  it('puts no PNR, key or address in its output, its errors or its counters', async () => {
    const { provider, built, proxy } = await startBuilt({ METRICS_TOKEN: 'operator' });
    const key = provider.env.RAIL_API_KEY;
    const quote = `PNR ${PNR} with key ${key}`;
    const failures = [
      [404, (reply) => reply.code(404).send(failure('PRS:PNR_FLUSHED', { quote }, quote))],
      [502, (reply) => reply.code(500).send(failure(quote, {}, quote))],
      [502, (reply) => reply.code(502).type('text/html').send(`<p>${quote}</p>`)],
      [502, (reply) => reply.type('application/json').send(`{"${quote}`)],
      [502, (reply) => reply.send({ success: true, data: { ...ticket.data, train: quote } })],
      [502, (reply) => reply.hijack().raw.socket.resetAndDestroy()],
      [502, (reply) => reply.code(401).send(failure('UNAUTHORIZED', {}, quote))],
    ];

    const from = '10.9.9.9';
    expect((await proxy.checkPnr(PNR, { from })).data.passengers[0].wlNumber).toBe(12);
    const replies = [await proxy.get(`/v1/pnr?pnr=${PNR}`), await proxy.checkPnr(`${PNR}x`)];
    for (const [status, answer] of failures) {
      provider.answer = answer;
      replies.push(await proxy.checkPnr(PNR, { from }));
      expect(replies.at(-1).status).toBe(status);
    }
    replies.push(await proxy.get('/metrics', { headers: { authorization: 'Bearer operator' } }));
    expect(await built.stop()).toBe(0);

    const everything =
      built.output() + JSON.stringify(replies.map(({ headers, data }) => [headers, data]));
    expect(everything).toContain('Check RAIL_API_KEY');
    // The log's masks are a last resort, and should not have been needed.
    for (const secret of [PNR, key, from, '****', '[key]'])
      expect(everything).not.toContain(secret);
  });
});
