import { listAuditHistory } from '../../src/books/audit/audit-records';
import { listWorklist } from '../../src/books/collect/worklist';
import { listCustomerNames } from '../../src/books/reporting/customer-names';
import { createDuplicateCustomerFinder } from '../../src/domain/similar-names';
import { createAccountFixture } from '../books/account-fixture';
import { TODAY } from '../support/test-books';

test('the history of a bill that moved between namesakes shows both numbers', async () => {
  const fixture = await createAccountFixture();
  const saleId = await fixture.addSale(await fixture.addCustomer('Ravi'), TODAY, 500);
  await fixture.editSale(saleId, 500, { customerId: await fixture.addCustomer('Ravi') });
  const [move] = await fixture.books.read(listAuditHistory, 'sale', saleId);
  expect([move.before.customerName, move.after.customerName]).toEqual(['Ravi #2', 'Ravi #3']);
});

test('reports add a number only to the names of namesakes', async () => {
  const fixture = await createAccountFixture();
  await fixture.addCustomer('Ravi');
  await fixture.addCustomer('RAVI');
  const customers = await fixture.books.read(listCustomerNames);
  expect(customers.map((customer) => customer.customerName)).toEqual(['Neela Fish Stall', 'Ravi #2', 'RAVI #3']);
});

test('Collect tells namesakes apart, and keeps the plain name for a reminder', async () => {
  const fixture = await createAccountFixture();
  await fixture.addCustomer('Ravi');
  await fixture.addSale(await fixture.addCustomer('Ravi'), '2026-03-01', 500);
  expect(await fixture.books.read(listWorklist)).toMatchObject([{ name: 'Ravi', distinctName: 'Ravi #3' }]);
});

describe('a possible duplicate', () => {
  const finder = createDuplicateCustomerFinder([
    { name: 'Neela Fish Stall', phone: '+919000012345', aliases: [{ name: 'Blue Stall', phone: '+919000067890' }] },
    { name: 'Ravi', phone: null, aliases: [] },
  ]);

  test.each([
    ['neela  fish stall', 'sameName'],
    ['Blue Stall', 'sameName'],
    ['Nila Fish Stal', 'similarName'],
    ['Neela', 'similarName'],
    ['Ravi Kumar', 'similarName'],
    ['Neela Hotel', undefined],
    ['Rafi', undefined],
    ['', undefined],
  ])('of the name "%s" is %s', (name, expectedMatch) => {
    expect(finder.findByName(name)?.match).toBe(expectedMatch);
  });

  test.each([
    ['+919000012345', 'samePhone'],
    ['+919000067890', 'samePhone'],
    ['+919000000000', undefined],
    [null, undefined],
  ])('of the phone number %s is %s', (phone, expectedMatch) => {
    expect(finder.findByPhone(phone)?.match).toBe(expectedMatch);
  });
});
