import { screen } from '@testing-library/react-native';
import { bounceCheque, clearCheque } from '../../src/books/bank/cheque-commands';
import { reconcileTransfer } from '../../src/books/bank/transfer-commands';
import { getEntry } from '../../src/books/entries/entry-queries';
import type { NewPaymentRequest } from '../../src/books/payments/payment-commands';
import { fillField, pressControl } from '../support/render-app';
import { TODAY } from '../support/test-books';
import { createOfficeApp } from './office-app';

const CHEQUE = { method: 'cheque', chequeNumber: '004417' } as const;

async function createAppWithPayment(payment: Partial<NewPaymentRequest>) {
  const app = await createOfficeApp();
  await app.addSale(app.customerId, '2026-04-01', 500);
  const paymentId = await app.addPayment(app.customerId, '2026-04-08', 500, payment);
  return { ...app, paymentId, getPayment: () => app.books.read(getEntry, paymentId) };
}

test('Mark cleared removes a cheque from the pending list', async () => {
  const { openRoute, getPayment } = await createAppWithPayment(CHEQUE);
  await openRoute('Cheques');
  await pressControl('Mark cleared');
  await pressControl('Mark cleared');

  await screen.findByText('No cheques are pending.');
  expect(await getPayment()).toMatchObject({ chequeStatus: 'cleared', confirmedOn: TODAY });
});

test('Mark bounced adds the cheque and the charge to the balance', async () => {
  const { openRoute, customerId, getBalance } = await createAppWithPayment(CHEQUE);
  await openRoute('Cheques');
  await pressControl('Mark bounced');
  await fillField('Charge to the customer', '150');
  await pressControl('Mark bounced');

  await screen.findByText('No cheques are pending.');
  expect(await getBalance(customerId)).toBe(650);
});

test('a post-dated cheque is marked and cannot be cleared', async () => {
  await (await createAppWithPayment({ ...CHEQUE, chequeDate: '2026-04-20' })).openRoute('Cheques');

  expect(await screen.findByText('Post-dated')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark cleared' })).toBeDisabled();
});

test('a cheque that was presented again has no further actions', async () => {
  const { books, openRoute, paymentId } = await createAppWithPayment(CHEQUE);
  await books.write(bounceCheque, { paymentId, date: TODAY });
  await openRoute('Cheques');
  await pressControl('Bounced', 'radio');
  await pressControl('Present again');
  await screen.findByText('What will change');
  await pressControl('Present again');

  expect(await screen.findByText('Presented again')).toBeOnTheScreen();
  expect(screen.queryByText('Back to pending')).toBeNull();
});

test('a cleared cheque goes back to pending from its entry', async () => {
  const { books, openRoute, paymentId } = await createAppWithPayment(CHEQUE);
  await books.write(clearCheque, { paymentId, date: TODAY });
  await openRoute('Entry', { entryId: paymentId });
  await pressControl('Back to pending');
  await pressControl('Wrong cheque', 'radio');
  await pressControl('Back to pending');

  expect(await screen.findByText(/Cheque: was Cleared, now Pending/)).toBeOnTheScreen();
});

test('ticking a transfer stores its bank reference', async () => {
  const { openRoute, getPayment } = await createAppWithPayment({ method: 'transfer' });
  await openRoute('Transfers');
  await pressControl(/Neela Fish Stall/, 'checkbox');
  await fillField('Bank reference', 'UTR 991');
  await pressControl('Reconcile');

  await screen.findByText('No transfers to reconcile.');
  expect(await getPayment()).toMatchObject({ confirmedOn: TODAY, bankReference: 'UTR 991' });
});

test('a bank reference that confirmed another transfer shows a warning', async () => {
  const { books, customerId, addPayment, openRoute, paymentId } = await createAppWithPayment({ method: 'transfer' });
  await books.write(reconcileTransfer, { paymentId, bankReference: 'UTR991' });
  await addPayment(customerId, TODAY, 300, { method: 'transfer' });
  await openRoute('Transfers');
  await pressControl(/Neela Fish Stall/, 'checkbox');
  await fillField('Bank reference', 'utr991 ');

  expect(await screen.findByText(/Used before: Neela Fish Stall/)).toBeOnTheScreen();
});

test('unticking a transfer makes it unreconciled', async () => {
  const { books, openRoute, paymentId, getPayment } = await createAppWithPayment({ method: 'transfer' });
  await books.write(reconcileTransfer, { paymentId });
  await openRoute('Transfers');
  await pressControl('Reconciled', 'radio');
  await pressControl(/Neela Fish Stall/, 'checkbox');
  await pressControl('Untick');

  await screen.findByText('No transfer has been reconciled.');
  expect(await getPayment()).toMatchObject({ confirmedOn: null });
});
