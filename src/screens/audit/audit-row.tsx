import type { ReactNode } from 'react';
import type { AuditRecord } from '../../books/audit/audit-records';
import type { AuditAction } from '../../books/tables';
import { describeAuditChanges, describeAuditSubject, getAuditActionLabel } from '../../text/audit';
import { formatTime } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { ListRow } from '../../ui/list-row';
import type { Tone } from '../../ui/theme';
import { useAppNavigation } from '../navigation';
import { useCurrency } from '../common/services';

/** Corrections stand out from routine actions, which are muted. */
const ACTION_TONES: Partial<Record<AuditAction, Tone>> = {
  edit: 'warning',
  revert: 'warning',
  unreconcile: 'warning',
  reopen: 'warning',
  restore: 'warning',
  void: 'danger',
  delete: 'danger',
  bounce: 'danger',
};

/** Returns undefined when the audited record has no screen of its own. */
function useOpenSubject({ entity, entityId, entry, subject }: AuditRecord): (() => void) | undefined {
  const navigation = useAppNavigation();
  if (entry) return () => navigation.navigate('Entry', { entryId: entry.id });
  if (subject === null || entityId === null) return undefined;
  if (entity === 'expense') return () => navigation.navigate('ExpenseForm', { expenseId: entityId });
  if (entity === 'dayClose') return () => navigation.navigate('EndOfDay', { date: subject });
  return undefined;
}

export function AuditRow({ record }: { record: AuditRecord }): ReactNode {
  const currency = useCurrency();
  const openSubject = useOpenSubject(record);
  const firstLine = joinDetails(formatTime(record.at), record.entry?.customerName);
  return (
    <ListRow
      title={describeAuditSubject(record)}
      badge={{ label: getAuditActionLabel(record), tone: ACTION_TONES[record.action] ?? 'muted' }}
      subtitle={[firstLine, ...describeAuditChanges(record, currency)].join('\n')}
      onPress={openSubject}
    />
  );
}
