import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBusiness, saveBusiness } from '../../src/books/business/business';
import { fillField, pressControl } from '../support/render-app';
import { TODAY } from '../support/test-books';
import { createOfficeApp } from './office-app';

async function saveNextBillNumber(text: string) {
  await pressControl(/Bill and receipt numbers/);
  await fillField('Next bill number', text);
  await pressControl('Save');
}

test('a mistyped next bill number can go down to just above the highest in use', async () => {
  const { customerId, addSale, openRoute } = await createOfficeApp();
  await addSale(customerId, TODAY, 500);
  await openRoute('Settings');
  await saveNextBillNumber('511600');
  await screen.findByText('Next: bill 511600, receipt 1');
  await saveNextBillNumber('2');

  expect(await screen.findByText('Next: bill 2, receipt 1')).toBeOnTheScreen();
});

test('turning kg off and on leaves it the default unit', async () => {
  const { books, openRoute } = await createOfficeApp({ units: ['kg', 'crate'] });
  await openRoute('Settings');
  await pressControl('kg', 'checkbox');
  await screen.findByRole('checkbox', { name: 'kg', checked: false });
  await pressControl('kg', 'checkbox');

  expect(await books.read(getBusiness)).toMatchObject({ units: ['kg', 'crate'] });
});

test('the default unit can be chosen', async () => {
  const { books, openRoute } = await createOfficeApp({ units: ['kg', 'crate'] });
  await openRoute('Settings');
  await pressControl('crate', 'radio');

  expect(await books.read(getBusiness)).toMatchObject({ units: ['crate', 'kg'] });
});

test('settings tapped while the theme is being saved are all kept', async () => {
  const { books, openRoute } = await createOfficeApp();
  await openRoute('Settings');
  await screen.findByText('Dark');
  await act(async () => {
    for (const label of ['Dark', 'Nearest 10', 'crate', 'piece']) fireEvent.press(screen.getByText(label));
  });

  expect(await books.read(getBusiness)).toMatchObject({ theme: 'dark', rounding: 10, units: ['kg', 'crate', 'piece'] });
});

test.each([
  ['follows the country of empty books', false, 'LKR'],
  ['stays when the country of books with amounts changes', true, 'INR'],
])('the currency %s', async (_description, hasSale, currencyCode) => {
  const { books, customerId, addSale } = await createOfficeApp();
  if (hasSale) await addSale(customerId, TODAY, 500);
  await books.write(saveBusiness, { country: 'LK' });

  expect(await books.read(getBusiness)).toMatchObject({ currencyCode });
});
