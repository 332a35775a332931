import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { getClosePage } from '../../books/closing/close-queries';
import type { IsoDate } from '../../domain/date';
import { formatRelativeDate } from '../../text/format-date';
import { EmptyState } from '../../ui/empty-state';
import { DateSheet } from '../../ui/fields/date-field';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SheetButton } from '../../ui/sheet-button';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { usePagedQuery } from '../common/use-books-query';
import { useAppNavigation } from '../routes';
import { CloseRow } from './stored-close';

export function PastClosesScreen(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const today = useToday();
  const { rows, loadNextPage } = usePagedQuery(getClosePage, null);
  const openDate = (date: IsoDate): void => navigation.navigate('EndOfDay', { date });

  const renderDateSheet = (onClose: () => void): ReactNode => (
    <DateSheet
      label={t('closing.chooseDay')}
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
      title={t('closing.pastCloses')}
      subtitle={t('closing.pastClosesHint')}
      scrolls={false}
      footer={
        <SheetButton variant="secondary" icon={Moon} label={t('closing.chooseDay')} renderSheet={renderDateSheet} />
      }
    >
      {rows && (
        <List
          items={rows}
          getKey={(close) => close.id}
          renderItem={(close) => (
            <CloseRow
              close={close}
              title={formatRelativeDate(t, close.date, today)}
              onPress={() => openDate(close.date)}
            />
          )}
          onEndReached={loadNextPage}
          empty={<EmptyState icon={Moon} title={t('closing.noCloses')} message={t('closing.noClosesMessage')} />}
        />
      )}
    </Screen>
  );
}
