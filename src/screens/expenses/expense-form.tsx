import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { isDayClosed } from '../../books/entries/guards';
import { editExpense, recordExpense, voidExpense } from '../../books/expenses/expense-commands';
import { listExpenseCategories } from '../../books/expenses/expense-queries';
import type { Expense } from '../../books/tables';
import type { IsoDate } from '../../domain/date';
import { parseMoney } from '../../domain/money';
import { PRESET_CATEGORIES } from '../../domain/presets';
import { formatMoneyInput } from '../../text/format-money';
import { formatLabel, resolveLabel } from '../../text/presets';
import { FormChipGroup, FormTextField } from '../../ui/fields/form-fields';
import { useTranslator } from '../../ui/use-translator';
import { ClosedDayNotice } from '../common/closed-day-notice';
import { DraftSheetButton } from '../common/draft-sheet-button';
import { EntryDateField } from '../common/entry-date-field';
import { ReasonSheet } from '../common/failure-notice';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { PresetField, ReasonField } from '../common/reason-field';
import { useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useDateRollover } from '../common/use-date-rollover';
import { useFormDraft } from '../common/use-draft';
import { useAppNavigation } from '../routes';

function VoidExpenseButton({ expenseId }: { expenseId: number }): ReactNode {
  const t = useTranslator();
  return (
    <DraftSheetButton
      sheetName="voidExpense"
      variant="link"
      label={t('common.void')}
      renderSheet={(onClose) => (
        <ReasonSheet
          draftKey={`voidExpense ${expenseId}`}
          isDestructive
          title={t('expenses.voidTitle')}
          message={t('expenses.voidMessage')}
          confirmLabel={t('common.void')}
          suggestions={['enteredTwice', 'enteredByMistake']}
          command={(tx, reason) => voidExpense(tx, { expenseId, reason })}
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
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const categories = useBooksQuery(listExpenseCategories, PRESET_CATEGORIES) ?? [];
  const form = useForm({
    defaultValues: {
      amount: formatMoneyInput(expense?.amount ?? null, currency),
      category: expense ? formatLabel(t, expense.category) : '',
      paidBy: expense?.paidBy ?? 'cash',
      date: expense?.date ?? date ?? today,
      note: expense?.note ?? '',
      reason: '',
    },
  });
  useDateRollover(form, !expense && date === undefined);
  const draft = useFormDraft(form);
  const action = useFormAction(form, {
    async execute(values) {
      const amount = parseMoney(values.amount, currency, 'amount');
      const request = { ...values, amount, category: resolveLabel(t, values.category, categories) };
      if (expense) await draft.write(editExpense, expense.id, request);
      else await draft.write(recordExpense, request);
    },
    onSuccess: navigation.goBack,
  });
  const chosenDate = useWatch({ control: form.control, name: 'date' });
  const isClosed = useBooksQuery(isDayClosed, chosenDate) ?? false;

  return (
    <FormScreen
      title={expense ? t('expenses.editExpense') : t('expenses.newExpense')}
      actions={expense && <VoidExpenseButton expenseId={expense.id} />}
      form={form}
      action={action}
      submitLabel={t('expenses.save')}
      footer={isClosed && !action.failure && <ClosedDayNotice date={chosenDate} />}
    >
      <MoneyField form={form} name="amount" label={t('common.amount')} variant="display" autoFocus={!expense} />
      <PresetField
        form={form}
        name="category"
        formatValue={formatLabel}
        label={t('expenses.category')}
        suggestions={{ label: t('expenses.usualCategories'), values: categories }}
      />
      <FormChipGroup
        form={form}
        name="paidBy"
        label={t('expenses.paidBy')}
        options={['cash', 'bank']}
        getLabel={(option) => t(`expenses.paidByOptions.${option}`)}
      />
      <EntryDateField form={form} name="date" />
      <FormTextField form={form} name="note" label={t('common.note')} />
      {expense && <ReasonField form={form} name="reason" suggestions={['wrongAmount', 'wrongCategory', 'wrongDate']} />}
      {children}
    </FormScreen>
  );
}
