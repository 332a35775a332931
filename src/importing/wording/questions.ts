import type { KnownCustomer } from '../../books/imports/import-queries';
import type { Currency } from '../../domain/currency';
import { formatPhoneNumber } from '../../domain/phone-number';
import { getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails, joinList } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import type { Answer, Question } from '../plan/questions';
import type { ImportRecord } from '../records/record';
import { describeRows, type RowMessage } from './problems';

export function getRecordName(t: Translator, record: ImportRecord): string {
  if (record.kind === 'expense') return formatLabel(t, record.fields.category);
  return record.party.name === '' ? formatPhoneNumber(record.party.phone ?? '') : record.party.name;
}

/** "Rows 3, 4 · 5 Mar 2026 · Bill 101" */
export function describeRecord(t: Translator, record: ImportRecord): string {
  return joinDetails(
    describeRows(t, record.rows),
    record.kind === 'customer' ? formatPhoneNumber(record.party.phone ?? '') : formatDate(t, record.date),
    record.kind === 'sale' && record.billNumber !== null && t('entryTitles.bill', { number: record.billNumber }),
    record.kind === 'payment' && getEntryTitle(t, { kind: 'payment', number: null, ...record.fields }),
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

function getQuestionMessage(t: Translator, { detail, records: [record] }: Question, currency: Currency): string {
  const amount = formatMoney(Math.abs(record.amount), currency);
  switch (detail.code) {
    case 'marked':
      return t('importQuestions.marked', { mark: detail.mark });
    case 'amountMismatch':
      return t('importQuestions.amountMismatch', { amount, total: formatMoney(detail.alternative.total, currency) });
    case 'repeatedAmount':
    case 'repeatedDiscount':
      return t(`importQuestions.${detail.code}`);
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
      return t('importQuestions.afterEntries', { date: formatDate(t, detail.openingDate), amount });
    case 'possibleDuplicate': {
      const { number = null, amount: existingAmount, date } = detail.existing;
      const values = { amount, existingAmount: formatMoney(existingAmount, currency), date: formatDate(t, date) };
      return number === null
        ? t('importQuestions.possibleDuplicate', values)
        : t('importQuestions.possibleNumberedDuplicate', { ...values, number });
    }
  }
}

export function describeQuestion(t: Translator, question: Question, currency: Currency): RowMessage {
  const rows = describeRows(
    t,
    question.records.flatMap((record) => record.rows),
  );
  return {
    title: t('importRows.withSubject', { rows, subject: getRecordName(t, question.records[0]) }),
    message: getQuestionMessage(t, question, currency),
  };
}
export function describeAnswer(
  t: Translator,
  { detail, records: [record] }: Question,
  answer: Answer,
  currency: Currency,
): string {
  if (typeof answer === 'number') {
    const customer = 'candidates' in detail ? detail.candidates.find(({ id }) => id === answer) : undefined;
    return customer ? describeCustomer(customer) : '';
  }
  if ('alternative' in detail && (answer === 'import' || answer === 'alternative')) {
    const total = formatMoney(answer === 'import' ? record.amount : detail.alternative.total, currency);
    return t(`importAnswers.${detail.code === 'amountMismatch' ? 'mismatch' : 'repetition'}.${answer}`, { total });
  }
  return answer === 'alternative' ? '' : t(`importAnswers.${answer}`);
}
