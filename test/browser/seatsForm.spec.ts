import { expect } from './fixtures';
import { test } from './seatSteps';

const field = (page, name) => page.getByRole('button', { name });

async function choose(page, name, text) {
  await field(page, name).click();
  await page.getByRole('textbox').fill(text);
  await page.getByTestId('suggestion').first().click();
}

test('stations chosen before the train are kept, with the reason that they do not fit', async ({
  page,
}) => {
  await page.goto('/seats');
  await choose(page, /From$/, 'TVC');
  await choose(page, /To$/, 'NZM');
  await choose(page, /Train$/, '16001');
  await expect(page.getByRole('alert')).toHaveText(/^This train runs the other way/);
  await expect(field(page, /TVC From$/)).toBeVisible();
  await expect(field(page, /NZM To$/)).toBeVisible();

  await choose(page, /From$/, 'PUNE');
  await choose(page, /Train$/, '16002');
  await expect(page.getByRole('radio', { name: '2S' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('This train does not stop here.');
  await expect(field(page, /PUNE From$/)).toBeVisible();
});

test('its terminus typed into From says that the train runs the other way', async ({ page }) => {
  await page.goto('/seats?train=16001');
  await field(page, /NZM From$/).click();
  await page.getByRole('textbox').fill('TVC');
  await expect(page.getByRole('heading', { name: 'This train runs the other way' })).toBeVisible();
});

test('the ends that the form filled in give way to those of another train', async ({ page }) => {
  await page.goto('/seats?train=16001');
  await expect(field(page, /NZM From$/)).toBeVisible();
  await choose(page, /Train$/, '12951');
  await expect(field(page, /MMCT From$/)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
