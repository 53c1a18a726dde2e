import { expect, test } from '../live/livePage';

/** Halfway from Kota to Vadodara, which the timetable passes at 14:12. */
const HALFWAY = { latitude: 23.7675, longitude: 74.531, accuracy: 15 };
const FURTHER_ON = { latitude: 23.7592, longitude: 74.5233, accuracy: 15 };
const KOLKATA = { latitude: 22.58, longitude: 88.34, accuracy: 15 };

test.use({
  startsAt: '2025-10-07T14:37:00+05:30',
  permissions: ['geolocation'],
  geolocation: HALFWAY,
});

test('works offline from the saved route alone, and keeps the position to itself', async ({
  live,
  page,
  context,
  provider,
  clock,
}) => {
  provider.answer(/\/live/, '<html>Bad gateway</html>', 502);
  await page.goto('/live/12432?date=2025-10-07');
  await expect(live.button('I’m on board')).toBeVisible();
  await context.setOffline(true);
  await expect(live.header).toContainText('By timetableNo live report');

  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await live.button('I’m on board').click();
  await expect(live.notice('From your phone’s position')).toBeVisible();
  await expect(live.header).toContainText(/Left Kota Jn25 min late.*Vadodara Jn17:55264 km to go/);

  await clock.forward(60_000);
  await context.setGeolocation(FURTHER_ON);
  await expect(live.header).toContainText(/Speed≈\d\d km\/h/);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(sent.join() + stored).not.toMatch(/23\.7[56]|74\.5[23]/);
});

test('notices a phone that is not on the route, and shows the provider’s report', async ({
  live,
  context,
}) => {
  await live.open({ lateMin: 5 });
  await live.button('I’m on board').click();
  await expect(live.header).toContainText('25 min late');
  await context.setGeolocation(KOLKATA);
  await expect(live.notice('You are not on this train’s route')).toBeVisible();
  await expect(live.header.getByText('5 min late', { exact: true })).toBeVisible();
});

test('says so when the phone has long lost its position', async ({ live, context, clock }) => {
  await live.open();
  await context.setOffline(true);
  await live.button('I’m on board').click();
  await expect(live.notice('From your phone’s position')).toBeVisible();
  await context.setGeolocation(null);
  await clock.forward(15 * 60_000);
  await expect(live.notice('The phone can’t tell where it is')).toBeVisible();
});

test('moves to the run that fits the phone’s place', async ({ live, page }) => {
  await page.goto('/live/12432?date=2025-10-08');
  await expect(live.header).toContainText('Yet to start');
  await live.button('I’m on board').click();
  await expect(page).toHaveURL(/date=2025-10-07/);
  await expect(live.header).toContainText('25 min late');
});

test.describe('without the permission', () => {
  test.use({ permissions: [] });

  test('says what is missing until it is switched off', async ({ live }) => {
    await live.open();
    await live.button('I’m on board').click();
    await expect(live.notice('not allowed to see your location')).toBeVisible();
    await live.button(/switch off/).click();
    await expect(live.notice('location')).toBeHidden();
  });
});
