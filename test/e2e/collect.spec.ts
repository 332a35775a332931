import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import {
  expectText,
  fillField,
  getScreen,
  openMenuItem,
  openTab,
  pressButton,
  pressDevControl,
  selectChip,
  startBusiness,
} from './support/app';
import { isolatedTest, test } from './support/fixtures';
import { addCustomer, getRow } from './support/trading';

test.beforeEach(async ({ page }) => {
  await startBusiness(page, 'Harbour & Sons');
  await addCustomer(page, 'Anchor Hotel', {
    area: 'Town',
    phone: '9000012346',
    owes: { amount: 8400.5, daysOverdue: 3 },
  });
});

test.describe('with a UPI id', () => {
  const EXPECTED_URI = 'upi://pay?pa=example@bank&pn=Harbour%20%26%20Sons&am=8400.50&cu=INR';

  isolatedTest.use({ deviceScaleFactor: 2 });

  test.beforeEach(async ({ page }) => {
    await openMenuItem(page, 'Settings');
    await pressButton(page, /^Business details/);
    await fillField(page, 'UPI id', 'example@bank');
    await pressButton(page, 'Save');
    await expectText(page, 'Rounding');
  });

  async function decodeQrCode(page) {
    const { data, width, height } = PNG.sync.read(await page.screenshot());
    return jsQR(new Uint8ClampedArray(data), width, height)?.data;
  }

  isolatedTest('the QR code in Quick pay has the address and the amount', async ({ page }) => {
    await openTab(page, 'Collect');
    await getRow(page, 'Anchor Hotel').click();
    await selectChip(page, 'UPI / transfer');
    await expect.poll(() => decodeQrCode(page)).toBe(EXPECTED_URI);
  });

  isolatedTest(
    'the QR code shown to the customer has no amount, and is readable in the dark theme',
    async ({ page }) => {
      await page.emulateMedia({ colorScheme: 'dark' });
      await openTab(page, 'Customers');
      await getRow(page, 'Anchor Hotel').click();
      await pressButton(page, 'Show to customer');
      await expect.poll(() => decodeQrCode(page)).toBe(EXPECTED_URI.replace('&am=8400.50', ''));
    },
  );
});

test('the area filter applies to the list', async ({ page }) => {
  await addCustomer(page, 'Beach Mess', { area: 'Beach Road', owes: { amount: 500, daysOverdue: 9 } });
  await openTab(page, 'Collect');
  await selectChip(page, 'Town');

  await expectText(page, 'Anchor Hotel');
  await expect(getScreen(page)).not.toContainText('Beach Mess');
});

test('a promise is shown ahead, on its day and once missed', async ({ page }) => {
  await openTab(page, 'Collect');
  await pressButton(page, 'More for Anchor Hotel');
  await pressButton(page, /^Promised date/);
  await selectChip(page, 'Tomorrow');
  await expectText(page, 'Promised tomorrow');
  await pressDevControl(page, '+1 day');
  await expectText(page, 'Promised today');
  await pressDevControl(page, '+1 day');
  await expectText(page, 'Missed promise: yesterday');
});

test("Call hands the customer's number to the dialler", async ({ page }) => {
  await openTab(page, 'Collect');
  await pressButton(page, 'More for Anchor Hotel');
  await pressButton(page, /^Call/);
  await expect(page.locator('#share-dialog h2')).toHaveText('tel:+919000012346');
});
