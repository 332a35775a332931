// Follows each customer's stated balances through the sheet. The first gives the balance that they start with, and
// every later one checks the rows since the one before.

import type { IsoDate } from '../../domain/date';
import { convertToMinorUnits, type Money } from '../../domain/money';
import { groupBy, sumBy } from '../../lib/collections';
import type { Field } from '../headers/headers';
import type { SheetRow } from '../sheet';
import { hasColumn } from '../table/layout';
import { addDoubt, type RowDoubt } from '../table/table';
import type { Source } from './source';

/** A bill, a payment or an opening balance row, as it bears on its customer's balance. */
export interface BalanceRow {
  row: SheetRow;
  partyKey: string;
  date: IsoDate | null;
  /** Bills less payments. Null if the rows have an error. */
  movement: Money | null;
  /** The balances that the sheet states before and after the movement. */
  before: Money | null;
  after: Money | null;
}

interface AccountWalk {
  /** Null if an error precedes the first stated balance, or there is none. */
  opening: Money | null;
  closing: Money | null;
  mismatches: { row: SheetRow; doubt: RowDoubt }[];
}

/** `sign` is -1 for a sheet that writes what is owed with a minus sign. */
function walkAccount(rows: BalanceRow[], sign: number, tolerance: Money): AccountWalk {
  const walk: AccountWalk = { opening: null, closing: null, mismatches: [] };
  let isStated = false;
  let running: Money | null = 0;

  function check(row: SheetRow, field: Field, stated: Money): void {
    if (running !== null && !isStated) walk.opening = stated - running;
    else if (running !== null && Math.abs(stated - running) >= tolerance) {
      walk.mismatches.push({ row, doubt: { code: 'figureMismatch', field, stated, calculated: running } });
    }
    isStated = true;
    running = stated;
  }

  for (const { row, before, movement, after } of rows) {
    if (before !== null) check(row, 'oldBalance', before);
    running = running === null || movement === null ? null : running + movement;
    if (after !== null) check(row, 'balance', 0 + sign * after);
  }
  return { ...walk, closing: isStated ? running : null };
}

/** An opening balance can be written below the first day's entries. */
function moveOpeningFirst(rows: BalanceRow[]): BalanceRow[] {
  const firstStated = rows.find(({ before, after }) => (before ?? after) !== null);
  const isMisplaced =
    firstStated?.movement === 0 && firstStated.after === null && (firstStated.date ?? '') <= (rows[0]?.date ?? '');
  return isMisplaced ? [firstStated, ...rows.filter((row) => row !== firstStated)] : rows;
}

export interface RunningBalances {
  /** By the number of each customer's first row. */
  openings: Map<number, { amount: Money; date: IsoDate | null }>;
  /** By party key. */
  closings: Map<string, Money>;
}

/** Adds a doubt to `source` for each stated balance that the rows do not give. */
export function followBalances(source: Source, rows: BalanceRow[]): RunningBalances {
  const dates = rows.flatMap(({ date }) => date ?? []);
  const byDate = (dates[0] ?? '') > (dates.at(-1) ?? '') ? [...rows].reverse() : rows;
  const tolerance = convertToMinorUnits(1, source.currency);
  const readings = [1, -1].flatMap((sign) =>
    [byDate, [...byDate].reverse()].map((ordered) =>
      [...groupBy(ordered, ({ partyKey }) => partyKey)].map(([partyKey, group]) => {
        const accountRows = moveOpeningFirst(group);
        return { partyKey, accountRows, ...walkAccount(accountRows, sign, tolerance) };
      }),
    ),
  );
  const countMismatches = (accounts: AccountWalk[]): number => sumBy(accounts, ({ mismatches }) => mismatches.length);
  const accounts = readings.reduce((best, other) => (countMismatches(other) < countMismatches(best) ? other : best));

  // A file of skipped rows lacks the rows between its own.
  const isWholeSheet = !hasColumn(source, 'skipReason');
  const result: RunningBalances = { openings: new Map(), closings: new Map() };
  for (const { partyKey, accountRows, opening, closing, mismatches } of accounts) {
    const [firstDate = null] = accountRows.flatMap(({ date }) => date ?? []).sort();
    if (accountRows[0] && opening !== null && Math.abs(opening) >= tolerance) {
      result.openings.set(accountRows[0].row.rowNumber, { amount: opening, date: firstDate });
    }
    if (isWholeSheet && closing !== null) result.closings.set(partyKey, closing);
    for (const { row, doubt } of isWholeSheet ? mismatches : []) addDoubt(source, row, doubt);
  }
  return result;
}
