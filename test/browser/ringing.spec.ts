import { HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import { expect, southOfKota, test } from './alarmFixtures';
import { doubleTextSize } from './largeText';
import { checkPnr } from './pnrSteps';

test('with no location it gets the traveller up, and rings again if that proves early', async ({
  alarm,
  clock,
}) => {
  await alarm.arm();
  await expect(alarm.active).toContainText('Location checked just now');
  await alarm.loseLocation();
  await clock.forward(9 * MINUTE_MS);
  await expect(alarm.active).toContainText(/No location since 13:1\d.*rings by time at 13:2\d/);

  await clock.forward(6 * MINUTE_MS);
  await expect(alarm.ringing).toContainText(/Get ready.*Kota Jn.*Rang by time/);
  await expect(alarm.ringing).not.toContainText('km away');
  await expect(alarm.ringing.getByRole('button')).toHaveText(['Snooze 2 min', 'Dismiss']);
  await alarm.expectSound();
  await alarm.tap('Dismiss');
  await alarm.expectSilence();
  await expect(alarm.past).toHaveText([/Kota Jn.*Done/]);

  await alarm.moveTo(28);
  await expect(alarm.active).toContainText(/Armed.*28 km/);
  await alarm.moveTo(4.8);
  await expect(alarm.ringing).toContainText('Kota Jn is coming up');
});

test.describe('at home, 2 km from Thiruvananthapuram', () => {
  test.use({ geolocation: { latitude: 8.505, longitude: 76.952, accuracy: 10 } });

  test('an alarm from the ticket back is silent until boarding', async ({ alarm, clock, page }) => {
    await checkPnr(page, '4000000001');
    await alarm.tap(/Set alarm/);
    await alarm.tap('Save alarm');
    await expect(alarm.active).toContainText(/not ring before.*22:00/);
    await clock.forward(8 * HOUR_MS);
    await page.reload();
    await expect(alarm.active).toContainText(/Armed.*not ring before.*22:00/);
    await expect(alarm.ringing).toBeHidden();
  });
});

for (const language of ['en', 'hi']) {
  test.describe(`at 200% text on a small phone, in ${language}`, () => {
    test.use({
      viewport: { width: 360, height: 640 },
      geolocation: southOfKota(300),
      settings: { language, sound: 'whistle', vibrate: true, clock24: true },
    });

    test('the longest reason is in view, above all three buttons', async ({
      alarm,
      clock,
      page,
    }) => {
      await doubleTextSize(page);
      await page.goto('/alarm/new?station=KOTA');
      await alarm.tap(/^(Save alarm|अलार्म सहेजें)$/);
      await expect(alarm.active).toContainText('300');
      await alarm.loseLocation();
      await clock.forward(2.6 * HOUR_MS);

      await expect(alarm.ringing.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
      await expect(alarm.ringing.getByRole('button')).toHaveCount(3);
      await page.getByTestId('ringing-main').click();
      await expect(alarm.ringing).toBeHidden();
      await expect(alarm.active).toContainText('16:0');
    });
  });
}

test.describe('with no key and no signal', () => {
  const westOfChennai = (km) => ({
    latitude: 13.083,
    longitude: 80.275 - km / 108.3,
    accuracy: 10,
  });
  test.use({
    world: 'timetable',
    startsAt: '2027-01-08T03:00:00+05:30',
    geolocation: westOfChennai(60),
  });

  test('it takes the run of a real train from the timetable, and rings', async ({
    alarm,
    context,
    page,
  }) => {
    await page.goto('/alarm/new?station=MAS&train=12658');
    await expect(alarm.estimate).toContainText(/03:5\d.*timetable/);
    await context.setOffline(true);
    await alarm.tap('Save alarm');
    await expect(alarm.active).toContainText(/12658.*60 km/);
    await context.setGeolocation(westOfChennai(4));
    await expect(alarm.ringing).toContainText(/Chennai Central.*is coming up/);
  });
});
