import { expect, test } from './alarmFixtures';

const at = (latitude, longitude) => ({ latitude, longitude, accuracy: 15 });
/** 8 km short of Katpadi, where 12658 is due at 01:58. The timetable passes here at 01:52. */
const LATTERI = at(12.9674, 79.0656);
const AVADI = at(13.118, 80.1003);
/** 4 km from Chennai Central. */
const PERAMBUR = at(13.1074, 80.2449);

test.use({
  world: 'timetable',
  startsAt: '2027-01-07T18:00:00+05:30',
  serviceWorkers: 'allow',
  geolocation: LATTERI,
});

test('after one look at Home, 12658 is found, followed and wakes its traveller offline', async ({
  page,
  context,
  clock,
  alarm,
  provider,
}) => {
  const shown = (testId) => page.getByTestId(testId).filter({ visible: true });
  async function pickStation(field, name) {
    await alarm.tap(field);
    await page.getByRole('textbox', { name: 'Station name or code' }).fill(name);
    await shown('suggestion').first().click();
  }

  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();

  await test.step('find it by name', async () => {
    await page.getByRole('textbox').fill('chennai mail');
    await shown('suggestion').filter({ hasText: '12658' }).click();
    await expect(shown('timetable-notice')).toContainText('by timetable of August 2026');
    await expect(shown('live-header')).toContainText('22:40');
    await expect(page.getByText(/On time|Running|Arrived|Sample data/)).toHaveCount(0);
  });

  await test.step('read its schedule', async () => {
    await alarm.tap('Schedule');
    await expect(shown('schedule-stop')).toHaveCount(8);
    await expect(shown('schedule-stop').nth(4)).toContainText(/Katpadi.*01:58.*02:00/);
    await expect(shown('schedule-stop').last()).toContainText(/Chennai Central.*04:05/);
  });

  await test.step('list tomorrow’s trains', async () => {
    await page.goto('/trains?date=2027-01-08');
    await pickStation(/From$/, 'bengaluru');
    await pickStation(/To$/, 'chennai');
    await alarm.tap('Find trains');
    await expect(shown('train').filter({ hasText: '12028' })).toContainText(/06:00.*11:00/);
    await expect(shown('timetable-notice')).toBeVisible();
  });

  await test.step('learn its delay near Katpadi', async () => {
    await clock.set('2027-01-08T02:22:00+05:30');
    await page.goto('/live/12658');
    await alarm.tap('I’m on board');
    await expect(shown('live-header')).toContainText('30 min late');
    await expect(shown('live-header')).toContainText(/Katpadi.*02:28/);
    await expect(page).toHaveURL(/date=2027-01-07/);
  });

  await test.step('be woken before Chennai Central', async () => {
    await shown('timeline')
      .getByRole('button', { name: /Chennai Central/ })
      .click();
    await alarm.tap('Set alarm for this station');
    await alarm.tap('Save alarm');
    await expect(alarm.active).toContainText('Chennai Central');

    await clock.set('2027-01-08T03:47:00+05:30');
    await context.setGeolocation(AVADI);
    await expect(alarm.active).toContainText(/(19|22) km/);
    await expect(alarm.ringing).toBeHidden();

    await clock.set('2027-01-08T03:58:00+05:30');
    await context.setGeolocation(PERAMBUR);
    await expect(alarm.ringing).toContainText('Chennai Central');
    await alarm.expectSound();
  });

  expect(provider.calls).toEqual([]);
});
