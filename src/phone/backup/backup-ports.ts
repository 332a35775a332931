import type { BackupPorts } from '../../ports/backup';

export function createBackupPorts(): BackupPorts {
  return {};
}
