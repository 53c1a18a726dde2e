import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { HOUR_MS } from '@/src/domain/time';
import { BROKEN, success } from '../support/seatRailway';
import { expect } from './fixtures';
import { doubleTextSize } from './largeText';
import { button, cells, link, test } from './seatSteps';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const labels = (locator) => locator.evaluateAll((all) => all.map((one) => one.ariaLabel));

async function reminderFile(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Remind me/ }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('every class has a row, the chosen one first, under dates that stay in view', async ({
  page,
}) => {
  await page.goto(link({ class: '2a' }));
  await expect(cells(page)).toHaveCount(36);
  const rows = await labels(page.getByRole('group'));
  expect(rows.map((name) => name.slice(0, 2))).toEqual(['2A', 'SL', '3A', '1A', 'CC', 'EC']);
  expect((await labels(cells(page))).slice(6, 12)).toEqual([
    'SL Sleeper, Wed 8 Oct, REGRET, ₹860',
    'SL Sleeper, Thu 9 Oct, WL 32, ₹860',
    'SL Sleeper, Fri 10 Oct, RAC 80, ₹860',
    'SL Sleeper, Sat 11 Oct, AVAILABLE-42, ₹860',
    'SL Sleeper, Sun 12 Oct, NOT AVAILABLE, ₹860',
    'SL Sleeper, Mon 13 Oct, WL 12, ₹860',
  ]);
  await expect(button(page, 'Earliest seat Thu 9 Oct 1A · ₹5,590')).toBeVisible();
  await expect(button(page, 'Cheapest seat ₹860 SL · Sat 11 Oct')).toBeVisible();
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);

  await page.getByText('Seeti doesn’t sell tickets.').scrollIntoViewIfNeeded();
  await expect(page.getByText('Earliest seat')).not.toBeInViewport();
  await expect(page.getByTestId('seat-dates')).toBeInViewport({ ratio: 1 });
});

for (const [textSize, datesAbreast] of [
  ['usual', 6],
  ['double', 3],
]) {
  test(`at 320 px and ${textSize} text size, ${datesAbreast} dates are abreast and no word breaks`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    if (textSize === 'double') await doubleTextSize(page);
    await page.goto(link());
    await expect(cells(page)).toHaveCount(36);
    const countColumns = (all) => new Set(all.map((cell) => cell.offsetLeft)).size;
    await expect.poll(() => cells(page).evaluateAll(countColumns)).toBe(datesAbreast);

    const lineCounts = await cells(page)
      .getByText(/^(AVAILABLE|CANCELLED|₹5,590)$/)
      .evaluateAll((words) =>
        words.map((word) => Math.round(word.offsetHeight / parseFloat(word.style.lineHeight))),
      );
    expect(new Set(lineCounts)).toEqual(new Set([1]));
  });
}

test('a tapped cell explains itself, gets its own fare and can be copied', async ({ page }) => {
  await page.goto(link({ train: '12432', from: 'QLN' }));
  await expect(page.getByText('Wed 8 Oct: Does not run on this day')).toBeVisible();
  await expect(page.getByText('Runs Tue, Thu, Fri')).toBeVisible();
  await expect(button(page, '3A Third AC, Wed 8 Oct, DOES NOT RUN')).toBeVisible();

  const sheet = page.getByRole('dialog');
  await button(page, '3A Third AC, Thu 9 Oct, WL 32, ₹2,445').click();
  await expect(sheet).toContainText('joins the waiting list');
  await expect(sheet).toContainText('Medium · 57%');
  await button(page, 'Close').click();

  await button(page, '3A Third AC, Fri 10 Oct, RAC 80, about ₹2,445').click();
  await expect(sheet).toContainText('Dynamic fare₹300Total₹2,545');
  await expect(sheet.getByRole('button')).toHaveText([
    '',
    'Remind me when Tatkal opens',
    'Copy',
    'Share',
  ]);
  await expect(page.locator('a[href^="http"]')).toHaveCount(0);
  await button(page, 'Copy').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    '12432 Thiruvananthapuram Rajdhani Express',
    'Kollam Jn (QLN) → Thiruvananthapuram Central (TVC)',
    'Fri 10 Oct, departs 00:05',
    '3A Third AC · General',
    'RAC 80, ₹2,545',
    expect.stringMatching(/^Checked at 09:0\d, 7 Oct$/),
  ]);
  await expect(button(page, '3A Third AC, Fri 10 Oct, RAC 80, ₹2,545')).toBeVisible();
});

test('no flexi fare is called cheapest until its rivals’ own fares are known', async ({
  page,
  railway,
}) => {
  const dynamicByDate = { '2025-10-10': 600, '2025-10-14': 240 };
  railway.answer = ({ kind, classCode, journeyDate }) => {
    const dynamicFare = dynamicByDate[journeyDate];
    if (kind === 'seats')
      return success({
        calendar: Object.keys(dynamicByDate).map((date) => ({ date, status: 'AVL 9' })),
      });
    return (
      classCode === '3A' &&
      success({ breakdown: { baseFare: 2245, dynamicFare, totalFare: 2245 + dynamicFare } })
    );
  };
  await page.goto(link({ train: '12432', from: 'QLN', date: '2025-10-10' }));
  await button(page, 'Cheapest seat Compare Fares vary by date').click();
  await expect(button(page, 'Cheapest seat ₹2,485 3A · Tue 14 Oct')).toBeVisible();
  expect(railway.calls.filter(({ kind }) => kind === 'fare')).toHaveLength(3 + 1);
});

test('one tap moves six days, never before today, and reuses what was fetched', async ({
  page,
  railway,
}) => {
  await page.goto(link());
  await expect(cells(page)).toHaveCount(36);
  await button(page, 'Next six days').click();
  await expect(button(page, 'SL Sleeper, Tue 14 Oct, CANCELLED, ₹860')).toBeVisible();
  await expect(page).toHaveURL(/date=2025-10-14/);
  expect(railway.calls).toHaveLength(13);

  await button(page, 'Previous six days').click();
  await button(page, 'Previous six days').click();
  await expect(page).toHaveURL(/date=2025-10-07/);
  await expect(button(page, 'Previous six days')).toBeDisabled();
});

test('a date 90 days ahead can be picked, and says when booking opens', async ({ page }) => {
  await page.goto(link());
  await button(page, 'Choose a date').click();
  for (let month = 0; month < 3; month++) await button(page, 'Next month').click();
  await button(page, 'Mon 5 Jan').click();
  await expect(
    button(page, 'SL Sleeper, Mon 5 Jan, Booking opens on Thu 6 Nov at 08:00, ₹860'),
  ).toHaveText('OPENS6 Nov₹860');
  expect(await reminderFile(page)).toContain('DTSTART:20251106T02');
});

test('a waitlisted date says when its Tatkal opens, and offers a reminder', async ({ page }) => {
  await page.goto(link());
  await button(page, 'SL Sleeper, Mon 13 Oct, WL 12, ₹860').click();
  await expect(page.getByRole('dialog')).toContainText('Tatkal opens at 11:00 on Sun 12 Oct');
  expect(await reminderFile(page)).toContain('DTSTART:20251012T05');
});

test('a failed class has its own Retry, and a failed fare hides no seats', async ({
  page,
  railway,
}) => {
  railway.answer = ({ kind, classCode }) =>
    ['seats 3A', 'fare SL'].includes(`${kind} ${classCode}`) && BROKEN;
  await page.goto(link());
  await expect(cells(page)).toHaveCount(30);
  await expect(page.getByRole('group', { name: '3A Third AC' })).toContainText('Couldn’t load');
  await expect(button(page, 'SL Sleeper, Sat 11 Oct, AVAILABLE-42, Fare not known')).toBeVisible();

  railway.answer = () => undefined;
  await button(page, 'Retry Third AC').click();
  await expect(cells(page)).toHaveCount(36);
  expect(railway.calls).toHaveLength(13 + 2);
});

test('a provider that is down gives the toast, whose Retry loads the grid', async ({
  page,
  railway,
}) => {
  railway.answer = () => BROKEN;
  await page.goto(link());
  await expect(page.getByText('Couldn’t reach the railway’s data')).toBeVisible();
  railway.answer = () => undefined;
  await button(page, 'Retry').click();
  await expect(cells(page)).toHaveCount(36);
});

test('offline, the saved grid shows its age and another asks to connect', async ({
  page,
  context,
  clock,
}) => {
  await page.goto(link());
  await expect(cells(page)).toHaveCount(36);
  await clock.forward(2 * HOUR_MS);
  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await expect(cells(page)).toHaveCount(36);
  await context.setOffline(true);
  await expect(page.getByText(/^Offline — showing data from 09:0\d$/)).toBeVisible();

  await button(page, 'Next six days').click();
  await expect(page.getByText('Connect to load')).toBeVisible();
});

for (const [params, message] of [
  [{ train: '99999' }, 'Not found'],
  [{ train: '56001' }, 'This train is unreserved'],
  [{ train: '16002', class: '3A' }, 'This train has no Third AC'],
]) {
  test(`${JSON.stringify(params)} says "${message}"`, async ({ page }) => {
    await page.goto(link(params));
    await expect(page.getByText(message, { exact: true })).toBeVisible();
  });
}

for (const [params, message] of [
  [{ to: 'nzm' }, 'From and To must be different stations.'],
  [{ from: 'QLN', to: 'KOTA' }, 'This train runs the other way.'],
  [{ from: 'HWH' }, 'This train does not stop here.'],
  [{ date: '2025-10-06' }, 'Choose a date from today to 120 days ahead.'],
  [{ date: '2026-02-05' }, 'Choose a date from today to 120 days ahead.'],
  [{ date: '10-11-2025' }, 'The link’s date is unclear'],
  [{ train: '1600' }, 'Choose a train, by its name or its 5 digits.'],
]) {
  test(`${JSON.stringify(params)} gets an inline error and sends no request`, async ({ page }) => {
    const requests = [];
    page.on('request', (request) => requests.push(request.url()));
    await page.goto(link(params));
    await expect(page.getByRole('alert')).toContainText(message);
    await button(page, 'Show seats and fares').click();
    await expect(page.getByRole('alert')).toContainText(message);
    expect(requests.filter((url) => url.includes('/availability'))).toEqual([]);
  });
}

test('the train narrows the stations and classes, and Home keeps the search', async ({ page }) => {
  await page.goto('/seats?train=16002');
  await expect(page.getByRole('radiogroup', { name: 'Class' }).getByRole('radio')).toHaveText([
    '2S',
    'CC',
  ]);
  const suggestions = page.getByTestId('suggestion');
  await page.getByRole('button', { name: /From$/ }).click();
  await expect(suggestions).toHaveText([/NZM/, /KOTA/, /ALLP/, /QLN/]);
  await suggestions.nth(2).click();
  await page.getByRole('button', { name: /To$/ }).click();
  await expect(suggestions).toHaveText([/QLN/, /TVC/]);
  await suggestions.first().click();
  await button(page, 'Show seats and fares').click();
  await expect(cells(page)).toHaveCount(12);

  await button(page, 'Change train or stations').click();
  await expect(page.getByRole('button', { name: /ALLP From$/ })).toBeVisible();
  await button(page, 'Back').click();
  await expect(cells(page)).toHaveCount(12);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /QLN To$/ })).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^(?!Remove).*(16002|Alappuzha)/ }).click();
  await expect(cells(page)).toHaveCount(12);
  await expect(page).toHaveURL(/from=ALLP&to=QLN/);
});
