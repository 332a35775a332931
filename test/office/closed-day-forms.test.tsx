import { screen } from '@testing-library/react-native';
import { TODAY } from '../support/test-books';
import { createOfficeApp } from './office-app';

const NOTICE = '10 Apr 2026 is closed.';

test('the expense form reports a closed day before anything is typed', async () => {
  const { closeDate, openRoute } = await createOfficeApp();
  await closeDate(TODAY);
  await openRoute('ExpenseForm');

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('the refund form reports a closed day before anything is typed', async () => {
  const { customerId, addPayment, closeDate, openRoute } = await createOfficeApp();
  await addPayment(customerId, TODAY, 500);
  await closeDate(TODAY);
  await openRoute('Adjustment', { customerId });

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});
