import type { ReactNode } from 'react';
import type { Expense } from '../../books/tables';
import { isVoid } from '../../domain/entry';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

export function ExpenseRow({ expense, onPress }: { expense: Expense; onPress?: () => void }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  return (
    <ListRow
      title={formatLabel(t, expense.category)}
      subtitle={joinDetails(t(`expenses.paidByLabels.${expense.paidBy}`), expense.note)}
      badge={isVoid(expense) ? { label: t('entryBadges.void'), tone: 'muted' } : null}
      value={formatMoney(expense.amount, currency)}
      valueTone={isVoid(expense) ? 'muted' : 'text'}
      isStruckOut={isVoid(expense)}
      onPress={onPress}
    />
  );
}
