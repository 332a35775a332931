import { lightFormat } from 'date-fns/lightFormat';
import type { Bytes } from '../ports/backup';
import type { WebCrypto } from '../ports/device';
import type { IncomingFile, OutgoingFile, Pickers } from '../ports/files';
import { openArchive, readArchiveHeader } from './archive/archive';
import { derivePasswordKey } from './archive/keys';
import { archiveBooks } from './archive-books';
import { type BackupContext, startStep, throwIfCancelled } from './backup-context';
import { BackupError } from './backup-error';
import { createRandomId } from './bytes';
import type { RestoreSource } from './restore/restore-source';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_BACKUP_FILE_BYTES = 200_000_000;

export async function createBackupFile(context: BackupContext, password: string): Promise<OutgoingFile> {
  const { crypto } = context.ports;
  startStep(context, 'checking');
  const key = await derivePasswordKey(crypto, password, createRandomId(crypto));
  const { archive, createdAt } = await archiveBooks(context, key);
  // Clearing the scratch databases takes time after the last progress report.
  throwIfCancelled(context);
  return {
    fileName: `fish-ledger-${lightFormat(createdAt, 'yyyy-MM-dd-HHmm')}.backup`,
    mimeType: 'application/octet-stream',
    bytes: archive,
  };
}

/** A backup file whose password has not been given yet. */
export interface LockedBackupFile {
  fileName: string;
  /** Returns null if `password` is wrong. */
  unlock(password: string): Promise<RestoreSource | null>;
}

export function readBackupFile(crypto: WebCrypto, { fileName, bytes }: IncomingFile): LockedBackupFile {
  const archive = bytes as Bytes;
  const { keyId, passwordSalt } = readArchiveHeader(archive);
  if (passwordSalt === undefined) throw new BackupError('keyMissing');
  return {
    fileName,
    async unlock(password) {
      const key = await derivePasswordKey(crypto, password, passwordSalt);
      if (key.keyId !== keyId) return null;
      const dump = await openArchive(archive, [key]);
      return { createdAt: dump.createdAt, summary: dump.summary, openDump: async () => dump };
    },
  };
}

/** Returns null if the owner cancels. */
export async function pickBackupFile(ports: { crypto: WebCrypto; pickers: Pickers }): Promise<LockedBackupFile | null> {
  const result = await ports.pickers.pickFile({ maxBytes: MAX_BACKUP_FILE_BYTES });
  switch (result.status) {
    case 'picked':
      return readBackupFile(ports.crypto, result.value);
    case 'cancelled':
      return null;
    case 'tooLarge':
      throw new BackupError('fileTooLarge');
    case 'failed':
      throw new BackupError('fileUnreadable');
  }
}
