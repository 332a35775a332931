import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

/** The directory is removed after the last test of the sandbox. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'fish-ledger-test-'));
  directories.push(directory);
  return directory;
}

export function removeTemporaryDirectories() {
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true, force: true });
}
