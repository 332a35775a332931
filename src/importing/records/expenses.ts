import { parseExpense } from '../../books/expenses/expense-commands';
import { METHOD_WORDS } from '../cells/keywords';
import type { SheetRow } from '../file/sheet';
import { createKeywordReader, createMoneyReader, createTextReader } from '../table/columns';
import { requireValue } from '../table/row-error';
import { getNameKey } from './party';
import type { ExpenseRecord } from './record';
import { applyDefault, createEntryDateReader, type Source } from './source';

const PAID_BY_METHOD = { cash: 'cash', cheque: 'bank', transfer: 'bank' } as const;

export function createExpenseParser(source: Source): (row: SheetRow) => ExpenseRecord {
  const readDate = createEntryDateReader(source);
  const readCategory = createTextReader(source, 'category');
  const readAmount = createMoneyReader(source, 'amount', 'debit');
  const readMethod = createKeywordReader(source, 'method', METHOD_WORDS);
  const readNote = createTextReader(source, 'note');

  return (row) => {
    const date = readDate(row);
    const amount = requireValue(readAmount(row), 'amount');
    const method = readMethod(row);
    const paidBy = method === null ? applyDefault(source, 'paidBy') : PAID_BY_METHOD[method];
    const fields = parseExpense({ date, amount, paidBy, category: readCategory(row) ?? '', note: readNote(row) });
    return {
      kind: 'expense',
      rows: [row],
      date,
      amount,
      fingerprint: `${getNameKey(fields.category)}|${amount}`,
      fields,
    };
  };
}
