import type { Page } from '@playwright/test';
import { fillField, getScreen, openMenuItem, openTab, pressButton, pressDevControl, selectChip } from './app';
import { typeOnKeypad } from './taps';
import { openLedger } from './trading';

const SALES_CSV = 'Date,Party,Fish,Qty,Rate\n03/02/2026,Neela Fish Stal,Rohu,2,170\n04/02/2026,Tara,Rohu,3,ask\n';
const BANK_CSV = 'Date,Narration,Deposit\n13/02/2026,UPI/NEELA FISH,740.50\n';

type Action = (page: Page) => Promise<unknown>;

const pressNamed = (name: string | RegExp) => (page) =>
  getScreen(page).getByRole('button', { name, exact: true }).first().click();
const selectNamed = (name: string | RegExp) => (page) => selectChip(page, name);
const goToTab = (name: string) => (page) => openTab(page, name);
const goToMenuItem = (title: string) => (page) => openMenuItem(page, title);
const goToLedger = (page) => openLedger(page, 'Neela Fish Stall');
const typeKeys = (text: string) => (page) => typeOnKeypad(page, text);
const typeRate = (text: string) => (page) => fillField(page, 'Rate', text);
const goBack = pressNamed('Back');
const closeSheet = pressNamed('Close');

function chooseCsv(content: string) {
  return async (page) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a file')]);
    await chooser.setFiles({ name: 'February.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  };
}

/** Each step is the screen's name, text that shows that it has loaded, and the actions that lead to it. */
export const TOURS: Record<string, [string, string | RegExp, ...Action[]][]> = {
  selling: [
    ['home', 'Needs you'],
    ['day-book', /Bill \d/, pressNamed(/^Today's sales/)],
    ['calendar', 'Yesterday', pressNamed('Date: Today')],
    ['customer-picker', 'Regulars', closeSheet, goBack, pressNamed('New sale')],
    ['fish-search', 'By the kg', pressNamed(/₹/), pressNamed('Choose fish')],
    [
      'sale',
      'Save sale',
      pressNamed(/By the kg/),
      typeKeys('12.5'),
      typeRate('220'),
      (page) => getScreen(page).getByRole('radio').nth(2).click(),
      typeKeys('8−1.5'),
      typeRate('260'),
    ],
    ['bill-menu', 'Lump sum', pressNamed('More for this bill')],
    ['paid-now', 'Old balance', closeSheet, pressNamed('Paid now'), selectNamed(/This bill/)],
    ['sale-saved', 'Send slip', pressNamed('Save sale')],
    ['cash-sale', 'Save as cash', pressNamed('Cash sale')],
    ['customers', /₹\d/, goToTab('Customers')],
    [
      'customer-form',
      'Owing since',
      pressNamed('New customer'),
      pressNamed('Opening balance'),
      selectNamed('Already due'),
    ],
    ['country-picker', 'Albania', pressNamed(/^Country code/)],
  ],
  collecting: [
    ['collect', 'overdue from', goToTab('Collect')],
    ['collect-menu', 'Promised date', pressNamed(/^More for/)],
    ['quick-pay', 'Save payment', closeSheet, pressNamed(/₹/), selectNamed('Cash')],
    ['quick-pay-upi', 'Scan to pay', selectNamed('UPI / transfer')],
    ['quick-pay-cheque', 'Cheque date', selectNamed('Cheque')],
    ['choose-bills', 'left', pressNamed('Choose')],
    ['payment-saved', 'Send slip', closeSheet, selectNamed('Cash'), pressNamed('Save payment')],
    ['collect-search', 'Nothing due', (page) => fillField(page, 'Who is paying?', 'Golden')],
    ['receipt', 'Received', (page) => openLedger(page, 'Golden Net Traders'), pressNamed(/^Cash/)],
    ['void', 'What will change', pressNamed('Void')],
    [
      'edit-payment',
      'Save changes',
      closeSheet,
      pressNamed('Edit'),
      (page) => fillField(page, 'Amount received', '900'),
    ],
    ['edit-review', 'What will change', pressNamed('Save changes')],
  ],
  ledger: [
    ['ledger', 'Show to customer', goToLedger],
    ['entry', 'Send slip', pressNamed(/^Bill \d+ (?!· Void)/)],
    ['return', 'Return', pressNamed(/^Return/)],
    ['dispute', 'Raise dispute', closeSheet, pressNamed('Raise a dispute')],
    ['ledger-menu', 'Adjust balance', closeSheet, goBack, pressNamed('More actions')],
    ['adjustment', 'Write-off', pressNamed(/^Adjust balance/)],
    ['statement', /₹\d/, goBack, pressNamed('Statement')],
    ['show-to-customer', 'Scan to pay', goBack, pressNamed('Show to customer')],
  ],
  tidying: [
    ['customer-keypad', 'Regulars', pressNamed('New sale'), pressNamed('Type a customer number')],
    ['notebook', 'customers saved', goToTab('Customers'), pressNamed('Add many')],
    ['notebook-terms', 'Credit days', pressNamed('Change')],
    ['merge-candidates', 'Who is the same', closeSheet, goToLedger, pressNamed('More actions'), pressNamed(/^Merge/)],
    ['merge-customers', 'Balance together', pressNamed(/Amma Pickles/)],
    ['fish', 'Last sold', goToMenuItem('Fish')],
    ['fish-merge', 'cannot be undone', pressNamed(/Katla/), selectNamed('Prawns, medium')],
  ],
  rounds: [
    ['rounds', 'Not entered yet', goToMenuItem('Rounds')],
    [
      'round',
      'Count Salim’s cash',
      pressNamed(/^Salim/),
      typeKeys('5000'),
      pressNamed('Next field'),
      pressNamed('Full'),
      pressNamed('UPI'),
      pressNamed('Next field'),
      typeKeys('1500'),
    ],
    [
      'round-cash',
      'short',
      pressNamed(/^Count Salim/),
      pressNamed('Add an expense'),
      (page) => fillField(page, 'Cash handed over', '6000'),
    ],
    ['round-saved', 'Undo this round', pressNamed('Save round')],
    ['new-round', 'Make the round', goBack, pressNamed('New round')],
    ['slips', 'Old balance', goToMenuItem('Send messages')],
    ['statements', 'Your statement', selectNamed('Statements')],
    ['reminders', 'Kindly tell us', selectNamed('Reminders')],
    ['message-settings', 'Send by', pressNamed('Change')],
    ['crates', 'with customers', closeSheet, goToMenuItem('Crates')],
    ['customer-crates', 'Holds', pressNamed(/^\d/)],
    ['crate-move', 'Will hold', pressNamed('Record crates'), selectNamed('Lost')],
  ],
  office: [
    [
      'edit-sale',
      'Save changes',
      pressNamed(/^Today's sales/),
      pressNamed(/^(?!Cash sale).*Bill \d/),
      pressNamed('Edit'),
    ],
    ['end-of-day', 'Expected cash', goToTab('Home'), pressNamed('End of day')],
    ['note-counter', 'Use this count', pressNamed('Count notes')],
    ['more', 'Audit log', closeSheet, goToTab('More')],
    ['cheques', /₹\d/, goToMenuItem('Cheques')],
    ['bounce', 'Not enough funds', pressNamed(/^Mark bounced/)],
    ['transfers', /₹\d/, closeSheet, goToMenuItem('Transfers')],
    ['disputes', /₹\d/, goToMenuItem('Disputes')],
    ['expenses', /₹\d/, goToMenuItem('Expenses')],
    ['expense-form', 'Save expense', pressNamed('New expense')],
    ['past-closes', /₹\d/, goToMenuItem('Past closes')],
    ['closed-day', ' is closed', pressNamed(/₹\d/)],
    ['audit-log', /₹\d/, goToMenuItem('Audit log')],
    ['check-books', 'The books add up', goToMenuItem('Check the books')],
  ],
  reports: [
    ['reports', /₹\d/, goToTab('Reports'), selectNamed('Last month')],
    ['sales-report', /₹\d/, pressNamed(/^Sales By/)],
    ['fish-report', 'kg', selectNamed('Fish')],
    ['fish-buyers', 'Who bought it', pressNamed(/^Seer/)],
    ['collections-report', /₹\d/, closeSheet, goBack, pressNamed(/^Collections/)],
    ['aging-report', /₹\d/, goBack, pressNamed(/^Receivables aging/)],
    ['balances-report', /₹\d/, goBack, pressNamed(/^Outstanding balances/)],
    ['discounts-report', /₹\d/, goBack, pressNamed(/^Discounts/)],
    ['expenses-report', /₹\d/, goBack, pressNamed(/^Expenses/)],
  ],
  importing: [
    ['import', 'Choose a file', goToMenuItem('Import')],
    ['import-sheet', 'Continue', chooseCsv(SALES_CSV)],
    ['import-columns', 'Match the columns', pressNamed('Continue')],
    ['import-preview', 'will be skipped', pressNamed('Continue')],
    ['bank-matching', 'Choose a file', goToMenuItem('Transfers'), pressNamed(/bank statement/)],
    ['bank-credits', '₹740.50', chooseCsv(BANK_CSV)],
  ],
  safety: [
    ['backup', 'Without Google', goToMenuItem('Backup')],
    ['backup-connected', 'Everything is safe', pressNamed('Sign in to Google')],
    ['restore', 'Newest', pressNamed(/^Restore (?!from a file)/)],
    ['licence', 'Free', goToMenuItem('Licence')],
    ['settings', 'Rounding', goToMenuItem('Settings')],
    ['business-details', 'Tax number', pressNamed(/^Business details/)],
    ['lock-settings', 'Set a PIN', goBack, pressNamed(/^Lock/)],
    ['set-pin', /4 to 6/, pressNamed('Set a PIN')],
    ['onboarding', 'Set up your books', (page) => pressDevControl(page, 'Start as a new phone')],
  ],
};
