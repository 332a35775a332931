import type { ReactNode } from 'react';
import type { AuditRecord } from '../../books/audit/audit-records';
import { AUDIT_TEXT, describeAuditChanges, getAuditActionLabel } from '../../text/audit';
import { formatDateTime } from '../../text/format-date';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useCurrency, useToday } from '../common/services';

/** The audit entries of one record. */
export function AuditHistory({ records }: { records: AuditRecord[] }): ReactNode {
  const currency = useCurrency();
  const today = useToday();
  return (
    <Section title={AUDIT_TEXT.history}>
      {records.map((record) => (
        <ListRow
          key={record.id}
          title={getAuditActionLabel(record)}
          subtitle={[formatDateTime(record.at, today), ...describeAuditChanges(record, currency)].join('\n')}
        />
      ))}
    </Section>
  );
}
