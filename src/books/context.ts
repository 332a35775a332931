import type { Kysely } from 'kysely';
import type { IsoDate, Timestamp } from '../domain/date';
import type { SqlDriver } from '../ports/sql';
import type { Tables } from './tables';

/** Exclusive use of the connection, with the clock read once. Only `src/books` may use `driver` and `db`. */
export interface ReadContext {
  driver: SqlDriver;
  now: Timestamp;
  today: IsoDate;
}

export interface Transaction extends ReadContext {
  readonly db: Kysely<Tables>;
  /** The accounts that the transaction has changed, by customer id. Unsettled ones are settled before it commits. */
  changedAccounts: Map<number, 'unsettled' | 'settled'>;
}

/** A writable connection with no open transaction, as ATTACH, VACUUM and some pragmas require. */
export interface MaintenanceContext extends ReadContext {
  isMaintenance: true;
}

export type Query<Args extends unknown[], Result> = (context: ReadContext, ...args: Args) => Promise<Result>;
export type Command<Args extends unknown[], Result> = (tx: Transaction, ...args: Args) => Promise<Result>;
export type MaintenanceTask<Args extends unknown[], Result> = (
  context: MaintenanceContext,
  ...args: Args
) => Promise<Result>;

export function markAccountsChanged(tx: Transaction, rows: readonly { customerId: number }[]): void {
  for (const { customerId } of rows) tx.changedAccounts.set(customerId, 'unsettled');
}
