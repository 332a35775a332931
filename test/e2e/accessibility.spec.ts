import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { expectText, pressDevControl, startWithSampleBooks } from './support/app';
import { test } from './support/fixtures';
import { expectTextFromCatalog } from './support/pseudo-language';
import { TOURS } from './support/tours';

const EMPTY_SCRIPT = ';';

async function expectNoAxeViolation(page: Page, screenName: string) {
  // By default each analysis evaluates axe's source again, and opens a second page to merge the results of frames.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? EMPTY_SCRIPT : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude('#dev-controls')
    // Scrolling by keyboard focus exists only in a browser.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const descriptions = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(descriptions, `Axe violations on ${screenName}`).toEqual([]);
}

async function saveScreenshot(page: Page, name: string) {
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `test-results/screens/${name}.png` });
}

/** Yields the name of each screen of the tour once it has loaded. */
async function* visitScreens(page: Page, tourName: string) {
  for (const [screenName, loadedText, ...actions] of TOURS[tourName]) {
    for (const runAction of actions) await runAction(page);
    await expectText(page, loadedText);
    yield screenName;
  }
}

test.beforeEach(async ({ page }) => {
  test.slow();
  await startWithSampleBooks(page);
});

test.describe('light', () => {
  for (const tourName of Object.keys(TOURS)) {
    test(`the ${tourName} screens pass axe and the pseudo-language`, async ({ page }) => {
      for await (const screenName of visitScreens(page, tourName)) {
        await expectNoAxeViolation(page, screenName);
        await saveScreenshot(page, `light/${screenName}`);
        await expectTextFromCatalog(page, screenName);
      }
    });
  }
});

test.describe('dark-small-large-text', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  for (const tourName of Object.keys(TOURS)) {
    test(`the ${tourName} screens pass axe`, async ({ page }) => {
      await pressDevControl(page, 'Large text');
      for await (const screenName of visitScreens(page, tourName)) {
        await expectNoAxeViolation(page, screenName);
        await saveScreenshot(page, `dark-small-large-text/${screenName}`);
      }
    });
  }
});
