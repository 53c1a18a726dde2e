import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterTest, atOnce, clientOf, firstLook, statusesOf } from '@/test/proxy/harness';
import { serve } from './serve';

async function start(options = {}) {
  const { url, close } = await serve({ port: 0, writeLog: () => {}, ...options });
  afterTest(close);
  return clientOf(url);
}

it('serves labelled sample data to any page when there is no key', async () => {
  const { data, headers } = await (await start({ env: { RAIL_API_KEY: '' } })).get('/v1/examples');
  expect([data.sample, headers['access-control-allow-origin']]).toEqual([true, '*']);
  expect(data.examples).not.toEqual([]);
});

it('answers every example PNR, whichever was tried before', async () => {
  const proxy = await start();
  const { examples } = (await proxy.get('/v1/examples')).data;
  const tickets = examples.filter(({ kind }) => kind === 'pnr');
  const replies = [];
  for (const { params } of [...tickets, ...tickets]) replies.push(await proxy.checkPnr(params.pnr));
  expect(statusesOf(replies)).toEqual([200]);
});

it.each([
  ['no limits', {}, [404]],
  ['the limits that are set', { RAIL_API_CALLS_PER_MIN: '10' }, [404, 429]],
])('applies %s to sample calls', async (_, env, statuses) => {
  const proxy = await start({ env });
  expect(statusesOf(await atOnce(50, (index) => proxy.get(firstLook(index)))).sort()).toEqual(
    statuses,
  );
});

it('answers a link with the app, but not a missing script or route', async () => {
  const webRoot = await mkdtemp(path.join(tmpdir(), 'seeti-web-'));
  afterTest(() => rm(webRoot, { recursive: true }));
  await writeFile(path.join(webRoot, 'index.html'), 'the app');
  const site = await start({ webRoot });
  expect((await site.get('/live/12951?date=7.1.2027')).data).toBe('the app');
  expect(statusesOf([await site.get('/v1/book'), await site.get('/_expo/old.js')])).toEqual([404]);
});
