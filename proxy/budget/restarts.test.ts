import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { chance } from '@/dev/provider/chance';
import { DAY_MS, istDate, istMoment, MINUTE_MS } from '@/src/domain/time';
import {
  afterTest,
  atOnce,
  inTurn,
  LIVE,
  PNR,
  startProvider,
  startProxy,
  temporaryFolder,
} from '@/test/proxy/harness';
import { startRedis } from '@/test/proxy/processes';
import { describeWith } from '@/test/support/describeWith';
import { createRailData } from '../data/railData';
import { openState } from '../data/state';
import { readSettings } from '../settings';

const [CALLS_PER_MIN, CALLS_PER_MONTH] = [8, 500];
const START_MS = istMoment('2027-01-13');
const BURSTS_A_DAY = 4;

/** A provider that sends no quota headers, so only the proxy's own count can protect the plan. */
async function createWorld(env = {}) {
  const world = { nowMs: START_MS, callTimes: [] };
  async function start(STATE_DIR) {
    const settings = readSettings({
      RAIL_API_KEY: 'key',
      RAIL_API_CALLS_PER_MIN: `${CALLS_PER_MIN}`,
      RAIL_API_CALLS_PER_MONTH: `${CALLS_PER_MONTH}`,
      STATE_DIR,
      ...env,
    });
    const [now, log] = [() => world.nowMs, []];
    const { store, ledgerFile } = await openState(settings, (line) => log.push(line), now);
    afterTest(store.close);
    let isDead = false;
    let callsToLive = Infinity;
    /** From here on it can neither write nor call, whatever it was in the middle of. */
    function kill() {
      isDead = true;
      store.close();
    }
    async function pnr() {
      if (!isDead) world.callTimes.push(world.nowMs);
      if (--callsToLive <= 0) kill();
      return {};
    }
    const { sourceFor, metrics } = await createRailData({
      settings,
      store,
      ledgerFile: { ...ledgerFile, write: async (text) => isDead || ledgerFile.write(text) },
      recordsVersion: '',
      connect: () => ({ pnr }),
      log: () => {},
      now,
    });
    const check = async (index) =>
      (await sourceFor(`${world.nowMs} ${index}`, { priority: 'look' })).pnr(PNR).catch(() => {});
    return {
      log,
      burst: (length) => atOnce(length, check),
      async dieDuringBurst(calls) {
        callsToLive = calls;
        await atOnce(CALLS_PER_MIN, check);
        kill();
      },
      left: async () => Number(/"month"} (\d+)/.exec(await metrics.registry.metrics())[1]),
    };
  }
  return Object.assign(world, { start });
}

/** Asks for several times the plan. `disturb` can do more harm before each burst. */
async function expectMonthWithinPlan(seed, env, disturb = async (_roll) => {}) {
  const [world, folder] = [await createWorld(env), await temporaryFolder()];
  let proxy = await world.start(folder);
  for (let burst = 0; burst < 31 * BURSTS_A_DAY; burst++) {
    const roll = (what) => chance(seed, burst, what);
    world.nowMs = START_MS + Math.floor(((burst + roll('time')) * DAY_MS) / BURSTS_A_DAY);
    await disturb(roll);
    if (roll('kill') < 0.3) {
      await proxy.dieDuringBurst(Math.ceil(roll('when') * CALLS_PER_MIN));
      proxy = await world.start(folder);
    }
    await proxy.burst(CALLS_PER_MIN + 2);
  }

  const times = world.callTimes;
  expect(times.length).toBeLessThanOrEqual(CALLS_PER_MONTH);
  expect(
    times.slice(CALLS_PER_MIN).filter((atMs, index) => atMs - times[index] < MINUTE_MS),
  ).toEqual([]);
  // A kill wastes only the calls that were counted and not yet made.
  expect(times.length).toBeGreaterThan(0.8 * CALLS_PER_MONTH);
  expect(new Set(times.map(istDate)).size).toBe(31);
}

it.each([1, 2])('never overspends though killed at random through a month: seed %i', (seed) =>
  expectMonthWithinPlan(seed, {}),
);

describeWith('Redis')('with a Redis that comes back empty', () => {
  async function unreliableRedis() {
    let running = await startRedis();
    const { url, port } = running;
    afterTest(() => running?.stop('SIGKILL'));
    async function toggle() {
      running = running ? void (await running.stop('SIGKILL')) : await startRedis(port);
    }
    return { url, toggle };
  }

  it.each([3, 4])('never overspends though both are killed at random: seed %i', async (seed) => {
    const { url, toggle } = await unreliableRedis();
    await expectMonthWithinPlan(seed, { REDIS_URL: url }, async (roll) => {
      if (roll('redis') < 0.15) await toggle();
    });
  });

  it('adds up what two instances spent while it was away', async () => {
    const { url, toggle } = await unreliableRedis();
    const world = await createWorld({ REDIS_URL: url });
    const proxies = await inTurn(2, async () => world.start(await temporaryFolder()));
    await proxies[0].burst(2);
    await toggle();
    for (const proxy of proxies) await proxy.burst(3);
    await toggle();
    const hasRejoined = ({ log }) => log.filter((line) => line.includes('Connected')).length > 1;
    for (let tries = 0; tries < 200 && !proxies.every(hasRejoined); tries++) await sleep(50);

    await proxies[0].left();
    expect(await proxies[1].left()).toBe(CALLS_PER_MONTH - 8);
  });
});

describe('STATE_DIR', () => {
  async function startInFolder(env = {}) {
    const [provider, folder] = [await startProvider(), await temporaryFolder()];
    const start = (more = {}) =>
      startProxy(provider, { STATE_DIR: folder, METRICS_TOKEN: 'operator', ...env, ...more });
    return { provider, folder, start, proxy: await start() };
  }
  const metricsOf = async (proxy) =>
    (await proxy.get('/metrics', { headers: { authorization: 'Bearer operator' } })).data;

  it('holds one file of counts, with no key, address, train or PNR', async () => {
    const { provider, folder, proxy } = await startInFolder();
    await proxy.checkPnr(PNR, { from: '10.9.9.9' });
    await proxy.get(LIVE);
    const [name, ...others] = await readdir(folder);
    const everything = name + (await readFile(path.join(folder, name)));
    expect(others).toEqual([]);
    for (const secret of [PNR, '10.9.9.9', '12951', provider.env.RAIL_API_KEY])
      expect(everything).not.toContain(secret);
  });

  it('is left alone by sample data', async () => {
    const { folder, proxy } = await startInFolder({ SAMPLE_DATA: '1' });
    expect((await proxy.get(LIVE)).data.sample).toBe(true);
    await proxy.close();
    expect(await readdir(folder)).toEqual([]);
  });

  it('sums two processes that overlap, and keeps each key apart', async () => {
    const { start, proxy } = await startInFolder();
    const next = await start();
    await inTurn(6, (index) => [proxy, next][index % 2].checkPnr());
    expect(await metricsOf(await start())).toContain('{of="month"} 29994');
    expect(await metricsOf(await start({ RAIL_API_KEY: 'other' }))).toContain('{of="month"} 30000');
  });

  it("that is damaged is reported, and the provider's count takes its place", async () => {
    const { provider, folder, start, proxy } = await startInFolder();
    await proxy.checkPnr();
    await proxy.close();
    await writeFile(path.join(folder, (await readdir(folder))[0]), '{"atMs":');
    const next = await start();
    provider.answer = (reply) => void reply.header('x-ratelimit-remaining-month', '700');
    expect((await next.checkPnr()).status).toBe(200);
    expect(next.log.join()).toContain('cannot be read');
    expect(await metricsOf(next)).toContain('{of="month"} 700');
  });

  it('that goes away is reported, and stops no traveller', async () => {
    const { folder, proxy } = await startInFolder();
    await rm(folder, { recursive: true });
    expect((await proxy.checkPnr()).status).toBe(200);
    expect(proxy.log.join()).toContain('Check STATE_DIR');
  });
});
