import type { Page } from '@playwright/test';
import { addDays } from '../../../src/domain/date';
import { formatDate } from '../../../src/text/format-date';
import { t } from '../../support/translator';
import { expectText, fillField, getField, getScreen, openTab, pressButton, selectChip } from './app';

/** A date relative to today in the browser's time zone. */
export function getRelativeDate(dayOffset: number) {
  return addDays(new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' }), dayOffset);
}

/** Picks a date in the field named `label`, which must show a date of the current month. */
async function pickDate(page: Page, label: string, dayOffset: number) {
  const [today, date] = [getRelativeDate(0), getRelativeDate(dayOffset)];
  const getMonthIndex = (isoDate: string) => Number(isoDate.slice(0, 4)) * 12 + Number(isoDate.slice(5, 7));
  await pressButton(page, new RegExp(`^${label}: `));
  for (let step = 0; step < Math.abs(getMonthIndex(date) - getMonthIndex(today)); step++) {
    await pressButton(page, dayOffset < 0 ? 'Previous month' : 'Next month');
  }
  await selectChip(page, formatDate(t, date));
}

/** The first pressable row that has `text` as one of its lines, or as the first part of its label. */
export function getRow(page: Page, text: string) {
  return getScreen(page)
    .getByRole('button')
    .filter({ has: page.getByText(text, { exact: true }) })
    .or(getScreen(page).locator(`[aria-label^=${JSON.stringify(`${text} ·`)}]`))
    .first();
}

interface CustomerOptions {
  phone?: string;
  area?: string;
  creditDays?: number;
  /** An opening balance that has been due for `daysOverdue` days. */
  owes?: { amount: number; daysOverdue: number };
}

/** Ends on the new customer's ledger. */
export async function addCustomer(page: Page, name: string, options: CustomerOptions = {}) {
  const { phone = '', area = '', creditDays = 7, owes } = options;
  await openTab(page, 'Customers');
  await pressButton(page, 'New customer');
  await fillField(page, 'Name', name);
  await fillField(page, 'Phone', phone);
  await fillField(page, 'Area', area);
  await fillField(page, 'Credit days', String(creditDays));
  if (owes) {
    await pressButton(page, 'Opening balance');
    await fillField(page, 'Opening balance', String(owes.amount));
    await selectChip(page, 'Already due');
    await pickDate(page, 'Owing since', -owes.daysOverdue);
  }
  await pressButton(page, 'Save customer');
  await expectText(page, 'Receive payment');
}

export async function openLedger(page: Page, name: string) {
  await openTab(page, 'Customers');
  await fillField(page, 'Name, area or phone', name);
  await getRow(page, name).click();
  await expectText(page, 'Receive payment');
}

export async function chooseFish(page: Page, name: string) {
  await pressButton(page, 'Choose fish');
  await fillField(page, 'Fish name', name);
  await getField(page, 'Fish name').press('Enter');
}

/** Starts and ends on the customer's ledger. */
export async function addSale(page: Page, sale: { rate: number; quantity?: number; fish?: string; daysAgo?: number }) {
  const { rate, quantity = 1, fish = 'Sardine', daysAgo = 0 } = sale;
  await pressButton(page, 'New sale');
  if (daysAgo > 0) await pickDate(page, 'Date', -daysAgo);
  await chooseFish(page, fish);
  await fillField(page, 'Quantity', String(quantity));
  await fillField(page, 'Rate', String(rate));
  await pressButton(page, 'Save sale');
  await expectText(page, /Bill \S+ saved/);
}

interface PaymentOptions {
  amount: number;
  method?: 'Cash' | 'UPI / transfer' | 'Cheque';
  place?: 'Field' | 'Office';
  /** The cheque number or transfer reference. */
  reference?: string;
}

/** Starts and ends on the customer's ledger. */
export async function addPayment(page: Page, { amount, method = 'Cash', place = 'Field', reference }: PaymentOptions) {
  await pressButton(page, 'Receive payment');
  await fillField(page, 'Amount received', String(amount));
  await selectChip(page, method);
  await selectChip(page, place);
  if (reference !== undefined) await fillField(page, method === 'Cheque' ? 'Cheque number' : 'Reference', reference);
  await pressButton(page, 'Save payment');
  await expectText(page, /Receipt \S+ saved/);
}
