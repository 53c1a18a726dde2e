import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { precompress } from '@/scripts/build/precompress';
import { afterTest, atOnce, clientOf, firstLook, statusesOf } from '@/test/proxy/harness';
import { smallTimetableBytes } from '@/test/timetable/smallFeed';
import { startSampleProvider } from './provider/server';
import { serve } from './serve';

async function start(options = {}) {
  const { url, close } = await serve({ port: 0, writeLog: () => {}, ...options });
  afterTest(close);
  return { ...clientOf(url), url, close };
}

it('serves labelled sample data to any page when there is no key', async () => {
  const { data, headers } = await (await start({ env: { RAIL_API_KEY: '' } })).get('/v1/examples');
  expect([data.sample, headers['access-control-allow-origin']]).toEqual([true, '*']);
  expect(data.examples).not.toEqual([]);
});

const timetable = smallTimetableBytes();

it.each([
  ['a key', { hasKey: true, timetable }, 'provider'],
  ['a timetable alone', { env: { SAMPLE_DATA: '0' }, timetable }, 'timetable'],
  ['neither', {}, 'sample'],
  ['both and SAMPLE_DATA', { hasKey: true, env: { SAMPLE_DATA: ' True ' }, timetable }, 'sample'],
])('says what it has with %s', async (_, { hasKey, env, ...options }, mode) => {
  const { url, key, close } = await startSampleProvider();
  afterTest(close);
  const keyEnv = { RAIL_API_URL: url, RAIL_API_KEY: hasKey ? key : '' };
  const proxy = await start({ ...options, env: { ...env, ...keyEnv } });
  expect((await proxy.get('/v1/service')).data.mode).toBe(mode);
});

it('refuses an unclear SAMPLE_DATA', () =>
  expect(start({ env: { SAMPLE_DATA: 'maybe' } })).rejects.toThrow('SAMPLE_DATA: It must be'));

it('with a timetable and no key, serves it and invents data only when asked to', async () => {
  const proxy = await start({ timetable });
  const unasked = [
    await proxy.get('/v1/trains/12951/schedule'),
    await proxy.get('/v1/examples/'),
    await proxy.checkPnr('2000000012'),
  ];
  expect(unasked.map(({ data }) => data.error.code)).toEqual(Array(3).fill('NO_PROVIDER'));
  expect((await proxy.get('/v1/trains/12951/schedule?sample=1')).data.sample).toBe(true);

  const download = await fetch(`${proxy.url}/v1/timetable`);
  expect(Buffer.from(await download.arrayBuffer()).equals(timetable)).toBe(true);
  const headers = { 'if-none-match': download.headers.get('etag') };
  expect((await fetch(`${proxy.url}/v1/timetable`, { headers })).status).toBe(304);
});

it("counts downloads of the timetable among a client's requests", async () => {
  const proxy = await start({
    timetable: smallTimetableBytes(),
    env: { CLIENT_REQUESTS_PER_MIN: '2' },
  });
  const replies = await atOnce(3, () => proxy.get('/v1/timetable'));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 429]);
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

it('can finish the requests under way before it closes', async () => {
  let closing;
  const intercept = () => void (closing = proxy.close());
  const proxy = await start({ drains: true, sample: { latencyMs: 300, intercept } });
  expect((await proxy.get('/v1/trains/12951/schedule')).data.train.number).toBe('12951');
  await closing;
});

const SCRIPT = `index-${'0'.repeat(32)}.js`;

async function startSite() {
  const webRoot = await mkdtemp(path.join(tmpdir(), 'seeti-web-'));
  afterTest(() => rm(webRoot, { recursive: true }));
  await writeFile(path.join(webRoot, 'index.html'), 'the app');
  await writeFile(path.join(webRoot, SCRIPT), 'the script');
  await precompress(webRoot);
  return start({ webRoot });
}

it.each(['br', 'gzip'])('sends a script as %s, to be kept for good', async (encoding) => {
  const { url } = await startSite();
  const reply = await fetch(`${url}/${SCRIPT}`, { headers: { 'accept-encoding': encoding } });
  expect(await reply.text()).toBe('the script');
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-encoding': encoding,
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await fetch(url)).headers.get('cache-control')).toBe('no-cache');
});

it('answers a link with the app, but not a missing script or route', async () => {
  const site = await startSite();
  expect((await site.get('/live/12951?date=7.1.2027')).data).toBe('the app');
  expect(statusesOf([await site.get('/v1/book'), await site.get('/_expo/old.js')])).toEqual([404]);
});
