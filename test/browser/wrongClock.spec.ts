import { expect, test } from './fixtures';

test('a phone a day behind shows the trains due now, says so, and follows when set right', async ({
  page,
  context,
  clock,
}) => {
  const trainNumbers = async () =>
    (await page.getByRole('main').last().innerText()).match(/\b\d{5}\b/g)?.slice(0, 2);
  await page.goto('/board/NDLS');
  await expect.poll(trainNumbers).toHaveLength(2);
  const due = await trainNumbers();
  await page.evaluate(() => localStorage.clear());

  await context.clock.setSystemTime(clock.now() - 24 * 3_600_000);
  await page.reload();
  await expect.poll(trainNumbers).toEqual(due);

  await page.route(/\/(v1|health)/, (request) => request.abort());
  await page.goto('/');
  await expect(page.getByText('Your phone’s clock is 24 h behind')).toBeVisible();
  await expect(page.getByText(/Thu 7 Jan, 13:1\d/)).toBeVisible();

  // Set while the app is closed, so that it cannot see the step.
  await page.goto('about:blank');
  await context.clock.setSystemTime(clock.now());
  await page.goto('/');
  await page.getByRole('button', { name: 'I’ve set it right' }).click();
  await expect(page.getByText('Your phone’s clock')).toBeHidden();
});
