import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { getClosePage } from '../../books/closing/close-queries';
import type { IsoDate } from '../../domain/date';
import { CLOSING_TEXT } from '../../text/closing';
import { formatRelativeDate } from '../../text/format-date';
import { EmptyState } from '../../ui/empty-state';
import { DateSheet } from '../../ui/fields/date-field';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SheetButton } from '../../ui/sheet-button';
import { useAppNavigation } from '../navigation';
import { useToday } from '../common/services';
import { usePagedQuery } from '../common/use-books-query';
import { CloseRow } from './stored-close';

export function PastClosesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { rows, loadNextPage } = usePagedQuery(getClosePage, null);
  const openDate = (date: IsoDate): void => navigation.navigate('EndOfDay', { date });

  const renderDateSheet = (onClose: () => void): ReactNode => (
    <DateSheet
      label={CLOSING_TEXT.chooseDay}
      value={today}
      today={today}
      maxDate={today}
      onChange={(date) => {
        onClose();
        openDate(date);
      }}
      onClose={onClose}
    />
  );

  return (
    <Screen
      title={CLOSING_TEXT.pastCloses}
      subtitle={CLOSING_TEXT.pastClosesHint}
      scrolls={false}
      footer={
        <SheetButton variant="secondary" icon={Moon} label={CLOSING_TEXT.chooseDay} renderSheet={renderDateSheet} />
      }
    >
      {rows && (
        <List
          items={rows}
          getKey={(close) => close.id}
          renderItem={(close) => (
            <CloseRow
              close={close}
              title={formatRelativeDate(close.date, today)}
              onPress={() => openDate(close.date)}
            />
          )}
          onEndReached={loadNextPage}
          empty={<EmptyState icon={Moon} title={CLOSING_TEXT.noCloses} message={CLOSING_TEXT.noClosesMessage} />}
        />
      )}
    </Screen>
  );
}
