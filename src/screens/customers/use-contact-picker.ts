import type { CustomerAlias } from '../../domain/customer-search';
import { parsePhoneNumber } from '../../domain/phone-number';
import { tryParse } from '../../domain/violation';
import { ExpectedError } from '../common/failures';
import { useBusiness, usePorts } from '../common/services';
import { type ActionState, useAction } from '../common/use-action';

/** `onPick` receives the contact's name, and its first usable phone number in E.164 form. */
export function useContactPicker(onPick: (contact: CustomerAlias) => void): ActionState {
  const { contacts } = usePorts();
  const { country } = useBusiness();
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
      onPick({ name, phone: phones[0] ?? null });
    },
  });
}
