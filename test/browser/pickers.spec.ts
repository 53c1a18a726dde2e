import { expect, test } from './fixtures';

const suggestions = (page) => page.getByTestId('suggestion');
const searchBox = (page) => page.getByRole('dialog').getByRole('textbox');
const lookups = (provider) => provider.calls.filter((url) => url.includes('/lookup/'));

async function openPicker(page, name) {
  await page.goto('/seats');
  await page.getByRole('button', { name }).first().click();
}

test('a station is found by code, former name, typo or Hindi, above a keyboard', async ({
  page,
}) => {
  // What a keyboard leaves of the screen.
  await page.setViewportSize({ width: 320, height: 340 });
  await openPicker(page, /Choose a station/);
  await expect(searchBox(page)).toBeFocused();
  for (const [text, name] of [
    ['R', 'Raipur'],
    ['allahabad', 'Prayagraj Jn'],
    ['BCT', 'Mumbai Central'],
    ['banglore', 'KSR Bengaluru'],
    ['नई दिल्ली', 'New Delhi'],
  ]) {
    await searchBox(page).fill(text);
    await expect(suggestions(page).first()).toContainText(name);
    await expect(suggestions(page).first()).toBeInViewport({ ratio: 0.99 });
  }
  await searchBox(page).press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: /New Delhi · NDLS/ })).toBeVisible();
});

test('a code that no list has can still be chosen', async ({ page }) => {
  await openPicker(page, /Choose a station/);
  await searchBox(page).fill('qqqqq');
  await expect(page.getByText('No station matches')).toBeVisible();
  await searchBox(page).fill('QQQQQ');
  await page.getByRole('button', { name: /Use this code/ }).click();
  await expect(page.getByRole('button', { name: /^QQQQQ/ })).toBeVisible();
});

test('names are fetched when a picker opens, and serve without the proxy afterwards', async ({
  page,
  provider,
}) => {
  await page.goto('/seats', { waitUntil: 'networkidle' });
  expect(lookups(provider)).toEqual([]);
  await openPicker(page, /Choose a train/);
  await searchBox(page).fill('bombay rajdani');
  await expect(suggestions(page).first()).toContainText('12951');

  await page.route('**/v1/directory', (route) => route.abort());
  await openPicker(page, /Choose a train/);
  await searchBox(page).fill('मुंबई राजधानी');
  await expect(page.getByRole('dialog').getByText('Sample data')).toBeVisible();
  await suggestions(page).first().click();
  await expect(page.getByRole('button', { name: /12951 · Mumbai Rajdhani/ }).first()).toBeVisible();
});

test('with no names at all, a whole train number is taken and part of one is refused', async ({
  page,
  provider,
}) => {
  provider.answer(/lookup/, '<h1>Bad gateway</h1>', 502);
  await openPicker(page, /Choose a train/);
  await searchBox(page).fill('rajdhani');
  await expect(page.getByText('Train names haven’t loaded')).toBeVisible();
  await searchBox(page).fill('1243');
  await searchBox(page).press('Enter');
  await expect(page.getByRole('alert')).toHaveText('A train number has exactly 5 digits.');
  await searchBox(page).fill('१२ ४३२');
  await searchBox(page).press('Enter');
  await expect(page.getByRole('button', { name: /^12432/ }).first()).toBeVisible();
});

test.describe('in Hindi', () => {
  test.use({ settings: { language: 'hi' } });

  test('a station shows both its names', async ({ page }) => {
    await openPicker(page, /स्टेशन चुनें/);
    await searchBox(page).fill('kota');
    await expect(suggestions(page).first()).toHaveText(/कोटा जंक्शन.*Kota Jn.*KOTA/);
  });
});
