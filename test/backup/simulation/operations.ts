import { buildBankLayout } from '../bank-layout';
import { saveAuditedMapping } from '../../../src/importing/columns/saved-mappings';
import { createRound, saveRound } from '../../../src/books/collect/round-commands';
import { listOpenRounds } from '../../../src/books/collect/round-queries';
import { recordWaitingBill, setWaitingRates } from '../../../src/books/sales/waiting-commands';
import { listWaitingBills } from '../../../src/books/sales/waiting-bills';
import { recordCrateMove } from '../../../src/books/crates/crate-commands';
import assert from 'node:assert/strict';
import { updateBackupState } from '../../../src/backup/backup-state';
import { getDriveContents } from '../../../src/backup/restore/drive-sources';
import { deleteLeftoverBackups } from '../../../src/backup/restore/leftover-backups';
import { listLocalSources } from '../../../src/backup/restore/local-copies';
import type { RestoreSource } from '../../../src/backup/restore/restore-source';
import { reopenDay } from '../../../src/books/closing/close-commands';
import { listCustomers } from '../../../src/books/customers/customer-list';
import { MS_PER_DAY } from '../../../src/domain/date';
import { buildUnpricedLine, toPaise } from '../../support/test-books';
import { importSales } from '../import-sales';
import { assertCheckedThisWeek, assertPromiseKept } from './invariants';
import type { RecordKey } from './records';
import { getToday, launchSimulatedApp, type Phone, readStatus, recordOutsideChange, type World } from './world';

const MS_PER_HOUR = MS_PER_DAY / 24;

/** Rejects with a `BackupError` where the app refuses or fails, as it may. */
type Operation = (phone: Phone, world: World) => Promise<unknown>;

async function reopenToday(phone: Phone) {
  const date = getToday(phone);
  if (phone.model.closedDate === date) await phone.app.books.write(reopenDay, { date, reason: 'Missed an entry' });
  phone.model.closedDate = null;
  return date;
}

function addRecords({ model }: Phone, ...keys: RecordKey[]) {
  model.records = [...model.records, ...keys];
}

async function getSoleCustomer({ app }: Phone) {
  return (await app.books.read(listCustomers))[0]!;
}

async function addEntry(phone: Phone, world: World) {
  const date = await reopenToday(phone);
  const rupees = ++world.recordCount;
  const { id } = await getSoleCustomer(phone);
  await (rupees % 3 === 0 ? phone.app.addPayment(id, date, rupees) : phone.app.addSale(id, date, rupees));
  addRecords(phone, `entry ${rupees}`);
}

async function lendCrates(phone: Phone, world: World) {
  const { id: customerId } = await getSoleCustomer(phone);
  const count = ++world.recordCount;
  const crates = { cratesOut: count, cratesBack: null };
  if (count % 2 === 0) {
    await phone.app.addSale(customerId, await reopenToday(phone), count, { crates });
    addRecords(phone, `entry ${count}`, `billCrates ${count}`);
  } else {
    await phone.app.books.write(recordCrateMove, { ...crates, customerId, kind: 'exchange', date: getToday(phone) });
    addRecords(phone, `crateMove ${count}`);
  }
}

/** Prices the waiting bill at one rupee a kilogram, or records one if none waits. */
async function advanceWaitingBill(phone: Phone, world: World) {
  const { books } = phone.app;
  const date = await reopenToday(phone);
  const [bill] = await books.read(listWaitingBills);
  if (bill) {
    const kilograms = bill.lines[0]!.quantityThousandths! / 1000;
    await books.write(setWaitingRates, [{ billId: bill.id, lineIndex: 0, rate: toPaise(1) }]);
    phone.model.records = phone.model.records.filter((key) => key !== `waitingBill ${kilograms}`);
    addRecords(phone, `entry ${kilograms}`);
  } else {
    const { id: customerId } = await getSoleCustomer(phone);
    const kilograms = ++world.recordCount;
    await books.write(recordWaitingBill, { customerId, date, lines: [buildUnpricedLine('Seer', kilograms)] }, null);
    addRecords(phone, `waitingBill ${kilograms}`);
  }
}

/** Saves the open round, or sends one out if none is open. */
async function advanceRound(phone: Phone, world: World) {
  const { books } = phone.app;
  const number = ++world.recordCount;
  const [round] = await books.read(listOpenRounds);
  if (round) {
    const amount = toPaise(number);
    const stops = [{ stopNumber: 1, payment: { amount, method: 'cash' as const } }];
    await books.write(saveRound, round.id, { date: await reopenToday(phone), stops, expenses: [], handedCash: amount });
    addRecords(phone, `entry ${number}`, `handover ${number}`);
  } else if ((await getSoleCustomer(phone)).balance > 0) {
    const collector = `Raju ${number}`;
    await books.write(createRound, { date: getToday(phone), collector, areas: [], scope: 'owing' });
    addRecords(phone, `round ${collector}`);
  }
}

async function mapBankColumns(phone: Phone, world: World) {
  const number = ++world.recordCount;
  await phone.app.books.write(saveAuditedMapping, await buildBankLayout(`Column ${number}`));
  addRecords(phone, `mapping ${number}`);
}

async function closeToday(phone: Phone) {
  const date = await reopenToday(phone);
  await phone.app.service.waitUntilIdle();
  phone.model.closedDate = date;
  await assertPromiseKept(phone, /^Will back up/, () => phone.app.closeDate(date));
}

async function passTime({ phones }: World, durationMs: number) {
  for (const phone of phones) {
    await assertPromiseKept(phone, /^Will back up at/, () => phone.ports.clock.advanceTime(durationMs));
  }
}

async function resumeApp(phone: Phone) {
  phone.ports.lifecycle.emitState('active');
  await phone.app.service.waitUntilIdle();
  await assertCheckedThisWeek(phone);
}

function openRestore({ model, app }: Phone) {
  model.closeRestore ??= app.service.suspendUploads();
}

export function leaveRestore({ model }: Phone) {
  const { closeRestore } = model;
  model.closeRestore = null;
  closeRestore?.();
}

function listDrive(phone: Phone) {
  openRestore(phone);
  return getDriveContents({ books: phone.app.books, ports: phone.ports });
}

/** Confirms a restore of `records`, and sometimes cancels it or saves an entry while it runs. */
async function restoreSource(phone: Phone, world: World, source: RestoreSource, records: RecordKey[] | undefined) {
  const { model, app } = phone;
  const controller = new AbortController();
  const interruption = world.random.pickItem([
    null,
    null,
    null,
    () => controller.abort(),
    () => addEntry(phone, world),
  ]);
  const restore = app.service.restoreBooks(source, { signal: controller.signal });
  await Promise.all([restore.catch(() => {}), interruption?.()]);
  await restore;

  assert(!interruption, 'A restore ran although it was cancelled or the books had changed');
  assert(records, 'A corrupted backup was restored');
  model.replacedBooks.unshift(model.records);
  model.records = records;
  model.approvedChecksums = source.drive ? [source.drive.checksum] : [];
  model.hasUndoneRestore = !source.drive;
  const [close] = await app.books.read(({ driver }) =>
    driver.query<{ date: string }>('SELECT max(date) AS date FROM dayClose WHERE reopenedAt IS NULL'),
  );
  model.closedDate = close!.date;
}

async function restoreFromDrive(phone: Phone, world: World) {
  const { account } = phone.model;
  if (!account) return;
  const { sources } = await listDrive(phone);
  if (sources.length === 0) return;
  const source = world.random.pickItem(world.random.nextBoolean(0.5) ? sources.slice(0, 1) : sources);
  const upload = account.uploads.find(({ checksum }) => checksum === source.drive?.checksum);
  await restoreSource(phone, world, source, upload?.records);
}

async function undoRestore(phone: Phone, world: World) {
  openRestore(phone);
  const sources = await phone.app.books.read(listLocalSources);
  const index = world.random.nextBoolean(0.7) ? 0 : world.random.nextInteger(0, sources.length - 1);
  if (sources.length > 0) await restoreSource(phone, world, sources[index]!, phone.model.replacedBooks[index]);
}

async function switchAccount({ model, library, app }: Phone, { random, accounts }: World) {
  const account = random.pickItem([accounts[0], accounts[0], accounts[1], null]);
  library.pickedAccount = account?.drive ?? null;
  library.givesConsent = random.nextBoolean(0.7);
  // The new account may be used from the moment that the app has saved it.
  const resumeUploads = app.service.suspendUploads();
  try {
    if ((await app.service.connectDrive()) === 'signedIn') model.account = account;
  } finally {
    library.givesConsent = true;
    resumeUploads();
  }
}

/** The operations of every run, with their weights. */
export const ROUTINE_OPERATIONS: Record<string, [weight: number, Operation]> = {
  addEntry: [12, addEntry],
  lendCrates: [2, lendCrates],
  advanceWaitingBill: [3, advanceWaitingBill],
  advanceRound: [3, advanceRound],
  mapBankColumns: [1, mapBankColumns],
  closeDay: [4, closeToday],
  tradeForADay: [
    12,
    async (phone, world) => {
      await addEntry(phone, world);
      await closeToday(phone);
      await passTime(world, world.random.pickItem([1, 1, 1, 2, 9]) * MS_PER_DAY);
      await resumeApp(phone);
    },
  ],
  passHours: [4, (_, world) => passTime(world, world.random.nextInteger(1, 12) * MS_PER_HOUR)],
  resumeApp: [2, resumeApp],
  goOnline: [
    8,
    (phone) => assertPromiseKept(phone, /^Will back up when online$/, () => phone.ports.network.setOnline(true)),
  ],
  repairNetwork: [4, async ({ model }) => (model.faultRate = 0)],
  backUpNow: [2, ({ app }) => app.service.backUpNow()],
  keepLocalBooks: [
    5,
    async (phone) => {
      const { conflict } = await readStatus(phone);
      if (!conflict) return;
      phone.model.approvedChecksums.push(conflict.checksum);
      await phone.app.service.keepLocalBooks(conflict.checksum);
    },
  ],
  signInAgain: [
    5,
    async (phone, world) => phone.library.storedAccount !== phone.model.account?.drive && switchAccount(phone, world),
  ],
};

/** Each run has only some of these, so that some runs are calm for long enough to fill the retention. */
export const DISRUPTIVE_OPERATIONS: typeof ROUTINE_OPERATIONS = {
  importSheet: [
    2,
    async (phone, world) => {
      const date = await reopenToday(phone);
      const amounts = [++world.recordCount, ++world.recordCount];
      const rows = amounts.map((rupees) => `${date},Neela Fish Stall,${rupees}`);
      await importSales(phone.app.books, ['Date,Customer,Amount', ...rows].join('\n'), date);
      for (const rupees of amounts) addRecords(phone, `entry ${rupees}`);
    },
  ],
  sellOffline: [
    4,
    async (phone, world) => {
      phone.ports.network.setOnline(false);
      await addEntry(phone, world);
      await phone.app.service.waitUntilIdle();
      assert.doesNotMatch(
        (await readStatus(phone)).subtitle,
        /after you close/,
        'A change made offline waits for a close',
      );
    },
  ],
  breakNetwork: [2, async ({ model }, { random }) => (model.faultRate = random.pickItem([0.1, 0.3, 0.8]))],
  restartApp: [
    2,
    async (phone) => {
      await phone.app.closeApp();
      phone.app = await launchSimulatedApp(phone.ports);
    },
  ],
  setAutomatic: [
    1,
    ({ app }, { random }) => app.books.write(updateBackupState, { isAutomatic: random.nextBoolean(0.8) }),
  ],
  switchAccount: [2, switchAccount],
  endAppDuringSignIn: [0.5, async ({ library }, { accounts }) => (library.storedAccount = accounts[1].drive)],
  signOut: [
    0.5,
    async ({ app, model }) => {
      await app.service.disconnectDrive();
      model.account = null;
    },
  ],
  openRestoreDuringBackup: [
    1,
    async (phone) => {
      phone.onRequest = () => openRestore(phone);
      await phone.app.service.backUpNow();
      phone.onRequest = undefined;
    },
  ],
  signInFromRestore: [
    1,
    (phone, world) => {
      openRestore(phone);
      return switchAccount(phone, world);
    },
  ],
  restoreFromDrive: [3, restoreFromDrive],
  undoRestore: [1, undoRestore],
  restoreAndUndo: [
    2,
    async (phone, world) => {
      await restoreFromDrive(phone, world);
      leaveRestore(phone);
      if (world.random.nextBoolean(0.5)) await phone.app.service.backUpNow();
      await phone.app.service.waitUntilIdle();
      await undoRestore(phone, world);
    },
  ],
  deleteLeftovers: [
    0.5,
    async (phone, world) => {
      const { account } = phone.model;
      if (!account) return;
      const [leftovers] = (await listDrive(phone)).leftovers;
      if (!leftovers) return;
      const [newest] = account.uploads;
      await deleteLeftoverBackups({ books: phone.app.books, ports: phone.ports }, leftovers).finally(() => {
        // Backups are deleted oldest first, so the other phone's history now starts at its oldest remaining one.
        if (leftovers.fileIds.every((id) => account.drive.files.has(id))) return;
        const oldestIndex = account.uploads.findLastIndex(
          (upload) => upload.phone !== phone && account.drive.files.has(upload.fileId ?? ''),
        );
        account.uploads = account.uploads.filter((upload, index) => upload.phone === phone || index <= oldestIndex);
        assert.equal(account.uploads[0], newest, 'The newest backup was deleted');
        recordOutsideChange(world, 'removalAt', phone);
      });
    },
  ],
  emptyDrive: [
    0.5,
    async (phone, world) => {
      const account = phone.model.account ?? world.accounts[0];
      account.drive.files.clear();
      account.uploads = [];
      recordOutsideChange(world, 'removalAt');
      if (!phone.model.account || world.random.nextBoolean(0.5)) return;
      await passTime(world, MS_PER_HOUR);
      await listDrive(phone).finally(() => leaveRestore(phone));
    },
  ],
};
