import { expect, test } from '../live/samplePage';

test.describe('with no key', () => {
  test.use({ world: 'timetable' });

  test('a real train is shown by timetable, and by the phone once on board', async ({
    app,
    page,
    context,
  }) => {
    await app.open('02:30', '/live/12658?to=MAS');
    await expect(page).toHaveURL(/date=2027-01-07/);
    await expect(app.byId('timetable-notice')).toContainText('August 2026');
    await expect(app.header).toContainText(/By timetable.*My stopdue in.*Chennai Central/);
    await expect(
      page.getByText(/On time|Running|Arrived/).or(app.byId('train-marker')),
    ).toHaveCount(0);
    await app.button('Map').click();
    await expect(page.getByRole('img', { name: 'Map of the route' })).toContainText('Chennai');
    await expect(app.byId('train-marker')).toHaveCount(0);

    await context.setOffline(true);
    await app.standAt({ lat: 12.9722, lng: 79.1383 });
    await app.button('I’m on board').click();
    await expect(app.header).toContainText(/At Katpadi.*\d+ min late.*My stopexpected in/);
    await expect(app.byId('train-marker')).toBeVisible();
    await expect(page.getByRole('status').filter({ hasText: 'August 2026' })).toHaveText([
      /^From your phone’s position/,
    ]);
  });

  test('past its last stop’s time a run is placed nowhere, and days later it takes no alarm', async ({
    app,
    page,
  }) => {
    const stretch = page.getByText('Due on this stretch now');
    await app.open('03:45', '/live/12658?date=2027-01-07');
    await expect(stretch).toBeVisible();

    await app.open('06:30', '/live/12658?date=2027-01-07');
    await expect(app.header).toContainText(/was due at.*may be running late/);
    await expect(stretch).toBeHidden();
    await expect(app.button('Set alarm')).toBeVisible();

    await page.goto('/live/12658?date=2027-01-02');
    await expect(app.header).toContainText('was due at');
    await expect(stretch.or(app.button('Set alarm'))).toHaveCount(0);
  });

  test('of two calls at a station, the mark and the alarm are on the same one', async ({
    app,
    page,
  }) => {
    const secondCall = app.byId('stop-HG').filter({ hasText: '22:53' });
    await app.standAt({ lat: 17.66, lng: 75.89 });
    await app.open('20:00', '/live/17029?date=2027-01-08');
    await secondCall.click();
    await expect(page.getByText('calls here twice. The 21:40 call counts')).toBeVisible();

    await page.goto('/live/17029?date=2027-01-08&from=SUR&to=HG');
    await expect(secondCall).toContainText('My stop');
    await app.button('Set alarm').click();
    await app.button('Save alarm').click();
    await expect(app.byId('active-alarm')).toContainText('Hotgi');
    await page.goto('/live/17029');
    await expect(app.header).toContainText(/Boarding point.*Solapur/);
    await expect(secondCall).toContainText(/My stop.*Alarm at/);
  });
});

test.describe('with a key', () => {
  test.use({ world: 'provider' });

  test('the timetable draws at once, and the report takes its place', async ({ app, provider }) => {
    const release = provider.hang(/trains\/12951/);
    await app.open('22:00', '/live/12951?date=2027-01-08&to=KOTA');
    await expect(app.header).toContainText('By timetableLooking for a report');
    const tops = () =>
      Promise.all(
        [app.header.getByRole('heading'), app.byId('stop-BRC')].map(async (part) =>
          Math.round((await part.boundingBox()).y),
        ),
      );
    const before = await tops();
    release();
    await expect(app.header).toContainText('Updated22:00');
    await expect(app.byId('timetable-notice')).toBeHidden();
    expect(await tops()).toEqual(before);
  });

  test('the timetable stays, under the Retry toast, when the provider fails', async ({
    app,
    provider,
  }) => {
    provider.answer(/trains\/12951/, 'Bad gateway', 502);
    await app.open('22:00', '/live/12951');
    await expect(app.button('Retry')).toBeVisible();
    await expect(app.byId('timetable-notice')).toBeVisible();
    await expect(app.header).toContainText(/No live reportNext by the timetable.*Ratlam/);
  });
});
