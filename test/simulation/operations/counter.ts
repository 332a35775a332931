import * as cashModel from '../model/cash-sales';
import * as saleModel from '../model/sales';
import * as waitingModel from '../model/waiting-bills';
import { recordReturn } from '../../../src/books/adjustments/record-return';
import { voidEntry } from '../../../src/books/corrections/void-entry';
import { recordCashSale, recordCounterSale } from '../../../src/books/sales/counter-sale';
import { editSale } from '../../../src/books/sales/sale-commands';
import {
  dropWaitingBill,
  editWaitingBill,
  recordWaitingBill,
  restoreWaitingBills,
  setWaitingRates,
  type WaitingBillRequest,
} from '../../../src/books/sales/waiting-commands';
import type { CounterMethod, PaidNow } from '../../../src/domain/sale-terms';
import { buildUnpricedLine } from '../../support/test-books';
import { previewSaleForm, previewSetRates } from '../form-previews';
import { listEntries, type Model, type ModelEntry, type ModelWaitingBill } from '../model/state';
import {
  buildEditOptions,
  createStep,
  type Operation,
  type OperationInput,
  selectDate,
  selectItem,
  selectRow,
} from './operation';
import { buildCrates, buildSaleContent, selectAccountFields, selectCrates } from './trading';

function selectMethod({ method }: OperationInput): CounterMethod {
  return method === 'transfer' ? method : 'cash';
}

function buildPaidNow(input: OperationInput): PaidNow {
  return { method: selectMethod(input), amount: input.secondAmount * 4, isForThisBill: input.place === 'field' };
}

function buildWaitingContent({
  secondAmount,
  variantIndex,
}: OperationInput): Pick<WaitingBillRequest, 'lines' | 'discount'> {
  const seer = buildUnpricedLine('Seer', 1 + (variantIndex % 7) / 8);
  const variants = [
    { lines: [seer] },
    { lines: [seer, buildUnpricedLine('Prawn', 2)] },
    { lines: [seer, { item: 'Ice', unit: null, amount: 150_00 }], discount: secondAmount },
  ];
  return selectItem(variants, variantIndex);
}

function selectCashEntry(model: Model, input: OperationInput, kinds: string[]): ModelEntry | null {
  const entries = listEntries(
    model,
    ({ customerId, kind }) => customerId === cashModel.CASH_CUSTOMER_ID && kinds.includes(kind),
  );
  return selectRow(entries, input);
}

function selectWaitingBill(model: Model, input: OperationInput): ModelWaitingBill | null {
  return selectRow(
    model.waitingBills.filter((bill) => input.isInvalid || waitingModel.isWaiting(bill)),
    input,
  );
}

export const COUNTER_OPERATIONS: Record<string, Operation> = {
  recordCounterSale: {
    weight: 6,
    planStep(model, input) {
      const request = { ...selectAccountFields(model, input), ...buildSaleContent(input) };
      const paidNow = buildPaidNow(input);
      return {
        ...createStep(recordCounterSale, saleModel.recordCounterSale, [request, paidNow], request.date),
        previewForm: previewSaleForm(model, { customerId: request.customerId }, request, paidNow),
      };
    },
  },
  recordCashSale: {
    weight: 3,
    planStep(model, input) {
      const request = {
        customerId: cashModel.CASH_CUSTOMER_ID,
        date: selectDate(model, input),
        ...buildSaleContent(input),
      };
      return {
        ...createStep(recordCashSale, cashModel.recordCashSale, [request, selectMethod(input)], request.date),
        previewForm: previewSaleForm(model, { customerId: request.customerId }, request),
      };
    },
  },
  editCashSale: {
    weight: 2,
    planStep(model, input) {
      const sale = selectCashEntry(model, input, ['sale']);
      if (!sale) return null;
      const request = {
        ...selectAccountFields(model, input, sale),
        ...buildSaleContent(input),
        ...buildEditOptions(model, input),
        customerId: sale.customerId,
        cashMethod: selectMethod(input),
      };
      return {
        ...createStep(editSale, cashModel.editCashSale, [sale.id, request], null),
        previewForm: previewSaleForm(model, { saleId: sale.id }, request),
      };
    },
  },
  returnCashSale: {
    weight: 2,
    planStep(model, input) {
      const sale = selectCashEntry(model, input, ['sale']);
      if (!sale) return null;
      const refundMethod = input.place === 'field' ? selectMethod(input) : undefined;
      const request = { saleId: sale.id, date: selectDate(model, input), amount: input.secondAmount, refundMethod };
      return createStep(recordReturn, cashModel.returnCashSale, [request], request.date);
    },
  },
  voidCashEntry: {
    weight: 1,
    planStep(model, input) {
      const entry = selectCashEntry(model, input, input.isInvalid ? ['payment', 'refund'] : ['sale', 'return']);
      return (
        entry && createStep(voidEntry, cashModel.voidCashEntry, [{ entryId: entry.id, reason: input.reason }], null)
      );
    },
  },
  recordWaitingBill: {
    weight: 5,
    planStep(model, input) {
      const request = {
        ...selectAccountFields(model, input),
        ...buildWaitingContent(input),
        crates: selectCrates(input),
      };
      const paidNow = input.method === 'cheque' ? null : buildPaidNow(input);
      return {
        ...createStep(recordWaitingBill, waitingModel.recordWaitingBill, [request, paidNow], request.date),
        previewForm: previewSaleForm(model, { customerId: request.customerId }, request, paidNow),
      };
    },
  },
  editWaitingBill: {
    weight: 2,
    planStep(model, input) {
      const bill = selectWaitingBill(model, input);
      if (!bill) return null;
      const content = input.editedFields.includes('amount') ? buildSaleContent(input) : buildWaitingContent(input);
      const request = {
        ...selectAccountFields(model, input, bill),
        ...content,
        crates: selectCrates(input),
        ...buildEditOptions(model, input, 'move'),
      };
      return {
        ...createStep(editWaitingBill, waitingModel.editWaitingBill, [bill.id, request], null),
        previewForm: previewSaleForm(model, { waitingBillId: bill.id }, request),
      };
    },
  },
  setWaitingRates: {
    weight: 2,
    planStep(model, input) {
      const item = selectItem(['Seer', 'Seer', 'Prawn'], input.variantIndex);
      const rates = model.waitingBills
        .filter(waitingModel.isWaiting)
        .flatMap(({ id: billId, lines }) =>
          lines.flatMap((line, lineIndex) =>
            line.item === item && line.rate === null ? { billId, lineIndex, rate: input.amount } : [],
          ),
        );
      if (rates.length === 0) return null;
      return {
        ...createStep(setWaitingRates, waitingModel.setWaitingRates, [rates], null),
        previewForm: previewSetRates(model, item, input.amount),
      };
    },
  },
  restoreWaitingBills: {
    weight: 3,
    planStep(model, input) {
      const bill = selectRow(
        model.waitingBills.filter(({ saleId }) => saleId !== null),
        input,
      );
      if (!bill) return null;
      const previousBills = [{ id: bill.id, ...buildWaitingContent(input), ...buildCrates(input) }];
      return createStep(
        restoreWaitingBills,
        waitingModel.restoreWaitingBills,
        [previousBills, buildEditOptions(model, input)],
        null,
      );
    },
  },
  dropWaitingBill: {
    weight: 1,
    planStep(model, input) {
      const bill = selectWaitingBill(model, input);
      return (
        bill &&
        createStep(dropWaitingBill, waitingModel.dropWaitingBill, [bill.id, buildEditOptions(model, input)], null)
      );
    },
  },
};
