import type { Timestamp } from '../../domain/date';
import type { SqlDriver } from '../../ports/sql';
import type { BooksSummary } from './books-summary';

export interface TableSchema {
  table: string;
  columns: string[];
}

/** Consecutive rows of one table. */
export interface TablePage extends TableSchema {
  /** A JSON array of rows, each an array in the order of `columns`. Only SQLite parses it, off the JavaScript thread. */
  rowsJson: string;
}

/** Lists the tables that a backup holds. `sqlite_sequence` is last because inserts into other tables change it. */
export async function listBusinessTables(driver: SqlDriver): Promise<TableSchema[]> {
  const rows = await driver.query<{ name: string; columnsJson: string }>(`
    SELECT name, (SELECT json_group_array(info.name ORDER BY cid) FROM pragma_table_info(object.name) info) AS columnsJson
    FROM main.sqlite_schema object
    WHERE type = 'table' AND name <> 'deviceSetting' AND name NOT GLOB 'sqlite_stat*'
    ORDER BY name = 'sqlite_sequence', name`);
  return rows.map(({ name, columnsJson }) => ({ table: name, columns: JSON.parse(columnsJson) as string[] }));
}

/** The business tables at one moment. The pages of a table are consecutive, and an empty table has one empty page. */
export interface BooksDump {
  createdAt: Timestamp;
  schemaVersion: number;
  summary: BooksSummary;
  pageCount: number;
  readPage(pageIndex: number): Promise<TablePage>;
}
