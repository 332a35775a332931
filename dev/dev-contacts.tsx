import { createRoot } from 'react-dom/client';
import type { Contact, Contacts, PickContactResult } from '../src/ports/contacts';

/** The names and numbers are invented. */
const CONTACTS: Contact[] = [
  { name: 'Hotel Sea Queen', phoneNumbers: ['+91 90000 00911'] },
  { name: 'முருகன் மீன் கடை', phoneNumbers: ['090000-00912'] },
  { name: 'Shaji Fish Cart', phoneNumbers: [] },
];

const RESULTS_BY_LABEL = new Map<string, PickContactResult>([
  ...CONTACTS.map((value) => [value.name, { status: 'picked', value }] as const),
  ['Refuse the permission', { status: 'denied' }],
  ['Cancel', { status: 'cancelled' }],
]);

/** Stands in for the system's contact picker. */
export const devContacts: Contacts = {
  async pickContact() {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    dialog.ariaLabel = 'Contacts';
    const root = createRoot(dialog);
    root.render(
      <form method="dialog" style={{ display: 'grid', gap: 8 }}>
        {[...RESULTS_BY_LABEL.keys()].map((label) => (
          <button key={label} value={label}>
            {label}
          </button>
        ))}
      </form>,
    );
    dialog.showModal();
    await new Promise((resolve) => dialog.addEventListener('close', resolve));
    root.unmount();
    dialog.remove();
    return RESULTS_BY_LABEL.get(dialog.returnValue) ?? { status: 'cancelled' };
  },
};
