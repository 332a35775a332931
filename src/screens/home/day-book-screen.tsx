import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useMemo } from 'react';
import { getDayBook } from '../../books/ledger/day-book';
import { formatWeekdayDate } from '../../text/format-date';
import { ChipGroup } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { EntryRow } from '../common/entry-row';
import { HeaderDateField } from '../common/header-date-field';
import { useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import type { RouteProps } from '../routes';
import { TradeTotalCards } from './trade-total-cards';

export function DayBookScreen({ navigation, route }: RouteProps<'DayBook'>): ReactNode {
  const t = useTranslator();
  const { date, filter } = route.params;
  const today = useToday();
  const dayBook = useBooksQuery(getDayBook, date);
  const entries = useMemo(
    () => dayBook?.entries.filter(({ kind }) => filter === 'all' || kind === filter) ?? [],
    [dayBook, filter],
  );
  const setFilter = (value: typeof filter): void => navigation.setParams({ filter: value });
  const startSale = (): void =>
    navigation.navigate('CustomerPicker', { target: 'NewSale', date: date === today ? undefined : date });

  const dateField = <HeaderDateField value={date} onChange={(value) => navigation.setParams({ date: value })} />;
  return (
    <Screen title={t('dayBook.title')} subtitle={formatWeekdayDate(t, date)} actions={dateField} scrolls={false}>
      {dayBook && (
        <List
          items={entries}
          getKey={(entry) => entry.id}
          renderItem={(entry) => (
            <EntryRow showsCustomer entry={entry} onPress={() => navigation.navigate('Entry', { entryId: entry.id })} />
          )}
          header={
            <>
              <TradeTotalCards
                totals={dayBook.totals}
                labels={{ sale: t('dayBook.filters.sale'), payment: t('dayBook.filters.payment') }}
                onPress={setFilter}
              />
              <ChipGroup
                label={t('dayBook.filter')}
                options={['all', 'sale', 'payment'] as const}
                value={filter}
                getLabel={(option) => t(`dayBook.filters.${option}`)}
                onChange={setFilter}
              />
            </>
          }
          empty={
            <EmptyState
              icon={BookOpen}
              title={t('dayBook.empty')}
              action={{ label: t('home.newSale'), onPress: startSale }}
            />
          }
        />
      )}
    </Screen>
  );
}
