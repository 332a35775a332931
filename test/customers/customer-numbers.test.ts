import { listCustomers } from '../../src/books/customers/customer-list';
import { editCustomer, getCustomer } from '../../src/books/customers/customer-store';
import { launchApp } from '../backup/backup-phone';
import { createVersion1Phone } from '../formats/fixtures';
import { createImportBooks, type ImportBooks } from '../importing/support';
import { expectViolation } from '../support/expect-violation';

let fixture: ImportBooks;
let neelaId: number, taraId: number;

beforeEach(async () => {
  fixture = await createImportBooks();
  neelaId = await fixture.addCustomer('Neela');
  taraId = await fixture.addCustomer('Tara');
});

const getNumber = async (customerId: number) => (await fixture.books.read(getCustomer, customerId)).customerNumber;
const setNumber = (customerId: number, customerNumber: number) =>
  fixture.books.write(editCustomer, customerId, { customerNumber });

test('customers are numbered in order', async () => {
  expect([await getNumber(neelaId), await getNumber(taraId)]).toEqual([1, 2]);
});

test('a number can be changed', async () => {
  await setNumber(neelaId, 40);
  expect(await getNumber(neelaId)).toBe(40);
});

test('a number in use is rejected with the name of its holder', async () => {
  await expect(setNumber(neelaId, 2)).rejects.toMatchObject({
    violation: { code: 'customerNumberTaken', name: 'Tara' },
    field: 'customerNumber',
  });
});

test.each([0, 100_000, 1.5])('the number %d is rejected', async (customerNumber) => {
  await expectViolation(fixture.addCustomer('Usha', { customerNumber }), 'outOfRange', 'customerNumber');
});

test('a long number for an earlier customer does not lengthen the next one', async () => {
  await setNumber(neelaId, 9999);
  expect(await getNumber(await fixture.addCustomer('Usha'))).toBe(3);
});

test('the next number skips those in use', async () => {
  await setNumber(neelaId, 3);
  expect(await getNumber(await fixture.addCustomer('Usha'))).toBe(4);
});

test('imported customers continue the numbers', async () => {
  await fixture.importSheet('customers', ['Name,Area', 'Usha,Kaloor', 'Venu,Aroor']);
  expect((await fixture.books.read(listCustomers)).map((customer) => customer.customerNumber)).toEqual([1, 2, 3, 4]);
});

test('customers of version 1 are numbered in the order of creation, archived ones last', async () => {
  const phone = await createVersion1Phone(['UPDATE customer SET archivedAt = iif(id = 1, 1, NULL)']);
  const { driver } = await launchApp(phone);
  const rows = await driver.query<{ id: number; customerNumber: number }>(
    'SELECT id, customerNumber FROM customer ORDER BY id',
  );
  expect(rows.map((row) => row.customerNumber)).toEqual([rows.length, ...rows.slice(1).map((_, index) => index + 1)]);
});
