import AxeBuilder from '@axe-core/playwright';
import { HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import { wireBetweenRow, wireBoardRow, wireTrainList } from '../builders/wireLists';
import { expect, test } from './fixtures';

const BOARD_CALL = /stations\/\w+\/live/;
const today = (clock) => `2027-01-07T${clock}:00+05:30`;
const rows = (page) => page.getByTestId('board-row');

async function pickStation(page, text) {
  await page.getByRole('textbox', { name: 'Station name or code' }).fill(text);
  await page.keyboard.press('Enter');
}

test('with no station it asks for one, and the board becomes a recent search', async ({ page }) => {
  await page.goto('/board');
  await pickStation(page, 'नई दिल्ली');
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
  await expect(rows(page)).toHaveText([
    /13:20PF 3.*1 h 20 min late.*Scheduled 12:00 · Leaves 13:22/,
  ]);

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
  await expect(rows(page)).toHaveText([/12138/, /64002.*No live report.*Was due 40 min ago/]);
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

test('a train that came on time and is held is late, and one that ends here says so', async ({
  page,
  provider,
  clock,
}) => {
  await clock.set(today('13:45'));
  const live = { type: 'at-station', delayMinutes: 40, expectedDepartureTime: today('13:55') };
  provider.answer(
    BOARD_CALL,
    wireTrainList([
      wireBoardRow('12138', today('13:00'), { stop: { departure: '13:15' }, live }),
      wireBoardRow('12014', today('14:00'), {
        stop: { departure: null },
        live: { startDate: undefined },
      }),
    ]),
  );
  await page.goto('/board/NDLS');
  await expect(rows(page)).toHaveText([
    /^Leaves13:55.*40 min lateAt the platform/,
    /^Arrives14:00.*Ends hereFrom Amritsar/,
  ]);
});

test('going to a station lists only its trains, and a row opens that journey', async ({
  page,
  provider,
}) => {
  provider.answer(
    BOARD_CALL,
    wireTrainList(['12138', '12952'].map((number) => wireBoardRow(number, today('14:00')))),
  );
  provider.answer(
    /between\/NDLS\/KOTA/,
    wireTrainList([wireBetweenRow({ departs: '14:02', durationMin: 280, to: { code: 'KOTA' } })]),
  );
  await page.goto('/board/NDLS');
  await page.getByRole('button', { name: 'Going to' }).click();
  await pickStation(page, 'kota');
  await expect(page).toHaveURL('/board/NDLS?to=KOTA');
  await expect(rows(page)).toHaveText([/12952.*Due at Kota Jn 18:42/]);
  await rows(page).click();
  await expect(page).toHaveURL('/live/12952?date=2027-01-07&from=NDLS&to=KOTA');

  await page.goBack();
  await page.getByRole('button', { name: 'Show all trains' }).click();
  await expect(rows(page)).toHaveCount(2);
});

test('a link that names a place offers its stations, and three boards are one step', async ({
  page,
}) => {
  await page.goto('/board/delhi');
  await page.getByTestId('suggestion').filter({ hasText: 'NDLS' }).click();
  for (const [text, name] of [
    ['kota', 'Kota Jn'],
    ['pune', 'Pune Jn'],
  ]) {
    await page.getByRole('button', { name: 'Choose another station' }).click();
    await pickStation(page, text);
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/board/delhi');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/');
});

test.describe('with no key', () => {
  test.use({ world: 'timetable', feed: 'small', startsAt: today('01:00') });

  test('the board is by timetable, claims no delay and keeps up with the clock', async ({
    page,
    clock,
  }) => {
    await page.goto('/board/KPD?to=MAS');
    await expect(page.getByTestId('timetable-notice')).toBeVisible();
    await expect(rows(page)).toHaveText([/02:0012698.*04:20Due in 1 hLeaves 02:05$/]);
    await clock.forward(8 * HOUR_MS);
    await expect(rows(page)).toHaveText([/10:3020698/]);
    await expect(page.getByText(/On time|Updated|Arrived/)).toHaveCount(0);
  });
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
    await expect(page).toHaveURL('/live/12432?date=2025-10-07&from=QLN');
  });
});
