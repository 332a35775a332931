import type { Generated, Selectable } from 'kysely';
import type { Business, Logo } from '../domain/business';
import type { CrateCounts } from '../domain/crates';
import type { IsoDate, Timestamp } from '../domain/date';
import type { DayTotals } from '../domain/day-close';
import type { DisputeStatus, EntryColumns } from '../domain/entry';
import type { Language } from '../domain/languages';
import type { Channel } from '../domain/messages';
import type { Money } from '../domain/money';
import type { Thousandths, Unit } from '../domain/quantity';
import type { ImportTables } from './import-tables';
import type { MarketTables } from './market-tables';

interface CustomerTable {
  id: Generated<number>;
  /** Short, unique and changeable. Null only for the account of cash sales. */
  customerNumber: number | null;
  name: string;
  /** `normalizeName(name)`. */
  nameKey: string;
  /** E.164. */
  phone: string | null;
  area: string | null;
  address: string | null;
  taxNumber: string | null;
  creditDays: number;
  creditLimit: Money | null;
  notes: string | null;
  /** The date by which the customer has promised to pay. */
  promisedDate: IsoDate | null;
  /** What was due when the promise was made. */
  promisedAmount: Money | null;
  /** Only entries with a greater id count towards the promise. */
  promisedAfterEntryId: number | null;
  archivedAt: Timestamp | null;
  importId: number | null;
  createdAt: Timestamp;
  /** Negative for an advance. Maintained by `settleAccount`. */
  balance: Generated<Money>;
  /** The earliest due date among open debits. Maintained by `settleAccount`. */
  oldestDueDate: IsoDate | null;
  /** Returnable crates held, which corrections can make negative. Maintained by `addToCrateCount`. */
  crateCount: Generated<number>;
  /** Null follows the business. */
  language: Language | null;
  /** Null stands for WhatsApp. */
  channel: Channel | null;
}

/** A customer who was merged into `customerId`. `id` is the id that they had, which audit entries still hold. */
interface MergedCustomerTable {
  id: number;
  customerId: number;
  name: string;
  phone: string | null;
}

/** A fish in one unit or, with a null unit, a charge such as ice. */
interface ItemTable {
  id: Generated<number>;
  name: string;
  nameKey: string;
  unit: Unit | null;
  /** A hidden item is no longer offered. Its lines stay in bills and reports. */
  hiddenAt: Timestamp | null;
}

interface SaleLineTable {
  saleId: number;
  lineIndex: number;
  itemId: number;
  quantityThousandths: Thousandths | null;
  rate: Money | null;
  weighings: string | null;
  amount: Money;
}

/** It waits until it has a `saleId` or a `dropReason`. */
interface WaitingBillTable extends CrateCounts {
  id: Generated<number>;
  customerId: number;
  date: IsoDate;
  discount: Money;
  /** The money that was paid with it. */
  paymentId: number | null;
  saleId: number | null;
  dropReason: string | null;
  createdAt: Timestamp;
}

interface WaitingLineTable extends Omit<SaleLineTable, 'saleId' | 'amount'> {
  waitingBillId: number;
  /** Null while the line has no rate. */
  amount: Money | null;
}

/** In effect from `startDate` up to, but excluding, `endDate`. Only a bounce sets `endDate`. */
interface AllocationTable {
  id: Generated<number>;
  creditId: number;
  debitId: number;
  amount: Money;
  startDate: IsoDate;
  endDate: IsoDate | null;
}

interface DisputeTable {
  id: Generated<number>;
  entryId: number;
  reason: string;
  status: DisputeStatus;
  resolution: string | null;
  adjustmentId: number | null;
  openedOn: IsoDate;
  closedOn: IsoDate | null;
}

interface ExpenseTable {
  id: Generated<number>;
  date: IsoDate;
  category: string;
  amount: Money;
  paidBy: 'cash' | 'bank';
  roundId: number | null;
  note: string | null;
  voidReason: string | null;
  importId: number | null;
  createdAt: Timestamp;
}

interface DayCloseTable extends DayTotals {
  id: Generated<number>;
  date: IsoDate;
  openingCash: Money;
  bankedCash: Money;
  countedCash: Money;
  /** Counted minus expected: negative when cash is short. */
  difference: Money;
  /** The cash left in the drawer, which is the next close's default `openingCash`. */
  retainedCash: Money;
  /** The later date whose count also closed this day. `countedCash` is then the expected cash, carried forward. */
  countedOn: IsoDate | null;
  note: string | null;
  closedAt: Timestamp;
  reopenedAt: Timestamp | null;
  reopenReason: string | null;
}

export type AuditEntity =
  | 'business'
  | 'customer'
  | 'item'
  | 'sale'
  | 'waitingBill'
  | 'payment'
  | 'adjustment'
  | 'dispute'
  | 'expense'
  | 'crateMove'
  | 'collectionRound'
  | 'message'
  | 'dayClose'
  | 'import'
  | 'backup'
  | 'licence';

export type AuditAction =
  | 'create'
  | 'edit'
  | 'void'
  | 'drop'
  | 'delete'
  | 'archive'
  | 'unarchive'
  | 'merge'
  | 'hide'
  | 'unhide'
  | 'clear'
  | 'bounce'
  | 'revert'
  | 'reconcile'
  | 'unreconcile'
  | 'resolve'
  | 'settle'
  | 'close'
  | 'reopen'
  | 'import'
  | 'restore';

interface AuditTable {
  id: Generated<number>;
  at: Timestamp;
  entity: AuditEntity;
  entityId: number | null;
  action: AuditAction;
  /** JSON objects with only the fields that changed. */
  before: string | null;
  after: string | null;
  reason: string | null;
}

export type SequenceName = 'bill' | 'receipt';

export interface Tables extends ImportTables, MarketTables {
  /** `units` is a JSON array. */
  business: Omit<Business, 'units' | 'tracksCrates'> & { id: number; units: string; tracksCrates: number };
  logo: Logo & { id: number };
  licence: { id: number; fileBase64: string };
  sequence: { name: SequenceName; nextNumber: number };
  /** State of this phone. It is the only table that backups exclude. */
  deviceSetting: { key: string; value: string };
  customer: CustomerTable;
  mergedCustomer: MergedCustomerTable;
  entry: Omit<EntryColumns, 'id'> & { id: Generated<number> };
  item: ItemTable;
  saleLine: SaleLineTable;
  waitingBill: WaitingBillTable;
  waitingLine: WaitingLineTable;
  allocation: AllocationTable;
  dispute: DisputeTable;
  expense: ExpenseTable;
  dayClose: DayCloseTable;
  audit: AuditTable;
}

export type Customer = Selectable<CustomerTable>;
export type Item = Selectable<ItemTable>;
export type WaitingBillRow = Selectable<WaitingBillTable>;
export type Dispute = Selectable<DisputeTable>;
export type Expense = Selectable<ExpenseTable>;
export type DayClose = Selectable<DayCloseTable>;
export type AuditEntry = Selectable<AuditTable>;
