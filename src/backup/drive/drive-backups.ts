import * as v from 'valibot';
import type { BooksSummary } from '../../books/dump/books-summary';
import type { Timestamp } from '../../domain/date';
import { DATE_SCHEMA } from '../../domain/date-schema';
import { encodeText } from '../../lib/bytes';
import { hasKeyFile } from './drive-keys';
import { type DriveFile, NUMBER_TEXT_SCHEMA } from './drive-response';

const BACKUP_FILE_NAME = 'ledger.enc';
/** Drive allows 124 bytes for a property's name and value together. */
const MAX_BUSINESS_NAME_BYTES = 124 - 'businessName'.length;

// Every property has a fallback, so that a file with unreadable properties still counts as another phone's backup.
const COUNT_SCHEMA = v.fallback(NUMBER_TEXT_SCHEMA, 0);
const PROPERTIES_SCHEMA = v.object({
  phoneId: v.fallback(v.string(), ''),
  restoreCount: COUNT_SCHEMA,
  keyId: v.fallback(v.string(), ''),
  checksum: v.optional(v.string()),
  createdAt: v.fallback(v.optional(NUMBER_TEXT_SCHEMA), undefined),
  isConsistent: v.fallback(v.pipe(v.string(), v.parseBoolean()), true),
  businessName: v.optional(v.string()),
  customerCount: COUNT_SCHEMA,
  saleCount: COUNT_SCHEMA,
  paymentCount: COUNT_SCHEMA,
  lastEntryDate: v.fallback(v.nullable(DATE_SCHEMA), null),
});

/** What is known of a backup without opening it. */
export interface BackupInfo {
  createdAt: Timestamp;
  summary: BooksSummary;
}

interface BackupProperties extends BackupInfo {
  phoneId: string;
  /** How many restores that phone had made. Backups with the same count belong to one unbroken history. */
  restoreCount: number;
  /** Empty for a backup of version 1.0.0. */
  keyId: string;
  /** The SHA-256 of the archive as the phone sent it. Unlike the file id, it changes when the file is replaced. */
  checksum: string;
  /** Its books passed `checkBooks` when it was made. */
  isConsistent: boolean;
}

export interface DriveBackup extends BackupProperties {
  file: DriveFile;
  /** Drive holds the bytes that were sent, and the key to them. */
  isIntact: boolean;
}

function truncateToBytes(text: string, maxBytes: number): string {
  const characters = [...text].slice(0, maxBytes);
  while (encodeText(characters.join('')).length > maxBytes) characters.pop();
  return characters.join('');
}

/** Sets every property, because a replaced file keeps those that an upload leaves out. */
export function buildBackupMetadata(properties: BackupProperties): Pick<DriveFile, 'name' | 'appProperties'> {
  const { summary, ...identity } = properties;
  const businessName = truncateToBytes(summary.businessName ?? '', MAX_BUSINESS_NAME_BYTES);
  const entries = Object.entries({ ...identity, ...summary, businessName }).map(([name, value]) => [
    name,
    String(value),
  ]);
  return { name: BACKUP_FILE_NAME, appProperties: Object.fromEntries(entries) };
}

function parseBackup(file: DriveFile, files: readonly DriveFile[]): DriveBackup {
  const { phoneId, restoreCount, keyId, checksum, createdAt, isConsistent, ...summary } = v.parse(
    PROPERTIES_SCHEMA,
    file.appProperties,
  );
  const sentChecksum = checksum ?? file.sha256Checksum ?? file.id;
  return {
    file,
    phoneId,
    restoreCount,
    keyId,
    summary,
    isConsistent,
    checksum: sentChecksum,
    createdAt: createdAt ?? Date.parse(file.modifiedTime),
    isIntact: (file.sha256Checksum ?? sentChecksum) === sentChecksum && hasKeyFile(files, keyId),
  };
}

/** Keeps the order of `files`, which is by Drive's clock: a phone's clock can be wrong. */
export function parseBackups(files: readonly DriveFile[]): DriveBackup[] {
  return files.filter(({ name }) => name === BACKUP_FILE_NAME).map((file) => parseBackup(file, files));
}

/** `backups` is newest first. */
export function findNewestBackup(backups: readonly DriveBackup[]): DriveBackup | undefined {
  return backups.find(({ isIntact }) => isIntact);
}
