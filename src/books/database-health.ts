import type { ReadContext } from './context';

// Drivers differ in how they expose result codes, but each one includes SQLite's own text in the message.
const CORRUPTION_PATTERN = /database disk image is malformed|malformed database schema|file is not a database/;
const STORAGE_PATTERN = /database or disk is full|disk I\/O error|unable to open database file|database is locked/;
const CONSTRAINT_PATTERN = /constraint failed|cannot store \w+ value/;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}

/** A rejection handler that turns a corrupt page into null. */
export function ignoreCorruption(error: unknown): null {
  if (isCorruptionError(error)) return null;
  throw error;
}

/** True if the file system refused an operation, which says nothing about the content of the database. */
export function isStorageError(error: unknown): boolean {
  return STORAGE_PATTERN.test(String(error));
}

export function isConstraintError(error: unknown): boolean {
  return CONSTRAINT_PATTERN.test(String(error));
}

/** Reads every page. SQLite otherwise detects a corrupt page only when a statement needs it. */
export async function isDatabaseIntact({ driver }: Pick<ReadContext, 'driver'>): Promise<boolean> {
  try {
    const [row] = await driver.query('PRAGMA main.quick_check(1)');
    return row?.quick_check === 'ok';
  } catch (error) {
    if (isCorruptionError(error)) return false;
    throw error;
  }
}
