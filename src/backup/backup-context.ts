import type { Books } from '../books/books';
import type { GoogleAuth } from '../ports/backup';
import type { Ports } from '../ports/ports';
import { BackupError } from './backup-error';
import { createDriveClient, type DriveClient } from './drive/drive-client';

export type BackupStep = 'waiting' | 'encrypting' | 'uploading' | 'downloading' | 'checking' | 'copying' | 'replacing';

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
  /** Aborting it fails the work as `cancelled`, at its next request or progress report. */
  signal?: AbortSignal;
}

export function throwIfCancelled({ signal }: BackupContext): void {
  if (signal?.aborted) throw new BackupError('cancelled');
}

/** Reports the start of `step`, and returns a listener for its progress. */
export function startStep(context: BackupContext, step: BackupStep, byteCount?: number): (fraction: number) => void {
  function reportFraction(fraction: number): void {
    throwIfCancelled(context);
    context.onProgress?.({ step, fraction, byteCount });
  }
  reportFraction(0);
  return reportFraction;
}

export function requireGoogleAuth({ ports }: BackupContext): GoogleAuth {
  if (!ports.backup.googleAuth) throw new BackupError('notConfigured');
  return ports.backup.googleAuth;
}

export function openDrive(context: BackupContext): DriveClient {
  const { backup, network } = context.ports;
  return createDriveClient({ ...backup, network, signal: context.signal, googleAuth: requireGoogleAuth(context) });
}
