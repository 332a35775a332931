import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Locator, type Page, test } from '@playwright/test';

const SAMPLE_BOOKS_TIMEOUT_MS = 150_000;

type Name = string | RegExp;

/** The top sheet if one is open, and otherwise the visible screen. */
export function getScreen(page: Page): Locator {
  return page.getByTestId('screen').filter({ visible: true }).or(page.getByRole('dialog')).last();
}

export function getButton(page: Page, name: Name) {
  return getScreen(page).getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return getScreen(page).getByRole('textbox', { name, exact: true });
}

export async function pressButton(page: Page, name: Name) {
  await getButton(page, name).click();
}

export async function selectChip(page: Page, name: Name) {
  await getScreen(page).getByRole('radio', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await getField(page, name).fill(text);
}

export async function expectText(page: Page, text: Name) {
  await expect(getScreen(page)).toContainText(text, { useInnerText: true });
}

/** Leaves any pushed screens, then opens the tab. */
export async function openTab(page: Page, name: string) {
  const tab = page.getByRole('tab', { name });
  await expect(async () => {
    if (!(await tab.isVisible())) await getButton(page, 'Back').click({ timeout: 2000 });
    expect(await tab.isVisible()).toBe(true);
  }).toPass({ intervals: [50], timeout: 30_000 });
  await tab.click();
}

export async function openMenuItem(page: Page, title: string) {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Works on a narrow window too, where the controls are collapsed. */
export async function pressDevControl(page: Page, name: string) {
  await page.locator('#dev-controls').getByText(name, { exact: true }).dispatchEvent('click');
}

/** Opens the app on a new phone and completes onboarding. */
export async function startBusiness(page: Page, name = 'Harbour Fresh Fish') {
  await page.goto('/');
  await fillField(page, 'Business name', name);
  await fillField(page, 'Phone', '9000012345');
  await pressButton(page, 'Start');
  await expectText(page, 'Total outstanding');
}

/** Loads the sample books through the dev controls, and writes the browser's storage to `statePath`. */
async function saveSampleBooksState(page: Page, statePath: string) {
  await page.goto('/');
  await pressDevControl(page, 'Load sample books');
  await expect(page.getByText('Total outstanding')).toBeVisible({ timeout: SAMPLE_BOOKS_TIMEOUT_MS });
  // Leaving the app closes the database files.
  await page.goto('about:blank');
  // Another worker may read statePath at any moment, so the file appears through an atomic rename.
  const temporaryPath = `${statePath}.${process.pid}`;
  await page.context().storageState({ path: temporaryPath, opfs: true, indexedDB: true });
  renameSync(temporaryPath, statePath);
}

/** Opens the app on a copy of the sample books. Their dates depend on the clock, so each date has its own copy. */
export async function startWithSampleBooks(page: Page) {
  const date = await page.evaluate(() => new Date().toDateString());
  const statePath = join(test.info().project.outputDir, `sample-books ${date}.json`);
  const isFirstCaller = mkdirSync(`${statePath}.lock`, { recursive: true }) !== undefined;
  // A retry does not wait for the first caller, which may be the test that failed.
  if (isFirstCaller || test.info().retry > 0) await saveSampleBooksState(page, statePath);
  else {
    await expect.poll(() => existsSync(statePath), { timeout: SAMPLE_BOOKS_TIMEOUT_MS }).toBe(true);
    await page.context().setStorageState(statePath);
  }
  await page.goto('/');
  await expect(page.getByText('Total outstanding')).toBeVisible();
}
