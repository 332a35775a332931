import type { ReadContext } from '../../books/books';
import { replaceBooks, type Replacement } from '../../books/snapshot/replace-books';
import type { Tables } from '../../books/tables';
import type { BooksFile } from './books-file';

export function listDeviceSettings({ db }: ReadContext): Promise<Tables['deviceSetting'][]> {
  return db.selectFrom('deviceSetting').selectAll().execute();
}

/** `replaceBooks` for a corrupt file, which SQL cannot repair. A new file receives the backup and the device settings. */
export async function replaceCorruptBooks(
  { books, quarantineDatabase }: BooksFile,
  { backupCreatedAt, onReplaced }: Replacement,
): Promise<boolean> {
  const deviceSettings = await books.read(listDeviceSettings);
  await quarantineDatabase();
  try {
    return await replaceBooks(books, {
      backupCreatedAt,
      expectedRevision: 0,
      async onReplaced(tx) {
        // Empty books must never inherit the backup state, which would let them rotate out this phone's backups.
        for (const setting of deviceSettings) await tx.db.replaceInto('deviceSetting').values(setting).execute();
        await onReplaced(tx);
      },
    });
  } catch (error) {
    // An empty commit notifies the screens, which find the books empty and offer Restore again.
    await books.write(async () => {});
    throw error;
  }
}
