import { screen } from '@testing-library/react-native';
import { recordReturn } from '../../src/books/adjustments/record-return';
import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { raiseDispute } from '../../src/books/disputes/dispute-commands';
import { fillField, pressControl } from '../support/render-app';
import { TODAY, toPaise } from '../support/test-books';
import { createOfficeApp } from './office-app';

async function createAppWithSale() {
  const app = await createOfficeApp({ rounding: 10 });
  const saleId = await app.addSale(app.customerId, '2026-04-08', 999);
  return { ...app, saleId, openSale: () => app.openRoute('Entry', { entryId: saleId }) };
}

async function openDisputedSale() {
  const app = await createAppWithSale();
  await app.books.write(raiseDispute, { entryId: app.saleId, reason: 'Wrong rate' });
  await app.openSale();
  return app;
}

test('a sale shows its line, round off and due date', async () => {
  await (await createAppWithSale()).openSale();

  expect(await screen.findByText('1 kg × ₹999')).toBeOnTheScreen();
  expect(screen.getByText('+₹1')).toBeOnTheScreen();
  expect(screen.getByText('15 Apr 2026')).toBeOnTheScreen();
});

test('an allocation that a bounce ended is marked', async () => {
  const { books, customerId, addCheque, openSale } = await createAppWithSale();
  await books.write(bounceCheque, { paymentId: await addCheque(customerId, '2026-04-08', 400), date: TODAY });
  await openSale();

  expect(await screen.findByRole('button', { name: /Cheque 004417/ })).toHaveTextContent(/Ended.*bounced today/);
});

test('a void appears in the history with before and after', async () => {
  await (await createAppWithSale()).openSale();
  await pressControl('Void');
  await fillField('Reason', 'Entered twice');
  await pressControl('Void');

  expect(await screen.findByText(/Status: was Active, now Void\s+Reason: Entered twice/)).toBeOnTheScreen();
});

test.each(['Edit', 'Void'])('%s reports an open dispute before asking for input', async (action) => {
  await openDisputedSale();
  await pressControl(action);

  expect(await screen.findByText('“Bill 1” has an open dispute. Decide it first.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reason')).toBeNull();
});

test('opening the void sheet plays no haptic feedback', async () => {
  const { phone, openSale } = await createAppWithSale();
  const feedbackSpy = jest.spyOn(phone.haptics, 'playFeedback');
  await openSale();
  await pressControl('Void');
  await screen.findByText('Void “Bill 1”?');

  expect(feedbackSpy).not.toHaveBeenCalled();
});

test('Void reports a tied return in a closed day before asking for input', async () => {
  const { books, saleId, closeDate, openSale } = await createAppWithSale();
  await books.write(recordReturn, { saleId, date: '2026-04-09', amount: toPaise(100) });
  await closeDate('2026-04-09');
  await openSale();
  await pressControl('Void');

  expect(await screen.findByText('9 Apr 2026 is closed, so “Return” cannot be changed.')).toBeOnTheScreen();
});

test('reopening the day from the entry unblocks Void', async () => {
  const { closeDate, openSale } = await createAppWithSale();
  await closeDate('2026-04-08');
  await openSale();
  await pressControl('Void');
  await pressControl('Reopen the day');
  await fillField('Reason', 'Wrong entry');
  await pressControl('Reopen');
  await pressControl('Void');

  expect(await screen.findByText('Void “Bill 1”?')).toBeOnTheScreen();
});

test('a return by weight is credited at its share of the total', async () => {
  const { customerId, getBalance, openSale } = await createAppWithSale();
  await openSale();
  await pressControl('Return or short weight');
  await fillField('Quantity', '0.5');
  await pressControl('Save return');

  await screen.findAllByText('Return on bill 1');
  expect(await getBalance(customerId)).toBe(500);
});

test('a return that would turn a waiver into an advance asks whether to void the waiver', async () => {
  const { customerId, addPayment, getBalance, openSale } = await createAppWithSale();
  await addPayment(customerId, TODAY, 950, { waivedAmount: toPaise(50) });
  await openSale();
  await pressControl('Return or short weight');
  await pressControl('By amount', 'radio');
  await fillField('Amount', '50');
  await pressControl('Spoiled', 'radio');
  await pressControl('Void', 'radio');
  await pressControl('Save return');

  await screen.findAllByText('Return on bill 1');
  expect(await getBalance(customerId)).toBe(0);
});

test('a return above the total of the bill shows the limit', async () => {
  await (await createAppWithSale()).openSale();
  await pressControl('Return or short weight');
  await pressControl('By amount', 'radio');
  await fillField('Amount', '1001');
  await pressControl('Save return');

  expect(await screen.findByText('At most ₹1,000 can be taken off this bill.')).toBeOnTheScreen();
});

test('accepting a dispute with "Owes more" raises the balance', async () => {
  const { customerId, getBalance } = await openDisputedSale();
  await pressControl('Decide the dispute');
  await pressControl('Owes more', 'radio');
  await fillField('Amount', '50');
  await pressControl('Accept dispute');

  await screen.findByText(/accepted 10 Apr · ₹50 more/);
  expect(await getBalance(customerId)).toBe(1050);
});

test('rejecting a dispute keeps the balance', async () => {
  const { customerId, getBalance } = await openDisputedSale();
  await pressControl('Decide the dispute');
  await pressControl('Reject', 'radio');
  await pressControl('Reject dispute');

  await screen.findByText(/rejected 10 Apr/);
  expect(await getBalance(customerId)).toBe(1000);
});
