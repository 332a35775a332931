import type { ReactNode } from 'react';
import type { BackupPorts } from '../../src/ports/backup';
import type { DevDevice } from '../dev-device';

export async function createDevBackup(_device: DevDevice): Promise<{ ports: BackupPorts; controls: ReactNode }> {
  return { ports: {}, controls: null };
}
