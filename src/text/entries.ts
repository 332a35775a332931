import { isCashAccount } from '../domain/cash-sale';
import type { Currency } from '../domain/currency';
import type { IsoDate } from '../domain/date';
import type { DisputeSummary, EntryColumns, EntryKind } from '../domain/entry';
import type { Unit } from '../domain/quantity';
import type { LineItem } from '../domain/sale-total';
import { type BillLine, isPriced, type UnpricedLine } from '../domain/waiting-bill';
import { formatShortDate } from './format-date';
import { formatMoney } from './format-money';
import { formatQuantity, joinDetails } from './format-text';
import { formatLabel } from './presets';
import type { Translator } from './translator';

/** An `Entry` or an `EntrySummary`. Only the latter knows its parent's number. */
export interface TitleFields extends Partial<Pick<EntryColumns, 'number' | 'method' | 'chequeNumber'>> {
  kind: EntryKind;
  parentKind?: EntryKind | null;
  parentNumber?: string | null;
  parentChequeNumber?: string | null;
}

function buildEntryTitle(t: Translator, entry: TitleFields, getKindLabel: (kind: EntryKind) => string): string {
  const { kind, method = null, chequeNumber = null, parentKind = null, parentChequeNumber = null } = entry;
  if (kind === 'sale') return t('entryTitles.bill', { number: entry.number ?? '' });
  if (kind === 'payment' && method !== null) {
    return chequeNumber === null ? t(`methods.${method}`) : t('entryTitles.cheque', { number: chequeNumber });
  }
  if (kind === 'bounce' && parentChequeNumber !== null) return t('entryTitles.bounce', { number: parentChequeNumber });
  if (kind === 'charge' && chequeNumber !== null) return t('entryTitles.bounceCharge', { number: chequeNumber });
  if (parentKind === null) return getKindLabel(kind);
  if (kind === 'reversal') return t('entryTitles.reversal', { kind: getKindLabel(parentKind) });
  const values = { kind: getKindLabel(kind), number: entry.parentNumber ?? '' };
  return t(parentKind === 'sale' ? 'entryTitles.onBill' : 'entryTitles.onReceipt', values);
}

/** "Bill 1042", "Cheque 004417", "Return on bill 712" */
export function getEntryTitle(t: Translator, entry: TitleFields): string {
  return buildEntryTitle(t, entry, (kind) => t(`entryKinds.${kind}`));
}

/** `getEntryTitle` for the customer's eyes, which never tells a debtor that the owner has given up on the debt. */
export function getCustomerEntryTitle(t: Translator, entry: TitleFields): string {
  return buildEntryTitle(t, entry, (kind) =>
    kind === 'writeOff' || kind === 'recovery' ? t(`customerEntryKinds.${kind}`) : t(`entryKinds.${kind}`),
  );
}

/** "Bill 1042" or "Receipt 318" */
export function getDocumentTitle(t: Translator, { kind, number }: Pick<EntryColumns, 'kind' | 'number'>): string {
  return t(kind === 'sale' ? 'entryTitles.bill' : 'entryTitles.receipt', { number: number ?? '' });
}

/** The cash account's stored name is English. */
export function formatCustomerName(t: Translator, row: { customerId: number; customerName: string }): string {
  return isCashAccount(row.customerId) ? t('sale.cashSale') : row.customerName;
}

/** "Sardine", or "Sardine · crate" in any unit but `defaultUnit`. */
export function describeItem(t: Translator, { item, unit }: LineItem, defaultUnit: Unit | undefined): string {
  return joinDetails(formatLabel(t, item), unit !== null && unit !== defaultUnit && t(`units.${unit}`));
}

/** "20 kg Seer", or the name alone for a line without a quantity. */
export function describeGoods(t: Translator, line: BillLine): string {
  const item = formatLabel(t, line.item);
  if (line.quantityThousandths === null) return item;
  return t('billLines.goods', { item, quantity: formatQuantity(t, line.quantityThousandths, line.unit) });
}

/** "29.5 kg (32−2.5)" */
function formatWeighings(t: Translator, line: Omit<UnpricedLine, 'rate' | 'amount'>): string {
  const quantity = formatQuantity(t, line.quantityThousandths, line.unit);
  return line.weighings === null ? quantity : `${quantity} (${line.weighings})`;
}

/** "12.5 kg × ₹222" or "12.5 kg, rate to follow". Returns an empty string for a line without a quantity. */
export function describeLineQuantity(t: Translator, line: BillLine, currency: Currency): string {
  if (line.quantityThousandths === null) return '';
  const quantity = formatWeighings(t, line);
  if (line.rate === null) return t('billLines.unpricedQuantity', { quantity });
  return `${quantity} × ${formatMoney(line.rate, currency)}`;
}

/** "Sardine 12.5 kg × ₹222 = ₹2,775", "Ice = ₹60" or "20 kg Seer, rate to follow" */
export function describeLine(t: Translator, line: BillLine, currency: Currency): string {
  const item = formatLabel(t, line.item);
  if (!isPriced(line)) return t('billLines.unpriced', { item, quantity: formatWeighings(t, line) });
  const goods = `${item} ${describeLineQuantity(t, line, currency)}`.trim();
  return `${goods} = ${formatMoney(line.amount, currency)}`;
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
