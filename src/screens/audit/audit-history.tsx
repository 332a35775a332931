import type { ReactNode } from 'react';
import type { AuditRecord } from '../../books/audit/audit-records';
import { formatDateTime } from '../../text/format-date';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { describeAuditChanges, getAuditActionLabel } from './audit-wording';

/** The audit entries of one record. */
export function AuditHistory({ records }: { records: AuditRecord[] }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  return (
    <Section title={t('audit.history')}>
      {records.map((record) => (
        <ListRow
          key={record.id}
          title={getAuditActionLabel(t, record)}
          subtitle={[formatDateTime(t, record.at, today), ...describeAuditChanges(t, record, currency)].join('\n')}
        />
      ))}
    </Section>
  );
}
