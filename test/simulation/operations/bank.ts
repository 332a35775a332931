import { bounceCheque, clearCheque, presentChequeAgain, revertCheque } from '../../../src/books/bank/cheque-commands';
import { reconcileTransfer, unreconcileTransfer } from '../../../src/books/bank/transfer-commands';
import { confirmBankMatches } from '../../../src/books/imports/bank-matches';
import { MAX_DATE } from '../model/account';
import * as bankMatchModel from '../model/bank-matches';
import * as chequeModel from '../model/cheques';
import * as paymentModel from '../model/payments';
import { listEntries, type Model, type ModelEntry } from '../model/state';
import {
  buildEditOptions,
  createStep,
  type Operation,
  type OperationInput,
  selectDate,
  selectEntry,
  selectItem,
  selectRow,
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
  confirmBankMatches: {
    weight: 3,
    planStep(model, input) {
      const payment = selectRow(
        listEntries(model, ({ kind, method }) => kind === 'payment' && method !== 'cash'),
        input,
      );
      if (!payment) return null;
      const isCredit = payment.method === 'transfer' || selectItem([true, false], input.variantIndex);
      const text = { narration: 'CLG', reference: null, chequeNumber: null, fingerprint: 'clg' };
      const line = { date: selectDate(model, input), amount: -payment.amount, isCredit, ...text };
      const { decisions } = buildEditOptions(model, input);
      const eventDate = line.date < model.today ? line.date : model.today;
      return createStep(
        confirmBankMatches,
        bankMatchModel.confirmBankMatches,
        [[{ paymentId: payment.id, line }], decisions],
        eventDate,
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
