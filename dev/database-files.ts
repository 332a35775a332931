/** The OPFS directory of op-sqlite's databases. */
const DATABASE_DIRECTORY = '.opsqlite-opfs-sahpool';
const MAX_ATTEMPT_COUNT = 100;
const RETRY_DELAY_MS = 100;

async function waitUntilUnlocked(handle: FileSystemDirectoryHandle | FileSystemFileHandle): Promise<void> {
  if (handle.kind === 'directory') {
    for await (const child of handle.values()) await waitUntilUnlocked(child);
    return;
  }
  for (let attempt = 1; ; attempt++) {
    try {
      // An aborted stream leaves the file unchanged. Creating one fails while a worker holds the file.
      return await (await handle.createWritable()).abort();
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

/**
 * The previous page's worker holds the files for a moment after a reload, and sqlite-wasm deletes the whole
 * directory if it fails to acquire one of them.
 */
export async function waitForDatabaseFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await waitUntilUnlocked(await root.getDirectoryHandle(DATABASE_DIRECTORY, { create: true }));
}

export async function removeDatabaseFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(DATABASE_DIRECTORY, { recursive: true });
}
