import { expect } from '@playwright/test';
import {
  expectText,
  fillField,
  getScreen,
  openMenuItem,
  openTab,
  pressButton,
  pressDevControl,
  selectChip,
} from './support/app';
import { isolatedTest as test } from './support/fixtures';
import { connectDrive, restoreNewestBackup } from './support/drive';
import { addCustomer, addPayment, addSale, getRow, openLedger } from './support/trading';

test("a new trader goes from empty books through a month's end to a new phone", async ({ page }) => {
  await page.clock.setSystemTime('2026-03-20T05:00:00+05:30');
  await page.goto('/');

  await test.step('set up, with a logo', async () => {
    await fillField(page, 'Business name', 'Harbour Fresh Fish');
    await pressButton(page, /^Currency, units and logo/);
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Add logo')]);
    await chooser.setFiles('assets/icon.png');
    await expectText(page, 'Remove');
    await pressButton(page, 'Start');
    await expectText(page, 'Total outstanding');
  });

  await test.step('trade and close on 20 March', async () => {
    await addCustomer(page, 'Anchor Hotel');
    await addSale(page, { quantity: 12.5, rate: 400 });
    await addPayment(page, { amount: 2000 });
    await openMenuItem(page, 'Expenses');
    await pressButton(page, 'New expense');
    await fillField(page, 'Amount', '300');
    await fillField(page, 'Category', 'Ice');
    await pressButton(page, 'Save expense');
    await expectText(page, 'New expense');
    await expect(getRow(page, 'Ice')).toContainText('₹300');
    await openTab(page, 'Home');
    await pressButton(page, 'End of day');
    await fillField(page, 'Counted cash', '1700');
    await pressButton(page, 'Close the day');
    await expectText(page, /Today is closed[^]*Exact/);
  });

  await test.step('collect part of the overdue amount on 3 April', async () => {
    await openTab(page, 'Collect');
    await pressDevControl(page, '+7 days');
    await pressDevControl(page, '+7 days');
    await expect(getRow(page, 'Anchor Hotel')).toContainText('7 days');
    await openLedger(page, 'Anchor Hotel');
    await addPayment(page, { amount: 1000 });
  });

  await test.step('move to a new phone', async () => {
    await connectDrive(page);
    await pressDevControl(page, 'Start as a new phone');
    await restoreNewestBackup(page);
    await expectText(page, /Total outstanding\s+₹2,000/);
    await expect(getScreen(page).locator('img')).toHaveAttribute('src', /^data:image\/png/);
  });

  await test.step("March's figures are as they were at its end", async () => {
    await openTab(page, 'Reports');
    await selectChip(page, 'Last month');
    await pressButton(page, /^Outstanding balances/);
    await expectText(page, /31 Mar 2026\s+Total outstanding\s+₹3,000/);
  });
});
