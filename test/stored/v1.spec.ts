import { expect, southOfKota, test } from '../browser/alarmFixtures';
import store from './v1.json';

test.use({ geolocation: southOfKota(700) });

test.beforeEach(({ page }) => page.route('**/v1/**', (route) => route.abort()));

test('a version-1 store shows its settings, PNRs, searches, alarms and saved answers', async ({
  page,
  alarm,
  seedKeys,
}) => {
  await seedKeys(store);
  await page.goto('/');
  await expect(page.getByTestId('saved-journey')).toHaveCount(2);
  await expect(page.getByTestId('journey-hero')).toContainText('5:00 pm');
  await expect(page.getByTestId('recent-search')).toHaveCount(4);

  await page.getByRole('tab', { name: 'अलार्म' }).click();
  await expect(alarm.active).toContainText('कोटा');
  await expect(alarm.past).toHaveCount(1);

  const savedAnswers = {
    '/live/12951?date=2027-01-07': 'timeline',
    '/schedule/12951': 'schedule-stop',
    '/board/NDLS': 'board-row',
    '/trains?from=NDLS&to=MMCT&date=2027-01-09': 'train',
    '/seats?train=12127&from=CSMT&to=PUNE&date=2027-01-15&quota=GN&class=CC': 'seat-cell',
  };
  for (const [link, testId] of Object.entries(savedAnswers)) {
    await page.goto(link);
    await expect(page.getByTestId(testId).first()).toBeVisible();
  }
});

test('damaged records cost none of their neighbours', async ({ page, alarm, seedKeys }) => {
  await seedKeys({
    ...store,
    'seeti/v1/pnrs/2000000002': '{"ticket":',
    'seeti/v1/settings/current': '[]',
  });
  await page.goto('/');
  await expect(page.getByTestId('saved-journey')).toHaveText([/WL 12/]);
  await page.getByRole('tab', { name: 'Alarm' }).click();
  await expect(alarm.active).toContainText('Kota Jn');
});
