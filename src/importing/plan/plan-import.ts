import type { ReadContext } from '../../books/context';
import { getClosedDays } from '../../books/entries/guards';
import { IMPORT_TYPES } from '../../books/import-tables';
import { type Correction, getFingerprintDate } from '../../books/imports/import-content';
import type { PartyLink } from '../../books/imports/import-customers';
import { getImportedParties, type RecordTotals } from '../../books/imports/import-history';
import { type KnownCustomer, listKnownCustomers } from '../../books/imports/import-queries';
import type { DateRange, IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { calculateRecovery } from '../../domain/payment';
import { processInBatches, type ProgressListener, scaleProgress } from '../../lib/progress';
import type { Reading } from '../records/read-records';
import { getBalanceEffect, type ImportRecord } from '../records/record';
import type { Source } from '../records/source';
import { hasColumn } from '../table/layout';
import { convertToRowError, type RowError } from '../table/row-error';
import { createCustomerMatcher } from './customer-matcher';
import { createDuplicateFinder } from './duplicates';
import { compareWithHistory, getDateRange, type SheetContent } from './history';
import { planChangedRecord, planRemovedRecord } from './plan-correction';
import { type Outcome, type PlannedRecord, type Planner, planRecord } from './plan-record';
import { type Answers, createQuestionLog, type Question, type SheetRows } from './questions';
import { findRevisions } from './revisions';

export interface PlannedBalance {
  customer: KnownCustomer;
  /** After the import. Negative for an advance. */
  balance: Money;
  /** The balance at which the file says that the customer ends, if it says. */
  statedBalance: Money | null;
}

export type SheetError = RowError & SheetRows;

/** What an import would do. The preview shows it, and the commit works it out again and writes it. */
export interface ImportPlan {
  readings: readonly Reading[];
  accepted: PlannedRecord[];
  totals: RecordTotals;
  /** Of the accepted entries and expenses. */
  dateRange: DateRange;
  corrections: Correction[];
  newCustomers: KnownCustomer[];
  links: PartyLink[];
  /** Records that the books already have. */
  repeated: ImportRecord[];
  questions: Question[];
  /** In the order of sheets and rows. */
  errors: SheetError[];
  /** Of every customer whom the import affects, largest first. */
  balances: PlannedBalance[];
}

export interface PlanRequest {
  fileName: string;
  readings: readonly Reading[];
  answers: Answers;
  onProgress?: ProgressListener;
}

/** Customer lists come first, so that entries find their customers' terms, and bills before the payments for them. */
function sortSheets(sheets: SheetContent[]): SheetContent[] {
  const getRank = ({ source }: SheetContent): number =>
    IMPORT_TYPES.findIndex((type) => type === source.sheetType) +
    (source.sheetType === 'customers' && hasColumn(source, 'balance') ? 0.5 : 0);
  return [...sheets].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the opening balances that another sheet's earlier records make up, as on the second of daily tabs. */
function findCarriedOpenings(sheets: SheetContent[]): Set<ImportRecord> {
  const records = sheets.length > 1 ? sheets.flatMap((sheet) => sheet.records) : [];
  const firstDates = new Map<string, IsoDate>();
  for (const record of records) {
    if (record.kind === 'expense' || record.kind === 'customer') continue;
    if (record.date <= (firstDates.get(record.party.key) ?? record.date)) firstDates.set(record.party.key, record.date);
  }
  return new Set(
    records.filter((record) => record.kind === 'opening' && record.date !== firstDates.get(record.party.key)),
  );
}

/** Sums over the accepted records, kept as each is accepted. */
interface Tally {
  totals: RecordTotals;
  dates: Set<IsoDate>;
  /** By customer id, the change of the balance and the sum of the payments. */
  changes: Map<number, { effect: Money; paid: Money }>;
  customerIdsByParty: Map<string, number>;
}

function addToTally({ totals, dates, changes, customerIdsByParty }: Tally, { record, customer }: PlannedRecord): void {
  const total = (totals[record.kind] ??= { count: 0, amount: 0 });
  total.count++;
  total.amount += record.amount;
  dates.add(getFingerprintDate(record));
  if (!customer) return;

  let change = changes.get(customer.id);
  if (!change) {
    change = { effect: 0, paid: 0 };
    changes.set(customer.id, change);
  }
  change.effect += getBalanceEffect(record);
  if (record.kind === 'payment') change.paid += record.amount;
  customerIdsByParty.set(record.party.key, customer.id);
}

function listBalances(
  planner: Planner,
  { changes, customerIdsByParty }: Tally,
  readings: readonly Reading[],
): PlannedBalance[] {
  const getFirstDate = ({ records }: Reading): IsoDate => records[0]?.date ?? '';
  const inDateOrder = [...readings].sort((first, second) => getFirstDate(first).localeCompare(getFirstDate(second)));
  const statedBalances = new Map(
    inDateOrder.flatMap((reading) =>
      [...reading.statedBalances].map(([partyKey, stated]) => [customerIdsByParty.get(partyKey), stated] as const),
    ),
  );
  return [...new Set([...planner.correctionEffects.keys(), ...changes.keys()])]
    .flatMap((customerId) => {
      const customer = planner.findById(customerId);
      if (!customer) return [];
      const { effect = 0, paid = 0 } = changes.get(customerId) ?? {};
      const balance = customer.balance + effect + (planner.correctionEffects.get(customerId) ?? 0);
      const recovery = calculateRecovery(paid, balance + paid, customer.writtenOffAmount);
      return { customer, balance: balance + recovery, statedBalance: statedBalances.get(customerId) ?? null };
    })
    .sort((first, second) => second.balance - first.balance);
}

export async function planImport(context: ReadContext, request: PlanRequest): Promise<ImportPlan> {
  const { fileName, readings, answers, onProgress } = request;
  const { askQuestion, listQuestions } = createQuestionLog(answers);
  const history = await compareWithHistory(context, readings, askQuestion);
  const revisions = await findRevisions(context, history, fileName);
  const sources = readings.map(({ source }) => source);
  const planner: Planner = {
    ...createCustomerMatcher(await listKnownCustomers(context), await getImportedParties(context), {
      sources,
      askQuestion,
    }),
    ...(await createDuplicateFinder(context, history, revisions)),
    ...(await getClosedDays(context)),
    askQuestion,
    corrections: [],
    correctionEffects: new Map(),
  };

  const sheets = sortSheets(history.sheets);
  const carriedOpenings = findCarriedOpenings(sheets);
  const comparedRecords = revisions.changed.size > 0 ? sheets.flatMap(({ records }) => records) : [];
  const partyKeys = new Set(comparedRecords.flatMap((record) => (record.kind === 'expense' ? [] : record.party.key)));
  const accepted: PlannedRecord[] = [];
  const repeated: ImportRecord[] = [];
  const tally: Tally = { totals: {}, dates: new Set(), changes: new Map(), customerIdsByParty: new Map() };

  function getOutcome(record: ImportRecord, source: Source): Outcome {
    if (history.repeated.has(record)) return 'repeated';
    if (carriedOpenings.has(record)) return 'skipped';
    const departed = revisions.changed.get(record);
    return departed
      ? planChangedRecord(planner, record, source, departed, partyKeys)
      : planRecord(planner, record, source);
  }

  function appendRecord({ source, errors }: SheetContent, record: ImportRecord): void {
    try {
      const outcome = getOutcome(record, source);
      if (outcome === 'repeated') repeated.push(record);
      if (typeof outcome !== 'object') return;
      accepted.push(outcome);
      addToTally(tally, outcome);
    } catch (error) {
      const rowError = convertToRowError(error, record.rows[0], record.rows);
      if (errors.at(-1)?.rows !== record.rows) errors.push(rowError);
    }
  }

  for (const [index, sheet] of sheets.entries()) {
    // A changed name must be settled before a new row makes a customer of it.
    const isChanged = (record: ImportRecord): boolean => revisions.changed.has(record);
    const records =
      revisions.changed.size > 0
        ? [...sheet.records.filter(isChanged), ...sheet.records.filter((record) => !isChanged(record))]
        : sheet.records;
    const onSheetProgress = scaleProgress(onProgress, index / sheets.length, (index + 1) / sheets.length);
    await processInBatches(records, (batch) => batch.forEach((record) => appendRecord(sheet, record)), onSheetProgress);
    planner.finishList();
    planner.finishSheet();
  }
  for (const departed of revisions.removed) planRemovedRecord(planner, departed);

  return {
    readings,
    accepted,
    totals: tally.totals,
    dateRange: getDateRange(tally.dates),
    corrections: planner.corrections,
    newCustomers: planner.newCustomers,
    links: planner.listLinks(),
    repeated,
    questions: listQuestions(),
    errors: history.sheets.flatMap(({ source, errors }) =>
      errors.sort((first, second) => first.row.rowNumber - second.row.rowNumber).map((error) => ({ ...error, source })),
    ),
    balances: listBalances(planner, tally, readings),
  };
}

/** Counts the changes to entries and customers. Keeping an entry changes nothing. */
export function countCorrections({ corrections }: ImportPlan): number {
  return corrections.filter(({ action }) => action !== 'keep').length;
}

export function hasChanges(plan: ImportPlan): boolean {
  return plan.accepted.length + countCorrections(plan) > 0;
}
