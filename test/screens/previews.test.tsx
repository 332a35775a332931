import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

test('moving a payment with a waiver previews the balance that is then stored', async () => {
  const phone = createTestPhone();
  const { addCustomer, addSale, addPayment, getBalance } = await openPhoneBooks(phone);
  const [firstId, secondId] = [await addCustomer(), await addCustomer('Tara Hotel')];
  await addSale(firstId, TODAY, 1000);
  await addSale(secondId, TODAY, 5000);
  await renderApp(phone).navigateTo('EditPayment', {
    entryId: await addPayment(firstId, TODAY, 950, { waivedAmount: 50_00 }),
  });
  await pressControl(/^Customer: /);
  await pressControl(/Tara Hotel/);
  await screen.findByText('₹4,000');
  await pressControl('Wrong customer', 'radio');
  await pressControl('Save changes');

  expect(await getBalance(secondId)).toBe(4000);
});

test('a return of all the weight on a discounted bill previews the bill total', async () => {
  const phone = createTestPhone();
  const { addCustomer, addSale } = await openPhoneBooks(phone);
  await renderApp(phone).navigateTo('Entry', {
    entryId: await addSale(await addCustomer(), TODAY, 1000, { discount: 200_00 }),
  });
  await pressControl('Return or short weight');
  await fillField('Quantity', '1');

  expect(await screen.findByText(/this comes to ₹800/)).toBeVisible();
});
