import { BLANK_CUSTOMER_FIELDS, type FillableField, type PartyLink } from '../../books/imports/import-customers';
import type { KnownCustomer } from '../../books/imports/import-queries';
import { type ClosedDays, requireOpenDate, requireTodayOrOpenDate } from '../../domain/closed-days';
import type { CustomerRecord, ExpenseRecord, ImportRecord, PaymentRecord, SaleRecord } from '../records/record';
import type { SheetRow } from '../sheet';
import { CellError } from '../table/row-error';
import type { CustomerMatcher } from './customer-matcher';
import type { DuplicateFinder } from './duplicates';
import type { AskQuestion } from './questions';

export interface Planner extends CustomerMatcher, DuplicateFinder, ClosedDays {
  askQuestion: AskQuestion;
  findMark: (row: SheetRow) => string | null;
}

export type PlannedRecord =
  | { record: CustomerRecord | SaleRecord | PaymentRecord; customer: KnownCustomer }
  | { record: ExpenseRecord; customer: null };

/** `skipped` is the result of a question, whether open or answered. */
type Outcome = PlannedRecord | 'repeated' | 'skipped';

function isSkippedAsDuplicate(
  planner: Planner,
  record: Exclude<ImportRecord, CustomerRecord>,
  customerId?: number,
): boolean {
  const existing = planner.claimSimilarRecord(record, customerId);
  return existing !== undefined && planner.askQuestion(record, { code: 'possibleDuplicate', existing }) === 'skip';
}

/** The sheet never overwrites a value. Credit days count as blank only if a sales or payments import defaulted them. */
function findFilledFields({ fields }: CustomerRecord, customer: KnownCustomer): PartyLink['filledFields'] {
  const hasDefaultTerms = customer.createdBy === 'sales' || customer.createdBy === 'payments';
  const names = (Object.keys(BLANK_CUSTOMER_FIELDS) as FillableField[])
    .filter((name) => customer[name] === BLANK_CUSTOMER_FIELDS[name] && fields[name] !== customer[name])
    .filter((name) => name !== 'creditDays' || hasDefaultTerms);
  return names.length === 0 ? null : Object.fromEntries(names.map((name) => [name, fields[name]]));
}

function planCustomer(planner: Planner, record: CustomerRecord): Outcome {
  const customer = planner.matchCustomer(record);
  if (!customer) return 'skipped';

  let amount = record.amount === customer.openingAmount ? 0 : record.amount;
  if (amount !== 0 && customer.openingAmount !== null) throw new CellError('openingBalanceExists', 'balance');
  if (amount !== 0) requireTodayOrOpenDate(planner, record.date);
  if (amount !== 0 && customer.firstEntryDate !== null && customer.firstEntryDate < record.date) {
    const answer = planner.askQuestion(record, { code: 'afterEntries', openingDate: record.date });
    if (answer === 'skip') return 'skipped';
    if (answer === 'omitBalance') amount = 0;
  }

  const filledFields = findFilledFields(record, customer);
  planner.acceptMatch(record, customer, filledFields);
  const isUnchanged = customer.id > 0 && amount === 0 && !filledFields;
  return isUnchanged ? 'repeated' : { record: { ...record, amount }, customer };
}

function resolveAmbiguity(planner: Planner, record: SaleRecord): SaleRecord | null {
  if (!record.ambiguity) return record;
  const answer = planner.askQuestion(record, record.ambiguity);
  if (answer === 'skip') return null;
  const bill = answer === 'alternative' ? record.ambiguity.alternative : record.bill;
  return { ...record, bill, amount: bill.total };
}

function planEntry(planner: Planner, statedRecord: SaleRecord | PaymentRecord): Outcome {
  const record = statedRecord.kind === 'sale' ? resolveAmbiguity(planner, statedRecord) : statedRecord;
  const customer = record && planner.matchCustomer(record);
  if (!record || !customer) return 'skipped';

  const { id, openingDate } = customer;
  if (openingDate !== null && record.date < openingDate) {
    const answer = planner.askQuestion(record, { code: 'beforeOpening', openingDate }, `customer ${id}`);
    if (answer === 'skip') return 'skipped';
  }
  if (isSkippedAsDuplicate(planner, record, id)) return 'skipped';
  planner.acceptMatch(record, customer);
  return { record, customer };
}

/** Compares one record with the books. Throws `RuleError` or `CellError` if it cannot be imported. */
export function planRecord(planner: Planner, record: ImportRecord): Outcome {
  if (planner.repeatedRecords.has(record)) return 'repeated';
  if (record.kind !== 'customer') requireOpenDate(planner, record.date);

  const mark = record.rows.map(planner.findMark).find((word) => word !== null);
  if (mark !== undefined && planner.askQuestion(record, { code: 'marked', mark }) === 'skip') return 'skipped';

  if (record.kind === 'customer') return planCustomer(planner, record);
  if (record.kind !== 'expense') return planEntry(planner, record);
  return isSkippedAsDuplicate(planner, record) ? 'skipped' : { record, customer: null };
}
