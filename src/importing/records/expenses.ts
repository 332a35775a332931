import { parseExpense } from '../../books/expenses/expense-commands';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { parseMethod } from '../cells/keywords';
import type { SheetRow } from '../sheet';
import { createKeywordReader, createMoneyReader, createTextReader, selectColumn } from '../table/columns';
import { listColumns } from '../table/layout';
import { createVoucherTypeReader } from '../table/row-checks';
import { CellError, requireValue } from '../table/row-error';
import type { GroupParser } from './parse-groups';
import { getCompactLabelKey } from './party';
import type { ExpenseRecord } from './record';
import { applyDefault, createEntryDateReader, type Source } from './source';

const PAID_BY_METHOD = { cash: 'cash', cheque: 'bank', transfer: 'bank' } as const;

/** Reads a row's one expense, or one for each filled category column, which must add up to the row's amount. */
function createCategoryAmountReader(source: Source): (row: SheetRow) => { category: string; amount: Money }[] {
  const readCategory = createTextReader(source, 'category');
  const readTotal = createMoneyReader(source, 'amount', 'debit');
  const columns = listColumns(source, 'categoryAmount').map((columnIndex) => ({
    category: source.headers[columnIndex] ?? '',
    readAmount: createMoneyReader(selectColumn(source, 'categoryAmount', columnIndex), 'categoryAmount', 'debit'),
  }));

  return (row) => {
    const total = readTotal(row);
    if (columns.length === 0) return [{ category: readCategory(row) ?? '', amount: requireValue(total, 'amount') }];
    const parts = columns
      .map(({ category, readAmount }) => ({ category, amount: readAmount(row) ?? 0 }))
      .filter(({ amount }) => amount !== 0);
    if (total !== null && sumBy(parts, ({ amount }) => amount) !== total)
      throw new CellError('partsMismatch', 'amount');
    return parts;
  };
}

export function createExpenseParser(source: Source): GroupParser {
  const getVoucherType = createVoucherTypeReader(source);
  const readDate = createEntryDateReader(source);
  const readCategoryAmounts = createCategoryAmountReader(source);
  const readMethod = createKeywordReader(source, 'method', parseMethod);
  const readNote = createTextReader(source, 'note');

  return (rows): ExpenseRecord[] => {
    const [row] = rows;
    if ((getVoucherType(row) ?? 'expense') !== 'expense') throw new CellError('otherVoucherType', 'voucherType');
    const date = readDate(row);
    const parts = readCategoryAmounts(row);
    const method = readMethod(row);
    const paidBy = method === null ? applyDefault(source, 'paidBy') : PAID_BY_METHOD[method];
    return parts.map(({ category, amount }) => {
      const fields = parseExpense({ date, amount, paidBy, category, note: readNote(row) });
      return {
        kind: 'expense',
        rows,
        date,
        amount,
        fingerprint: `${getCompactLabelKey(fields.category)}|${amount}`,
        fields,
      };
    });
  };
}
