import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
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

test('a new release replaces it and keeps the saved data', async ({ page, webRoot }) => {
  const edit = (file, from, to) =>
    writeFileSync(
      path.join(webRoot, file),
      readFileSync(path.join(webRoot, file), 'utf8').replace(from, to),
    );
  edit('index.html', '<body', '<body data-release="next"');
  edit('sw.js', /(url:"index\.html",revision:")\w+/, '$1next');

  await expect(async () => {
    await page.goto('/');
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next', { timeout: 4_000 });
  }).toPass();
  await expect(page.getByTestId('journey-hero')).toContainText('WL 12');
});
