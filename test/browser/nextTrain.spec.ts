import AxeBuilder from '@axe-core/playwright';
import { HOUR_MS } from '@/src/domain/time';
import { wireBetweenRow, wireBoardRow, wireTrainList } from '../builders/wireLists';
import { expect, test } from './fixtures';

const TODAYS_LIST = '/trains?from=NDLS&to=MMCT&date=2027-01-07';
const today = (clock) => `2027-01-07T${clock}:00+05:30`;
const cards = (page) => page.getByTestId('train');
const press = (page, name) => page.getByRole('button', { name }).click();

const DEPARTURES = {
  19001: '01:00',
  19002: '09:00',
  19003: '17:12',
  12952: '17:32',
  19005: '18:22',
  19006: '21:40',
  19007: '22:10',
  19008: '23:30',
};

test.use({ startsAt: today('18:00') });

test.beforeEach(({ provider }) => {
  const trains = Object.entries(DEPARTURES).map(([number, departs]) =>
    wireBetweenRow({ number, departs }),
  );
  provider.answer(/between\/NDLS/, wireTrainList(trains));
  provider.answer(
    /stations\/NDLS\/live/,
    wireTrainList([
      wireBoardRow('19003', today('17:10'), { live: { type: 'departed' } }),
      wireBoardRow('12952', today('17:30'), { lateMin: 60 }),
      wireBoardRow('19005', today('18:20'), { live: { type: 'cancelled' } }),
    ]),
  );
});

test('today’s list opens at the present, with one board’s news and a tap to Live Status', async ({
  page,
  provider,
}) => {
  await page.goto(TODAYS_LIST);
  await expect(cards(page)).toHaveText([
    /^19003.*Departed$/,
    /^12952.*Leaves 18:321 h latePF 3$/,
    /^19005.*Cancelled$/,
    /^19006/,
    /^19007/,
    /^19008/,
  ]);
  await expect(cards(page).nth(4)).toBeInViewport({ ratio: 1 });
  expect(provider.calls.filter((call) => call.includes('/live'))).toHaveLength(1);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await press(page, '2 earlier trains');
  await expect(cards(page).first()).toContainText(/^19001.*Was due 17 h/);
  await press(page, '12952 at 17:32: Live Status');
  await expect(page).toHaveURL('/live/12952?date=2027-01-07&from=NDLS&to=MMCT');
});

test('left open past midnight it is the new day’s list, and the strip changes the day', async ({
  page,
  provider,
  clock,
}) => {
  await page.goto(TODAYS_LIST);
  await expect(cards(page).first()).toContainText('19003');
  provider.answer(/NDLS\/live/, wireTrainList([]));
  await clock.forward(5.75 * HOUR_MS);
  await expect(page.getByText('No more direct trains today')).toBeVisible();
  provider.answer(
    /NDLS\/live/,
    wireTrainList([wireBoardRow('19008', today('23:28'), { lateMin: 70 })]),
  );
  await clock.forward(HOUR_MS / 2);
  await expect(page.getByRole('radio', { name: 'Today 8 Jan' })).toBeChecked();
  await expect(cards(page).first()).toContainText(/^19008.*Leaves 00:40.*Yesterday’s train/);
  await expect(cards(page).nth(1)).toContainText(/^19001.*Due in/);

  await page.getByRole('radio', { name: 'Sat 9 Jan' }).click();
  await expect(page).toHaveURL(/date=2027-01-09/);
  await cards(page).last().scrollIntoViewIfNeeded();
  await expect(page.getByRole('heading', { name: /New Delhi → Mumbai/ })).toBeInViewport();
});

test('a pinned route shows its next trains on Home, also after a restart', async ({ page }) => {
  await page.goto(TODAYS_LIST);
  await page.getByRole('switch', { name: 'Pin this route to Home' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await page.goto('/');
  const next = page.getByTestId('commute-train');
  await expect(next).toHaveText([/19005.*Cancelled/, /12952.*1 h late.*PF 3/, /19006/]);

  await press(page, 'Show the way back');
  await expect(page.getByTestId('commute')).toContainText('Mumbai Central → New Delhi');
  await press(page, /Next trains$/);
  await expect(page).toHaveURL('/trains?from=MMCT&to=NDLS');
  await page.getByRole('switch').click();
  await press(page, 'Back');
  await expect(page.getByTestId('commute')).toHaveCount(0);
});

test('two taps compare a class across the trains, for one call each', async ({
  page,
  provider,
}) => {
  await page.goto('/trains?from=MMCT&to=NDLS&date=2027-01-20');
  await press(page, 'Seats');
  provider.calls.length = 0;
  await press(page, 'Third AC 3A');
  const rajdhani = page.getByRole('group', { name: /^12951/ });
  await expect(rajdhani.getByTestId('seat-cell')).toHaveCount(6);
  const numbers = new URL(page.url()).searchParams.get('trains').split(',');
  expect(numbers.length).toBeGreaterThan(3);
  expect(provider.calls.filter((call) => /trains\/\d{5}/.test(call))).toHaveLength(numbers.length);
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);

  await rajdhani.getByTestId('seat-cell').first().click();
  await expect(page.getByRole('dialog')).toContainText(/Total₹[\d,]+/);
  await press(page, 'Close');
  await press(page, /^12951/);
  await expect(page).toHaveURL(
    '/seats?train=12951&from=MMCT&to=NDLS&date=2027-01-20&quota=GN&class=3A',
  );
});
