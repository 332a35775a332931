import type { ReactNode } from 'react';
import type { BackupOperation } from '../../backup/backup-service';
import { describeProgress } from '../../backup/backup-wording';
import { Card } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Caption, Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useBackupProgress } from './backup-services';

export function ProgressCard({ title, operation }: { title: string; operation: BackupOperation }): ReactNode {
  const t = useTranslator();
  const progress = useBackupProgress(operation);
  return (
    <Card>
      <Text variant="strong">{title}</Text>
      <ProgressBar label={title} fraction={progress?.fraction ?? 0} />
      {progress && <Caption>{describeProgress(t, progress)}</Caption>}
    </Card>
  );
}
