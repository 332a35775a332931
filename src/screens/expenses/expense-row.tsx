import type { ReactNode } from 'react';
import type { Expense } from '../../books/tables';
import { isVoid } from '../../domain/entry';
import { ENTRY_BADGE_TEXT } from '../../text/entries';
import { EXPENSE_TEXT } from '../../text/expenses';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { ListRow } from '../../ui/list-row';
import { useCurrency } from '../common/services';

export function ExpenseRow({ expense, onPress }: { expense: Expense; onPress?: () => void }): ReactNode {
  const currency = useCurrency();
  return (
    <ListRow
      title={expense.category}
      subtitle={joinDetails(EXPENSE_TEXT.paidByLabels[expense.paidBy], expense.note)}
      badge={isVoid(expense) ? { label: ENTRY_BADGE_TEXT.void, tone: 'muted' } : null}
      value={formatMoney(expense.amount, currency)}
      valueTone={isVoid(expense) ? 'muted' : 'text'}
      isStruckOut={isVoid(expense)}
      onPress={onPress}
    />
  );
}
