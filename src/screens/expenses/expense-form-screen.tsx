import type { ReactNode } from 'react';
import { listAuditHistory } from '../../books/audit/audit-records';
import { isDayClosed } from '../../books/entries/guards';
import { getExpense } from '../../books/expenses/expense-commands';
import type { Expense } from '../../books/tables';
import { ENTRY_TEXT } from '../../text/entry-details';
import { EXPENSE_TEXT } from '../../text/expenses';
import { formatDate } from '../../text/format-date';
import { Banner } from '../../ui/banner';
import { BlankScreen } from '../../ui/blank-screen';
import { RowGroup } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { AuditHistory } from '../audit/audit-history';
import { ReopenButton } from '../closing/reopen-button';
import type { RouteProps } from '../navigation';
import { useBooksQuery } from '../common/use-books-query';
import { ExpenseForm } from './expense-form';
import { ExpenseRow } from './expense-row';

/** Read-only when the expense is void or its day is closed. */
function StoredExpense({ expense }: { expense: Expense }): ReactNode {
  const { id, date, voidReason } = expense;
  const isClosed = useBooksQuery(isDayClosed, date);
  const history = <AuditHistory records={useBooksQuery(listAuditHistory, 'expense', id) ?? []} />;
  if (isClosed === undefined) return <BlankScreen />;
  if (voidReason === null && !isClosed) return <ExpenseForm expense={expense}>{history}</ExpenseForm>;

  return (
    <Screen
      title={EXPENSE_TEXT.expense}
      subtitle={formatDate(date)}
      footer={voidReason === null && <ReopenButton date={date} />}
    >
      {voidReason === null ? (
        <Banner tone="warning" message={EXPENSE_TEXT.describeClosedDay(formatDate(date))} />
      ) : (
        <Banner tone="muted" title={ENTRY_TEXT.voidTitle} message={voidReason} />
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
