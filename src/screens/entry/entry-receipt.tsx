import type { ReactNode } from 'react';
import type { EntrySummary } from '../../books/entries/entry-summary';
import type { EntryDetails } from '../../books/ledger/entry-details';
import { countDaysOverdue } from '../../domain/aging';
import { isCashAccount } from '../../domain/cash-sale';
import { hasCrates } from '../../domain/crates';
import { getSaleStatus, isVoid, type Sale } from '../../domain/entry';
import type { SaleLine } from '../../domain/sale-total';
import { describeCrateCounts } from '../../text/crates';
import { describeLineQuantity, formatCustomerName } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { formatQuantity, joinDetails } from '../../text/format-text';
import { formatLabel, formatReason } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { Badge } from '../../ui/badge';
import { LAYOUT, Row } from '../../ui/layout';
import { Receipt, ReceiptLine, ReceiptRule } from '../../ui/receipt';
import { Caption, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { getEntryBadge } from '../common/entry-row';
import { useCurrency, useToday } from '../common/services';
import { useAppNavigation } from '../routes';

/** The lines of a bill and how they come to its total. */
export function SaleBreakdown({ sale, lines }: { sale: Sale; lines: SaleLine[] }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { subtotal, discount, roundOff, amount } = sale;
  return (
    <>
      {sale.takenOn !== null && <Caption>{t('billLines.takenOn', { date: formatDate(t, sale.takenOn) })}</Caption>}
      {lines.map((line, index) => (
        <ReceiptLine
          key={index}
          variant="strong"
          label={formatLabel(t, line.item)}
          detail={describeLineQuantity(t, line, currency)}
          value={formatMoney(line.amount, currency)}
        />
      ))}
      <ReceiptRule />
      {(discount !== 0 || roundOff !== 0) && (
        <ReceiptLine label={t('entry.fields.subtotal')} value={formatMoney(subtotal, currency)} />
      )}
      {discount !== 0 && <ReceiptLine label={t('entry.fields.discount')} value={formatMoney(-discount, currency)} />}
      {roundOff !== 0 && (
        <ReceiptLine label={t('entry.fields.roundOff')} value={formatMoney(roundOff, currency, { showsPlus: true })} />
      )}
      <ReceiptLine
        variant="figure"
        label={t('common.total')}
        value={formatMoney(amount, currency)}
        isStruckOut={isVoid(sale)}
      />
    </>
  );
}

function getAmountLabel(t: Translator, { kind, amount }: EntrySummary): string {
  if (kind === 'payment') return t('entry.received');
  if (kind === 'refund') return t('entry.refunded');
  return amount < 0 ? t('entry.directions.less') : t('entry.directions.more');
}

/** The value is false for a field that does not apply to the entry. */
function listFields(t: Translator, { entry, returnedItem }: EntryDetails): [label: string, value: string | false][] {
  const { dueDate, method, place, chequeDate, chequeStatus, openAmount } = entry;
  const bankPayment = entry.kind === 'payment' && entry.method !== 'cash' ? entry : null;
  const confirmedOn = bankPayment?.confirmedOn ?? null;
  return [
    [t('entry.fields.dueDate'), dueDate !== null && openAmount > 0 && formatDate(t, dueDate)],
    [t('entry.fields.status'), entry.kind === 'sale' && t(`saleStatuses.${getSaleStatus(entry)}`)],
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
    [t('crates.title'), hasCrates(entry) && describeCrateCounts(t, entry)],
    [t('entry.fields.note'), entry.note !== null && formatReason(t, entry.note)],
  ];
}

function CustomerLink({ entry: { customerId, customerName } }: { entry: EntrySummary }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  if (isCashAccount(customerId))
    return (
      <Text variant="title" style={LAYOUT.grow}>
        {formatCustomerName(t, { customerId, customerName })}
      </Text>
    );
  return (
    <Touchable onPress={() => navigation.navigate('Ledger', { customerId })} style={LAYOUT.grow}>
      <Text variant="title">{customerName}</Text>
      <Text variant="label" tone="primary">
        {t('entry.openLedger')}
      </Text>
    </Touchable>
  );
}

export function EntryReceipt({ details }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const { entry } = details;
  const { openAmount } = entry;
  const badge = getEntryBadge(t, entry, today);
  const fields = listFields(t, details).flatMap(([label, value]) => (value === false ? [] : { label, value }));
  return (
    <Receipt>
      <Row wraps>
        <CustomerLink entry={entry} />
        {badge && <Badge {...badge} />}
      </Row>
      <ReceiptRule />
      {entry.kind === 'sale' ? (
        <SaleBreakdown sale={entry} lines={details.lines} />
      ) : (
        <ReceiptLine
          variant="figure"
          label={getAmountLabel(t, entry)}
          value={formatMoney(Math.abs(entry.amount), currency)}
          isStruckOut={isVoid(entry)}
        />
      )}
      {fields.length > 0 && <ReceiptRule />}
      {fields.map((field) => (
        <ReceiptLine key={field.label} {...field} />
      ))}
      {openAmount !== 0 && (
        <ReceiptLine
          variant="figure"
          tone={countDaysOverdue(entry.dueDate, today) > 0 ? 'danger' : 'text'}
          label={t(openAmount > 0 ? 'entry.fields.unpaidAmount' : 'entry.fields.advanceAmount')}
          value={formatMoney(Math.abs(openAmount), currency)}
        />
      )}
    </Receipt>
  );
}
