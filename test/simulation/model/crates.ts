import type { EditOptions } from '../../../src/books/corrections/edit-entry';
import type { CrateMoveRequest } from '../../../src/books/crates/crate-commands';
import { recordAdjustment } from './adjustments';
import { voidEntry } from './corrections';
import { checkNotVoid, checkReason } from './rules';
import { addViolationIf, getRow, listEntries, type Model } from './state';
import { isWaiting } from './waiting-bills';

export function countCrates(model: Model, customerId: number): number {
  const records = [...model.entries, ...model.crateMoves].filter(({ voidReason }) => voidReason === null);
  return [...records, ...model.waitingBills.filter(isWaiting)]
    .filter((record) => record.customerId === customerId)
    .reduce((count, { cratesOut, cratesBack }) => count + (cratesOut ?? 0) - (cratesBack ?? 0), 0);
}

export function recordCrateMove(model: Model, request: CrateMoveRequest): void {
  const { customerId, kind, date, cratesOut, cratesBack, chargeAmount: amount = null, roundId = null } = request;
  addViolationIf(model, date > model.today, 'futureDate');
  addViolationIf(model, cratesOut === null && cratesBack === null, 'crateCountRequired');
  if (amount !== null)
    recordAdjustment(model, { kind: 'charge', customerId, date, amount, decisions: request.decisions });
  const chargeId = amount === null ? null : model.entries.length;
  const id = model.crateMoves.length + 1;
  model.crateMoves.push({ id, customerId, kind, date, cratesOut, cratesBack, chargeId, roundId, voidReason: null });
}

export function voidCrateMove(model: Model, moveId: number, options: EditOptions): void {
  const move = getRow(model.crateMoves, moveId);
  checkReason(model, options.reason);
  checkNotVoid(model, move);
  move.voidReason = options.reason;
  for (const charge of listEntries(model, ({ id }) => id === move.chargeId))
    voidEntry(model, { entryId: charge.id, ...options });
}
