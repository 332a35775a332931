import type { ReactNode } from 'react';
import type { EntryDetails } from '../../books/ledger/entry-details';
import type { Currency } from '../../domain/currency';
import { getSaleStatus, isVoid, type Sale } from '../../domain/entry';
import type { SaleLine } from '../../domain/sale-total';
import { describeLineQuantity } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { formatQuantity, joinDetails } from '../../text/format-text';
import { formatLabel, formatReason } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { RowGroup } from '../../ui/layout';
import { ListRow, ValueRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

export function SaleBreakdown({ sale, lines }: { sale: Sale; lines: SaleLine[] }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { subtotal, discount, roundOff, amount } = sale;
  const hasSubtotal = discount !== 0 || roundOff !== 0;
  return (
    <RowGroup>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={formatLabel(t, line.item)}
          subtitle={describeLineQuantity(t, line, currency)}
          value={formatMoney(line.amount, currency)}
        />
      ))}
      {hasSubtotal && <ValueRow label={t('entry.fields.subtotal')} value={formatMoney(subtotal, currency)} />}
      {discount !== 0 && <ValueRow label={t('entry.fields.discount')} value={formatMoney(-discount, currency)} />}
      {roundOff !== 0 && (
        <ValueRow label={t('entry.fields.roundOff')} value={formatMoney(roundOff, currency, { showsPlus: true })} />
      )}
      {(hasSubtotal || lines.length > 1) && (
        <ValueRow isTotal label={t('common.total')} value={formatMoney(amount, currency)} />
      )}
    </RowGroup>
  );
}

/** The value is false for a field that does not apply to the entry. */
function listFields(
  t: Translator,
  { entry, returnedItem }: EntryDetails,
  currency: Currency,
): [label: string, value: string | false][] {
  const { dueDate, method, place, chequeDate, chequeStatus, openAmount } = entry;
  const bankPayment = entry.kind === 'payment' && entry.method !== 'cash' ? entry : null;
  const confirmedOn = bankPayment?.confirmedOn ?? null;
  return [
    [
      t('entry.fields.dueDate'),
      dueDate !== null && (entry.kind === 'sale' || openAmount > 0) && formatDate(t, dueDate),
    ],
    [t('entry.fields.status'), entry.kind === 'sale' && t(`saleStatuses.${getSaleStatus(entry)}`)],
    [t('entry.fields.unpaidAmount'), openAmount > 0 && formatMoney(openAmount, currency)],
    [t('entry.fields.advanceAmount'), openAmount < 0 && formatMoney(-openAmount, currency)],
    [
      t('entry.fields.returned'),
      returnedItem !== null &&
        joinDetails(
          formatLabel(t, returnedItem.name),
          formatQuantity(t, returnedItem.quantityThousandths, returnedItem.unit),
        ),
    ],
    [t('entry.fields.method'), method !== null && t(`methods.${method}`)],
    [t('entry.fields.place'), place !== null && t(`places.${place}`)],
    [t('entry.fields.bank'), bankPayment?.method === 'cheque' && (bankPayment.bank ?? false)],
    [t('entry.fields.chequeDate'), chequeDate !== null && formatDate(t, chequeDate)],
    [t('entry.fields.status'), chequeStatus !== null && !isVoid(entry) && t(`chequeStatuses.${chequeStatus}`)],
    [
      t('entry.fields.transferReference'),
      bankPayment?.method === 'transfer' && (bankPayment.transferReference ?? false),
    ],
    [
      method === 'cheque' ? t('entry.fields.clearedOn') : t('entry.fields.reconciledOn'),
      confirmedOn !== null && formatDate(t, confirmedOn),
    ],
    [t('entry.fields.bankReference'), bankPayment?.bankReference ?? false],
    [t('entry.fields.note'), entry.note !== null && formatReason(t, entry.note)],
  ];
}

export function EntryFields({ details }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  const fields = listFields(t, details, useCurrency());
  return (
    <RowGroup>
      {fields.map(([label, value]) => value !== false && <ValueRow key={label} label={label} value={value} />)}
    </RowGroup>
  );
}
