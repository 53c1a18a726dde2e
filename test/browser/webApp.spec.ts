import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { addServiceWorker } from '@/scripts/build/addServiceWorker';
import { expect, test } from './fixtures';
import { savePnr } from './pnrSteps';

test.use({
  serviceWorkers: 'allow',
  // A copy, so that a test can release over it.
  webRoot: async ({ webRoot }, provide, testInfo) => {
    cpSync(webRoot, testInfo.outputPath('web'), { recursive: true });
    await provide(testInfo.outputPath('web'));
  },
});

test.beforeEach(async ({ page }) => {
  await savePnr(page, '2000000012');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});

test('can be added to the home screen', async ({ page, request }) => {
  const link = await page.locator('link[rel=manifest]').getAttribute('href');
  const manifest = await (await request.get(link)).json();
  expect(manifest).toMatchObject({
    name: 'Seeti',
    start_url: '/',
    display: 'standalone',
    icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
  });
  for (const { src } of manifest.icons)
    expect((await request.get(src)).headers()['content-type']).toBe('image/png');
});

test('opens with no network, with its saved PNRs and a map never seen before', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await page.goto('/');
  await expect(page.getByTestId('journey-hero')).toContainText('WL 12');

  await page.goto('/metro/delhi');
  await expect
    .poll(() =>
      page.evaluate(() => Math.max(...[...document.images].map((image) => image.naturalWidth))),
    )
    .toBeGreaterThan(1000);
});

/** Makes the next release in place. Gives its script's file. */
async function releaseNext(webRoot) {
  const pageFile = path.join(webRoot, 'index.html');
  const html = readFileSync(pageFile, 'utf8');
  const [, script] = html.match(/<script src="([^"]+)"/);
  const nextScript = script.replace(/[\da-f]{32}/, '0'.repeat(32));
  renameSync(path.join(webRoot, script), path.join(webRoot, nextScript));
  writeFileSync(pageFile, html.replace(script, nextScript).replace('<body', '<body id="next"'));
  rmSync(path.join(webRoot, 'sw.js'));
  await addServiceWorker(webRoot);
  return path.join(webRoot, nextScript);
}

/** Resolves to the state in which the host's service worker ends up. */
const tryUpdate = (page) =>
  page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    while (!['activated', 'redundant'].includes(installing.state))
      await new Promise((resolve) => (installing.onstatechange = resolve));
    return installing.state;
  });

test('the old release carries on until the new one is whole, and saved data outlives both', async ({
  page,
  context,
  webRoot,
}) => {
  async function expectOfflineStart(nextCount) {
    await context.setOffline(true);
    await page.goto('/');
    await expect(page.getByTestId('journey-hero')).toContainText('WL 12');
    await expect(page.locator('#next')).toHaveCount(nextCount);
    await context.setOffline(false);
  }

  const pageFile = path.join(webRoot, 'index.html');
  const oldPage = readFileSync(pageFile);
  const scriptFile = await releaseNext(webRoot);
  const [newPage, newScript] = [pageFile, scriptFile].map((file) => readFileSync(file));

  // The host answers for a script that it lacks with its page.
  writeFileSync(pageFile, oldPage);
  writeFileSync(scriptFile, oldPage);
  expect(await tryUpdate(page)).toBe('redundant');
  writeFileSync(scriptFile, newScript);
  expect(await tryUpdate(page)).toBe('redundant');
  await expectOfflineStart(0);

  writeFileSync(pageFile, newPage);
  await expect(async () => {
    await page.goto('/');
    await expect(page.locator('#next')).toHaveCount(1, { timeout: 4_000 });
  }).toPass();
  await expectOfflineStart(1);
});
