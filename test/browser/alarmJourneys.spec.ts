import { HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import { expect, test } from './alarmFixtures';

test.use({ startsAt: '2027-01-07T22:00:00+05:30' });

const TO_KOTA = 'train=12951&date=2027-01-07&from=MMCT&to=KOTA';
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('a longer distance is suggested, can be edited while armed, and is remembered', async ({
  alarm,
  page,
}) => {
  await page.goto(`/alarm/new?${TO_KOTA}`);
  await expect(alarm.estimate).toContainText(/Only [34] min before arrival/);
  await alarm.tap('More time: ring at 10 km');
  await expect(alarm.estimate).not.toContainText(/Only|More time/);
  await alarm.tap('Save alarm');
  await expect(alarm.active).toContainText(/12951.*Kota Jn.*Rings 10 km before/);

  await alarm.tap('Edit');
  await expect(radio(page, '10 km')).toBeChecked();
  await radio(page, '2 km').click();
  await alarm.tap('Back');
  await expect(alarm.active).toContainText('Rings 10 km before');

  await alarm.tap('Edit');
  await page.reload();
  await radio(page, '20 km').click();
  await alarm.pickStation('ratlam');
  await alarm.tap('Save alarm');
  await expect(alarm.active).toContainText(/12951.*Armed.*Ratlam.*Rings 20 km before/);
  await expect(alarm.past).toHaveCount(0);

  await page.goto('/alarm/new');
  await expect(radio(page, '20 km')).toBeChecked();
});

test('whoever meets a train sees its distance, and is never asked for their own position', async ({
  alarm,
  context,
  page,
}) => {
  await context.clearPermissions();
  await page.goto(`/alarm/new?${TO_KOTA}`);
  await radio(page, 'Meeting').click();
  await expect(alarm.estimate).toContainText('It does not use your location');
  await alarm.tap('Save alarm');
  await expect(alarm.active).toContainText(
    /\d{3} km.*Rings when the train is 5 km out, around 0[34]:.*report of 2[12]:/,
  );
  await expect(page.getByText(/It may not wake you|Location access/)).toHaveCount(0);

  await alarm.tap('Edit');
  await expect(radio(page, 'Meeting')).toBeChecked();
});

test('a station with no position is armed by time on a run, and says so', async ({
  alarm,
  page,
}) => {
  await alarm.hideKota();
  await page.route('**/live?*', (route) => route.abort());
  await page.goto('/alarm/new?station=ZZZZ&train=12951&date=2027-01-07');
  await expect(page.getByText('This alarm rings by time')).toBeVisible();
  const [promised] = /0[23]:\d\d/.exec(await alarm.estimate.innerText());
  await alarm.tap('Save alarm');
  await expect(alarm.active).toContainText(`Rings by time, at ${promised}`);
});

test('a train that cannot be checked is saved with a warning', async ({
  alarm,
  page,
  provider,
}) => {
  provider.answer(/./, 'Bad gateway', 502);
  await page.goto('/alarm/new?station=KOTA&train=99999');
  await expect(page.getByText('Train 99999 could not be checked')).toBeVisible();
  await alarm.tap('Save alarm');
  await expect(alarm.active).toContainText(/99999.*Armed/);
});

test('a cancelled run stays a warning, and no time is promised', async ({ alarm, page }) => {
  await page.goto('/alarm/new?station=KOTA&train=19024&date=2027-01-07');
  await alarm.tap('Save alarm');
  await alarm.tap('Keep watching');
  await page.reload();
  await expect(alarm.active).toContainText(/will not reach Kota Jn.*reported as cancelled/);
  await expect(alarm.active).not.toContainText('around');
});

test('after a ring by time the successor is shown, and one tap ends it', async ({
  alarm,
  clock,
  page,
}) => {
  await alarm.arm();
  await expect(alarm.active).toContainText('40 km');
  await alarm.loseLocation();
  await clock.forward(20 * MINUTE_MS);
  await alarm.tap('Dismiss');
  await expect(page.getByTestId('successor')).toContainText('Still watching for Kota Jn');
  await alarm.tap('I’m up, stop watching');
  await expect(page.getByText('No alarm is on')).toBeVisible();
  await expect(alarm.past).toHaveText([/Rang at.*Done/]);
});

test('the 24 hours are told beforehand, and can be renewed', async ({ alarm, clock, page }) => {
  await alarm.moveTo(1800);
  await page.goto('/alarm/new?station=KOTA');
  await expect(page.getByText('It lasts 24 hours')).toBeVisible();
  await alarm.tap('Save alarm');
  await expect(alarm.active).toContainText('1,800 km');
  await expect(page.getByText(/Switches off at 8 Jan, 22:0\d/)).toBeVisible();

  await clock.forward(12.5 * HOUR_MS);
  await alarm.tap('Keep it on for 24 hours');
  await expect(page.getByText(/Switches off at 9 Jan, 10:3\d/)).toBeVisible();
});

test('Live Status stops showing the alarm in green when location is taken away', async ({
  alarm,
  context,
  page,
}) => {
  await alarm.arm(TO_KOTA);
  await page.goto('/live/12951?date=2027-01-07');
  await expect(page.getByTestId('live-header')).toBeVisible();
  await context.clearPermissions();
  await context.grantPermissions([]);
  await expect(page.getByText('Alarm may not ring').first()).toBeAttached();
});

test.describe('in Mumbai at 13:00', () => {
  test.use({
    startsAt: '2027-01-07T13:00:00+05:30',
    geolocation: { latitude: 18.97, longitude: 72.82 },
  });

  test('Setup for 12951 to New Delhi takes today’s 17:00', async ({ alarm, page }) => {
    await page.goto('/alarm/new?train=12951&station=NDLS');
    await expect(alarm.estimate).toContainText(/Fri 8 Jan.*08:\d\d/);
    await expect(page.getByRole('button', { name: /Thu 7 Jan.*Start date/ })).toBeVisible();
  });
});

test.describe('with no key and no signal', () => {
  test.use({ world: 'timetable', geolocation: { latitude: 12.978, longitude: 77.57 } });

  test('Setup links a real train’s run from the timetable, and says so', async ({
    alarm,
    context,
    page,
  }) => {
    await page.goto('/alarm/new?train=12658');
    await expect(page.getByRole('button', { name: /Start date at .*Bengaluru/ })).toBeVisible();
    await context.setOffline(true);
    await alarm.pickStation('MAS');
    await expect(alarm.estimate).toContainText(/Fri 8 Jan.*0[34]:\d\d.*Going by the timetable/);
    await expect(page.getByTestId('timetable-notice')).toContainText(/timetable of \w+ 202\d/);
    await alarm.tap('Save alarm');
    await expect(alarm.active).toContainText(/12658.*Armed.*Chennai/);
  });
});
