import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './alarmFixtures';
import { visitEveryScreen } from './everyScreen';
import { doubleTextSize, textsOffScreen } from './largeText';

test.slow();

const LOOKS = {
  'light, in English': { colorScheme: 'light', settings: { language: 'en' } },
  'dark, in Hindi': { colorScheme: 'dark', settings: { language: 'hi', clock24: false } },
};

for (const [look, options] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use({ ...options, reducedMotion: 'reduce' });

    test('axe finds no serious fault on any screen', async ({ page, alarm }) => {
      await visitEveryScreen({ page, alarm }, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
        expect.soft(serious, screen).toEqual([]);
      });
    });

    test('no text leaves a 320 px screen at twice its size', async ({ page, alarm }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await doubleTextSize(page);
      await visitEveryScreen({ page, alarm }, async (screen) => {
        expect.soft(await textsOffScreen(page), screen).toEqual([]);
      });
    });
  });
}
