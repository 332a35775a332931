import type { WebCrypto } from '../../ports/device';
import { type ArchiveKey, generateKeyBytes, importArchiveKey, KEY_BYTES } from '../archive/keys';
import { BackupError } from '../backup-error';
import { calculateChecksum } from '../bytes';
import type { DriveClient } from './drive-client';
import type { DriveFile } from './drive-response';

const KEY_FILE_NAME = 'key.bin';

function isKeyFile({ name, size }: DriveFile): boolean {
  return name === KEY_FILE_NAME && size === KEY_BYTES;
}

/** A key's id is the start of its checksum. A key file for which Drive reports none counts as a match. */
export function hasKeyFile(files: readonly DriveFile[], keyId: string): boolean {
  return files.some((file) => isKeyFile(file) && (file.sha256Checksum ?? keyId).startsWith(keyId));
}

/** Downloads every key among `files`. Two phones that make their first backup at once each create one. */
export async function downloadKeys(
  crypto: WebCrypto,
  drive: DriveClient,
  files: readonly DriveFile[],
): Promise<ArchiveKey[]> {
  const keys: ArchiveKey[] = [];
  for (const file of files.filter(isKeyFile)) {
    const keyBytes = await drive.downloadFile(file);
    const checksum = await calculateChecksum(crypto, keyBytes);
    if (keyBytes.length !== KEY_BYTES || checksum !== (file.sha256Checksum ?? checksum)) {
      throw new BackupError('unexpectedResponse');
    }
    keys.push(await importArchiveKey(crypto, keyBytes));
  }
  return keys;
}

/** Returns the oldest key, and creates one if there is none. A key is only ever used as read back from Drive. */
export async function getOrCreateKey(
  crypto: WebCrypto,
  drive: DriveClient,
  files: readonly DriveFile[],
): Promise<ArchiveKey> {
  const oldestKey = (await downloadKeys(crypto, drive, files)).at(-1);
  if (oldestKey) return oldestKey;

  const content = generateKeyBytes(crypto);
  const { keyId } = await importArchiveKey(crypto, content);
  const file = await drive.createFile({ metadata: { name: KEY_FILE_NAME }, content });
  const [createdKey] = await downloadKeys(crypto, drive, [file]);
  if (createdKey?.keyId !== keyId) throw new BackupError('checksumMismatch');
  return createdKey;
}
