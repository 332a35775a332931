import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { SaleFormData } from '../../books/sales/sale-form-data';
import { isCashAccount } from '../../domain/cash-sale';
import { countDaysBetween } from '../../domain/date';
import type { PaidRate, RateHistory } from '../../domain/rates';
import { describeGoods, formatCustomerName } from '../../text/entries';
import { formatShortDate, formatTime } from '../../text/format-date';
import { formatMoney, formatMoneyInput } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Chip } from '../../ui/chips';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { getOpenLine } from './bill-editor';
import type { EditorProps } from './editor-input';
import { CHIP_GAP } from './item-chips';
import { findItem, repeatOrder } from './item-history';

/** A chip has no room for the year of last month's rate in January. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export const NARROW_SCREEN_WIDTH = 360;

/** One row of chips. It keeps its height when empty, so that the controls above it stay where they are. */
export function ChipRow({ children }: { children?: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

interface LineChipsProps extends EditorProps {
  data: SaleFormData;
}

type LineChip = ComponentProps<typeof Chip>;

/**
 * The chips of the open line: this customer's last rate and the last rate to anyone, each with whose and when, and
 * "Rate later". An empty bill has "Same again" instead.
 */
export function LineChips({ editor, dispatch, data }: LineChipsProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const { width } = useSafeAreaFrame();
  const { item, unit, pricing } = getOpenLine(editor);
  const { own, latest } = findItem(data.items, { item, unit }) ?? {};
  const other = own && latest?.customerId === data.customerId ? null : latest;

  function describeWhen({ date, createdAt }: PaidRate): string {
    if (date === today) return formatTime(t, createdAt);
    return formatShortDate(t, date, countDaysBetween(date, today) < MAX_DAYS_WITHOUT_YEAR ? date : today);
  }

  function describeOwnRate(when: string): string {
    return isCashAccount(data.customerId)
      ? t('sale.otherRate', { when, name: t('sale.cashSale') })
      : t('sale.ownRate', { when });
  }

  /** Beside the customer's own rate, a narrow screen has no room for the name. */
  function describeOtherRate(rate: NonNullable<RateHistory['latest']>): string {
    const when = describeWhen(rate);
    return own && width < NARROW_SCREEN_WIDTH ? when : t('sale.otherRate', { name: formatCustomerName(t, rate), when });
  }

  function buildRateChip({ rate }: PaidRate, detail: string, style?: ViewStyle): LineChip {
    const chooseRate = (): void => dispatch({ type: 'chooseRate', rate: formatMoneyInput(rate, currency) });
    return { label: formatMoney(rate, currency), detail, style, onPress: chooseRate };
  }

  const chips: LineChip[] = [];
  if (editor.activeField !== 'discount' && unit !== null && pricing !== 'amount') {
    if (own) chips.push(buildRateChip(own, describeOwnRate(describeWhen(own)), other ? styles.ownRate : styles.fixed));
    if (other) chips.push(buildRateChip(other, describeOtherRate(other)));
    if (data.account && !data.sale) {
      chips.push({
        label: t('sale.rateLater'),
        isSelected: pricing === 'later',
        style: own && other ? styles.rateLater : styles.fixed,
        onPress: () => dispatch({ type: 'setPricing', pricing: 'later' }),
      });
    }
  } else if (!data.sale && !data.waitingBill && editor.lines.length === 0 && data.lines.length > 0) {
    chips.push({
      label: t('sale.sameAgain'),
      detail: joinDetails(...data.lines.map((line) => describeGoods(t, line))),
      onPress: () => dispatch({ type: 'addLines', lines: repeatOrder(data, currency) }),
    });
  }

  return (
    <ChipRow>
      {chips.map((chip, index) => (
        <Chip isCompact key={index} {...chip} />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  // Only the other buyer's rate shrinks to fit.
  fixed: { flexShrink: 0 },
  ownRate: { flexShrink: 0, maxWidth: '44%' },
  rateLater: { flexShrink: 0, maxWidth: '27%' },
  row: { flexDirection: 'row', gap: CHIP_GAP, minHeight: MIN_TOUCH_SIZE },
});
