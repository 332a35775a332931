import { expect, type Page } from '@playwright/test';
import { expectText, openTab, pressButton, selectChip, startBusiness, test } from './support/app';
import { countTaps, typeOnKeypad } from './support/taps';
import { addCustomer, addSale, getRow } from './support/trading';

const CUSTOMER = 'கொடி & Sons #2';

test.beforeEach(async ({ page }) => {
  await startBusiness(page);
  await addCustomer(page, CUSTOMER, { phone: '9000012346' });
  await addSale(page, { fish: 'Sardine', rate: 140, quantity: 10, daysAgo: 10 });
});

async function sellSardines(page: Page, quantity: string) {
  await getRow(page, CUSTOMER).click();
  await selectChip(page, 'Sardine');
  await typeOnKeypad(page, quantity);
  await pressButton(page, 'Save sale');
}

test('tap counts: a sale takes 4 taps from Home, the next 3, and Undo 1', async ({ page }) => {
  await openTab(page, 'Home');
  const firstSaleTaps = await countTaps(page, async () => {
    await pressButton(page, 'New sale');
    await sellSardines(page, '12.5');
  });
  await expectText(page, 'Bill 2 saved · ₹1,750');
  const nextSaleTaps = await countTaps(page, () => sellSardines(page, '2'));
  await expectText(page, 'Bill 3 saved · ₹280');
  const undoTaps = await countTaps(page, () => pressButton(page, 'Undo'));

  await expect(getRow(page, CUSTOMER)).toContainText('₹3,150');
  expect([firstSaleTaps, nextSaleTaps, undoTaps]).toEqual([4, 3, 1]);
});

test('tap counts: the overdue amount in cash takes 2 taps from Collect', async ({ page }) => {
  await openTab(page, 'Collect');
  const tapCount = await countTaps(page, async () => {
    await getRow(page, CUSTOMER).click();
    await pressButton(page, 'Save payment');
  });

  await expectText(page, 'No one is due today.');
  expect(tapCount).toBe(2);
});

test('tap counts: a reminder is ready after 1 tap from Collect', async ({ page }) => {
  await openTab(page, 'Collect');
  const tapCount = await countTaps(page, () => pressButton(page, `Remind ${CUSTOMER}`));

  await expect(page.locator('#share-dialog h2')).toHaveText('https://wa.me/919000012346');
  await expect(page.locator('#share-dialog pre')).toContainText(`Dear ${CUSTOMER},`);
  expect(tapCount).toBe(1);
});
