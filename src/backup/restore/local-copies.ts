import { hex } from '@scure/base';
import type { ReadContext } from '../../books/context';
import type { BooksDump } from '../../books/dump/books-dump';
import { UPGRADE_COPY } from '../../books/migrations/upgrade-books';
import { openUpgradeCopy, withSnapshot } from '../../books/snapshot/snapshot';
import { openArchive, writeArchive } from '../archive/archive';
import { generateKeyBytes, importArchiveKey } from '../archive/keys';
import { type BackupContext, startStep } from '../backup-context';
import { createRandomId } from '../bytes';
import { LOCAL_COPIES, type LocalCopy } from './local-copy-index';
import type { RestoreSource } from './restore-source';

/** Archives the books to a private file, which is not listed until `registerLocalCopy` commits. */
export async function createLocalCopy(context: BackupContext): Promise<LocalCopy> {
  const { crypto, backup } = context.ports;
  const onProgress = startStep(context, 'copying');
  const keyBytes = generateKeyBytes(crypto);
  const key = await importArchiveKey(crypto, keyBytes);
  const fileName = `replaced-${createRandomId(crypto)}.enc`;
  return withSnapshot(context.books, async (snapshot) => {
    try {
      await backup.files.writeFile(fileName, await writeArchive(crypto, snapshot, key, onProgress));
    } catch (error) {
      await backup.files.deleteFile(fileName);
      throw error;
    }
    const { createdAt, summary } = snapshot;
    return { fileName, createdAt, summary, keyHex: hex.encode(keyBytes) };
  });
}

/** The index decides, because a commit that reports an error may still have taken effect. */
export async function deleteUnregisteredCopy({ books, ports }: BackupContext, { fileName }: LocalCopy): Promise<void> {
  const copies = await books.read(LOCAL_COPIES.getValue);
  if (!copies.some((copy) => copy.fileName === fileName)) await ports.backup.files.deleteFile(fileName);
}

async function openLocalCopy({ ports }: BackupContext, { fileName, keyHex }: LocalCopy): Promise<BooksDump> {
  const key = await importArchiveKey(ports.crypto, new Uint8Array(hex.decode(keyHex)));
  return openArchive(await ports.backup.files.readFile(fileName), [key]);
}

/** Lists the books that a restore or an upgrade replaced, newest first. */
export async function listLocalSources(context: ReadContext): Promise<RestoreSource[]> {
  const sources = (await LOCAL_COPIES.getValue(context)).map((copy): RestoreSource => ({
    createdAt: copy.createdAt,
    summary: copy.summary,
    openDump: (restoreContext) => openLocalCopy(restoreContext, copy),
  }));
  const upgradeCopy = await UPGRADE_COPY.getValue(context);
  if (!upgradeCopy) return sources;

  const { createdAt, summary } = upgradeCopy;
  sources.push({ createdAt, summary, openDump: async ({ books }) => openUpgradeCopy(books, upgradeCopy) });
  return sources.sort((first, second) => second.createdAt - first.createdAt);
}
