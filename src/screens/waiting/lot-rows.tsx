import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WaitingRates } from '../../books/sales/lots';
import { parseOptionalMoney } from '../../domain/money';
import { getLineItemKey } from '../../domain/sale-total';
import { tryParse } from '../../domain/violation';
import { isPriced } from '../../domain/waiting-bill';
import { sumBy } from '../../lib/collections';
import { formatRelativeDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { formatQuantity, joinDetails, joinList } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import { LAYOUT, RowGroup } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { KeypadField } from '../common/money-field';
import { useCurrency, useToday } from '../common/services';
import { findRateWarning } from '../sale/item-history';
import { useHasSettled } from '../sale/sale-warnings';
import type { Lot, RateTexts, WaitingRow } from './rate-sheet';

export interface RateFields {
  texts: RateTexts;
  activeKey: string;
  error: { key: string; message: string } | null;
  onActivate: (key: string) => void;
  onChangeText: (key: string, text: string) => void;
}

interface RateRowProps extends Pick<RateFields, 'onActivate' | 'onChangeText'> {
  fieldKey: string;
  label: string;
  title: string;
  details: string;
  warning: string | null;
  text: string;
  placeholder: string;
  isActive: boolean;
  error: string | undefined;
  billId?: number;
  onOpenBill: (billId: number) => void;
}

/** Memoized because it is rendered in a loop, where a key press should redraw only the rows that it changes. */
const RateRow = memo(function RateRow(props: RateRowProps): ReactNode {
  const { fieldKey, label, title, details, warning, text, placeholder, isActive, error, billId, onOpenBill } = props;
  const labels = (
    <>
      <Text variant="strong">{title}</Text>
      <Caption>{details}</Caption>
      {warning !== null && <Caption tone="warning">{warning}</Caption>}
    </>
  );
  return (
    <View style={styles.row}>
      {billId === undefined ? (
        <View style={LAYOUT.fill}>{labels}</View>
      ) : (
        <Touchable onPress={() => onOpenBill(billId)} style={LAYOUT.fill}>
          {labels}
        </Touchable>
      )}
      <View style={styles.field}>
        <KeypadField
          isMoney
          hidesLabel
          label={label}
          value={text}
          placeholder={placeholder}
          isActive={isActive}
          error={error}
          onFocus={() => props.onActivate(fieldKey)}
          onChangeText={(newText) => props.onChangeText(fieldKey, newText)}
        />
      </View>
    </View>
  );
});

interface LotRowsProps extends RateFields {
  lot: Lot;
  history: WaitingRates;
  onOpenBill: (billId: number) => void;
}

/** "Rate for all" and, under it, each waiting line of one fish. */
export function LotRows({ lot, history, texts, activeKey, error, ...callbacks }: LotRowsProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const colors = useColors();
  const hasSettled = useHasSettled(texts[activeKey] ?? null);
  const { unit } = lot.item;
  const lotText = texts[lot.key] ?? '';
  const findHistory = (row: WaitingRow | undefined): WaitingRates[string] | undefined =>
    row && history[`${row.bill.id} ${row.lineIndex}`];

  function getFieldProps(key: string): Pick<RateRowProps, 'fieldKey' | 'text' | 'isActive' | 'error' | 'warning'> {
    const text = texts[key] ?? '';
    const isActive = key === activeKey;
    const rate = isActive && !hasSettled ? null : tryParse(() => parseOptionalMoney(text, currency, key));
    const warning =
      rate === null ? null : findRateWarning(t, rate, findHistory(lot.rows[0])?.recentRates ?? [], currency);
    return { fieldKey: key, text, isActive, warning, error: error?.key === key ? error.message : undefined };
  }

  function describeRow(row: WaitingRow): string {
    const { bill, line } = row;
    const lastRate = findHistory(row)?.lastRate ?? null;
    const otherItems = bill.lines.filter((other) => !isPriced(other) && getLineItemKey(other) !== lot.key);
    const otherNames = otherItems.map(({ item }) => formatLabel(t, item));
    return joinDetails(
      bill.date !== today && formatRelativeDate(t, bill.date, today),
      formatQuantity(t, line.quantityThousandths, unit),
      lastRate !== null && t('waiting.lastRate', { rate: formatMoney(lastRate, currency) }),
      otherNames.length > 0 && t('waiting.alsoWaiting', { items: joinList(t, otherNames, 'and') }),
    );
  }

  return (
    <RowGroup>
      <RateRow
        {...callbacks}
        {...getFieldProps(lot.key)}
        label={t('waiting.rateForAll')}
        title={t('waiting.rateForAll')}
        details={formatQuantity(
          t,
          sumBy(lot.rows, ({ line }) => line.quantityThousandths),
          unit,
        )}
        placeholder=""
      />
      <Caption style={[styles.hint, { backgroundColor: colors.mutedSoft }]}>{t('waiting.changeAny')}</Caption>
      {lot.rows.map((row) => (
        <RateRow
          key={row.key}
          {...callbacks}
          {...getFieldProps(row.key)}
          label={t('waiting.rateFor', { name: row.bill.customerName })}
          title={row.bill.customerName}
          details={describeRow(row)}
          placeholder={lotText}
          billId={row.bill.id}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: 5,
  },
  field: { width: 132 },
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
