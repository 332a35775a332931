import * as roundModel from '../model/rounds';
import {
  addRoundStop,
  createRound,
  dropRound,
  saveRound,
  type StopResult,
  undoRound,
} from '../../../src/books/collect/round-commands';
import { ROUND_SCOPES } from '../../../src/books/collect/round-stops';
import { recordOpenedMessage } from '../../../src/books/messages/opened-messages';
import type { Model, ModelRound } from '../model/state';
import {
  buildEditOptions,
  createStep,
  type Operation,
  type OperationInput,
  selectCustomerId,
  selectDate,
  selectItem,
  selectRow,
} from './operation';
import { buildCrates } from './trading';

function selectOpenRound(model: Model, input: OperationInput): ModelRound | null {
  return selectRow(
    model.rounds.filter(({ handedCash, dropReason }) => input.isInvalid || (handedCash ?? dropReason) === null),
    input,
  );
}

/** Each stop pays in cash, pays by the input's method, or pays nothing. */
function buildStopResults({ customerIds }: ModelRound, input: OperationInput): StopResult[] {
  const { amount, secondAmount, method, variantIndex } = input;
  const payments = [
    { amount, method: 'cash' } as const,
    { amount: secondAmount, method, chequeNumber: '004417' },
    null,
  ];
  return customerIds.map((_, index) => ({
    stopNumber: index + 1,
    payment: selectItem(payments, variantIndex + index),
    crates: buildCrates({ ...input, variantIndex: variantIndex * index }),
  }));
}

export const ROUND_OPERATIONS: Record<string, Operation> = {
  createRound: {
    weight: 4,
    planStep(model, input) {
      const scope = selectItem(ROUND_SCOPES, input.variantIndex);
      const request = { date: selectDate(model, input), collector: 'Raju', areas: [], scope };
      return createStep(createRound, roundModel.createRound, [request], null);
    },
  },
  addRoundStop: {
    weight: 1,
    planStep(model, input) {
      const round = selectOpenRound(model, input);
      return (
        round && createStep(addRoundStop, roundModel.addRoundStop, [round.id, selectCustomerId(model, input)], null)
      );
    },
  },
  saveRound: {
    weight: 4,
    planStep(model, input) {
      const round = selectOpenRound(model, input);
      if (!round) return null;
      const result = {
        date: selectDate(model, input),
        stops: buildStopResults(round, input),
        expenses: input.place === 'field' ? [{ category: 'Fuel', amount: input.secondAmount }] : [],
        handedCash: input.amount,
        decisions: buildEditOptions(model, input).decisions,
      };
      return createStep(saveRound, roundModel.saveRound, [round.id, result], result.date);
    },
  },
  undoRound: {
    weight: 3,
    planStep(model, input) {
      const round = selectRow(
        model.rounds.filter(({ handedCash }) => input.isInvalid || handedCash !== null),
        input,
      );
      return round && createStep(undoRound, roundModel.undoRound, [round.id, buildEditOptions(model, input)], null);
    },
  },
  dropRound: {
    weight: 1,
    planStep(model, input) {
      const round = selectOpenRound(model, input);
      return round && createStep(dropRound, roundModel.dropRound, [round.id, input.reason], null);
    },
  },
  recordOpenedMessage: {
    weight: 1,
    planStep(model, input) {
      const customerId = selectCustomerId(model, input);

      return createStep(
        recordOpenedMessage,
        roundModel.recordOpenedMessage,
        [customerId, { kind: 'reminder', customerId }],
        null,
      );
    },
  },
};
