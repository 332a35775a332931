import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { voidEntry } from '../../books/corrections/void-entry';
import { requireEditableEntry, requireVoidableEntry } from '../../books/entries/guards';
import type { EntryDetails } from '../../books/ledger/entry-details';
import { type Entry, isAdjustment, isVoid } from '../../domain/entry';
import { COMMON_TEXT } from '../../text/common';
import { getEntryTitle } from '../../text/entries';
import { ENTRY_TEXT } from '../../text/entry-details';
import { ButtonRow } from '../../ui/button';
import { ReasonSheet } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useAppNavigation } from '../navigation';
import { GuardedButton } from './guarded-button';

function EditButton({ entry }: { entry: Entry }): ReactNode {
  const navigation = useAppNavigation();

  function openForm(): void {
    if (entry.kind === 'opening') navigation.navigate('CustomerForm', { customerId: entry.customerId });
    else navigation.navigate(entry.kind === 'sale' ? 'EditSale' : 'EditPayment', { entryId: entry.id });
  }

  return (
    <GuardedButton
      icon={Pencil}
      label={COMMON_TEXT.edit}
      entry={entry}
      guard={requireEditableEntry}
      onPress={openForm}
    />
  );
}

function VoidButton({ details: { entry, linkedEntries } }: { details: EntryDetails }): ReactNode {
  const books = useBooks();
  const [isOpen, setIsOpen] = useState(false);
  const hasChildren = linkedEntries.some((linked) => linked.parentKind === entry.kind && !isVoid(linked));
  return (
    <>
      <GuardedButton
        variant="danger"
        label={COMMON_TEXT.void}
        entry={entry}
        guard={requireVoidableEntry}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonSheet
          isDestructive
          title={ENTRY_TEXT.describeVoid(getEntryTitle(entry))}
          message={hasChildren ? `${ENTRY_TEXT.voidMessage} ${ENTRY_TEXT.voidTiedMessage}` : ENTRY_TEXT.voidMessage}
          confirmLabel={COMMON_TEXT.void}
          suggestions={ENTRY_TEXT.voidReasons}
          execute={(reason, decisions) => books.write(voidEntry, { entryId: entry.id, reason, decisions })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A bounce or reversal has no buttons: only putting its cheque back to pending undoes it. */
export function EntryFooter({ details }: { details: EntryDetails }): ReactNode {
  const { entry } = details;
  if (isVoid(entry)) return null;
  const hasForm = entry.kind === 'sale' || entry.kind === 'payment' || entry.kind === 'opening';
  return (
    <ButtonRow>
      {(hasForm || isAdjustment(entry)) && <VoidButton details={details} />}
      {hasForm && <EditButton entry={entry} />}
    </ButtonRow>
  );
}
