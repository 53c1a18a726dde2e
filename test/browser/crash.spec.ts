import { expect, test } from './alarmFixtures';

test.use({ expectedComplaint: /A broken screen/ });

test('a crash in one screen shows a way back and leaves the alarm running', async ({
  page,
  alarm,
}) => {
  await alarm.arm();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await page.evaluate(() => {
    const create = document.createElement.bind(document);
    document.createElement = (tag) => {
      if (tag === 'input' || tag === 'textarea') throw new Error('A broken screen');
      return create(tag);
    };
  });

  await alarm.tap('PNR');
  await expect(page.getByText('This screen stopped working')).toBeVisible();

  await alarm.moveTo(4.8);
  await alarm.expectSound();
  await alarm.tap('Dismiss');

  await alarm.tap('Go to Home');
  await expect(page.getByTestId('tile')).toHaveCount(7);
  await expect(page.getByText('This screen stopped working')).toHaveCount(0);
});
