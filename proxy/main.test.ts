import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { NO_LIMITS } from '@/dev/serve';
import {
  afterTest,
  atOnce,
  clientOf,
  failure,
  firstLook,
  inTurn,
  PNR,
  startProvider,
  statusesOf,
  temporaryFolder,
  ticket,
} from '@/test/proxy/harness';
import { startBuiltProxy } from '@/test/proxy/processes';

/** With no date, since the built proxy is on the real clock. */
const SCHEDULE = '/v1/trains/12951/schedule';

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
    expect((await proxy.get(SCHEDULE)).data.train.number).toBe('12951');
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

  it('drains slow requests, and refuses those that come later on an open connection', async () => {
    const { provider, built, proxy } = await startBuilt({}, { latencyMs: 7000 });
    const [late, stalled] = [0, 1].map(() => connect(Number(new URL(built.url).port), '127.0.0.1'));
    afterTest(() => [late, stalled].forEach((socket) => socket.destroy()));
    late.write(`GET ${SCHEDULE} HTTP/1.1\r\nhost: seeti\r\n`);
    stalled.write(
      'POST /v1/pnr HTTP/1.1\r\nhost: seeti\r\ncontent-type: application/json\r\ncontent-length: 9\r\n\r\n{',
    );
    const underWay = atOnce(5, () => proxy.checkPnr());
    for (let tries = 0; tries < 200 && provider.calls.length < 5; tries++) await sleep(25);

    const stopping = built.stop();
    await sleep(3000);
    late.write('\r\n');
    expect(String(await once(late, 'data'))).toMatch(/^HTTP.1.1 503 .*SHUTTING_DOWN/s);
    expect(statusesOf(await underWay)).toEqual([200]);
    expect([await stopping, provider.calls.length]).toEqual([0, 5]);
  });

  it('by default keeps its count through a kill in the middle of a call', async () => {
    const provider = await startProvider();
    const env = { ...provider.env, HOME: await temporaryFolder(), RAIL_API_CALLS_PER_MONTH: '10' };
    const first = await startBuiltProxy(env);
    afterTest(() => first.stop('SIGKILL'));
    await inTurn(5, (index) => clientOf(first.url).get(firstLook(index)));
    provider.answer = () => void first.child.kill('SIGKILL');
    await expect(clientOf(first.url).checkPnr()).rejects.toThrow();

    provider.answer = undefined;
    const second = await startBuiltProxy(env);
    afterTest(() => second.stop('SIGKILL'));
    expect(statusesOf(await inTurn(10, () => clientOf(second.url).checkPnr()))).toEqual([200, 429]);
    expect(provider.calls).toHaveLength(10);
  });

  it('exits when it cannot keep its count, naming the variable', async () => {
    await expect(startBuilt({ STATE_DIR: 'proxy.cjs/state' })).rejects.toThrow(
      /Exit code 1.*STATE_DIR/s,
    );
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
      // A success in between keeps the circuit closed, so that every failure is really met.
      provider.answer = undefined;
      await proxy.checkPnr(PNR, { from });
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
