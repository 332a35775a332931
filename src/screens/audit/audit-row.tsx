import type { ReactNode } from 'react';
import type { AuditRecord } from '../../books/audit/audit-records';
import type { AuditAction } from '../../books/tables';
import { formatCustomerName } from '../../text/entries';
import { formatTime } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { ListRow } from '../../ui/list-row';
import type { Tone } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { useAppNavigation } from '../routes';
import { describeAuditChanges, describeAuditSubject, getAuditActionLabel } from './audit-wording';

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
  const t = useTranslator();
  const currency = useCurrency();
  const openSubject = useOpenSubject(record);
  const firstLine = joinDetails(formatTime(t, record.at), record.entry && formatCustomerName(t, record.entry));
  return (
    <ListRow
      title={describeAuditSubject(t, record)}
      badge={{ label: getAuditActionLabel(t, record), tone: ACTION_TONES[record.action] ?? 'muted' }}
      subtitle={[firstLine, ...describeAuditChanges(t, record, currency)].join('\n')}
      onPress={openSubject}
    />
  );
}
