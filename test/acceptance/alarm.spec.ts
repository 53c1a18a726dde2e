import { expect, test } from '../browser/alarmFixtures';

test.use({ permissions: [] });

test('check 9: with location denied, the save is blocked and explained', async ({
  alarm,
  context,
  page,
}) => {
  await page.goto('/alarm/new?station=KOTA');
  await alarm.tap('Save alarm');
  await expect(page.getByRole('dialog')).toContainText(
    /not saved.*needs your location.*site settings/,
  );
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toMatch(/alarm/i);

  await context.grantPermissions(['geolocation']);
  await alarm.tap('Try again');
  await expect(alarm.active).toContainText('Armed');
});
