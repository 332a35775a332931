import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { useTranslator } from '../../ui/use-translator';
import { MoneyField } from '../common/money-field';
import type { SaleFormProps } from './sale-form-values';
import { useLineActions } from './use-line-actions';

interface SaleOptionsProps extends SaleFormProps {
  /** The bill's total as field text, or null to offer no "Paid now". */
  payableText: string | null;
}

function PaidNowFields({ form, keypad, payableText }: SaleOptionsProps): ReactNode {
  const t = useTranslator();
  const [paidMethod, paidAmount] = useWatch({ control: form.control, name: ['paidMethod', 'paidAmount'] });

  function removePaidNow(): void {
    form.setValue('paidMethod', null);
    form.setValue('paidAmount', '');
    keypad.activateField(form.getValues('unit') === null ? 'amount' : 'quantity');
  }

  return (
    <>
      <MoneyField
        form={form}
        label={t('sale.paidNow')}
        labelDetail={paidAmount === '' ? t('sale.paidInFull') : undefined}
        placeholder={payableText ?? undefined}
        variant="figure"
        trailing={<IconButton icon={X} tone="muted" label={t('sale.removePaidNow')} onPress={removePaidNow} />}
        {...keypad.getFieldProps('paidAmount')}
      />
      <ChipGroup
        label={t('sale.paidMethod')}
        options={['cash', 'transfer'] as const}
        value={paidMethod}
        getLabel={(method) => t(`sale.paidMethods.${method}`)}
        onChange={(method) => form.setValue('paidMethod', method)}
      />
    </>
  );
}

/** The buttons under the draft line, and the fields that they unfold. */
export function SaleOptions(props: SaleOptionsProps): ReactNode {
  const { form, keypad, payableText } = props;
  const t = useTranslator();
  const [item, finishedLines, paidMethod] = useWatch({
    control: form.control,
    name: ['item', 'finishedLines', 'paidMethod'],
  });
  const { addLine, discardDraft } = useLineActions(props);
  const [hasDiscount, setHasDiscount] = useState(() => form.getValues('discount') !== '');

  function showDiscount(): void {
    setHasDiscount(true);
    keypad.activateField('discount');
  }

  function showPaidNow(): void {
    form.setValue('paidMethod', 'cash');
    keypad.activateField('paidAmount');
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          icon={Plus}
          label={t('sale.addLine')}
          accessibilityLabel={t('sale.addLineLabel')}
          onPress={addLine}
        />
        {!hasDiscount && <Button variant="outline" label={t('sale.discount')} onPress={showDiscount} />}
        {payableText !== null && paidMethod === null && (
          <Button variant="outline" label={t('sale.paidNow')} onPress={showPaidNow} />
        )}
        {item !== '' && finishedLines.length > 0 && (
          <IconButton icon={Trash} tone="muted" label={t('sale.removeLine')} onPress={discardDraft} />
        )}
      </ButtonRow>
      {hasDiscount && (
        <MoneyField form={form} label={t('sale.discount')} variant="figure" {...keypad.getFieldProps('discount')} />
      )}
      {paidMethod !== null && <PaidNowFields {...props} />}
    </>
  );
}
