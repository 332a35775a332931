import { createCustomerSearch } from '../../src/domain/customer-search';

const searchCustomers = createCustomerSearch([
  { name: 'Neela Fish Stall', area: 'North Market', phone: '+919000012345' },
  { name: 'Tara Hotel 100%', area: 'Beach Road', phone: null },
  { name: 'കടൽ ഫിഷ്', area: null, phone: null },
]);

test.each([
  ['NEELA', 'Neela Fish Stall'],
  ['beach', 'Tara Hotel 100%'],
  ['stall north', 'Neela Fish Stall'],
  ['2345', 'Neela Fish Stall'],
  ['090000-12345', 'Neela Fish Stall'],
  ['+91 90000 12345', 'Neela Fish Stall'],
  ['%', 'Tara Hotel 100%'],
  ['കടൽ', 'കടൽ ഫിഷ്'],
])('"%s" finds only %s', (text, name) => {
  expect(searchCustomers(text).map((customer) => customer.name)).toEqual([name]);
});
