import { Directory, Paths } from 'expo-file-system';
import { createPrivateFiles, createQuarantine } from '../../src/phone/backup/private-files';
import { createFile, fileSystem, fullFileSystem, listFileNames } from './file-system';

describe('a private file', () => {
  const files = createPrivateFiles(fileSystem);
  const writeOnFullDisk = () => createPrivateFiles(fullFileSystem).writeFile('copy.enc', new Uint8Array([7, 8, 9]));

  test('reads back as last written', async () => {
    await files.writeFile('copy.enc', new Uint8Array([1, 2, 3]));
    await files.writeFile('copy.enc', new Uint8Array([4]));
    expect([...(await files.readFile('copy.enc'))]).toEqual([4]);
  });

  test('that a full disk cuts short is rejected, and leaves nothing behind', async () => {
    await expect(writeOnFullDisk()).rejects.toThrow('Wrote 2 of 3 bytes');
    expect(listFileNames(Paths.document)).toEqual([]);
  });

  test('keeps its content when a later write is cut short', async () => {
    await files.writeFile('copy.enc', new Uint8Array([1]));
    await writeOnFullDisk().catch(() => {});
    expect([...(await files.readFile('copy.enc'))]).toEqual([1]);
  });

  test('can be deleted twice', async () => {
    await files.writeFile('copy.enc', new Uint8Array([1]));
    await files.deleteFile('copy.enc');
    await files.deleteFile('copy.enc');
    await expect(files.readFile('copy.enc')).rejects.toThrow();
  });
});

describe('the quarantine', () => {
  const databaseDirectory = new Directory(Paths.cache, 'databases');
  const quarantine = createQuarantine(fileSystem, databaseDirectory.uri.replace('file://', ''));

  test('starts empty', () => {
    expect(quarantine.hasDatabase()).toBe(false);
  });

  test('takes a database with its journals, and no other', async () => {
    for (const fileName of ['books.db', 'books.db-wal', 'upgrade.db']) createFile(databaseDirectory, fileName);
    await quarantine.addDatabase('books.db');

    expect(quarantine.hasDatabase()).toBe(true);
    expect(listFileNames(Paths.document)).toEqual(['books.db', 'books.db-wal']);
    expect(listFileNames(databaseDirectory)).toEqual(['upgrade.db']);
  });
});
