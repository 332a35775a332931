import { readFileSync } from 'node:fs';
import { read } from '@e965/xlsx';
import { expect, type Page } from '@playwright/test';
import decodeQr from 'jsqr';
import { PNG } from 'pngjs';
import {
  expectText,
  getScreen,
  openTab,
  pressButton,
  fillField,
  selectChip,
  startBusiness,
  startWithSampleBooks,
} from './support/app';
import { isolatedTest, test } from './support/fixtures';
import { getSharedHtml, printPdf } from './support/pdf';
import { addCustomer, addPayment, addSale, openLedger } from './support/trading';

async function startBusinessWithLogo(page: Page) {
  const logo = new PNG({ width: 64, height: 64 });
  logo.data.fill(200);
  await page.goto('/');
  await fillField(page, 'Business name', 'Harbour Fresh Fish');
  await fillField(page, 'Phone', '9000012345');
  await pressButton(page, /^Currency, units and logo/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add logo');
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: PNG.sync.write(logo) });
  await expectText(page, 'Remove');
  await pressButton(page, 'Start');
  await expectText(page, 'Total outstanding');
}

async function openStatement(page: Page) {
  await pressButton(page, 'Statement');
  await expectText(page, 'Brought forward');
}

isolatedTest(
  'acceptance 12: a statement is shared as a PDF with the logo, details and running balance',
  async ({ page }) => {
    await startBusinessWithLogo(page);
    await addCustomer(page, '<b>A&B</b>');
    await addSale(page, { quantity: 3, rate: 333 });
    await addPayment(page, { amount: 400 });
    await addSale(page, { rate: 250 });
    await openStatement(page);
    await pressButton(page, 'Export PDF');

    await expect(page.locator('#share-dialog h2')).toHaveText(/^Statement b A B b .+\.pdf$/);
    const { pageTexts, sizeInMillimetres, imageCount } = await printPdf(page, await getSharedHtml(page));
    expect(sizeInMillimetres).toEqual([210, 297]);
    expect(imageCount).toBe(1);
    expect(pageTexts).toHaveLength(1);
    expect(pageTexts[0]).toContain('Harbour Fresh Fish +91 90000 12345');
    expect(pageTexts[0]).toContain('<b>A&B</b>');
    expect(pageTexts[0]).toMatch(
      /Bill 1 .* 999\.00 999\.00 Sardine 3 kg 333\.00 .*Cash .* 400\.00 599\.00 .*Bill 2 .* 250\.00 849\.00/,
    );
  },
);

isolatedTest('a long statement repeats its header and keeps each bill on one page', async ({ page }) => {
  await startWithSampleBooks(page);
  await openLedger(page, 'Neela Fish Stall');
  await openStatement(page);
  await selectChip(page, 'Custom');
  await pressButton(page, /^From: /);
  await pressButton(page, 'Previous year');
  await selectChip(page, /^15 /);
  await pressButton(page, 'Show these dates');
  await pressButton(page, 'Export PDF');

  const { pageTexts } = await printPdf(page, await getSharedHtml(page));
  const tablePages = pageTexts.filter((text) => /Bill \d| kg /.test(text));
  expect(tablePages.length).toBeGreaterThan(2);
  for (const text of tablePages) expect(text).toMatch(/Charged Credited Balance \d+ \w{3} \d{4} /);
});

isolatedTest('the printed receipt register keeps the words of its narrow columns whole', async ({ page }) => {
  await startWithSampleBooks(page);
  await openTab(page, 'Reports');
  await selectChip(page, 'Last month');
  await pressButton(page, /^Collections/);
  await selectChip(page, 'Receipts');
  await expectText(page, 'Receipt register');
  await pressButton(page, 'Export PDF');

  const { pageTexts } = await printPdf(page, await getSharedHtml(page));
  // A word that wraps is extracted with a space in it.
  const words = pageTexts.join(' ').match(/O ?f ?f ?i ?c ?e|F ?i ?e ?l ?d/g);
  expect(new Set(words)).toEqual(new Set(['Office', 'Field']));
});

isolatedTest("a statement's QR code pays the business and fixes no amount", async ({ page }) => {
  await startWithSampleBooks(page);
  await openLedger(page, 'Golden Net Traders');
  await openStatement(page);
  await pressButton(page, 'Export PDF');

  const preview = page.frameLocator('#share-dialog iframe');
  const image = PNG.sync.read(await preview.getByRole('img', { name: 'UPI QR code' }).screenshot());
  expect(decodeQr(new Uint8ClampedArray(image.data), image.width, image.height)?.data).toBe(
    'upi://pay?pa=example@bank&pn=Harbour%20Fresh%20Fish&cu=INR',
  );
});

test("the accountant's workbook is previewed and saved", async ({ page }) => {
  await startWithSampleBooks(page);
  await openTab(page, 'Reports');
  await pressButton(page, /^Workbook for your accountant/);
  const dialog = page.locator('#share-dialog');
  await expect(dialog.getByRole('table')).toContainText('Net collections');

  const download = page.waitForEvent('download');
  await dialog.getByRole('link', { name: 'Save' }).click();
  expect(read(readFileSync(await (await download).path())).SheetNames).toContain('Bill register');
});

test("a fish's buyers lead to a ledger, and Back returns to them", async ({ page }) => {
  await startBusiness(page);
  await addCustomer(page, 'Sea View Hotel');
  await addSale(page, { quantity: 3, rate: 333 });
  await openTab(page, 'Reports');
  await pressButton(page, /^Sales/);
  await selectChip(page, 'Fish');
  await pressButton(page, /^Sardine/);
  await pressButton(page, /^Sea View Hotel/);
  await expectText(page, 'Receive payment');
  await pressButton(page, 'Back');
  await expectText(page, /Who bought it\s+Sea View Hotel\s+3 kg · Average rate ₹333\s+₹999/);
});

test('a long register draws only the rows near the viewport', async ({ page }) => {
  await startWithSampleBooks(page);
  await openTab(page, 'Reports');
  await selectChip(page, 'Last month');
  await pressButton(page, /^Sales/);
  await selectChip(page, 'Bills');
  await expectText(page, /Bills\s+\d{3}\s+Bill register/);
  expect(await getScreen(page).getByRole('button').count()).toBeLessThan(40);
});
