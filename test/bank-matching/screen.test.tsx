import { screen } from '@testing-library/react-native';
import { buildFile, buildWorkbook, type Content } from '../importing/files';
import { pressControl, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';
import { buildCredit, buildWithdrawal, STATEMENT_HEADER } from './support';

/** Tide Hotel owes 1,000 after a pending cheque and an unreconciled transfer, of 500 each. */
async function chooseStatement(content: Content) {
  const phone = createTestPhone();
  const helpers = await openPhoneBooks(phone);
  const customerId = await helpers.addCustomer('Tide Hotel');
  await helpers.addSale(customerId, '2026-04-01', 2000);
  await helpers.addCheque(customerId, '2026-04-01', 500);
  await helpers.addPayment(customerId, '2026-04-01', 500, { method: 'transfer', transferReference: '0002' });
  phone.pickers.nextFile = buildFile(Array.isArray(content) ? [STATEMENT_HEADER, ...content] : content);
  await renderApp(phone).navigateTo('BankMatching');
  await pressControl('Choose a file');
  return { getBalance: () => helpers.getBalance(customerId) };
}

const RETURNED_CHEQUE = [buildCredit(2, 'CLG', '004417'), buildWithdrawal(3, 'CHQ DEP RET', '004417')];

test('a returned cheque is announced, and bounces on confirming', async () => {
  const { getBalance } = await chooseStatement(RETURNED_CHEQUE);
  expect(await screen.findByText('1 cheque will be marked as bounced.')).toBeOnTheScreen();
  await pressControl('Confirm 1 match');
  await screen.findByText('Already recorded');
  expect(await getBalance()).toBe(1500);
});

test('an unticked match is not confirmed', async () => {
  await chooseStatement(RETURNED_CHEQUE);
  await pressControl(/^Tide Hotel/, 'checkbox');
  expect(screen.queryByText('Confirm 1 match')).toBeNull();
});

test('a line is matched to the candidate that the owner taps', async () => {
  const { getBalance } = await chooseStatement([buildCredit(1, 'UPI/607011110002/JOSEPH')]);
  await pressControl(/Who paid this/);
  await pressControl(/Reference fits/);
  expect(await screen.findByText('Already recorded')).toBeOnTheScreen();
  expect(await getBalance()).toBe(1000);
});

test('a match that the owner removes is not ticked again', async () => {
  await chooseStatement([buildCredit(2, 'CLG', '004417')]);
  await pressControl('Confirm 1 match');
  await screen.findByText('Already recorded');
  await pressControl(/Tide Hotel/);
  await pressControl('Remove this match');
  expect(await screen.findByRole('checkbox')).not.toBeChecked();
});

test('adding a line warns of an unconfirmed payment of its amount', async () => {
  await chooseStatement([buildCredit(9, 'UPI/TIDE HOTEL')]);
  await pressControl(/From Tide Hotel/);
  await pressControl('Add as a new payment');
  expect(await screen.findByText(/^₹500 from Tide Hotel on 1 Apr is already in the books/)).toBeOnTheScreen();
});

test('an added payment can be undone', async () => {
  const { getBalance } = await chooseStatement([buildCredit(9, 'UPI/TIDE HOTEL', '', 300)]);
  await pressControl(/From Tide Hotel/);
  await pressControl('Add as a new payment');
  await pressControl('Save payment');
  await screen.findByText('₹300 from Tide Hotel is recorded.');
  expect(await getBalance()).toBe(700);

  await pressControl('Undo');
  await screen.findByText('From Tide Hotel?');
  expect(await getBalance()).toBe(1000);
});

test('each statement of a workbook can be chosen', async () => {
  const buildRows = (rupees: number) => [
    ['Date', 'Narration', 'Deposit'],
    ['2026-04-01', 'UPI', rupees],
  ];
  await chooseStatement(buildWorkbook({ Current: buildRows(100), Savings: buildRows(250) }));
  await pressControl('Savings', 'radio');
  expect(await screen.findAllByText('₹250')).toHaveLength(2);
});

test('a statement above the row limit is refused with the limit', async () => {
  await chooseStatement(Array(40_000).fill('x'));
  expect(await screen.findByText(/^This file has more than 40000 rows/)).toBeOnTheScreen();
});
