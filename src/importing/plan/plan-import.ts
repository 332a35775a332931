import type { ReadContext } from '../../books/context';
import { getClosedDays } from '../../books/entries/guards';
import type { PartyLink } from '../../books/imports/import-customers';
import { getImportedParties } from '../../books/imports/import-history';
import { type KnownCustomer, listKnownCustomers } from '../../books/imports/import-queries';
import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { processInBatches, type ProgressListener } from '../../lib/progress';
import type { Reading } from '../records/read-records';
import type { ImportRecord } from '../records/record';
import { createMarkFinder } from '../table/row-checks';
import { convertToRowError, type RowError } from '../table/row-error';
import { createCustomerMatcher } from './customer-matcher';
import { createDuplicateFinder, getDateRange } from './duplicates';
import { type PlannedRecord, type Planner, planRecord } from './plan-record';
import { type Answers, createQuestionLog, type Question } from './questions';

/** What an import would do. The preview shows it, and the commit works it out again and writes it. */
export interface ImportPlan {
  reading: Reading;
  accepted: PlannedRecord[];
  /** The sum of the accepted amounts, apart from `advances`. */
  amount: Money;
  /** The sum of the accepted opening balances that are advances. */
  advances: Money;
  dateRange: DateRange;
  newCustomers: KnownCustomer[];
  links: PartyLink[];
  /** Records that the books already have. */
  repeated: ImportRecord[];
  questions: Question[];
  /** In row order. */
  errors: RowError[];
}

export async function planImport(
  context: ReadContext,
  reading: Reading,
  answers: Answers,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const { askQuestion, listQuestions } = createQuestionLog(answers);
  const matcher = createCustomerMatcher(
    await listKnownCustomers(context),
    await getImportedParties(context),
    askQuestion,
  );
  const planner: Planner = {
    ...matcher,
    ...(await createDuplicateFinder(context, reading)),
    askQuestion,
    findMark: createMarkFinder(reading.source),
    ...(await getClosedDays(context)),
  };

  const accepted: PlannedRecord[] = [];
  const repeated: ImportRecord[] = [];
  const errors = [...reading.errors];
  function appendRecord(record: ImportRecord): void {
    try {
      const outcome = planRecord(planner, record);
      if (outcome === 'repeated') repeated.push(record);
      else if (outcome !== 'skipped') accepted.push(outcome);
    } catch (error) {
      errors.push(convertToRowError(error, record.rows[0], record.rows));
    }
  }
  await processInBatches(reading.records, (records) => records.forEach(appendRecord), onProgress);

  return {
    reading,
    accepted,
    amount: sumBy(accepted, ({ record }) => Math.max(record.amount, 0)),
    advances: sumBy(accepted, ({ record }) => Math.max(-record.amount, 0)),
    dateRange: getDateRange(accepted.map(({ record }) => record.date)),
    newCustomers: matcher.newCustomers,
    links: matcher.links,
    repeated,
    questions: listQuestions(),
    errors: errors.sort((first, second) => first.row.rowNumber - second.row.rowNumber),
  };
}
