import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { startSampleProvider } from '@/dev/provider/server';
import { NO_LIMITS, serve } from '@/dev/serve';
import { storageKey } from '@/src/device/storageKeys';
import { chromiumPath, has } from '../support/needs';
import { smallTimetableBytes } from '../timetable/smallFeed';
import { wholeTimetableFile } from '../timetable/wholeFeed';

export { expect };

/** Steers the sample provider. A pattern is matched against the path and query that it is asked. */
function steerableProvider() {
  let rules = [];
  const calls = [];
  const on = (pattern, handle) => void rules.unshift({ pattern, handle });
  return {
    calls,
    /** A string body is sent as HTML, as a gateway's error page is. */
    answer: (pattern, body, status = 200) =>
      on(pattern, (reply) =>
        reply
          .code(status)
          .type(typeof body === 'string' ? 'text/html' : 'application/json')
          .send(body),
      ),
    /** Holds matching calls until the returned function lets them through. */
    hang(pattern) {
      let release;
      const held = new Promise((resolve) => (release = () => resolve(undefined)));
      on(pattern, () => held);
      return release;
    },
    restore: () => void (rules = []),
    intercept(request, reply) {
      calls.push(request.url);
      return rules.find(({ pattern }) => pattern.test(request.url))?.handle(reply);
    },
  };
}

/** Each test gets the web build, a real proxy and a sample provider of its own, on one clock. */
export const test = base.extend({
  needsChromium: [
    async ({ browserName }, provide) => {
      base.skip(chromiumPath === null, `${browserName} is not installed.`);
      await provide();
    },
    { auto: true, scope: 'worker' },
  ],

  /** Options for `test.use`. */
  startsAt: ['2027-01-07T13:10:00+05:30', { option: true }],
  /** `sample`; `timetable`, with no key; or `provider`, with a key and the timetable too. */
  world: ['sample', { option: true }],
  /** The timetable of those last two: `whole` or `small`. */
  feed: ['whole', { option: true }],
  settings: [null, { option: true }],
  proxyEnv: [{}, { option: true }],
  webRoot: ['build/web', { option: true }],
  expectedComplaint: [null, { option: true }],

  /** Runs on from `startsAt`, in the page, the proxy and the provider alike. */
  clock: [
    async ({ context, startsAt, server }, provide) => {
      const clock = {
        now: server.now,
        async set(instant) {
          server.setNow(new Date(instant).getTime());
          await context.clock.setSystemTime(instant);
        },
        /** Jumps ahead, firing each of the page's due timers once. */
        async forward(ms) {
          server.setNow(server.now() + ms);
          await context.clock.fastForward(ms);
        },
      };
      server.setNow(Date.parse(startsAt));
      await context.clock.install({ time: startsAt });
      await provide(clock);
    },
    { auto: true },
  ],

  provider: async ({ server }, provide) => provide(server.provider),

  timetable: async ({ world, feed }, provide) => {
    if (world === 'sample') return provide(null);
    if (feed === 'small') return provide(smallTimetableBytes());
    base.skip(!has('../shared'), 'The whole feed is in ../shared.');
    return provide(readFileSync(await wholeTimetableFile()));
  },

  server: async ({ world, timetable, proxyEnv, webRoot }, provide) => {
    let offsetMs = 0;
    const now = () => Date.now() + offsetMs;
    const setNow = (atMs) => (offsetMs = atMs - Date.now());
    const provider = steerableProvider();
    const { intercept } = provider;
    const keyed = world === 'provider' ? await startSampleProvider({ now, intercept }) : null;
    const keyEnv = keyed && { ...NO_LIMITS, RAIL_API_URL: keyed.url, RAIL_API_KEY: keyed.key };
    const { url, mode, close } = await serve({
      port: 0,
      webRoot,
      timetable,
      env: { ...keyEnv, ...proxyEnv },
      writeLog: () => {},
      now,
      sample: { intercept },
    });
    await provide({ url, mode, now, setNow, provider });
    // A call that a test left hanging must not hold up the next test.
    void close();
    void keyed?.close();
  },

  baseURL: async ({ server }, provide) => provide(server.url),

  /** The whole key of a record, such as `pnrs/2000000012`, in the world that the app starts in. */
  storageKey: async ({ server }, provide) =>
    provide((path) => storageKey(server.mode === 'sample' ? 'sample' : 'real', path)),

  /** Puts texts in storage under their whole keys, before the app first opens. */
  seedKeys: async ({ context }, provide) => {
    let batch = 0;
    await provide((rows) =>
      context.addInitScript(
        ([texts, mark]) => {
          if (location.protocol !== 'http:' || localStorage.getItem(mark)) return;
          localStorage.setItem(mark, 'done');
          for (const [key, text] of Object.entries(texts)) localStorage.setItem(key, text);
        },
        [rows, `seeded/${batch++}`],
      ),
    );
  },

  /** Puts records, such as `{ 'recents/1': {…} }`, in storage as an earlier visit would have. */
  seedStorage: async ({ server: { mode }, storageKey: keyOf, seedKeys }, provide) => {
    const visit = { 'service/current': { mode, world: mode === 'sample' ? mode : 'real' } };
    const asRow = ([path, row]) => [
      keyOf(path),
      typeof row === 'string' ? row : JSON.stringify(row),
    ];
    await provide((records) =>
      seedKeys(Object.fromEntries(Object.entries({ ...visit, ...records }).map(asRow))),
    );
  },

  /** Fails the test when the app throws or complains in the console. */
  page: async ({ page, settings, seedStorage, expectedComplaint }, provide) => {
    if (settings) await seedStorage({ 'settings/current': settings });
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      const isFromBrowser = /^(Failed to load resource|Service Worker registration blocked)/.test(
        message.text(),
      );
      if (['error', 'warning'].includes(message.type()) && !isFromBrowser)
        complaints.push(message.text());
    });
    await provide(page);
    expect(complaints.filter((text) => !expectedComplaint?.test(text))).toEqual([]);
  },
});
