import type { AuditRecord } from '../../books/audit/audit-records';
import type { AuditEntity } from '../../books/tables';
import type { Currency } from '../../domain/currency';
import { getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { formatLabel, formatReason } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { AUDIT_FIELDS, type AuditField, type FormatContext } from './audit-fields';

export function getAuditActionLabel(t: Translator, { entity, action }: AuditRecord): string {
  if (entity === 'dispute' && action === 'create') return t('audit.disputeRaised');
  if (entity === 'message') return t('audit.messageOpened');
  if (entity === 'import' && action === 'void') return t('audit.importUndone');
  return t(`audit.actions.${action}`);
}

function formatSubject(t: Translator, entity: AuditEntity, subject: string): string {
  if (entity === 'dayClose') return formatDate(t, subject);
  return entity === 'expense' ? formatLabel(t, subject) : subject;
}

/** "Bill 12", "Receipt 7: Cheque 004417", "Expense: Ice" */
export function describeAuditSubject(t: Translator, { entity, entry, subject }: AuditRecord): string {
  const label = t(`audit.entities.${entity}`);
  if (subject !== null) return t('common.labelledValue', { label, value: formatSubject(t, entity, subject) });
  if (entry === null) return label;
  const number = entry.number ?? '';
  if (entity === 'dispute')
    return t(entry.kind === 'sale' ? 'audit.disputeOnBill' : 'audit.disputeOnReceipt', { number });
  const title = getEntryTitle(t, entry);
  return entity === 'payment' ? t('audit.receipt', { number, title }) : title;
}

function formatValue(t: Translator, value: unknown, field: AuditField, context: FormatContext): string {
  if (value === null) return field.nullText ?? t('audit.values.none');
  return field.format ? field.format(t, value, context) : String(value);
}

/** Returns one line for each displayed field, such as "Amount: was ₹500, now ₹300", and one for the reason. */
export function describeAuditChanges(t: Translator, record: AuditRecord, currency: Currency): string[] {
  const { action, entry, subject, before, after, reason } = record;
  const isCustomerImplied = action === 'create' && after.customerName === (entry?.customerName ?? subject);
  const lines: string[] = [];
  for (const [key, defineField] of Object.entries(AUDIT_FIELDS)) {
    if (!(key in before || key in after)) continue;
    if (key === 'customerName' && isCustomerImplied) continue;
    const field = defineField(t);
    const [first = '', second] = [before[key], after[key]]
      .filter((value) => value !== undefined)
      .map((value) => formatValue(t, value, field, { record, currency }));
    if (first === second) continue;
    const { label } = field;
    lines.push(
      second === undefined
        ? t('common.labelledValue', { label, value: first })
        : t('audit.change', { label, before: first, after: second }),
    );
  }
  return reason === null ? lines : [...lines, t('audit.reason', { reason: formatReason(t, reason) })];
}
