import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { voidEntry } from '../../books/corrections/void-entry';
import type { EntrySummary } from '../../books/entries/entry-summary';
import { requireEditableEntry, requireVoidableEntry } from '../../books/entries/guards';
import type { EntryDetails } from '../../books/ledger/entry-details';
import { isCashAccount } from '../../domain/cash-sale';
import { isAdjustment, isBouncedCheque } from '../../domain/entry';
import { getDocumentTitle, getEntryTitle } from '../../text/entries';
import { Button, ButtonRow } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { ReturnSheet } from '../adjustments/return-sheet';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useAction } from '../common/use-action';
import { useSheetState } from '../common/use-draft';
import { ReviewSheet } from '../corrections/correction-sheet';
import { RaiseDisputeSheet } from '../disputes/dispute-sheets';
import { useAppNavigation } from '../routes';
import { useSendMessage } from '../sending/use-send-message';

type Correction = 'edit' | 'void' | 'return' | 'dispute';

const ICONS = { edit: Pencil, void: Ban, return: Undo2, dispute: Scale };

/** A bounce is undone only by putting its cheque back to pending, and a cash sale's money only through its bill. */
function listCorrections({ entry, disputes }: EntryDetails): Correction[] {
  const { kind } = entry;
  if (isCashAccount(entry.customerId)) {
    if (kind === 'sale') return ['edit', 'void', 'return'];
    return kind === 'return' ? ['void'] : [];
  }
  const dispute =
    !isBouncedCheque(entry) && disputes.every(({ status }) => status !== 'open') ? (['dispute'] as const) : [];
  if (kind === 'sale') return ['edit', 'void', 'return', ...dispute];
  if (kind === 'payment') return ['edit', 'void', ...dispute];
  if (kind === 'opening') return ['edit', 'void'];
  return isAdjustment(entry) ? ['void'] : [];
}

function CorrectionButton({ correction, onPress }: { correction: Correction; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const Icon = ICONS[correction];
  const fullLabels: Partial<Record<Correction, string>> = { return: t('returns.title'), dispute: t('disputes.raise') };
  return (
    <Touchable
      aria-label={fullLabels[correction]}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primarySoft }]}
    >
      <Icon size={18} color={colors.primary} />
      <Text variant="barCaption" tone="primary" align="center">
        {t(`entry.corrections.${correction}`)}
      </Text>
    </Touchable>
  );
}

function VoidSheet({ entry, onClose }: { entry: EntrySummary; onClose: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <ReviewSheet
      draftKey={`void ${entry.id}`}
      isDestructive
      title={t('entry.voidQuestion', {
        title: entry.kind === 'payment' ? getDocumentTitle(t, entry) : getEntryTitle(t, entry),
      })}
      submitLabel={t('common.void')}
      reasons={['enteredTwice', 'wrongCustomer', 'enteredByMistake', 'cancelled']}
      command={(tx, options) => voidEntry(tx, { entryId: entry.id, ...options })}
      onClose={onClose}
    >
      <Text>{t('entry.voidMessage')}</Text>
    </ReviewSheet>
  );
}

function CorrectionButtons({ details }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useSheetState<Correction | null>('correction', null);
  const { entry } = details;

  function startCorrection(correction: Correction): void {
    // The owner can leave the screen while the guard waits for the database.
    if (!navigation.isFocused()) return;
    if (correction !== 'edit') setOpenSheet(correction);
    else if (entry.kind === 'opening')
      navigation.navigate('CustomerForm', { customerId: entry.customerId, openingId: entry.id });
    else navigation.navigate(entry.kind === 'sale' ? 'EditSale' : 'EditPayment', { entryId: entry.id });
  }

  // What blocks an edit or void is shown before the owner has typed anything.
  const { run, failure } = useAction({
    kind: 'check',
    async execute(correction: Correction) {
      if (correction === 'edit') await books.read(requireEditableEntry, entry);
      if (correction === 'void') await books.read(requireVoidableEntry, entry);
      return correction;
    },
    onSuccess: startCorrection,
  });
  const isPaidByTransfer = details.allocations.some((allocation) => allocation.entry.method === 'transfer');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <ButtonRow>
      {listCorrections(details).map((correction) => (
        <CorrectionButton key={correction} correction={correction} onPress={() => run(correction)} />
      ))}
      {failure && (
        <Sheet title={t('entry.blockedTitle')} onClose={failure.dismiss}>
          <FailureNotice failure={failure} />
        </Sheet>
      )}
      {openSheet === 'void' && <VoidSheet entry={entry} onClose={closeSheet} />}
      {openSheet === 'return' && entry.kind === 'sale' && (
        <ReturnSheet
          sale={entry}
          lines={details.lines}
          refundMethod={isPaidByTransfer ? 'transfer' : 'cash'}

          onClose={closeSheet}
        />
      )}
      {openSheet === 'dispute' && (entry.kind === 'sale' || entry.kind === 'payment') && (
        <RaiseDisputeSheet entry={entry} onClose={closeSheet} />
      )}
    </ButtonRow>
  );
}

export function EntryFooter({ details }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  const slip = useSendMessage();
  const { entry } = details;
  return (
    <>
      <FailureNotice failure={slip.failure} />
      <CorrectionButtons details={details} />
      {(entry.kind === 'sale' || entry.kind === 'payment') && (
        <Button
          icon={Send}
          label={t('savedEntry.sendSlip')}
          onPress={() => slip.run({ kind: 'slip', entryId: entry.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 64, alignItems: 'center', borderRadius: RADIUS.control, padding: SPACING.xs },
});
