// The in-memory file system that expo-file-system ships for Jest.
import { Directory, File, Paths } from 'expo-file-system';

/** Android's `write` on a disk that fills up: it stores the start of the content, and returns normally. */
class ShortWriteFile extends File {
  override write(content: Uint8Array) {
    super.write(content.slice(0, -1));
  }
}

export const fileSystem = { Directory, File, Paths };
export const fullFileSystem = { Directory, File: ShortWriteFile, Paths };

/** The names of the files under `directory`, at any depth. */
export function listFileNames(directory: Directory): string[] {
  return directory.list().flatMap((child) => (child instanceof Directory ? listFileNames(child) : child.name));
}

export function createFile(directory: Directory, path: string, content: string | Uint8Array = 'content') {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

beforeEach(() => {
  for (const child of [...Paths.cache.list(), ...Paths.document.list()]) child.delete();
});
