import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH } from '@op-engineering/op-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DatabaseQuarantine, PrivateFiles } from '../../ports/backup';

const QUARANTINE_DIRECTORY = 'quarantine';
/** The database moves first: opened without its write-ahead log, it could pass for complete books. */
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export const privateFiles: PrivateFiles = {
  writeFile: async (fileName, bytes) => new File(Paths.document, fileName).write(bytes),
  readFile: (fileName) => new File(Paths.document, fileName).bytes(),
  async deleteFile(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};

export const quarantine: DatabaseQuarantine = {
  async addDatabase(fileName) {
    const databaseDirectory = `file://${Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH}`;
    const destination = new Directory(Paths.document, QUARANTINE_DIRECTORY, String(Date.now()));
    destination.create({ intermediates: true });
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const file = new File(databaseDirectory, fileName + suffix);
      if (file.exists) await file.move(destination);
    }
  },
  hasDatabase: () => new Directory(Paths.document, QUARANTINE_DIRECTORY).exists,
};
