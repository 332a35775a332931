import type { RecordKey } from './records';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import type { Random } from '../../../dev/sample-books/random';
import { buildBackupHeadline } from '../../../src/backup/backup-headline';
import { createBackupService } from '../../../src/backup/backup-service';
import { getBackupOverview } from '../../../src/backup/backup-status';
import { saveBusiness } from '../../../src/books/business/business';
import { openBooksFile } from '../../../src/books/snapshot/books-file';
import { getLocalDate } from '../../../src/domain/date';
import { createAndroidGoogleAuth } from '../../../src/phone/backup/android-google-auth';
import type { BackupPorts } from '../../../src/ports/backup';
import { createFakeBackupPorts } from '../../fakes/backup-ports';
import { createFakeClock, createFakeKeepAwake, createFakeLifecycle, createFakeNetwork } from '../../fakes/device';
import { createFakeDrive, type DriveFault, type FakeDrive } from '../../fakes/drive/fake-drive';
import type { FakeDriveFile } from '../../fakes/drive/file-store';
import { createFakeGoogleSignIn, type FakeGoogleSignIn } from '../../fakes/google-sign-in';
import { openNodeSqlite } from '../../support/node-sqlite';
import { createBookHelpers, NOW } from '../../support/test-books';
import { t } from '../../support/translator';

export interface Upload {
  phone: Phone;
  /** Null once the file has been replaced. */
  fileId: string | null;
  checksum: string;
  createdAt: number;
  restoreCount: number;
  records: RecordKey[];
}

export interface Account {
  drive: FakeDrive;
  /** Every backup that arrived whole and that the owner has not deleted, newest first. */
  uploads: Upload[];
  uploadersByFileId: Map<string, Phone>;
}

/** What the owner of a phone has done and is entitled to expect. */
interface PhoneModel {
  records: RecordKey[];
  /** The books that each restore replaced, newest first. */
  replacedBooks: RecordKey[][];
  /** The account of the last sign-in that succeeded. */
  account: Account | null;
  /** The backups that the owner has restored or declined since the books were last replaced. */
  approvedChecksums: string[];
  /** The last restore was of a copy on the phone. */
  hasUndoneRestore: boolean;
  closedDate: string | null;
  /** The share of requests that fail. */
  faultRate: number;
  /** Set while the Restore screen is open. */
  closeRestore: (() => void) | null;
  /** When something other than this phone last removed or added a backup. The phone cannot know until it looks. */
  removalAt: number;
  additionAt: number;
}

function createPorts(directory: string, library: FakeGoogleSignIn, sendRequest: BackupPorts['fetch']) {
  const clock = createFakeClock(NOW);
  const network = createFakeNetwork();
  const backup: BackupPorts = {
    ...createFakeBackupPorts(undefined, clock),
    googleAuth: createAndroidGoogleAuth(library, 'web-client'),
    fetch: async (url, init) =>
      (await network.isOnline()) ? sendRequest(url, init) : Promise.reject(new TypeError('fetch failed')),
    // A backoff has an unseeded duration, which must not reach the clock.
    sleep: async () => {},
  };
  const openDatabase = async (fileName: string) => openNodeSqlite(join(directory, fileName));
  return {
    openDatabase,
    clock,
    network,
    backup,
    crypto,
    lifecycle: createFakeLifecycle(),
    keepAwake: createFakeKeepAwake(),
  };
}

export async function launchSimulatedApp(ports: ReturnType<typeof createPorts>) {
  const booksFile = await openBooksFile(ports);
  const { books } = booksFile;
  const service = createBackupService(booksFile, ports, async () => null);
  const stopSchedule = service.startSchedule();
  async function closeApp() {
    stopSchedule();
    await service.waitUntilIdle();
    await books.close();
  }
  return { ...createBookHelpers(books), books, service, closeApp };
}

export interface Phone {
  name: string;
  model: PhoneModel;
  library: FakeGoogleSignIn;
  ports: ReturnType<typeof createPorts>;
  app: Awaited<ReturnType<typeof launchSimulatedApp>>;
  /** Called once, at the next request. */
  onRequest?: () => void;
}

export interface World {
  random: Random;
  accounts: [Account, Account];
  phones: Phone[];
  /** The phone that sent the latest request. Only one is active at a time. */
  sender?: Phone;
  recordCount: number;
  /** Rules broken inside a request, where a thrown error would pass for a network failure. */
  violations: string[];
}

const FAULTS: (DriveFault | 'uploadCorrupted')[] = [
  'requestLost',
  'responseLost',
  'bodyCut',
  'hang',
  'captivePortal',
  'uploadCorrupted',
  { status: 503, reason: 'backendError' },
  { status: 401, reason: 'authError' },
  { status: 403, reason: 'storageQuotaExceeded' },
];

function sendRequest(world: World, phone: Phone, url: string, init: RequestInit) {
  const { random } = world;
  const { library, model, ports, onRequest } = phone;
  world.sender = phone;
  phone.onRequest = undefined;
  onRequest?.();

  const drive = library.storedAccount!;
  const fault = random.nextBoolean(model.faultRate) ? random.pickItem(FAULTS) : undefined;
  drive.corruptsUploads = fault === 'uploadCorrupted';
  drive.getFault = () => (fault === 'uploadCorrupted' ? undefined : fault);
  drive.connection = { bitsPerSecond: Infinity, wait: async (durationMs) => ports.clock.advanceTime(durationMs) };
  return drive.fetch(url, init);
}

/** Each phone starts with empty books of a business of its own, signed in to the first account. */
async function addPhone(world: World, directory: string, name: string) {
  const [account] = world.accounts;
  const library = createFakeGoogleSignIn(account.drive);
  const ports = createPorts(mkdtempSync(join(directory, name)), library, (url, init) =>
    sendRequest(world, phone, url, init),
  );
  ports.clock.advanceTime(world.phones.length);
  const model: PhoneModel = {
    records: [],
    replacedBooks: [],
    account,
    approvedChecksums: [],
    hasUndoneRestore: false,
    closedDate: null,
    faultRate: 0,
    closeRestore: null,
    removalAt: 0,
    additionAt: 0,
  };
  const phone: Phone = { name, model, library, ports, app: await launchSimulatedApp(ports) };
  world.phones.push(phone);
  await phone.app.books.write(saveBusiness, { name });
  await phone.app.addCustomer();
  await phone.app.service.connectDrive();
  await phone.app.service.waitUntilIdle();
}

type OnFileSaved = (world: World, account: Account, file: FakeDriveFile) => void;

export async function createWorld(random: Random, directory: string, onFileSaved: OnFileSaved): Promise<World> {
  function createAccount(permissionId: string) {
    const account: Account = { drive: createFakeDrive(), uploads: [], uploadersByFileId: new Map() };
    account.drive.user = { permissionId };
    account.drive.maxPageSize = 20;
    account.drive.onFileSaved = async (file) => onFileSaved(world, account, file);
    return account;
  }
  const accounts: World['accounts'] = [createAccount('1001'), createAccount('2002')];
  const world: World = { random, accounts, phones: [], recordCount: 0, violations: [] };
  for (const name of ['first', 'second']) await addPhone(world, directory, name);
  return world;
}

export function getToday({ ports }: Phone) {
  return getLocalDate(ports.clock.getTime());
}

/** The status, with the words that the owner reads. */
export async function readStatus(phone: Phone) {
  const overview = await phone.app.books.read(getBackupOverview);
  const context = { isOnline: await phone.ports.network.isOnline(), today: getToday(phone) };
  return { ...overview, ...buildBackupHeadline(t, overview, context) };
}

/** Notes on every phone but `actor` that a Drive has changed without its knowledge. */
export function recordOutsideChange(world: World, change: 'removalAt' | 'additionAt', actor?: Phone) {
  for (const phone of world.phones) {
    if (phone !== actor) phone.model[change] = phone.ports.clock.getTime();
  }
}
