import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { BROKEN, NO_DATA, scheduleData, success } from '../support/seatRailway';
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

test.describe('as Tatkal opens', () => {
  test.use({ startsAt: '2025-10-07T10:00:10+05:30' });

  for (const failing of [
    ['seats', 'fare'],
    ['schedule', 'seats', 'fare'],
  ]) {
    test(`a grid fills by itself after ${failing.join(', ')} fail for 10 s`, async ({
      page,
      clock,
      railway,
    }) => {
      railway.answer = ({ kind }) => failing.includes(kind) && BROKEN;
      await page.goto(link({ quota: 'TQ' }));
      await expect(page.getByText('These dates will load by themselves')).toBeVisible();
      const failsUntilMs = clock.now() + 10 * SECOND_MS;
      railway.answer = ({ kind }) => clock.now() < failsUntilMs && failing.includes(kind) && BROKEN;

      await expect(async () => {
        await clock.forward(5 * SECOND_MS);
        await expect(cells(page)).toHaveCount(36, { timeout: 600 });
      }).toPass({ intervals: [0] });
      await expect(button(page, '3A Third AC, Wed 8 Oct, AVAILABLE-16, ₹2,545')).toBeVisible();
    });
  }
});

test.describe('just before midnight', () => {
  test.use({ startsAt: '2025-10-07T23:35:00+05:30' });

  test('the 23:40 is seen to leave, and five dates stay while no new grid can be had', async ({
    page,
    clock,
    railway,
  }) => {
    const { train, route } = scheduleData('16002');
    const lateStart = { train, route: [{ ...route[0], departure: '23:40' }, ...route.slice(2)] };
    railway.answer = ({ kind }) => kind === 'schedule' && success(lateStart);
    await page.goto(link({ train: '16002', date: '2025-10-07', quota: 'TQ' }));
    await expect(cells(page).first()).toHaveAccessibleName(/Tue 7 Oct, AVAILABLE/);
    await cells(page).first().click();

    await clock.forward(15 * MINUTE_MS);
    await expect(page.getByRole('dialog')).toContainText('Its departure time has passed.');
    await button(page, 'Close').click();

    await page.route('**/availability?*', (request) => request.abort());
    await clock.forward(11 * MINUTE_MS);
    await expect(cells(page).first()).toHaveAccessibleName(/Wed 8 Oct, AVAILABLE/);
    await expect(cells(page)).toHaveCount(2 * 5);
    await expect(page.getByText(/^Not refreshed — showing data from 7 Oct, 23:3/)).toBeVisible();

    await page.unrouteAll();
    await expect(async () => {
      await clock.forward(25 * SECOND_MS);
      await expect(cells(page)).toHaveCount(2 * 6, { timeout: 1000 });
    }).toPass();
  });
});
