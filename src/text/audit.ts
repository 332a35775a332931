import type { AuditRecord } from '../books/audit/audit-records';
import type { AuditAction, AuditEntity } from '../books/tables';
import type { Currency } from '../domain/currency';
import { AUDIT_FIELDS, type AuditField, type FormatContext } from './audit-fields';
import { getEntryTitle } from './entries';
import { formatDate } from './format-date';

export const AUDIT_TEXT = {
  title: 'Audit log',
  history: 'History',
  entityFilter: 'Show',
  fromDate: 'From',
  toDate: 'To',
  anyDate: 'Any date',
  empty: 'No changes match.',
  clearFilters: 'Show everything',
};

export const AUDIT_FILTER_LABELS: Record<AuditEntity | 'all', string> = {
  all: 'All',
  sale: 'Sales',
  payment: 'Payments',
  adjustment: 'Adjustments',
  dispute: 'Disputes',
  expense: 'Expenses',
  dayClose: 'Closes',
  customer: 'Customers',
  business: 'Settings',
  import: 'Imports',
  backup: 'Restores',
  licence: 'Licence',
};

const ENTITY_LABELS: Record<AuditEntity, string> = {
  sale: 'Sale',
  payment: 'Payment',
  adjustment: 'Adjustment',
  dispute: 'Dispute',
  expense: 'Expense',
  dayClose: 'End of day',
  customer: 'Customer',
  business: 'Business and settings',
  import: 'Spreadsheet',
  backup: 'Backup',
  licence: 'Licence',
};

const ACTION_LABELS: Record<AuditAction, string> = {
  create: 'Added',
  edit: 'Edited',
  void: 'Voided',
  delete: 'Deleted',
  archive: 'Archived',
  unarchive: 'Unarchived',
  clear: 'Marked cleared',
  bounce: 'Marked bounced',
  revert: 'Put back to pending',
  reconcile: 'Reconciled',
  unreconcile: 'Unticked',
  resolve: 'Decided',
  close: 'Closed',
  reopen: 'Reopened',
  import: 'Imported',
  restore: 'Restored',
};

export function getAuditActionLabel({ entity, action }: AuditRecord): string {
  if (entity === 'dispute' && action === 'create') return 'Raised';
  if (entity === 'import' && action === 'void') return 'Import undone';
  return ACTION_LABELS[action];
}

/** "Bill 12", "Receipt 7: Cheque 004417", "Expense: Ice" */
export function describeAuditSubject({ entity, entry, subject }: AuditRecord): string {
  const label = ENTITY_LABELS[entity];
  if (subject !== null) return `${label}: ${entity === 'dayClose' ? formatDate(subject) : subject}`;
  if (entry === null) return label;
  if (entity === 'dispute') return `${label} on ${entry.kind === 'sale' ? 'bill' : 'receipt'} ${entry.number}`;
  return entity === 'payment' ? `Receipt ${entry.number}: ${getEntryTitle(entry)}` : getEntryTitle(entry);
}

function formatValue(value: unknown, field: AuditField, context: FormatContext): string {
  if (value === null) return field.nullText ?? 'none';
  return field.format ? field.format(value, context) : String(value);
}

/** Returns one line for each displayed field, such as "Amount: was ₹500, now ₹300", and one for the reason. */
export function describeAuditChanges(record: AuditRecord, currency: Currency): string[] {
  const { action, entry, before, after, reason } = record;
  const isCustomerImplied = action === 'create' && after.customerName === entry?.customerName;
  const lines: string[] = [];
  for (const [key, field] of Object.entries(AUDIT_FIELDS)) {
    if (key === 'customerName' && isCustomerImplied) continue;
    const [first, second] = [before[key], after[key]]
      .filter((value) => value !== undefined)
      .map((value) => formatValue(value, field, { record, currency }));
    if (first === second) continue;
    lines.push(second === undefined ? `${field.label}: ${first}` : `${field.label}: was ${first}, now ${second}`);
  }
  return reason === null ? lines : [...lines, `Reason: ${reason}`];
}
