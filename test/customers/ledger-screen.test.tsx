import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

beforeEach(async () => {
  const phone = createTestPhone();
  const { addCustomer, addSale, addPayment } = await openPhoneBooks(phone);
  const customerId = await addCustomer();
  await addSale(customerId, '2026-04-08', 0, {
    lines: [
      { item: 'Pomfret', unit: 'kg', quantityThousandths: 12_000, rate: 1000_00 },
      { item: 'Ice', unit: null, amount: 150_00 },
    ],
  });
  for (const rupees of [1000, 2000]) await addPayment(customerId, TODAY, rupees);
  await renderApp(phone).navigateTo('Ledger', { customerId });
});

test('a bill shows its fish, weight and amount, and the balance after it', async () => {
  const row = within(await screen.findByLabelText(/^Bill 1 /));
  for (const text of ['Pomfret 12 kg +1', '12,150', 'Balance ₹12,150 · Bill 1', '₹9,150 left']) {
    expect(row.getByText(text)).toBeOnTheScreen();
  }
});

test('each day has one heading', async () => {
  expect(await screen.findAllByRole('heading', { name: /^(Today|8 Apr)$/ })).toHaveLength(2);
});

test('a screen reader hears which way an amount counts', async () => {
  expect(await screen.findByLabelText('Cash · ₹2,000 less owed · Balance ₹9,150')).toBeOnTheScreen();
});
