import type { Generated, Selectable } from 'kysely';
import type { IsoDate, Timestamp } from '../domain/date';
import type { Money } from '../domain/money';

export const IMPORT_TYPES = ['customers', 'sales', 'payments', 'expenses'] as const;
export type ImportType = (typeof IMPORT_TYPES)[number];

interface ImportBatchTable {
  id: Generated<number>;
  fileName: string;
  sheetType: ImportType;
  recordCount: number;
  amount: Money;
  importedAt: Timestamp;
  undoneAt: Timestamp | null;
}

/** The records of one date as first read. One row a day, not one a record, keeps imports and backups small. */
interface ImportedDayTable {
  importId: number;
  /** '' for customers. */
  date: IsoDate;
  /** A JSON array of [fingerprint, entry or expense id]. */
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

export interface ImportTables {
  importBatch: ImportBatchTable;
  importedDay: ImportedDayTable;
  importedParty: ImportedPartyTable;
  /** The date of the statement line that confirmed a payment. */
  bankMatch: { paymentId: number; creditDate: IsoDate };
}

export type ImportBatch = Selectable<ImportBatchTable>;
