import { expect, test } from '../browser/fixtures';
import { expectWidth, loadedMap } from '../browser/metroMap';

test.use({ serviceWorkers: 'allow' });

test('check 10: in airplane mode the Mumbai map loads and can be zoomed', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Metro' }).click();
  await page.getByRole('button', { name: /^Mumbai/ }).click();
  const map = await loadedMap(page, 'Mumbai Metro map');
  await expect(map).toBeInViewport({ ratio: 0.99 });

  const { width } = await map.boundingBox();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expectWidth(map, 2 * width);
});
