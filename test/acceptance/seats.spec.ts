import { expect, test } from '../browser/fixtures';

const DATES = ['Fri 8 Jan', 'Sat 9 Jan', 'Sun 10 Jan', 'Mon 11 Jan', 'Tue 12 Jan', 'Wed 13 Jan'];

test('check 6: a train in 3A shows six dates, each with a status and a fare', async ({ page }) => {
  await page.goto('/seats');
  await page.getByRole('button', { name: /Choose a train/ }).click();
  await page.getByRole('textbox', { name: 'Train number or name' }).fill('12627');
  await page.getByTestId('suggestion').first().click();
  await page.getByRole('button', { name: /Date$/ }).click();
  await page.getByRole('button', { name: DATES[0] }).click();
  await page.getByRole('radio', { name: '3A' }).click();
  await expect(page.getByRole('button', { name: /SBC From$/ })).toBeVisible();
  await page.getByRole('button', { name: 'Show seats and fares' }).click();

  const firstRow = page.getByRole('group').first();
  await expect(firstRow).toHaveAccessibleName('3A Third AC');
  await expect(firstRow.getByTestId('class-fare')).toHaveText(/^₹[\d,]+$/);
  await expect(page.getByTestId('seat-dates')).toHaveText(DATES.join(' '), { useInnerText: true });

  const cells = firstRow.getByTestId('seat-cell');
  await expect(cells).toHaveText(
    DATES.map(() => /^((AVAILABLE|RAC|WL)\d+|REGRET|NOT AVAILABLE)₹[\d,]+$/),
  );
  for (const cell of await cells.all()) await expect(cell).toBeInViewport({ ratio: 1 });
});
