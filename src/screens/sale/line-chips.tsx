import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
import type { EditorDispatch } from './editor-input';
import { CHIP_GAP } from './item-chips';
import { repeatOrder } from './item-history';

/** A chip has no room for the year of last month's rate in January. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export const NARROW_SCREEN_WIDTH = 360;

/** One row of chips. It keeps its height when empty, so that the controls above it stay where they are. */
export function ChipRow({ children }: { children?: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

interface RateChipsProps {
  history: RateHistory | undefined;
  customerId: number;
  /** Null where the bill cannot wait for a rate. */
  isRateLater: boolean | null;
  dispatch: EditorDispatch;
}

/** This customer's last rate and the last rate to anyone, each with whose and when, and "Rate later". */
export function RateChips({ history, customerId, isRateLater, dispatch }: RateChipsProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const { width } = useSafeAreaFrame();
  const { own, latest } = history ?? {};
  const other = own && latest?.customerId === customerId ? null : latest;

  function describeWhen({ date, createdAt }: PaidRate): string {
    if (date === today) return formatTime(t, createdAt);
    return formatShortDate(t, date, countDaysBetween(date, today) < MAX_DAYS_WITHOUT_YEAR ? date : today);
  }

  function renderChip({ rate }: PaidRate, detail: string): ReactNode {
    const chooseRate = (): void => dispatch({ type: 'chooseRate', rate: formatMoneyInput(rate, currency) });
    return <Chip isCompact label={formatMoney(rate, currency)} detail={detail} onPress={chooseRate} />;
  }

  function describeOwnRate(when: string): string {
    return isCashAccount(customerId)
      ? t('sale.otherRate', { when, name: t('sale.cashSale') })
      : t('sale.ownRate', { when });
  }

  /** Beside the customer's own rate, a narrow screen has no room for the name. */
  function describeOtherRate(rate: NonNullable<RateHistory['latest']>): string {
    const when = describeWhen(rate);
    return own && width < NARROW_SCREEN_WIDTH ? when : t('sale.otherRate', { name: formatCustomerName(t, rate), when });
  }

  return (
    <>
      {own && <View style={other && styles.whole}>{renderChip(own, describeOwnRate(describeWhen(own)))}</View>}
      {other && renderChip(other, describeOtherRate(other))}
      {isRateLater !== null && (
        <View style={own && other ? styles.narrow : undefined}>
          <Chip
            isCompact
            label={t('sale.rateLater')}
            isSelected={isRateLater}
            onPress={() => dispatch({ type: 'setPricing', pricing: 'later' })}
          />
        </View>
      )}
    </>
  );
}

export function SameAgainChip({ data, dispatch }: { data: SaleFormData; dispatch: EditorDispatch }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  return (
    <Chip
      isCompact
      label={t('sale.sameAgain')}
      detail={joinDetails(...data.lines.map((line) => describeGoods(t, line)))}
      onPress={() => dispatch({ type: 'addLines', lines: repeatOrder(data, currency) })}
    />
  );
}

const styles = StyleSheet.create({
  whole: { maxWidth: '44%' },
  narrow: { maxWidth: '27%' },
  row: { flexDirection: 'row', gap: CHIP_GAP, minHeight: MIN_TOUCH_SIZE },
});
