import { expect } from '@playwright/test';
import { formatShortDate } from '../../src/text/format-date';
import { t } from '../support/translator';
import {
  expectText,
  fillField,
  getButton,
  getField,
  getScreen,
  openMenuItem,
  openTab,
  pressButton,
  selectChip,
  startBusiness,
} from './support/app';
import { test } from './support/fixtures';
import { addCustomer, addPayment, addSale, chooseFish, getRelativeDate, getRow } from './support/trading';

test.beforeEach(({ page }) => startBusiness(page));

test('acceptance 1: a sale of 3 × 333 rounds to 1,000 and is due in 7 days', async ({ page }) => {
  await openMenuItem(page, 'Settings');
  await selectChip(page, 'Nearest 10');
  await addCustomer(page, 'Anchor Hotel', { creditDays: 7 });
  await pressButton(page, 'New sale');
  await chooseFish(page, 'Prawns');
  await fillField(page, 'Quantity', '3');
  await fillField(page, 'Rate', '333');

  await expectText(page, /Round off\s+\+₹1/);
  await expectText(page, `due ${formatShortDate(t, getRelativeDate(7), getRelativeDate(0))}`);
  await pressButton(page, 'Save sale');
  await expect(getRow(page, 'Bill 1')).toContainText('₹1,000');
});

test('acceptance 2: a sale of 10 days ago on 7 days of credit is 3 days overdue', async ({ page }) => {
  await addCustomer(page, 'Anchor Hotel', { creditDays: 7 });
  await addSale(page, { rate: 500, daysAgo: 10 });
  await openTab(page, 'Collect');

  await expect(getRow(page, 'Anchor Hotel').getByText('3 days', { exact: true })).toBeVisible();
});

test('acceptance 3: a payment of 700 pays the older sale and leaves 300 on the newer', async ({ page }) => {
  await addCustomer(page, 'Anchor Hotel');
  await addSale(page, { rate: 500, daysAgo: 1 });
  await addSale(page, { rate: 500 });
  await addPayment(page, { amount: 700 });

  await expect(getRow(page, 'Bill 1')).toContainText('Paid');
  await expect(getRow(page, 'Bill 2')).toContainText('₹300 left');
  await expectText(page, /Owes\s+₹300/);
});

test('sales and payments survive a reload', async ({ page }) => {
  await addCustomer(page, 'Anchor Hotel');
  await addSale(page, { rate: 500 });
  await addPayment(page, { amount: 200 });
  await page.reload();

  await expectText(page, /Total outstanding\s+₹300/);
});

test('an error scrolls into view on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await addCustomer(page, 'Anchor Hotel');
  await pressButton(page, 'New sale');
  await pressButton(page, 'More for this bill');
  await pressButton(page, 'Discount');
  await pressButton(page, 'Paid now');
  await selectChip(page, 'UPI / transfer');
  await pressButton(page, 'Save sale');
  await expect(getScreen(page).getByText('Choose a fish and type its quantity.')).toBeInViewport();
});

test('with three lines and two warnings at 360 × 640, the fish, the field, the total and the actions stay in view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await addCustomer(page, 'Anchor Hotel');
  for (const fish of ['Sardine', 'Sardine', 'Sardine']) await addSale(page, { fish, rate: 100 });
  await pressButton(page, 'New sale');
  await pressButton(page, 'Paid now');
  await fillField(page, 'Paid now', '20000');
  await pressButton(page, 'Back to the fish');
  for (const quantity of ['1', '2', '90']) {
    await selectChip(page, 'Sardine');
    await fillField(page, 'Quantity', quantity);
  }

  const parts = [
    getScreen(page).getByText(/Check the quantity.* ₹10,400 stays as an advance/),
    getScreen(page).getByRole('radio', { name: 'Sardine' }),
    getField(page, 'Quantity'),
    getButton(page, /^₹9,300 3 lines/),
    getButton(page, /paid in cash/),
    getButton(page, 'Save sale'),
  ];
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
});
