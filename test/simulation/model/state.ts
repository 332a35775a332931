// The model restates the money rules over plain arrays. It imports only types from src/, and stores no derived
// figure, so that it cannot share a defect with the books.
import type { CollectionRound, CrateMove } from '../../../src/books/market-tables';
import type { WaitingBillRequest } from '../../../src/books/sales/waiting-commands';
import type { Customer, DayClose, Dispute, Expense, WaitingBillRow } from '../../../src/books/tables';
import type { EntryColumns } from '../../../src/domain/entry';
import type { Violation } from '../../../src/domain/violation';

const EMPTY_ENTRY = {
  dueDate: null,
  number: null,
  parentId: null,
  voidReason: null,
  subtotal: null,
  discount: null,
  roundOff: null,
  roundingStep: null,
  takenOn: null,
  paidWithSaleId: null,
  method: null,
  place: null,
  chequeDate: null,
  chequeStatus: null,
  presentedFromId: null,
  confirmedOn: null,
  returnedThousandths: null,
  cratesOut: null,
  cratesBack: null,
  roundId: null,
};

type RequiredEntryFields = Pick<EntryColumns, 'customerId' | 'kind' | 'date' | 'amount'>;

export interface ModelEntry extends RequiredEntryFields, Pick<EntryColumns, 'id' | keyof typeof EMPTY_ENTRY> {
  creditDays?: number;
  /** A sale's first line, which is the one that simulated returns refer to. */
  firstLine?: { quantityThousandths: number; rate: number };
}

export const ENTRY_COLUMNS = ['id', 'customerId', 'kind', 'date', 'amount', ...Object.keys(EMPTY_ENTRY)];

export interface Allocation {
  creditId: number;
  debitId: number;
  amount: number;
  /** Set by a bounce. Reverting the bounce restores the allocation if its debit is still open. */
  isEnded?: boolean;
}

export type ModelWaitingBill = Omit<WaitingBillRow, 'createdAt'> & Pick<WaitingBillRequest, 'lines'>;

export interface ModelRound extends Pick<CollectionRound, 'id' | 'date' | 'handedCash' | 'dropReason'> {
  /** In stop order. */
  customerIds: number[];
  expenseIds: number[];
}

export interface Model {
  today: string;
  rounding: number;
  currencyDecimals: number;
  nextNumbers: { bill: number; receipt: number };
  lastCustomerId: number;
  customers: (Pick<Customer, 'id' | 'creditDays'> & { isArchived: boolean })[];
  entries: ModelEntry[];
  allocations: Allocation[];
  waitingBills: ModelWaitingBill[];
  crateMoves: Omit<CrateMove, 'createdAt'>[];
  rounds: ModelRound[];
  openedMessages: { customerId: number; date: string }[];
  disputes: Pick<Dispute, 'id' | 'entryId' | 'status' | 'openedOn' | 'closedOn'>[];
  expenses: Pick<Expense, 'id' | 'date' | 'amount' | 'paidBy' | 'voidReason'>[];
  closes: (Pick<DayClose, 'date' | 'difference' | 'reopenReason'> & { countDate?: string })[];
  /** Every rule that the current command breaks. The books must refuse it with one of these. */
  violations: Violation['code'][];
}

export function createModel(today: string): Model {
  const settings = { today, rounding: 0, currencyDecimals: 2, nextNumbers: { bill: 1, receipt: 1 }, lastCustomerId: 0 };
  return {
    ...settings,
    customers: [],
    entries: [],
    allocations: [],
    waitingBills: [],
    crateMoves: [],
    rounds: [],
    openedMessages: [],
    disputes: [],
    expenses: [],
    closes: [],
    violations: [],
  };
}

function copyRows<Row>(rows: Row[]): Row[] {
  return rows.map((row) => ({ ...row }));
}

export function copyModel(model: Model): Model {
  return {
    ...model,
    nextNumbers: { ...model.nextNumbers },
    customers: copyRows(model.customers),
    entries: copyRows(model.entries),
    allocations: copyRows(model.allocations),
    waitingBills: copyRows(model.waitingBills),
    crateMoves: copyRows(model.crateMoves),
    rounds: copyRows(model.rounds),
    openedMessages: copyRows(model.openedMessages),
    disputes: copyRows(model.disputes),
    expenses: copyRows(model.expenses),
    closes: copyRows(model.closes),
    violations: [],
  };
}

export function addViolationIf(model: Model, isViolated: boolean, code: Violation['code']): void {
  if (isViolated) model.violations.push(code);
}

export function getRow<Row extends { id: number }>(rows: Row[], id: number): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Error(`The model has no row with id ${id}`);
  return row;
}

export function addEntry(model: Model, fields: RequiredEntryFields & Partial<ModelEntry>): ModelEntry {
  const dueDate = fields.amount > 0 ? (fields.dueDate ?? fields.date) : null;
  const entry = { ...EMPTY_ENTRY, ...fields, id: model.entries.length + 1, dueDate };
  model.entries.push(entry);
  return entry;
}

/** Returns the non-void entries that satisfy `predicate`, in order of entry. */
export function listEntries(model: Model, predicate: (entry: ModelEntry) => boolean): ModelEntry[] {
  return model.entries.filter((entry) => entry.voidReason === null && predicate(entry));
}

export function listChildren(model: Model, parent: ModelEntry): ModelEntry[] {
  return listEntries(model, (entry) => entry.parentId === parent.id);
}

export function sumAmounts(rows: readonly { amount: number }[]): number {
  return rows.reduce((total, row) => total + row.amount, 0);
}

export function shiftDate(date: string, dayCount: number): string {
  const shifted = new Date(date);
  shifted.setUTCDate(shifted.getUTCDate() + dayCount);
  return shifted.toISOString().slice(0, 10);
}
