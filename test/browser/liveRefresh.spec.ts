import { expect, test } from '../live/livePage';

const FAULTS = {
  hangs: (provider) => provider.hang(/\/live/),
  fails: (provider) =>
    provider.answer(/\/live/, { success: false, error: { code: 'DB_ERROR' } }, 500),
  'sends HTML': (provider) => provider.answer(/\/live/, '<html>Just a moment…</html>'),
};

for (const [fault, cause] of Object.entries(FAULTS)) {
  test(`a provider that ${fault} gives the toast and keeps the last result`, async ({
    live,
    page,
    provider,
  }) => {
    await live.open({ lateMin: 12 });
    cause(provider);
    await live.nextPoll();
    await expect(page.getByTestId('toast')).toBeVisible();
    await expect(live.header).toContainText('12 min late');
    await expect(live.notice('Not refreshed — showing data from 13:10')).toBeVisible();

    live.report({ lateMin: 20 });
    await live.button('Retry').click();
    await expect(live.header).toContainText('20 min late');
    await expect(page.getByTestId('toast')).toBeHidden();
  });
}

test('offline shows the saved copy or the timetable, and reconnecting refreshes', async ({
  live,
  page,
  context,
}) => {
  await live.open({ lateMin: 12 });
  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await context.setOffline(true);
  await page.unrouteAll();
  await expect(live.notice('Offline — showing data from 13:10')).toBeVisible();
  await expect(live.header).toContainText('12 min late');

  await live.day('Day before').click();
  await expect(live.header).toContainText('By timetableNo live report');
  await live.day('Yesterday').click();
  await expect(live.notice('Does not run on this day')).toContainText('Runs Tue, Wed, Sun');

  await live.day('Today').click();
  live.report({ lateMin: 20 });
  await live.nextPoll();
  await context.setOffline(false);
  await expect(live.header).toContainText('20 min late');
});

function countPolls(page) {
  let count = 0;
  page.on('request', (request) => (count += Number(/\/v1\/.*\/live/.test(request.url()))));
  return async () => {
    // A request of the test's own, which is answered after any that the app has started.
    await page.evaluate(() => fetch('/health'));
    return count;
  };
}

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, value);

test('polling stops in the background and catches up on return', async ({ live, page }) => {
  await live.open();
  const polls = countPolls(page);
  await setVisibility(page, 'hidden');
  live.report({ lateMin: 20 });
  await live.nextPoll();
  await live.nextPoll();
  expect(await polls()).toBe(0);
  await setVisibility(page, 'visible');
  await expect(live.header).toContainText('20 min late');
});

test('polling stops when the run has ended, and Refresh still asks', async ({
  live,
  page,
  clock,
}) => {
  await clock.set('2025-10-09T01:49+05:30');
  await live.open();
  live.report({ at: '2025-10-09T01:50+05:30' });
  await live.nextPoll();
  await expect(live.header).toContainText('Arrived at Thiruvananthapuram Central');
  const polls = countPolls(page);
  await live.nextPoll();
  await live.nextPoll();
  expect(await polls()).toBe(0);
  await live.button(/^Refresh/).click();
  await expect.poll(polls).toBe(1);
});

test('hours from the traveller’s station, a refresh accepts an older copy', async ({
  live,
  page,
}) => {
  async function nextMaxAge(lateMin) {
    live.report({ lateMin });
    const refresh = page.waitForRequest(/\/live\?.*auto=1/);
    await live.nextPoll();
    return new URL((await refresh).url()).searchParams.get('maxAge');
  }
  await live.open();
  expect(await nextMaxAge(5)).toBeNull();
  await expect(live.header).toContainText('5 min late');
  await live.stop('PNVL').click();
  await page.getByRole('switch', { name: 'My stop' }).click();
  await expect(live.header).toContainText('My stop');
  expect(await nextMaxAge(6)).toBe('300');
});

test('a refresh does not move what is being read', async ({ live, page, clock, provider }) => {
  await clock.set('2025-10-07T23:54+05:30');
  await page.setViewportSize({ width: 360, height: 520 });
  await live.open();
  await live.stop('MAO').evaluate((row) => row.scrollIntoView());
  await expect(live.header).not.toBeInViewport();
  const { y } = await live.stop('ERS').boundingBox();

  for (const [change, sign] of [
    [() => live.report({ at: '2025-10-07T23:56+05:30' }), 'At Panvel'],
    [() => live.report({ at: '2025-10-08T00:10+05:30' }), 'Left Panvel'],
    [() => FAULTS.fails(provider), 'Not refreshed'],
  ]) {
    change();
    await live.nextPoll();
    await expect(page.getByText(sign)).toBeAttached();
    expect((await live.stop('ERS').boundingBox()).y).toBeCloseTo(y, 0);
  }
});

test('a slow reply never overwrites a newer query', async ({ live, page, provider }) => {
  await live.open({ lateMin: 12 });
  const release = provider.hang(/date=2025-10-05/);
  await live.day('Day before').click();
  await expect(live.header).toContainText('By timetableLooking for a report');
  await live.day('Today').click();
  const slowReply = page.waitForResponse(/date=2025-10-05/);
  release();
  await (await slowReply).finished();
  await expect(live.header).toContainText(/12 min late.*Vadodara Jn/);
  await expect(live.day('Today')).toBeChecked();
});
