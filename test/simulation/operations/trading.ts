import * as correctionModel from '../model/corrections';
import * as paymentModel from '../model/payments';
import * as saleModel from '../model/sales';
import { voidEntry } from '../../../src/books/corrections/void-entry';
import { editPayment, type PaymentRequest, recordPayment } from '../../../src/books/payments/payment-commands';
import { editSale, recordSale, type SaleRequest } from '../../../src/books/sales/sale-commands';
import type { CrateCounts } from '../../../src/domain/crates';
import type { AllocationChoice } from '../../../src/domain/payment-plan';
import { previewSaleForm } from '../form-previews';
import { getBalance, getRemaining, listOpenEntries } from '../model/account';
import { type Model, type ModelEntry, shiftDate } from '../model/state';
import {
  buildEditOptions,
  createStep,
  type Operation,
  type OperationInput,
  selectCustomerId,
  selectDate,
  selectEntry,
  selectItem,
} from './operation';

type SaleContent = Pick<SaleRequest, 'lines' | 'discount'>;

function buildFishLine(rate: number, quantityThousandths = 1000): SaleRequest['lines'][number] {
  return { item: 'Sardine', unit: 'kg', quantityThousandths, rate };
}

export function buildSaleContent({ amount, secondAmount, variantIndex }: OperationInput): SaleContent {
  const variants: SaleContent[] = [
    { lines: [buildFishLine(amount)] },
    { lines: [buildFishLine(amount, 1005), { item: 'Ice', unit: null, amount: secondAmount }] },
    { lines: [buildFishLine(amount, 2500 + variantIndex)], discount: secondAmount },
    { lines: [buildFishLine(amount), { item: 'Seer', unit: 'kg', amount: secondAmount }] },
  ];
  return selectItem(variants, variantIndex);
}

export function buildCrates({ variantIndex }: OperationInput): CrateCounts {
  return {
    cratesOut: selectItem([null, 3, 4, null, 12], variantIndex),
    cratesBack: selectItem([null, 5, null], variantIndex),
  };
}

/** Undefined leaves the crates of an edited record as they are. */
export function selectCrates(input: OperationInput): CrateCounts | undefined {
  return input.editedFields.includes('details') ? buildCrates(input) : undefined;
}

/** Returns the customer and date for a new entry or, given `edited`, for its edit. */
export function selectAccountFields(
  model: Model,
  input: OperationInput,
  edited?: Pick<ModelEntry, 'customerId' | 'date'>,
): { customerId: number; date: string } {
  return {
    customerId: !edited || input.editedFields.includes('customer') ? selectCustomerId(model, input) : edited.customerId,
    date: !edited || input.editedFields.includes('date') ? selectDate(model, input) : edited.date,
  };
}

function buildChoices(model: Model, input: OperationInput, payment: PaymentRequest): AllocationChoice[] {
  const entries = input.isInvalid ? model.entries : listOpenEntries(model, payment.customerId);
  const debits = entries.filter(({ amount }) => amount > 0).slice(-1 - (input.targetIndex % 2));
  const share = Math.floor(payment.amount / debits.length);
  return debits.map((debit) => ({
    debitId: debit.id,
    amount: input.isInvalid ? input.secondAmount : Math.min(share, getRemaining(model, debit)),
  }));
}

function buildPayment(model: Model, input: OperationInput, edited?: ModelEntry): PaymentRequest {
  const accountFields = selectAccountFields(model, input, edited);
  const unchanged = input.editedFields.includes('details') ? undefined : edited;
  return {
    ...accountFields,
    crates: selectCrates(input),
    amount: !edited || input.editedFields.includes('amount') ? input.amount : -edited.amount,
    method: unchanged?.method ?? input.method,
    place: unchanged?.place ?? input.place,
    chequeNumber: input.reason === '' ? '' : '004417',
    chequeDate: unchanged?.chequeDate ?? shiftDate(accountFields.date, selectItem([0, 0, -2, 3], input.targetIndex)),
  };
}

export const TRADING_OPERATIONS: Record<string, Operation> = {
  recordSale: {
    weight: 16,
    planStep(model, input) {
      const request = {
        ...selectAccountFields(model, input),
        ...buildSaleContent(input),
        crates: selectCrates(input),
        decisions: buildEditOptions(model, input).decisions,
      };
      return {
        ...createStep(recordSale, saleModel.recordSale, [request], request.date),
        previewForm: previewSaleForm(model, { customerId: request.customerId }, request),
      };
    },
  },
  recordPayment: {
    weight: 20,
    planStep(model, input) {
      const payment = buildPayment(model, input);
      const choices = buildChoices(model, input, payment);
      const remainder = Math.max(getBalance(model, payment.customerId) - payment.amount, 0);
      const variants = [
        {},
        { choices },
        { waivedAmount: remainder },
        { choices, waivedAmount: Math.min(input.secondAmount, remainder + 1) },
        { recoversWriteOff: false },
        { amount: payment.amount + remainder + input.secondAmount },
      ];
      const { decisions } = buildEditOptions(model, input);
      const request = { ...payment, ...selectItem(variants, input.variantIndex), decisions };
      return {
        ...createStep(recordPayment, paymentModel.recordPayment, [request], request.date),
        paymentRequest: request,
      };
    },
  },
  editSale: {
    weight: 7,
    planStep(model, input) {
      const sale = selectEntry(model, input, ({ kind }) => kind === 'sale');
      if (!sale) return null;
      const content = input.editedFields.includes('amount')
        ? buildSaleContent(input)
        : { lines: [buildFishLine(sale.subtotal ?? 0)], discount: sale.discount ?? 0 };
      const request = {
        ...selectAccountFields(model, input, sale),
        ...content,
        crates: selectCrates(input),
        ...buildEditOptions(model, input, 'move'),
      };
      return {
        ...createStep(editSale, saleModel.editSale, [sale.id, request], null),
        previewForm: previewSaleForm(model, { saleId: sale.id }, request),
      };
    },
  },
  editPayment: {
    weight: 7,
    planStep(model, input) {
      const edited = selectEntry(model, input, ({ kind }) => kind === 'payment');
      if (!edited) return null;
      const payment = buildPayment(model, input, edited);
      const variants = [{}, {}, { choices: [] }, { choices: buildChoices(model, input, payment) }];
      const request = { ...payment, ...selectItem(variants, input.variantIndex), ...buildEditOptions(model, input) };
      return createStep(editPayment, paymentModel.editPayment, [edited.id, request], null);
    },
  },
  voidEntry: {
    weight: 7,
    planStep(model, input) {
      const entry = selectEntry(model, input, ({ kind }) => kind !== 'bounce' && kind !== 'reversal');
      if (!entry) return null;
      const request = { entryId: entry.id, ...buildEditOptions(model, input) };
      return createStep(voidEntry, correctionModel.voidEntry, [request], null);
    },
  },
};
