import { expect, test } from './alarmFixtures';

const LATER_SCRIPT = '**/laterParts-*.js';

test('a page that lost its signal half loaded still rings, and recovers', async ({
  alarm,
  context,
  page,
}) => {
  await alarm.arm();
  await page.route(LATER_SCRIPT, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByTestId('tile')).toHaveCount(7);
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Alarm' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await alarm.moveTo(4.8);
  await expect(alarm.ringing).toBeVisible();
  await alarm.expectSound();
  await alarm.tap('Dismiss');
  await alarm.expectSilence();

  await page.unroute(LATER_SCRIPT);
  await context.setOffline(false);
  await expect(alarm.past).toContainText('Done');
});
