import { expect, type Page } from '@playwright/test';
import type { AppLanguage } from '../../src/domain/languages';
import { createTranslatorSource, LANGUAGE_NAMES } from '../../src/text/languages';
import type { Translator } from '../../src/text/translator';
import { expectText, fillField, getButton, getScreen, openTab, pressButton, selectChip } from './support/app';
import { isolatedTest as test } from './support/fixtures';
import { typeOnKeypad } from './support/taps';
import { getRow, openLedger } from './support/trading';

const getTranslator = createTranslatorSource();
const tamil = getTranslator('ta');
const CUSTOMER = 'முருகன் & Sons';

function listAmounts(text: string) {
  return text.match(/₹[\d,.]*\d/g);
}

async function readSharedText(page: Page, content = page.locator('#share-dialog pre')) {
  await expect(content).toContainText(CUSTOMER);
  const text = await content.innerText();
  await page.locator('#share-dialog').getByRole('button', { name: 'Close' }).click();
  return text;
}

async function writeSardineBill(page: Page, t: Translator, quantity: string) {
  await selectChip(page, t('fishNames.sardine'));
  await typeOnKeypad(page, quantity);
  await fillField(page, t('sale.rate'), '140');
  await pressButton(page, t('sale.save'));
}

/** Returns all that the customer was sent, and then the closed day's screen. */
async function tradeOneDay(page: Page, language: AppLanguage) {
  const t = getTranslator(language);
  const openOwnTab = (name: 'Home' | 'Collect' | 'Customers') =>
    page.getByRole('tab', { name: t(`tabs.${name}`) }).click();
  await page.goto('/');
  await selectChip(page, LANGUAGE_NAMES[language]);
  await fillField(page, t('business.name'), 'Harbour Fresh Fish');
  await pressButton(page, t('onboarding.start'));

  await openOwnTab('Customers');
  await pressButton(page, t('customers.newCustomer'));
  await fillField(page, t('customers.name'), CUSTOMER);
  await fillField(page, t('common.phone'), '9000012346');
  await fillField(page, t('customers.creditDays'), '0');
  await pressButton(page, t('customers.saveCustomer'));
  await pressButton(page, t('ledger.moreActions'));
  await getRow(page, t('sending.settings')).click();
  await selectChip(page, LANGUAGE_NAMES.ta);
  await pressButton(page, t('common.save'));

  await pressButton(page, t('ledger.newSale'));
  await writeSardineBill(page, t, '25');
  await pressButton(page, t('savedEntry.sendSlip'));
  const slip = await readSharedText(page);
  await pressButton(page, t('common.back'));

  await openOwnTab('Collect');
  await getRow(page, CUSTOMER).click();
  await typeOnKeypad(page, '1200');
  await pressButton(page, t('payment.save'));
  await pressButton(page, t('collect.reminder', { name: CUSTOMER }));
  const reminder = await readSharedText(page);

  await openOwnTab('Customers');
  await getRow(page, CUSTOMER).click();
  await pressButton(page, t('ledger.statement'));
  await pressButton(page, t('exporting.pdf'));
  const statement = await readSharedText(page, page.frameLocator('#share-dialog iframe').locator('body'));
  await pressButton(page, t('common.back'));
  await expectText(page, t('ledger.receivePayment'));
  await pressButton(page, t('common.back'));

  await openOwnTab('Home');
  await pressButton(page, t('home.endOfDay'));
  await fillField(page, t('closing.countedCash'), '1150');
  await pressButton(page, t('closing.closeDay'));
  await expectText(page, t('daySummary.share'));
  await expectText(page, t('closing.short', { amount: '₹50' }));
  return [slip, reminder, statement, await getScreen(page).innerText()];
}

test('own language: an owner in Malayalam trades with a Tamil customer, with the figures of the English run', async ({
  page,
  browser,
}) => {
  const englishPage = await browser.newPage();
  const [texts, englishTexts] = await Promise.all([tradeOneDay(page, 'ml'), tradeOneDay(englishPage, 'en')]);
  await englishPage.close();

  const [slip, reminder, statement] = texts;
  expect(slip).toContain(tamil('fishNames.sardine'));
  expect(slip).toContain(tamil('slip.newBalance', { balance: '₹3,500' }));
  expect(reminder).toContain(tamil('reminder.dueToday', { amount: '₹2,300' }));
  expect(statement).toContain(tamil('reportLabels.balanceDue'));
  expect(texts.map(listAmounts)).toEqual(englishTexts.map(listAmounts));

  await test.step('the same fish, sold again in English, is one row of the report', async () => {
    const malayalam = getTranslator('ml');
    await pressButton(page, malayalam('common.back'));
    await page.getByRole('tab').last().click();
    await pressButton(page, malayalam('languages.title'));
    await selectChip(page, 'English');
    await openLedger(page, CUSTOMER);
    await pressButton(page, 'New sale');
    await pressButton(page, 'Reopen the day');
    await selectChip(page, 'Missed an entry');
    await pressButton(page, 'Reopen');
    await writeSardineBill(page, getTranslator('en'), '5');
    await expectText(page, 'Bill 2 saved');
    await openTab(page, 'Reports');
    await pressButton(page, /^Sales By/);
    await selectChip(page, 'Fish');
    await expect(getButton(page, /^Sardine/)).toContainText(/30 kg.*₹4,200/);
  });
});
