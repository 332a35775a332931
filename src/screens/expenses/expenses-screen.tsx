import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { type ExpenseListItem, getExpensePage, sumCurrentMonthExpenses } from '../../books/expenses/expense-queries';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import { groupBy } from '../../lib/collections';
import { formatRelativeDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SectionList } from '../../ui/list';
import type { ListSection } from '../../ui/list-cells';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { useBooksQuery, usePagedQuery } from '../common/use-books-query';
import { useAppNavigation } from '../routes';
import { ExpenseRow } from './expense-row';

function buildDaySections(
  t: Translator,
  expenses: ExpenseListItem[],
  currency: Currency,
  today: IsoDate,
): ListSection<ExpenseListItem>[] {
  return [...groupBy(expenses, (expense) => expense.date)].map(([date, items]) => ({
    title: joinDetails(formatRelativeDate(t, date, today), formatMoney(items[0]?.dayTotal ?? 0, currency)),
    items,
  }));
}

export function ExpensesScreen(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const { rows, loadNextPage } = usePagedQuery(getExpensePage, null);
  const monthTotal = useBooksQuery(sumCurrentMonthExpenses);

  return (
    <Screen
      title={t('expenses.title')}
      subtitle={monthTotal === undefined ? '' : t('expenses.monthTotal', { amount: formatMoney(monthTotal, currency) })}
      scrolls={false}
      footer={
        <Button icon={Plus} label={t('expenses.newExpense')} onPress={() => navigation.navigate('ExpenseForm')} />
      }
    >
      {rows && (
        <SectionList
          sections={buildDaySections(t, rows, currency, today)}
          getKey={(expense) => expense.id}
          renderItem={(expense) => (
            <ExpenseRow
              expense={expense}
              onPress={() => navigation.navigate('ExpenseForm', { expenseId: expense.id })}
            />
          )}
          onEndReached={loadNextPage}
          empty={<EmptyState icon={Wallet} title={t('expenses.empty')} message={t('expenses.emptyMessage')} />}
        />
      )}
    </Screen>
  );
}
