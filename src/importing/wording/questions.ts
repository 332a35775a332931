import type { KnownCustomer } from '../../books/imports/import-queries';
import type { Currency } from '../../domain/currency';
import type { Money } from '../../domain/money';
import { formatPhoneNumber } from '../../domain/phone-number';
import { getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { formatBalance, formatMoney } from '../../text/format-money';
import { joinDetails, joinList } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { cleanText } from '../cells/text';
import type { Field } from '../headers/headers';
import type { ImportPlan } from '../plan/plan-import';
import type { Answer, Question, QuestionDetail, QuotedRecord, SheetRows } from '../plan/questions';
import type { Doubt } from '../records/doubts';
import type { ImportRecord } from '../records/record';
import type { Source } from '../records/source';
import { getInheritedCell } from '../table/layout';
import { shortenText } from './columns';
import { describeRows, getFieldColumnName, type RowMessage } from './problems';

export function getRecordName(t: Translator, record: ImportRecord): string {
  if (record.kind === 'expense') return formatLabel(t, record.fields.category);
  return record.party.name === '' ? formatPhoneNumber(record.party.phone ?? '') : record.party.name;
}

/** "Rows 3, 4 · 5 Mar 2026 · Bill 101" */
export function describeRecord(t: Translator, record: ImportRecord): string {
  return joinDetails(
    describeRows(t, record.rows),
    record.kind === 'customer' ? formatPhoneNumber(record.party.phone ?? '') : formatDate(t, record.date),
    record.kind === 'opening' && t('importFieldVariants.openingBalance'),
    record.kind === 'sale' && record.billNumber !== null && t('entryTitles.bill', { number: record.billNumber }),
    record.kind === 'payment' && getEntryTitle(t, { kind: 'payment', number: null, ...record.fields }),
  );
}

/** In a file of several sheets, says which one `text` is about. */
export function addSheetName(t: Translator, plan: ImportPlan, { sheet }: Source, text: string): string {
  return plan.readings.length > 1 ? t('importRows.inSheet', { sheet: sheet.name, text }) : text;
}

function getPlanCurrency({ readings: [reading] }: ImportPlan): Currency {
  if (!reading) throw new Error('The plan has no reading');
  return reading.source.currency;
}

function describeCustomer(customer: Pick<KnownCustomer, 'name' | 'phone'> & Partial<KnownCustomer>): string {
  const { id = 0, name, customerNumber, area, phone } = customer;
  const details = joinDetails(id > 0 && `#${customerNumber}`, area, phone !== null && formatPhoneNumber(phone));
  return details === '' ? name : `${name} (${details})`;
}

const MAX_QUOTED_LENGTH = 40;

function describeDoubt(t: Translator, doubt: Doubt, source: Source | undefined, currency: Currency): string {
  const getColumn = (field: Field): string => (source ? getFieldColumnName(t, source, field) : '');
  switch (doubt.code) {
    case 'marked':
    case 'unknownStatus':
    case 'entryKind':
      return t(`importQuestions.${doubt.code}`, { text: shortenText(doubt.text, MAX_QUOTED_LENGTH) });
    case 'assumedCustomer':
    case 'possibleHeading':
    case 'possibleTotal':
      return t(`importQuestions.${doubt.code}`, { name: doubt.name });
    case 'assumedYear':
      return t('importQuestions.assumedYear', { example: doubt.example, date: formatDate(t, doubt.date) });
    case 'blankCell':
      return t('importQuestions.blankCell', { column: getColumn(doubt.field) });
    case 'figureMismatch': {
      const format = (value: number): string =>
        doubt.field === 'quantity' ? String(value / 1000) : formatBalance(t, value, currency);
      return t('importQuestions.figureMismatch', {
        column: getColumn(doubt.field),
        stated: format(doubt.stated),
        calculated: format(doubt.calculated),
      });
    }
    case 'amountMismatch':
      return t('importQuestions.amountMismatch', {
        amount: formatMoney(doubt.total, currency),
        total: formatMoney(doubt.alternativeTotal, currency),
      });
    case 'paymentDiscount':
      return t('importQuestions.paymentDiscount', { amount: formatMoney(doubt.amount, currency) });
    default:
      return t(`importQuestions.${doubt.code}`);
  }
}

function getQuestionMessage(t: Translator, { detail, groups }: Question, currency: Currency): string {
  const formatAmount = (amount: Money): string => formatBalance(t, amount, currency);
  const quoteRecord = ({ name, date, amount }: QuotedRecord): string =>
    t('importRows.quotedRecord', {
      name: name === null ? t('sale.cashSale') : formatLabel(t, name),
      date: formatDate(t, date),
      amount: formatAmount(amount),
    });
  switch (detail.code) {
    case 'sameName':
      return t('importQuestions.sameName', {
        others: joinList(t, detail.candidates.map(describeCustomer), 'and'),
        customer: describeCustomer(detail.party),
      });
    case 'samePhone':
      return t('importQuestions.samePhone', {
        name: detail.candidates[0]?.name ?? '',
        customer: describeCustomer(detail.party),
      });
    case 'similarName':
      return t('importQuestions.similarName', { others: joinList(t, detail.candidates.map(describeCustomer), 'or') });
    case 'beforeOpening':
      return t('importQuestions.beforeOpening', { date: formatDate(t, detail.openingDate) });
    case 'afterEntries':
      return t('importQuestions.afterEntries', {
        date: formatDate(t, detail.openingDate),
        amount: formatAmount(detail.amount),
      });
    case 'otherOpening':
      return t('importQuestions.otherOpening', {
        amount: formatAmount(detail.amount),
        existingAmount: formatAmount(detail.existingAmount),
      });
    case 'possibleDuplicate': {
      const { number = null, amount: existingAmount, date } = detail.existing;
      const values = {
        amount: formatAmount(detail.amount),
        existingAmount: formatAmount(existingAmount),
        date: formatDate(t, date),
      };
      if (detail.isInFile) return t('importQuestions.duplicateInFile', values);
      return number === null
        ? t('importQuestions.possibleDuplicate', values)
        : t('importQuestions.possibleNumberedDuplicate', { ...values, number });
    }
    case 'paymentsOverlap':
      return t('importQuestions.paymentsOverlap');
    case 'changed': {
      const [earlier, later] = [quoteRecord(detail.earlier), quoteRecord(detail.later)];
      return earlier === later
        ? t('importQuestions.detailsChanged', { earlier })
        : t('importQuestions.changed', { earlier, later });
    }
    case 'renamed':
      return t('importQuestions.renamed', { earlierName: detail.earlierName, laterName: detail.laterName });
    case 'removed':
      return t('importQuestions.removed', { earlier: quoteRecord(detail.earlier) });
    default:
      return describeDoubt(t, detail, groups[0]?.source, currency);
  }
}

/** "Rows 3, 4, Ravi". The name is left out if the rows have several. */
function getQuestionTitle(t: Translator, plan: ImportPlan, { detail, groups }: Question): string {
  const [first] = groups;
  if (!first) return 'kind' in detail ? t(`importRows.removed.${detail.kind}`) : '';
  const { source } = first;
  const sheetGroups = groups.filter((group) => group.source === source);
  const getName = ({ rows: [row] }: SheetRows): string =>
    row ? cleanText(getInheritedCell(source, row, source.sheetType === 'expenses' ? 'category' : 'customer')) : '';
  const rows = describeRows(
    t,
    sheetGroups.flatMap((group) => group.rows),
  );
  const subject = getName(first);
  const hasOneSubject = subject !== '' && sheetGroups.every((group) => getName(group) === subject);
  return addSheetName(t, plan, source, hasOneSubject ? t('importRows.withSubject', { rows, subject }) : rows);
}

export function describeQuestion(t: Translator, plan: ImportPlan, question: Question): RowMessage {
  return {
    title: getQuestionTitle(t, plan, question),
    message: getQuestionMessage(t, question, getPlanCurrency(plan)),
  };
}

/** Words the two readings between which a question chooses. */
function describeReading(
  t: Translator,
  detail: QuestionDetail,
  answer: 'import' | 'alternative',
  currency: Currency,
): string {
  if ('alternativeTotal' in detail) {
    const total = formatMoney(answer === 'import' ? detail.total : detail.alternativeTotal, currency);
    return t(`importAnswers.${detail.code === 'amountMismatch' ? 'mismatch' : 'repetition'}.${answer}`, { total });
  }
  switch (detail.code) {
    case 'swappedDates':
      return formatDate(t, answer === 'import' ? detail.date : detail.swappedDate);
    case 'unknownStatus':
    case 'balanceTiming':
      return t(`importAnswers.${detail.code}.${answer}`);
    case 'possibleHeading':
      return t('importAnswers.customer');
    case 'assumedCustomer':
    case 'assumedYear':
    case 'inheritedCustomer':
    case 'paymentDiscount':
      return t('importAnswers.yes');
    default:
      return t('importAnswers.import');
  }
}

export function describeAnswer(t: Translator, { detail }: Question, answer: Answer, currency: Currency): string {
  if (typeof answer === 'number') {
    const customer = 'candidates' in detail ? detail.candidates.find(({ id }) => id === answer) : undefined;
    return customer ? describeCustomer(customer) : '';
  }
  if (answer === 'import' || answer === 'alternative') return describeReading(t, detail, answer, currency);
  return t(detail.code === 'renamed' && answer === 'replace' ? 'importAnswers.move' : `importAnswers.${answer}`);
}
