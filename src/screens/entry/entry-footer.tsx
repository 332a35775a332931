import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { voidEntry } from '../../books/corrections/void-entry';
import { requireEditableEntry, requireVoidableEntry } from '../../books/entries/guards';
import type { EntryDetails } from '../../books/ledger/entry-details';
import { type Entry, isAdjustment, isVoid } from '../../domain/entry';
import { getEntryTitle } from '../../text/entries';
import { ButtonRow } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { ReasonSheet } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useAppNavigation } from '../routes';
import { GuardedButton } from './guarded-button';

function EditButton({ entry }: { entry: Entry }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();

  function openForm(): void {
    if (entry.kind === 'opening') navigation.navigate('CustomerForm', { customerId: entry.customerId });
    else navigation.navigate(entry.kind === 'sale' ? 'EditSale' : 'EditPayment', { entryId: entry.id });
  }

  return (
    <GuardedButton
      icon={Pencil}
      label={t('common.edit')}
      entry={entry}
      guard={requireEditableEntry}
      onPress={openForm}
    />
  );
}

function VoidButton({ details: { entry, linkedEntries } }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const [isOpen, setIsOpen] = useState(false);
  const hasChildren = linkedEntries.some((linked) => linked.parentKind === entry.kind && !isVoid(linked));
  return (
    <>
      <GuardedButton
        variant="danger"
        label={t('common.void')}
        entry={entry}
        guard={requireVoidableEntry}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonSheet
          isDestructive
          title={t('entry.voidQuestion', { title: getEntryTitle(t, entry) })}
          message={hasChildren ? `${t('entry.voidMessage')} ${t('entry.voidTiedMessage')}` : t('entry.voidMessage')}
          confirmLabel={t('common.void')}
          suggestions={['enteredTwice', 'wrongCustomer', 'enteredByMistake', 'cancelled']}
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
