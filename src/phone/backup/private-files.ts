import type { DatabaseQuarantine, PrivateFiles } from '../../ports/backup';
import { type FileSystem, writeWholeFile } from '../file-system';

const QUARANTINE_DIRECTORY = 'quarantine';
/** The database moves first: opened without its write-ahead log, it could pass for complete books. */
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export function createPrivateFiles({ File, Paths }: FileSystem): PrivateFiles {
  return {
    async writeFile(fileName, bytes) {
      const temporaryFile = new File(Paths.document, `${fileName}.partial`);
      writeWholeFile(temporaryFile, bytes);
      await temporaryFile.move(new File(Paths.document, fileName), { overwrite: true });
    },
    readFile: (fileName) => new File(Paths.document, fileName).bytes(),
    async deleteFile(fileName) {
      const file = new File(Paths.document, fileName);
      if (file.exists) file.delete();
    },
  };
}

/** `databasePath` is op-sqlite's directory, as a path without a scheme. */
export function createQuarantine({ Directory, File, Paths }: FileSystem, databasePath: string): DatabaseQuarantine {
  return {
    async addDatabase(fileName) {
      const destination = new Directory(Paths.document, QUARANTINE_DIRECTORY, String(Date.now()));
      destination.create({ intermediates: true, idempotent: true });
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        const file = new File(`file://${databasePath}`, fileName + suffix);
        if (file.exists) await file.move(destination);
      }
    },
    hasDatabase: () => new Directory(Paths.document, QUARANTINE_DIRECTORY).exists,
  };
}
