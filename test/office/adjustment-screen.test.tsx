import { screen, waitFor } from '@testing-library/react-native';
import { getDayTotals } from '../../src/books/closing/day-totals';
import { fillField, pressControl } from '../support/render-app';
import { TODAY, toPaise } from '../support/test-books';
import { createOfficeApp } from './office-app';

async function openAdjustment(balance: number) {
  const app = await createOfficeApp();
  if (balance > 0) await app.addSale(app.customerId, TODAY, balance);
  else await app.addPayment(app.customerId, TODAY, -balance);
  await app.openRoute('Adjustment', { customerId: app.customerId });
  return app;
}

async function saveAdjustment(label: string) {
  await pressControl(label);
  await waitFor(() => expect(screen.queryAllByText(label).length).toBe(0));
}

test('"All of it" writes off the whole balance', async () => {
  const { customerId, getBalance } = await openAdjustment(1234.5);
  await pressControl('Write-off', 'radio');
  await pressControl('All of it');
  await saveAdjustment('Save write-off');

  expect(await getBalance(customerId)).toBe(0);
});

test('a waiver above the balance shows the limit', async () => {
  await openAdjustment(500);
  await fillField('Amount', '501');
  await pressControl('Save waiver');

  expect(await screen.findByText('This cannot be more than the ₹500 owed.')).toBeOnTheScreen();
});

test("a waiver's suggested reason is not kept for a charge", async () => {
  await openAdjustment(500);
  await pressControl('Goodwill', 'radio');
  await pressControl('Charge', 'radio');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});

test('a typed reason stays when the kind changes', async () => {
  await openAdjustment(500);
  await fillField('Reason', 'Broken box');
  await pressControl('Charge', 'radio');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Broken box');
});

test('a charge raises the balance', async () => {
  const { customerId, getBalance } = await openAdjustment(500);
  await pressControl('Charge', 'radio');
  await fillField('Amount', '40');
  await saveAdjustment('Save charge');

  expect(await getBalance(customerId)).toBe(540);
});

test('an advance defaults to a cash refund', async () => {
  const { books } = await openAdjustment(-300);
  await fillField('Amount', '100');
  await saveAdjustment('Save refund');

  expect(await books.read(getDayTotals, TODAY)).toMatchObject({ cashRefunds: toPaise(100) });
});

test('the resulting balance shows before Save', async () => {
  await openAdjustment(500);
  await fillField('Amount', '40');

  expect(await screen.findByRole('status', { name: /will owe/ })).toHaveTextContent(/₹460$/);
});

test('a refund of an uncleared cheque gets a warning', async () => {
  const { customerId, addCheque, openRoute } = await createOfficeApp();
  await addCheque(customerId, TODAY, 300);
  await openRoute('Adjustment', { customerId });
  await fillField('Amount', '100');

  expect(screen.getByText(/Cheques for ₹300 have not cleared/)).toBeOnTheScreen();
});
