// The files in fixtures/formats were written by released versions. They are never regenerated.

import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { BOOKS_FILE_NAME } from '../../src/books/books';
import { createBackupPhone } from '../backup/backup-phone';
import { dumpDatabase } from '../faults/faulty-driver';
import type { TestPhone } from '../support/test-phone';

export function readFixture(fileName: string) {
  return readFileSync(join('test/fixtures/formats/v1', fileName));
}

/** A phone that holds the sample books of version 1, with `statements` run on them. */
export async function createVersion1Phone(statements: string[] = []) {
  const phone = createBackupPhone();
  writeFileSync(join(phone.directory, BOOKS_FILE_NAME), gunzipSync(readFixture('books.db.gz')));
  const driver = await phone.openDatabase(BOOKS_FILE_NAME);
  for (const statement of statements) await driver.query(statement);
  await driver.close();
  return phone;
}

/** Returns the schema, its version and every row of the phone's books, without opening them through the app. */
export async function dumpBooksFile(phone: TestPhone) {
  const driver = await phone.openDatabase(BOOKS_FILE_NAME);
  const dump = await dumpDatabase(driver);
  await driver.close();
  return dump;
}
