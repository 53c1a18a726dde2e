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
