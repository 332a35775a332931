import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useCallback, useState } from 'react';
import { undoEntries } from '../../books/corrections/void-entry';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { getDocumentTitle } from '../../text/messages';
import { SAVED_TEXT } from '../../text/selling';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useCurrency } from '../common/services';
import { useCommand } from '../common/use-command';
import { type SavedEntry, useSavedEntry, useSetSavedEntry } from './saved-entry-context';
import { useSendSlip } from './use-send-slip';

function Confirmation({ entries: [entry, paidNow], customerName, balance }: SavedEntry): ReactNode {
  const books = useBooks();
  const currency = useCurrency();
  const setSavedEntry = useSetSavedEntry();
  const { sendSlip, failureBanner } = useSendSlip();
  const [isUndone, setIsUndone] = useState(false);
  const entryIds = paidNow ? [entry.id, paidNow.id] : [entry.id];
  const undo = useCommand({
    isSingleUse: true,
    execute: (_: void, decisions) => books.write(undoEntries, entryIds, { reason: SAVED_TEXT.undoReason, decisions }),
    onSuccess: () => setIsUndone(true),
  });

  const title = getDocumentTitle(entry);
  if (isUndone) return <Banner tone="muted" title={SAVED_TEXT.describeUndone(title)} message={SAVED_TEXT.undone} />;

  const formatAmount = (amount: number): string => formatMoney(Math.abs(amount), currency);
  const describeBalance = balance < 0 ? SAVED_TEXT.describeAdvance : SAVED_TEXT.describeOwing;
  return (
    <Banner
      tone="success"
      onDismiss={() => setSavedEntry(null)}
      title={SAVED_TEXT.describeSaved(title, formatAmount(entry.amount))}
      message={joinDetails(
        paidNow && SAVED_TEXT.describePaid(formatAmount(paidNow.amount)),
        describeBalance(customerName, formatAmount(balance)),
      )}
    >
      <ButtonRow>
        <Button variant="outline" icon={Send} label={SAVED_TEXT.sendSlip} onPress={() => sendSlip(entry.id)} />
        <Button variant="outline" icon={Undo2} label={SAVED_TEXT.undo} onPress={undo.run} />
      </ButtonRow>
      {failureBanner}
      <FailureNotice failure={undo.failure} />
    </Banner>
  );
}

/** Confirms the entry just saved, with Send slip and Undo, until the owner leaves the screen. */
export function SavedEntryBanner(): ReactNode {
  const savedEntry = useSavedEntry();
  const setSavedEntry = useSetSavedEntry();
  const isFocused = useIsFocused();
  useFocusEffect(useCallback(() => () => setSavedEntry(null), [setSavedEntry]));
  return savedEntry && isFocused && <Confirmation {...savedEntry} />;
}
