import { recordAdjustment } from '../../../src/books/adjustments/adjustment-commands';
import { setOpeningBalance } from '../../../src/books/adjustments/opening-balance';
import { recordReturn } from '../../../src/books/adjustments/record-return';
import { acceptDispute, raiseDispute, rejectDispute } from '../../../src/books/disputes/dispute-commands';
import { getBalance, MAX_DATE } from '../model/account';
import * as adjustmentModel from '../model/adjustments';
import * as disputeModel from '../model/disputes';
import * as saleModel from '../model/sales';
import { type Model, shiftDate } from '../model/state';
import {
  buildEditOptions,
  createStep,
  type Operation,
  type OperationInput,
  selectCustomerId,
  selectDate,
  selectEntry,
  selectItem,
  selectRow,
} from './operation';

function selectDispute(model: Model, input: OperationInput): { id: number } | null {
  const disputes = model.disputes.filter(({ status }) => input.isInvalid || status === 'open');
  return selectRow(disputes, input);
}

export const ADJUSTMENT_OPERATIONS: Record<string, Operation> = {
  recordAdjustment: {
    weight: 9,
    planStep(model, input) {
      const customerId = selectCustomerId(model, input);
      const kind = selectItem(['writeOff', 'writeOff', 'waiver', 'charge', 'refund'] as const, input.variantIndex);
      const amount = selectItem([Math.abs(getBalance(model, customerId)), input.amount], input.targetIndex);
      const request = {
        kind,
        customerId,
        date: selectDate(model, input),
        amount,
        method: input.method,
        decisions: buildEditOptions(model, input).decisions,
      };
      return createStep(recordAdjustment, adjustmentModel.recordAdjustment, [request], request.date);
    },
  },
  recordReturn: {
    weight: 5,
    planStep(model, input) {
      const sale = selectEntry(model, input, ({ kind }) => kind === 'sale');
      if (!sale) return null;
      const { reason: note, decisions } = buildEditOptions(model, input);
      const variants = [{ amount: input.secondAmount }, { lineIndex: 0, quantityThousandths: 505 }] as const;
      const request = {
        saleId: sale.id,
        date: selectDate(model, input),
        note,
        decisions,
        ...selectItem(variants, input.variantIndex),
      };
      return createStep(recordReturn, saleModel.recordReturn, [request], request.date);
    },
  },
  setOpeningBalance: {
    weight: 3,
    planStep(model, input) {
      const date = selectDate(model, input);
      const request = {
        customerId: selectCustomerId(model, input),
        date,
        amount: input.amount * selectItem([1, 1, -1, 0], input.variantIndex),
        owingSince: input.targetIndex === 1 ? null : shiftDate(date, input.isInvalid ? 1 : -10 * input.targetIndex),
        ...buildEditOptions(model, input),
      };
      return createStep(setOpeningBalance, adjustmentModel.setOpeningBalance, [request], null);
    },
  },
  raiseDispute: {
    weight: 6,
    planStep(model, input) {
      const entry = selectEntry(model, input, ({ kind }) => kind === 'sale' || kind === 'payment');
      if (!entry) return null;
      return createStep(
        raiseDispute,
        disputeModel.raiseDispute,
        [{ entryId: entry.id, reason: input.reason }],
        MAX_DATE,
      );
    },
  },
  acceptDispute: {
    weight: 7,
    planStep(model, input) {
      const dispute = selectDispute(model, input);
      if (!dispute) return null;
      const { reason: resolution, decisions } = buildEditOptions(model, input);
      const amount = selectItem([-input.secondAmount, input.amount], input.variantIndex);
      const request = { disputeId: dispute.id, amount, resolution, decisions };
      return createStep(acceptDispute, disputeModel.acceptDispute, [request], model.today);
    },
  },
  rejectDispute: {
    weight: 2,
    planStep(model, input) {
      const dispute = selectDispute(model, input);
      return dispute && createStep(rejectDispute, disputeModel.rejectDispute, [{ disputeId: dispute.id }], MAX_DATE);
    },
  },
};
