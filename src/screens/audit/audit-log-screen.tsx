import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { type AuditFilter, getAuditPage } from '../../books/audit/audit-page';
import type { AuditRecord } from '../../books/audit/audit-records';
import { getLocalDate, type IsoDate } from '../../domain/date';
import { groupBy } from '../../lib/collections';
import { AUDIT_FILTER_LABELS, AUDIT_TEXT } from '../../text/audit';
import { formatRelativeDate } from '../../text/format-date';
import { EmptyState } from '../../ui/empty-state';
import { FilterTabs } from '../../ui/filter-tabs';
import { Row } from '../../ui/layout';
import { type ListSection, SectionList } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { useToday } from '../common/services';
import { usePagedQuery } from '../common/use-books-query';
import { AuditRow } from './audit-row';
import { DateFilter } from './date-filter';

const NO_FILTER: AuditFilter = { entity: 'all', from: null, to: null };

function groupRecordsByDate(records: AuditRecord[], today: IsoDate): ListSection<AuditRecord>[] {
  const recordsByDate = groupBy(records, (record) => getLocalDate(record.at));
  return [...recordsByDate].map(([date, items]) => ({ title: formatRelativeDate(date, today), items }));
}

export function AuditLogScreen(): ReactNode {
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const { rows, loadNextPage } = usePagedQuery(getAuditPage, filter);

  const dateFilters = (
    <Row wraps>
      <DateFilter
        label={AUDIT_TEXT.fromDate}
        value={filter.from}
        maxDate={filter.to ?? today}
        onChange={(from) => setFilter({ ...filter, from })}
      />
      <DateFilter
        label={AUDIT_TEXT.toDate}
        value={filter.to}
        minDate={filter.from ?? undefined}
        maxDate={today}
        onChange={(to) => setFilter({ ...filter, to })}
      />
    </Row>
  );
  const clearAction = { label: AUDIT_TEXT.clearFilters, onPress: () => setFilter(NO_FILTER) };

  return (
    <Screen title={AUDIT_TEXT.title} scrolls={false}>
      <FilterTabs
        scrolls
        label={AUDIT_TEXT.entityFilter}
        labels={AUDIT_FILTER_LABELS}
        value={filter.entity}
        onChange={(entity) => setFilter({ ...filter, entity })}
      />
      {rows && (
        <SectionList
          scrollResetKey={filter.entity}
          header={dateFilters}
          sections={groupRecordsByDate(rows, today)}
          getKey={(record) => record.id}
          renderItem={(record) => <AuditRow record={record} />}
          onEndReached={loadNextPage}
          empty={<EmptyState icon={ScrollText} title={AUDIT_TEXT.empty} action={clearAction} />}
        />
      )}
    </Screen>
  );
}
