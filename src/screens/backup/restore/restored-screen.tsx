import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { useTranslator } from '../../../ui/use-translator';

export function RestoredScreen({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <Screen title={t('backup.restore')} leading={null} footer={<Button label={t('common.done')} onPress={onDone} />}>
      <EmptyState icon={CircleCheck} title={t('restore.restored')} message={t('restore.restoredHint')} />
    </Screen>
  );
}
