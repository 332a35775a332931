import { screen } from '@testing-library/react-native';
import { listAuditHistory } from '../../src/books/audit/audit-records';
import { listSaleLines } from '../../src/books/sales/sale-lines';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { type TestBooks, TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';

let phone: TestPhone, fixture: TestBooks;
let customerId: number, saleId: number;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone);
  customerId = await fixture.addCustomer('Neela');
  saleId = await fixture.addSale(customerId, '2026-04-09', 200);
});

async function saveChanges() {
  await pressControl('Save changes');
  await pressControl('Confirm changes');
}

test('opens with no line active, so that a fish adds a line', async () => {
  await renderApp(phone).navigateTo('EditSale', { entryId: saleId });
  await pressControl('Sardine', 'radio');
  await fillField('Quantity', '2');
  await saveChanges();
  expect(await fixture.getBalance(customerId)).toBe(600);
});

test('asks for the reason at Save, and suggests it from what changed', async () => {
  await renderApp(phone).navigateTo('EditSale', { entryId: saleId });
  await pressControl(/^1 kg/);
  await fillField('Rate', '250');
  await pressControl('Save changes');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Wrong rate');
  expect(await fixture.getBalance(customerId)).toBe(200);
});

test('without a change asks nothing and logs nothing', async () => {
  await renderApp(phone).navigateTo('EditSale', { entryId: saleId });
  await pressControl('Save changes');
  await screen.findByText('Total outstanding');
  expect(await fixture.books.read(listAuditHistory, 'sale', saleId)).toMatchObject([{ action: 'create' }]);
});

test("keeps a line's rate when its fish is changed", async () => {
  await fixture.addSale(customerId, '2026-04-09', 0, {
    lines: [{ item: 'Rohu', unit: 'kg', quantityThousandths: 1000, rate: 170_00 }],
  });
  await renderApp(phone).navigateTo('EditSale', { entryId: saleId });
  await pressControl(/^1 kg/);
  await pressControl('More for this bill');
  await pressControl(/^Change Sardine/);
  await pressControl(/^Rohu/);
  await saveChanges();
  expect(await fixture.books.read(listSaleLines, saleId)).toMatchObject([{ item: 'Rohu', rate: 200_00 }]);
});

test('can move the sale to another customer, whose terms it takes', async () => {
  const otherId = await fixture.addCustomer('Tara', { creditDays: 30 });
  await renderApp(phone).navigateTo('EditSale', { entryId: saleId });
  await pressControl('Customer: Neela');
  await pressControl(/Tara/);
  expect(await screen.findByText('Total · due 9 May')).toBeOnTheScreen();
  await saveChanges();
  expect([await fixture.getBalance(customerId), await fixture.getBalance(otherId)]).toEqual([0, 200]);
});

async function editMiddleLine() {
  const lines = ['Rohu', 'Katla', 'Squid'].map((item) => ({
    item,
    unit: 'kg',
    quantityThousandths: 1000,
    rate: 100,
  }));
  const entryId = await fixture.addSale(customerId, TODAY, 0, { lines });
  await renderApp(phone).navigateTo('EditSale', { entryId });
  await pressControl(/^Katla/);
  return entryId;
}

test('keeps the order of the lines when an earlier one is removed', async () => {
  const entryId = await editMiddleLine();
  await pressControl('Remove Rohu');
  await saveChanges();
  expect(await fixture.books.read(listSaleLines, entryId)).toMatchObject([{ item: 'Katla' }, { item: 'Squid' }]);
});

test('keeps the order of the lines', async () => {
  const entryId = await editMiddleLine();
  await fillField('Quantity', '5');
  await saveChanges();
  expect(await fixture.books.read(listSaleLines, entryId)).toMatchObject([
    { item: 'Rohu' },
    { item: 'Katla', quantityThousandths: 5000 },
    { item: 'Squid' },
  ]);
});
