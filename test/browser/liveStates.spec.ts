import AxeBuilder from '@axe-core/playwright';
import { HOUR_MS } from '@/src/domain/time';
import { expect, test } from '../live/livePage';
import { overnight } from '../live/trains';

const RED_ON_HEADER = 'rgb(255, 138, 138)';
const RED = 'rgb(185, 43, 43)';
const NEUTRAL_ON_HEADER = 'rgb(255, 255, 255)';

test('an arrival that slips past midnight is late, in red', async ({ live, clock }) => {
  await clock.set('2025-10-09T00:11+05:30');
  await live.open({ lateMin: 102 });
  await expect(live.header).toContainText('At Alappuzha');
  await expect(live.header.getByText('1 h 42 min late')).toHaveCSS('color', RED_ON_HEADER);
  await expect(live.stop('ALLP')).toContainText('Arrived 1 h 42 min late');
  await expect(live.stop('ALLP').getByText('00:10', { exact: true })).toHaveCSS('color', RED);
});

for (const reply of [{ delayMinutes: null }, { trackingMode: 'simulated' }]) {
  test(`${JSON.stringify(reply)} is a neutral "No live report"`, async ({ live }) => {
    await live.open(reply);
    await expect(live.header.getByText('No live report')).toHaveCSS('color', NEUTRAL_ON_HEADER);
    await expect(live.stop('BRC')).not.toContainText('on time');
  });
}

test('a report that was just fetched still shows its age', async ({ live }) => {
  await live.open({ at: '2025-10-07T12:30:20+05:30' });
  await expect(live.notice('The last report is 40 min old')).toBeInViewport();
  await expect(live.header).toContainText('Updated12:30');
});

test('hours offline, neither the place nor the forecast passes for current', async ({
  live,
  page,
  context,
  clock,
}) => {
  await clock.set('2025-10-07T11:00+05:30');
  await live.open({ lateMin: 12 });
  await expect(live.header).toContainText(/Standing now.*Speed0/);
  await context.setOffline(true);
  await clock.forward(5 * HOUR_MS);
  await expect(live.header).toContainText(/Last seenwas to leave at.*Speed–/);
  await live.stop('PNVL').click();
  await page.getByRole('switch', { name: 'My stop' }).click();
  await expect(live.header).toContainText(/My stoplast forecast, in 8 h \d minPanvel00:07/);
});

for (const [lateMin, date] of [
  [420, '2025-10-08'],
  [0, '2025-10-09'],
]) {
  test(`with no date, 6 h after a run ${lateMin} min late was due in, ${date} opens`, async ({
    live,
    page,
    clock,
  }) => {
    await clock.set('2025-10-09T15:00+05:30');
    live.report({ train: overnight, startDate: '2025-10-08', lateMin });
    for (const screen of ['live', 'schedule']) {
      await page.goto(`/${screen}/12951`);
      await expect(page).toHaveURL(`/${screen}/12951?date=${date}`);
    }
  });
}

test('a run weeks ahead is counted in days', async ({ live, page }) => {
  await page.goto('/live/12951?date=2025-11-20');
  await expect(live.header).toContainText('Leaves in 44 days');
});

test('a platform ahead is expected, and a new one stays marked as changed', async ({
  live,
  page,
}) => {
  await live.open();
  await expect(live.header).toContainText('Platform1 expected');
  live.report({ rows: { BRC: { platform: '3' } } });
  await live.nextPoll();
  await expect(live.header).toContainText('Platform3 changed');
  await page.reload();
  await expect(live.stop('BRC')).toContainText('PF 3, was 1');
});

test('the timetable’s platform is the usual one, and another is a change', async ({ live }) => {
  await live.open({ rows: { BRC: { platform: null } } });
  await expect(live.header).toContainText('PlatformUsually 1');
  await expect(live.stop('BRC')).toContainText('Usually PF 1');
  live.report({ rows: { BRC: { platform: '3' } } });
  await live.nextPoll();
  await expect(live.header).toContainText('Platform3 changed');
  await expect(live.stop('BRC')).toContainText('PF 3, was 1');
});

test('a rescheduled train says so', async ({ live, page, clock }) => {
  await clock.set('2025-10-07T09:00+05:30');
  await page.goto('/live/13008?date=2025-10-07');
  await expect(live.header).toContainText(/Rescheduled to 19:00.*Was due out at 06:00/);
  await expect(live.header).not.toContainText('Yet to start');
});

test('the run that left three days ago can be chosen', async ({ live, page }) => {
  await page.goto('/live/22504');
  await expect(live.day('6 Oct Running')).toBeChecked();
  await live.day('4 Oct Sat').click();
  await expect(live.day('4 Oct Running')).toBeChecked();
  await expect(page).toHaveURL(/date=2025-10-04/);
  await expect(live.header.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[89]\d$/);
});

test('a phone in Dubai counts the day and the wait in IST', async ({ live, page, clock }) => {
  await clock.set('2025-10-08T18:59:35Z');
  await live.open();
  await expect(live.day('Day before')).toBeChecked();
  await expect(live.header).toContainText(/in 1 h 20 min.*Thiruvananthapuram Central01:50/);
});

test('a day with no run gives the run days and one tap to the latest run', async ({
  live,
  page,
}) => {
  await page.goto('/live/12910');
  await expect(live.notice('Does not run on this day')).toContainText('Runs Fri');
  await live.button('Open the latest run, Fri 3 Oct').click();
  await expect(live.header).toContainText('Arrived at');
  await expect(live.day('3 Oct Finished')).toBeChecked();
});

test('a cancelled run has no marker and no delay', async ({ live, page }) => {
  await live.open({ at: '2025-10-07T05:00+05:30', status: 'cancelled' });
  await expect(live.header).toContainText('Train cancelled');
  await expect(page.getByTestId('train-marker').or(page.getByText(/on time/i))).toHaveCount(0);
});

test('a speed appears with the second report, marked as approximate', async ({ live }) => {
  await live.open();
  await expect(live.header).toContainText('Speed–');
  live.report({ at: '2025-10-07T13:11:30+05:30' });
  await live.nextPoll();
  await expect(live.header).toContainText('Speed≈80 km/h');
});

test('a train held where it has no halt is at that place, not past it', async ({ live, clock }) => {
  await clock.set('2025-10-07T07:41+05:30');
  await live.open({ currentLocation: { stationCode: 'MTJ', status: 'at-station' } });
  await expect(live.header).toContainText(/At Mathura Jn.*Kota Jn.*324 km to goSpeed0 km\/h/);
});

test('an unknown train is not found', async ({ live, page }) => {
  await page.goto('/live/99999');
  await expect(live.notice('Not found')).toBeVisible();
  await live.button('Look up another train').click();
  await expect(page.getByRole('textbox')).toBeVisible();
});

for (const [typed, train] of [
  ['१२४३२', '12432'],
  ['12 432', '12432'],
  ['04543', '04543'],
  ['Toofan Express', '13008'],
]) {
  test(`typing ${typed} opens train ${train}, and Back keeps the text`, async ({ live, page }) => {
    await page.goto('/live');
    await page.getByRole('textbox').fill(typed);
    await expect(page.getByTestId('suggestion')).toContainText(train);
    await live.button('Show live status').click();
    await expect(live.header).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`/live/${train}\\?date=`));
    await live.button('Back').click();
    await expect(page.getByRole('textbox')).toHaveValue(typed);
  });
}

for (const [link, message] of [
  ['/live/1243', 'exactly 5 digits'],
  ['/live/12432?date=07-10-2025', 'date is unclear'],
]) {
  test(`${link} gives an inline error and asks for no train`, async ({ page, provider }) => {
    await page.goto(link);
    await expect(page.getByRole('alert')).toContainText(message);
    expect(provider.calls.filter((call) => call.includes('/trains/1'))).toEqual([]);
  });
}

for (const colorScheme of ['light', 'dark']) {
  test(`the timeline and the map are accessible in ${colorScheme}`, async ({ live, page }) => {
    await page.emulateMedia({ colorScheme });
    await live.open({ lateMin: 12 });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    await live.button('Map').click();
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}
