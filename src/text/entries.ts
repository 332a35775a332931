import type { Currency } from '../domain/currency';
import type { IsoDate } from '../domain/date';
import type { DisputeSummary, EntryColumns, EntryKind, Payment, Sale } from '../domain/entry';
import type { SaleLine } from '../domain/sale-total';
import { formatShortDate } from './format-date';
import { formatMoney } from './format-money';
import { formatQuantity, joinDetails } from './format-text';
import type { Translator } from './translator';

/** An `Entry` or an `EntrySummary`. Only the latter knows its parent's number. */
export interface TitleFields extends Partial<Pick<EntryColumns, 'number' | 'method' | 'chequeNumber'>> {
  kind: EntryKind;
  parentKind?: EntryKind | null;
  parentNumber?: string | null;
  parentChequeNumber?: string | null;
}

/** "Bill 1042", "Cheque 004417", "Return on bill 712". Safe to show to the customer. */
export function getEntryTitle(t: Translator, entry: TitleFields): string {
  const { kind, method = null, chequeNumber = null, parentKind = null, parentChequeNumber = null } = entry;
  if (kind === 'sale') return t('entryTitles.bill', { number: entry.number ?? '' });
  if (kind === 'payment' && method !== null) {
    return chequeNumber === null ? t(`methods.${method}`) : t('entryTitles.cheque', { number: chequeNumber });
  }
  if (kind === 'bounce' && parentChequeNumber !== null) return t('entryTitles.bounce', { number: parentChequeNumber });
  if (kind === 'charge' && chequeNumber !== null) return t('entryTitles.bounceCharge', { number: chequeNumber });
  if (parentKind === null) return t(`entryKinds.${kind}`);
  if (kind === 'reversal') return t('entryTitles.reversal', { kind: t(`entryKinds.${parentKind}`) });
  const values = { kind: t(`entryKinds.${kind}`), number: entry.parentNumber ?? '' };
  return t(parentKind === 'sale' ? 'entryTitles.onBill' : 'entryTitles.onReceipt', values);
}

/** "Bill 1042" or "Receipt 318" */
export function getDocumentTitle(t: Translator, { kind, number }: Sale | Payment): string {
  return t(kind === 'sale' ? 'entryTitles.bill' : 'entryTitles.receipt', { number });
}

/** "12.5 kg × ₹222", or an empty string for an amount-only line. */
export function describeLineQuantity(t: Translator, line: SaleLine, currency: Currency): string {
  if (line.unit === null) return '';
  const weighings = line.weighings === null ? '' : ` (${line.weighings})`;
  return `${formatQuantity(t, line.quantityThousandths, line.unit)}${weighings} × ${formatMoney(line.rate, currency)}`;
}

/** "Disputed 4 Jan · accepted 6 Jan · ₹200 less". Safe to show to the customer. */
export function describeDispute(t: Translator, dispute: DisputeSummary, currency: Currency, today: IsoDate): string {
  const { status, openedOn, closedOn, adjustmentAmount: amount } = dispute;
  return joinDetails(
    t('disputeTrail.raised', { date: formatShortDate(t, openedOn, today) }),
    status === 'open' || closedOn === null
      ? t('disputeTrail.open')
      : t(`disputeTrail.${status}`, { date: formatShortDate(t, closedOn, today) }),
    amount !== null &&
      t(amount < 0 ? 'disputeTrail.less' : 'disputeTrail.more', { amount: formatMoney(Math.abs(amount), currency) }),
  );
}
