import { test as base, expect } from '@playwright/test';
import { serve } from '@/dev/serve';
import { chromiumPath } from '../support/needs';

export { expect };

const STORAGE_ROOT = 'seeti/v1/';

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

  server: async ({ proxyEnv, webRoot }, provide) => {
    let offsetMs = 0;
    const now = () => Date.now() + offsetMs;
    const setNow = (atMs) => (offsetMs = atMs - Date.now());
    const provider = steerableProvider();
    const { url, close } = await serve({
      port: 0,
      webRoot,
      env: proxyEnv,
      writeLog: () => {},
      now,
      sample: { intercept: provider.intercept },
    });
    await provide({ url, now, setNow, provider });
    // A call that a test left hanging must not hold up the next test.
    void close();
  },

  baseURL: async ({ server }, provide) => provide(server.url),

  /** Puts records, such as `{ 'recents/1': {…} }`, in storage before the app first opens. */
  seedStorage: async ({ context }, provide) => {
    let batch = 0;
    await provide((records) =>
      context.addInitScript(
        ({ root, rows, mark }) => {
          if (location.protocol !== 'http:' || localStorage.getItem(mark)) return;
          localStorage.setItem(mark, 'done');
          for (const [key, row] of Object.entries(rows))
            localStorage.setItem(root + key, typeof row === 'string' ? row : JSON.stringify(row));
        },
        { root: STORAGE_ROOT, rows: records, mark: `seeded/${batch++}` },
      ),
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
