import type * as ExpoFileSystem from 'expo-file-system';

export type FileSystem = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>;

/** Leaves no file behind if it throws. On Android, `write` returns normally after a full disk has cut it short. */
export function writeWholeFile(file: ExpoFileSystem.File, bytes: Uint8Array): void {
  try {
    file.write(bytes);
    if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${file.name}`);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}
