import { bounceCheque, clearCheque, presentChequeAgain, revertCheque } from '../../../src/books/bank/cheque-commands';
import { reconcileTransfer, unreconcileTransfer } from '../../../src/books/bank/transfer-commands';
import { MAX_DATE } from '../model/account';
import * as chequeModel from '../model/cheques';
import * as paymentModel from '../model/payments';
import type { Model, ModelEntry } from '../model/state';
import {
  buildEditOptions,
  createStep,
  type Operation,
  type OperationInput,
  selectDate,
  selectEntry,
  selectItem,
} from './operation';

function selectChequeEvent(
  model: Model,
  input: OperationInput,
  statuses: ModelEntry['chequeStatus'][],
): { paymentId: number; date: string } | null {
  const cheque = selectEntry(
    model,
    input,
    ({ chequeStatus }) => chequeStatus !== null,
    ({ chequeStatus }) => statuses.includes(chequeStatus),
  );
  return cheque && { paymentId: cheque.id, date: selectDate(model, input) };
}

function selectTransfer(model: Model, input: OperationInput): ModelEntry | null {
  return selectEntry(model, input, ({ kind, method }) => kind === 'payment' && method === 'transfer');
}

export const BANK_OPERATIONS: Record<string, Operation> = {
  clearCheque: {
    weight: 2,
    planStep(model, input) {
      const event = selectChequeEvent(model, input, ['pending']);
      return event && createStep(clearCheque, chequeModel.clearCheque, [event], MAX_DATE);
    },
  },
  bounceCheque: {
    weight: 7,
    planStep(model, input) {
      const event = selectChequeEvent(model, input, ['pending']);
      if (!event) return null;
      const { reason: note, decisions } = buildEditOptions(model, input);
      const request = { ...event, charge: selectItem([0, input.secondAmount], input.variantIndex), note, decisions };
      return createStep(bounceCheque, chequeModel.bounceCheque, [request], event.date);
    },
  },
  revertCheque: {
    weight: 3,
    planStep(model, input) {
      const event = selectChequeEvent(model, input, ['cleared', 'bounced']);
      if (!event) return null;
      const request = { paymentId: event.paymentId, ...buildEditOptions(model, input) };
      return createStep(revertCheque, chequeModel.revertCheque, [request], null);
    },
  },
  presentChequeAgain: {
    weight: 2,
    planStep(model, input) {
      const event = selectChequeEvent(model, input, ['bounced']);
      return event && createStep(presentChequeAgain, chequeModel.presentChequeAgain, [event], event.date);
    },
  },
  reconcileTransfer: {
    weight: 1,
    planStep(model, input) {
      const transfer = selectTransfer(model, input);
      return (
        transfer &&
        createStep(reconcileTransfer, paymentModel.reconcileTransfer, [{ paymentId: transfer.id }], MAX_DATE)
      );
    },
  },
  unreconcileTransfer: {
    weight: 1,
    planStep(model, input) {
      const transfer = selectTransfer(model, input);
      return transfer && createStep(unreconcileTransfer, paymentModel.unreconcileTransfer, [transfer.id], MAX_DATE);
    },
  },
};
