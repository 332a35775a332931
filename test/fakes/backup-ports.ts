import type { BackupPorts } from '../../src/ports/backup';

export function createFakeBackupPorts(): BackupPorts {
  return {};
}
