import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { type DisputeFilter, type DisputeListItem, getDisputePage } from '../../books/disputes/dispute-queries';
import { DISPUTE_TEXT } from '../../text/disputes';
import { describeDispute, getEntryTitle } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { EmptyState } from '../../ui/empty-state';
import { FilterTabs } from '../../ui/filter-tabs';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useAppNavigation } from '../navigation';
import { useCurrency, useToday } from '../common/services';
import { usePagedQuery } from '../common/use-books-query';

function DisputeRow({ dispute }: { dispute: DisputeListItem }): ReactNode {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const { entry } = dispute;
  return (
    <ListRow
      title={entry.customerName}
      subtitle={`${joinDetails(getEntryTitle(entry), dispute.reason)}\n${describeDispute(dispute, currency, today)}`}
      value={formatMoney(Math.abs(entry.amount), currency)}
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
    />
  );
}

export function DisputesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<DisputeFilter>('open');
  const { rows, loadNextPage } = usePagedQuery(getDisputePage, filter);
  const emptyState = (
    <EmptyState
      icon={Scale}
      title={DISPUTE_TEXT.empty[filter]}
      message={DISPUTE_TEXT.emptyMessage}
      action={{ label: DISPUTE_TEXT.openCustomers, onPress: () => navigation.popTo('Tabs', { screen: 'Customers' }) }}
    />
  );

  return (
    <Screen title={DISPUTE_TEXT.title} scrolls={false}>
      <FilterTabs label={DISPUTE_TEXT.title} labels={DISPUTE_TEXT.filters} value={filter} onChange={setFilter} />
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
