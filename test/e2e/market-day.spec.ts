import { expect, type Page } from '@playwright/test';
import { expectText, fillField, openTab, pressButton, selectChip, startBusiness } from './support/app';
import { test } from './support/fixtures';
import { countTaps, typeOnKeypad } from './support/taps';
import { addCustomer, addSale, getRow } from './support/trading';

const CUSTOMERS = ['Anchor', 'Beacon', 'Coral', 'Delta', 'Estuary', 'Ferry', 'Gull', 'Haven', 'Island', 'Jetty'].map(
  (name) => `${name} Mess`,
);
const RATES = { Sardine: 140, Prawns: 400 };
const OVERDUE_RUPEES = 2000;

async function enterLine(page: Page, fish: string, quantity: string) {
  await selectChip(page, fish);
  await typeOnKeypad(page, quantity);
}

/** `tapCount` includes picking the customer and Save. */
const BILL_KINDS = [
  { total: 1750, cash: 0, tapCount: 3, enterBill: (page) => enterLine(page, 'Sardine', '12.5') },
  { total: 15_260, cash: 0, tapCount: 3, enterBill: (page) => enterLine(page, 'Sardine', '3×35+4') },
  {
    total: 2600,
    cash: 0,
    tapCount: 6,
    async enterBill(page) {
      await enterLine(page, 'Sardine', '10');
      await enterLine(page, 'Prawns', '1.5+1.6');
      await pressButton(page, 'More for this bill');
      await pressButton(page, 'Discount');
      await typeOnKeypad(page, '40');
    },
  },
  {
    total: 860,
    cash: 0,
    tapCount: 5,
    async enterBill(page) {
      await enterLine(page, 'Prawns', '2');
      await pressButton(page, 'Choose fish');
      await getRow(page, 'Ice').click();
      await typeOnKeypad(page, '60');
    },
  },
  {
    total: 1200,
    cash: 1200,
    tapCount: 5,
    async enterBill(page) {
      await enterLine(page, 'Prawns', '3');
      await pressButton(page, 'Paid now');
      await selectChip(page, /This bill/);
    },
  },
];

/** `tapCount` includes the row and Save. */
const COLLECTION_KINDS = [
  { total: 2000, cash: 2000, tapCount: 2, enterPayment: async () => {} },
  { total: 500, cash: 500, tapCount: 2, enterPayment: (page) => typeOnKeypad(page, '500') },
  { total: 2000, cash: 0, tapCount: 3, enterPayment: (page) => selectChip(page, 'UPI / transfer') },
  {
    total: 2000,
    cash: 0,
    tapCount: 4,
    async enterPayment(page) {
      await selectChip(page, 'Cheque');
      await page.getByRole('textbox', { name: 'Cheque number' }).click();
      await page.keyboard.type('004417');
    },
  },
  {
    total: 1950,
    cash: 1950,
    tapCount: 3,
    async enterPayment(page) {
      await typeOnKeypad(page, '1950');
      await page.getByRole('checkbox', { name: 'Waive the rest' }).click();
    },
  },
];

function formatRupees(rupees: number) {
  return `₹${rupees.toLocaleString('en-IN')}`;
}

test('market day: 20 mixed bills, 10 collections and a close that balances', async ({ page }) => {
  test.slow();
  await startBusiness(page);
  for (const name of CUSTOMERS) await addCustomer(page, name, { owes: { amount: OVERDUE_RUPEES, daysOverdue: 5 } });
  await addCustomer(page, 'Kayal Hotel');
  for (const [fish, rate] of Object.entries(RATES)) await addSale(page, { fish, rate, daysAgo: 1 });
  let cashInHand = 0;

  await openTab(page, 'Home');
  await pressButton(page, 'New sale');
  for (const [index, name] of [...CUSTOMERS, ...[...CUSTOMERS].reverse()].entries()) {
    const { total, cash, tapCount, enterBill } = BILL_KINDS[index % BILL_KINDS.length];
    const actualTapCount = await countTaps(page, async () => {
      await getRow(page, name).click();
      await enterBill(page);
      await pressButton(page, 'Save sale');
    });
    await expectText(page, `Bill ${index + 3} saved · ${formatRupees(total)}`);
    expect(actualTapCount).toBe(tapCount);
    cashInHand += cash;
  }

  await openTab(page, 'Collect');
  for (const [index, name] of CUSTOMERS.entries()) {
    const { total, cash, tapCount, enterPayment } = COLLECTION_KINDS[index % COLLECTION_KINDS.length];
    const actualTapCount = await countTaps(page, async () => {
      await getRow(page, name).click();
      await enterPayment(page);
      await pressButton(page, 'Save payment');
    });
    await expectText(page, `Receipt ${index + 5} saved · ${formatRupees(total)}`);
    expect(actualTapCount).toBe(tapCount);
    cashInHand += cash;
  }

  await openTab(page, 'Home');
  await expectText(page, /₹86,680\s+20 bills/);
  await expectText(page, /₹21,700\s+14 payments/);
  await pressButton(page, 'End of day');
  await fillField(page, 'Counted cash', String(cashInHand));
  await pressButton(page, 'Close the day');
  await expectText(page, 'Today is closed');
  await expectText(page, /Difference\s+Exact/);
});
