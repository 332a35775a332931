import type { ReactNode } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { findReturnAmount, recordReturn } from '../../books/adjustments/record-return';
import type { Transaction } from '../../books/context';
import type { IsoDate } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import type { Sale } from '../../domain/entry';
import { parseMoney } from '../../domain/money';
import { parseQuantity } from '../../domain/quantity';
import type { SaleLine } from '../../domain/sale-total';
import { tryParse } from '../../domain/violation';
import { describeLineQuantity } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import { FormChipGroup, FormTextField } from '../../ui/fields/form-fields';
import { useTranslator } from '../../ui/use-translator';
import { EntryDateField } from '../common/entry-date-field';
import { MoneyField } from '../common/money-field';
import { useCurrency, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useDateRollover } from '../common/use-date-rollover';
import { CorrectionSheet } from '../corrections/correction-sheet';

interface ReturnValues {
  mode: 'weight' | 'amount';
  lineIndex: string;
  quantity: string;
  amount: string;
  date: IsoDate;
  note: string;
}

interface QuantityFieldsProps {
  form: UseFormReturn<ReturnValues>;
  saleId: number;
  lines: SaleLine[];
}

function QuantityFields({ form, saleId, lines }: QuantityFieldsProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const [lineIndex, quantityText] = useWatch({ control: form.control, name: ['lineIndex', 'quantity'] });
  const quantityThousandths = tryParse(() => parseQuantity(quantityText, 'quantity')) ?? 0;
  const amount = useBooksQuery(findReturnAmount, saleId, { lineIndex: Number(lineIndex), quantityThousandths }) ?? null;
  const line = lines[Number(lineIndex)];
  if (!line || line.rate === null) return null;

  const hint = joinDetails(
    t('returns.sold', { quantityAndRate: describeLineQuantity(t, line, currency) }),
    amount !== null && t('returns.worth', { amount: formatMoney(amount, currency) }),
  );
  return (
    <>
      <FormChipGroup
        form={form}
        name="lineIndex"
        label={t('returns.line')}
        options={lines.flatMap(({ rate }, index) => (rate === null ? [] : String(index)))}
        getLabel={(index) => formatLabel(t, lines[Number(index)]?.item ?? '')}
      />
      <FormTextField
        form={form}
        name="quantity"
        label={t('returns.quantity')}
        labelDetail={t(`units.${line.unit}`)}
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
  const t = useTranslator();
  const currency = useCurrency();
  const firstMeasuredIndex = lines.findIndex((line) => line.rate !== null);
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
  useDateRollover(form);

  function saveReturn(tx: Transaction, { date, note, ...values }: ReturnValues, decisions: Decisions): Promise<number> {
    const returned =
      values.mode === 'weight'
        ? { lineIndex: Number(values.lineIndex), quantityThousandths: parseQuantity(values.quantity, 'quantity') }
        : { amount: parseMoney(values.amount, currency, 'amount') };
    return recordReturn(tx, { saleId: sale.id, date, note, decisions, ...returned });
  }

  return (
    <CorrectionSheet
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
        <QuantityFields form={form} saleId={sale.id} lines={lines} />
      ) : (
        <MoneyField form={form} name="amount" label={t('common.amount')} variant="figure" />
      )}
      <EntryDateField form={form} name="date" minDate={sale.date} />
    </CorrectionSheet>
  );
}
