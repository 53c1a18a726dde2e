import { expect, test } from './fixtures';

test('a ticket draws where its coach stops and where its berths are', async ({ page }) => {
  await page.goto('/pnr');
  await page.getByRole('textbox').last().fill('4000000001');
  await page.keyboard.press('Enter');
  await expect(
    page.getByText(/^B2 is (at the front|in the middle|at the rear) of the train$/),
  ).toBeVisible();
  await expect(page.getByTestId('coach-line')).toContainText('B2');
  await expect(
    page.getByRole('img', {
      name: 'Coach B2, berths 17 to 24. Yours: 17 Lower berth, 20 Lower berth',
    }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'All coaches' }).click();
  await expect(page.getByText('LPR: Luggage and generator van')).toBeVisible();
});
