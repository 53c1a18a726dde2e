import { expect, test } from './fixtures';

test.use({ world: 'provider' });

const notice = (page) => page.getByTestId('timetable-notice');
const stopAt = (page, name) => page.getByTestId('schedule-stop').filter({ hasText: name });

test.describe('with the app saved', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the provider’s times replace the timetable’s in place, and stay offline', async ({
    page,
    context,
    provider,
  }) => {
    const release = provider.hang(/trains\/12951($|\?)/);
    await page.goto('/schedule/12951?date=2027-01-10');
    await expect(notice(page)).toHaveText('By timetable of August 2026');
    await expect(stopAt(page, 'Surat')).toContainText('19:4');
    const place = await stopAt(page, 'Mumbai Central').boundingBox();

    release();
    await expect(stopAt(page, 'Surat')).toContainText('19:54');
    await expect(notice(page)).toBeHidden();
    expect((await stopAt(page, 'Mumbai Central').boundingBox()).y).toBeCloseTo(place.y, 0);

    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await expect(stopAt(page, 'Surat')).toContainText('19:54');
    await expect(page.getByText(/^Offline — showing data from/)).toBeVisible();

    await page.goto('/schedule/12658');
    await expect(notice(page)).toHaveText('Offline — by timetable of August 2026');
    await page.goto('/schedule/91001');
    await expect(page.getByText('Connect to load')).toBeVisible();
  });
});

test('when the provider fails, the timetable stays under the Retry toast', async ({
  page,
  provider,
}) => {
  provider.answer(/./, '<html>Bad gateway</html>', 502);
  const rowsByLink = {
    '/schedule/12658': 'schedule-stop',
    '/live/12658': 'timeline',
    '/trains?from=SBC&to=MAS&date=2027-01-08': 'train',
    '/board/NDLS': 'board-row',
  };
  for (const [link, row] of Object.entries(rowsByLink)) {
    await page.goto(link);
    await expect(page.getByTestId('toast')).toContainText('Retry');
    await expect(page.getByTestId(row).first()).toBeVisible();
    await expect(notice(page)).toBeVisible();
  }
});

test('a Mumbai local that the timetable lacks is asked of the provider', async ({
  page,
  provider,
}) => {
  await page.goto('/schedule/91001');
  await expect(page.getByText('The railway’s data has nothing for this search.')).toBeVisible();
  expect(provider.calls.join()).toContain('/trains/91001');
});

test.describe('with no key', () => {
  test.use({ world: 'timetable' });

  test('a Mumbai local is not found, and the timetable takes the blame', async ({ page }) => {
    for (const link of ['/schedule/91001', '/live/91001']) {
      await page.goto(link);
      await expect(page.getByText('Not found')).toBeVisible();
      await expect(page.getByText(/isn’t in the timetable of August 2026/)).toBeVisible();
      await expect(page.getByText(/Check what you typed/)).toBeHidden();
    }
  });
});
