import { closeDay, reopenDay } from '../../../src/books/closing/close-commands';
import {
  editExpense,
  type ExpenseInput,
  recordExpense,
  voidExpense,
} from '../../../src/books/expenses/expense-commands';
import type { DatedTotals } from '../../../src/domain/day-close';
import { MAX_DATE } from '../model/account';
import * as officeModel from '../model/office';
import { listClosedDates } from '../model/rules';
import { type Model, shiftDate } from '../model/state';
import { createStep, type Operation, type OperationInput, selectDate, selectItem, selectRow } from './operation';

function buildExpense(model: Model, input: OperationInput): ExpenseInput {
  const paidBy = input.method === 'transfer' ? 'bank' : 'cash';
  return { date: selectDate(model, input), category: 'Ice', amount: input.amount, paidBy };
}

/** Up to two of the days before `date`. For valid input they are open. */
function selectEarlierDays(model: Model, input: OperationInput, date: string): DatedTotals[] {
  return selectItem([[], [], [-1], [-3, -1]], input.targetIndex)
    .map((dayOffset) => shiftDate(date, dayOffset))
    .filter((earlierDate) => input.isInvalid || !listClosedDates(model).includes(earlierDate))
    .map((earlierDate) => ({ date: earlierDate, totals: officeModel.getDayTotals(model, earlierDate) }));
}

export const OFFICE_OPERATIONS: Record<string, Operation> = {
  recordExpense: {
    weight: 2,
    planStep: (model, input) =>
      createStep(recordExpense, officeModel.recordExpense, [buildExpense(model, input)], MAX_DATE),
  },
  editExpense: {
    weight: 1,
    planStep(model, input) {
      const expense = selectRow(model.expenses, input);
      const request = { ...buildExpense(model, input), reason: input.reason };
      return expense && createStep(editExpense, officeModel.editExpense, [expense.id, request], MAX_DATE);
    },
  },
  voidExpense: {
    weight: 1,
    planStep(model, input) {
      const expense = selectRow(model.expenses, input);
      if (!expense) return null;
      return createStep(
        voidExpense,
        officeModel.voidExpense,
        [{ expenseId: expense.id, reason: input.reason }],
        MAX_DATE,
      );
    },
  },
  closeDay: {
    weight: 3,
    planStep(model, input) {
      const date = selectDate(model, input);
      const totals = officeModel.getDayTotals(model, date);
      const request = {
        date,
        confirmedTotals: input.isInvalid ? { ...totals, cashField: totals.cashField + 1 } : totals,
        earlierDays: selectEarlierDays(model, input, date),
        countedCash: input.amount,
        [selectItem(['openingCash', 'bankedCash', 'retainedCash'], input.variantIndex)]: input.secondAmount,
      };
      return createStep(closeDay, officeModel.closeDay, [request], MAX_DATE);
    },
  },
  reopenDay: {
    weight: 3,
    planStep(model, input) {
      const date = selectRow(listClosedDates(model), input) ?? model.today;
      return createStep(reopenDay, officeModel.reopenDay, [{ date, reason: input.reason }], MAX_DATE);
    },
  },
  moveClock: {
    weight: 12,
    planStep(model, input) {
      const today = shiftDate(model.today, selectItem([1, 1, 1, 1, 1, 2, 2, 7, 23, -1, -3], input.variantIndex));
      return {
        args: [today],
        applyToBooks: null,
        applyToModel: (next) => Object.assign(next, { today }),
        eventDate: MAX_DATE,
      };
    },
  },
};
