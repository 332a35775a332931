import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { inflateRawSync } from 'node:zlib';
import { openArchive, writeArchive } from '../../src/backup/archive/archive';
import { joinFrames, splitFrames } from '../../src/backup/archive/frames';
import { derivePasswordKey, generateKeyBytes, importArchiveKey } from '../../src/backup/archive/keys';
import { BackupError } from '../../src/backup/backup-error';
import { SCHEMA_VERSION } from '../../src/books/migrations/migrate';
import { expectFailure } from './backup-phone';

const PAGES = [
  { table: 'customer', columns: ['id', 'name'], rowsJson: '[[1,"மீன் கடை"]]' },
  { table: 'item', columns: ['id', 'name'], rowsJson: '[[1,"Sardine"]]' },
];
const MANIFEST = {
  createdAt: 1_775_795_400_000,
  schemaVersion: SCHEMA_VERSION,
  pageCount: PAGES.length,
  summary: { customerCount: 1, saleCount: 0, paymentCount: 0, lastEntryDate: null },
};
const DUMP = { ...MANIFEST, readPage: async (pageIndex) => PAGES[pageIndex] };

const createKey = () => importArchiveKey(crypto, generateKeyBytes(crypto));

let key;
let archive;
beforeEach(async () => {
  key = await createKey();
  archive = await writeArchive(crypto, DUMP, key);
});

async function readPages(bytes, keys = [key]) {
  const dump = await openArchive(bytes, keys);
  return Promise.all(Array.from({ length: dump.pageCount }, (_, pageIndex) => dump.readPage(pageIndex)));
}

test('an archive returns the pages that were written', async () => {
  expect(await readPages(archive)).toEqual(PAGES);
});

test('the documented format is enough to read a backup file with other libraries', async () => {
  const file = Buffer.from(await writeArchive(crypto, DUMP, await derivePasswordKey(crypto, 'sardine 2026', 'c0ffee')));
  const headerEnd = 16 + file.readUInt32BE(12);
  const header = file.subarray(16, headerEnd);
  const part = file.subarray(headerEnd + 4, headerEnd + 4 + file.readUInt32BE(headerEnd));

  const keyBytes = pbkdf2Sync('sardine 2026', JSON.parse(header.toString()).passwordSalt, 600_000, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', keyBytes, part.subarray(0, 12));
  decipher.setAAD(Buffer.concat([Buffer.from('FISHBOOK\0\0\0\x01'), header, Buffer.alloc(4)]));
  decipher.setAuthTag(part.subarray(-16));
  const compressed = Buffer.concat([decipher.update(part.subarray(12, -16)), decipher.final()]);

  expect(JSON.parse(inflateRawSync(compressed).toString())).toEqual(MANIFEST);
});

test('every part has a fresh nonce', async () => {
  const parts = [archive, await writeArchive(crypto, DUMP, key)].flatMap((bytes) => splitFrames(bytes).slice(1));
  expect(new Set(parts.map((part) => part.subarray(0, 12).join())).size).toBe(6);
});

test('a flipped bit in any byte is detected', async () => {
  for (let index = 0; index < archive.length; index++) {
    await expect(readPages(archive.with(index, archive[index] ^ 1))).rejects.toBeInstanceOf(BackupError);
  }
});

test('truncation at any length is detected', async () => {
  for (let length = 0; length < archive.length; length++) {
    await expect(readPages(archive.slice(0, length))).rejects.toBeInstanceOf(BackupError);
  }
});

test.each([
  ['dropped', [0, 1, 3]],
  ['reordered', [0, 1, 3, 2]],
  ['repeated', [0, 1, 2, 2]],
  ['appended', [0, 1, 2, 3, 3]],
])('a %s part is detected', async (_, frameIndexes) => {
  const frames = splitFrames(archive);
  await expectFailure(readPages(joinFrames(frameIndexes.map((index) => frames[index]))), 'damaged');
});

test('a part from another archive with the same key is detected', async () => {
  const otherFrames = splitFrames(await writeArchive(crypto, DUMP, key));
  await expectFailure(readPages(joinFrames(splitFrames(archive).with(2, otherFrames[2]))), 'damaged');
});

test('the key that the header names is selected among several', async () => {
  expect(await readPages(archive, [await createKey(), key])).toEqual(PAGES);
});

test('a wrong key is reported as missing', async () => {
  await expectFailure(readPages(archive, [await createKey()]), 'keyMissing');
});

test('a newer format version is refused', async () => {
  await expectFailure(readPages(archive.with(11, 2)), 'newerFormat');
});

test('a newer schema version is refused', async () => {
  const newerArchive = await writeArchive(crypto, { ...DUMP, schemaVersion: SCHEMA_VERSION + 1 }, key);
  await expectFailure(readPages(newerArchive), 'newerFormat');
});

test('a file of another type is not reported as damaged', async () => {
  await expectFailure(readPages(new TextEncoder().encode('Name,Phone\nNeela,9000012345')), 'notAnArchive');
});

test('composed and decomposed forms of a password derive the same key', async () => {
  const [composed, decomposed] = await Promise.all(
    ['NFC', 'NFD'].map((form) => derivePasswordKey(crypto, 'கொடுவா மீன்'.normalize(form), 'c0ffee')),
  );
  expect(decomposed.keyId).toBe(composed.keyId);
});
