import { istInstant } from '@/src/domain/time';
import { expect, test as base } from '../browser/fixtures';
import { wireLive, wireSchedule } from './wireTrain';

export { expect };

/** Live Status as a traveller uses it, and a provider that reports train 12432 as it is told to. */
export const test = base.extend({
  startsAt: '2025-10-07T13:10:00+05:30',

  live: async ({ page, provider, clock }, provide) => {
    const button = (name) => page.getByRole('button', { name, exact: true });
    const header = page.getByTestId('live-header');

    function report(options = {}) {
      const data = wireLive({ at: istInstant(clock.now()), ...options });
      provider.answer(new RegExp(`${data.trainNumber}/live.*date=${data.startDate}`), {
        success: true,
        data,
      });
    }

    provider.answer(/trains\/12432$/, { success: true, data: wireSchedule() });
    await provide({
      header,
      button,
      report,
      stop: (code) => page.getByTestId(`stop-${code}`),
      day: (name) => page.getByRole('radio', { name }),
      notice: (text) => page.getByRole('status').filter({ hasText: text }),
      async open(options) {
        report(options);
        await page.goto('/live/12432?date=2025-10-07');
        await expect(header).toHaveAttribute('aria-busy', 'false');
        await expect(page.getByText(/^12432 · .* → /)).toBeVisible();
      },
      /** To just past the next poll, which is also past the life of the proxy's copy. */
      nextPoll: () => clock.forward(65_000),
    });
  },
});
