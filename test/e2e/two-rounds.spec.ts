import { expect, type Page } from '@playwright/test';
import {
  expectText,
  fillField,
  getButton,
  getField,
  getScreen,
  openMenuItem,
  openTab,
  pressButton,
  startBusiness,
} from './support/app';
import { test } from './support/fixtures';
import { doubleTap } from './support/double-tap';
import { interruptApp } from './support/interruption';
import { countTaps, typeOnKeypad } from './support/taps';
import { getRow } from './support/trading';

/** 20 stalls in Aroor, 20 in Kaloor and one in Town, each with ₹2,000 due. */
const CUSTOMERS_CSV = [
  'Name,Phone,Area,Credit days,Balance',
  ...Array.from({ length: 41 }, (_, index) => {
    const area = ['Aroor', 'Kaloor', 'Town'][Math.floor(index / 20)];
    return `Stall ${index + 1},${9000012301 + index},${area},0,2000`;
  }),
].join('\n');

async function importCustomers(page: Page) {
  await openMenuItem(page, 'Import');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a file')]);
  await chooser.setFiles({ name: 'Customers.csv', mimeType: 'text/csv', buffer: Buffer.from(CUSTOMERS_CSV) });
  await pressButton(page, 'Continue');
  await expectText(page, 'Match the columns');
  await pressButton(page, 'Continue');
  await pressButton(page, /^Import /);
  await pressButton(page, 'Done');
}

async function expectSharedText(page: Page, text: string | RegExp) {
  await expect(page.locator('#share-dialog')).toContainText(text);
  await page.locator('#share-dialog').getByRole('button', { name: 'Close' }).click();
}

async function sendRound(page: Page, collector: string, area: string, lastLine: string) {
  await openTab(page, 'Collect');
  await pressButton(page, 'New round');
  await fillField(page, 'Collector', collector);
  await getScreen(page).getByRole('checkbox', { name: area }).click();
  await pressButton(page, 'Make the round');
  await pressButton(page, 'Send as message');
  await expectSharedText(page, lastLine);
}

async function openRound(page: Page, collector: string) {
  await openTab(page, 'Collect');
  await pressButton(page, new RegExp(`^${collector}’s round`));
}

/** A second tap on Next that comes sooner is a double tap. */
const BLANK_ROW_READING_MS = 200;

async function enterRows(page: Page, amounts: string[]) {
  for (const amount of amounts) {
    if (amount === '') await page.waitForTimeout(BLANK_ROW_READING_MS);
    await typeOnKeypad(page, amount);
    await pressButton(page, 'Next field');
  }
}

async function sendReminders(page: Page, positions: number[]) {
  for (const position of positions) {
    await expectText(page, `${position} of 38`);
    await pressButton(page, 'Send on WhatsApp');
    await expectSharedText(page, /Dear Stall \d+,/);
  }
}

test('two rounds: 40 rows come back at a tap each, the close names who is 500 short, and 10 reminders go out', async ({
  page,
}) => {
  await startBusiness(page);
  await importCustomers(page);
  await sendRound(page, 'Raju', 'Aroor', '20. Stall 20: ₹2,000');
  await sendRound(page, 'Salim', 'Kaloor', '20. Stall 40: ₹2,000');

  await test.step("Raju's sheet, with a restart halfway", async () => {
    await openRound(page, 'Raju');
    const amounts = ['900', '', '', '750', '', '', '', '600', '', '50'];
    expect(await countTaps(page, () => enterRows(page, amounts))).toBe(amounts.length);
    await expect(getField(page, 'Amount from Stall 11')).toBeVisible();
    await interruptApp(page);
    await expect(getField(page, 'Amount from Stall 11')).toBeInViewport();
    await enterRows(page, amounts);

    await pressButton(page, 'Add a customer');
    await fillField(page, 'Name, area or phone', 'Town');
    await getRow(page, 'Stall 41').click();
    await pressButton(page, 'Full');
    await pressButton(page, 'Count Raju’s cash');
    await pressButton(page, 'Add an expense');
    await fillField(page, 'Spent on Fuel', '120');
    await expectText(page, /Cash to hand over\s+₹6,480/);
    await fillField(page, 'Cash handed over', '5980');
    await doubleTap(getButton(page, 'Save round'));
    await expectText(page, /Collected\s+₹6,600\s+₹500 short/);
  });

  await test.step("Salim's sheet, with a UPI payment and a cheque", async () => {
    await openRound(page, 'Salim');
    for (const key of ['Full', 'UPI']) await pressButton(page, key);
    await doubleTap(getButton(page, 'Next field'));
    await expect(getField(page, 'Amount from Stall 22')).toBeVisible();
    for (const key of ['Full', 'UPI', 'Cheque']) await pressButton(page, key);
    await enterRows(page, ['4417']);
    await pressButton(page, /^Amount from Stall 40/);
    await enterRows(page, ['800']);
    await expectText(page, /3 paid · UPI: ₹2,000 · Cheque: ₹2,000\s+Cash\s+₹800/);
    await pressButton(page, 'Count Salim’s cash');
    await fillField(page, 'Cash handed over', '800');
    await pressButton(page, 'Save round');
    await expectText(page, /Collected\s+₹4,800\s+Exact/);
  });

  await test.step('the close', async () => {
    await openTab(page, 'Home');
    await expectText(page, /Total outstanding\s+₹70,600/);
    await pressButton(page, /^End of day/);
    await fillField(page, 'Counted cash', '6780');
    await pressButton(page, 'Close the day');
    await expectText(page, /Collected\s+₹11,400/);
    await expectText(
      page,
      /Raju\s+Sheet ₹6,600 · Spent ₹120\s+₹500 short\s+Salim\s+Sheet ₹800\s+Exact\s+Office\s+Exact/,
    );
  });

  await test.step('10 reminders, with a restart in the middle', async () => {
    await openTab(page, 'Collect');
    await pressButton(page, 'Send reminders');
    await sendReminders(page, [1, 2, 3, 4, 5]);
    await expectText(page, '6 of 38');
    await interruptApp(page);
    await sendReminders(page, [6, 7, 8, 9, 10]);
    await expectText(page, '11 of 38');
  });
});

test('a double tap selects one row of a round, although the rows move after the first tap', async ({ page }) => {
  await startBusiness(page);
  await importCustomers(page);
  await openMenuItem(page, 'Settings');
  await getScreen(page)
    .getByRole('switch', { name: /Returnable crates/ })
    .click();
  await sendRound(page, 'Raju', 'Aroor', '20. Stall 20: ₹2,000');
  await pressButton(page, 'Crates');
  await doubleTap(getButton(page, /^Amount from Stall 2:/));
  await pressButton(page, 'Full');
  await expect(getField(page, 'Amount from Stall 2')).toHaveValue('2,000');
});

test('the review of undoing a round of 20 payments keeps its button on the screen', async ({ page }) => {
  await startBusiness(page);
  await importCustomers(page);
  await sendRound(page, 'Raju', 'Aroor', '20. Stall 20: ₹2,000');
  await enterRows(page, Array(20).fill('5'));
  await pressButton(page, 'Count Raju’s cash');
  await fillField(page, 'Cash handed over', '100');
  await pressButton(page, 'Save round');
  await pressButton(page, 'Undo this round');
  await expect(getButton(page, 'Undo all of it')).toBeInViewport();
});
