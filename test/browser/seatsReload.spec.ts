import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { BROKEN, NO_DATA } from '../support/seatRailway';
import { expect } from './fixtures';
import { button, cells, link, test } from './seatSteps';

test.use({ limits: {} });

const chooseQuota = (page, name) => page.getByRole('radio', { name }).click();

test.describe('with four dates a reply', () => {
  test.use({ datesPerReply: 4 });

  test('rows and fares beyond the minute’s calls are named, and fill in by themselves', async ({
    page,
    clock,
  }) => {
    await page.goto(link());
    await expect(cells(page)).toHaveCount(36);
    await chooseQuota(page, 'Tatkal');
    await expect(
      page.getByText('Not counting EC, which did not load. Retrying soon.'),
    ).toBeVisible();
    await button(page, 'Next six days').click();
    await expect(page.getByText('Some fares did not load. Retrying soon.')).toBeVisible();

    await clock.forward(MINUTE_MS);
    await expect(cells(page).first()).toHaveAccessibleName(/₹1,160$/);
    await expect(page.getByText(/did not load|Fare not known/)).toHaveCount(0);
  });

  test('dates for which no call is left say so, and load by themselves', async ({
    page,
    clock,
  }) => {
    await page.goto(link());
    await expect(cells(page)).toHaveCount(36);
    await page.goto(link({ date: '2025-10-22' }));
    await expect(page.getByText('Too many checks just now')).toBeVisible();
    await expect(button(page, 'Retry')).toBeVisible();

    await clock.forward(MINUTE_MS);
    await expect(cells(page)).toHaveCount(36);
  });
});

test('a class that keeps failing is tried five more times, and then left to Retry', async ({
  page,
  clock,
  railway,
}) => {
  let replies = 0;
  page.on('response', (reply) => (replies += Number(reply.url().includes('/availability'))));
  railway.answer = ({ classCode }) => classCode === '3A' && BROKEN;
  await page.goto(link());
  await expect(cells(page)).toHaveCount(30);

  const note = page.getByText('Not counting 3A');
  await expect(async () => {
    await clock.forward(7 * SECOND_MS);
    expect(await note.textContent()).toBe('Not counting 3A, which did not load.');
  }).toPass({ intervals: [100] });
  await expect.poll(() => replies).toBe(1 + 5);
  await clock.forward(2 * MINUTE_MS);
  railway.answer = () => undefined;
  await button(page, 'Retry Third AC').click();
  await expect(cells(page)).toHaveCount(36);
  expect(replies).toBe(1 + 5 + 1);
});

test('fares that the railway refuses are unknown, and promise no other try', async ({
  page,
  railway,
}) => {
  railway.answer = ({ kind }) => kind === 'fare' && NO_DATA;
  await page.goto(link());
  await expect(page.getByText('Fare not known')).toHaveCount(6);
  await expect(page.getByText(/Retrying|Cheapest/)).toHaveCount(0);
});

test.describe('just before Tatkal opens', () => {
  test.use({ startsAt: '2025-10-07T09:59:20+05:30' });

  test('the grid says when, and every class loads by itself then', async ({ page, clock }) => {
    await page.goto(link({ quota: 'TQ' }));
    await expect(page.getByText('Tatkal opens at 10:00 on Tue 7 Oct')).toBeVisible();
    await expect(button(page, '1A First AC, Wed 8 Oct, NO TATKAL')).toBeVisible();

    await clock.forward(Date.parse('2025-10-07T10:00:07+05:30') - clock.now());
    await expect(button(page, '3A Third AC, Wed 8 Oct, AVAILABLE-16, ₹2,545')).toBeVisible();
    await expect(cells(page)).toHaveCount(36);
    await expect(cells(page).first()).toHaveAccessibleName(/Tatkal opens at 11:00 on Tue 7 Oct/);
  });
});

test.describe('just before midnight', () => {
  test.use({ startsAt: '2025-10-07T23:58:00+05:30' });

  test('a grid that starts today moves on with the day', async ({ page, clock }) => {
    await page.goto(link({ date: '2025-10-07' }));
    await expect(cells(page).first()).toHaveAccessibleName(/Tue 7 Oct/);
    await clock.forward(3 * MINUTE_MS);
    await expect(cells(page).first()).toHaveAccessibleName(/Wed 8 Oct/);
  });
});
