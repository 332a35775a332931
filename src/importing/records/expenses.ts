import { parseExpense } from '../../books/expenses/expense-commands';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { METHOD_WORDS } from '../cells/keywords';
import type { SheetRow } from '../sheet';
import { createKeywordReader, createMoneyReader, createPartReader, createTextReader } from '../table/columns';
import { listCategoryColumns } from '../table/part-columns';
import { CellError, requireValue } from '../table/row-error';
import { getCompactLabelKey } from './party';
import type { ExpenseRecord } from './record';
import { applyDefault, createEntryDateReader, type Source } from './source';

const PAID_BY_METHOD = { cash: 'cash', cheque: 'bank', transfer: 'bank' } as const;

/** Reads a row's one expense, or one for each filled category column, which must add up to the row's amount. */
function createCategoryAmountReader(source: Source): (row: SheetRow) => { category: string; amount: Money }[] {
  const readCategory = createTextReader(source, 'category');
  const readTotal = createMoneyReader(source, 'amount', 'debit');
  const columns = listCategoryColumns(source).map((columnIndex) => ({
    category: source.headers[columnIndex] ?? '',
    readAmount: createPartReader(source, 'amount', columnIndex, 'debit'),
  }));

  return (row) => {
    const total = requireValue(readTotal(row), 'amount');
    if (columns.length === 0) return [{ category: readCategory(row) ?? '', amount: total }];
    const parts = columns
      .map(({ category, readAmount }) => ({ category, amount: readAmount(row) ?? 0 }))
      .filter(({ amount }) => amount !== 0);
    if (sumBy(parts, ({ amount }) => amount) !== total) throw new CellError('partsMismatch', 'amount');
    return parts;
  };
}

export function createExpenseParser(source: Source): (row: SheetRow) => ExpenseRecord[] {
  const readDate = createEntryDateReader(source);
  const readCategoryAmounts = createCategoryAmountReader(source);
  const readMethod = createKeywordReader(source, 'method', METHOD_WORDS);
  const readNote = createTextReader(source, 'note');

  return (row) => {
    const date = readDate(row);
    const parts = readCategoryAmounts(row);
    const method = readMethod(row);
    const paidBy = method === null ? applyDefault(source, 'paidBy') : PAID_BY_METHOD[method];
    return parts.map(({ category, amount }) => {
      const fields = parseExpense({ date, amount, paidBy, category, note: readNote(row) });
      return {
        kind: 'expense',
        rows: [row],
        date,
        amount,
        fingerprint: `${getCompactLabelKey(fields.category)}|${amount}`,
        fields,
      };
    });
  };
}
