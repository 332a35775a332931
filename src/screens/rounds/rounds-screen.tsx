import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { getRoundPage } from '../../books/collect/round-queries';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { usePagedQuery } from '../common/use-books-query';
import type { RouteProps } from '../routes';
import { RoundRow } from './round-row';

export function RoundsScreen({ navigation }: RouteProps<'Rounds'>): ReactNode {
  const t = useTranslator();
  const { rows, loadNextPage } = usePagedQuery(getRoundPage, null);
  return (
    <Screen
      title={t('rounds.title')}
      scrolls={false}
      footer={<Button icon={Plus} label={t('rounds.newRound')} onPress={() => navigation.navigate('NewRound')} />}
    >
      {rows && (
        <List
          items={rows}
          getKey={({ id }) => id}
          renderItem={(round) => <RoundRow round={round} />}
          onEndReached={loadNextPage}
          empty={<EmptyState icon={Route} title={t('rounds.empty')} message={t('rounds.emptyHint')} />}
        />
      )}
    </Screen>
  );
}
