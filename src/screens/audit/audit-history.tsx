import type { ReactNode } from 'react';
import type { AuditRecord } from '../../books/audit/audit-records';
import { formatDateTime } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { describeAuditChanges, describeAuditSubject, getAuditActionLabel } from './audit-wording';

interface AuditHistoryProps {
  records: AuditRecord[];
  /** Selects the audit entries of other records, such as a bill's return. Each names its record. */
  isRelated?: (record: AuditRecord) => boolean;
}

/** The audit entries of one record. */
export function AuditHistory({ records, isRelated }: AuditHistoryProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  return (
    <Section title={t('audit.history')}>
      {records.map((record) => (
        <ListRow
          key={record.id}
          title={joinDetails(
            isRelated?.(record) === true && describeAuditSubject(t, record),
            getAuditActionLabel(t, record),
          )}
          subtitle={[formatDateTime(t, record.at, today), ...describeAuditChanges(t, record, currency)].join('\n')}
        />
      ))}
    </Section>
  );
}
