import { createCustomerSearch } from '../../src/domain/customer-search';

function buildCustomer(customerNumber: number, name: string, overrides = {}) {
  return { customerNumber, name, area: null, phone: null, aliases: [], ...overrides };
}

const searchCustomers = createCustomerSearch([
  buildCustomer(120, 'Neela Fish Stall', { area: 'North Market', phone: '+919000012345' }),
  buildCustomer(12, 'Tara Hotel 100%', { area: 'Harbour Road' }),
  buildCustomer(3, 'കടൽ ഫിഷ്', { aliases: [{ name: 'Ocean Mart', phone: '+919000067890' }] }),
  buildCustomer(4, 'Ravi', { phone: '+919847111222' }),
  buildCustomer(5, 'Ravi'),
]);

const listNumbers = (text: string) => searchCustomers(text).map((customer) => customer.customerNumber);

test.each([
  ['NEELA', 120],
  ['harbour', 12],
  ['stall north', 120],
  ['2345', 120],
  ['090000-12345', 120],
  ['+91 90000 12345', 120],
  ['+91-98471-11222', 4],
  ['(0091) 98471.11222', 4],
  ['९८४७१', 4],
  ['neela 2345', 120],
  ['Ravi #5', 5],
  ['%', 12],
  ['100', 12],
  ['കടൽ', 3],
  ['ocean', 3],
  ['67890', 3],
])('"%s" finds only customer %i', (text, customerNumber) => {
  expect(listNumbers(text)).toEqual([customerNumber]);
});

test('the exact customer number comes before those that start with it', () => {
  expect(listNumbers('12')).toEqual([12, 120]);
});
