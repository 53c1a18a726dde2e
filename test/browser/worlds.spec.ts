import { startSampleProvider } from '@/dev/provider/server';
import { serve } from '@/dev/serve';
import store from '../stored/v1.json';
import { expect, southOfKota, test } from './alarmFixtures';

test.use({ world: 'timetable', feed: 'small' });

const SAMPLE_LABEL = ['Sample data', { exact: true }];
const goHome = (page) => page.getByRole('tab', { name: 'Home' }).click();
const storedKeys = async (page, pattern) =>
  (await page.evaluate(() => Object.keys(localStorage))).filter((key) => pattern.test(key));

test('one tap leads to the samples and one back, and a real alarm rings among them', async ({
  page,
  alarm,
  provider,
}) => {
  await page.goto('/schedule/12698');
  await expect(page.getByTestId('timetable-notice')).toHaveText('By timetable of August 2026');
  await alarm.arm();
  await page.goto('/seats');
  await expect(page.getByText('Seats and fares need a rail data key')).toBeVisible();
  await page.goto('/pnr');
  await expect(page.getByText('A PNR check needs a rail data key')).toBeVisible();
  expect(provider.calls).toEqual([]);

  await alarm.tap('Try sample data');
  await page.getByRole('textbox', { name: /^PNR/ }).fill('2000000012');
  await alarm.tap('Check PNR');
  await page.getByRole('switch', { name: 'Save on Home' }).click();
  await alarm.tap('Back');
  await expect(page.getByTestId('journey-hero')).toContainText('WL 12');
  await page.reload();
  await expect(page.getByTestId('journey-hero')).toContainText('WL 12');
  await expect(page.getByText(...SAMPLE_LABEL)).toBeVisible();
  await expect(page.getByTestId('recent-search')).toHaveCount(0);

  await page.goto('/schedule/12698');
  await expect(page.getByText(/isn’t among the samples/)).toBeVisible();
  await alarm.tap('Back to real trains');
  await expect(page.getByTestId('schedule-stop')).toHaveCount(4);
  await alarm.tap('Back');
  await expect(page.getByTestId('recent-search')).toHaveText([/12698/]);
  await expect(page.getByText(/WL 12|2000000012/)).toHaveCount(0);
  await expect(page.getByText(...SAMPLE_LABEL)).toHaveCount(0);

  await alarm.tap(/^Try sample data/);
  await expect(page.getByTestId('journey-hero')).toContainText('WL 12');
  await alarm.moveTo(4.8);
  await expect(alarm.ringing).toContainText('Kota Jn');
  await expect(alarm.ringing).not.toContainText('Sample data');
  await alarm.expectSound();
});

test('a search that finds no train says why, and retries a failed download', async ({ page }) => {
  const search = page.getByRole('textbox');
  await page.route('**/v1/timetable', (route) => route.abort());
  await page.goto('/', { waitUntil: 'networkidle' });
  await search.fill('godhuli express');
  await expect(page.getByText('Train names haven’t loaded')).toBeVisible();

  await page.unroute('**/v1/timetable');
  await search.clear();
  await search.fill('godhuli express');
  await expect(page.getByTestId('suggestion')).toHaveText([/12898/]);
  await search.fill('kovai express');
  await expect(page.getByText(/isn’t in the timetable of August 2026/)).toBeVisible();
});

test.describe('after an upgrade from release 1 with no key', () => {
  test.use({ geolocation: southOfKota(700) });

  test('the saved samples are one tap away, and their alarm is still on', async ({
    page,
    alarm,
    seedKeys,
  }) => {
    await seedKeys({ ...store, 'seeti/v1/settings/current': '{}' });
    await page.goto('/schedule/12951');
    await expect(page.getByText(/isn’t in the timetable/)).toBeVisible();
    await page.goto('/alarm');
    await expect(alarm.active).toContainText('Kota Jn');
    await expect(page.getByText(...SAMPLE_LABEL)).toBeVisible();

    await goHome(page);
    await expect(page.getByText('No saved journeys yet')).toBeVisible();
    await alarm.tap(/^Try sample data/);
    await expect(page.getByTestId('saved-journey')).toHaveCount(2);
    await expect(page.getByTestId('recent-search')).toHaveCount(4);
  });
});

test('a proxy that restarts with or without its key puts nothing in the wrong world', async ({
  page,
  alarm,
  timetable,
  clock: { now },
}) => {
  const options = { webRoot: 'build/web', timetable, now, writeLog: () => {} };
  const keyed = await startSampleProvider();
  const env = { RAIL_API_KEY: keyed.key, RAIL_API_URL: keyed.url };
  const before = await serve({ ...options, port: 0, env });
  await page.goto(`${before.url}/pnr`);
  await page.getByRole('textbox', { name: /^PNR/ }).fill('2000000012');

  await before.close();
  const port = Number(new URL(before.url).port);
  const after = await serve({ ...options, port, env: { SAMPLE_DATA: '1' } });
  await alarm.tap('Check PNR');
  await expect(page.getByText('WL 12').first()).toBeVisible();
  expect(await storedKeys(page, /^seeti\/v1\/(cache|recents)/)).toEqual([]);
  await alarm.tap('Back to real trains');
  await expect(page.getByText('A PNR check needs a rail data key')).toBeVisible();

  await alarm.tap('Try sample data');
  await expect(page.getByText(...SAMPLE_LABEL).last()).toBeVisible();
  await page.goto(`${before.url}/pnr`, { waitUntil: 'networkidle' });
  await page.getByRole('textbox', { name: /^PNR/ }).fill('2000000002');
  await after.close();
  const withKeyAgain = await serve({ ...options, port, env });
  await alarm.tap('Check PNR');
  await page.getByRole('switch', { name: 'Save on Home' }).click();
  await expect.poll(() => storedKeys(page, /pnrs/)).toEqual(['seeti/v1/pnrs/2000000002']);
  await withKeyAgain.close().then(keyed.close);
});
