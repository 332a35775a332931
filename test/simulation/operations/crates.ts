import * as crateModel from '../model/crates';
import { recordCrateMove, voidCrateMove } from '../../../src/books/crates/crate-commands';
import { buildEditOptions, createStep, type Operation, selectItem, selectRow } from './operation';
import { buildCrates, selectAccountFields } from './trading';

export const CRATE_OPERATIONS: Record<string, Operation> = {
  recordCrateMove: {
    weight: 3,
    planStep(model, input) {
      const variants = [
        { kind: 'exchange', ...buildCrates(input) },
        { kind: 'opening', cratesOut: 6, cratesBack: null },
        { kind: 'loss', cratesOut: null, cratesBack: 2 },
        { kind: 'loss', cratesOut: null, cratesBack: 1, chargeAmount: input.secondAmount },
      ] as const;
      const { decisions } = buildEditOptions(model, input);
      const request = { ...selectAccountFields(model, input), ...selectItem(variants, input.targetIndex), decisions };
      return createStep(recordCrateMove, crateModel.recordCrateMove, [request], request.date);
    },
  },
  voidCrateMove: {
    weight: 2,
    planStep(model, input) {
      const move = selectRow(model.crateMoves, input);
      return (
        move && createStep(voidCrateMove, crateModel.voidCrateMove, [move.id, buildEditOptions(model, input)], null)
      );
    },
  },
};
