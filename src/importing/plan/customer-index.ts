import type { KnownCustomer } from '../../books/imports/import-queries';
import { normalizeName } from '../../domain/names';
import { getNameKey } from '../records/party';

export interface CustomerIndex {
  addCustomer(customer: KnownCustomer): void;
  findById(id: number | undefined): KnownCustomer | undefined;
  listByName(name: string): KnownCustomer[];
  listByPhone(phone: string | null): KnownCustomer[];
  /** Returns those whose name sounds the same, or differs only by further words at the end. */
  listSimilar(name: string): KnownCustomer[];
}

const MAX_SUGGESTION_COUNT = 3;
/** Keeps a lookup's cost constant, even if a sheet gives everybody the same name or placeholder phone number. */
const MAX_GROUP_SIZE = 20;

function appendToGroup<Key>(groups: Map<Key, KnownCustomer[]>, key: Key, customer: KnownCustomer): void {
  const group = groups.get(key) ?? [];
  if (group.length < MAX_GROUP_SIZE) groups.set(key, [...group, customer]);
}

/** Returns a phonetic key for each leading run of words, shortest first: "Neela Fish" gives "nl" and "nlf". */
function listPhoneticKeys(name: string): string[] {
  const words = normalizeName(name)
    .replace(/^m\/s\b|\band\b/g, '')
    .split(/[\s!-/:-@]+/)
    .filter((word) => word !== '')
    .map((word) => word.replace(/(?!^)[aeiouyh]/g, '').replace(/([a-z])\1+/g, '$1'));
  return words.map((_, index) =>
    words
      .slice(0, index + 1)
      .join('')
      .replace(/(..)s$/, '$1'),
  );
}

export function createCustomerIndex(customers: readonly KnownCustomer[]): CustomerIndex {
  const byId = new Map<number | undefined, KnownCustomer>();
  const byName = new Map<string, KnownCustomer[]>();
  const byPhone = new Map<string | null, KnownCustomer[]>();
  const byPhoneticKey = new Map<string | undefined, KnownCustomer[]>();
  const byPhoneticPrefix = new Map<string | undefined, KnownCustomer[]>();

  function addCustomer(customer: KnownCustomer): void {
    const phoneticKeys = listPhoneticKeys(customer.name);
    byId.set(customer.id, customer);
    appendToGroup(byName, getNameKey(customer.name), customer);
    if (customer.phone !== null) appendToGroup(byPhone, customer.phone, customer);
    appendToGroup(byPhoneticKey, phoneticKeys.pop(), customer);
    for (const prefix of phoneticKeys) appendToGroup(byPhoneticPrefix, prefix, customer);
  }

  customers.forEach(addCustomer);
  return {
    addCustomer,
    findById: (id) => byId.get(id),
    listByName: (name) => byName.get(getNameKey(name)) ?? [],
    listByPhone: (phone) => byPhone.get(phone) ?? [],
    listSimilar(name) {
      const keys = listPhoneticKeys(name).reverse();
      const groups = [...keys.map((key) => byPhoneticKey.get(key)), byPhoneticPrefix.get(keys[0])];
      const similar = groups.flatMap((group) => group ?? []);
      return [...new Set(similar)].slice(0, MAX_SUGGESTION_COUNT);
    },
  };
}
