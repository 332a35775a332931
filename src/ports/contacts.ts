import type { PickResult } from './files';

export interface Contact {
  /** Empty if the contact has none. */
  name: string;
  /** As they were saved, the preferred one first. */
  phoneNumbers: string[];
}

export type PickContactResult = PickResult<Contact> | { status: 'denied' };

export interface Contacts {
  /** Opens the system's picker, after asking for the permission where the platform needs one. */
  pickContact(): Promise<PickContactResult>;
}
