import countryNames from 'countries-list/minimal/countries.en.min.json';
import type { AuditRecord } from '../books/audit/audit-records';
import { type Currency, getCurrency } from '../domain/currency';
import { getLocalDate, type Timestamp } from '../domain/date';
import type { Money } from '../domain/money';
import { formatPhoneNumber } from '../domain/phone-number';
import type { SaleLine } from '../domain/sale-total';
import { CLOSING_TEXT, describeCashDifference } from './closing';
import { DISPUTE_STATUS_LABELS } from './disputes';
import { CHEQUE_STATUS_LABELS, describeLineQuantity, METHOD_LABELS, PLACE_LABELS } from './entries';
import { ENTRY_FIELD_LABELS as LABELS } from './entry-details';
import { EXPENSE_TEXT } from './expenses';
import { formatDate, formatTime } from './format-date';
import { formatBalance, formatMoney } from './format-money';
import { BUSINESS_TEXT, BUSINESS_USE_LABELS, ROUNDING_LABELS, SETTINGS_TEXT, THEME_LABELS } from './settings';

export interface FormatContext {
  record: AuditRecord;
  currency: Currency;
}

export interface AuditField {
  label: string;
  /** Receives a non-null value. Defaults to `String`. */
  format?(value: unknown, context: FormatContext): string;
  /** Stands for null. Defaults to "none". */
  nullText?: string;
}

function formatAmount(amount: Money, { currency }: FormatContext): string {
  return formatMoney(amount, currency);
}

/** The sign of a sale, payment or refund is implied by its kind; that of any other adjustment is not. */
function formatEntryAmount(amount: Money, { record: { entity, entry }, currency }: FormatContext): string {
  if (entity === 'import' || entry?.kind === 'opening') return formatBalance(amount, currency);
  const text = formatMoney(Math.abs(amount), currency);
  return entity === 'adjustment' && entry?.kind !== 'refund' ? `${text} ${amount < 0 ? 'less' : 'more'} owed` : text;
}

function formatLines(lines: SaleLine[], { currency }: FormatContext): string {
  const describePrice = (line: SaleLine): string =>
    line.unit === null ? formatMoney(line.amount, currency) : describeLineQuantity(line, currency);
  return lines.map((line) => `${line.item} ${describePrice(line)}`).join(' + ');
}

function formatTimestamp(timestamp: Timestamp): string {
  return `${formatDate(getLocalDate(timestamp))}, ${formatTime(timestamp)}`;
}

function defineEnumField(label: string, valueLabels: Record<string, string>): AuditField {
  return { label, format: (value: string) => valueLabels[value] ?? 'Other' };
}

/** The allowlist of audited fields that are displayed, in display order. */
export const AUDIT_FIELDS: Record<string, AuditField> = {
  voidReason: { label: LABELS.status, format: () => 'Void', nullText: 'Active' },
  archivedAt: { label: LABELS.status, format: () => 'Archived', nullText: 'Active' },
  reopenedAt: { label: LABELS.status, format: () => 'Open', nullText: 'Closed' },
  status: defineEnumField(LABELS.status, { ...DISPUTE_STATUS_LABELS, free: 'Free', licensed: 'Licensed' }),
  chequeStatus: defineEnumField('Cheque', CHEQUE_STATUS_LABELS),

  customerName: { label: 'Customer', nullText: 'a deleted customer' },
  fileName: { label: 'File' },
  rowCount: { label: 'Records' },
  date: { label: LABELS.date, format: formatDate },
  dueDate: { label: LABELS.dueDate, format: formatDate },
  category: { label: EXPENSE_TEXT.category },
  lines: { label: 'Items', format: formatLines },
  discount: { label: LABELS.discount, format: formatAmount },
  roundOff: { label: LABELS.roundOff, format: formatAmount },
  amount: { label: 'Amount', format: formatEntryAmount },
  method: defineEnumField(LABELS.method, METHOD_LABELS),
  paidBy: defineEnumField(EXPENSE_TEXT.paidBy, EXPENSE_TEXT.paidByLabels),
  place: defineEnumField(LABELS.place, PLACE_LABELS),
  chequeNumber: { label: 'Cheque number' },
  bank: { label: LABELS.bank },
  chequeDate: { label: LABELS.chequeDate, format: formatDate },
  transferReference: { label: LABELS.transferReference },
  confirmedOn: { label: 'Bank confirmation', format: formatDate },
  bankReference: { label: LABELS.bankReference },
  note: { label: LABELS.note },

  countedCash: { label: CLOSING_TEXT.countedCash, format: formatAmount },
  difference: {
    label: CLOSING_TEXT.difference,
    format: (amount: Money, { currency }) => describeCashDifference(amount, currency),
  },

  name: { label: 'Name' },
  phone: { label: 'Phone', format: formatPhoneNumber },
  area: { label: 'Area' },
  creditDays: { label: 'Credit days' },
  creditLimit: { label: 'Credit limit', format: formatAmount },
  promisedDate: { label: 'Promised to pay by', format: formatDate },
  notes: { label: 'Notes' },

  country: defineEnumField('Country', countryNames),
  address: { label: BUSINESS_TEXT.address },
  taxNumber: { label: BUSINESS_TEXT.taxNumber },
  upiId: { label: BUSINESS_TEXT.upiId },
  useFor: defineEnumField(BUSINESS_TEXT.useFor, BUSINESS_USE_LABELS),
  currencyCode: { label: BUSINESS_TEXT.currency, format: (code: string) => getCurrency(code).name },
  units: { label: BUSINESS_TEXT.units, format: (units: string[]) => units.join(' and ') },
  logo: defineEnumField(BUSINESS_TEXT.logo, { changed: 'Changed', removed: 'Removed' }),
  rounding: defineEnumField(SETTINGS_TEXT.rounding, ROUNDING_LABELS),
  theme: defineEnumField(SETTINGS_TEXT.theme, THEME_LABELS),
  nextBillNumber: { label: SETTINGS_TEXT.nextBillNumber },
  nextReceiptNumber: { label: SETTINGS_TEXT.nextReceiptNumber },

  backupCreatedAt: { label: 'Backup made on', format: formatTimestamp },
};
