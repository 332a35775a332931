// The package's newer picker returns only an id, and reading its fields then needs the permission on iOS too.
import type * as ExpoContacts from 'expo-contacts/legacy';
import type { PlatformOSType } from 'react-native';
import type { Contact, Contacts } from '../ports/contacts';

type ContactsLibrary = Pick<typeof ExpoContacts, 'presentContactPickerAsync' | 'requestPermissionsAsync'>;

/** It ignores the library's `name`, which on Android is the number or "null null" for a contact without a name. */
function convertContact(contact: ExpoContacts.Contact): Contact {
  const { firstName, middleName, lastName, company = '', phoneNumbers = [] } = contact;
  const personName = [firstName, middleName, lastName].filter(Boolean).join(' ');
  const byPreference = new Set([
    ...phoneNumbers.filter(({ isPrimary }) => isPrimary),
    ...phoneNumbers.filter(({ label }) => label === 'mobile'),
    ...phoneNumbers,
  ]);
  return {
    name: personName === '' ? company : personName,
    phoneNumbers: [...byPreference].flatMap(({ number }) => number ?? []),
  };
}

export function createContacts(library: ContactsLibrary, platform: PlatformOSType): Contacts {
  return {
    async pickContact() {
      try {
        // On Android the module reads the picked contact from the shared table, and does not catch a refusal.
        if (platform === 'android' && !(await library.requestPermissionsAsync()).granted) return { status: 'denied' };
        const contact = await library.presentContactPickerAsync();
        return contact ? { status: 'picked', value: convertContact(contact) } : { status: 'cancelled' };
      } catch {
        return { status: 'failed' };
      }
    },
  };
}
