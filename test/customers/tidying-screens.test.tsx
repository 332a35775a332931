import { act, fireEvent, screen } from '@testing-library/react-native';
import { LANGUAGE_SETTING } from '../../src/books/business/language';
import { listCustomers } from '../../src/books/customers/customer-list';
import { listHiddenItems, listItems, renameItem, setItemHidden } from '../../src/books/items/item-store';
import { createTranslatorSource } from '../../src/text/languages';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { type TestBooks, TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';

let phone: TestPhone, fixture: TestBooks;
let customerId: number;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone);
  customerId = await fixture.addCustomer();
  await fixture.addSale(customerId, TODAY, 0, {
    lines: ['Sardine', 'മത്തി'].map((item) => ({ item, unit: 'kg', quantityThousandths: 1000, rate: 100_00 })),
  });
});

describe('the list of fish', () => {
  beforeEach(async () => {
    await renderApp(phone).navigateTo('Fish');
    await pressControl(/മത്തി/);
  });

  test('warns before a new name merges two fish', async () => {
    await fillField('Name', 'sardine');
    expect(await screen.findByText(/“മത്തി” becomes “Sardine” on every bill/)).toBeOnTheScreen();
    await pressControl('Merge');
    expect(await fixture.books.read(listItems)).toMatchObject([{ name: 'Sardine' }]);
  });

  test('hides a fish', async () => {
    await pressControl('Hide from new bills');
    await screen.findByText('Hidden');
    expect(await fixture.books.read(listHiddenItems)).toMatchObject([{ name: 'മത്തി' }]);
  });
});

test("two fish that have one name in the owner's language merge without retyping it", async () => {
  const tamil = createTranslatorSource()('ta');
  const name = tamil('fishNames.sardine');
  await fixture.books.write(renameItem, 2, name);
  await fixture.books.write(LANGUAGE_SETTING.setValue, 'ta');
  await renderApp(phone).navigateTo('Fish');
  fireEvent.press((await screen.findAllByText(name))[1]);
  await pressControl(tamil('fish.merge'));
  expect(await fixture.books.read(listItems)).toMatchObject([{ name: 'Sardine' }]);
});

describe("the sale form's search", () => {
  async function searchFish(text: string) {
    await renderApp(phone).navigateTo('NewSale', { customerId });
    await pressControl('Choose fish');
    await fillField('Fish name', text);
  }

  test('finds a fish across scripts', async () => {
    await searchFish('mathi');
    expect(await screen.findByRole('button', { name: /മത്തി/ })).toBeOnTheScreen();
  });

  test('offers a common fish that was never sold', async () => {
    await searchFish('katla');
    expect(await screen.findByRole('button', { name: /Catla/ })).toBeOnTheScreen();
  });

  test('keeps the typed name on Enter, instead of one that sounds like it', async () => {
    await searchFish('Mota');
    await act(async () => fireEvent(screen.getByLabelText('Fish name'), 'submitEditing'));
    expect(await screen.findByRole('radio', { name: 'Mota', checked: true })).toBeOnTheScreen();
  });

  test('leaves out a hidden fish, even a common one', async () => {
    await fixture.books.write(setItemHidden, 1, true);
    await searchFish('sard');
    expect(screen.queryByText('Sardine', { includeHiddenElements: true })).toBeNull();
  });
});

test('the first bill of empty books offers common fish', async () => {
  const newPhone = createTestPhone();
  const buyerId = await (await openPhoneBooks(newPhone)).addCustomer();
  await renderApp(newPhone).navigateTo('NewSale', { customerId: buyerId });
  expect(await screen.findByRole('radio', { name: 'Mackerel' })).toBeOnTheScreen();
});

test('merging from the ledger of the customer who goes ends in the ledger of the one who stays', async () => {
  const duplicateId = await fixture.addCustomer('Nila Stall');
  await fixture.addSale(duplicateId, TODAY, 300);
  await renderApp(phone).navigateTo('Ledger', { customerId: duplicateId });
  for (const name of ['More actions', /Merge customers/, /Neela Fish Stall/]) await pressControl(name);
  expect(await screen.findByText('Merging cannot be undone.')).toBeOnTheScreen();
  await pressControl('Entered twice', 'radio');
  await pressControl('Merge');
  await screen.findByText('Receive payment');
  expect(screen.getByRole('heading', { name: 'Neela Fish Stall' })).toBeOnTheScreen();
  expect(await fixture.books.read(listCustomers)).toMatchObject([{ id: customerId, balance: 500_00 }]);
});
