import AxeBuilder from '@axe-core/playwright';
import { wireLive, wireSchedule } from '../live/wireTrain';
import { expect, test } from './fixtures';

const stops = (page) => page.getByTestId('schedule-stop');

test('with no train it asks for one, and refuses four digits', async ({ page, provider }) => {
  await page.goto('/schedule');
  const field = page.getByRole('textbox', { name: 'Train number or name' });
  await field.fill('1295');
  await page.getByRole('button', { name: 'Show schedule' }).click();
  await expect(page.getByRole('alert')).toHaveText('A train number has exactly 5 digits.');

  await field.fill('१२ ९५१');
  await page.getByRole('button', { name: 'Show schedule' }).click();
  await expect(page).toHaveURL('/schedule/12951?date=2027-01-07');
  await expect(stops(page)).toHaveCount(8);
  await expect(page.getByRole('radio', { name: 'Today Upcoming' })).toBeChecked();
  expect(provider.calls.join()).not.toContain('/live?date=2027-01-07');
});

test.describe('12432 running late', () => {
  const at = '2025-10-07T12:00:00+05:30';
  test.use({ startsAt: at, viewport: { width: 320, height: 740 } });

  test('every column fits, and a forecast is never called actual', async ({ page, provider }) => {
    provider.answer(/12432$/, { success: true, data: wireSchedule() });
    provider.answer(/12432\/live/, { success: true, data: wireLive({ at, lateMin: 12 }) });
    await page.goto('/schedule/12432');
    await expect(page.getByText('Actual times: run of Tue 7 Oct')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Runs Tue, Wed, Sun' })).toBeVisible();
    await expect(stops(page).nth(1)).toHaveText(
      'Kota Jn 10:45 10:55 Actual · 12 min late 10:57 11:07 KOTA · 458 km · Halt 10 min · PF 2',
      { useInnerText: true },
    );
    await expect(page.getByText('11:07')).toBeInViewport({ ratio: 1 });
    await expect(stops(page).nth(2)).toContainText('Expected · 12 min late 17:42 17:52', {
      useInnerText: true,
    });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });

  test('at the platform, the arrival is actual and the departure expected', async ({
    page,
    provider,
    clock,
  }) => {
    const standing = '2025-10-07T11:00:00+05:30';
    await clock.set(standing);
    provider.answer(/12432$/, { success: true, data: wireSchedule() });
    provider.answer(/12432\/live/, {
      success: true,
      data: wireLive({ at: standing, lateMin: 12 }),
    });
    await page.goto('/schedule/12432');
    await expect(stops(page).nth(1)).toContainText(/Actual.*10:57Expected.*11:07/);
  });
});

test('the timetable stands when the live call fails', async ({ page, provider }) => {
  provider.answer(/\/live/, 'Bad gateway', 502);
  await page.goto('/schedule/12627');
  await expect(page.getByText('Actual times couldn’t be loaded')).toBeVisible();
  await expect(stops(page).first()).toContainText('19:20');
  provider.restore();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(stops(page).first()).toContainText('Actual');
});

test('an untracked run is never on time', async ({ page }) => {
  await page.goto('/schedule/11058');
  await expect(page.getByText(/No live report for the run of/)).toBeVisible();
  await expect(page.getByText('On time')).toHaveCount(0);
});

test('a route of 156 halts mounts only those near the view, and scrolls to its end', async ({
  page,
}) => {
  await page.goto('/schedule/04543');
  await expect(page.getByText('156 stops')).toBeVisible();
  const terminus = stops(page).filter({ hasText: /\d\d:\d\d–/ });
  await expect(async () => {
    await page.getByTestId('answer-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(terminus).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect(page.getByText('Departs', { exact: true })).toBeInViewport();
  await expect.poll(() => stops(page).count()).toBeLessThan(80);
});
