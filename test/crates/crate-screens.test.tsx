import { fireEvent, screen } from '@testing-library/react-native';
import { getCustomer } from '../../src/books/customers/customer-store';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

async function openRoute(name: 'NewSale' | 'NewPayment' | 'CustomerCrates', tracksCrates = true) {
  const phone = createTestPhone();
  const fixture = await openPhoneBooks(phone, { tracksCrates });
  const customerId = await fixture.addCustomer();
  await fixture.addSale(customerId, '2026-03-01', 500, { crates: { cratesOut: 7, cratesBack: null } });
  await renderApp(phone).navigateTo(name, { customerId });
  return { readCustomer: () => fixture.books.read(getCustomer, customerId) };
}

test('the sale form has no crates until they are switched on', async () => {
  await openRoute('NewSale', false);
  await screen.findByText('Save sale');
  expect(screen.queryByLabelText('Crates')).toBeNull();
});

test("typing a payment's crates leaves its suggested amount", async () => {
  const { readCustomer } = await openRoute('NewPayment');
  fireEvent(await screen.findByLabelText('Crates back'), 'focus');
  await pressControl('5');
  await pressControl('Save payment');
  expect(await readCustomer()).toMatchObject({ balance: 0, crateCount: 2 });
});

test('a count that was typed before choosing Lost is not saved unseen', async () => {
  const { readCustomer } = await openRoute('CustomerCrates');
  await pressControl('Record crates');
  await fillField('Crates out', '9');
  await pressControl('Lost', 'radio');
  await fillField('Crates lost', '2');
  await pressControl('Save crates');
  expect(await readCustomer()).toMatchObject({ crateCount: 5 });
});

test('half a crate is refused beside its field', async () => {
  await openRoute('CustomerCrates');
  await pressControl('Record crates');
  await fillField('Crates back', '1.5');
  await pressControl('Save crates');
  expect(await screen.findByText('Type a whole number.')).toBeOnTheScreen();
});
