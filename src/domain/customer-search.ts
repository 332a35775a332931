import { normalizeDigits } from './digits';
import { createNameSearch } from './name-search';
import { normalizeName } from './names';

/** A name and phone number by which a customer is known: their own, or those of a customer merged into them. */
export interface CustomerAlias {
  name: string;
  phone: string | null;
}

interface Searchable extends CustomerAlias {
  customerNumber: number | null;
  area: string | null;
  aliases: readonly CustomerAlias[];
}

const NUMERIC_TEXT = /^[\s+().-]*\d[\d\s+().-]*$/;
/** Fewer digits than this occur in most phone numbers. */
const MIN_PHONE_DIGIT_COUNT = 3;

/** Returns the digits of a customer or phone number without a trunk or international prefix, or null for other text. */
export function readSearchDigits(text: string): string | null {
  const latinText = normalizeDigits(normalizeName(text));
  return NUMERIC_TEXT.test(latinText) ? latinText.replace(/\D/g, '').replace(/^0+(?=[1-9])/, '') : null;
}

/** Returns the customer whose number is `text`, if there is one. */
export function findCustomerByNumber<Item extends Searchable>(
  customers: readonly Item[],
  text: string,
): Item | undefined {
  const digits = readSearchDigits(text);
  return customers.find(({ customerNumber }) => String(customerNumber) === digits);
}

function searchByDigits<Item extends Searchable>(customers: readonly Item[], digits: string): Item[] {
  const hasPhoneDigits = (customer: Item): boolean =>
    [customer, ...customer.aliases].some(({ phone }) => phone?.includes(digits));
  return [
    ...customers.filter(({ customerNumber }) => String(customerNumber) === digits),
    ...customers.filter(({ customerNumber }) => String(customerNumber).startsWith(digits)),
    ...(digits.length >= MIN_PHONE_DIGIT_COUNT ? customers.filter(hasPhoneDigits) : []),
  ];
}

/** Returns a function that finds customers by number, phone, name, former name and area, the best match first. */
export function createCustomerSearch<Item extends Searchable>(customers: readonly Item[]): (text: string) => Item[] {
  const searchByName = createNameSearch(customers, ({ name, area, aliases }) =>
    [name, area ?? '', ...aliases.map((alias) => alias.name)].join(' '),
  );

  function searchByNumber(text: string): Item[] {
    const digits = readSearchDigits(text);
    if (digits !== null) return searchByDigits(customers, digits);

    // "ravi 12" or "Ravi #12"
    const [, name, trailingDigits] = /^(.*\D)[\s#](\d+)$/.exec(text.trim()) ?? [];
    if (name === undefined || trailingDigits === undefined) return [];
    const nameMatches = new Set(searchByName(name));
    return searchByDigits(customers, trailingDigits).filter((customer) => nameMatches.has(customer));
  }

  return (text) => [...new Set([...searchByNumber(text), ...searchByName(text)])];
}
