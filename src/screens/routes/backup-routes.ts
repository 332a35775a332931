import type { ScreenMap } from '../navigation';

export type BackupRoutes = {
  Backup: undefined;
  Restore: { source: 'drive' | 'file' };
};

export const BACKUP_SCREENS: Partial<ScreenMap<keyof BackupRoutes>> = {};
