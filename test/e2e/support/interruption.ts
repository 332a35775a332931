import type { Page } from '@playwright/test';

/** The time between the last key and the end of the process, as when a call comes in. */
const INTERRUPTION_MS = 1000;

export async function interruptApp(page: Page) {
  await page.waitForTimeout(INTERRUPTION_MS);
  await page.reload();
}
