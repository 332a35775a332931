import type { ReactNode } from 'react';
import type { EntryDetails } from '../../books/ledger/entry-details';
import type { Currency } from '../../domain/currency';
import { getSaleStatus, isVoid, type Sale } from '../../domain/entry';
import type { SaleLine } from '../../domain/sale-total';
import { COMMON_TEXT } from '../../text/common';
import {
  CHEQUE_STATUS_LABELS,
  describeLineQuantity,
  METHOD_LABELS,
  PLACE_LABELS,
  SALE_STATUS_LABELS,
} from '../../text/entries';
import { ENTRY_FIELD_LABELS as LABELS } from '../../text/entry-details';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { formatQuantity, joinDetails } from '../../text/format-text';
import { RowGroup } from '../../ui/layout';
import { ListRow, ValueRow } from '../../ui/list-row';
import { useCurrency } from '../common/services';

export function SaleBreakdown({ sale, lines }: { sale: Sale; lines: SaleLine[] }): ReactNode {
  const currency = useCurrency();
  const { subtotal, discount, roundOff, amount } = sale;
  const hasSubtotal = discount !== 0 || roundOff !== 0;
  return (
    <RowGroup>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.item}
          subtitle={describeLineQuantity(line, currency)}
          value={formatMoney(line.amount, currency)}
        />
      ))}
      {hasSubtotal && <ValueRow label={LABELS.subtotal} value={formatMoney(subtotal, currency)} />}
      {discount !== 0 && <ValueRow label={LABELS.discount} value={formatMoney(-discount, currency)} />}
      {roundOff !== 0 && (
        <ValueRow label={LABELS.roundOff} value={formatMoney(roundOff, currency, { showsPlus: true })} />
      )}
      {(hasSubtotal || lines.length > 1) && (
        <ValueRow isTotal label={COMMON_TEXT.total} value={formatMoney(amount, currency)} />
      )}
    </RowGroup>
  );
}

/** The value is false for a field that does not apply to the entry. */
function listFields(
  { entry, returnedItem }: EntryDetails,
  currency: Currency,
): [label: string, value: string | false][] {
  const { dueDate, method, place, chequeDate, chequeStatus, openAmount } = entry;
  const bankPayment = entry.kind === 'payment' && entry.method !== 'cash' ? entry : null;
  const confirmedOn = bankPayment?.confirmedOn ?? null;
  return [
    [LABELS.dueDate, dueDate !== null && (entry.kind === 'sale' || openAmount > 0) && formatDate(dueDate)],
    [LABELS.status, entry.kind === 'sale' && SALE_STATUS_LABELS[getSaleStatus(entry)]],
    [LABELS.unpaidAmount, openAmount > 0 && formatMoney(openAmount, currency)],
    [LABELS.advanceAmount, openAmount < 0 && formatMoney(-openAmount, currency)],
    [
      LABELS.returned,
      returnedItem !== null &&
        joinDetails(returnedItem.name, formatQuantity(returnedItem.quantityThousandths, returnedItem.unit)),
    ],
    [LABELS.method, method !== null && METHOD_LABELS[method]],
    [LABELS.place, place !== null && PLACE_LABELS[place]],
    [LABELS.bank, bankPayment?.method === 'cheque' && (bankPayment.bank ?? false)],
    [LABELS.chequeDate, chequeDate !== null && formatDate(chequeDate)],
    [LABELS.status, chequeStatus !== null && !isVoid(entry) && CHEQUE_STATUS_LABELS[chequeStatus]],
    [LABELS.transferReference, bankPayment?.method === 'transfer' && (bankPayment.transferReference ?? false)],
    [method === 'cheque' ? LABELS.clearedOn : LABELS.reconciledOn, confirmedOn !== null && formatDate(confirmedOn)],
    [LABELS.bankReference, bankPayment?.bankReference ?? false],
    [LABELS.note, entry.note ?? false],
  ];
}

export function EntryFields({ details }: { details: EntryDetails }): ReactNode {
  const fields = listFields(details, useCurrency());
  return (
    <RowGroup>
      {fields.map(([label, value]) => value !== false && <ValueRow key={label} label={label} value={value} />)}
    </RowGroup>
  );
}
