import type { KnownCustomer } from '../../books/imports/import-queries';
import { listPhoneticKeys } from '../../domain/similar-names';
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
  if (group.length < MAX_GROUP_SIZE && !group.includes(customer)) groups.set(key, [...group, customer]);
}

export function createCustomerIndex(customers: readonly KnownCustomer[]): CustomerIndex {
  const byId = new Map<number | undefined, KnownCustomer>();
  const byName = new Map<string, KnownCustomer[]>();
  const byPhone = new Map<string | null, KnownCustomer[]>();
  const byPhoneticKey = new Map<string | undefined, KnownCustomer[]>();
  const byPhoneticPrefix = new Map<string | undefined, KnownCustomer[]>();

  function addCustomer(customer: KnownCustomer): void {
    byId.set(customer.id, customer);
    for (const { name, phone } of [customer, ...customer.aliases]) {
      const phoneticKeys = listPhoneticKeys(name);
      appendToGroup(byName, getNameKey(name), customer);
      if (phone !== null) appendToGroup(byPhone, phone, customer);
      appendToGroup(byPhoneticKey, phoneticKeys.pop(), customer);
      for (const prefix of phoneticKeys) appendToGroup(byPhoneticPrefix, prefix, customer);
    }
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
