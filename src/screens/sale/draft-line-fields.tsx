import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import { tryParse } from '../../domain/violation';
import { parseWeighings } from '../../domain/weighings';
import { COMMON_TEXT } from '../../text/common';
import { formatMoneyInput } from '../../text/format-money';
import { formatQuantity } from '../../text/format-text';
import { SALE_TEXT } from '../../text/selling';
import { FormTextField } from '../../ui/fields/form-fields';
import { LAYOUT, Row } from '../../ui/layout';
import { MoneyField } from '../common/money-field';
import { useCurrency, useToday } from '../common/services';
import { listRecentLines } from './line-warnings';
import type { SaleFormProps } from './sale-form-values';

export function DraftLineFields({ form, keypad, items }: SaleFormProps & { items: ItemSuggestion[] }): ReactNode {
  const currency = useCurrency();
  const today = useToday();
  const [item, unit, quantity, rate] = useWatch({ control: form.control, name: ['item', 'unit', 'quantity', 'rate'] });
  if (unit === null) {
    return <MoneyField form={form} label={COMMON_TEXT.amount} variant="figure" {...keypad.getFieldProps('amount')} />;
  }

  const parsed = tryParse(() => parseWeighings(quantity));
  const [lastLine] = listRecentLines(items, { item, unit });
  const isLastRate = lastLine !== undefined && rate === formatMoneyInput(lastLine.rate, currency);

  return (
    <Row style={styles.row}>
      <View style={LAYOUT.fill}>
        <FormTextField
          form={form}
          label={SALE_TEXT.quantity}
          labelDetail={unit}
          variant="figure"
          hint={
            parsed && parsed.weighings !== null
              ? SALE_TEXT.describeWeighings(parsed.weighings, formatQuantity(parsed.quantityThousandths, unit))
              : undefined
          }
          {...keypad.getFieldProps('quantity')}
        />
      </View>
      <View style={LAYOUT.fill}>
        <MoneyField
          form={form}
          label={SALE_TEXT.rate}
          labelDetail={isLastRate ? SALE_TEXT.describeRateAge(lastLine, today) : undefined}
          variant="figure"
          {...keypad.getFieldProps('rate')}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
