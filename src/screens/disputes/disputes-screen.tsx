import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { type DisputeFilter, type DisputeListItem, getDisputePage } from '../../books/disputes/dispute-queries';
import { describeDispute, getEntryTitle } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { formatReason } from '../../text/presets';
import { EmptyState } from '../../ui/empty-state';
import { FilterTabs } from '../../ui/filter-tabs';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { usePagedQuery } from '../common/use-books-query';
import { useAppNavigation } from '../routes';

function DisputeRow({ dispute }: { dispute: DisputeListItem }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const { entry } = dispute;
  return (
    <ListRow
      title={entry.customerName}
      subtitle={`${joinDetails(getEntryTitle(t, entry), formatReason(t, dispute.reason))}\n${describeDispute(t, dispute, currency, today)}`}
      value={formatMoney(Math.abs(entry.amount), currency)}
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
    />
  );
}

export function DisputesScreen(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<DisputeFilter>('open');
  const { rows, loadNextPage } = usePagedQuery(getDisputePage, filter);
  const emptyState = (
    <EmptyState
      icon={Scale}
      title={t(`disputes.empty.${filter}`)}
      message={t('disputes.emptyMessage')}
      action={{ label: t('disputes.openCustomers'), onPress: () => navigation.popTo('Tabs', { screen: 'Customers' }) }}
    />
  );

  return (
    <Screen title={t('disputes.title')} scrolls={false}>
      <FilterTabs
        label={t('disputes.title')}
        options={['open', 'decided']}
        getLabel={(option) => t(`disputes.filters.${option}`)}
        value={filter}
        onChange={setFilter}
      />
      {rows && (
        <List
          scrollResetKey={filter}
          items={rows}
          getKey={(dispute) => dispute.id}
          renderItem={(dispute) => <DisputeRow dispute={dispute} />}
          onEndReached={loadNextPage}
          empty={emptyState}
        />
      )}
    </Screen>
  );
}
