import { type ReactNode, useEffect, useMemo } from 'react';
import { createBackupService } from '../backup/backup-service';
import type { BooksFile } from '../books/snapshot/books-file';
import { findInstalledLicence } from '../licence/licensing';
import { BackupServiceContext } from '../screens/backup/backup-services';
import { usePorts } from '../screens/common/services';

export function BackupProvider({ booksFile, children }: { booksFile: BooksFile; children: ReactNode }): ReactNode {
  const ports = usePorts();
  const service = useMemo(
    () => createBackupService(booksFile, ports, (context) => findInstalledLicence(context, ports)),
    [booksFile, ports],
  );
  useEffect(() => service.startSchedule(), [service]);
  return <BackupServiceContext value={service}>{children}</BackupServiceContext>;
}
