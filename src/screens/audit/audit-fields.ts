import countryNames from 'countries-list/minimal/countries.en.min.json';
import type { AuditRecord } from '../../books/audit/audit-records';
import type { PaidBill } from '../../books/payments/payment-commands';
import type { Dispute } from '../../books/tables';
import { type Currency, getCurrency } from '../../domain/currency';
import { getLocalDate, type Timestamp } from '../../domain/date';
import type { Language } from '../../domain/languages';
import type { Money } from '../../domain/money';
import { type CountryCode, formatPhoneNumber } from '../../domain/phone-number';
import type { Unit } from '../../domain/quantity';
import type { BillLine } from '../../domain/waiting-bill';
import { describeLineQuantity, getEntryTitle } from '../../text/entries';
import { formatDate, formatTime } from '../../text/format-date';
import { describeCashDifference, formatBalance, formatMoney } from '../../text/format-money';
import { joinList } from '../../text/format-text';
import { LANGUAGE_NAMES } from '../../text/languages';
import { formatLabel, formatReason } from '../../text/presets';
import type { Translator } from '../../text/translator';

export interface FormatContext {
  record: AuditRecord;
  currency: Currency;
}

export interface AuditField {
  label: string;
  /** Receives a non-null value. Defaults to `String`. */
  format?(t: Translator, value: unknown, context: FormatContext): string;
  /** Stands for null. Defaults to "none". */
  nullText?: string;
}

function formatAmount(_t: Translator, amount: Money, { currency }: FormatContext): string {
  return formatMoney(amount, currency);
}

/** The sign of a sale, payment or refund is implied by its kind; that of any other adjustment is not. */
function formatEntryAmount(
  t: Translator,
  amount: Money,
  { record: { entity, entry }, currency }: FormatContext,
): string {
  if (entity === 'import' || entry?.kind === 'opening') return formatBalance(t, amount, currency);
  const text = formatMoney(Math.abs(amount), currency);
  if (entity !== 'adjustment' || entry?.kind === 'refund') return text;
  return t(amount < 0 ? 'audit.lessOwed' : 'audit.moreOwed', { amount: text });
}

function formatLines(t: Translator, lines: BillLine[], { currency }: FormatContext): string {
  const describePrice = (line: BillLine): string =>
    line.quantityThousandths === null ? formatMoney(line.amount, currency) : describeLineQuantity(t, line, currency);
  return lines.map((line) => `${formatLabel(t, line.item)} ${describePrice(line)}`).join(' + ');
}

function formatPaidBills(t: Translator, bills: PaidBill[], { currency }: FormatContext): string {
  const parts = bills.map((bill) => `${getEntryTitle(t, bill)} (${formatMoney(bill.amount, currency)})`);
  return parts.length === 0 ? t('audit.values.none') : parts.join(' + ');
}

function formatTimestamp(t: Translator, timestamp: Timestamp): string {
  return t('date.withTime', { date: formatDate(t, getLocalDate(timestamp)), time: formatTime(t, timestamp) });
}

function formatLanguage(_t: Translator, language: Language): string {
  return LANGUAGE_NAMES[language];
}

/** `group` is the catalog's key for the labels of the values. */
function defineEnumField(label: string, group: string): AuditField {
  return { label, format: (t, value: string) => t.findMessage(`${group}.${value}`) ?? t('audit.values.other') };
}

/** The allowlist of audited fields that are displayed, in display order. */
export const AUDIT_FIELDS: Record<string, (t: Translator) => AuditField> = {
  voidReason: (t) => ({
    label: t('entry.fields.status'),
    format: () => t('audit.values.void'),
    nullText: t('audit.values.active'),
  }),
  archivedAt: (t) => ({
    label: t('entry.fields.status'),
    format: () => t('audit.values.archived'),
    nullText: t('audit.values.active'),
  }),
  reopenedAt: (t) => ({
    label: t('entry.fields.status'),
    format: () => t('audit.values.open'),
    nullText: t('audit.values.closed'),
  }),
  status: (t) => ({
    label: t('entry.fields.status'),
    format: (_t, status: Dispute['status'] | 'licensed') =>
      status === 'licensed' ? t('licence.licensed') : t(`disputes.statuses.${status}`),
  }),
  chequeStatus: (t) => defineEnumField(t('methods.cheque'), 'chequeStatuses'),

  customerName: (t) => ({ label: t('customers.customer'), nullText: t('audit.values.deletedCustomer') }),
  fileName: (t) => ({ label: t('audit.fields.file') }),
  rowCount: (t) => ({ label: t('audit.fields.records') }),
  date: (t) => ({ label: t('entry.fields.date'), format: formatDate }),
  takenOn: (t) => ({ label: t('billLines.takenOnLabel'), format: formatDate }),
  dueDate: (t) => ({ label: t('entry.fields.dueDate'), format: formatDate }),
  category: (t) => ({ label: t('expenses.category'), format: formatLabel }),
  lines: (t) => ({ label: t('audit.fields.items'), format: formatLines }),
  discount: (t) => ({ label: t('entry.fields.discount'), format: formatAmount }),
  roundOff: (t) => ({ label: t('entry.fields.roundOff'), format: formatAmount }),
  amount: (t) => ({ label: t('common.amount'), format: formatEntryAmount }),
  method: (t) => defineEnumField(t('entry.fields.method'), 'methods'),
  paidBy: (t) => defineEnumField(t('expenses.paidBy'), 'expenses.paidByLabels'),
  place: (t) => defineEnumField(t('entry.fields.place'), 'places'),
  paidBills: (t) => ({ label: t('entry.pays'), format: formatPaidBills }),
  chequeNumber: (t) => ({ label: t('payment.chequeNumber') }),
  bank: (t) => ({ label: t('entry.fields.bank') }),
  chequeDate: (t) => ({ label: t('entry.fields.chequeDate'), format: formatDate }),
  transferReference: (t) => ({ label: t('entry.fields.transferReference') }),
  confirmedOn: (t) => ({ label: t('audit.fields.bankConfirmation'), format: formatDate }),
  bankReference: (t) => ({ label: t('entry.fields.bankReference') }),
  note: (t) => ({ label: t('entry.fields.note'), format: formatReason }),

  crateMoveKind: (t) => defineEnumField(t('crates.kind'), 'crates.kinds'),
  cratesOut: (t) => ({ label: t('crates.fields.cratesOut') }),
  cratesBack: (t) => ({ label: t('crates.fields.cratesBack') }),
  stopCount: (t) => ({ label: t('reportLabels.customers') }),
  handedCash: (t) => ({ label: t('rounds.handedCash'), format: formatAmount }),
  messageKind: (t) => defineEnumField(t('audit.entities.message'), 'sending.kinds'),

  countedCash: (t) => ({ label: t('closing.countedCash'), format: formatAmount }),
  countedOn: (t) => ({ label: t('closing.countedOn'), format: formatDate }),
  difference: (t) => ({
    label: t('closing.difference'),
    format: (_t, amount: Money, { currency }) => describeCashDifference(t, amount, currency),
  }),

  mergedName: (t) => ({ label: t('audit.fields.mergedName') }),
  mergedBalance: (t) => ({
    label: t('audit.fields.mergedBalance'),
    format: (_t, balance: Money, { currency }) => formatBalance(t, balance, currency),
  }),
  item: (t) => ({ label: t('fish.name'), format: formatLabel }),
  customerNumber: (t) => ({ label: t('customers.customerNumber') }),
  name: (t) => ({ label: t('customers.name') }),
  phone: (t) => ({ label: t('common.phone'), format: (_t, phone: string) => formatPhoneNumber(phone) }),
  area: (t) => ({ label: t('customers.area') }),
  creditDays: (t) => ({ label: t('customers.creditDays') }),
  creditLimit: (t) => ({ label: t('customers.creditLimit'), format: formatAmount }),
  promisedDate: (t) => ({ label: t('audit.fields.promisedDate'), format: formatDate }),
  promisedAmount: (t) => ({ label: t('collect.promisedAmount'), format: formatAmount }),
  notes: (t) => ({ label: t('customers.notes') }),
  channel: (t) => ({
    ...defineEnumField(t('sending.channel'), 'sending.channels'),
    nullText: t('sending.channels.whatsapp'),
  }),
  language: (t) => ({ label: t('languages.title'), format: formatLanguage, nullText: t('languages.usual') }),

  country: (t) => ({ label: t('audit.fields.country'), format: (_t, country: CountryCode) => countryNames[country] }),
  address: (t) => ({ label: t('business.address') }),
  taxNumber: (t) => ({ label: t('business.taxNumber') }),
  upiId: (t) => ({ label: t('business.upiId') }),
  useFor: (t) => defineEnumField(t('business.useFor'), 'business.uses'),
  currencyCode: (t) => ({ label: t('business.currency'), format: (_t, code: string) => getCurrency(code).name }),
  units: (t) => ({
    label: t('business.units'),
    format: (_t, units: Unit[]) =>
      joinList(
        t,
        units.map((unit) => t(`units.${unit}`)),
        'and',
      ),
  }),
  logo: (t) => defineEnumField(t('business.logo'), 'audit.logoChanges'),
  rounding: (t) => defineEnumField(t('settings.rounding'), 'settings.roundings'),
  theme: (t) => defineEnumField(t('settings.theme'), 'settings.themes'),
  tracksCrates: (t) => ({
    label: t('crates.setting'),
    format: (_t, isOn: boolean) => t(isOn ? 'crates.on' : 'crates.off'),
  }),
  customerLanguage: (t) => ({
    label: t('languages.forCustomers'),
    format: formatLanguage,
    nullText: t('languages.sameAsApp'),
  }),
  reminderLine: (t) => ({ label: t('sending.reminderLine') }),
  nextBillNumber: (t) => ({ label: t('settings.nextBillNumber') }),
  nextReceiptNumber: (t) => ({ label: t('settings.nextReceiptNumber') }),
  columnMapping: (t) => defineEnumField(t('audit.fields.columnMapping'), 'sheetTypes'),

  backupCreatedAt: (t) => ({ label: t('audit.fields.backupCreatedAt'), format: formatTimestamp }),
};
