import type { ReadContext, Transaction } from '../../books/context';
import { defineDeviceSetting } from '../../books/device-settings';
import { findBooksIdentity } from '../../books/dump/books-summary';
import { decodeText, encodeText } from '../../lib/bytes';
import type { PrivateFiles } from '../../ports/backup';
import type { BackupInfo } from '../drive/drive-backups';

/** An archive, on this phone, of books that a restore replaced. */
export interface LocalCopy extends BackupInfo {
  fileName: string;
  keyHex: string;
}

/** Newest first. None is ever dropped: each may hold entries that exist nowhere else. */
export const LOCAL_COPIES = defineDeviceSetting<LocalCopy[]>('localCopies', []);

export async function registerLocalCopy(tx: Transaction, copy: LocalCopy): Promise<void> {
  await LOCAL_COPIES.setValue(tx, [copy, ...(await LOCAL_COPIES.getValue(tx))]);
}

async function getIndexFileName(context: ReadContext): Promise<string> {
  return `local-copies-${await findBooksIdentity(context)}.json`;
}

/** Returns an empty array if the file is missing or was only partly written. */
async function readIndexFile(files: PrivateFiles, fileName: string): Promise<LocalCopy[]> {
  try {
    return JSON.parse(decodeText(await files.readFile(fileName))) as LocalCopy[];
  } catch {
    return [];
  }
}

/**
 * Merges `LOCAL_COPIES` with its duplicate in a private file, which survives the loss of the database. The lock does
 * not survive that loss, so the file is found only by restoring a backup of the same business.
 */
export async function synchronizeLocalCopyIndex(tx: Transaction, files: PrivateFiles): Promise<void> {
  const fileName = await getIndexFileName(tx);
  const allCopies = [...(await LOCAL_COPIES.getValue(tx)), ...(await readIndexFile(files, fileName))];
  const copies = [...new Map(allCopies.map((copy) => [copy.fileName, copy])).values()];
  await files.writeFile(fileName, encodeText(JSON.stringify(copies)));
  await LOCAL_COPIES.setValue(tx, copies);
}
