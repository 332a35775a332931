import { parseDate } from '../cells/dates';
import { METHOD_WORDS, parseKeyword, PLACE_WORDS, SIDE_WORDS, VOUCHER_WORDS } from '../cells/keywords';
import { type Field, listFields, listHeaderKeys, normalizeHeader, type SheetType } from '../headers/headers';
import type { Cell } from '../sheet';

/** The column index of each field. */
export type Mapping = Partial<Record<Field, number>>;

type SampleLister = (columnIndex: number) => Cell[];

/** Headers with a second meaning ("Place" can be a town, "Due" an amount) count only if a value fits the field. */
const AMBIGUOUS_HEADER_KEY =
  /^((transaction|txn)?type|(paid)?by|place|location|where|due|contact|cash|paid|collect(ion|ed))$/;
const OLD_BALANCE_KEY = /^((old|previous|prev|opening|op|last)(balance|due|dues)|ob|balancebf|bf)$/;
const RUNNING_TOTAL_KEY = /^(grand|net|gross)?total(amount)?$/;
const LEDGER_PREFIX = /^(to|by|dr|cr)$/i;
const VALUE_PARSERS: Partial<Record<Field, (cell: Cell) => unknown>> = {
  method: (cell) => parseKeyword(cell, METHOD_WORDS),
  place: (cell) => parseKeyword(cell, PLACE_WORDS),
  side: (cell) => parseKeyword(cell, SIDE_WORDS),
  voucherType: (cell) => parseKeyword(cell, VOUCHER_WORDS),
  dueDate: (cell) => parseDate(cell, 'dayFirst') ?? parseDate(cell, 'monthFirst'),
  phone: (cell) => /\d/.exec(String(cell)),
  amount: (cell) => /\d/.exec(String(cell)),
  cashAmount: (cell) => /\d/.exec(String(cell)),
};

/** `namedColumns` have a header such as "Dr / Cr". Any of `freeColumns` that is mostly Dr and Cr counts too. */
function findSideColumn(
  amountIndex: number,
  namedColumns: number[],
  freeColumns: number[],
  listSamples: SampleLister,
): number | undefined {
  const unnamedColumns = freeColumns.filter((columnIndex) => {
    const samples = listSamples(columnIndex);
    return samples.filter((cell) => /^(dr?|cr?|debit|credit)\.?$/i.test(String(cell))).length * 2 > samples.length;
  });
  const getDistance = (columnIndex: number): number => Math.abs(columnIndex - amountIndex);
  const [nearest] = [...namedColumns, ...unnamedColumns].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  // Where the amounts have signs of their own, a Dr or Cr elsewhere in the row belongs to the running balance.
  const isSigned = listSamples(amountIndex).some((cell) => /^-\d/.test(String(cell)));
  return nearest !== undefined && isSigned && getDistance(nearest) > 1 ? undefined : nearest;
}

export function suggestMapping(sheetType: SheetType, headers: string[], listSamples: SampleLister): Mapping {
  const keys = headers.map(normalizeHeader);
  const mapping: Mapping = {};

  function isPlausible(field: Field, columnIndex: number): boolean {
    const key = keys[columnIndex] ?? '';
    const balanceKey = keys[mapping.balance ?? -1] ?? '';
    // Without a Cash column beside them, "Cheque" and "Bank" hold a number and a name.
    if (field === 'chequeAmount' || field === 'transferAmount') return 'cashAmount' in mapping;
    // Unless it is paired with "Debit" as the balance, "Credit" holds the terms, a limit or the year's turnover.
    if (sheetType === 'customers' && field === 'credit' && /^(cr|credit|creditamount)$/.test(key)) {
      return /^(dr|debit)/.test(balanceKey);
    }
    if (field === 'credit' && key.startsWith('opening')) return balanceKey.startsWith('opening');
    // Beside a rate, an amount or total is the bill and not what was paid.
    if (sheetType === 'payments' && /^(total)?(amount)?$/.test(key) && keys.includes('rate')) return false;
    // After the customer's old balance, a total includes that balance.
    if (RUNNING_TOTAL_KEY.test(key) && keys.slice(0, columnIndex).some((other) => OLD_BALANCE_KEY.test(other))) {
      return false;
    }
    // It stands for the bill only in a list of unpaid bills, which has no other amount.
    if (field === 'total' && key === 'pendingamount') return !('amount' in mapping || 'rate' in mapping);
    const parseValue = AMBIGUOUS_HEADER_KEY.test(key) ? VALUE_PARSERS[field] : undefined;
    return !parseValue || listSamples(columnIndex).some((cell) => parseValue(cell) !== null);
  }

  /** In a customer list, a column of "Credit" and "Cash" says how each one buys, not that they hold an advance. */
  function canBeSide(columnIndex: number): boolean {
    if (sheetType !== 'customers' || /dr|debit|balance/.test(keys[columnIndex] ?? '')) return true;
    return !listSamples(columnIndex).every((cell) => /^(credit|cash)$/i.test(String(cell)));
  }

  function findColumn(field: Field): number | undefined {
    const freeColumns = [...keys.keys()].filter((columnIndex) => !Object.values(mapping).includes(columnIndex));
    const namedColumns = listHeaderKeys(sheetType, field)
      .flatMap((headerKey) => freeColumns.filter((columnIndex) => keys[columnIndex] === headerKey))
      .filter((columnIndex) => isPlausible(field, columnIndex));
    if (field !== 'side') return namedColumns[0];
    const amountIndex = mapping.amount ?? mapping.balance;
    if (amountIndex === undefined) return undefined;
    return findSideColumn(amountIndex, namedColumns.filter(canBeSide), freeColumns.filter(canBeSide), listSamples);
  }

  /** In Tally's ledgers, "Particulars" spans a column of "To" and "By" and the column of names after it. */
  function skipLedgerPrefix(field: Field, columnIndex: number): number {
    if ((field !== 'customer' && field !== 'category') || headers[columnIndex + 1] !== '') return columnIndex;
    return listSamples(columnIndex).some((cell) => LEDGER_PREFIX.test(String(cell))) ? columnIndex + 1 : columnIndex;
  }

  for (const field of listFields(sheetType)) {
    const columnIndex = findColumn(field);
    if (columnIndex !== undefined) mapping[field] = skipLedgerPrefix(field, columnIndex);
  }
  return mapping;
}
