import type { Contacts, PickContactResult } from '../../src/ports/contacts';

export interface FakeContacts extends Contacts {
  nextResult: PickContactResult;
}

export function createFakeContacts(): FakeContacts {
  const contacts: FakeContacts = { nextResult: { status: 'cancelled' }, pickContact: async () => contacts.nextResult };
  return contacts;
}
