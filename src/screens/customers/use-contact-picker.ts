import { useState } from 'react';
import type { CustomerAlias } from '../../domain/customer-search';
import { parsePhoneNumber } from '../../domain/phone-number';
import { tryParse } from '../../domain/violation';
import { ExpectedError } from '../common/failures';
import { useBusiness, usePorts } from '../common/services';
import { type ActionState, useAction } from '../common/use-action';

/** A typed name stays, and so does a typed phone if `contact` has none. Nothing of `previousContact` stays. */
function applyContact(
  current: CustomerAlias,
  contact: CustomerAlias,
  previousContact: CustomerAlias | null,
): CustomerAlias {
  const isNameTyped = current.name.trim() !== '' && current.name !== previousContact?.name;
  const typedPhone = current.phone === previousContact?.phone ? null : current.phone;
  return { name: isNameTyped ? current.name : contact.name, phone: contact.phone ?? typedPhone };
}

/** `onPick` receives `current` with the contact's name and first usable phone number. Phones are in E.164 form. */
export function useContactPicker(current: CustomerAlias, onPick: (identity: CustomerAlias) => void): ActionState {
  const { contacts } = usePorts();
  const { country } = useBusiness();
  const [previousContact, setPreviousContact] = useState<CustomerAlias | null>(null);
  return useAction({
    kind: 'share',
    async execute() {
      const result = await contacts.pickContact();
      if (result.status === 'cancelled') return;
      if (result.status !== 'picked') {
        throw new ExpectedError(result.status, (t) => t(`customers.contactFailures.${result.status}`));
      }
      const { name, phoneNumbers } = result.value;
      const phones = phoneNumbers.flatMap((text) => tryParse(() => parsePhoneNumber(text, country)) ?? []);
      const contact = { name, phone: phones[0] ?? null };
      setPreviousContact(contact);
      onPick(applyContact(current, contact, previousContact));
    },
  });
}
