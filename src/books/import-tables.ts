import type { Generated, Selectable } from 'kysely';
import type { IsoDate, Timestamp } from '../domain/date';
import type { Money } from '../domain/money';

export const IMPORT_TYPES = ['customers', 'sales', 'payments', 'expenses'] as const;
export type ImportType = (typeof IMPORT_TYPES)[number];

/** An `opening` is a balance from a sheet of entries, and a `customer` a row of a customer list with any balance. */
export const RECORD_KINDS = ['customer', 'opening', 'sale', 'payment', 'expense'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** One file, with all of its sheets. */
interface ImportBatchTable {
  id: Generated<number>;
  fileName: string;
  /** The first type that the file holds, in the order of `IMPORT_TYPES`. */
  sheetType: ImportType;
  recordCount: number;
  /** The sum of the records of `sheetType`. */
  amount: Money;
  /** A JSON object of record counts by `RecordKind`. */
  recordCounts: string;
  importedAt: Timestamp;
  undoneAt: Timestamp | null;
}

/** The records of one date as first read. One row a day, not one a record, keeps imports and backups small. */
interface ImportedDayTable {
  importId: number;
  kind: RecordKind;
  /** '' for customers and opening balances. */
  date: IsoDate;
  /** A JSON array of [fingerprint, entry or expense id], with `true` third if the owner kept a row that left the file. */
  records: string;
}

/** The customer that a sheet's name and phone stood for. It still holds after the customer is renamed. */
interface ImportedPartyTable {
  importId: number;
  partyKey: string;
  customerId: number;
  /** A JSON object of the blank fields of an existing customer that the import filled in. */
  filledFields: string | null;
}

/** A change that a later version of a file made to what was already in the books, kept for its undo. */
interface ImportCorrectionTable {
  id: Generated<number>;
  importId: number;
  /** The customer before the change. */
  customerId: number | null;
  /** JSON. */
  details: string;
}

/** The owner's choices for sheets of one type with the same headers. */
export interface ColumnMappingTable {
  sheetType: string;
  headerKey: string;
  /** JSON. */
  choices: string;
}

export interface ImportTables {
  columnMapping: ColumnMappingTable;
  importCorrection: ImportCorrectionTable;
  importBatch: ImportBatchTable;
  importedDay: ImportedDayTable;
  importedParty: ImportedPartyTable;
}

export type ImportBatch = Selectable<ImportBatchTable>;
