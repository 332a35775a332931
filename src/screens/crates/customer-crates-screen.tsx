import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { voidCrateMove } from '../../books/crates/crate-commands';
import { type CrateRecord, getCratePage } from '../../books/crates/crate-queries';
import { describeCrateCounts } from '../../text/crates';
import { formatRelativeDate } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { BlankScreen } from '../../ui/blank-screen';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { usePagedQuery } from '../common/use-books-query';
import { useSheetState } from '../common/use-draft';
import { ReviewSheet } from '../corrections/correction-sheet';
import type { RouteProps } from '../routes';
import { CrateMoveSheet } from './crate-move-sheet';

function getRecordTitle(t: Translator, { kind, number }: CrateRecord): string {
  if (kind === 'waitingBill') return t('audit.entities.waitingBill');
  if (kind !== 'sale' && kind !== 'payment') return t(`crates.kinds.${kind}`);
  return t(kind === 'sale' ? 'entryTitles.bill' : 'entryTitles.receipt', { number: number ?? '' });
}

export function CustomerCratesScreen({ navigation, route }: RouteProps<'CustomerCrates'>): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { rows, summary: account, loadNextPage } = usePagedQuery(getCratePage, route.params.customerId);
  const [isRecording, setIsRecording] = useSheetState('crateMove', false);
  const [voidedMoveId, setVoidedMoveId] = useSheetState<number | null>('voidCrateMove', null);
  if (!rows || !account) return <BlankScreen />;

  function openRecord({ kind, id }: CrateRecord): void {
    if (kind === 'sale' || kind === 'payment') navigation.navigate('Entry', { entryId: id });
    else if (kind === 'waitingBill') navigation.navigate('EditWaitingBill', { billId: id });
    else setVoidedMoveId(id);
  }

  return (
    <Screen
      title={account.distinctName}
      subtitle={t('crates.held', { count: account.crateCount })}
      scrolls={false}
      footer={<Button icon={Plus} label={t('crates.record')} onPress={() => setIsRecording(true)} />}
    >
      <List
        items={rows}
        getKey={({ kind, id }) => `${kind} ${id}`}
        renderItem={(record) => (
          <ListRow
            title={getRecordTitle(t, record)}
            subtitle={formatRelativeDate(t, record.date, today)}
            value={record.kind === 'loss' ? String(record.cratesBack) : describeCrateCounts(t, record)}
            onPress={() => openRecord(record)}
          />
        )}
        onEndReached={loadNextPage}
        empty={<EmptyState icon={Package} title={t('crates.noRecords')} message={t('crates.emptyHint')} />}
      />
      {isRecording && <CrateMoveSheet customer={account} onClose={() => setIsRecording(false)} />}
      {voidedMoveId !== null && (
        <ReviewSheet
          draftKey={`voidCrateMove ${voidedMoveId}`}
          isDestructive
          title={t('crates.voidTitle')}
          submitLabel={t('common.void')}
          reasons={['enteredTwice', 'wrongCustomer', 'enteredByMistake']}
          command={(tx, options) => voidCrateMove(tx, voidedMoveId, options)}
          onClose={() => setVoidedMoveId(null)}
        />
      )}
    </Screen>
  );
}
