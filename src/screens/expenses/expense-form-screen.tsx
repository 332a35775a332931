import type { ReactNode } from 'react';
import { listAuditHistory } from '../../books/audit/audit-records';
import { isDayClosed } from '../../books/entries/guards';
import { getExpense } from '../../books/expenses/expense-commands';
import type { Expense } from '../../books/tables';
import { formatDate } from '../../text/format-date';
import { formatReason } from '../../text/presets';
import { Banner } from '../../ui/banner';
import { BlankScreen } from '../../ui/blank-screen';
import { RowGroup } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { AuditHistory } from '../audit/audit-history';
import { ReopenButton } from '../closing/reopen-button';
import { useBooksQuery } from '../common/use-books-query';
import type { RouteProps } from '../routes';
import { ExpenseForm } from './expense-form';
import { ExpenseRow } from './expense-row';

/** Read-only when the expense is void or its day is closed. */
function StoredExpense({ expense }: { expense: Expense }): ReactNode {
  const t = useTranslator();
  const { id, date, voidReason } = expense;
  const isClosed = useBooksQuery(isDayClosed, date);
  const history = <AuditHistory records={useBooksQuery(listAuditHistory, 'expense', id) ?? []} />;
  if (isClosed === undefined) return <BlankScreen />;
  if (voidReason === null && !isClosed) return <ExpenseForm expense={expense}>{history}</ExpenseForm>;

  return (
    <Screen
      title={t('expenses.expense')}
      subtitle={formatDate(t, date)}
      footer={voidReason === null && <ReopenButton date={date} />}
    >
      {voidReason === null ? (
        <Banner tone="warning" message={t('expenses.closedDay', { date: formatDate(t, date) })} />
      ) : (
        <Banner tone="muted" title={t('entry.voidTitle')} message={formatReason(t, voidReason)} />
      )}
      <RowGroup>
        <ExpenseRow expense={expense} />
      </RowGroup>
      {history}
    </Screen>
  );
}

function ExpenseLoader({ expenseId }: { expenseId: number }): ReactNode {
  const expense = useBooksQuery(getExpense, expenseId);
  return expense ? <StoredExpense expense={expense} /> : <BlankScreen />;
}

export function ExpenseFormScreen({ route: { params } }: RouteProps<'ExpenseForm'>): ReactNode {
  if (params && 'expenseId' in params) return <ExpenseLoader expenseId={params.expenseId} />;
  return <ExpenseForm date={params?.date} />;
}
