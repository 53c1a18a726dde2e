import { wordingFor } from '@/src/wording/wording';
import { test as base, expect } from './alarmFixtures';
import { doubleTextSize, textsOffScreen } from './largeText';

export { expect };

const LOOKS = {
  'light English': { colorScheme: 'light', language: 'en' },
  'dark Hindi': { colorScheme: 'dark', language: 'hi', settings: { language: 'hi' } },
  '200% text': { colorScheme: 'light', language: 'en', hasLargeText: true },
};

const inEveryLook = Boolean(process.env.EVERY_LOOK);

export const test = base.extend({
  language: ['en', { option: true }],
  hasLargeText: [false, { option: true }],

  wording: ({ language }, provide) => provide(wordingFor({ language, clock24: true })),

  /** Finds things by the keys of their texts, so that a journey runs in any language. */
  traveller: async ({ page, wording: { t }, hasLargeText }, provide, testInfo) => {
    if (hasLargeText) await doubleTextSize(page);
    const shown = (testId) => page.getByTestId(testId).filter({ visible: true });
    const named = (role) => (key, values) =>
      page.getByRole(role, { name: t(key, values), exact: true });
    let stepCount = 0;

    await provide({
      shown,
      tap: (key, values) => named('button')(key, values).click(),
      choose: (key) => named('radio')(key).click(),
      openTab: (key) => page.getByRole('tab', { name: t(key) }).click(),
      type: (key, text) => page.getByRole('textbox', { name: t(key) }).fill(text),
      reads: (key, values) =>
        expect(page.getByText(t(key, values)).filter({ visible: true }).first()).toBeVisible(),
      /** Ends with every text within the screen's width. */
      step: (title, steps) =>
        base.step(title, async () => {
          await steps();
          await expect.poll(() => textsOffScreen(page)).toEqual([]);
          if (inEveryLook)
            await page.screenshot({ path: testInfo.outputPath(`${++stepCount}.png`) });
        }),
    });
  },
});

/** Runs in one look. With `EVERY_LOOK=1` it runs in all, and leaves a picture of each step. */
export function journey(title, { look, ...options }, steps) {
  for (const name of inEveryLook ? Object.keys(LOOKS) : [look]) {
    test.describe(name, () => {
      test.use({ ...LOOKS[name], ...options, reducedMotion: 'reduce' });
      test.slow();
      test(title, steps);
    });
  }
}
