import { normalizeName } from './names';

interface Searchable {
  name: string;
  area: string | null;
  phone: string | null;
}

/** Returns a function that finds the customers whose name, area and phone together contain every typed word. */
export function createCustomerSearch<Item extends Searchable>(customers: readonly Item[]): (text: string) => Item[] {
  const index = customers.map((customer) => ({
    customer,
    key: normalizeName(`${customer.name} ${customer.area ?? ''} ${customer.phone ?? ''}`),
  }));
  return (text) => {
    // Stored phone numbers have no trunk prefix or punctuation.
    const words = normalizeName(text)
      .split(' ')
      .map((word) => (/^[\d()-]+$/.test(word) ? word.replace(/\D/g, '').replace(/^0(?=[1-9])/, '') : word));
    return index.filter(({ key }) => words.every((word) => key.includes(word))).map(({ customer }) => customer);
  };
}
