import type { Books } from '../books/books';
import type { GoogleAuth } from '../ports/backup';
import type { Ports } from '../ports/ports';
import { BackupError } from './backup-error';
import { createDriveClient, type DriveClient } from './drive/drive-client';

export type BackupStep = 'encrypting' | 'uploading' | 'downloading' | 'checking' | 'copying' | 'replacing';

export interface BackupProgress {
  step: BackupStep;
  /** How much of the step is done, from 0 to 1. */
  fraction: number;
  /** The size of the transfer, for `uploading` and `downloading`. */
  byteCount?: number;
}

export interface BackupContext {
  books: Books;
  ports: Pick<Ports, 'backup' | 'clock' | 'crypto' | 'network' | 'openDatabase'>;
  onProgress?: (progress: BackupProgress) => void;
}

/** Reports the start of `step`, and returns a listener for its progress. */
export function startStep(
  { onProgress }: BackupContext,
  step: BackupStep,
  byteCount?: number,
): (fraction: number) => void {
  onProgress?.({ step, fraction: 0, byteCount });
  return (fraction) => onProgress?.({ step, fraction, byteCount });
}

export function requireGoogleAuth({ ports }: BackupContext): GoogleAuth {
  if (!ports.backup.googleAuth) throw new BackupError('notConfigured');
  return ports.backup.googleAuth;
}

export function openDrive(context: BackupContext): DriveClient {
  const { backup, network } = context.ports;
  return createDriveClient({ ...backup, network, googleAuth: requireGoogleAuth(context) });
}
