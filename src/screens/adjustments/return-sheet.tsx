import type { ReactNode } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { recordReturn } from '../../books/adjustments/record-return';
import type { IsoDate } from '../../domain/date';
import type { Sale } from '../../domain/entry';
import { parseMoney } from '../../domain/money';
import { parseQuantity } from '../../domain/quantity';
import { calculateLineAmount, type SaleLine } from '../../domain/sale-total';
import { tryParse } from '../../domain/violation';
import { RETURN_TEXT } from '../../text/adjustments';
import { COMMON_TEXT } from '../../text/common';
import { describeLineQuantity } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { FormChipGroup, FormTextField } from '../../ui/fields/form-fields';
import { FormSheet } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { ReasonField } from '../common/reason-field';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useFormCommand } from '../common/use-command';
import { EntryDateField } from '../entry/entry-date-field';

interface ReturnValues {
  mode: keyof typeof RETURN_TEXT.modes;
  lineIndex: string;
  quantity: string;
  amount: string;
  date: IsoDate;
  note: string;
}

/** Returns the item name of each line that has a quantity, by line index. */
function getMeasuredLineLabels(lines: SaleLine[]): Record<string, string> {
  return Object.fromEntries(lines.flatMap((line, index) => (line.unit === null ? [] : [[index, line.item]])));
}

function QuantityFields({ form, lines }: { form: UseFormReturn<ReturnValues>; lines: SaleLine[] }): ReactNode {
  const currency = useCurrency();
  const [lineIndex, quantityText] = useWatch({ control: form.control, name: ['lineIndex', 'quantity'] });
  const line = lines[Number(lineIndex)];
  if (!line || line.unit === null) return null;
  const amount = tryParse(() => calculateLineAmount(parseQuantity(quantityText, 'quantity'), line.rate));
  const hint = joinDetails(
    RETURN_TEXT.describeSold(describeLineQuantity(line, currency)),
    amount !== null && RETURN_TEXT.describeWorth(formatMoney(amount, currency)),
  );
  return (
    <>
      <FormChipGroup form={form} name="lineIndex" label={RETURN_TEXT.line} labels={getMeasuredLineLabels(lines)} />
      <FormTextField
        form={form}
        name="quantity"
        label={RETURN_TEXT.quantity}
        labelDetail={line.unit}
        hint={hint}
        inputMode="decimal"
        variant="figure"
      />
    </>
  );
}

interface ReturnSheetProps {
  sale: Sale;
  lines: SaleLine[];
  onClose: () => void;
}

export function ReturnSheet({ sale, lines, onClose }: ReturnSheetProps): ReactNode {
  const books = useBooks();
  const currency = useCurrency();
  const firstMeasuredIndex = lines.findIndex((line) => line.unit !== null);
  const hasMeasuredLine = firstMeasuredIndex >= 0;
  const form = useForm<ReturnValues>({
    defaultValues: {
      mode: hasMeasuredLine ? 'weight' : 'amount',
      lineIndex: String(firstMeasuredIndex),
      quantity: '',
      amount: '',
      date: useToday(),
      note: '',
    },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const command = useFormCommand(form, {
    execute({ date, note, ...values }, decisions) {
      const returned =
        values.mode === 'weight'
          ? { lineIndex: Number(values.lineIndex), quantityThousandths: parseQuantity(values.quantity, 'quantity') }
          : { amount: parseMoney(values.amount, currency, 'amount') };
      return books.write(recordReturn, { saleId: sale.id, date, note, decisions, ...returned });
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet title={RETURN_TEXT.title} submitLabel={RETURN_TEXT.save} form={form} command={command} onClose={onClose}>
      {hasMeasuredLine && <FormChipGroup form={form} name="mode" label={RETURN_TEXT.mode} labels={RETURN_TEXT.modes} />}
      {mode === 'weight' ? (
        <QuantityFields form={form} lines={lines} />
      ) : (
        <MoneyField form={form} name="amount" label={COMMON_TEXT.amount} variant="figure" />
      )}
      <ReasonField form={form} name="note" suggestions={RETURN_TEXT.reasons} />
      <EntryDateField form={form} name="date" minDate={sale.date} />
    </FormSheet>
  );
}
