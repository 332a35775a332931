import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { BACKUP_TEXT } from '../../../text/backup';
import { COMMON_TEXT } from '../../../text/common';
import { RESTORE_TEXT } from '../../../text/restore';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';

export function RestoredScreen({ onDone }: { onDone: () => void }): ReactNode {
  return (
    <Screen title={BACKUP_TEXT.restore} leading={null} footer={<Button label={COMMON_TEXT.done} onPress={onDone} />}>
      <EmptyState icon={CircleCheck} title={RESTORE_TEXT.restored} message={RESTORE_TEXT.restoredHint} />
    </Screen>
  );
}
