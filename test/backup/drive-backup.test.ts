import { saveBusiness } from '../../src/books/business/business';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { recordCrateMove } from '../../src/books/crates/crate-commands';
import { recordWaitingBill } from '../../src/books/sales/waiting-commands';
import { buildUnpricedLine, TODAY } from '../support/test-books';
import {
  backUpAtIntervals,
  launchNewPhone,
  launchTradingPhone,
  listDriveFiles,
  readRecordTables,
  restoreOnNewPhone,
} from './backup-phone';
import { importSales } from './import-sales';

function addWaitingBill({ books, customerId }) {
  return books.write(recordWaitingBill, { customerId, date: TODAY, lines: [buildUnpricedLine('Sardine', 20)] }, null);
}

describe('the key', () => {
  test('is created once and never rewritten', async () => {
    const app = await launchTradingPhone();
    await app.service.backUpNow();
    const [keyFile] = listDriveFiles(app.drive, 'key.bin');
    await backUpAtIntervals(app, Array(8).fill(1));
    expect(listDriveFiles(app.drive, 'key.bin')).toEqual([keyFile]);
  });

  test('is not used if it reads back changed', async () => {
    const app = await launchTradingPhone();
    app.drive.corruptsUploads = true;
    await app.service.backUpNow();

    expect(await app.getStatus()).toMatchObject({ failure: 'checksumMismatch' });
    expect(listDriveFiles(app.drive)).toEqual([]);
  });

  test('is created again after the app folder was cleared', async () => {
    const app = await launchTradingPhone();
    await app.service.backUpNow();
    app.drive.files.clear();
    await app.service.backUpNow();
    expect(await restoreOnNewPhone(app.drive)).toEqual(await readRecordTables(app.books));
  });
});

describe.each([true, false])('with reportsChecksums = %s', (reportsChecksums) => {
  test('a verified upload counts as a backup', async () => {
    const app = await launchTradingPhone();
    app.drive.reportsChecksums = reportsChecksums;
    await app.service.backUpNow();
    expect(await app.getStatus()).toMatchObject({ failure: null, isPending: false });
  });

  test('corrupted uploads neither count nor replace the last good backup', async () => {
    const app = await launchTradingPhone();
    app.drive.reportsChecksums = reportsChecksums;
    await app.service.backUpNow();
    const expectedTables = await readRecordTables(app.books);
    await app.sellFish();
    app.drive.corruptsUploads = true;
    await backUpAtIntervals(app, Array(9).fill(1));

    expect(await app.getStatus()).toMatchObject({ failure: 'checksumMismatch', isPending: true });
    expect(await restoreOnNewPhone(app.drive, listDriveFiles(app.drive).length - 1)).toEqual(expectedTables);
  });
});

test('a full Drive fails the backup and keeps the last good one', async () => {
  const app = await launchTradingPhone();
  await app.service.backUpNow();
  const expectedTables = await readRecordTables(app.books);
  await app.sellFish();
  app.drive.quotaBytes = listDriveFiles(app.drive)[0].content.length + 100;
  await app.service.backUpNow();

  expect(await app.getStatus()).toMatchObject({ failure: 'driveFull', isPending: true, isDue: true });
  expect(await restoreOnNewPhone(app.drive)).toEqual(expectedTables);
});

test.each(['checking', 'encrypting'])(
  'a sale made while %s is saved at once and left for the next backup',
  async (step) => {
    const app = await launchTradingPhone();
    const expectedTables = await readRecordTables(app.books);
    let stepAfterSale;
    app.service.subscribeToProgress(() => {
      const getProgress = () => app.service.getProgress('driveBackup');
      if (getProgress()?.step === step && getProgress().fraction > 0) {
        stepAfterSale ??= app.sellFish().then(() => getProgress().step);
      }
    });
    await app.service.backUpNow();

    expect(await stepAfterSale).toBe(step);
    expect(await restoreOnNewPhone(app.drive)).toEqual(expectedTables);
    expect(await app.getStatus()).toMatchObject({ failure: null, isPending: true });
  },
);

describe('two phones', () => {
  async function createConflict() {
    const oldPhone = await launchTradingPhone();
    await oldPhone.sellFish();
    await oldPhone.service.backUpNow();
    const oldFiles = [...oldPhone.drive.files.values()];
    const newPhone = await launchTradingPhone(oldPhone.drive);
    await newPhone.closeDate(TODAY);
    await newPhone.service.backUpNow();
    return { oldPhone, newPhone, oldFiles, drive: oldPhone.drive, conflict: (await newPhone.getStatus()).conflict };
  }

  test("a new phone uploads nothing while the newest backup is another phone's", async () => {
    const { drive, oldFiles, conflict } = await createConflict();
    expect([...drive.files.values()]).toEqual(oldFiles);
    expect(conflict.summary).toEqual({
      businessName: 'Harbour Fresh Fish',
      customerCount: 1,
      saleCount: 2,
      paymentCount: 0,
      lastEntryDate: TODAY,
    });
  });

  test("a phone that keeps its own books never replaces the other phone's files", async () => {
    const { newPhone, drive, oldFiles, conflict } = await createConflict();
    await newPhone.service.keepLocalBooks(conflict.checksum);
    await backUpAtIntervals(newPhone, Array(9).fill(0));

    expect(listDriveFiles(drive)).toHaveLength(3);
    expect(oldFiles.map(({ id }) => drive.files.get(id))).toEqual(oldFiles);
  });

  test('a choice does not cover a backup that the owner has not seen', async () => {
    const { oldPhone, newPhone, conflict } = await createConflict();
    await oldPhone.sellFish();
    await oldPhone.service.backUpNow();
    await newPhone.service.keepLocalBooks(conflict.checksum);
    expect(await newPhone.getStatus()).toMatchObject({ lastBackup: null, conflict: { summary: { saleCount: 3 } } });
  });

  test('a phone that restored the newest backup may upload', async () => {
    const { newPhone, drive } = await createConflict();
    await newPhone.restoreBackup();
    await newPhone.service.backUpNow();
    expect(listDriveFiles(drive)).toHaveLength(2);
  });

  test('the old phone stops once the new one has uploaded, even if its clock is ahead', async () => {
    const { oldPhone, newPhone } = await createConflict();
    await backUpAtIntervals(oldPhone, [30]);
    await newPhone.restoreBackup();
    await newPhone.service.backUpNow();
    await oldPhone.service.backUpNow();
    expect((await oldPhone.getStatus()).conflict).not.toBeNull();
  });

  test('racing first backups create two keys, and both restore', async () => {
    const first = await launchTradingPhone();
    const second = await launchTradingPhone(first.drive);
    await second.sellFish();
    await Promise.all([first.service.backUpNow(), second.service.backUpNow()]);
    const restoredTables = [await restoreOnNewPhone(first.drive, 0), await restoreOnNewPhone(first.drive, 1)];

    expect(listDriveFiles(first.drive, 'key.bin')).toHaveLength(2);
    expect(restoredTables).toContainEqual(await readRecordTables(first.books));
    expect(restoredTables).toContainEqual(await readRecordTables(second.books));
  });

  test("a backup without properties counts as another phone's", async () => {
    const app = await launchTradingPhone();
    await app.service.backUpNow();
    delete listDriveFiles(app.drive)[0].appProperties;
    await app.service.backUpNow();
    expect((await app.getStatus()).conflict).not.toBeNull();
  });
});

test('nothing is uploaded before onboarding', async () => {
  const app = await launchNewPhone();
  await app.service.backUpNow();
  expect(app.drive.files.size).toBe(0);
});

test('a long business name is listed as far as Drive has room for it', async () => {
  const app = await launchTradingPhone();
  await app.books.write(saveBusiness, { name: 'കടൽ'.repeat(15) });
  await app.service.backUpNow();
  expect((await app.listBackups())[0].summary.businessName).toBe(`${'കടൽ'.repeat(12)}ക`);
});

test("a backup's count of bills includes one that waits for a rate", async () => {
  const app = await launchTradingPhone();
  await addWaitingBill(app);
  await app.service.backUpNow();
  expect(await app.listBackups()).toMatchObject([{ summary: { saleCount: 2 } }]);
});

test('the screen stays on for as long as a backup runs', async () => {
  const { phone, drive, service } = await launchTradingPhone();
  const statesDuringRequests = new Set();
  drive.getFault = () => void statesDuringRequests.add(phone.keepAwake.isScreenKeptOn());
  await service.backUpNow();

  expect([...statesDuringRequests]).toEqual([true]);
  expect(phone.keepAwake.isScreenKeptOn()).toBe(false);
});

describe('the count of entries that are only on the phone', () => {
  const SHEET = 'Date,Customer,Amount\n2026-04-01,Tara Hotel,100\n2026-04-02,Tara Hotel,200';
  let app;
  const getCount = async () => (await app.getStatus()).pendingEntryCount;
  beforeEach(async () => {
    app = await launchTradingPhone();
    await app.service.backUpNow();
  });

  test('includes new sales and payments', async () => {
    await app.sellFish();
    await app.addPayment(app.customerId, TODAY, 100);
    expect(await getCount()).toBe(2);
  });

  test('includes a bill that waits for a rate', async () => {
    await addWaitingBill(app);
    expect(await getCount()).toBe(1);
  });

  test('includes crates that moved without a bill', async () => {
    const { books, customerId } = app;
    await books.write(recordCrateMove, { customerId, kind: 'exchange', date: TODAY, cratesOut: 4, cratesBack: null });
    expect(await getCount()).toBe(1);
  });

  test('includes a change to an entry that was backed up', async () => {
    await app.books.write(voidEntry, { entryId: 1, reason: 'Entered twice' });
    expect(await getCount()).toBe(1);
  });

  test('includes a new entry once, however often it changes', async () => {
    await app.books.write(voidEntry, { entryId: await app.sellFish(), reason: 'Entered twice' });
    expect(await getCount()).toBe(1);
  });

  test('includes each row of an import', async () => {
    await importSales(app.books, SHEET, TODAY);
    expect(await getCount()).toBe(2);
  });

  test('is every entry once the backup has gone', async () => {
    await app.sellFish();
    await addWaitingBill(app);
    app.drive.files.clear();
    await app.listBackups();
    expect(await getCount()).toBe(3);
  });
});
