import { Mutex } from 'async-mutex';
import { getLocalDate, type Timestamp } from '../domain/date';
import type { Money } from '../domain/money';
import { createEmitter } from '../lib/emitter';
import type { ProgressListener } from '../lib/progress';
import type { Clock, Unsubscribe } from '../ports/device';
import type { SqlDriver } from '../ports/sql';
import type { Command, MaintenanceTask, Query, ReadContext, Transaction } from './context';
import { getChangedBalances, settleChangedAccounts } from './entries/settle-account';
import { upgradeBooks } from './migrations/upgrade-books';
import { createQueryBuilder } from './sql/query-builder';
import { createReadOnlyDriver, runAndRollBack, runInTransaction } from './sql/transaction';

interface Preview<Result> {
  result: Result;
  /** The resulting balance of each account that the command changes, by customer id. */
  balances: Record<number, Money>;
}

/**
 * The only access to the database. All calls share one queue, so a query never sees half of a command.
 * Inside a query or command, call other ones directly with the context: a nested call of these methods deadlocks.
 */
export interface Books {
  /** Any statement of `query` other than a SELECT throws. */
  read<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<Result>;
  /** Runs `command` in one durable transaction, which any error rolls back. */
  write<Args extends unknown[], Result>(command: Command<Args, Result>, ...args: Args): Promise<Result>;
  /** `write` that calls no listener, for a device setting that no screen or backup depends on. */
  writeSilently<Args extends unknown[], Result>(command: Command<Args, Result>, ...args: Args): Promise<Result>;
  /** Runs `command` exactly as `write` does, then rolls it back. */
  preview<Args extends unknown[], Result>(command: Command<Args, Result>, ...args: Args): Promise<Preview<Result>>;
  /** For work on files and scratch databases that changes no record. */
  maintain<Args extends unknown[], Result>(task: MaintenanceTask<Args, Result>, ...args: Args): Promise<Result>;
  /** Calls `listener` after each commit. */
  subscribe(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

export const BOOKS_FILE_NAME = 'books.db';

const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  // Without a limit, the log stays as large as the largest import or restore. Ordinary work fills 4 MiB at most.
  `journal_size_limit = ${4 * 2 ** 20}`,
  'synchronous = FULL',
  // On iOS a plain fsync does not flush the storage's own cache.
  'fullfsync = ON',
  'foreign_keys = ON',
  'cache_size = -16000',
  // Android has no temporary directory that SQLite can find by itself.
  'temp_store = MEMORY',
];

/** Configures a new connection, and creates or upgrades its schema. `onUpgradeProgress` is called only by an upgrade. */
export async function prepareConnection(
  driver: SqlDriver,
  now: Timestamp,
  onUpgradeProgress?: ProgressListener,
): Promise<void> {
  for (const pragma of CONNECTION_PRAGMAS) await driver.query(`PRAGMA ${pragma}`);
  await upgradeBooks(driver, now, onUpgradeProgress);
}

async function runCommand<Args extends unknown[], Result>(
  tx: Transaction,
  command: Command<Args, Result>,
  args: Args,
): Promise<Result> {
  const result = await command(tx, ...args);
  await settleChangedAccounts(tx);
  return result;
}

export async function openBooks(
  driver: SqlDriver,
  clock: Pick<Clock, 'getTime'>,
  onUpgradeProgress?: ProgressListener,
): Promise<Books> {
  await prepareConnection(driver, clock.getTime(), onUpgradeProgress);
  const readOnlyDriver = createReadOnlyDriver(driver);
  let queryBuilder: Transaction['db'] | undefined;
  const mutex = new Mutex();
  const commits = createEmitter();

  function createContext(contextDriver: SqlDriver): ReadContext {
    const now = clock.getTime();
    return { driver: contextDriver, now, today: getLocalDate(now) };
  }

  function createTransaction(): Transaction {
    return {
      ...createContext(driver),
      changedAccounts: new Map(),
      // Created on first use, since neither a launch nor a daily command needs it.
      get db() {
        return (queryBuilder ??= createQueryBuilder(driver));
      },
    };
  }

  const writeSilently: Books['write'] = (command, ...args) =>
    mutex.runExclusive(() => runInTransaction(driver, () => runCommand(createTransaction(), command, args)));

  return {
    read: (query, ...args) => mutex.runExclusive(() => query(createContext(readOnlyDriver), ...args)),
    async write(command, ...args) {
      const result = await writeSilently(command, ...args);
      commits.notifyListeners();
      return result;
    },
    writeSilently,
    preview: (command, ...args) =>
      mutex.runExclusive(() =>
        runAndRollBack(driver, async () => {
          const tx = createTransaction();
          return { result: await runCommand(tx, command, args), balances: await getChangedBalances(tx) };
        }),
      ),
    maintain: (task, ...args) =>
      mutex.runExclusive(() => task({ ...createContext(driver), isMaintenance: true }, ...args)),
    subscribe: commits.subscribe,
    close: () => mutex.runExclusive(() => driver.close()),
  };
}
