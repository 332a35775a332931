import { recordWaitingBill } from '../../src/books/sales/waiting-commands';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCustomer } from '../../src/books/customers/customer-store';
import { raiseDispute } from '../../src/books/disputes/dispute-commands';
import { listDraftScreens } from '../../src/books/drafts';
import { createOfficeApp } from '../office/office-app';
import { fillField, pressControl } from '../support/render-app';
import { restartApp } from '../support/restart-app';
import { buildUnpricedLine, TODAY } from '../support/test-books';

type OfficeApp = Awaited<ReturnType<typeof createOfficeApp>>;

async function openSale({ addSale, customerId, openRoute }: OfficeApp) {
  await openRoute('Entry', { entryId: await addSale(customerId, TODAY, 1000) });
}

async function createAppWithReturnDraft() {
  const app = await createOfficeApp();
  await openSale(app);
  await pressControl(/^Return/);
  await fillField('Quantity', '0.25');
  await fillField('Reason', 'Soft at the bottom');
  return app;
}

test('a restored return saves what was typed', async () => {
  const { phone, customerId, getBalance } = await createAppWithReturnDraft();
  await restartApp(phone);
  await pressControl('Save return');
  expect(await getBalance(customerId)).toBe(750);
});

test('a restored return previews its input, also after a second restart', async () => {
  const { phone } = await createAppWithReturnDraft();
  await restartApp(phone);
  await screen.findByDisplayValue('0.25');
  await restartApp(phone);
  expect(await screen.findByRole('status')).toHaveTextContent(/₹750/);
});

test('a restored sheet asks before it closes, and then leaves no draft', async () => {
  const { phone, books } = await createAppWithReturnDraft();
  await restartApp(phone);
  await pressControl('Close');
  await pressControl('Leave');
  expect(await books.read(listDraftScreens)).toEqual([]);
});

test('a saved sheet opens empty the next time', async () => {
  const { phone } = await createAppWithReturnDraft();
  await act(async () => phone.lifecycle.emitState('background'));
  await pressControl('Save return');
  await pressControl(/^Return or/);
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('');
});

test('an untouched sheet is not reopened', async () => {
  const app = await createOfficeApp();
  await openSale(app);
  await pressControl('Raise a dispute');
  await restartApp(app.phone);
  expect(await screen.findByText('Total outstanding')).toBeOnTheScreen();
});

test('a restored bounce is of the cheque that was chosen in the list', async () => {
  const { phone, customerId, addCheque, addCustomer, getBalance, openRoute } = await createOfficeApp();
  const otherCustomerId = await addCustomer('Tara Hotel');
  await addCheque(customerId, '2026-04-08', 500);
  await addCheque(otherCustomerId, TODAY, 900, { chequeNumber: '771002' });
  await openRoute('Cheques');
  const buttons = await screen.findAllByRole('button', { name: 'Mark bounced' });
  await act(async () => fireEvent.press(buttons[1]!));
  await fillField('Charge to the customer', '150');

  await restartApp(phone);
  await screen.findByDisplayValue('150');
  await pressControl('Mark bounced');
  expect([await getBalance(customerId), await getBalance(otherCustomerId)]).toEqual([-500, 150]);
});

test('a restored new customer keeps the name that came from the search', async () => {
  const { phone, books, customerId, openRoute } = await createOfficeApp();
  await openRoute('CustomerPicker', { target: 'NewSale' });
  await fillField('Name, area or phone', 'Tara Hotel');
  await pressControl('New customer');
  await fillField('Area', 'Fort Road');

  await restartApp(phone);
  await pressControl('Save customer');
  expect(await books.read(getCustomer, customerId + 1)).toMatchObject({ name: 'Tara Hotel', area: 'Fort Road' });
});

test('the review of a restored edit has the reason that was typed', async () => {
  const { phone, customerId, addSale, addPayment, openRoute } = await createOfficeApp();
  await addSale(customerId, TODAY, 1000);
  await openRoute('EditPayment', { entryId: await addPayment(customerId, TODAY, 500) });
  await pressControl('Office', 'radio');
  await pressControl('Save changes');
  await fillField('Reason', 'Paid at the counter');

  await restartApp(phone);
  await pressControl('Save changes');
  expect(await screen.findByDisplayValue('Paid at the counter')).toBeOnTheScreen();
});

const SHEETS: [
  string,
  { openScreen: (app: OfficeApp) => Promise<void>; controls: (string | RegExp)[]; field: string },
][] = [
  ['dispute', { openScreen: openSale, controls: ['Raise a dispute'], field: 'Reason' }],
  ['void', { openScreen: openSale, controls: ['Void'], field: 'Reason' }],
  [
    'dispute decision',
    {
      async openScreen({ books, addSale, customerId, openRoute }) {
        const entryId = await addSale(customerId, TODAY, 1000);
        await books.write(raiseDispute, { entryId, reason: 'Short weight' });
        await openRoute('Entry', { entryId });
      },
      controls: ['Decide the dispute'],
      field: 'Amount',
    },
  ],
  [
    'crate',
    {
      openScreen: ({ customerId, openRoute }) => openRoute('CustomerCrates', { customerId }),
      controls: ['Record crates'],
      field: 'Crates out',
    },
  ],
  [
    'transfer',
    {
      async openScreen({ addPayment, customerId, openRoute }) {
        await addPayment(customerId, TODAY, 500, { method: 'transfer' });
        await openRoute('Entry', { entryId: 1 });
      },
      controls: ['Reconcile'],
      field: 'Bank reference',
    },
  ],
  [
    'reopening',
    {
      async openScreen({ closeDate, openRoute }) {
        await closeDate(TODAY);
        await openRoute('EndOfDay', { date: TODAY });
      },
      controls: ['Reopen the day'],
      field: 'Reason',
    },
  ],
  [
    'waiting bill',
    {
      async openScreen({ books, customerId, openRoute }) {
        await books.write(recordWaitingBill, { customerId, date: TODAY, lines: [buildUnpricedLine('Seer', 5)] }, null);
        await openRoute('Ledger', { customerId });
      },
      controls: [/Seer/, 'Drop'],
      field: 'Reason',
    },
  ],
  [
    'numbering',
    {
      openScreen: ({ openRoute }) => openRoute('Settings'),
      controls: [/^Bill and receipt/],
      field: 'Next bill number',
    },
  ],
  [
    'message settings',
    {
      openScreen: ({ customerId, openRoute }) => openRoute('Ledger', { customerId }),
      controls: ['More actions', /^Messages and language/],
      field: 'Phone',
    },
  ],
];

test.each(SHEETS)('the %s sheet comes back with its input', async (_, { openScreen, controls, field }) => {
  const app = await createOfficeApp({ tracksCrates: true });
  await openScreen(app);
  for (const control of controls) await pressControl(control);
  await fillField(field, '417');

  await restartApp(app.phone);
  expect(await screen.findByLabelText(field)).toHaveDisplayValue('417');
});
