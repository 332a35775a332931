// Decides what each sheet of a file holds.

import { IMPORT_TYPES, type ImportType } from '../../books/import-tables';
import { memoize } from '../../lib/memoize';
import { type ProgressListener, reportProgress } from '../../lib/progress';
import { isWrittenDate } from '../cells/dates';
import type { Concept } from '../cells/lexicon';
import { findMonthNumber, hasConcept, hasOnlyConcepts, parsePhrase, splitWords } from '../cells/words';
import { type Field, NUMBER_FIELDS, PAID_FIELDS, type SheetType } from '../headers/headers';
import type { Sheet } from '../sheet';
import { hasBillColumns, hasColumn, type Layout, listColumns } from '../table/layout';
import { parseTags } from '../table/tags';
import { findFirstMonth, findLedgerName, listTitles, parseLedgerName } from '../table/titles';
import { findColumn, isNamedExactly, type MatchedColumn } from './match-columns';
import { isMostly } from './sample';
import { completeLayout, draftLayout, listMissingFields, type SheetSurvey, surveySheet } from './suggest-layout';

const TITLE_CONCEPTS: Record<SheetType, Concept[]> = {
  customers: ['customer', 'contact', 'old', 'balance', 'pending'],
  sales: ['sale', 'bill', 'udhar'],
  payments: ['payment', 'receipt', 'paid', 'cheque'],
  expenses: ['expense'],
  bank: ['bank', 'account'],
};
const USABLE_SCORE = 1000;
const PAYMENT_DETAIL_FIELDS: Field[] = [
  'paymentId',
  'method',
  'place',
  'chequeNumber',
  'bank',
  'chequeDate',
  'reference',
];
const BILL_DETAIL_FIELDS: Field[] = ['billNumber', 'item', 'quantity', 'grossQuantity', 'rate', 'dueDate', 'pending'];

/** Counts the columns that a sheet of this type has and one of another type would not. */
function countTellingColumns(layout: Layout, columns: MatchedColumn[]): number {
  const count = (...fields: Field[]): number => listColumns(layout, ...fields).length;
  const amount = findColumn(columns, 'amount', 'total');
  const hasBills = hasBillColumns(layout);
  switch (layout.sheetType) {
    case 'customers':
      return (
        count('creditDays', 'creditLimit') * 2 +
        (findColumn(columns, 'amount', 'paid') ? 0 : count('balance', 'oldBalance') * 2)
      );
    case 'sales': {
      const isNamedAsBill = amount !== undefined && hasConcept(amount.header, 'bill', 'sale', 'udhar', 'debit');
      const isMixed = hasBills && count('paid', 'side', 'voucherType', 'pending', 'rate') > 0;
      return (
        count(...BILL_DETAIL_FIELDS) +
        (isNamedAsBill || isMixed ? 1 + count(...PAID_FIELDS, ...PAYMENT_DETAIL_FIELDS) : 0)
      );
    }
    case 'payments':
      return count(...PAID_FIELDS, ...PAYMENT_DETAIL_FIELDS);
    case 'expenses': {
      const category = findColumn(columns, 'category');
      const hasCategories =
        category !== undefined &&
        (isNamedExactly(category, 'category') ||
          isMostly(category.cells, (cell) => hasConcept(parsePhrase(cell), 'charge')));
      const hasCustomers = columns.some(({ header }) => hasConcept(header, 'customer'));
      return hasCustomers ? -1 : (hasCategories ? 3 : 0) + count('categoryAmount');
    }
    case 'bank':
      return Object.keys(layout.mapping).length;
  }
}

/** Having rows and the required columns outweighs a telling title, which outweighs two telling columns. */
function scoreType(survey: SheetSurvey, sheetType: SheetType): number {
  const { layout, columns } = draftLayout(survey, sheetType);
  // The arithmetic may still find the figures.
  const hasFigures = columns.some(
    ({ kind, field }) => kind === 'number' && (field === null || NUMBER_FIELDS.includes(field)),
  );
  const missingFields = listMissingFields(layout);
  const isComplete =
    missingFields.every((field) => hasFigures && NUMBER_FIELDS.includes(field)) && survey.sampleRows.length > 0;
  const isTitled = listTitles(layout).some((title) => hasConcept(parsePhrase(title), ...TITLE_CONCEPTS[sheetType]));
  // A list of customers has no dates of its own, unless they are those of the balances.
  const isDatedList = sheetType === 'customers' && hasColumn(layout, 'date') && hasColumn(layout, 'amount', 'paid');
  const isTagged = parseTags(survey.sheet)?.sheetType === sheetType;
  return (
    (isComplete ? USABLE_SCORE : 0) +
    (isTagged ? 30 : 0) +
    (isTitled ? 2.5 : 0) +
    countTellingColumns(layout, columns) -
    (isDatedList ? 3 : 0)
  );
}

function pickBest<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))] as Item;
}

/** Returns the sheet that best fits one of `sheetTypes`; the earliest on a tie. Neither list may be empty. */
export function chooseLayout<Type extends SheetType>(
  sheets: readonly Sheet[],
  sheetTypes: readonly Type[],
): Layout<Type> {
  const candidates = sheets
    .map((sheet) => surveySheet(sheet))
    .flatMap((survey) => sheetTypes.map((sheetType) => ({ survey, sheetType })));
  const best = pickBest(candidates, ({ survey, sheetType }) => scoreType(survey, sheetType));
  return completeLayout(best.survey, best.sheetType);
}

export interface SheetSuggestion {
  layout: Layout<ImportType>;
  /** Null if the sheet comes in. `unclear`: nothing says whether its rows are bills or payments. */
  exclusion: 'example' | 'unusable' | 'unclear' | 'chosen' | null;
}

/** In a workbook with a ledger on each tab, the tabs name the customers. */
function nameLedgersByTab(layouts: Layout<ImportType>[]): Layout<ImportType>[] {
  const isUnnamedLedger = (layout: Layout): boolean =>
    !hasColumn(layout, 'customer') && hasColumn(layout, ...PAID_FIELDS) && findLedgerName(layout)?.label !== 'before';
  if (layouts.filter(isUnnamedLedger).length < 2) return layouts;
  return layouts.map((layout) => {
    const customerName = isUnnamedLedger(layout) ? parseLedgerName([layout.sheet.name])?.name : undefined;
    return customerName === undefined ? layout : { ...layout, choices: { ...layout.choices, customerName } };
  });
}

interface SheetCandidate {
  survey: SheetSurvey;
  isExample: boolean;
  sheetType: ImportType;
  getScore: (sheetType: ImportType) => number;
}

function isUsable({ isExample, sheetType, getScore }: SheetCandidate): boolean {
  return !isExample && getScore(sheetType) > USABLE_SCORE / 2;
}

function isPeriodName(name: string): boolean {
  return (
    isWrittenDate(name) ||
    findFirstMonth(name) !== null ||
    splitWords(name).some((word) => findMonthNumber(word) !== null)
  );
}

/** Of the sheets that could hold either bills or payments, only the first, and those named by a date, come in unasked. */
function findExclusion(candidate: SheetCandidate, candidates: SheetCandidate[]): SheetSuggestion['exclusion'] {
  if (!isUsable(candidate)) return candidate.isExample ? 'example' : 'unusable';
  const isTie = ({ sheetType, getScore }: SheetCandidate): boolean =>
    getScore('sales') === getScore(sheetType) && getScore('payments') === getScore(sheetType);
  const rivals = candidates.filter((other) => other.sheetType === candidate.sheetType && isUsable(other));
  if (rivals.length === 1 || !isTie(candidate) || isPeriodName(candidate.survey.sheet.name)) return null;
  return candidate === rivals[0] && rivals.every(isTie) ? null : 'unclear';
}

/** Suggests a type for every sheet of a file. `statedType` is what it is known to hold: at least one sheet gets it. */
export async function suggestSheets(
  sheets: readonly Sheet[],
  { statedType, onProgress }: { statedType?: ImportType; onProgress?: ProgressListener } = {},
): Promise<SheetSuggestion[]> {
  const sheetTypes =
    statedType !== undefined && sheets.length === 1
      ? [statedType]
      : [...new Set<ImportType>([statedType ?? 'sales', 'sales', ...IMPORT_TYPES])];
  const candidates: SheetCandidate[] = [];
  for (const sheet of sheets) {
    await reportProgress(onProgress, candidates.length / sheets.length / 2);
    const survey = surveySheet(sheet);
    const isExample =
      parseTags(sheet)?.isExample ?? (sheets.length > 1 && hasOnlyConcepts(parsePhrase(sheet.name), 'example'));
    const getScore = memoize((sheetType: ImportType) => scoreType(survey, sheetType));
    candidates.push({ survey, isExample, getScore, sheetType: pickBest(sheetTypes, getScore) });
  }
  if (
    statedType !== undefined &&
    !candidates.some((candidate) => isUsable(candidate) && candidate.sheetType === statedType)
  ) {
    pickBest(candidates, ({ isExample, getScore }) => (isExample ? -Infinity : getScore(statedType))).sheetType =
      statedType;
  }

  const layouts: Layout<ImportType>[] = [];
  for (const { survey, sheetType } of candidates) {
    await reportProgress(onProgress, (1 + layouts.length / sheets.length) / 2);
    layouts.push(completeLayout(survey, sheetType));
  }
  const exclusions = candidates.map((candidate) => findExclusion(candidate, candidates));
  return nameLedgersByTab(layouts).map((layout, index) => ({ layout, exclusion: exclusions[index] ?? null }));
}
