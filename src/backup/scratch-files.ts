import { isDatabaseIntact } from '../books/database-health';
import { getScratchFileName, SCRATCH_NAMES } from '../books/dump/scratch-database';
import type { BackupContext } from './backup-context';

/** SQL cannot clear a corrupt scratch database, so one left in place would fail every later backup and restore. */
export async function quarantineCorruptScratchFiles({ ports }: BackupContext): Promise<void> {
  for (const fileName of SCRATCH_NAMES.map(getScratchFileName)) {
    const driver = await ports.openDatabase(fileName);
    const isIntact = await isDatabaseIntact({ driver }).finally(() => driver.close());
    if (!isIntact) await ports.backup.quarantine.addDatabase(fileName);
  }
}
