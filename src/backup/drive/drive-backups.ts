import { z } from 'zod';
import type { BooksSummary } from '../../books/dump/books-summary';
import { getLocalDate, type Timestamp } from '../../domain/date';
import type { DriveFile } from './drive-response';

const BACKUP_FILE_NAME = 'ledger.enc';
const MAX_BACKUPS_PER_PHONE = 7;

// Every property has a fallback, so that a file with unreadable properties still counts as another phone's backup.
const COUNT_SCHEMA = z.coerce.number().catch(0);
const PROPERTIES_SCHEMA = z.object({
  phoneId: z.string().catch(''),
  checksum: z.string().optional(),
  createdAt: z.coerce.number().optional().catch(undefined),
  isConsistent: z.stringbool().catch(true),
  customerCount: COUNT_SCHEMA,
  saleCount: COUNT_SCHEMA,
  paymentCount: COUNT_SCHEMA,
  lastEntryDate: z.iso.date().nullable().catch(null),
});

/** What is known of a backup without opening it. */
export interface BackupInfo {
  createdAt: Timestamp;
  summary: BooksSummary;
}

interface BackupProperties extends BackupInfo {
  phoneId: string;
  /** The SHA-256 of the archive as the phone sent it. Unlike the file id, it changes when the file is replaced. */
  checksum: string;
  /** Its books passed `checkBooks` when it was made. */
  isConsistent: boolean;
}

export interface DriveBackup extends BackupProperties {
  file: DriveFile;
}

export function buildBackupMetadata(properties: BackupProperties): Pick<DriveFile, 'name' | 'appProperties'> {
  const { summary, ...identity } = properties;
  const entries = Object.entries({ ...identity, ...summary }).map(([name, value]) => [name, String(value)]);
  return { name: BACKUP_FILE_NAME, appProperties: Object.fromEntries(entries) };
}

function parseBackup(file: DriveFile): DriveBackup {
  const { phoneId, checksum, createdAt, isConsistent, ...summary } = PROPERTIES_SCHEMA.parse(file.appProperties);
  return {
    file,
    phoneId,
    summary,
    isConsistent,
    checksum: checksum ?? file.sha256Checksum ?? file.id,
    createdAt: createdAt ?? Date.parse(file.modifiedTime),
  };
}

/** Keeps the order of `files`, which is by Drive's clock: a phone's clock can be wrong. */
export function parseBackups(files: readonly DriveFile[]): DriveBackup[] {
  return files.filter(({ name }) => name === BACKUP_FILE_NAME).map(parseBackup);
}

function isCorrupt({ file, checksum }: DriveBackup): boolean {
  return file.sha256Checksum !== undefined && file.sha256Checksum !== checksum;
}

/** `backups` is newest first. An upload that Drive received with another checksum does not count. */
export function findNewestBackup(backups: readonly DriveBackup[]): DriveBackup | undefined {
  return backups.find((backup) => !isCorrupt(backup));
}

/** Returns the backup that the next upload replaces, or undefined for a new file. `ownBackups` is newest first. */
export function chooseBackupToReplace(
  ownBackups: readonly DriveBackup[],
  lastVerifiedChecksum: string | undefined,
): DriveBackup | undefined {
  if (ownBackups.length < MAX_BACKUPS_PER_PHONE) return undefined;

  const protectedBackups = [
    findNewestBackup(ownBackups),
    findNewestBackup(ownBackups.filter(({ isConsistent }) => isConsistent)),
  ];
  const candidates = ownBackups.filter(
    (backup) => !protectedBackups.includes(backup) && backup.checksum !== lastVerifiedChecksum,
  );
  const hasNewerOnSameDay = (backup: DriveBackup): boolean =>
    backup !== ownBackups.find(({ createdAt }) => getLocalDate(createdAt) === getLocalDate(backup.createdAt));
  return candidates.findLast(isCorrupt) ?? candidates.findLast(hasNewerOnSameDay) ?? candidates.at(-1);
}
