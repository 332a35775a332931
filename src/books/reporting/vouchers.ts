import type { DateRange } from '../../domain/date';
import type { EntryColumns } from '../../domain/entry';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import type { EntrySummary } from '../entries/entry-summary';
import type { NamedCustomer } from './customer-names';

const OWN_COLUMNS = [
  'customerId',
  'kind',
  'date',
  'number',
  'amount',
  'method',
  'chequeNumber',
  'bank',
  'transferReference',
  'note',
] as const;

export type VoucherEntry = NamedCustomer &
  Pick<EntryColumns, (typeof OWN_COLUMNS)[number]> &
  Pick<EntrySummary, 'parentKind' | 'parentNumber' | 'parentChequeNumber'>;

const VOUCHER_ENTRIES = `
  SELECT ${OWN_COLUMNS.map((column) => `entry.${column}`).join(', ')}, ${DISTINCT_NAME} AS customerName,
    parent.kind AS parentKind, parent.number AS parentNumber, parent.chequeNumber AS parentChequeNumber
  FROM entry CROSS JOIN customer ON customer.id = entry.customerId
  LEFT JOIN entry parent ON parent.id = entry.parentId
  WHERE entry.date BETWEEN ? AND ? AND entry.voidReason IS NULL ORDER BY entry.date, entry.id`;

/** Returns every entry of the range that is not void, in date order. */
export function listVoucherEntries({ driver }: ReadContext, { from, to }: DateRange): Promise<VoucherEntry[]> {
  return driver.query(VOUCHER_ENTRIES, [from, to]);
}
