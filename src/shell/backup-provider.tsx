import { type ReactNode, useEffect, useMemo } from 'react';
import { createBackupService } from '../backup/backup-service';
import { BackupServiceContext } from '../screens/backup/backup-services';
import { RecoveryGate } from '../screens/backup/recovery/recovery-gate';
import { useBooks, usePorts } from '../screens/shared/services';

export function BackupProvider({ children }: { children: ReactNode }): ReactNode {
  const books = useBooks();
  const ports = usePorts();
  const service = useMemo(() => createBackupService(books, ports), [books, ports]);
  useEffect(() => service.startSchedule(), [service]);
  return (
    <BackupServiceContext value={service}>
      <RecoveryGate>{children}</RecoveryGate>
    </BackupServiceContext>
  );
}
