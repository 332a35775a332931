// The files in fixtures/formats were written by released versions. They are never regenerated.

import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { readBackupFile } from '../../src/backup/backup-file';
import { BOOKS_FILE_NAME } from '../../src/books/books';
import { createBackupPhone, launchApp } from '../backup/backup-phone';
import { dumpDatabase } from '../faults/faulty-driver';
import type { TestPhone } from '../support/test-phone';

export function readFixture(fileName: string, version = 1) {
  return readFileSync(join(`test/fixtures/formats/v${version}`, fileName));
}

export function createReleasedPhone(version: number) {
  const phone = createBackupPhone();
  writeFileSync(join(phone.directory, BOOKS_FILE_NAME), gunzipSync(readFixture('books.db.gz', version)));
  return phone;
}

export async function restoreReleasedBackup(version: number) {
  const app = await launchApp();
  const file = { fileName: 'sample.backup', bytes: new Uint8Array(readFixture('sample.backup', version)) };
  await app.service.restoreBooks(await readBackupFile(app.phone.crypto, file).unlock('sample password'));
  return app;
}

/** A phone that holds the sample books of version 1, with `statements` run on them. */
export async function createVersion1Phone(statements: string[] = []) {
  const phone = createReleasedPhone(1);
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
