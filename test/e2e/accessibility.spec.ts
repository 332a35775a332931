import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { expectText, pressDevControl, startWithSampleBooks, test } from './support/app';
import { TOURS } from './support/tours';

const APPEARANCES = {
  light: { colorScheme: 'light', viewport: { width: 360, height: 740 }, hasLargeText: false },
  'dark-small-large-text': { colorScheme: 'dark', viewport: { width: 320, height: 568 }, hasLargeText: true },
} as const;

for (const [appearanceName, { hasLargeText, ...options }] of Object.entries(APPEARANCES)) {
  test.describe(appearanceName, () => {
    test.use(options);

    for (const [tourName, steps] of Object.entries(TOURS)) {
      test(`axe finds no violation on the ${tourName} screens`, async ({ page }) => {
        test.slow();
        await startWithSampleBooks(page);
        if (hasLargeText) await pressDevControl(page, 'Large text');

        for (const [screenName, loadedText, ...actions] of steps) {
          for (const runAction of actions) await runAction(page);
          await expectText(page, loadedText);
          // Scrolling by keyboard focus exists only in a browser.
          const axe = new AxeBuilder({ page }).exclude('#dev-controls').disableRules('scrollable-region-focusable');
          const { violations } = await axe.analyze();
          await page.screenshot({ path: `test-results/screens/${appearanceName}/${screenName}.png` });
          const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
          expect.soft(found, screenName).toEqual([]);
        }
      });
    }
  });
}
