import type { DatabaseConnection, Driver, Kysely as KyselyInstance } from 'kysely';
import type { SqlDriver, SqlValue } from '../../ports/sql';
import type { Tables } from '../tables';
import { loadKysely } from './kysely';

function throwUnsupported(): never {
  throw new Error('Kysely streams and transactions are not supported: use Books.write');
}

/** The driver reports rows only, so `insertId` and `numUpdatedRows` are unavailable: use `returning`. */
export function createQueryBuilder(sqlDriver: SqlDriver): KyselyInstance<Tables> {
  const { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } = loadKysely();
  const connection: DatabaseConnection = {
    executeQuery: async (query) => ({ rows: await sqlDriver.query(query.sql, query.parameters as SqlValue[]) }),
    streamQuery: throwUnsupported,
  };
  const driver: Driver = {
    init: async () => {},
    destroy: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: throwUnsupported,
    commitTransaction: throwUnsupported,
    rollbackTransaction: throwUnsupported,
  };
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driver,
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
