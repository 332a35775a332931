import { groupBy } from '../lib/collections';
import { memoize } from '../lib/memoize';
import type { CustomerAlias } from './customer-search';
import { normalizeName } from './names';

const IGNORED_WORDS = /^m\/s\b|\band\b/g;
const WORD = /[^\s!-/:-@]+/g;

function listNameWords(nameKey: string): string[] {
  return nameKey.replace(IGNORED_WORDS, '').match(WORD) ?? [];
}

/**
 * Returns a phonetic key for each leading run of words, shortest first: "Neela Fish" gives "nl" and "nlf". Two names
 * are similar if the last key of one is among the keys of the other. These keys join far fewer names than those of
 * `createNameSearch`, which must never be used to detect duplicates.
 */
export function listPhoneticKeys(name: string): string[] {
  const words = listNameWords(normalizeName(name)).map((word) =>
    word.replace(/(?!^)[aeiouyh]/g, '').replace(/([a-z])\1+/g, '$1'),
  );
  return words.map((_, index) =>
    words
      .slice(0, index + 1)
      .join('')
      .replace(/(..)s$/, '$1'),
  );
}

/** Returns the letter with which each phonetic key of the name starts, and so those of every similar name too. */
function getInitial(nameKey: string): string | undefined {
  const text = nameKey.replace(IGNORED_WORDS, '');
  return text[text.search(WORD)];
}

export interface PossibleDuplicate<Customer> {
  match: 'sameName' | 'similarName' | 'samePhone';
  customer: Customer;
}

export interface DuplicateCustomerFinder<Customer> {
  findByName(name: string): PossibleDuplicate<Customer> | null;
  /** `phone` is in E.164 form. */
  findByPhone(phone: string | null): PossibleDuplicate<Customer> | null;
}

/** Finds the customer whom a name or phone number may repeat, under their present name or a former one. */
export function createDuplicateCustomerFinder<Customer extends CustomerAlias & { aliases: readonly CustomerAlias[] }>(
  customers: readonly Customer[],
): DuplicateCustomerFinder<Customer> {
  const aliases: { customer: Customer; phone: string | null; nameKey: string }[] = [];
  for (const customer of customers) {
    for (const { name, phone } of [customer, ...customer.aliases])
      aliases.push({ customer, phone, nameKey: normalizeName(name) });
  }
  const aliasesByInitial = groupBy(aliases, ({ nameKey }) => getInitial(nameKey));
  const listKeys = memoize(listPhoneticKeys);

  function areNamesSimilar(firstNameKey: string, secondNameKey: string): boolean {
    const [firstKeys, secondKeys] = [listKeys(firstNameKey), listKeys(secondNameKey)];
    return firstKeys.some((key) => key === secondKeys.at(-1)) || secondKeys.some((key) => key === firstKeys.at(-1));
  }

  return {
    findByName(name) {
      const nameKey = normalizeName(name);
      if (nameKey === '') return null;
      const candidates = aliasesByInitial.get(getInitial(nameKey)) ?? [];
      const same = candidates.find((alias) => alias.nameKey === nameKey);
      if (same) return { match: 'sameName', customer: same.customer };
      const similar = candidates.find((alias) => areNamesSimilar(alias.nameKey, nameKey));
      return similar ? { match: 'similarName', customer: similar.customer } : null;
    },
    findByPhone(phone) {
      const same = aliases.find((alias) => phone !== null && alias.phone === phone);
      return same ? { match: 'samePhone', customer: same.customer } : null;
    },
  };
}
