import { expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name });

async function expectBackToCloseSheet(page, opener) {
  const address = page.url();
  await button(page, opener).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => page.evaluate(() => navigation.canGoForward)).toBe(false);
  await expect(page).toHaveURL(address);
  await expect(button(page, opener)).toBeVisible();
}

test('Back closes a sheet, then leaves its screen', async ({ page }) => {
  await page.goto('/metro');
  await button(page, 'Chennai').click();
  await expect(page).toHaveURL('/metro/chennai');
  await expectBackToCloseSheet(page, 'Legend');
  await expectBackToCloseSheet(page, 'Legend');

  await button(page, 'Legend').click();
  await button(page, 'Close').click();
  await page.goBack();
  await expect(page).toHaveURL('/metro');
  await expect(button(page, 'Kolkata')).toBeVisible();
});

test('Back closes a sheet on a screen or a tab that a link opened', async ({ page }) => {
  await page.goto('/settings');
  await expectBackToCloseSheet(page, 'Clear saved data');

  await page.goto('/metro/chennai');
  await expectBackToCloseSheet(page, 'Legend');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('Back clears a tab’s search, and a result is one Back from its tab', async ({ page }) => {
  for (const [tab, text] of Object.entries({ '/': '12951', '/metro': 'egmore' })) {
    await page.goto(tab);
    await page.getByRole('textbox').fill(text);
    await expect(page.getByTestId('suggestion').first()).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('textbox')).toHaveValue('');
    await expect.poll(() => page.evaluate(() => navigation.canGoForward)).toBe(false);

    await page.getByRole('textbox').fill(text);
    await page.getByTestId('suggestion').first().click();
    await expect(page).not.toHaveURL(tab);
    await page.goBack();
    await expect(page.getByRole('tablist')).toBeVisible();
    await expect(page).toHaveURL(tab);
  }
});

test.describe('with two sheets open', () => {
  test.use({ world: 'timetable', feed: 'small' });

  test('Back closes one at a time', async ({ page }) => {
    await page.goto('/trains?from=MYS&to=HWH&date=2027-01-11');
    await page.getByTestId('journey').click();
    await button(page, 'Save on Home').click();
    for (const title of ['Whose journey is it?', /^1 change/]) {
      await expect(page.getByRole('heading', { name: title })).toBeVisible();
      await page.goBack();
      await expect(page.getByRole('heading', { name: title })).toBeHidden();
      await expect.poll(() => page.evaluate(() => navigation.canGoForward)).toBe(false);
    }
    await expect(page.getByTestId('journey')).toBeVisible();
  });
});
