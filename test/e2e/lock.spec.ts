import { expect, type Page } from '@playwright/test';
import {
  expectText,
  fillField,
  getButton,
  getField,
  openMenuItem,
  pressButton,
  pressDevControl,
  startBusiness,
} from './support/app';
import { isolatedTest, test } from './support/fixtures';
import { addCustomer, addSale, openLedger } from './support/trading';

const PIN = '0123';

async function enterPin(page: Page, pin: string) {
  for (const digit of pin) await pressButton(page, digit);
}

async function setPin(page: Page) {
  await openMenuItem(page, 'Settings');
  await pressButton(page, /^Lock/);
  await pressButton(page, 'Set a PIN');
  for (const instruction of ['Choose a PIN', 'Enter the same PIN again']) {
    await expectText(page, instruction);
    await enterPin(page, PIN);
    await pressButton(page, 'Continue');
  }
  await page.getByRole('checkbox', { name: 'I have written it down' }).click();
  await pressButton(page, 'Save PIN');
  await expectText(page, 'The lock is on');
}

async function showCustomer(page: Page, name: string) {
  await openLedger(page, name);
  await pressButton(page, 'Show to customer');
  await expect(getButton(page, 'Leave customer view')).toBeVisible();
}

/** Collects the text of every state of the DOM, hidden elements included, from the next page load onwards. */
async function recordRenderedText(page: Page) {
  const snapshots: string[] = [];
  await page.exposeFunction('recordSnapshot', (text: string) => snapshots.push(text));
  await page.addInitScript(() => {
    const observer = new MutationObserver(() => window.recordSnapshot(document.getElementById('root')?.textContent));
    observer.observe(document, { subtree: true, childList: true, characterData: true });
  });
  return () => snapshots.join('\n');
}

test('acceptance 11: back in show-to-customer mode asks for the PIN and shows nobody else', async ({ page }) => {
  await startBusiness(page);
  await setPin(page);
  await addCustomer(page, 'Neela Fish Stall');
  await addSale(page, { rate: 500 });
  await addCustomer(page, 'Rupa Cold Store');
  await addSale(page, { rate: 500 });
  await showCustomer(page, 'Neela Fish Stall');
  expect(await page.content()).not.toContain('Rupa');

  await pressDevControl(page, 'Press system back');
  await expectText(page, 'Enter your PIN');
  expect(await page.content()).not.toContain('Rupa');

  const getRenderedText = await recordRenderedText(page);
  await page.reload();
  await expectText(page, 'Enter your PIN');
  await page.goBack();
  await page.goForward();
  await enterPin(page, PIN);
  await expectText(page, 'Neela Fish Stall');
  await expect.poll(getRenderedText).toContain('Neela');
  expect(getRenderedText()).not.toContain('Rupa');

  await pressButton(page, 'Leave customer view');
  await enterPin(page, PIN);
  await expectText(page, 'Receive payment');
});

test('without a lock, show-to-customer mode survives a reload and ends with a long press', async ({ page }) => {
  await startBusiness(page);
  await addCustomer(page, 'Neela Fish Stall');
  await showCustomer(page, 'Neela Fish Stall');
  await expectText(page, 'No bills or payments yet.');
  await page.reload();

  await pressButton(page, 'Leave customer view');
  await expectText(page, 'press and hold');
  await getButton(page, 'Leave customer view').hover();
  await page.mouse.down();
  await expectText(page, 'Receive payment');
});

isolatedTest('a locked launch never renders the books', async ({ page }) => {
  await startBusiness(page);
  await setPin(page);
  const getRenderedText = await recordRenderedText(page);
  await page.reload();

  await expect.poll(getRenderedText).toContain('Fish Ledger is locked');
  expect(getRenderedText()).not.toMatch(/Harbour|New sale|₹/);
});

test('an unsaved sale is unreachable while locked, and intact afterwards', async ({ page }) => {
  await startBusiness(page);
  await setPin(page);
  await addCustomer(page, 'Neela Fish Stall');
  await pressButton(page, 'New sale');
  await fillField(page, 'Quantity', '12.5');
  await pressDevControl(page, 'Background for 60 s');
  await expectText(page, 'Fish Ledger is locked');

  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Neela|Quantity/);
  const quantityInput = page.locator('input[aria-label="Quantity"]');
  await quantityInput.focus();
  await expect(quantityInput).not.toBeFocused();

  await page.keyboard.type(PIN);
  await expect(getField(page, 'Quantity')).toHaveValue('12.5');
});

test('the lockout survives a later clock and a reload', async ({ page }) => {
  await startBusiness(page);
  await setPin(page);
  await pressDevControl(page, 'Background for 60 s');
  for (let attempt = 0; attempt < 5; attempt++) await enterPin(page, '9999');
  await expectText(page, 'Too many wrong tries');
  await pressDevControl(page, '+1 day');
  await page.reload();

  await expectText(page, 'Too many wrong tries');
  await expect(getButton(page, '0')).toBeDisabled();
});

test('a refused fingerprint can be tried again', async ({ page }) => {
  await startBusiness(page);
  await setPin(page);
  await page.getByRole('switch', { name: 'Unlock with fingerprint' }).click();
  await enterPin(page, PIN);
  await expect(page.getByRole('switch')).toBeChecked();
  await pressDevControl(page, 'Fingerprint is refused');
  await page.reload();
  await pressButton(page, 'Use fingerprint');
  await expectText(page, 'Enter your PIN');

  await pressDevControl(page, 'Fingerprint matches');
  await pressButton(page, 'Use fingerprint');
  await expectText(page, 'Total outstanding');
});
