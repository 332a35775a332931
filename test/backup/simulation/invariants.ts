import { isCountedAsEntry, isSaleOrPayment, listRecordKeys, RECORD_TABLES, type TableRows } from './records';
import assert from 'node:assert/strict';
import { format } from 'date-fns/format';
import { listLocalSources } from '../../../src/backup/restore/local-copies';
import { MS_PER_DAY } from '../../../src/domain/date';
import { groupBy } from '../../../src/lib/collections';
import type { FakeDriveFile } from '../../fakes/drive/file-store';
import { readArchivedRecords } from './read-archive';
import { type Account, type Phone, readStatus, recordOutsideChange, type Upload, type World } from './world';

/** For each kind of period, its date-fns pattern and how many of the latest must keep their last backup. */
const RETAINED_PERIODS = [
  ['yyyy-MM-dd', 1 + 7],
  ['RRRR-II', 1 + 4],
  ['yyyy-MM', 1 + 6],
] as const;
/** The newest, 7 daily, 4 weekly, 6 monthly, one that the owner restored and one to replace. */
const MAX_FILE_COUNT = 20;

function listFiles({ drive }: Account, name: string) {
  return [...drive.files.values()].filter((file) => file.name === name);
}

function isOnDrive(account: Account, { checksum }: Pick<Upload, 'checksum'>) {
  return listFiles(account, 'ledger.enc').some((file) => file.sha256Checksum === checksum);
}

function listUploadViolations(account: Account, phone: Phone, file: FakeDriveFile) {
  const { model } = phone;
  const restoreCount = model.replacedBooks.length;
  const previousUploader = account.uploadersByFileId.get(file.id);
  const ownNewest = account.uploads.find((upload) => upload.phone === phone);
  const replacesGoodBackup = account.uploads.some((upload) => upload.fileId === file.id);
  const [newest] = account.uploads;
  const isUnapproved = newest !== undefined && !model.approvedChecksums.includes(newest.checksum);
  const isSmallerAfterUndo =
    newest !== undefined &&
    model.hasUndoneRestore &&
    newest.restoreCount !== restoreCount &&
    newest.records.filter(isSaleOrPayment).length > model.records.filter(isSaleOrPayment).length;

  const rules = {
    'went to an account that the owner did not sign in to': account !== model.account,
    'ran while Restore was open': model.closeRestore !== null,
    "replaced another phone's file": previousUploader !== undefined && previousUploader !== phone,
    'replaced a backup just after a restore': replacesGoodBackup && ownNewest?.restoreCount !== restoreCount,
    "superseded another phone's backup unasked": isUnapproved && newest.phone !== phone,
    'superseded larger books unasked after an undo': isUnapproved && isSmallerAfterUndo,
  };
  return Object.entries(rules).flatMap(([rule, isBroken]) => (isBroken ? `An upload of ${file.name} ${rule}` : []));
}

export function observeUpload(world: World, account: Account, file: FakeDriveFile) {
  const phone = world.sender!;
  // A request that is repeated after a lost response overwrites its own first copy, which the phone never counted.
  account.uploads = account.uploads.filter(({ checksum }) => checksum !== file.appProperties?.checksum);
  world.violations.push(...listUploadViolations(account, phone, file));
  recordOutsideChange(world, 'additionAt', phone);
  if (account.uploadersByFileId.has(file.id)) recordOutsideChange(world, 'removalAt', phone);
  account.uploadersByFileId.set(file.id, phone);
  for (const upload of account.uploads) if (upload.fileId === file.id) upload.fileId = null;
  if (file.name !== 'ledger.enc' || account.drive.corruptsUploads) return;

  const keys = listFiles(account, 'key.bin').map(({ content }) => content);
  account.uploads.unshift({
    phone,
    fileId: file.id,
    checksum: file.sha256Checksum,
    createdAt: Number(file.appProperties?.createdAt),
    restoreCount: phone.model.replacedBooks.length,
    records: readArchivedRecords(file.content, keys),
  });
}

async function assertRecords({ app, model }: Phone) {
  const tables: TableRows = {};
  for (const table of RECORD_TABLES)
    tables[table] = await app.books.read(({ driver }) => driver.query(`SELECT * FROM ${table}`));
  assert.equal(
    listRecordKeys(tables).sort().join(),
    [...model.records].sort().join(),
    'The books differ from what was saved and restored',
  );
  const copies = await app.books.read(listLocalSources);
  assert.equal(copies.length, model.replacedBooks.length, 'Replaced books have no copy on the phone');
}

async function assertStatus(phone: Phone) {
  const { account, records, removalAt, additionAt, closeRestore } = phone.model;
  const status = await readStatus(phone);
  assert.equal(status.isSignedIn, account !== null, 'The phone signed in or out by itself');
  // The status is not visible on the Restore screen.
  if (!account || closeRestore) return;
  assert.equal(status.account?.permissionId, account.drive.user.permissionId, 'The status names the wrong account');
  assert.notEqual(status.subtitle, 'Will back up in a moment', 'A backup is promised, but none is running');

  const { lastBackup, pendingEntryCount, checkedAt } = status;
  if (checkedAt === null || checkedAt <= removalAt) return;
  const backedUpRecords = account.uploads.find(({ checksum }) => checksum === lastBackup?.checksum)?.records ?? [];
  const missingRecords = records.filter((key) => !backedUpRecords.includes(key));
  const missingCount = missingRecords.filter(isCountedAsEntry).length;
  if (lastBackup) assert(isOnDrive(account, lastBackup), 'The last backup shown is not on Drive');
  if (status.kind === 'upToDate')
    assert(lastBackup && missingRecords.length === 0, 'Records called safe are not on Drive');
  if (pendingEntryCount > 0) assert.equal(pendingEntryCount, missingCount, 'The count of pending entries is wrong');
  if (status.conflict && checkedAt > additionAt) {
    assert.equal(status.conflict.checksum, account.uploads[0]?.checksum, "The hold is not for Drive's newest backup");
  }
}

function assertRetention(account: Account, phone: Phone) {
  const uploads = account.uploads.filter((upload) => upload.phone === phone);
  for (const [pattern, count] of RETAINED_PERIODS) {
    const periods = [...groupBy(uploads, ({ createdAt }) => format(createdAt, pattern))].slice(0, count);
    for (const [period, [last]] of periods) assert(isOnDrive(account, last!), `The last backup of ${period} is gone`);
  }
  for (const [last] of groupBy(uploads, ({ restoreCount }) => restoreCount).values()) {
    const isRecent = uploads[0]!.createdAt - last!.createdAt < 180 * MS_PER_DAY;
    assert(!isRecent || isOnDrive(account, last!), 'The last backup before a restore is gone');
  }
  const fileCount = listFiles(account, 'ledger.enc').filter(
    ({ id }) => account.uploadersByFileId.get(id) === phone,
  ).length;
  assert(fileCount <= MAX_FILE_COUNT + phone.model.replacedBooks.length, `One phone keeps ${fileCount} backups`);
}

export async function assertInvariants(world: World) {
  assert.equal(world.violations.join(), '', world.violations.join());
  for (const phone of world.phones) {
    await assertRecords(phone);
    await assertStatus(phone);
    assert(!phone.ports.keepAwake.isScreenKeptOn(), 'The screen is kept on with nothing running');
    for (const account of world.accounts) assertRetention(account, phone);
  }
}

/** True if nothing outside the app stands between `phone` and its Drive. */
async function canReachDrive({ model, library, ports }: Phone) {
  const hasSession = model.account !== null && library.storedAccount === model.account.drive;
  return hasSession && model.faultRate === 0 && !model.closeRestore && (await ports.network.isOnline());
}

/** Runs `causeEvent`. If the status matched `promise` before it, the backup must have run, or have met another's. */
export async function assertPromiseKept(phone: Phone, promise: RegExp, causeEvent: () => unknown) {
  const { subtitle } = await readStatus(phone);
  await causeEvent();
  await phone.app.service.waitUntilIdle();
  if (!promise.test(subtitle) || !(await canReachDrive(phone))) return;
  assert.match((await readStatus(phone)).title, /^(Backed up|Backup is on hold)$/, `"${subtitle}" did not come true`);
}

export async function assertCheckedThisWeek(phone: Phone) {
  if (!(await canReachDrive(phone))) return;
  const { checkedAt } = await readStatus(phone);
  assert(phone.ports.clock.getTime() - (checkedAt ?? 0) < 7 * MS_PER_DAY, 'Drive was not checked for a week');
}
