import type { ImportType } from '../../books/import-tables';
import type { Business } from '../../domain/business';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { type ProgressListener, scaleProgress } from '../../lib/progress';
import { FileError } from '../file/file-error';
import { createRecordCounter, DEFAULT_LIMITS, type ImportLimits } from '../file/limits';
import { hasColumn, type Layout } from '../table/layout';
import { createCustomerParser } from './customers';
import type { ResolveDoubt } from './doubts';
import { type EntryRecords, parseEntrySheet } from './entries';
import { createExpenseParser } from './expenses';
import { type ReadOptions, suggestOptions } from './options';
import { parseGroups } from './parse-groups';
import { getNameKey } from './party';
import { getBalanceEffect, type ImportRecord } from './record';
import { createSource, type ReadSettings, type Source } from './source';
import { checkTotal, findUnlabelledTotals, type TotalCheck } from './total-check';

/** Everything that a sheet says. It does not depend on the entries in the books. */
export interface Reading extends EntryRecords {
  sheetType: ImportType;
  layout: Layout;
  source: Source;
  totalCheck: TotalCheck | null;
}

export interface FileSettings {
  business: Business;
  today: IsoDate;
  /** The date of opening balances that nothing in the file dates. Defaults to today. */
  balanceDate?: IsoDate;
  limits?: ImportLimits;
  /** What the owner has changed of the suggested options. */
  changes?: Partial<ReadOptions>;
}

async function readSheet(
  layout: Layout<ImportType>,
  settings: ReadSettings,
  onProgress?: ProgressListener,
): Promise<Reading> {
  const { sheetType } = layout;
  const source = await createSource(layout, settings, scaleProgress(onProgress, 0, 0.2));
  findUnlabelledTotals(source);

  const onParseProgress = scaleProgress(onProgress, 0.2, 1);
  const createParser = { customers: createCustomerParser, expenses: createExpenseParser, sales: null, payments: null }[
    sheetType
  ];
  const result = createParser
    ? await parseGroups(
        source,
        source.dataRows.map((row) => [row]),
        createParser(source),
        onParseProgress,
      )
    : await parseEntrySheet(source, onParseProgress);
  return { statedBalances: new Map(), ...result, sheetType, layout, source, totalCheck: checkTotal(source, result) };
}

/**
 * Beside sheets of entries, an undated "Balance" can be from before them or after. One that the entries add up to is
 * their result, and opens nothing. About any other, the owner is asked.
 */
function relateToEntries(list: Reading, others: Reading[]): Reading {
  const movements = new Map<string, Money>();
  for (const record of others.flatMap(({ records }) => records)) {
    const key = record.kind === 'expense' ? '' : getNameKey(record.party.name);
    if (record.amount !== 0) movements.set(key, (movements.get(key) ?? 0) + getBalanceEffect(record));
  }

  const related: Reading = { ...list, records: [], doubtful: [...list.doubtful] };
  for (const record of list.records) {
    const movement =
      record.kind === 'customer' && record.amount !== 0 ? movements.get(getNameKey(record.party.name)) : undefined;
    const remainder = { ...record, amount: record.amount - (movement ?? 0) };
    if (movement === undefined || remainder.amount === 0) {
      related.records.push(remainder);
    } else {
      const parseRecords = (resolveDoubt: ResolveDoubt): ImportRecord[] => [
        resolveDoubt({ code: 'balanceTiming' }) === 'import' ? record : remainder,
      ];
      related.doubtful.push({ rows: record.rows, parseRecords });
    }
  }
  return related;
}

function requireCustomersWithin(readings: Reading[], maxCount: number): void {
  const partyKeys = new Set<string>();
  for (const { records } of readings) {
    for (const record of records) if (record.kind !== 'expense') partyKeys.add(record.party.key);
  }
  if (partyKeys.size > maxCount) throw new FileError({ code: 'tooManyCustomers', maxCount });
}

/** Reads the sheets of one file. The readings are in the order of `layouts`. Throws `FileError` above the limits. */
export async function readRecords(
  layouts: readonly Layout<ImportType>[],
  settings: FileSettings,
  onProgress?: ProgressListener,
): Promise<Reading[]> {
  const { business, today, limits = DEFAULT_LIMITS } = settings;
  const countRecords = createRecordCounter(limits);
  // Customer lists depend on the entries, and a list of current balances on a list of opening ones too.
  const getRank = (layout: Layout): number =>
    layout.sheetType === 'customers' ? 1 + Number(hasColumn(layout, 'balance')) : 0;
  const readings = new Map<Layout, Reading>();
  let firstEntryDate: IsoDate | null = null;

  for (const layout of [...layouts].sort((first, second) => getRank(first) - getRank(second))) {
    const options = {
      ...suggestOptions(layout, business, firstEntryDate ?? settings.balanceDate ?? today),
      ...settings.changes,
    };
    const onSheetProgress = scaleProgress(
      onProgress,
      readings.size / layouts.length,
      (readings.size + 1) / layouts.length,
    );
    const reading = await readSheet(layout, { business, today, options, countRecords }, onSheetProgress);

    const isUndated = options.balanceDate === firstEntryDate && !hasColumn(layout, 'date');
    const mayBeResult = layout.sheetType === 'customers' && isUndated && hasColumn(layout, 'balance', 'amount');
    readings.set(layout, mayBeResult ? relateToEntries(reading, [...readings.values()]) : reading);
    if (readings.size === layouts.length) break;
    for (const { kind, date } of reading.records) {
      if ((kind === 'sale' || kind === 'payment') && (firstEntryDate === null || date < firstEntryDate))
        firstEntryDate = date;
    }
  }
  requireCustomersWithin([...readings.values()], limits.maxCustomerCount);
  return layouts.flatMap((layout) => readings.get(layout) ?? []);
}
