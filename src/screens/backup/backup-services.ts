import { createContext, useSyncExternalStore } from 'react';
import type { BackupProgress } from '../../backup/backup-context';
import type { BackupOperation, BackupService } from '../../backup/backup-service';
import { useRequiredContext } from '../../ui/use-required-context';
import { type ActionState, useAction } from '../common/use-action';

export const BackupServiceContext = createContext<BackupService | null>(null);

export function useBackupService(): BackupService {
  return useRequiredContext(BackupServiceContext, 'BackupServiceContext');
}

/** Returns null unless `operation` is running. */
export function useBackupProgress(operation: BackupOperation): BackupProgress | null {
  const service = useBackupService();
  return useSyncExternalStore(service.subscribeToProgress, () => service.getProgress(operation));
}

/** Unlike `useBackupProgress`, it does not render the component again on each step. */
export function useIsRunning(operation: BackupOperation): boolean {
  const service = useBackupService();
  return useSyncExternalStore(service.subscribeToProgress, () => service.getProgress(operation) !== null);
}

export function useBackupAction(): ActionState<() => Promise<unknown>> {
  return useAction({ kind: 'backup', execute: (work: () => Promise<unknown>) => work() });
}
