import { hex } from '@scure/base';
import type { ReadContext, Transaction } from '../../books/books';
import { defineDeviceSetting } from '../../books/device-settings';
import type { BooksDump } from '../../books/snapshot/snapshot';
import { openArchive } from '../archive/archive';
import { generateKeyBytes, importArchiveKey } from '../archive/keys';
import { archiveBooks } from '../archive-books';
import { type BackupContext, startStep } from '../backup-context';
import { createRandomId } from '../bytes';
import type { BackupInfo } from '../drive/drive-backups';
import type { RestoreSource } from './restore-source';

/** An archive, on this phone, of books that a restore replaced. */
export interface LocalCopy extends BackupInfo {
  fileName: string;
  /** Stored in the same database as the lock, so that losing that database cannot expose the copy without the PIN. */
  keyHex: string;
  revision: number;
}

/** Newest first. None is ever dropped: each may hold entries that exist nowhere else. */
const LOCAL_COPIES = defineDeviceSetting<LocalCopy[]>('localCopies', []);

export async function registerLocalCopy(tx: Transaction, copy: LocalCopy): Promise<void> {
  await LOCAL_COPIES.setValue(tx, [copy, ...(await LOCAL_COPIES.getValue(tx))]);
}

/** Archives the books to a private file and runs `work`. The file is deleted if `work` fails without registering it. */
export async function withLocalCopy(context: BackupContext, work: (copy: LocalCopy) => Promise<void>): Promise<void> {
  const { crypto, backup } = context.ports;
  const keyBytes = generateKeyBytes(crypto);
  const key = await importArchiveKey(crypto, keyBytes);
  const { archive, createdAt, summary, version } = await archiveBooks(context, key, startStep(context, 'copying'));
  const fileName = `replaced-${createRandomId(crypto)}.enc`;
  try {
    await backup.files.writeFile(fileName, archive);
    await work({ fileName, createdAt, summary, keyHex: hex.encode(keyBytes), revision: version.revision });
  } catch (error) {
    const copies = await context.books.read(LOCAL_COPIES.getValue);
    if (!copies.some((copy) => copy.fileName === fileName)) await backup.files.deleteFile(fileName);
    throw error;
  }
}

async function openLocalCopy({ ports }: BackupContext, { fileName, keyHex }: LocalCopy): Promise<BooksDump> {
  const key = await importArchiveKey(ports.crypto, new Uint8Array(hex.decode(keyHex)));
  return openArchive(await ports.backup.files.readFile(fileName), [key]);
}

export async function listLocalSources(context: ReadContext): Promise<RestoreSource[]> {
  return (await LOCAL_COPIES.getValue(context)).map((copy) => ({
    createdAt: copy.createdAt,
    summary: copy.summary,
    openDump: (restoreContext) => openLocalCopy(restoreContext, copy),
  }));
}
