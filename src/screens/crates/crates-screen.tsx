import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { listCrateHolders } from '../../books/crates/crate-queries';
import type { CustomerListItem } from '../../books/customers/customer-list';
import { sumBy } from '../../lib/collections';
import { BlankScreen } from '../../ui/blank-screen';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { NumberTile } from '../../ui/number-tile';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import { useSheetState } from '../common/use-draft';
import { CustomerSheet } from '../customers/customer-sheet';
import type { RouteProps } from '../routes';
import { CrateMoveSheet } from './crate-move-sheet';

export function CratesScreen({ navigation }: RouteProps<'Crates'>): ReactNode {
  const t = useTranslator();
  const holders = useBooksQuery(listCrateHolders);
  const [sheet, setSheet] = useSheetState<'picker' | CustomerListItem | null>('crateMove', null);
  if (!holders) return <BlankScreen />;
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen
      title={t('crates.title')}
      subtitle={t('crates.total', { count: sumBy(holders, (holder) => holder.crateCount) })}
      scrolls={false}
      footer={<Button icon={Plus} label={t('crates.record')} onPress={() => setSheet('picker')} />}
    >
      <List
        items={holders}
        getKey={({ id }) => id}
        renderItem={({ id, customerNumber, name, area, crateCount }) => (
          <ListRow
            leading={<NumberTile number={customerNumber} />}
            title={name}
            subtitle={area}
            value={String(crateCount)}
            valueTone={crateCount < 0 ? 'warning' : 'text'}
            onPress={() => navigation.navigate('CustomerCrates', { customerId: id })}
          />
        )}
        empty={<EmptyState icon={Package} title={t('crates.empty')} message={t('crates.emptyHint')} />}
      />
      {sheet === 'picker' && <CustomerSheet onSelect={setSheet} onClose={closeSheet} />}
      {sheet !== null && sheet !== 'picker' && (
        <CrateMoveSheet
          customer={holders.find(({ id }) => id === sheet.id) ?? { ...sheet, crateCount: 0 }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
