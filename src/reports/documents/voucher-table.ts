import type { ReadContext } from '../../books/context';
import { listVoucherEntries, type VoucherEntry } from '../../books/reporting/vouchers';
import type { DateRange } from '../../domain/date';
import type { PaymentMethod } from '../../domain/entry';
import { memoize } from '../../lib/memoize';
import { formatCustomerName, getEntryTitle } from '../../text/entries';
import { joinDetails } from '../../text/format-text';
import { formatReason } from '../../text/presets';
import type { EnglishCatalog, Translator } from '../../text/translator';
import { buildTable } from '../build-table';
import { defineDateColumn } from '../common-columns';
import type { Table } from '../report';

type VoucherType = keyof EnglishCatalog['voucherTypes'];

/** In accounting, a receipt is money that comes in and a payment is money that goes out. */
function getVoucherType({ kind, amount }: VoucherEntry): VoucherType {
  switch (kind) {
    case 'sale':
      return 'sales';
    case 'payment':
      return 'receipt';
    case 'refund':
    case 'bounce':
      return 'payment';
    case 'return':
    case 'dispute':
    case 'charge':
      return amount < 0 ? 'creditNote' : 'debitNote';
    case 'opening':
    case 'waiver':
    case 'writeOff':
    case 'recovery':
    case 'reversal':
      return 'journal';
  }
}

function getMethod({ kind, method }: VoucherEntry): PaymentMethod | null {
  return kind === 'bounce' ? 'cheque' : method;
}

function buildNarration(t: Translator, entry: VoucherEntry): string {
  const { bank, transferReference, note } = entry;
  return joinDetails(getEntryTitle(t, entry), bank, transferReference, note !== null && formatReason(t, note));
}

/** One row for each entry, as a debit or credit of its customer's account. It has no totals row. */
export async function buildVoucherTable(context: ReadContext, t: Translator, range: DateRange): Promise<Table> {
  const formatType = memoize((type: VoucherType) => t(`voucherTypes.${type}`));
  const formatMethod = memoize((method: PaymentMethod | null) => (method === null ? null : t(`methods.${method}`)));
  const table = buildTable(t, await listVoucherEntries(context, range), {
    title: t('reportTitles.vouchers'),
    columns: [
      defineDateColumn(t),
      { label: t('voucherColumns.type'), kind: 'text', getValue: (row) => formatType(getVoucherType(row)) },
      { label: t('voucherColumns.number'), kind: 'text', getValue: (row) => row.number },
      { label: t('voucherColumns.party'), kind: 'text', getValue: (row) => formatCustomerName(t, row) },
      { label: t('voucherColumns.debit'), kind: 'money', getValue: ({ amount }) => (amount >= 0 ? amount : null) },
      { label: t('voucherColumns.credit'), kind: 'money', getValue: ({ amount }) => (amount < 0 ? -amount : null) },
      { label: t('reportLabels.method'), kind: 'text', getValue: (row) => formatMethod(getMethod(row)) },
      { label: t('voucherColumns.narration'), kind: 'text', getValue: (row) => buildNarration(t, row) },
    ],
  });
  return { ...table, isPlain: true, totals: [] };
}
