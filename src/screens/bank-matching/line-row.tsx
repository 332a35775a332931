import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BankLine } from '../../books/imports/bank-matches';
import { findSolePayer } from '../../importing/bank/evidence';
import type { LineMatch } from '../../importing/bank/match-statement';
import { formatCustomerName } from '../../text/entries';
import { formatDate, formatShortDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { Card, LAYOUT, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { describeBankPayment, describeOutcome, getLineQuestion } from './match-wording';

interface LineRowProps {
  match: LineMatch;
  /** Applies to a proposed match. */
  isTicked: boolean;
  onToggle: (lineId: number) => void;
  onOpen: (match: LineMatch) => void;
}

function getTitle(t: Translator, match: LineMatch): string {
  const { status, payment, line } = match;
  if (payment) return formatCustomerName(t, payment);
  if (status !== 'unmatched') return t(line.isCredit ? 'bankMatching.moneyIn' : 'bankMatching.moneyOut');
  const payer = findSolePayer(line);
  return payer && line.isCredit
    ? t('bankMatching.payerQuestion', { customerName: payer.name })
    : getLineQuestion(t, line);
}

export function LineRow({ match, isTicked, onToggle, onOpen }: LineRowProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const today = useToday();
  const { status, payment, line } = match;
  const amount = formatMoney(line.amount, useCurrency());
  const title = getTitle(t, match);
  const outcome = describeOutcome(t, match);
  const isOpen = status === 'proposed' || status === 'unmatched';
  const isAlarming = status === 'reversed' || (isOpen && !line.isCredit);
  const amountTone = isOpen ? 'text' : 'muted';
  const Checkbox = isTicked ? SquareCheck : Square;

  return (
    <View style={styles.container}>
      <Touchable onPress={() => onOpen(match)} style={[styles.row, status === 'proposed' && styles.rowBeforeCheckbox]}>
        <Row wraps>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          <Text variant="strong" align="right" tone={isAlarming ? 'danger' : amountTone} style={LAYOUT.grow}>
            {amount}
          </Text>
        </Row>
        <Caption tone="text">{joinDetails(formatShortDate(t, line.date, today), line.narration)}</Caption>
        {payment && <Caption>{t('bankMatching.inBooks', { payment: describeBankPayment(t, payment, today) })}</Caption>}
        {outcome !== null && <Caption tone={isAlarming ? 'danger' : 'muted'}>{outcome}</Caption>}
      </Touchable>
      {status === 'proposed' && (
        <Touchable
          role="checkbox"
          aria-checked={isTicked}
          aria-label={joinDetails(title, amount, outcome)}
          onPress={() => onToggle(line.id)}
          style={styles.checkbox}
        >
          <Checkbox size={26} color={colors.primary} />
        </Touchable>
      )}
    </View>
  );
}

/** Identifies the line that a sheet acts on. */
export function LineCard({ line }: { line: BankLine }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { isCredit, amount, narration, reference } = line;
  return (
    <Card accessible gap="xs">
      <Caption>
        {t(isCredit ? 'bankMatching.creditedOn' : 'bankMatching.withdrawnOn', { date: formatDate(t, line.date) })}
      </Caption>
      <Text variant="figure">{formatMoney(amount, currency)}</Text>
      <Text>{joinDetails(narration, reference !== null && !narration.includes(reference) && reference)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  row: { flex: 1, gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  rowBeforeCheckbox: { paddingRight: 0 },
  // The amount moves under the title when both do not fit.
  title: { flexGrow: 1000, flexShrink: 1, flexBasis: '50%' },
  checkbox: { width: 56, alignItems: 'center', justifyContent: 'flex-start', paddingTop: SPACING.md },
});
