import { Directory, File, Paths } from 'expo-file-system';
import { MS_PER_DAY } from '../../src/domain/date';
import { createSharing } from '../../src/phone/sharing';

// These tests run on the in-memory file system that expo-file-system ships for Jest.
const OUTGOING_FILE = { fileName: 'Sales.xlsx', mimeType: 'application/octet-stream', bytes: new Uint8Array([1, 2]) };

function listSharedFileNames() {
  const directories = new Directory(Paths.cache, 'shared').list();
  return directories.flatMap((directory) => directory.list().map((file) => file.name));
}

beforeEach(() => {
  jest.useFakeTimers();
  for (const entry of Paths.cache.list()) entry.delete();
});
afterEach(() => jest.useRealTimers());

test('a shared file outlives a restart and the next file of the same name', async () => {
  await createSharing().shareFile(OUTGOING_FILE);
  jest.advanceTimersByTime(60_000);
  await createSharing().shareFile(OUTGOING_FILE);
  expect(listSharedFileNames()).toEqual(['Sales.xlsx', 'Sales.xlsx']);
});

test('a launch deletes files shared more than a day ago', async () => {
  await createSharing().shareFile(OUTGOING_FILE);
  jest.advanceTimersByTime(MS_PER_DAY + 1);
  createSharing();
  expect(listSharedFileNames()).toEqual([]);
});

test('a launch deletes the PDF of an interrupted export', () => {
  const file = new File(Paths.cache, 'Print', 'interrupted.pdf');
  file.create({ intermediates: true });
  createSharing();
  expect(file.exists).toBe(false);
});
