import { expect, test } from './alarmFixtures';
import { checkPnr, pnrCalls, savePnr, storedText } from './pnrSteps';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('the language and the clock change at once on every screen, and last', async ({
  page,
  alarm,
}) => {
  await savePnr(page, '2000000012');
  await alarm.tap('Back');
  await expect(page.getByTestId('journey-hero')).not.toContainText(/\d [ap]m/);

  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /24-hour time/ }).click();
  await page.getByRole('switch', { name: /Vibration/ }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await openTab(page, 'होम');
  await expect(page.getByTestId('journey-hero')).toContainText(/\d [ap]m/);
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');

  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'हिन्दी' })).toBeChecked();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
});

test('choosing a sound plays it', async ({ page, alarm }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: /bell/i }).click();
  await expect.poll(() => page.evaluate(() => window.startedSounds.size)).toBe(1);
  await alarm.expectSilence();
});

test('clearing asks first, names the armed alarm, and then leaves nothing', async ({
  page,
  alarm,
}) => {
  await savePnr(page, '2000000012');
  await alarm.arm();
  await openTab(page, 'Settings');

  await alarm.tap(/^Clear saved data/);
  await expect(page.getByRole('dialog')).toContainText('Your alarm for Kota Jn is on');
  await alarm.tap('Cancel');
  expect(await page.evaluate(() => Object.keys(localStorage))).toContain(
    'seeti/v1/sample/pnrs/2000000012',
  );

  await page.evaluate(() => {
    const clearWatch = navigator.geolocation.clearWatch.bind(navigator.geolocation);
    navigator.geolocation.clearWatch = (id) => {
      window.hasStoppedTracking = true;
      clearWatch(id);
    };
  });
  await alarm.tap(/^Clear saved data/);
  await alarm.tap('Clear everything');
  await expect(page.getByTestId('toast')).toHaveText('Saved data cleared');
  expect(await page.evaluate(() => [Object.keys(localStorage), window.hasStoppedTracking])).toEqual(
    [[], true],
  );

  await openTab(page, 'Alarm');
  await expect(page.getByText('No alarm is on')).toBeVisible();
  await expect(alarm.past).toHaveCount(0);
  await openTab(page, 'Home');
  await expect(page.getByText('No saved journeys yet')).toBeVisible();
});

async function clearEverything(page, alarm) {
  await openTab(page, 'Settings');
  await alarm.tap(/^Clear saved data/);
  await alarm.tap('Clear everything');
  await expect(page.getByTestId('toast')).toHaveText('Saved data cleared');
}

test('a PNR left in the search box is cleared too', async ({ page, alarm }) => {
  await page.goto('/');
  await page.getByRole('textbox').fill('2000000012');
  await clearEverything(page, alarm);
  await expect(page).toHaveURL('/settings');
  await openTab(page, 'Home');
  await expect(page.getByRole('textbox')).toHaveValue('');
});

test('replies that were on their way during clearing are not kept', async ({
  page,
  alarm,
  provider,
}) => {
  const release = provider.hang(/pnr|lookup/);
  await checkPnr(page, '2000000012');
  await expect.poll(() => pnrCalls(provider)).toHaveLength(1);
  await alarm.tap('Back');
  await page.getByRole('textbox').fill('rajdhani');
  await expect.poll(() => provider.calls.join()).toContain('lookup');
  await clearEverything(page, alarm);

  const replies = [/v1\/pnr/, /v1\/directory/].map((url) => page.waitForResponse(url));
  release();
  for (const reply of replies) await (await reply).finished();
  await openTab(page, 'Home');
  await expect(page.getByText('No saved journeys yet')).toBeVisible();
  expect(await storedText(page)).not.toMatch(/cache\/pnr|stationLists/);
});

test('About gives the version, what leaves the phone and the credits', async ({ page, alarm }) => {
  await page.goto('/settings');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText('not affiliated with Indian Railways')).toBeVisible();
  await alarm.tap(/^What leaves this phone/);
  await expect(page.getByRole('dialog')).toContainText('RailRadar may keep it in its logs');
  await alarm.tap('Close');
  await alarm.tap(/^Data credits/);
  await expect(page.getByRole('dialog')).toContainText('© OpenStreetMap contributors');
});
