import type { ReactNode } from 'react';
import type { BackupFailure } from '../../backup/backup-error';
import { BACKUP_FAILURE_MESSAGES } from '../../text/backup-failures';
import { Banner } from '../../ui/banner';

interface BackupFailureBannerProps {
  failure: BackupFailure | null;
  title?: string;
  children?: ReactNode;
}

export function BackupFailureBanner({ failure, ...props }: BackupFailureBannerProps): ReactNode {
  return failure !== null && <Banner tone="danger" message={BACKUP_FAILURE_MESSAGES[failure]} {...props} />;
}
