import { expect } from '@playwright/test';
import {
  expectText,
  fillField,
  getField,
  getScreen,
  openMenuItem,
  openTab,
  pressButton,
  startBusiness,
} from './support/app';
import { test } from './support/fixtures';
import { addCustomer, addPayment, openLedger } from './support/trading';

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ page }) => {
  await startBusiness(page);
  await addCustomer(page, 'Anchor Hotel', { owes: { amount: 5_000_000, daysOverdue: 3 } });
});

test('Quick pay shows the whole amount and QR code for someone who last paid by UPI', async ({ page }) => {
  await addPayment(page, { amount: 500, method: 'UPI / transfer' });
  await openMenuItem(page, 'Settings');
  await pressButton(page, /^Business details/);
  await fillField(page, 'UPI id', 'example@bank');
  await pressButton(page, 'Save');
  await expectText(page, 'Rounding');
  await openLedger(page, 'Anchor Hotel');
  await pressButton(page, 'Receive payment');

  await expect(getScreen(page).getByLabel('UPI QR code')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Amount received')).toBeInViewport({ ratio: 1 });
});

test('End of day shows totals in lakhs whole', async ({ page }) => {
  for (const place of ['Field', 'Office'] as const)
    await addPayment(page, { amount: 1_234_567.25, method: 'UPI / transfer', place });
  await openTab(page, 'Home');
  await pressButton(page, 'End of day');

  for (const text of ['Field ₹12,34,567.25 · Office ₹12,34,567.25', '₹24,69,134.50']) {
    await expect(getScreen(page).getByText(text).last()).toBeInViewport({ ratio: 1 });
  }
});
