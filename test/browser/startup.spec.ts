import { expect, test } from './fixtures';
import { savePnr, storedText } from './pnrSteps';

/** Leaves every request to the proxy unanswered, and lists those that the app has given up on. */
async function holdProxy(page) {
  const abandoned = [];
  await page.goto('about:blank');
  await page.route('**/v1/**', () => {});
  page.on('requestfailed', (request) => abandoned.push(request.url()));
  return abandoned;
}

const SAVED_RESULTS = [
  ['live status', '/live/12627?date=2027-01-06', '/live ', 'live-header'],
  [
    'seat grid',
    '/seats?train=04002&from=NDLS&to=MMCT&date=2027-01-10&quota=GN&class=3A',
    '/availability ',
    'seat-cell',
  ],
];

for (const [name, link, storageKey, testId] of SAVED_RESULTS) {
  test(`a saved ${name} is drawn without waiting for the proxy`, async ({ page }) => {
    await page.goto(link);
    await expect.poll(() => storedText(page)).toContain(storageKey);

    const abandoned = await holdProxy(page);
    await page.goto(link);
    await expect(page.getByTestId(testId).first()).toBeVisible();
    expect(abandoned).toEqual([]);
  });
}

test('a saved PNR is drawn without waiting for the proxy', async ({ page }) => {
  await savePnr(page, '2000000002');

  const abandoned = await holdProxy(page);
  await page.goto('/');
  await page.getByTestId('saved-journey').click();
  await expect(page.getByTestId('ticket')).toBeVisible();
  expect(abandoned).toEqual([]);
});
