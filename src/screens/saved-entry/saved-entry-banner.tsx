import { useFocusEffect } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Command, Transaction } from '../../books/context';
import type { EditOptions } from '../../books/corrections/edit-entry';
import { undoEntries } from '../../books/corrections/void-entry';
import { dropWaitingBill, type RecordedWaitingBill, restoreWaitingBills } from '../../books/sales/waiting-commands';
import { isCashAccount } from '../../domain/cash-sale';
import type { MessageSubject } from '../../domain/messages';
import { isPriced } from '../../domain/waiting-bill';
import { sumBy } from '../../lib/collections';
import { describeGoods, getDocumentTitle } from '../../text/entries';
import { formatRelativeDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { encodeReason } from '../../text/presets';
import { Banner } from '../../ui/banner';
import { Column, Row } from '../../ui/layout';
import { memoizeControl } from '../../ui/memoize-control';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useAction, useDismissOnChange } from '../common/use-action';
import { useSendMessage } from '../sending/use-send-message';
import {
  type PricedBills,
  type SavedEntry,
  useSavedEntry,
  useSavedEntryKey,
  useSetSavedEntry,
} from './saved-entry-context';

function BannerActionView({
  icon: Icon,
  label,
  onPress,
}: {
  icon: typeof Send;
  label: string;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon size={18} color={colors.primary} />
      <Text variant="barCaption" tone="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const BannerAction = memoizeControl(BannerActionView);

interface ConfirmationProps {
  title: string;
  details: string;
  undoneTitle: string;
  undoneMessage: string;
  slipSubject: MessageSubject | null;
  undoCommand: Command<[EditOptions], void>;
}

/** Compact enough for a screen's footer. */
function Confirmation({
  title,
  details,
  undoneTitle,
  undoneMessage,
  slipSubject,
  undoCommand,
}: ConfirmationProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const colors = useColors();
  const slip = useSendMessage();
  const savedKey = useSavedEntryKey();
  const [isUndone, setIsUndone] = useRouteState(false, savedKey);
  const undo = useAction({
    isSingleUse: true,
    resetKey: savedKey,
    execute: (_: void, decisions) => books.write(undoCommand, { reason: encodeReason('undoneAfterSaving'), decisions }),
    reportsRunning: false,
    onSuccess: () => setIsUndone(true),
  });
  useDismissOnChange(slip, savedKey);
  if (isUndone) return <Banner tone="muted" title={undoneTitle} message={undoneMessage} />;

  return (
    <Column>
      <Row wraps gap="xs" style={[styles.banner, { backgroundColor: colors.successSoft }]}>
        <View accessible role="status" aria-live="polite" style={styles.message}>
          <Text variant="barAction" tone="success">
            {title}
          </Text>
          <Text variant="barCaption">{details}</Text>
        </View>
        <Row gap="xs">
          {slipSubject !== null && (
            <BannerAction icon={Send} label={t('savedEntry.sendSlip')} onPress={() => slip.run(slipSubject)} />
          )}
          <BannerAction icon={Undo2} label={t('savedEntry.undo')} onPress={undo.run} />
        </Row>
      </Row>
      <FailureNotice failure={slip.failure} />
      <FailureNotice failure={undo.failure} />
    </Column>
  );
}

function EntryConfirmation({ entries, customerName, balance }: SavedEntry): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const [entry, paidNow] = entries;
  const title = getDocumentTitle(t, entry);
  const formatAmount = (amount: number): string => formatMoney(Math.abs(amount), currency);
  const account =
    paidNow && isCashAccount(entry.customerId)
      ? joinDetails(customerName, t(`methods.${paidNow.method}`))
      : joinDetails(
          paidNow && t('savedEntry.paid', { amount: formatAmount(paidNow.amount) }),
          t(balance < 0 ? 'savedEntry.advance' : 'savedEntry.owing', {
            name: customerName,
            amount: formatAmount(balance),
          }),
        );
  return (
    <Confirmation
      title={t('savedEntry.saved', { title, amount: formatAmount(entry.amount) })}
      details={joinDetails(entry.date !== today && formatRelativeDate(t, entry.date, today), account)}
      undoneTitle={t('savedEntry.undoneTitle', { title })}
      undoneMessage={t('savedEntry.undone')}
      slipSubject={{ kind: 'slip', entryId: entry.id }}
      undoCommand={(tx, options) =>
        undoEntries(
          tx,
          entries.map(({ id }) => id),
          options,
        )
      }
    />
  );
}

function WaitingConfirmation({ bill, payment }: RecordedWaitingBill): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();

  function undoBill(tx: Transaction, { reason, decisions }: EditOptions): Promise<void> {
    return dropWaitingBill(tx, bill.id, {
      reason,
      decisions: payment ? { ...decisions, [payment.id]: 'void' } : decisions,
    });
  }

  return (
    <Confirmation
      title={t('waiting.saved')}
      details={joinDetails(
        bill.customerName,
        ...bill.lines.map((line) => !isPriced(line) && describeGoods(t, line)),
        payment && t('savedEntry.paid', { amount: formatMoney(-payment.amount, currency) }),
      )}
      undoneTitle={t('waiting.undoneTitle')}
      undoneMessage={t('waiting.undone')}
      slipSubject={{ kind: 'slip', waitingBillId: bill.id }}
      undoCommand={undoBill}
    />
  );
}

function PricingConfirmation({ sales, previousBills }: PricedBills): ReactNode {
  const t = useTranslator();
  const amount = formatMoney(
    sumBy(sales, (sale) => sale.amount),
    useCurrency(),
  );
  const onlySale = sales.length === 1 ? sales[0] : undefined;
  const waitingCount = previousBills.length - sales.length;
  const redatedCount = sales.filter((sale) => sale.takenOn !== null).length;
  const notes = joinDetails(
    redatedCount > 0 && t('waiting.redated', { count: redatedCount }),
    waitingCount > 0 && t('waiting.stillWaiting', { count: waitingCount }),
  );
  return (
    <Confirmation
      title={
        onlySale
          ? t('savedEntry.saved', { title: getDocumentTitle(t, onlySale), amount })
          : t('waiting.priced', { count: sales.length, amount })
      }
      details={notes === '' ? t('waiting.nowInBalances', { count: sales.length }) : notes}
      undoneTitle={t('waiting.pricingUndoneTitle')}
      undoneMessage={t('waiting.pricingUndone', { count: previousBills.length })}
      slipSubject={onlySale ? { kind: 'slip', entryId: onlySale.id } : null}
      undoCommand={(tx, options) => restoreWaitingBills(tx, previousBills, options)}
    />
  );
}

/** Confirms what was just saved, with Send slip and Undo, until the owner leaves the screen. */
export function SavedEntryBanner(): ReactNode {
  const saved = useSavedEntry();
  const setSavedEntry = useSetSavedEntry();
  useFocusEffect(useCallback(() => () => setSavedEntry(null), [setSavedEntry]));
  if (!saved) return null;
  if ('entries' in saved) return <EntryConfirmation {...saved} />;
  return 'bill' in saved ? <WaitingConfirmation {...saved} /> : <PricingConfirmation {...saved} />;
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    rowGap: 0,
    borderRadius: RADIUS.control,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  // The actions move under the message where their labels are long.
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: 6 },
  action: { alignItems: 'center', padding: SPACING.xs },
});
