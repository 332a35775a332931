import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { type AuditFilter, getAuditPage } from '../../books/audit/audit-page';
import type { AuditRecord } from '../../books/audit/audit-records';
import { getLocalDate, type IsoDate } from '../../domain/date';
import { groupBy } from '../../lib/collections';
import { formatRelativeDate } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { EmptyState } from '../../ui/empty-state';
import { FilterTabs } from '../../ui/filter-tabs';
import { SectionList } from '../../ui/list';
import type { ListSection } from '../../ui/list-cells';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { usePagedQuery } from '../common/use-books-query';
import { AuditFilters } from './audit-filters';
import { AuditRow } from './audit-row';

const NO_FILTER: AuditFilter = { entity: 'all', from: null, to: null };

function groupRecordsByDate(t: Translator, records: AuditRecord[], today: IsoDate): ListSection<AuditRecord>[] {
  const recordsByDate = groupBy(records, (record) => getLocalDate(record.at));
  return [...recordsByDate].map(([date, items]) => ({ title: formatRelativeDate(t, date, today), items }));
}

export function AuditLogScreen(): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const { rows, loadNextPage } = usePagedQuery(getAuditPage, filter);

  const changeFilter = (changes: Partial<AuditFilter>): void => setFilter({ ...filter, ...changes });
  const clearAction = { label: t('audit.clearFilters'), onPress: () => setFilter(NO_FILTER) };

  return (
    <Screen title={t('audit.title')} scrolls={false}>
      <FilterTabs
        scrolls
        label={t('audit.entityFilter')}
        options={[
          'all',
          'sale',
          'waitingBill',
          'payment',
          'adjustment',
          'dispute',
          'expense',
          'crateMove',
          'collectionRound',
          'message',
          'dayClose',
          'customer',
          'item',
          'business',
          'import',
          'backup',
          'licence',
        ]}
        getLabel={(option) => t(`audit.filters.${option}`)}
        value={filter.entity}
        onChange={(entity) => changeFilter({ entity })}
      />
      {rows && (
        <SectionList
          scrollResetKey={filter.entity}
          header={<AuditFilters filter={filter} onChange={changeFilter} />}
          sections={groupRecordsByDate(t, rows, today)}
          getKey={(record) => record.id}
          renderItem={(record) => <AuditRow record={record} />}
          onEndReached={loadNextPage}
          empty={<EmptyState icon={ScrollText} title={t('audit.empty')} action={clearAction} />}
        />
      )}
    </Screen>
  );
}
