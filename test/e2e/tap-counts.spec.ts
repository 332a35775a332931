import { expect, type Page } from '@playwright/test';
import { expectText, getScreen, openTab, pressButton, selectChip, startBusiness } from './support/app';
import { test } from './support/fixtures';
import { countTaps, typeOnKeypad } from './support/taps';
import { addCustomer, addSale, getRow } from './support/trading';

const CUSTOMER = 'கொடி & Sons #2';

test.beforeEach(async ({ page }) => {
  await startBusiness(page);
  await addCustomer(page, CUSTOMER, { phone: '9000012346' });
  await addSale(page, { fish: 'Sardine', rate: 140, quantity: 10, daysAgo: 10 });
});

async function sellSardines(page: Page, quantity: string, setRate?: () => Promise<void>) {
  await getRow(page, CUSTOMER).click();
  await selectChip(page, 'Sardine');
  await typeOnKeypad(page, quantity);
  await setRate?.();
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

test('tap counts: a further sale takes 4 at a rate from a chip, typed or left for later, and a last order 3', async ({
  page,
}) => {
  await openTab(page, 'Home');
  await pressButton(page, 'New sale');
  const sameAgainTaps = await countTaps(page, async () => {
    await getRow(page, CUSTOMER).click();
    await pressButton(page, /^Same again/);
    await pressButton(page, 'Save sale');
  });
  await expectText(page, 'Bill 2 saved · ₹1,400');
  const chipTaps = await countTaps(page, () => sellSardines(page, '2', () => pressButton(page, /Theirs/)));
  await expectText(page, 'Bill 3 saved · ₹280');
  const typedTaps = await countTaps(page, () =>
    sellSardines(page, '2', async () => {
      await pressButton(page, 'Next field');
      await typeOnKeypad(page, '150');
    }),
  );
  await expectText(page, 'Bill 4 saved · ₹300');
  const laterTaps = await countTaps(page, () => sellSardines(page, '2', () => selectChip(page, 'Rate later')));
  await expectText(page, 'Saved, rate to follow');

  expect([chipTaps, typedTaps, laterTaps, sameAgainTaps]).toEqual([4, 4, 4, 3]);
});

test('tap counts: each further buyer of one lot takes 2', async ({ page }) => {
  await addCustomer(page, 'Tara');
  await openTab(page, 'Home');
  await pressButton(page, 'New sale');
  await sellSardines(page, '12');
  await getScreen(page)
    .getByRole('checkbox', { name: /Keep fish/ })
    .click();
  const tapCount = await countTaps(page, async () => {
    await getRow(page, 'Tara').click();
    await typeOnKeypad(page, '8');
    await pressButton(page, 'Save sale');
  });

  await expectText(page, 'Bill 3 saved · ₹1,120');
  await expectText(page, 'Sardine today: 20 kg to 2 buyers');
  expect(tapCount).toBe(2);
});

test('tap counts: pricing every waiting bill of one fish takes 3 from Home', async ({ page }) => {
  await openTab(page, 'Home');
  await pressButton(page, 'New sale');
  for (const quantity of ['12', '8']) await sellSardines(page, quantity, () => selectChip(page, 'Rate later'));
  await openTab(page, 'Home');
  const tapCount = await countTaps(page, async () => {
    await pressButton(page, /^2 bills still need a rate/);
    await selectChip(page, 'Sardine · 2');
    await typeOnKeypad(page, '150');
    await pressButton(page, 'Save 2 bills');
  });

  await expectText(page, '2 bills saved · ₹3,000');
  expect(tapCount).toBe(3);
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
