// Compares one record that is new to the books with what they hold.

import type { Correction, OpeningBalanceValues } from '../../books/imports/import-content';
import { BLANK_CUSTOMER_FIELDS, type FillableField, type PartyLink } from '../../books/imports/import-customers';
import type { KnownCustomer } from '../../books/imports/import-queries';
import { type ClosedDays, requireOpenDate, requireTodayOrOpenDate } from '../../domain/closed-days';
import type { Money } from '../../domain/money';
import type {
  CustomerRecord,
  ExpenseRecord,
  ImportRecord,
  OpeningRecord,
  PartyRecord,
  PaymentRecord,
  SaleRecord,
} from '../records/record';
import type { Source } from '../records/source';
import type { CustomerMatcher } from './customer-matcher';
import type { DatedRecord, DuplicateFinder } from './duplicates';
import { type AskQuestion, getRowSubject, type QuestionDetail, type SheetRows } from './questions';

export interface Planner extends CustomerMatcher, DuplicateFinder, ClosedDays {
  askQuestion: AskQuestion;
  corrections: Correction[];
  /** By customer id, how much the corrections add to each balance. */
  correctionEffects: Map<number, Money>;
}

export type PlannedRecord =
  { record: PartyRecord; customer: KnownCustomer } | { record: ExpenseRecord; customer: null };

/** `skipped` is the result of a question, whether open or answered. `corrected` has added to `Planner.corrections`. */
export type Outcome = PlannedRecord | 'repeated' | 'skipped' | 'corrected';

export function addCorrectionEffect(
  { correctionEffects }: Planner,
  customerId: number | undefined,
  amount: Money,
): void {
  if (customerId !== undefined) correctionEffects.set(customerId, (correctionEffects.get(customerId) ?? 0) + amount);
}

/** Changes the amount of the opening balance that the customer has in the books. 0 voids it. */
export function correctOpening(planner: Planner, customer: KnownCustomer, amount: Money): void {
  const { id: customerId, openingId: entryId, openingAmount } = customer;
  if (entryId === null) return;
  planner.corrections.push({ action: 'setOpening', customerId, entryId, amount });
  addCorrectionEffect(planner, customerId, amount - (openingAmount ?? 0));
  // One import corrects it once.
  Object.assign(customer, { openingId: null, openingAmount: amount });
}

/** Asks what to do about a balance other than the one that the customer has. */
function settleOtherOpening(
  planner: Planner,
  group: SheetRows | null,
  customer: KnownCustomer,
  amount: Money,
): Outcome {
  const detail = { code: 'otherOpening', amount, existingAmount: customer.openingAmount ?? 0 } as const;
  const answer = planner.askQuestion(group, detail, `customer ${customer.id}`);
  if (answer !== 'replace') return answer === 'skip' ? 'skipped' : 'repeated';
  correctOpening(planner, customer, amount);
  return 'corrected';
}

/** The sheet never overwrites a value. Credit days count as blank only if a sales or payments import defaulted them. */
function findFilledFields({ fields }: CustomerRecord, customer: KnownCustomer): PartyLink['filledFields'] {
  const hasDefaultTerms = customer.createdBy === 'sales' || customer.createdBy === 'payments';
  const names = (Object.keys(BLANK_CUSTOMER_FIELDS) as FillableField[])
    .filter((name) => customer[name] === BLANK_CUSTOMER_FIELDS[name] && fields[name] !== customer[name])
    .filter((name) => name !== 'creditDays' || hasDefaultTerms);
  return names.length === 0 ? null : Object.fromEntries(names.map((name) => [name, fields[name]]));
}

/** Later records of the file are checked against it as against one in the books. */
function noteOpening(customer: KnownCustomer, { date, amount }: OpeningBalanceValues): void {
  if (amount !== 0) Object.assign(customer, { openingDate: date, openingAmount: amount });
}

/** `isAmountChanged`: an earlier version of the list gave this customer another balance, so that even 0 is news. */
export function planCustomer(
  planner: Planner,
  record: CustomerRecord,
  source: Source,
  isAmountChanged = false,
): Outcome {
  const group = { source, rows: record.rows };
  const customer = planner.matchCustomer(record, source);
  if (!customer) return 'skipped';

  let amount = record.amount;
  let balanceOutcome: Outcome = 'repeated';
  if (customer.openingAmount !== null) {
    const differs = amount !== customer.openingAmount && (amount !== 0 || isAmountChanged);
    if (differs) balanceOutcome = settleOtherOpening(planner, group, customer, amount);
    amount = 0;
  } else if (amount !== 0 && customer.firstEntryDate !== null && customer.firstEntryDate < record.date) {
    const answer = planner.askQuestion(group, { code: 'afterEntries', openingDate: record.date, amount });
    if (answer === 'skip') balanceOutcome = 'skipped';
    if (answer === 'omitBalance') amount = 0;
  }
  if (balanceOutcome === 'skipped') return 'skipped';
  if (amount !== 0) requireTodayOrOpenDate(planner, record.date);

  const isKnown = planner.findById(customer.id) !== undefined;
  const filledFields = findFilledFields(record, customer);
  planner.acceptMatch(record, customer, filledFields);
  noteOpening(customer, { ...record, amount });
  return isKnown && amount === 0 && !filledFields ? balanceOutcome : { record: { ...record, amount }, customer };
}

/** A balance brought forward opens an account that has no earlier history. Otherwise that history already makes it up. */
function planOpening(planner: Planner, record: OpeningRecord, source: Source): Outcome {
  const customer = planner.matchCustomer(record, source);
  if (!customer) return 'skipped';
  const { openingId, openingDate, openingAmount, firstEntryDate } = customer;
  if (openingId !== null && openingDate === record.date && openingAmount !== record.amount) {
    return settleOtherOpening(planner, { source, rows: record.rows }, customer, record.amount);
  }
  if (openingDate !== null || (firstEntryDate !== null && firstEntryDate < record.date)) return 'repeated';

  requireTodayOrOpenDate(planner, record.date);
  planner.acceptMatch(record, customer);
  noteOpening(customer, record);
  return { record, customer };
}

function isSkippedAsDuplicate(planner: Planner, record: DatedRecord, source: Source, customerId?: number): boolean {
  const existing = planner.claimSimilarRecord(record, customerId);
  if (!existing) return false;
  const group = { source, rows: record.rows };
  const detail = {
    code: 'possibleDuplicate',
    amount: record.amount,
    existing,
    isInFile: existing.isInFile === true,
  } as const;
  return planner.askQuestion(group, detail, `${getRowSubject(group)} ${record.kind} ${record.fingerprint}`) === 'skip';
}

function planEntry(planner: Planner, record: SaleRecord | PaymentRecord, source: Source): Outcome {
  const customer = planner.matchCustomer(record, source);
  if (!customer) return 'skipped';
  const { id, openingDate } = customer;
  const isSkipped = (detail: QuestionDetail, subject: string): boolean =>
    planner.askQuestion({ source, rows: record.rows }, detail, subject) === 'skip';

  if (openingDate !== null && record.date < openingDate) {
    if (isSkipped({ code: 'beforeOpening', openingDate, amount: record.amount }, `customer ${id}`)) return 'skipped';
  }
  if (record.kind === 'payment' && planner.overlapsOtherPayments(record, id)) {
    if (isSkipped({ code: 'paymentsOverlap' }, source.sheet.name)) return 'skipped';
  }
  if (isSkippedAsDuplicate(planner, record, source, id)) return 'skipped';
  planner.acceptMatch(record, customer);
  planner.addAccepted(record, id);
  return { record, customer };
}

/** Throws `RuleError` or `CellError` if the record cannot be imported. */
export function planRecord(planner: Planner, record: ImportRecord, source: Source): Outcome {
  if (record.kind === 'customer') return planCustomer(planner, record, source);
  if (record.kind === 'opening') return planOpening(planner, record, source);
  requireOpenDate(planner, record.date);
  if (record.kind !== 'expense') return planEntry(planner, record, source);
  if (isSkippedAsDuplicate(planner, record, source)) return 'skipped';
  planner.addAccepted(record);
  return { record, customer: null };
}
