import { test as base, type BrowserContext, expect } from '@playwright/test';

/**
 * Runs in a new context. Use it for a lasting change, such as a fixed clock or an init script, and for a PDF preview, in
 * whose sandboxed frame a profile on disk sometimes logs a blocked script.
 */
export const isolatedTest = base.extend<{ consoleErrors: string[]; failureText: void }>({
  // Prints what the page shows after a failure, because a CI log has no screenshot.
  failureText: [
    async ({ page }, runTest, testInfo) => {
      await runTest();
      if (testInfo.status === testInfo.expectedStatus || page.isClosed()) return;
      await testInfo.attach('Page text', { body: await page.locator('#root').innerText() });
    },
    { auto: true },
  ],
  // Fails a test that logs a console error or throws an uncaught exception.
  consoleErrors: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(String(error)));
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

/**
 * Runs in its worker's one tab, with all storage erased. A new tab would compile the app and SQLite again, which costs
 * more than most journeys.
 */
export const test = isolatedTest.extend<object, { workerContext: BrowserContext }>({
  workerContext: [
    async ({ playwright, launchOptions, headless }, runWorker, { project }) => {
      const { baseURL, timezoneId, actionTimeout } = project.use;
      // Only a profile on disk has a code cache. The empty path stands for a temporary one.
      const context = await playwright.chromium.launchPersistentContext('', {
        ...launchOptions,
        headless,
        baseURL,
        timezoneId,
      });
      context.setDefaultTimeout(actionTimeout);
      await runWorker(context);
      await context.close();
    },
    { scope: 'worker' },
  ],
  context: ({ workerContext }, runTest) => runTest(workerContext),
  async page({ context, baseURL, viewport, colorScheme }, runTest) {
    const [page] = context.pages();
    const session = await context.newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', {
      origin: baseURL,
      storageTypes: 'all',
    });
    await session.detach();
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await runTest(page);
    page.removeAllListeners('console').removeAllListeners('pageerror');
    for (const otherPage of context.pages().slice(1)) await otherPage.close();
    await page.goto('about:blank');
  },
});
