import { Mutex } from 'async-mutex';
import { getLocalDate, type IsoDate, type Timestamp } from '../domain/date';
import type { Clock, Unsubscribe } from '../ports/device';
import type { SqlDriver } from '../ports/sql';
import { migrateDatabase } from './migrations/migrate';
import { createQueryBuilder, type QueryBuilder } from './sql/query-builder';
import { runInTransaction } from './sql/transaction';

/** Exclusive use of the connection, with the clock read once. */
export interface ReadContext {
  db: QueryBuilder;
  driver: SqlDriver;
  now: Timestamp;
  today: IsoDate;
}

export interface Transaction extends ReadContext {
  isTransaction: true;
}

export type Query<Args extends unknown[], Result> = (context: ReadContext, ...args: Args) => Promise<Result>;
export type Command<Args extends unknown[], Result> = (tx: Transaction, ...args: Args) => Promise<Result>;

/**
 * The only access to the database. Reads and writes share one queue, so a query never sees half of a command.
 * Inside a query or command, call other ones directly with the context: a nested `read` or `write` deadlocks.
 */
export interface Books {
  read<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<Result>;
  /** Runs `command` in one durable transaction, which any error rolls back. */
  write<Args extends unknown[], Result>(command: Command<Args, Result>, ...args: Args): Promise<Result>;
  /** Calls `listener` after each commit. */
  subscribe(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

export const BOOKS_FILE_NAME = 'books.db';

const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // On iOS a plain fsync does not flush the storage's own cache.
  'fullfsync = ON',
  'foreign_keys = ON',
  'cache_size = -16000',
  // Android has no temporary directory that SQLite can find by itself.
  'temp_store = MEMORY',
];

export async function openBooks(driver: SqlDriver, clock: Pick<Clock, 'getTime'>): Promise<Books> {
  for (const pragma of CONNECTION_PRAGMAS) await driver.query(`PRAGMA ${pragma}`);
  await migrateDatabase(driver);

  const db = createQueryBuilder(driver);
  const mutex = new Mutex();
  const listeners = new Set<() => void>();

  function createContext(): ReadContext {
    const now = clock.getTime();
    return { db, driver, now, today: getLocalDate(now) };
  }

  /** A listener's error must not reject `write`: the command has committed, and a retry would repeat it. */
  function notifyListeners(): void {
    for (const listener of listeners) {
      try {
        listener();
      } catch (error) {
        console.error(error);
      }
    }
  }

  return {
    read: (query, ...args) => mutex.runExclusive(() => query(createContext(), ...args)),
    async write(command, ...args) {
      const result = await mutex.runExclusive(() =>
        runInTransaction(driver, () => command({ ...createContext(), isTransaction: true }, ...args)),
      );
      notifyListeners();
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => driver.close()),
  };
}
