export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  /** Runs exactly one statement and returns its rows. */
  query<Row = Record<string, SqlValue>>(statement: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Opens the database with this file name in the app's private directory, creating it if it is missing. */
export type OpenDatabase = (fileName: string) => Promise<SqlDriver>;
