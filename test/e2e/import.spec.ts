import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { buildFile, buildWorkbook, type Content } from '../importing/files';
import { expectText, getButton, openMenuItem, openTab, pressButton, selectChip, startBusiness } from './support/app';
import { test } from './support/fixtures';
import { getRow } from './support/trading';

async function chooseFile(page: Page, name: string, content: Content) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(buildFile(content).bytes) });
}

async function previewFile(page: Page, name: string, content: Content) {
  await chooseFile(page, name, content);
  await pressButton(page, 'Continue');
  await expectText(page, 'Match the columns');
  await pressButton(page, 'Continue');
}

async function expectAccessibleScreen(page: Page) {
  expect((await new AxeBuilder({ page }).include('#root').analyze()).violations).toEqual([]);
}

test('acceptance 8: of 10 customers, 8 are added and the 2 without a name are listed', async ({ page }) => {
  const names = ['Anil', 'Beena', '', 'Chandran', 'Deepa', 'Faisal', '', 'Gopal', 'Joseph', 'Kavya'];
  const workbook = buildWorkbook({
    Sheet1: [['Name', 'Phone'], ...names.map((name, index) => [name, 9000012340 + index])],
  });
  await startBusiness(page);
  await openMenuItem(page, 'Import');
  await previewFile(page, 'parties.xlsx', workbook);
  await expectText(page, /2 rows will be skipped\s+Row 4, Name\s+The cell is empty.\s+Row 8, Name/);
  await expectAccessibleScreen(page);

  await pressButton(page, 'Import 8 customers');
  await expectText(page, '8 customers imported');
  await openTab(page, 'Customers');
  for (const name of names.filter(Boolean)) await expectText(page, name);
});

test('sales are mapped, questioned, imported once and undone', async ({ page }) => {
  const lines = [
    'Date,Grahak,Qty,Rate,Amt,Thavanai',
    '03/02/2026,Ravi,10,200,2000,600',
    '04/02/2026,Ravi,10,200,2100,',
  ];
  await startBusiness(page);
  await openMenuItem(page, 'Import');
  await chooseFile(page, 'book.csv', lines);
  await selectChip(page, 'Sales');
  await pressButton(page, 'Continue');
  await expectText(page, 'What is in this column: Thavanai?');
  await getRow(page, 'Thavanai').click();
  await pressButton(page, 'Paid');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Change: Dates read day first');
  await expectText(page, '03/02/2026 is 2 Mar 2026');
  await getRow(page, 'Row 3, Ravi').click();
  await selectChip(page, 'The sheet: total ₹2,100');
  await expectText(page, '2 bills · ₹4,100');
  await getRow(page, 'Row 3, Ravi').hover();
  await page.mouse.wheel(0, 600);
  await expectText(page, /What each customer will owe\s+Ravi\s+New customer\s+₹3,500/);
  await pressButton(page, 'Import what is ready');
  await pressButton(page, 'Done');

  await previewFile(page, 'book.csv', lines);
  await expectText(page, '3 already imported');
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();

  await openMenuItem(page, 'Import');
  await pressButton(page, 'Undo book.csv');
  await selectChip(page, 'Wrong file');
  await pressButton(page, 'Undo import');
  await expectText(page, 'Undone');
  await openTab(page, 'Customers');
  await expectText(page, 'Add your first customer.');
});
