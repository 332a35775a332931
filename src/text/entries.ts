import type { DisputeSummary } from '../books/entries/entry-summary';
import type { Currency } from '../domain/currency';
import type { IsoDate } from '../domain/date';
import type {
  ChequeStatus,
  CollectionPlace,
  EntryColumns,
  EntryKind,
  PaymentMethod,
  SaleStatus,
} from '../domain/entry';
import type { SaleLine } from '../domain/sale-total';
import { formatShortDate } from './format-date';
import { formatMoney } from './format-money';
import { formatCount, formatQuantity, joinDetails } from './format-text';

export const METHOD_LABELS: Record<PaymentMethod, string> = { cash: 'Cash', transfer: 'Transfer', cheque: 'Cheque' };

export const PLACE_LABELS: Record<CollectionPlace, string> = { field: 'Field', office: 'Office' };

export const CHEQUE_STATUS_LABELS: Record<ChequeStatus, string> = {
  pending: 'Pending',
  cleared: 'Cleared',
  bounced: 'Bounced',
};

export const SALE_STATUS_LABELS: Record<SaleStatus, string> = {
  open: 'Open',
  partlyPaid: 'Partly paid',
  paid: 'Paid',
  void: 'Void',
};

export const ENTRY_KIND_LABELS: Record<EntryKind, string> = {
  sale: 'Sale',
  payment: 'Payment',
  bounce: 'Bounced cheque',
  reversal: 'Reversal',
  opening: 'Opening balance',
  dispute: 'Dispute adjustment',
  return: 'Return',
  waiver: 'Waiver',
  writeOff: 'Write-off',
  charge: 'Charge',
  recovery: 'Write-off recovered',
  refund: 'Refund',
};

export const ENTRY_BADGE_TEXT = { void: 'Void', disputed: 'Disputed', postDated: 'Post-dated' };

/** An `Entry` or an `EntrySummary`. Only the latter knows its parent's number. */
export interface TitleFields extends Partial<Pick<EntryColumns, 'number' | 'method' | 'chequeNumber'>> {
  kind: EntryKind;
  parentKind?: EntryKind | null;
  parentNumber?: string | null;
  parentChequeNumber?: string | null;
}

/** "Bill 1042", "Cheque 004417", "Return on bill 712". Safe to show to the customer. */
export function getEntryTitle(entry: TitleFields): string {
  const {
    kind,
    method = null,
    chequeNumber = null,
    parentKind = null,
    parentNumber,
    parentChequeNumber = null,
  } = entry;
  if (kind === 'sale') return `Bill ${entry.number}`;
  if (kind === 'payment' && method !== null) {
    return chequeNumber === null ? METHOD_LABELS[method] : `Cheque ${chequeNumber}`;
  }
  if (kind === 'bounce' && parentChequeNumber !== null) return `Cheque ${parentChequeNumber} bounced`;
  if (kind === 'charge' && chequeNumber !== null) return `Charge for cheque ${chequeNumber}`;
  if (kind === 'reversal' && parentKind !== null) return `${ENTRY_KIND_LABELS[parentKind]} reversed`;
  if (parentKind === null) return ENTRY_KIND_LABELS[kind];
  return `${ENTRY_KIND_LABELS[kind]} on ${parentKind === 'sale' ? 'bill' : 'receipt'} ${parentNumber}`;
}

/** "12.5 kg × ₹222", or an empty string for an amount-only line. */
export function describeLineQuantity(line: SaleLine, currency: Currency): string {
  if (line.unit === null) return '';
  const weighings = line.weighings === null ? '' : ` (${line.weighings})`;
  return `${formatQuantity(line.quantityThousandths, line.unit)}${weighings} × ${formatMoney(line.rate, currency)}`;
}

const DISPUTE_OUTCOMES = { open: 'still open', accepted: 'accepted', rejected: 'rejected', bounced: 'closed' };

/** "Disputed 4 Jan · accepted 6 Jan · ₹200 less". Safe to show to the customer. */
export function describeDispute(dispute: DisputeSummary, currency: Currency, today: IsoDate): string {
  const { status, openedOn, closedOn, adjustmentAmount: amount } = dispute;
  return joinDetails(
    `Disputed ${formatShortDate(openedOn, today)}`,
    closedOn === null ? DISPUTE_OUTCOMES.open : `${DISPUTE_OUTCOMES[status]} ${formatShortDate(closedOn, today)}`,
    amount !== null && `${formatMoney(Math.abs(amount), currency)} ${amount < 0 ? 'less' : 'more'}`,
  );
}

export function describeDaysOverdue(dayCount: number): string {
  return `${formatCount(dayCount, 'day')} overdue`;
}

export function describeAmountLeft(amount: string): string {
  return `${amount} left`;
}

export function describeAmountOverdue(amount: string): string {
  return `${amount} overdue`;
}
