import type { PrivateFiles } from '../../src/ports/backup';
import { createFakeDrive, type FakeDrive } from '../../test/fakes/drive/fake-drive';
import type { FakeDriveFile } from '../../test/fakes/drive/file-store';
import { createStoredValue } from '../phone-storage';

// The Cache API stores bytes without the size limit of localStorage.
const DRIVE_CACHE = 'drive';
const PRIVATE_FILES_CACHE = 'private-files';

/** The in-memory Drive, with files that outlive a reload and a new phone. */
export async function loadDevDrive(): Promise<FakeDrive> {
  const drive = createFakeDrive();
  for (const response of await (await caches.open(DRIVE_CACHE)).matchAll()) {
    const metadata = JSON.parse(response.headers.get('Metadata') ?? '') as FakeDriveFile;
    drive.files.set(metadata.id, { ...metadata, content: new Uint8Array(await response.arrayBuffer()) });
  }
  drive.onFileSaved = async ({ content, ...metadata }) => {
    const response = new Response(content, { headers: { Metadata: JSON.stringify(metadata) } });
    await (await caches.open(DRIVE_CACHE)).put(metadata.id, response);
  };
  drive.onFileDeleted = async ({ id }) => (await caches.open(DRIVE_CACHE)).delete(id);
  return drive;
}

export async function clearDevDrive(drive: FakeDrive): Promise<void> {
  drive.files.clear();
  await caches.delete(DRIVE_CACHE);
}

/** Files that outlive a reload but not a new phone. */
export async function loadDevPrivateFiles(): Promise<PrivateFiles> {
  const storedIsInitialized = createStoredValue('phone', 'hasPrivateFiles', false);
  if (!storedIsInitialized.getValue()) await caches.delete(PRIVATE_FILES_CACHE);
  storedIsInitialized.setValue(true);

  const cache = await caches.open(PRIVATE_FILES_CACHE);
  return {
    writeFile: (fileName, bytes) => cache.put(fileName, new Response(bytes)),
    deleteFile: async (fileName) => void (await cache.delete(fileName)),
    async readFile(fileName) {
      const response = await cache.match(fileName);
      if (!response) throw new Error(`No file named ${fileName}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
