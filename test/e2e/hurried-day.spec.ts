import { expect, type Locator, type Page } from '@playwright/test';
import {
  expectText,
  fillField,
  getButton,
  getScreen,
  openMenuItem,
  openTab,
  pressButton,
  selectChip,
  startBusiness,
} from './support/app';
import { test } from './support/fixtures';
import { doubleTap } from './support/double-tap';
import { interruptApp } from './support/interruption';
import { typeOnKeypad } from './support/taps';
import { addCustomer, getRow } from './support/trading';

interface Pace {
  /** Taps a control that changes the screen or sheet. */
  tap: (target: Locator) => Promise<void>;
  /** Runs in the middle of each form. */
  interrupt: (page: Page) => Promise<void>;
}

const CALM: Pace = { tap: (target) => target.click(), interrupt: async () => {} };
const HURRIED: Pace = {
  tap: doubleTap,
  interrupt: interruptApp,
};

async function enterLine(page: Page, fish: string, quantity: string, rate: string) {
  await selectChip(page, fish);
  await typeOnKeypad(page, quantity);
  await fillField(page, 'Rate', rate);
}

async function sellFish(page: Page, { tap, interrupt }: Pace) {
  await tap(getButton(page, 'New sale'));
  await tap(getRow(page, 'Anchor Hotel'));
  await enterLine(page, 'Sardine', '12.5+13.2', '185');
  await interrupt(page);
  await enterLine(page, 'Mackerel', '2', '75');
  await tap(getButton(page, 'Save sale'));
  await expectText(page, 'Bill 1 saved · ₹4,904.50');

  await tap(getRow(page, 'Beacon Mess'));
  await enterLine(page, 'Sardine', '10', '180');
  await pressButton(page, 'Paid now');
  await typeOnKeypad(page, '500');
  await interrupt(page);
  await tap(getButton(page, 'Save sale'));
  await expectText(page, 'Bill 2 saved · ₹1,800');
  await tap(getButton(page, 'Back'));
}

async function collectPayments(page: Page, { tap, interrupt }: Pace) {
  await tap(page.getByRole('tab', { name: 'Collect' }));
  await tap(getRow(page, 'Anchor Hotel'));
  await typeOnKeypad(page, '1500');
  await interrupt(page);
  await tap(getButton(page, 'Save payment'));
  await expectText(page, 'Receipt 2 saved · ₹1,500');

  await tap(getRow(page, 'Beacon Mess'));
  await selectChip(page, 'Cheque');
  await fillField(page, 'Cheque number', '004417');
  await interrupt(page);
  await tap(getButton(page, 'Save payment'));
  await expectText(page, 'Receipt 3 saved · ₹1,500');
  await tap(page.getByRole('tab', { name: 'Home' }));
}

async function raiseDispute(page: Page, { tap, interrupt }: Pace) {
  await tap(getButton(page, /^Today's sales/));
  await tap(getRow(page, 'Anchor Hotel'));
  await tap(getButton(page, 'Raise a dispute'));
  await fillField(page, 'Reason', 'Says two kilos less');
  await interrupt(page);
  await tap(getButton(page, 'Raise dispute'));
  await expectText(page, 'Decide the dispute');
  await openTab(page, 'Home');
}

async function closeDay(page: Page, { tap, interrupt }: Pace) {
  await tap(getButton(page, 'End of day'));
  await tap(getButton(page, 'Count notes'));
  await fillField(page, '₹500 notes', '3');
  await interrupt(page);
  await fillField(page, '₹50 notes', '3');
  await tap(getButton(page, 'Use this count'));

  await tap(getButton(page, 'Add a missed expense'));
  await fillField(page, 'Amount', '300');
  await interrupt(page);
  await selectChip(page, 'Ice');
  await tap(getButton(page, 'Save expense'));
  await expectText(page, /Expected cash\s+₹1,700/);
  await tap(getButton(page, 'Close the day'));
  await expectText(page, /Sold\s+₹6,704.50\s+Collected\s+₹3,500\s+Credit up\s+₹3,204.50\s+Difference\s+₹50 short/);
}

/** Returns every change made to the books, without its time. */
async function readAuditLog(page: Page) {
  await page.setViewportSize({ width: 360, height: 4000 });
  await openMenuItem(page, 'Audit log');
  await expectText(page, 'Business and settings');
  return (await getScreen(page).innerText()).replace(/\d+:\d\d [ap]m/g, '').split('\n');
}

async function runDay(page: Page, pace: Pace) {
  await startBusiness(page);
  for (const name of ['Anchor Hotel', 'Beacon Mess'])
    await addCustomer(page, name, { owes: { amount: 2000, daysOverdue: 3 } });
  await openTab(page, 'Home');
  await sellFish(page, pace);
  await collectPayments(page, pace);
  await raiseDispute(page, pace);
  await closeDay(page, pace);
  return readAuditLog(page);
}

test('hurried day: doubled taps and a restart in each form leave the same books as a calm day', async ({
  page,
  browser,
}) => {
  test.slow();
  const calmContext = await browser.newContext();
  const [hurriedLog, calmLog] = await Promise.all([runDay(page, HURRIED), runDay(await calmContext.newPage(), CALM)]);
  await calmContext.close();
  expect(hurriedLog).toEqual(calmLog);
});
