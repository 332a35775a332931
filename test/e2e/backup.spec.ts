import { expect, type Page } from '@playwright/test';
import {
  expectText,
  fillField,
  getScreen,
  openMenuItem,
  openTab,
  pressButton,
  pressDevControl,
  startBusiness,
  startWithSampleBooks,
} from './support/app';
import { test } from './support/fixtures';
import { connectDrive, restoreNewestBackup } from './support/drive';
import { addCustomer, addSale } from './support/trading';

const SOLE_CUSTOMER = /Neela Fish Stall[^]*₹500/;

async function expectCustomerList(page: Page, expectedText: string | RegExp) {
  await openTab(page, 'Customers');
  await expectText(page, expectedText);
}

async function readCustomerList(page: Page) {
  await openTab(page, 'Customers');
  await expectText(page, /₹[^]*₹[^]*₹/);
  return (await getScreen(page).innerText()).slice(0, 200);
}

test.describe('acceptance 9: a sale made offline is saved and the backup shows as pending', () => {
  test('offline backup: the sale reaches a new phone with nothing pressed', async ({ page }) => {
    await startBusiness(page);
    await connectDrive(page);

    await pressDevControl(page, 'Offline');
    await addCustomer(page, 'Neela Fish Stall');
    await addSale(page, { rate: 500 });
    await expectText(page, '₹500');
    await openTab(page, 'Home');
    await expectText(page, /Backup pending\s+Will back up when online\s+1 entry is only on this phone/);

    await pressDevControl(page, 'Offline');
    await expect(getScreen(page).getByText(/^Back(up|ing up)/)).toBeHidden();

    await pressDevControl(page, 'Start as a new phone');
    await restoreNewestBackup(page);
    await expectCustomerList(page, SOLE_CUSTOMER);
  });
});

test('acceptance 10: a clean install restores the books by signing in', async ({ page }) => {
  await startWithSampleBooks(page);
  const expectedList = await readCustomerList(page);
  await connectDrive(page);

  await pressDevControl(page, 'Start as a new phone');
  await restoreNewestBackup(page);
  await expectCustomerList(page, expectedList);
});

test('a backup file restores on a new phone with its password', async ({ page }) => {
  await startBusiness(page);
  await openMenuItem(page, 'Backup');
  await pressButton(page, /^Save a backup file/);
  await fillField(page, 'Password', 'sardine 2026');
  await fillField(page, 'Password again', 'sardine 2026');
  await pressButton(page, 'Save the file');
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Save' }).click();
  const filePath = await (await download).path();

  await pressDevControl(page, 'Start as a new phone');
  await pressButton(page, 'Restore from a file');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose the file');
  await (await fileChooser).setFiles(filePath);
  await fillField(page, 'Password', 'sardine 2026');
  await pressButton(page, 'Open the file');
  await pressButton(page, 'Restore');
  await expectText(page, 'Harbour Fresh Fish');
});

test('a database that does not open is set aside and restored from Drive', async ({ page }) => {
  await startBusiness(page);
  await addCustomer(page, 'Neela Fish Stall');
  await addSale(page, { rate: 500 });
  await connectDrive(page);

  await pressDevControl(page, 'Damage the database');
  await pressButton(page, 'Set aside and restore');
  await pressButton(page, 'Set aside');
  await restoreNewestBackup(page, { isRecovery: true });
  await expectCustomerList(page, SOLE_CUSTOMER);
});

test('a database with an unreadable table is replaced from Drive', async ({ page }) => {
  await startBusiness(page);
  await addCustomer(page, 'Neela Fish Stall');
  await addSale(page, { rate: 500 });
  await connectDrive(page);

  await pressDevControl(page, 'Damage one table');
  for (const name of ['Restore from Drive', /Newest/, 'Replace and restore', 'Restore anyway', 'Done']) {
    await pressButton(page, name);
  }
  await expectCustomerList(page, SOLE_CUSTOMER);
});
