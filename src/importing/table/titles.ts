import { type IsoDate, subtractMonths } from '../../domain/date';
import { type DateOrder, isWrittenDate, parseDate } from '../cells/dates';
import type { Concept } from '../cells/lexicon';
import { cleanText, foldText } from '../cells/text';
import { findMonthNumber, hasConcept, hasOnlyConcepts, parseHeader, parsePhrase, splitWords } from '../cells/words';
import { type Cell, isFilled } from '../sheet';
import { type Layout, listTitleRows } from './layout';

const TITLE_DATE =
  /\d{4}-\d{2}-\d{2}|\d{1,2}(?:st|nd|rd|th)?[ ./-]+[^\s./,-]{1,12}[ ,./-]+\d{2,4}(?!\d)|[a-z]{3,9} \d{1,2},? \d{4}/g;
const FINANCIAL_YEAR = /(?:\b20|\bf\W*y\W*)(\d{2}) ?[-/] ?(?:20)?(\d{2})\b(?![-/]\d)/;
const YEAR = /\b20\d{2}\b/;
const MONTH_AND_SHORT_YEAR = /(?:^|[^\d\s] +)([a-z]{3,9})[ '’-]+([23]\d)$/;

/** The texts above the table, and the sheet's name in a workbook. */
export function listTitles(layout: Layout): string[] {
  const titles = listTitleRows(layout).map(({ cells }) => cells.filter(isFilled).join(' '));
  return layout.sheet.delimiter === null ? [...titles, layout.sheet.name] : titles;
}

/** Returns the dates in the titles and headers, such as that of "Party list as on 01/03/2026". */
export function listTitleDates(layout: Layout, order: DateOrder): IsoDate[] {
  const texts = [...listTitles(layout), ...layout.headers].flatMap((title) => foldText(title).match(TITLE_DATE) ?? []);
  const dates = texts.flatMap(
    (text) => parseDate(text, order) ?? parseDate(text, 'dayFirst') ?? parseDate(text, 'monthFirst') ?? [],
  );
  return [...new Set(dates)].sort();
}

/** Returns the YYYY-MM that is `monthCount` months before the month of `date`. */
export function getEarlierMonth(date: IsoDate, monthCount: number): string {
  return subtractMonths(date, monthCount).slice(0, 7);
}

/** Returns the YYYY or YYYY-MM of a title such as "Sales 2026" or "Sales Dec 26". */
export function findTitlePeriod(title: string): string | null {
  const text = foldText(title);
  const [, monthName = '', shortYear] = MONTH_AND_SHORT_YEAR.exec(text) ?? [];
  const year = YEAR.exec(text)?.[0] ?? (findMonthNumber(monthName) === null ? null : `20${shortYear}`);
  if (year === null) return null;
  const month = splitWords(text.split(year)[0] ?? '')
    .flatMap((word) => findMonthNumber(word) ?? [])
    .at(-1);
  return month === undefined ? year : `${year}-${String(month).padStart(2, '0')}`;
}

/** Returns the first of the twelve months that a title such as "Sales December 2026" or "2026-27" stands for. */
export function findFirstMonth(title: string): string | null {
  const [, startYear, endYear] = FINANCIAL_YEAR.exec(foldText(title)) ?? [];
  if (Number(startYear) === Number(endYear) - 1) return `20${startYear}-04`;
  const period = findTitlePeriod(title);
  if (period === null) return null;
  return period.includes('-') ? getEarlierMonth(`${period}-01`, 8) : `${period}-01`;
}

/** A minus sign counts only after a space, since ":-" ends a label. */
const LABELLED_AMOUNT = /(\D+?)((?:\s-)?\d[\d,.]*(?: ?[dc]r\b)?)/g;

const OWED_CONCEPTS: Concept[] = ['balance', 'pending', 'due'];

function endsWithOpeningLabel(text: string): boolean {
  return splitWords(text).some((word, index, words) => {
    const ending = parsePhrase(words.slice(index).join(' '));
    const isOldDebt = hasConcept(ending, 'old') && (hasConcept(ending, ...OWED_CONCEPTS) || word === 'opening');
    return isOldDebt && hasOnlyConcepts(ending, 'old', ...OWED_CONCEPTS, 'amount', 'asOf', 'rupee');
  });
}

/** Returns the amount in a title or heading such as "Ravi Stores, old balance: Rs. 3,000". */
export function findOpeningAmount(cells: Cell[]): string | null {
  const matches = cells.map(foldText).join(' ').replace(TITLE_DATE, '').matchAll(LABELLED_AMOUNT);
  return [...matches].find(([, label = '']) => endsWithOpeningLabel(label))?.[2]?.trim() ?? null;
}

export interface LedgerName {
  name: string;
  /** `before`: "Ledger: Ravi". `around`: "Ravi - Ledger". Without one it can be the owner's. */
  label: 'before' | 'around' | null;
}

const NAME_LABEL_CONCEPTS: Concept[] = ['customer', 'name', 'account', 'shop'];
/** A colon, a dash between spaces, a cell boundary, or the word that joins a label to a name. */
const LABEL_SEPARATOR = /\s*(?::-?|\t|\s[-–—]\s|\s(?:of|for|का|की|के)\s)\s*/i;

const PHONE_NUMBER = /[ ,(-]*(\b(ph|phone|mob|mobile)\W*)?\+?\d[\d -]{9,}\)?/gi;
/** Tally writes it on the line below the name. */
const TALLY_LABEL = /^ledger account$/i;

function isNameLabel(text: string): boolean {
  return /^to$/i.test(text) || hasOnlyConcepts(parseHeader(text), ...NAME_LABEL_CONCEPTS);
}

/** A name has a word of its own, or one such as "Hotel", unlike "Sales December 2026". */
function canBeName(text: string): boolean {
  const phrase = parsePhrase(text);
  const isOtherDetail = hasConcept(
    phrase,
    'sale',
    'phone',
    'address',
    'date',
    'terms',
    'total',
    'balance',
    'taxNumber',
  );
  return (phrase.unknownWords.length > 0 || hasConcept(phrase, 'shop', 'area', 'item')) && !isOtherDetail;
}

/** Returns the customer whom a title or heading may name. */
export function parseLedgerName(cells: Cell[]): LedgerName | null {
  const parts = cells.map(cleanText).join('\t').replace(PHONE_NUMBER, '\t').split(LABEL_SEPARATOR).filter(isFilled);
  const labelledName = parts.find((part, index) => canBeName(part) && isNameLabel(parts[index - 1] ?? ''));
  if (labelledName !== undefined) return { name: labelledName, label: 'before' };

  // What precedes a colon is a label, even an unknown one.
  const [text = '', nextPart = ''] = parts.slice(cells.join().includes(':') ? 1 : 0);
  if (!canBeName(text)) return null;
  const isAccountWord = (word: string): boolean => hasOnlyConcepts(parsePhrase(word), 'account');
  const name = text
    .split(' ')
    .filter((word) => !isAccountWord(word))
    .join(' ');
  return { name, label: name !== text || isAccountWord(nextPart) ? 'around' : null };
}

/** Returns the customer of a sheet that has no column of names. */
export function findLedgerName(layout: Pick<Layout, 'sheet' | 'choices' | 'headerIndex'>): LedgerName | null {
  const { sheet, choices } = layout;
  if (choices.customerName !== undefined) return { name: choices.customerName, label: 'before' };
  const rows = listTitleRows(layout);
  const names = rows.flatMap(({ cells }, index) => {
    const isAboveLabel = index > 0 && TALLY_LABEL.test(rows[index + 1]?.cells.join('') ?? '');
    const ledger = parseLedgerName(cells);
    return ledger && (isAboveLabel || ledger.name === sheet.name)
      ? { ...ledger, label: 'before' as const }
      : (ledger ?? []);
  });
  // The owner's own name comes first.
  const titleName = names.filter(({ label }) => label === 'before').at(-1) ?? names.at(-1);
  const firstCells = sheet.rows[layout.headerIndex + 1]?.cells ?? [];
  const hasFigures = firstCells.some((cell) => /\d/.test(String(cell).replace(PHONE_NUMBER, '')));
  if (!hasFigures || (findOpeningAmount(firstCells) !== null && !firstCells.some(isWrittenDate))) {
    const headingName = parseLedgerName(firstCells);
    if (headingName) return headingName;
  }
  return titleName ?? (sheet.delimiter === null ? parseLedgerName([sheet.name]) : null);
}
