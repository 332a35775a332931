import { expect, type Page } from '@playwright/test';
import { expectText, fillField, openMenuItem, openTab, pressButton, selectChip, startBusiness } from './support/app';
import { test } from './support/fixtures';
import { addCustomer, addPayment, addSale, getRow, openLedger } from './support/trading';

const CUSTOMER_NAME = 'Anchor Hotel';

test.beforeEach(async ({ page }) => {
  await startBusiness(page);
  await addCustomer(page, CUSTOMER_NAME);
  await addSale(page, { rate: 500 });
});

async function expectBalance(page: Page, amount: string) {
  await openLedger(page, CUSTOMER_NAME);
  await expectText(page, new RegExp(`Owes\\s+${amount}\\s`));
}

async function expectEditAndVoidBlocked(page: Page, message: string) {
  for (const action of ['Edit', 'Void']) {
    await pressButton(page, action);
    await expectText(page, message);
    await pressButton(page, 'Close');
  }
}

test('acceptance 4: a bounced cheque reopens the sale, raises the balance and is audited', async ({ page }) => {
  await addPayment(page, { amount: 500, method: 'Cheque', reference: '004417' });
  await expectBalance(page, '₹0');
  await expect(getRow(page, 'Bill 1')).toContainText('Paid');

  await openMenuItem(page, 'Cheques');
  await pressButton(page, 'Mark bounced');
  await selectChip(page, 'Not enough funds');
  await pressButton(page, 'Mark bounced');
  await expectText(page, 'No cheques are pending.');

  await expectBalance(page, '₹500');
  await getRow(page, 'Bill 1').click();
  await expectText(page, /Status\s+Open\s+Left to pay\s+₹500/);
  await openMenuItem(page, 'Audit log');
  await expect(getRow(page, 'Marked bounced')).toContainText('Cheque: was Pending, now Bounced');
});

test('acceptance 5: a dispute blocks edit and void, and accepting it at −200 lowers the balance', async ({ page }) => {
  await getRow(page, 'Bill 1').click();
  await pressButton(page, 'Raise a dispute');
  await selectChip(page, 'Short weight');
  await pressButton(page, 'Raise dispute');
  await expectText(page, 'Open dispute');
  await expectEditAndVoidBlocked(page, '“Bill 1” has an open dispute.');
  await expectBalance(page, '₹500');

  await openMenuItem(page, 'Disputes');
  await getRow(page, CUSTOMER_NAME).click();
  await pressButton(page, 'Decide the dispute');
  await selectChip(page, 'Owes less');
  await fillField(page, 'Amount', '200');
  await pressButton(page, 'Accept dispute');
  await expectText(page, '₹200 less');

  await expectBalance(page, '₹300');
  await expect(getRow(page, 'Bill 1')).toContainText(/Disputed .* accepted/);
});

test('acceptance 6: closing splits the totals, shows the difference and makes the day read-only', async ({ page }) => {
  await addPayment(page, { amount: 300, method: 'Cash', place: 'Field' });
  await addPayment(page, { amount: 200, method: 'UPI / transfer', place: 'Office', reference: 'UTR991' });
  await openTab(page, 'Home');
  await pressButton(page, 'End of day');
  await expectText(page, /Cash\s+Field ₹300 · Office ₹0\s+₹300/);
  await expectText(page, /Transfer\s+Field ₹0 · Office ₹200\s+₹200/);

  await fillField(page, 'Counted cash', '250');
  await expectText(page, '₹50 short');
  await pressButton(page, 'Close the day');
  await expectText(page, /is closed[^]*Sold\s+₹500\s+Collected\s+₹500/);

  for (const title of ['Cash', 'Bill 1']) {
    await openLedger(page, CUSTOMER_NAME);
    await getRow(page, title).click();
    await expectEditAndVoidBlocked(page, `is closed, so “${title}” cannot be changed.`);
  }
});

test('acceptance 7: a void requires a reason, and its audit entry has before and after', async ({ page }) => {
  await getRow(page, 'Bill 1').click();
  await pressButton(page, 'Void');
  await expectText(page, 'Void “Bill 1”?');
  await pressButton(page, 'Void');
  await expectText(page, 'Give a reason.');

  await fillField(page, 'Reason', 'Entered twice');
  await pressButton(page, 'Void');
  await expectText(page, /Status\s+Void/);
  await expectBalance(page, '₹0');

  await openMenuItem(page, 'Audit log');
  await expect(getRow(page, 'Voided')).toContainText(/Status: was Active, now Void\s+Reason: Entered twice/);
});
