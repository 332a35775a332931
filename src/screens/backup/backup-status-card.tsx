import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BackupStatus } from '../../backup/backup-status';
import { describeProgress } from '../../backup/backup-wording';
import { formatInlineDateTime } from '../../text/format-date';
import { Card, LAYOUT, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Caption, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { useBackupProgress } from './backup-services';
import type { DisplayedHeadline } from './use-backup-headline';

export function BackupStatusCard({
  status,
  headline,
}: {
  status: BackupStatus;
  headline: DisplayedHeadline;
}): ReactNode {
  const t = useTranslator();
  const { icon: Icon, iconTone, title, lines } = headline;
  const colors = useColors();
  const today = useToday();
  const progress = useBackupProgress('driveBackup');
  return (
    <Card>
      <Row gap="md">
        <Icon size={28} color={colors[iconTone]} />
        <View style={LAYOUT.fill}>
          <View aria-live="polite">
            <Text variant="strong">{title}</Text>
          </View>
          {(progress ? [describeProgress(t, progress)] : lines).map((line) => (
            <Caption key={line}>{line}</Caption>
          ))}
        </View>
      </Row>
      {progress && <ProgressBar label={title} fraction={progress.fraction} />}
      {status.lastBackup && (
        <Caption>
          {t('backupStatus.lastBackup', { time: formatInlineDateTime(t, status.lastBackup.createdAt, today) })}
        </Caption>
      )}
    </Card>
  );
}
