import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween, type IsoDate } from '../../domain/date';
import { tryParse } from '../../domain/violation';
import { parseWeighings } from '../../domain/weighings';
import { formatInlineDate } from '../../text/format-date';
import { formatQuantity } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { IconButton } from '../../ui/button';
import { LAYOUT, Row } from '../../ui/layout';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { getOpenLine } from './bill-editor';
import { EditorInput, type EditorProps } from './editor-input';

function describeRateAge(t: Translator, date: IsoDate, today: IsoDate): string {
  const count = countDaysBetween(date, today);
  return count <= 1 ? formatInlineDate(t, date, today) : t('sale.rateAge', { count });
}

/** The quantity and rate of the open line, or its amount. `date` is the bill's. */
export function LineFields({ editor, dispatch, date }: EditorProps & { date: IsoDate }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { item, unit, pricing, quantity, rate, amount, rateDate } = getOpenLine(editor);
  if (pricing === 'amount') {
    const name = formatLabel(t, item);
    const labelDetail = unit === null ? name : t('sale.lumpSumOf', { item: name });
    return (
      <EditorInput
        editor={editor}
        dispatch={dispatch}
        field="amount"
        value={amount}
        label={t('common.amount')}
        labelDetail={labelDetail}
      />
    );
  }

  const parsed = quantity === '' ? null : tryParse(() => parseWeighings(quantity));
  const netQuantity = parsed?.weighings === null ? undefined : parsed?.quantityThousandths;
  const isRateOld = rateDate !== null && rateDate !== date;

  function describeQuantity(): string | undefined {
    if (unit === null) return undefined;
    return netQuantity === undefined ? t(`units.${unit}`) : formatQuantity(t, netQuantity, unit);
  }

  return (
    <Row style={styles.row}>
      <View style={styles.quantity}>
        <EditorInput
          editor={editor}
          dispatch={dispatch}
          field="quantity"
          value={quantity}
          label={t('sale.quantity')}
          labelDetail={describeQuantity()}
        />
      </View>
      <View style={LAYOUT.fill}>
        <EditorInput
          editor={editor}
          dispatch={dispatch}
          field="rate"
          value={rate}
          label={t('sale.rate')}
          labelDetail={isRateOld ? describeRateAge(t, rateDate, today) : undefined}
          labelTone={isRateOld ? 'warning' : undefined}
          placeholder={pricing === 'later' ? t('sale.laterPlaceholder') : undefined}
        />
      </View>
    </Row>
  );
}

export function DiscountField({ editor, dispatch }: EditorProps): ReactNode {
  const t = useTranslator();
  return (
    <EditorInput
      editor={editor}
      dispatch={dispatch}
      field="discount"
      value={editor.discount ?? ''}
      label={t('sale.discount')}
      trailing={
        <IconButton
          icon={X}
          tone="muted"
          label={t('sale.removeDiscount')}
          onPress={() => dispatch({ type: 'removeDiscount' })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, quantity: { flex: 1.15 } });
