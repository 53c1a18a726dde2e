import { setTimeout as sleep } from 'node:timers/promises';
import { Redis } from 'ioredis';
import { MINUTE_MS } from '@/src/domain/time';
import {
  afterTest,
  atOnce,
  failure,
  firstLook,
  inTurn,
  LIVE,
  PNR,
  startProvider,
  startProxy,
  statusesOf,
} from '@/test/proxy/harness';
import { startRedis } from '@/test/proxy/processes';
import { describeWith } from '@/test/support/describeWith';

async function runRedis(port?) {
  const redis = await startRedis(port);
  afterTest(() => redis.stop('SIGKILL'));
  return redis;
}

async function startPair() {
  const redis = await runRedis();
  const provider = await startProvider({ latencyMs: 50 });
  const proxies = await atOnce(2, () => startProxy(provider, { REDIS_URL: redis.url }));
  return { redis, provider, either: (index) => proxies[index % 2] };
}

function inspect(redis) {
  const client = new Redis(redis.url);
  afterTest(() => client.disconnect());
  return client;
}

describeWith('Redis')('two instances on Redis', () => {
  it('share one call, and the last good copy', async () => {
    const { provider, either } = await startPair();
    expect(statusesOf(await atOnce(20, (index) => either(index).get(LIVE)))).toEqual([200]);
    expect(provider.calls).toHaveLength(1);

    provider.nowMs += MINUTE_MS;
    const newer = (await either(0).get(LIVE)).data;
    provider.nowMs += MINUTE_MS;
    provider.answer = (reply) => reply.code(500).send(failure('DB_ERROR'));
    expect((await either(1).get(LIVE)).data).toEqual({ ...newer, stale: true });
  });

  it.each([
    ['the budget', undefined, 27],
    ["a client's limit", '10.9.9.9', 23],
  ])('share %s', async (_, from, calls) => {
    const { provider, either } = await startPair();
    await atOnce(80, (index) => either(index).get(firstLook(index), { from }));
    expect(provider.calls).toHaveLength(calls);
  });

  it('do not turn a person away along with the automatic refreshes of the same train', async () => {
    const { either } = await startPair();
    await atOnce(10, (index) => either(0).get(firstLook(index)));
    const replies = await atOnce(11, (index) =>
      either(0).get(index === 5 ? LIVE : `${LIVE}&auto=1`),
    );
    expect(replies[5].status).toBe(200);
  });

  it('leave nothing of a PNR check there but counts that expire', async () => {
    const { redis, provider, either } = await startPair();
    await inTurn(2, (index) =>
      either(index).checkPnr([PNR, '4999999999'][index], { from: '10.9.9.9' }),
    );
    const client = inspect(redis);
    const keys = (await client.keys('*')).sort();
    expect(keys.map((key) => key.split(':')[2])).toEqual(['day', 'ledger', 'minute']);
    const everything = [...keys, ...(await client.mget(keys))].join();
    for (const secret of [PNR, '4999999999', '10.9.9.9', provider.env.RAIL_API_KEY])
      expect(everything).not.toContain(secret);
    for (const key of keys) expect(await client.pttl(key)).toBeGreaterThan(0);
  });

  it('do not go back to an older copy that it has kept', async () => {
    const { redis, provider, either } = await startPair();
    await either(0).get(LIVE);
    const client = inspect(redis);
    const [key] = await client.keys('*:live:*');
    const older = await client.get(key);
    provider.nowMs += MINUTE_MS;
    const { fetchedAt } = (await either(0).get(LIVE)).data;

    await client.set(key, older);
    provider.nowMs += MINUTE_MS;
    provider.answer = (reply) => reply.code(500).send(failure('DB_ERROR'));
    expect((await either(0).get(LIVE)).data).toMatchObject({ fetchedAt, stale: true });
  });

  it('replace what is damaged there', async () => {
    const { redis, either } = await startPair();
    await either(0).get(LIVE);
    const client = inspect(redis);
    for (const key of await client.keys('*')) await client.set(key, 'damaged');
    expect((await either(1).get(LIVE)).data.trainNumber).toBe('12951');
  });

  it.each([
    ['dies', 'SIGKILL'],
    ['freezes', 'SIGSTOP'],
  ])('keep serving, caching and counting when it %s during a call', async (_, signal) => {
    const { redis, provider, either } = await startPair();
    await atOnce(10, (index) => either(0).get(firstLook(index)));
    provider.answer = () => void redis.child.kill(signal);
    expect(statusesOf(await atOnce(10, () => either(0).get(LIVE)))).toEqual([200]);
    expect(statusesOf([await either(0).get(LIVE), await either(0).checkPnr()])).toEqual([200]);
    expect(provider.calls).toHaveLength(12);

    await atOnce(40, (index) => either(0).get(firstLook(index)));
    expect(provider.calls).toHaveLength(27);
    expect((await either(1).get(LIVE)).status).toBe(200);
    expect(either(0).log.join()).toContain('Redis failed');
    expect(either(0).log.join()).not.toMatch(new RegExp(`${PNR}|${provider.env.RAIL_API_KEY}`));
  });

  it('start without it, and share again once it is there', async () => {
    const redis = await runRedis();
    await redis.stop();
    const provider = await startProvider();
    const early = await startProxy(provider, { REDIS_URL: redis.url });
    expect((await early.checkPnr()).status).toBe(200);

    await runRedis(redis.port);
    while (!early.log.join().includes('Connected')) await sleep(50);
    await early.get(LIVE);
    await (await startProxy(provider, { REDIS_URL: redis.url })).get(LIVE);
    expect(provider.calls).toHaveLength(2);
  });
});
