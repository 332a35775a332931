import type { ReactNode } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { listReturnableLines, recordReturn } from '../../books/adjustments/record-return';
import type { Transaction } from '../../books/context';
import { isCashAccount } from '../../domain/cash-sale';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import type { Sale } from '../../domain/entry';
import { type Money, parseMoney } from '../../domain/money';
import { formatThousandths, parseQuantity } from '../../domain/quantity';
import type { ReturnableLine, ReturnedWeight } from '../../domain/returns';
import type { CounterMethod } from '../../domain/sale-terms';
import type { SaleLine } from '../../domain/sale-total';
import { RuleError } from '../../domain/violation';
import { describeLineQuantity } from '../../text/entries';
import { formatQuantity } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { FieldError } from '../../ui/fields/field-frame';
import { FieldWithAction } from '../../ui/fields/field-with-action';
import { FormChipGroup, FormTextField } from '../../ui/fields/form-fields';
import { useFormField } from '../../ui/fields/use-form-field';
import { useTranslator } from '../../ui/use-translator';
import { EntryDateField } from '../common/entry-date-field';
import { MoneyField } from '../common/money-field';
import { useCurrency, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useDateRollover } from '../common/use-date-rollover';
import { CorrectionSheet } from '../corrections/correction-sheet';

interface ReturnValues {
  mode: 'weight' | 'amount';
  lineIndex: number | null;
  quantity: string;
  amount: string;
  date: IsoDate;
  note: string;
  refundMethod: CounterMethod;
}

interface ReturnFormProps {
  sale: Sale;
  lines: SaleLine[];
  returnableLines: ReturnableLine[];
  /** How a cash sale is refunded unless the owner chooses otherwise. */
  refundMethod: CounterMethod;
  onClose: () => void;
}

function QuantityFields({
  form,
  lines,
  returnableLines,
}: Pick<ReturnFormProps, 'lines' | 'returnableLines'> & { form: UseFormReturn<ReturnValues> }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const selection = useFormField<ReturnValues, number | null>({ form, name: 'lineIndex' });
  const returnable = returnableLines.find(({ lineIndex }) => lineIndex === selection.value);
  const unit = (returnable && lines[returnable.lineIndex]?.unit) ?? null;
  const maxThousandths = returnable ? returnable.quantityThousandths - returnable.returnedThousandths : 0;

  function fillQuantity(): void {
    form.clearErrors('quantity');
    form.setValue('quantity', formatThousandths(maxThousandths), { shouldDirty: true });
  }

  return (
    <>
      <ChipGroup
        label={t('returns.line')}
        options={returnableLines.map(({ lineIndex }) => lineIndex)}
        value={selection.value}
        getLabel={(index) => formatLabel(t, lines[index]?.item ?? '')}
        getDetail={(index) => lines[index] && describeLineQuantity(t, lines[index], currency)}
        onChange={selection.onChange}
      />
      <FieldError error={selection.error} />
      <FieldWithAction
        action={
          maxThousandths > 0 && <Button variant="link" label={t('adjustment.fillBalance')} onPress={fillQuantity} />
        }
      >
        <FormTextField
          form={form}
          name="quantity"
          label={t('returns.quantity')}
          labelDetail={unit === null ? undefined : t(`units.${unit}`)}
          hint={
            unit === null ? undefined : t('returns.returnable', { quantity: formatQuantity(t, maxThousandths, unit) })
          }
          inputMode="decimal"
          variant="figure"
        />
      </FieldWithAction>
    </>
  );
}

function parseReturned(
  { mode, lineIndex, quantity, amount }: ReturnValues,
  currency: Currency,
): ReturnedWeight | { amount: Money } {
  if (mode === 'amount') return { amount: parseMoney(amount, currency, 'amount') };
  if (lineIndex === null) throw new RuleError({ code: 'lineRequired' }, 'lineIndex');
  return { lineIndex, quantityThousandths: parseQuantity(quantity, 'quantity') };
}

function ReturnForm({ sale, lines, returnableLines, refundMethod, onClose }: ReturnFormProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const [firstLine, ...otherLines] = returnableLines;
  const hasMeasuredLine = firstLine !== undefined;
  const form = useForm<ReturnValues>({
    defaultValues: {
      mode: hasMeasuredLine ? 'weight' : 'amount',
      lineIndex: firstLine && otherLines.length === 0 ? firstLine.lineIndex : null,
      quantity: '',
      amount: '',
      date: useToday(),
      note: '',
      refundMethod,
    },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  useDateRollover(form);

  function saveReturn(tx: Transaction, values: ReturnValues, decisions: Decisions): Promise<number> {
    const { date, note } = values;
    return recordReturn(tx, {
      saleId: sale.id,
      date,
      note,
      refundMethod: values.refundMethod,
      decisions,
      ...parseReturned(values, currency),
    });
  }

  return (
    <CorrectionSheet
      draftKey={`return ${sale.id}`}
      title={t('returns.title')}
      submitLabel={t('returns.save')}
      form={form}
      command={saveReturn}
      reason={{ name: 'note', suggestions: ['shortWeight', 'spoiled', 'returnedUnsold'] }}
      onClose={onClose}
    >
      {hasMeasuredLine && (
        <FormChipGroup
          form={form}
          name="mode"
          label={t('returns.mode')}
          options={['weight', 'amount']}
          getLabel={(option) => t(`returns.modes.${option}`)}
        />
      )}
      {mode === 'weight' ? (
        <QuantityFields form={form} lines={lines} returnableLines={returnableLines} />
      ) : (
        <MoneyField form={form} name="amount" label={t('common.amount')} variant="figure" />
      )}
      {isCashAccount(sale.customerId) && (
        <FormChipGroup
          form={form}
          name="refundMethod"
          label={t('entry.refunded')}
          options={['cash', 'transfer']}
          getLabel={(option) => t(`returns.refundMethods.${option}`)}
        />
      )}
      <EntryDateField form={form} name="date" minDate={sale.date} />
    </CorrectionSheet>
  );
}

export function ReturnSheet(props: Omit<ReturnFormProps, 'returnableLines'>): ReactNode {
  const returnableLines = useBooksQuery(listReturnableLines, props.sale.id);
  return returnableLines && <ReturnForm {...props} returnableLines={returnableLines} />;
}
