import { createHash, pbkdf2Sync } from 'node:crypto';
import { readArchiveHeader } from '../../src/backup/archive/archive';
import { BACKUP_STATE } from '../../src/backup/backup-state';
import { getBooksVersion } from '../../src/books/dump/books-summary';
import { getLocalDate, MS_PER_DAY } from '../../src/domain/date';
import { backUpAtIntervals, getStatusText, launchApp, launchNewPhone, listDriveFiles } from '../backup/backup-phone';
import { saveFile } from '../fakes/drive/file-store';
import { createVersion1Phone, readFixture } from './fixtures';

const BACKUP_COUNT = 7;
const SUMMARY = { customerCount: '3', saleCount: '3', paymentCount: '4', lastEntryDate: '2026-04-10' };

/** The released backup file serves as a Drive backup, with its password's key as `key.bin`. */
async function launchWithVersion1Drive() {
  const app = await launchApp(await createVersion1Phone());
  const { phone, drive, books } = app;
  const archive = new Uint8Array(readFixture('sample.backup'));
  const checksum = createHash('sha256').update(archive).digest('hex');
  const key = pbkdf2Sync('sample password', readArchiveHeader(archive).passwordSalt, 600_000, 32, 'sha256');
  const addFile = (name, content, appProperties?) =>
    saveFile(drive, { metadata: { name, appProperties, parents: ['appDataFolder'] } }, content);

  await addFile('key.bin', new Uint8Array(key));
  const phoneId = `${await phone.backup.getDeviceId()}.install`;
  for (let index = 0; index < BACKUP_COUNT; index++) {
    phone.clock.advanceTime(MS_PER_DAY);
    await addFile('ledger.enc', archive, {
      phoneId,
      checksum,
      createdAt: String(phone.clock.getTime()),
      isConsistent: 'true',
      ...SUMMARY,
    });
  }

  const { revision } = await books.read(getBooksVersion);
  phone.backup.googleAuth.session = drive;
  await books.write(BACKUP_STATE.setValue, {
    databaseId: 'install',
    fileCreatedAt: null,
    account: drive.user,
    isSignedIn: true,
    isAutomatic: true,
    lastBackup: {
      createdAt: phone.clock.getTime(),
      checksum,
      isConsistent: true,
      version: { revision, firstCloseId: 1 },
    },
    isRequested: false,
    failure: null,
    conflict: null,
    acknowledgedChecksum: null,
  });
  return app;
}

test('the status of version 1 is confirmed at the first launch, without an upload', async () => {
  const app = await launchWithVersion1Drive();
  app.service.startSchedule();
  await app.service.waitUntilIdle();

  expect(await getStatusText(app)).toMatch(/^Backed up: /);
  expect(listDriveFiles(app.drive)).toHaveLength(BACKUP_COUNT);
});

test('a Drive backup of version 1 restores on a new phone', async () => {
  const newPhone = await launchNewPhone((await launchWithVersion1Drive()).drive);
  await newPhone.restoreBackup();
  expect(await newPhone.getBalance(1)).toBe(9720);
});

test('Drive backups of version 1 take part in the retention, which keeps the last of each week', async () => {
  const app = await launchWithVersion1Drive();
  await backUpAtIntervals(app, Array(10).fill(1));
  const oldFiles = listDriveFiles(app.drive).filter(({ appProperties }) => !('keyId' in appProperties));
  expect(oldFiles.map(({ appProperties }) => getLocalDate(Number(appProperties.createdAt)))).toEqual(['2026-04-12']);
});
