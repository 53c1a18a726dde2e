import AxeBuilder from '@axe-core/playwright';
import { HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import { wireBoardRow, wireTrainList } from '../builders/wireLists';
import { expect, test } from './fixtures';

const BOARD_CALL = /stations\/\w+\/live/;
const today = (clock) => `2027-01-07T${clock}:00+05:30`;
const rows = (page) => page.getByTestId('board-row');

test('with no station it asks for one, and the board becomes a recent search', async ({ page }) => {
  await page.goto('/board');
  await page.getByRole('textbox', { name: 'Station name or code' }).fill('नई दिल्ली');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/board/NDLS');
  await expect(rows(page).first()).toBeInViewport({ ratio: 1 });
  expect(
    (await new AxeBuilder({ page }).include('[data-testid=answer-list]').analyze()).violations,
  ).toEqual([]);
  await page.goto('/');
  await expect(
    page.getByRole('button', { name: /New Delhi.*Station Board/ }).first(),
  ).toBeVisible();
});

test('it refreshes every minute, and a late train stays until it leaves', async ({
  page,
  provider,
  clock,
}) => {
  const report = (options) =>
    provider.answer(BOARD_CALL, wireTrainList([wireBoardRow('12138', today('12:00'), options)]));
  report({ lateMin: 80 });
  await page.goto('/board/NDLS');
  await expect(rows(page)).toHaveText([/13:20.*1 h 20 min late.*PF 3.*Scheduled 12:00/]);

  report({ lateMin: 71, live: { type: 'at-station' } });
  await clock.forward(MINUTE_MS);
  await expect(rows(page)).toContainText('At the platform');

  report({ lateMin: 71, live: { type: 'departed' } });
  await clock.forward(MINUTE_MS);
  await expect(page.getByText('No trains in the next 2 hours')).toBeVisible();
});

test('an untracked train moves to the end once overdue, and stays until it has left', async ({
  page,
  provider,
  clock,
}) => {
  const report = (type) =>
    provider.answer(
      BOARD_CALL,
      wireTrainList([
        wireBoardRow('64002', today('13:15'), { live: { type } }),
        wireBoardRow('12138', today('14:30')),
      ]),
    );
  report('not-started');
  await page.goto('/board/NDLS');
  await expect(rows(page)).toHaveText([/64002/, /12138/]);

  await clock.forward(45 * MINUTE_MS);
  await expect(rows(page)).toHaveText([/12138/, /No live report.*Was due 40 min ago.*64002/]);
  await expect(page.getByText('1 overdue with no report, listed last')).toBeVisible();
  await expect(page.getByText('These may be late, or may have left.')).toBeVisible();

  report('departed');
  await clock.forward(MINUTE_MS);
  await expect(rows(page)).toHaveText([/12138/]);
});

test('offline, trains drop off as their time passes, and it never claims that none is due', async ({
  page,
  context,
  provider,
  clock,
}) => {
  const untracked = wireBoardRow('64002', today('14:50'), { live: { type: 'not-started' } });
  provider.answer(BOARD_CALL, wireTrainList([wireBoardRow('12138', today('13:20')), untracked]));
  await page.goto('/board/NDLS');
  await expect(rows(page)).toHaveText([/On time/, /No live report/]);

  await context.setOffline(true);
  await clock.forward(HOUR_MS);
  await expect(page.getByText('Offline — showing data from 13:10')).toBeVisible();
  await expect(rows(page)).toHaveText([/64002/]);
  await clock.forward(HOUR_MS);
  await expect(page.getByText('This board is out of date')).toBeVisible();
});

test('an unknown station is not found', async ({ page }) => {
  await page.goto('/board/ZZZZZ');
  await expect(page.getByText('Not found')).toBeVisible();
});

test.describe('at Kollam just after midnight', () => {
  test.use({ startsAt: '2025-10-09T00:01:00+05:30' });

  test('12432 opens the run that left two days before', async ({ page }) => {
    await page.goto('/board/QLN');
    await rows(page).filter({ hasText: '12432' }).click();
    await expect(page).toHaveURL('/live/12432?date=2025-10-07');
  });
});
