import { expect, test } from '../browser/fixtures';

test('check 12: a train that has not started says so, with its scheduled time', async ({
  page,
}) => {
  await page.goto('/live');
  await page.getByRole('textbox', { name: 'Train number or name' }).fill('12951');
  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Show live status' }).click();
  await expect(page.getByText('Yet to start, scheduled 17:00')).toBeInViewport();
  await expect(page.getByText(/on time/i)).toHaveCount(0);
});
