import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { voidEntry } from '../../books/corrections/void-entry';
import { requireEditableEntry, requireVoidableEntry } from '../../books/entries/guards';
import type { EntryDetails } from '../../books/ledger/entry-details';
import { type Entry, isAdjustment, isVoid } from '../../domain/entry';
import { getEntryTitle } from '../../text/entries';
import { ButtonRow } from '../../ui/button';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { ReviewSheet } from '../corrections/correction-sheet';
import { useAppNavigation } from '../routes';
import { GuardedButton } from './guarded-button';

function EditButton({ entry }: { entry: Entry }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();

  function openForm(): void {
    if (entry.kind === 'opening')
      navigation.navigate('CustomerForm', { customerId: entry.customerId, openingId: entry.id });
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

function VoidButton({ details: { entry } }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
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
        <ReviewSheet
          isDestructive
          title={t('entry.voidQuestion', { title: getEntryTitle(t, entry) })}
          submitLabel={t('common.void')}
          reasons={['enteredTwice', 'wrongCustomer', 'enteredByMistake', 'cancelled']}
          command={(tx, options) => voidEntry(tx, { entryId: entry.id, ...options })}
          onClose={() => setIsOpen(false)}
        >
          <Text>{t('entry.voidMessage')}</Text>
        </ReviewSheet>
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
