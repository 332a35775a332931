import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ItemSuggestion, RecentLine } from '../../books/sales/item-suggestions';
import { countDaysBetween, type IsoDate } from '../../domain/date';
import { tryParse } from '../../domain/violation';
import { parseWeighings } from '../../domain/weighings';
import { formatTime } from '../../text/format-date';
import { formatMoneyInput } from '../../text/format-money';
import { formatQuantity } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { FormTextField } from '../../ui/fields/form-fields';
import { LAYOUT, Row } from '../../ui/layout';
import { useTranslator } from '../../ui/use-translator';
import { MoneyField } from '../common/money-field';
import { useCurrency, useToday } from '../common/services';
import { listRecentLines } from './line-warnings';
import type { SaleFormProps } from './sale-form-values';

function describeRateAge(t: Translator, { date, createdAt }: RecentLine, today: IsoDate): string {
  const count = countDaysBetween(date, today);
  if (count <= 0) return t('sale.rateTime', { time: formatTime(t, createdAt) });
  return count === 1 ? t('date.inline.yesterday') : t('sale.rateAge', { count });
}

export function DraftLineFields({ form, keypad, items }: SaleFormProps & { items: ItemSuggestion[] }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const [item, unit, quantity, rate] = useWatch({ control: form.control, name: ['item', 'unit', 'quantity', 'rate'] });
  if (unit === null) {
    return <MoneyField form={form} label={t('common.amount')} variant="figure" {...keypad.getFieldProps('amount')} />;
  }

  const parsed = tryParse(() => parseWeighings(quantity));
  const [lastLine] = listRecentLines(items, { item, unit });
  const isLastRate = lastLine !== undefined && rate === formatMoneyInput(lastLine.rate, currency);

  return (
    <Row style={styles.row}>
      <View style={LAYOUT.fill}>
        <FormTextField
          form={form}
          label={t('sale.quantity')}
          labelDetail={t(`units.${unit}`)}
          variant="figure"
          hint={
            parsed && parsed.weighings !== null
              ? t('sale.weighings', {
                  weighings: parsed.weighings.replaceAll('+', ' + '),
                  total: formatQuantity(t, parsed.quantityThousandths, unit),
                })
              : undefined
          }
          {...keypad.getFieldProps('quantity')}
        />
      </View>
      <View style={LAYOUT.fill}>
        <MoneyField
          form={form}
          label={t('sale.rate')}
          labelDetail={isLastRate ? describeRateAge(t, lastLine, today) : undefined}
          variant="figure"
          {...keypad.getFieldProps('rate')}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
