import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LedgerEntry } from '../../books/ledger/ledger-page';
import { isVoid } from '../../domain/entry';
import { describeDispute, getEntryTitle } from '../../text/entries';
import { formatRelativeDate } from '../../text/format-date';
import { formatBalance, formatMoney } from '../../text/format-money';
import { formatQuantity, joinDetails } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { Caption, Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { getEntryBadge } from '../common/entry-row';
import { useCurrency, useToday } from '../common/services';

/** "Pomfret 12 kg +2" for a bill of three lines. */
function describeFish(t: Translator, { firstLine, itemNames }: LedgerEntry): string | null {
  if (firstLine === null) return null;
  const { item, unit, quantityThousandths } = firstLine;
  const quantity =
    unit === null || quantityThousandths === null ? '' : ` ${formatQuantity(t, quantityThousandths, unit)}`;
  return formatLabel(t, item) + quantity + (itemNames.length > 1 ? ` +${itemNames.length - 1}` : '');
}

export function LedgerColumnHeadings(): ReactNode {
  const t = useTranslator();
  return (
    <View aria-hidden style={styles.headings}>
      <Text variant="barCaption" tone="muted">
        {t('ledger.bought')}
      </Text>
      <Text variant="barCaption" tone="muted" align="right" style={styles.paidHeading}>
        {t('ledger.paid')}
      </Text>
    </View>
  );
}

/** A row as in a khata: a debit stands in the Bought column, and a credit in the Paid column. */
export function LedgerEntryRow({
  entry,
  onSelect,
}: {
  entry: LedgerEntry;
  onSelect: (entryId: number) => void;
}): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const currency = useCurrency();
  const today = useToday();
  const { id, amount, openAmount } = entry;
  const isDebit = amount > 0;

  const entryTitle = getEntryTitle(t, entry);
  const fish = describeFish(t, entry);
  const balance = t('ledger.balance', { amount: formatBalance(t, entry.balance, currency) });
  const badge = getEntryBadge(t, entry, today);
  const status = joinDetails(
    badge?.label,
    openAmount > 0 && openAmount < amount && t('balance.amountLeft', { amount: formatMoney(openAmount, currency) }),
  );
  // Most bills are paid, which needs no line of its own.
  const isPaid = badge?.tone === 'success';
  const effect = t(isDebit ? 'audit.moreOwed' : 'audit.lessOwed', { amount: formatMoney(Math.abs(amount), currency) });
  const amountTone = isDebit ? 'text' : 'success';

  return (
    <>
      {entry.startsDay && (
        <Caption role="heading" aria-level={2} style={[styles.day, { backgroundColor: colors.mutedSoft }]}>
          {formatRelativeDate(t, entry.date, today)}
        </Caption>
      )}
      <Touchable
        aria-label={joinDetails(entryTitle, status, fish, effect, balance)}
        onPress={() => onSelect(id)}
        style={styles.row}
      >
        <Text variant="strong" style={styles.title}>
          {fish ?? entryTitle}
        </Text>
        <Text
          variant="strong"
          tone={isVoid(entry) ? 'muted' : amountTone}
          align="right"
          style={[styles.amount, isDebit && styles.debit, isVoid(entry) && styles.struckOut]}
        >
          {formatMoney(Math.abs(amount), currency, { omitsSymbol: true })}
        </Text>
        <Caption style={styles.line}>{joinDetails(balance, fish !== null && entryTitle, isPaid && status)}</Caption>
        {status !== '' && !isPaid && (
          <Caption tone={badge?.tone} style={styles.line}>
            {status}
          </Caption>
        )}
        {entry.disputes.map((dispute, index) => (
          <Caption key={index} style={styles.line}>
            {describeDispute(t, dispute, currency, today)}
          </Caption>
        ))}
      </Touchable>
    </>
  );
}

const PAID_COLUMN_WIDTH = 76;

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', justifyContent: 'flex-end', paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  paidHeading: { width: PAID_COLUMN_WIDTH },
  day: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // The amount moves under the title, in its own column, when both do not fit.
  title: { flexGrow: 1000, flexBasis: '40%' },
  amount: { flexGrow: 1, flexShrink: 1, minWidth: 60 },
  debit: { marginRight: PAID_COLUMN_WIDTH },
  struckOut: { textDecorationLine: 'line-through' },
  line: { width: '100%' },
});
