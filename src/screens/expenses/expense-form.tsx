import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { editExpense, recordExpense, voidExpense } from '../../books/expenses/expense-commands';
import { listExpenseCategories } from '../../books/expenses/expense-queries';
import type { Expense } from '../../books/tables';
import type { IsoDate } from '../../domain/date';
import { parseMoney } from '../../domain/money';
import { normalizeName } from '../../domain/names';
import { COMMON_TEXT } from '../../text/common';
import { EXPENSE_TEXT } from '../../text/expenses';
import { formatMoneyInput } from '../../text/format-money';
import { FormChipGroup, FormTextField } from '../../ui/fields/form-fields';
import { SheetButton } from '../../ui/sheet-button';
import { ReasonSheet } from '../common/failure-notice';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { ReasonField } from '../common/reason-field';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useFormCommand } from '../common/use-command';
import { useDateRollover } from '../common/use-date-rollover';
import { EntryDateField } from '../entry/entry-date-field';
import { useAppNavigation } from '../navigation';

function VoidExpenseButton({ expenseId }: { expenseId: number }): ReactNode {
  const books = useBooks();
  return (
    <SheetButton
      variant="link"
      label={COMMON_TEXT.void}
      renderSheet={(onClose) => (
        <ReasonSheet
          isDestructive
          title={EXPENSE_TEXT.voidTitle}
          message={EXPENSE_TEXT.voidMessage}
          confirmLabel={COMMON_TEXT.void}
          suggestions={EXPENSE_TEXT.voidReasons}
          execute={(reason) => books.write(voidExpense, { expenseId, reason })}
          onClose={onClose}
        />
      )}
    />
  );
}

interface ExpenseFormProps {
  /** The expense to edit. Without it the form records a new one. */
  expense?: Expense;
  /** The initial date of a new expense. Defaults to today. */
  date?: IsoDate;
  children?: ReactNode;
}

export function ExpenseForm({ expense, date, children }: ExpenseFormProps): ReactNode {
  const navigation = useAppNavigation();
  const books = useBooks();
  const currency = useCurrency();
  const today = useToday();
  const categories = useBooksQuery(listExpenseCategories, EXPENSE_TEXT.defaultCategories) ?? [];
  const form = useForm({
    defaultValues: {
      amount: formatMoneyInput(expense?.amount ?? null, currency),
      category: expense?.category ?? '',
      paidBy: expense?.paidBy ?? 'cash',
      date: expense?.date ?? date ?? today,
      note: expense?.note ?? '',
      reason: '',
    },
  });
  useDateRollover(form, !expense && date === undefined);
  const command = useFormCommand(form, {
    async execute(values) {
      const knownCategory = categories.find((name) => normalizeName(name) === normalizeName(values.category));
      const amount = parseMoney(values.amount, currency, 'amount');
      const request = { ...values, amount, category: knownCategory ?? values.category };
      if (expense) await books.write(editExpense, expense.id, request);
      else await books.write(recordExpense, request);
    },
    onSuccess: navigation.goBack,
  });

  return (
    <FormScreen
      title={expense ? EXPENSE_TEXT.editExpense : EXPENSE_TEXT.newExpense}
      actions={expense && <VoidExpenseButton expenseId={expense.id} />}
      form={form}
      command={command}
      submitLabel={EXPENSE_TEXT.save}
    >
      <MoneyField form={form} name="amount" label={COMMON_TEXT.amount} variant="display" autoFocus={!expense} />
      <FormTextField
        form={form}
        name="category"
        label={EXPENSE_TEXT.category}
        suggestions={{ label: EXPENSE_TEXT.usualCategories, values: categories }}
      />
      <FormChipGroup form={form} name="paidBy" label={EXPENSE_TEXT.paidBy} labels={EXPENSE_TEXT.paidByOptions} />
      <EntryDateField form={form} name="date" />
      <FormTextField form={form} name="note" label={COMMON_TEXT.note} />
      {expense && <ReasonField form={form} name="reason" suggestions={EXPENSE_TEXT.editReasons} />}
      {children}
    </FormScreen>
  );
}
