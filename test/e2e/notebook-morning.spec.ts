import { expect, type Page } from '@playwright/test';
import {
  expectText,
  fillField,
  getField,
  getScreen,
  openMenuItem,
  openTab,
  pressButton,
  selectChip,
  startBusiness,
} from './support/app';
import { test } from './support/fixtures';
import { countTaps, typeOnKeypad } from './support/taps';
import { chooseFish, getRow, openLedger } from './support/trading';

const BUYERS = ['Anil', 'Beena', 'Chandran', 'Deepa', 'Faisal', 'Gopal', 'Joseph', 'Kavya'];
/** They owe ₹1,000, ₹2,000 and so on. The last is the first of the lot's buyers, written twice. */
const CUSTOMERS = [...BUYERS, 'लक्ष्मी', 'Murugan', 'Nasar', 'Anil Fish Stall'];

async function copyNotebook(page: Page) {
  await pressButton(page, /Add your customers/);
  await expect(getField(page, 'Name')).toBeFocused();
  return countTaps(page, async () => {
    for (const [index, name] of CUSTOMERS.entries()) {
      await page.keyboard.insertText(name);
      await pressButton(page, 'Next');
      await expect(getField(page, 'Old balance')).toBeFocused();
      await page.keyboard.insertText(`${index + 1}000`);
      await pressButton(page, 'Next');
      await expectText(page, new RegExp(`${index + 1} customers? saved`));
    }
  });
}

async function sellFromLot(page: Page, name: string, completeBill?: () => Promise<void>) {
  await getRow(page, name).click();
  await typeOnKeypad(page, '10');
  await completeBill?.();
  await pressButton(page, 'Save sale');
  await expectText(page, 'Send slip');
}

test('notebook morning: 12 customers are copied in, a lot is split and priced later, crates go out and back, and the day closes', async ({
  page,
}) => {
  await startBusiness(page);
  expect(await copyNotebook(page)).toBe(2 * CUSTOMERS.length);
  await expectText(page, '₹78,000');
  await openMenuItem(page, 'Settings');
  await getScreen(page).getByRole('switch', { name: 'Returnable crates' }).click();

  await test.step('the first buyer takes 32 − 2 kg at 800, in 3 crates', async () => {
    await openTab(page, 'Home');
    await pressButton(page, 'New sale');
    await getRow(page, 'Anil').click();
    await chooseFish(page, 'Seer');
    await typeOnKeypad(page, '32−2');
    await pressButton(page, 'Next field');
    await typeOnKeypad(page, '800');
    await pressButton(page, 'Crates');
    await typeOnKeypad(page, '3');
    await pressButton(page, 'Save sale');
    await expectText(page, 'Bill 1 saved · ₹24,000');
    await getScreen(page)
      .getByRole('checkbox', { name: /Keep fish/ })
      .click();
  });

  await test.step('3 more take the going rate at 2 taps each, and 4 leave it for later at 3', async () => {
    const tapCounts = [];
    for (const name of BUYERS.slice(1, 4)) tapCounts.push(await countTaps(page, () => sellFromLot(page, name)));
    for (const name of BUYERS.slice(4)) {
      tapCounts.push(await countTaps(page, () => sellFromLot(page, name, () => selectChip(page, 'Rate later'))));
    }
    expect(tapCounts).toEqual([2, 2, 2, 3, 3, 3, 3]);
    await expectText(page, 'Seer today: 100 kg to 8 buyers');
  });

  await test.step('a passer-by pays cash', async () => {
    await pressButton(page, 'Cash sale');
    await typeOnKeypad(page, '2');
    await pressButton(page, 'Save as cash');
    await expectText(page, 'Bill 5 saved · ₹1,600');
  });

  await test.step('2 crates come back with a payment', async () => {
    await openLedger(page, 'Anil');
    await pressButton(page, 'Receive payment');
    await typeOnKeypad(page, '1000');
    await getField(page, 'Crates back').click();
    await typeOnKeypad(page, '2');
    await pressButton(page, 'Save payment');
    await expectText(page, 'Holds 1 crate');
  });

  await test.step('the lot is priced in 2 taps from Home', async () => {
    await openTab(page, 'Home');
    const tapCount = await countTaps(page, async () => {
      await pressButton(page, /^4 bills still need a rate/);
      await typeOnKeypad(page, '780');
      await pressButton(page, 'Save 4 bills');
    });
    await expectText(page, '4 bills saved · ₹31,200');
    expect(tapCount).toBe(2);
  });

  await test.step('the duplicate is merged', async () => {
    await openLedger(page, 'Anil Fish Stall');
    await pressButton(page, 'More actions');
    await pressButton(page, /^Merge/);
    await getRow(page, 'Anil').click();
    await selectChip(page, 'Entered twice');
    await pressButton(page, 'Merge');
    await expectText(page, /Owes\s+₹36,000\s+Holds 1 crate/);
  });

  await openTab(page, 'Home');
  await expectText(page, /Total outstanding\s+₹1,56,200/);
  await pressButton(page, /^End of day/);
  await fillField(page, 'Counted cash', '2600');
  await pressButton(page, 'Close the day');
  await expectText(page, /Sold\s+₹80,800/);
  await expectText(page, 'Exact');
});
