import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { expect, test } from './alarmFixtures';

test('rings aloud at 4.8 km, again after a snooze, and ends on Dismiss', async ({
  alarm,
  clock,
  page,
}) => {
  await alarm.arm();
  await alarm.moveTo(6);
  await expect(alarm.active).toContainText('6 km');
  await expect(alarm.ringing).toBeHidden();

  await alarm.moveTo(4.8);
  await expect(alarm.ringing).toContainText('Kota Jn is coming up');
  await expect(alarm.ringing).toContainText('4.8 km away');
  await expect(alarm.ringing.getByRole('button')).toHaveText(['Snooze 2 min', 'Dismiss']);
  await alarm.expectSound();

  await alarm.tap('Snooze 2 min');
  await expect(alarm.active).toContainText('Snoozed');
  await expect(alarm.active).toContainText('Rings again in 1:');
  await alarm.expectSilence();

  await clock.forward(2 * MINUTE_MS);
  await expect(alarm.ringing).toBeVisible();
  await alarm.expectSound();

  await alarm.tap('Dismiss');
  await alarm.expectSilence();
  await expect(page.getByText('No alarm is on')).toBeVisible();
  await expect(alarm.past).toHaveText([/Kota Jn.*Rang at 13:1\d · 7 Jan.*Done/]);
});

test('survives a reload, both armed and ringing', async ({ alarm, page }) => {
  await alarm.arm();
  await page.reload();
  await expect(alarm.active).toContainText('Armed');
  await alarm.moveTo(4.8);
  await expect(alarm.ringing).toBeVisible();

  await page.goto('/settings');
  await alarm.ringing.getByRole('heading').click();
  await alarm.expectSound();
});

test('asks for a tap while the browser holds sound back', async ({ alarm, page }) => {
  await alarm.arm();
  // Every step of a test counts as a touch, so the untouched page has to be played.
  await page.addInitScript(() => {
    const value = { hasBeenActive: false };
    Object.defineProperty(navigator, 'userActivation', { value });
    addEventListener('pointerup', () => (value.hasBeenActive = true));
  });
  await page.reload();
  const plea = page.getByText('Tap anywhere');
  await plea.click();
  await expect(plea).toBeHidden();
});

test('rings above an open sheet, deaf to the keys, and keeps what was typed', async ({
  alarm,
  page,
}) => {
  await alarm.arm();
  await alarm.tap('New alarm');
  await alarm.tap(/Destination station/);
  const search = page.getByRole('textbox', { name: 'Station name or code' });
  await search.fill('vado');

  await alarm.moveTo(4.8);
  await expect(alarm.ringing).toBeVisible();
  for (const key of ['Space', 'Enter', 'Escape']) await page.keyboard.press(key);
  await alarm.ringing.getByRole('button', { name: 'Dismiss' }).click();
  await expect(search).toHaveValue('vado');
});

test('rings while Live Status is following the phone too', async ({ alarm, page }) => {
  await alarm.arm();
  await expect(alarm.active).toContainText('40 km');
  await page.goto('/live/12903');
  await alarm.tap('I’m on board');
  await expect(page.getByRole('button', { name: 'I’m on board: on' })).toBeVisible();
  await alarm.moveTo(4.8);
  await alarm.expectSound();
});

test('an alarm for today’s run rings at 4.8 km, though that run has yet to start', async ({
  alarm,
}) => {
  await alarm.arm('station=KOTA&train=12951&date=2027-01-07');
  await alarm.moveTo(4.8);
  await expect(alarm.ringing).toContainText('Kota Jn is coming up');
});

test('an alarm for next week sleeps, even beside the station', async ({ alarm, page }) => {
  await alarm.moveTo(1);
  await alarm.arm('station=KOTA&train=12951&date=2027-01-14');
  await expect(alarm.active).toContainText('It will not ring before 14 Jan, 16:30');
  await page.reload();
  await expect(alarm.active).toContainText(/12951 · .*Rajdhani/);
  await expect(page.getByText('Sample data')).toBeVisible();
  await expect(alarm.ringing).toBeHidden();
});

test('losing location access is shown at once, with its fix', async ({ alarm, context, page }) => {
  await alarm.arm();
  await context.clearPermissions();
  await context.grantPermissions([]);
  await expect(alarm.active).toContainText('It may not wake you');
  await alarm.tap(/Location access.*Fix/);
  await expect(page.getByText('Open the site settings')).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await expect(page.getByText('Allowed')).toBeVisible();
  await expect(alarm.active).not.toContainText('It may not wake you');
});

test('Delete asks first, and a past alarm can be set again or removed', async ({ alarm, page }) => {
  await alarm.arm();
  await alarm.tap('Delete');
  await alarm.tap('Cancel');
  await alarm.tap('Delete');
  await alarm.tap('Delete alarm');
  await expect(alarm.past).toHaveText([/Kota Jn.*Deleted.*Cancelled/]);

  await alarm.past.click();
  await alarm.tap('Set it again');
  await alarm.tap('Save alarm');
  await alarm.past.click();
  await alarm.tap('Remove from the list');
  await alarm.tap('Undo');
  await expect(alarm.past).toHaveCount(1);
  await page.reload();
  await alarm.past.click();
  await alarm.tap('Remove from the list');
  await page.reload();
  await expect(alarm.active).toContainText('Kota Jn');
  await expect(alarm.past).toHaveCount(0);
});

test('the test ring sounds until it is stopped', async ({ alarm, page }) => {
  await page.goto('/alarm');
  await expect(page.getByText('rings only while the page is open')).toBeVisible();
  await alarm.tap(/Test the alarm/);
  await alarm.expectSound();
  await alarm.tap(/Stop the test/);
  await alarm.expectSilence();
});

test('on a full disk it shows the failed save and still rings', async ({ alarm, page }) => {
  await alarm.arm();
  await alarm.fillDisk();
  await alarm.moveTo(20);
  await expect(page.getByText('A restart would lose')).toBeVisible();
  await alarm.moveTo(4.8);
  await alarm.expectSound();
});

test.describe('the simulated ride', () => {
  const OFFER = /Try a simulated ride/;

  test('rings within a minute of one tap, with no permission', async ({
    alarm,
    clock,
    context,
    page,
  }) => {
    await context.clearPermissions();
    await page.goto('/alarm');
    await page.evaluate(() => {
      navigator.geolocation.watchPosition = () => console.error('It asked for the location.');
    });
    await alarm.tap(OFFER);
    const shownKm = async () => parseFloat(await page.getByTestId('alarm-distance').innerText());
    const firstKm = await shownKm();
    await expect.poll(shownKm).toBeLessThan(firstKm);
    await expect(alarm.active).not.toContainText(/It may not wake you|Edit/);

    await clock.forward(16 * SECOND_MS);
    await expect(alarm.ringing).toContainText('Kota Jn is coming up');
    await expect(alarm.ringing).toContainText('Sample data');
    await alarm.expectSound();
  });

  test('never reaches a real alarm', async ({ alarm, clock, page }) => {
    await page.goto('/alarm');
    await alarm.tap(OFFER);
    await clock.forward(16 * SECOND_MS);
    await alarm.tap('Snooze 2 min');
    await alarm.tap('New alarm');
    await alarm.pickStation('kota');
    await alarm.tap('Save alarm');
    await alarm.tap('Replace');
    await expect(alarm.active).toContainText('40 km');

    await clock.forward(MINUTE_MS);
    await expect(alarm.active).toContainText(/Armed.*40 km.*1 min ago/);
    await expect(page.getByText(OFFER)).toBeHidden();
  });

  test('leaves no alarm behind after a reload', async ({ alarm, page }) => {
    await page.goto('/alarm');
    await alarm.tap(OFFER);
    await expect(alarm.active).toBeVisible();
    await page.reload();
    await expect(page.getByText('No alarm is on')).toBeVisible();
  });
});
