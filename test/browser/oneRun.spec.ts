import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../live/samplePage';
import { doubleTextSize } from './largeText';

test('a run chosen in Live Status stays the run in Schedule, and on the way back', async ({
  app,
  page,
}) => {
  await app.open('20:45', '/live/12627');
  await expect(app.day('Today Running')).toBeChecked();
  await app.day('Yesterday').click();
  await app.button('Schedule').click();
  await expect(page.getByText('Actual times: run of Thu 7 Jan')).toBeVisible();
  await expect(app.day('Yesterday Running')).toBeChecked();
  await app.button('Live Status').click();
  await expect(page).toHaveURL('/live/12627?date=2027-01-07');
  await expect(app.header).toContainText('Bhopal Jn21:51');
  await app.button(/^Earlier stops/).click();
  await expect(app.byId('stop-RC')).toContainText(/02:3001:45Raichur.*Arrived 45 min late/);
});

test('"it reaches Bhopal tonight" is enough to find the run', async ({ app, page }) => {
  await app.open('20:45', '/live/12627?date=2027-01-08');
  await expect(page.getByText('Start date at KSR Bengaluru')).toBeVisible();
  await app.button('My stations').click();
  await app.button(/Getting off at/).click();
  await page.getByRole('textbox').fill('bhopal');
  await app.byId('suggestion').first().click();
  const tonight = app.day(/^Due at Bhopal Jn tonight, 21:42/);
  await expect(tonight).not.toBeChecked();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await tonight.click();
  await expect(page).toHaveURL('/live/12627?date=2027-01-07&to=BPL');
  await expect(app.header).toContainText(/My stop.*Bhopal Jn21:51/);

  await page.goto('/schedule/12627');
  await expect(app.byId('schedule-hero')).toContainText('Expected at Bhopal Jn tonight, 21:51');
});

test('the boarding station leads until the train has left it, then the destination', async ({
  app,
  page,
  clock,
}) => {
  await app.open('13:00', '/live/12951?boards=2027-01-09&from=rtm&to=KOTA');
  await expect(page).toHaveURL(/date=2027-01-08/);
  await expect(app.header).toContainText(/Boarding point.*Ratlam Jn00:23.*Platform2 expected/);
  await expect(app.byId('stop-RTM')).toContainText('Boarding point');
  await expect(app.byId('stop-KOTA')).toContainText('My stop');

  await app.button('Schedule').click();
  await expect(app.byId('schedule-hero')).toContainText('Due to leave Ratlam Jn tonight, 00:23');
  await expect(app.byId('schedule-stop').first()).toContainText(/^Ratlam Jn.*Boarding point/);
  await app.button('Earlier stops (4)').click();
  await expect(app.byId('schedule-stop')).toHaveCount(8);

  await clock.set('2027-01-09T02:00+05:30');
  await page.reload();
  await expect(app.byId('schedule-hero')).toContainText('Expected at Kota Jn tonight');
  await app.button('Live Status').click();
  await expect(app.header).toContainText(/My stopexpected in.*Kota Jn/);
});

test('a boarding day finds its run even when the route fails to load', async ({ app, page }) => {
  await page.route('**/v1/trains/12951/schedule*', (route) => route.abort());
  await app.open('22:00', '/live/12951?boards=2027-01-09&from=RTM');
  await expect(page).toHaveURL(/date=2027-01-08/);
  await expect(app.header).toContainText(/Boarding pointleaves in about 2 h.*Ratlam Jn/);
});

test('stations in the wrong order are refused, and the run still shows', async ({ app, page }) => {
  await app.open('13:00', '/live/12951?date=2027-01-08&from=KOTA&to=BCT');
  await expect(page.getByText('does not go from Kota Jn to Mumbai Central')).toBeVisible();
  await expect(app.header).toContainText('Yet to start, scheduled 17:00');
});

test('no start date states a guess as a fact', async ({ app, page }) => {
  await app.open('10:00', '/live/19024');
  await expect(app.header).toContainText('Train cancelled');
  await expect(app.day('Yesterday Cancelled')).toBeVisible();

  await page.goto('/live/13008?date=2027-01-07');
  await expect(app.day('Yesterday Running')).toBeChecked();
  await expect(app.day('Today Upcoming')).toBeVisible();

  await page.goto('/live/11058?date=2027-01-07');
  await expect(app.header).toContainText('No live report');
  await expect(app.day(/Running|Finished/).or(app.byId('train-marker'))).toHaveCount(0);
});

test('a run opened in the afternoon is the one offered offline at night', async ({ app, page }) => {
  await app.open('14:00', '/live/12627');
  await expect(app.header).toContainText('Updated14:00');
  await page.route('**/v1/**', (route) => route.abort());
  await app.open('20:30', '/live/12627');
  await expect(page).toHaveURL('/live/12627?date=2027-01-07');
  await expect(app.header).toContainText('Updated14:00');
});

test.describe('I’m on board', () => {
  test('at the origin, before it leaves, is today’s run', async ({ app }) => {
    await app.open('19:05', '/live/12627');
    await expect(app.day('Yesterday Running')).toBeChecked();
    await app.standAtKm('12627', 0);
    await app.button('I’m on board').click();
    await expect(app.day('Today Upcoming')).toBeChecked();
    await expect(app.header).toContainText('Yet to start, scheduled 19:20');
  });

  test('thirteen hours late is yesterday’s run', async ({ app }) => {
    await app.open('11:00', '/live/13008?date=2027-01-08');
    await app.standAtKm('13008', 888 - 53);
    await app.button('I’m on board').click();
    await expect(app.day('Yesterday Running')).toBeChecked();
    await expect(app.header).toContainText(/Sasaram.{0,3}11:5\d53 km to go/);
  });

  test('takes the marked stop along to the right run, and counts from the arrival', async ({
    app,
    page,
  }) => {
    await app.open('15:56', '/live/22504?date=2027-01-07');
    await app.button('My stations').click();
    await app.button(/Getting off at/).click();
    await page.getByRole('textbox').fill('BZA');
    await app.byId('suggestion').first().click();
    await app.button('Close').click();

    await app.standAtKm('22504', 2436);
    await app.button('I’m on board').click();
    await expect(page).toHaveURL('/live/22504?date=2027-01-06&to=BZA');
    await expect(app.header).toContainText(/At Visakhapatnam.*My stop.*Vijayawada/);

    await page.route('**/v1/**/live*', (route) => route.abort());
    await page.evaluate(() => {
      for (const key of Object.keys(localStorage))
        if (key.includes('/live')) localStorage.removeItem(key);
    });
    await page.goto('/live/22504');
    await expect(page).toHaveURL('/live/22504?date=2027-01-06');
    await app.button('I’m on board').click();
    await expect(app.header).toContainText(/At Visakhapatnam.*1 h 4 min late.*My stop.*Vijayawada/);
  });

  test('follows a diversion', async ({ app, page }) => {
    await app.open('15:30', '/live/16345?date=2027-01-07');
    await expect(app.header).toContainText('Updated15:30');
    const report = await app.ask('16345/live?date=2027-01-07');
    const reportedKms = report.stops.map(({ distanceKm }) => distanceKm);
    expect(reportedKms).toEqual([...reportedKms].sort((one, other) => one - other));
    expect(report.diversion).toContainEqual(
      expect.objectContaining({ code: 'KTYM', lat: expect.any(Number) }),
    );
    await app.standAt(report);
    await app.button('I’m on board').click();
    await expect(page.getByText('From your phone’s position')).toBeVisible();
    await expect(app.header).toContainText(/Left Kottayam.*3\d min late.*Tiruvalla/);

    const rows = await app.byId(/^stop-/).allInnerTexts();
    const kms = rows.flatMap((row) => row.match(/[\d,]+(?= km)/)?.[0] ?? []);
    expect(kms.length).toBeGreaterThan(5);
    expect(kms).toEqual([...kms].sort());
  });
});

test('a diversion is in view at large text, in shared text and in Schedule', async ({
  app,
  page,
}) => {
  const missed = /Diverted.*Does not call at Ernakulam Jn, Cherthala, Alappuzha, Harip/;
  await doubleTextSize(page);
  await app.open('10:00', '/live/16345?date=2027-01-07&from=TCR&to=TVC');
  await expect(app.header).toContainText('Updated10:00');
  await expect(app.header).toContainText(missed);
  await expect(app.header.getByText(/^Does not call at/)).toBeInViewport({ ratio: 1 });
  await expect(app.header.getByRole('heading', { name: 'Thrissur' })).toBeInViewport({ ratio: 1 });

  await app.button('Share').click();
  await expect(app.byId('toast')).toContainText('Copied');
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(missed);
  expect(shared).toMatch(/Boarding point: Thrissur · leaves about.*\nMy stop: Thiruvananthapuram/);
  expect(shared).toContain(page.url());

  await app.button('Schedule').click();
  await expect(app.byId('schedule-hero')).toContainText(missed);
  const row = (name) => app.byId('schedule-stop').filter({ hasText: name });
  await expect(row('Ernakulam Jn')).toContainText('does not call here');
  await expect(row('Kottayam')).toContainText('On the diversion');
});
