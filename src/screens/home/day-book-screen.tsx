import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useMemo } from 'react';
import { getDayBook } from '../../books/ledger/day-book';
import { COMMON_TEXT } from '../../text/common';
import { formatWeekdayDate } from '../../text/format-date';
import { DAY_BOOK_TEXT, HOME_TEXT } from '../../text/home';
import { ChipGroup } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { DateField } from '../../ui/fields/date-field';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import type { RouteProps } from '../navigation';
import { EntryRow } from '../common/entry-row';
import { useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { TradeTotalCards } from './trade-total-cards';

export function DayBookScreen({ navigation, route }: RouteProps<'DayBook'>): ReactNode {
  const { date, filter } = route.params;
  const today = useToday();
  const dayBook = useBooksQuery(getDayBook, date);
  const entries = useMemo(
    () => dayBook?.entries.filter(({ kind }) => filter === 'all' || kind === filter) ?? [],
    [dayBook, filter],
  );
  const setFilter = (value: typeof filter): void => navigation.setParams({ filter: value });
  const startSale = (): void => navigation.navigate('CustomerPicker', { target: 'NewSale' });

  const dateField = (
    <DateField
      isCompact
      label={COMMON_TEXT.date}
      value={date}
      today={today}
      maxDate={today}
      onChange={(value) => navigation.setParams({ date: value })}
    />
  );
  return (
    <Screen title={DAY_BOOK_TEXT.title} subtitle={formatWeekdayDate(date)} actions={dateField} scrolls={false}>
      {dayBook && (
        <List
          items={entries}
          getKey={(entry) => entry.id}
          renderItem={(entry) => (
            <EntryRow showsCustomer entry={entry} onPress={() => navigation.navigate('Entry', { entryId: entry.id })} />
          )}
          header={
            <>
              <TradeTotalCards totals={dayBook.totals} labels={DAY_BOOK_TEXT.filters} onPress={setFilter} />
              <ChipGroup
                label={DAY_BOOK_TEXT.filter}
                options={['all', 'sale', 'payment'] as const}
                value={filter}
                getLabel={(option) => DAY_BOOK_TEXT.filters[option]}
                onChange={setFilter}
              />
            </>
          }
          empty={
            <EmptyState
              icon={BookOpen}
              title={DAY_BOOK_TEXT.empty}
              action={{ label: HOME_TEXT.newSale, onPress: startSale }}
            />
          }
        />
      )}
    </Screen>
  );
}
