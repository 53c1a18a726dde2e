import { expect, test } from './fixtures';
import { expectWidth, loadedMap } from './metroMap';

test.use({ hasTouch: true });

const PHONE_WIDTH = 360;
const button = (page, name) => page.getByRole('button', { name });

async function openDelhi(page) {
  await page.goto('/metro/delhi');
  const map = await loadedMap(page, 'Delhi Metro map');
  await expectWidth(map, PHONE_WIDTH);
  return map;
}

/** Slides fingers along one height, each from its first x to its second. */
async function slide(page, y, ...fingers) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step <= 20; step++) {
    const points = fingers.map(([from, to], id) => ({
      id,
      x: from + ((to - from) * step) / 20,
      y,
    }));
    await touch(step === 0 ? 'touchStart' : 'touchMove', points);
  }
  return { lift: () => touch('touchEnd', []) };
}

test('each of the six cities opens its own map, whole', async ({ page }) => {
  await page.goto('/metro');
  for (const city of ['Delhi', 'Mumbai', 'Bengaluru', 'Hyderabad', 'Kolkata', 'Chennai']) {
    await button(page, city).click();
    await expect(page).toHaveURL(`/metro/${city.toLowerCase()}`);
    await expect(await loadedMap(page, `${city} Metro map`)).toBeInViewport({ ratio: 0.99 });
    await button(page, 'Back').click();
  }
});

test('the buttons zoom between the whole map and full size', async ({ page }) => {
  const map = await openDelhi(page);
  await expect(button(page, 'Zoom out')).toBeDisabled();
  const fullWidth = await map.evaluate((sheet) => sheet.offsetWidth);
  for (const width of [2 * PHONE_WIDTH, 4 * PHONE_WIDTH, fullWidth]) {
    await button(page, 'Zoom in').click();
    await expectWidth(map, width);
  }
  await expect(button(page, 'Zoom in')).toBeDisabled();
  await button(page, 'Zoom out').click();
  await expectWidth(map, fullWidth / 2);
  await button(page, 'Show the whole map').click();
  await expectWidth(map, PHONE_WIDTH);
});

test('a double tap zooms in on its spot, and from full size goes back', async ({ page }) => {
  const map = await openDelhi(page);
  const fullWidth = await map.evaluate((sheet) => sheet.offsetWidth);
  for (const width of [2 * PHONE_WIDTH, 4 * PHONE_WIDTH, fullWidth, PHONE_WIDTH]) {
    await page.touchscreen.tap(90, 360);
    await page.touchscreen.tap(90, 360);
    await expectWidth(map, width);
    expect((await map.boundingBox()).x + width / 4).toBeCloseTo(90, 0);
  }
});

test('a pinch zooms about the fingers, and a drag stops at the edge', async ({ page }) => {
  const map = await openDelhi(page);
  await button(page, 'Zoom in').click();
  await expectWidth(map, 2 * PHONE_WIDTH);
  const before = await map.boundingBox();

  const pinch = await slide(page, 250, [80, 20], [160, 220]);
  const after = await map.boundingBox();
  await pinch.lift();
  expect(after.width).toBeGreaterThan(1.5 * before.width);
  expect((120 - after.x) / after.width).toBeCloseTo((120 - before.x) / before.width, 1.6);
  expect((250 - after.y) / after.height).toBeCloseTo((250 - before.y) / before.height, 1.6);

  for (let drag = 0; drag < 3; drag++) await (await slide(page, 300, [30, 340])).lift();
  await expect.poll(async () => (await map.boundingBox()).x).toBeCloseTo(0, 0);
});

test('the legend names each line with its ends, the date and the credit', async ({ page }) => {
  await page.goto('/metro/DELHI');
  await button(page, 'Legend').click();
  for (const words of [
    'As of June 2026',
    'Airport Express',
    'Yamuna Bank to Vaishali',
    'Ring through Maujpur-Babarpur',
    '© OpenStreetMap contributors',
    '© 2025 Vonter',
  ]) {
    await expect(page.getByRole('dialog')).toContainText(words);
  }
});

test('a railway station’s name leads to its metro station, and on to a route', async ({ page }) => {
  await page.goto('/metro');
  await page.getByRole('textbox').fill('Mumbai Central');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/metro/mumbai?from=jagannath-shankar-sheth-metro');
  const map = await loadedMap(page, 'Mumbai Metro map');
  await expectWidth(map, await map.evaluate((sheet) => sheet.offsetWidth));
  await expect(page.getByTestId('pin-jagannath-shankar-sheth-metro')).toBeInViewport();
  await expect(page.getByText('For Mumbai Central railway station')).toBeVisible();

  await button(page, /^To/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('oshiwara');
  await page.keyboard.press('Enter');
  const steps = page.getByTestId('metro-route');
  await expect(steps).toContainText(
    /23 stops · 2 changes.*towards Aarey JVLR.*towards Versova.*Walk to Andheri \(West\).*Oshiwara/,
  );
  for (const pin of ['jagannath-shankar-sheth-metro', 'marol-naka', 'oshiwara'])
    await expect(page.getByTestId(`pin-${pin}`)).toBeInViewport();

  await button(page, 'Swap the stations').click();
  await expect(steps).toContainText('towards Cuffe Parade');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/metro');
});

test('a link shows its route at once, or says why there is none', async ({ page }) => {
  for (const [link, words] of [
    ['delhi?from=Jaffrabad&to=yamuna%20vihar', '2 stops · No change'],
    ['delhi?from=jaffrabad&to=atlantis', 'a station that is not on this map'],
    ['kolkata?from=joka&to=howrah', 'No line on this map joins these two stations.'],
  ]) {
    await page.goto(`/metro/${link}`);
    await expect(page.getByText(words)).toBeVisible();
  }
});

test('an unknown city says Not found and offers the six', async ({ page }) => {
  await page.goto('/metro/pune');
  await expect(page.getByText('Not found')).toBeVisible();
  await button(page, 'Kolkata').click();
  await loadedMap(page, 'Kolkata Metro map');
  await expect(page).toHaveURL('/metro/kolkata');
});

test('a map that fails to load says so, and can be tried again', async ({ page }) => {
  await page.route(/\.webp/, (request) => request.abort());
  await page.goto('/metro/chennai');
  await expect(page.getByText('Couldn’t open the map')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await loadedMap(page, 'Chennai Metro map');
});

test.describe('in Hindi and the dark theme', () => {
  test.use({ settings: { language: 'hi' }, colorScheme: 'dark' });

  test('the map is dark and its legend is in Hindi', async ({ page }) => {
    await page.goto('/metro/mumbai');
    const map = await loadedMap(page, 'मुंबई मेट्रो का नक्शा');
    await expect(map.locator('img[src*="mumbai-dark"]')).toHaveCount(2);
    await button(page, 'संकेत सूची').click();
    await expect(page.getByText('लाइन 3 (एक्वा)')).toBeVisible();
  });
});
