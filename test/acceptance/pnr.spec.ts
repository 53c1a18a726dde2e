import { expect, test } from '../browser/fixtures';
import { checkPnr, savePnr } from '../browser/pnrSteps';

test('check 1: a fresh Home has no saved journeys, and shows every tile', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No saved journeys yet')).toBeInViewport();
  const tiles = page.getByTestId('tile');
  await expect(tiles).toHaveText([
    'Live Status',
    'PNR',
    'Alarm',
    'Trains Between',
    'Seat & Fare',
    'Station Board',
    'Metro',
  ]);
  for (const tile of await tiles.all()) await expect(tile).toBeInViewport({ ratio: 1 });
});

test('check 2: nine digits get an inline error, and no request is sent', async ({ page }) => {
  const sent = [];
  page.on(
    'request',
    (request) => request.url().includes('/v1/pnr') && sent.push(request.postDataJSON()),
  );
  await checkPnr(page, '200000001');
  await expect(page.getByRole('alert')).toHaveText('A PNR has exactly 10 digits. This has 9.');

  const field = page.getByRole('textbox', { name: 'PNR number' });
  for (const key of ['End', '2', 'Enter']) await field.press(key);
  await expect(page.getByTestId('ticket')).toBeVisible();
  expect(sent).toEqual([{ pnr: '2000000012' }]);
});

test('check 3: WL 12 in the General quota, ten days ahead, is 83% and High', async ({ page }) => {
  await checkPnr(page, '2000000012');
  const passenger = page.getByRole('listitem', { name: 'Passenger 1' });
  await expect(passenger.getByText('WL 12')).toBeInViewport();
  await expect(passenger.getByText('High · 83%')).toBeInViewport();
  await expect(page.getByTestId('ticket')).toContainText('is an estimate');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 4: reopened offline, Home has the saved PNR and its fetch time', async ({
    page,
    context,
    clock,
  }) => {
    await savePnr(page, '2000000012');
    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);
    await clock.set('2027-01-07T15:00+05:30');
    await page.goto('/');

    const banner = page
      .getByRole('status')
      .filter({ hasText: /Offline — showing data from 13:1\d/ });
    await expect(banner).toBeInViewport();
    await expect(page.getByTestId('saved-journey')).toContainText('PNR 2000000012');
    await page.getByTestId('saved-journey').click();
    await expect(page.getByRole('listitem')).toContainText('High · 83%');
    await expect(banner).toBeInViewport();
  });
});
