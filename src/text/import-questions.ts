import type { KnownCustomer } from '../books/imports/import-queries';
import type { Currency } from '../domain/currency';
import { formatPhoneNumber } from '../domain/phone-number';
import type { Answer, Question } from '../importing/plan/questions';
import type { ImportRecord } from '../importing/records/record';
import type { SheetRow } from '../importing/sheet';
import { getEntryTitle } from './entries';
import { formatDate } from './format-date';
import { formatMoney } from './format-money';
import { joinDetails } from './format-text';
import type { RowMessage } from './import-problems';

const MAX_LISTED_ROW_COUNT = 5;

/** "Row 4", "Rows 4, 5" or "Rows 4, 5, 6, 7, 8 and 12 more" */
export function describeRows(rows: readonly SheetRow[]): string {
  const listed = rows.slice(0, MAX_LISTED_ROW_COUNT).map((row) => row.rowNumber);
  const more = rows.length > listed.length ? ` and ${rows.length - listed.length} more` : '';
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${listed.join(', ')}${more}`;
}

export function getRecordName(record: ImportRecord): string {
  if (record.kind === 'expense') return record.fields.category;
  return record.party.name === '' ? formatPhoneNumber(record.party.phone ?? '') : record.party.name;
}

/** "Rows 3, 4 · 5 Mar 2026 · Bill 101" */
export function describeRecord(record: ImportRecord): string {
  return joinDetails(
    describeRows(record.rows),
    record.kind === 'customer' ? formatPhoneNumber(record.party.phone ?? '') : formatDate(record.date),
    record.kind === 'sale' && record.billNumber !== null && `Bill ${record.billNumber}`,
    record.kind === 'payment' && getEntryTitle({ kind: 'payment', number: null, ...record.fields }),
  );
}

function describeCustomer({
  name,
  phone,
  area,
}: Pick<KnownCustomer, 'name' | 'phone'> & { area?: string | null }): string {
  const details = joinDetails(area, phone !== null && formatPhoneNumber(phone));
  return details === '' ? name : `${name} (${details})`;
}

function getQuestionMessage({ detail, records: [record] }: Question, currency: Currency): string {
  const amount = formatMoney(Math.abs(record.amount), currency);
  switch (detail.code) {
    case 'marked':
      return `The sheet marks this as “${detail.mark}”. Import it anyway?`;
    case 'amountMismatch':
      return `The sheet says ${amount}, but the lines come to ${formatMoney(detail.alternative.total, currency)}. Which is right?`;
    case 'repeatedAmount':
      return 'Every line of this bill shows the same amount. Is it for the whole bill, or for each line?';
    case 'repeatedDiscount':
      return 'Every line of this bill shows the same discount. Is it for the whole bill, or for each line?';
    case 'sameName':
      return `This name is also used by ${detail.candidates.map(describeCustomer).join(' and ')}. Who is ${describeCustomer(detail.party)}?`;
    case 'samePhone':
      return `This phone number is also under the name ${detail.candidates[0]?.name}. Who is ${describeCustomer(detail.party)}?`;
    case 'similarName':
      return `This new name looks like ${detail.candidates.map(describeCustomer).join(' or ')}.`;
    case 'beforeOpening':
      return `Dated before the opening balance of ${formatDate(detail.openingDate)}, so probably counted in it already. Import anyway?`;
    case 'afterEntries':
      return `The books have entries from before ${formatDate(detail.openingDate)}, which this balance of ${amount} probably counts again. Import it anyway?`;
    case 'possibleDuplicate': {
      const { number = null, amount: existingAmount, date } = detail.existing;
      const existing = `${formatMoney(existingAmount, currency)} on ${formatDate(date)}${number === null ? '' : ` (no. ${number})`}`;
      return `This row of ${amount} looks like the entry of ${existing} that is already in the books. Import it anyway?`;
    }
  }
}

export function describeQuestion(question: Question, currency: Currency): RowMessage {
  const rows = describeRows(question.records.flatMap((record) => record.rows));
  return { title: `${rows}, ${getRecordName(question.records[0])}`, message: getQuestionMessage(question, currency) };
}

const ANSWER_LABELS = {
  skip: 'Leave out',
  import: 'Import anyway',
  omitBalance: 'Leave out the balance',
  newCustomer: 'A new customer',
};
const MISMATCH_LABELS = { import: 'The sheet', alternative: 'The lines' };
const REPETITION_LABELS = { import: 'Whole bill', alternative: 'Each line' };

export function describeAnswer({ detail, records: [record] }: Question, answer: Answer, currency: Currency): string {
  if (typeof answer === 'number') {
    const customer = 'candidates' in detail ? detail.candidates.find(({ id }) => id === answer) : undefined;
    return customer ? describeCustomer(customer) : '';
  }
  if ('alternative' in detail && (answer === 'import' || answer === 'alternative')) {
    const label = (detail.code === 'amountMismatch' ? MISMATCH_LABELS : REPETITION_LABELS)[answer];
    return `${label}: total ${formatMoney(answer === 'import' ? record.amount : detail.alternative.total, currency)}`;
  }
  return answer === 'alternative' ? '' : ANSWER_LABELS[answer];
}
