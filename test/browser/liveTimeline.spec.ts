import { createAlarm } from '@/src/domain/alarm/alarm';
import { doubleTextSize } from './largeText';
import { expect, test } from '../live/livePage';

test('the timeline opens at the train, and earlier stops and passed places unfold', async ({
  live,
  page,
  clock,
}) => {
  await clock.set('2025-10-08T23:00+05:30');
  await live.open();
  await expect(live.header).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('train-marker')).toBeInViewport();
  await expect(page.getByText('Day 3 · Thu 9 Oct')).toBeVisible();

  await expect(page.getByText('Kayamkulam Jn')).toBeHidden();
  await live.button(/without a halt after Alappuzha/).click();
  await expect(page.getByText('Kayamkulam Jn · 2,741 km')).toBeVisible();

  await live.button('Earlier stops (6)').click();
  await expect(live.stop('NZM')).toContainText('Left on time');
});

test('a route of 156 halts mounts only the rows near the screen', async ({ live, page }) => {
  await page.goto('/live/04543?date=2025-10-08');
  await expect(page.getByText('Stops (156)')).toBeVisible();
  const timeline = page.getByTestId('timeline');
  await expect(async () => {
    await timeline.evaluate((list) => list.scrollBy(0, 100_000));
    await expect(timeline.getByText('Day 3 ·')).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await expect.poll(() => page.getByTestId(/^stop-/).count()).toBeLessThan(110);
  await expect(live.header).toBeAttached();
});

test('"My stop" makes the header count down to it, also after reopening', async ({
  live,
  page,
  clock,
}) => {
  await live.open({ lateMin: 10 });
  await live.stop('PNVL').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Expected arrival00:05Wed 8 Oct\sScheduled 23:55/);
  await expect(sheet).toContainText('Platform 7, expected');
  await expect(sheet.getByRole('img', { name: /^Coach order: Engine, LPR, B1/ })).toBeVisible();
  await sheet.getByRole('switch', { name: 'My stop' }).click();
  await expect(live.header).toContainText('My stop');

  await page.reload();
  await expect(live.header).toContainText(
    /My stopexpected in 10 h 5\d minPanvel00:05.*Next: Vadodara Jn/,
  );

  live.report({ rows: { PNVL: { status: 'diverted' } } });
  // Hours from the stop, the proxy's copy serves for five minutes.
  await clock.forward(6 * 60_000);
  await expect(live.header).toContainText('Misses Panvel');
});

test('a stop leads to Alarm Setup with its station, train and date', async ({ live, page }) => {
  await live.open();
  await live.stop('BRC').click();
  await live.button('Set alarm for this station').click();
  await expect(page).toHaveURL('/alarm/new?station=BRC&train=12432&date=2025-10-07');
});

test('an armed alarm shows on its stop and in the footer', async ({
  live,
  page,
  context,
  seedStorage,
  clock,
}) => {
  const station = {
    destCode: 'BRC',
    destNames: {},
    destLat: 22.311,
    destLng: 73.181,
    otherPosition: null,
  };
  const draft = { ...station, trainNumber: null, run: null, report: null };
  await context.grantPermissions(['geolocation']);
  await seedStorage({ 'activeAlarm/current': createAlarm(draft, 5, 'alarm-1', clock.now()) });
  await live.open();
  await expect(live.stop('BRC')).toContainText('Alarm at 5 km');
  await expect(page.getByTestId('timeline').getByText('Alarm at 5 km')).toHaveCount(1);
  await live.button('Alarm on').click();
  await expect(page).toHaveURL('/alarm');
});

test('the map draws the route and the train with no network', async ({ live, page, context }) => {
  await live.open();
  await context.setOffline(true);
  await live.button('Map').click();
  const map = page.getByRole('img', { name: 'Map of the route' });
  const northToSouth = [
    map.getByText('Hazrat Nizamuddin'),
    map.getByTestId('train-marker'),
    map.getByText('Madgaon'),
  ];
  const tops = await Promise.all(northToSouth.map(async (mark) => (await mark.boundingBox()).y));
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
});

test('the status is shared as plain text', async ({ live, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await live.open({ lateMin: 12 });
  await live.button('Share').click();
  await expect(page.getByTestId('toast')).toContainText('Copied');
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    expect.stringContaining('Sample data'),
    '12432 Trivandrum Rajdhani, run of Tue 7 Oct',
    'Left Kota Jn at 11:07 · 12 min late',
    'Next station: Vadodara Jn · arrives about 17:42 · Platform 1, expected',
    'As of 7 Oct, 13:10 IST',
    page.url(),
  ]);
});

test('a train that loaded becomes a recent search', async ({ live, page }) => {
  await live.open();
  // Without the directory, the name can only have come from the search.
  await page.route('**/v1/directory*', (route) => route.abort());
  await page.goto('/live');
  await expect(page.getByTestId('suggestion')).toContainText('Trivandrum Rajdhani');
});

test('the map is drawn through the halts when the schedule is not found', async ({
  live,
  page,
  provider,
}) => {
  live.report();
  provider.answer(/12432$/, { success: false, error: { code: 'TRAIN_NOT_FOUND' } }, 404);
  await page.goto('/live/12432');
  await live.button('Map').click();
  await expect(page.getByRole('img', { name: 'Map of the route' })).toContainText('Madgaon');
});

test('at 200% text no name or time is broken in two', async ({ live, page }) => {
  await doubleTextSize(page);
  await live.open({ lateMin: 12 });
  for (const text of ['Alappuzha', '22:40']) {
    const lines = await live
      .stop('ALLP')
      .getByText(text)
      .evaluate((node) => node.clientHeight / parseFloat(node.style.lineHeight));
    expect(lines).toBeCloseTo(1, 0);
  }
});
