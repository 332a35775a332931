import { BackupScreen } from '../backup/backup-screen';
import { RestoreScreen } from '../backup/restore/restore-screen';
import type { ScreenMap } from '../navigation';

export type BackupRoutes = {
  Backup: undefined;
  Restore: { source: 'drive' | 'file' };
};

export const BACKUP_SCREENS: ScreenMap<keyof BackupRoutes> = { Backup: BackupScreen, Restore: RestoreScreen };
