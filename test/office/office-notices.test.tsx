import { screen } from '@testing-library/react-native';
import { raiseDispute } from '../../src/books/disputes/dispute-commands';
import { recordWaitingBill } from '../../src/books/sales/waiting-commands';
import { pressControl, renderApp } from '../support/render-app';
import { buildUnpricedLine, TODAY } from '../support/test-books';
import { createOfficeApp } from './office-app';

test('a cheque to deposit leads to the pending cheques', async () => {
  const { phone, customerId, addCheque } = await createOfficeApp();
  await addCheque(customerId, TODAY, 500);
  renderApp(phone);
  await pressControl(/1 cheque to deposit/);

  expect(await screen.findByText('1 pending · ₹500')).toBeOnTheScreen();
});

test('an open dispute leads to the open disputes', async () => {
  const { phone, books, customerId, addSale } = await createOfficeApp();
  await books.write(raiseDispute, { entryId: await addSale(customerId, TODAY, 500), reason: 'Wrong rate' });
  renderApp(phone);
  await pressControl(/1 open dispute/);

  expect(await screen.findByText(/Bill 1 · Wrong rate/)).toBeOnTheScreen();
});

test('an unclosed yesterday leads to its End of day', async () => {
  const { phone, customerId, addSale } = await createOfficeApp();
  await addSale(customerId, '2026-04-09', 500);
  renderApp(phone);
  await pressControl(/Yesterday is not closed/);

  expect(await screen.findByText('Thursday 9 April')).toBeOnTheScreen();
});

test('several unclosed days are named in one row', async () => {
  const { phone, customerId, addSale, closeDate } = await createOfficeApp();
  await closeDate('2026-04-03');
  for (const date of ['2026-04-04', '2026-04-07']) await addSale(customerId, date, 500);
  renderApp(phone);

  expect(await screen.findByRole('button', { name: /2 days are not closed/ })).toHaveTextContent(/4 Apr · 7 Apr$/);
});

test('a waiting bill leads to Set rates', async () => {
  const { phone, books, customerId } = await createOfficeApp();
  await books.write(recordWaitingBill, { customerId, date: TODAY, lines: [buildUnpricedLine('Seer', 20)] }, null);
  renderApp(phone);
  await pressControl(/1 bill still needs a rate/);

  expect(await screen.findByText('1 bill is waiting')).toBeOnTheScreen();
});
