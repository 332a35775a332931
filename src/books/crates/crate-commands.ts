import { type CrateField, hasCrates, parseCrateCounts } from '../../domain/crates';
import { requirePastOrToday } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import { isVoid } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { encodePreset } from '../../domain/presets';
import { parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import { recordAdjustment } from '../adjustments/adjustment-commands';
import type { Transaction } from '../context';
import type { EditOptions } from '../corrections/edit-entry';
import { voidEntry } from '../corrections/void-entry';
import { addToCrateCount, subtractFromCrateCount } from '../entries/crate-counts';
import { getEntry } from '../entries/entry-queries';
import type { CrateMove } from '../market-tables';
import { recordAudit, updateRow } from '../record-audit';

export interface CrateMoveRequest extends Pick<CrateMove, 'customerId' | 'kind' | 'date' | CrateField> {
  /** For a loss: an ordinary charge to the customer's account. */
  chargeAmount?: Money | null;
  /** Set by `saveRound`. */
  roundId?: number;
  decisions?: Decisions;
}

/** Returns the new move's id. Crates are no money, so a closed day blocks only a charge. */
export async function recordCrateMove(tx: Transaction, request: CrateMoveRequest): Promise<number> {
  const { customerId, kind, chargeAmount: amount = null, roundId, decisions } = request;
  const date = requirePastOrToday(request.date, tx.today);
  const fields = { customerId, date, ...parseCrateCounts(request) };
  if (!hasCrates(fields))
    throw new RuleError({ code: 'crateCountRequired' }, kind === 'loss' ? 'cratesBack' : 'cratesOut');

  const note = encodePreset('cratesNotReturned');
  const chargeId =
    amount === null ? null : await recordAdjustment(tx, { kind: 'charge', customerId, date, amount, note, decisions });
  const { id } = await tx.db
    .insertInto('crateMove')
    .values({ ...fields, kind, chargeId, roundId, createdAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addToCrateCount(tx, 'crateMove', { ...fields, id });
  await recordAudit(tx, {
    entity: 'crateMove',
    entityId: id,
    action: 'create',
    after: { ...fields, crateMoveKind: kind },
  });
  return id;
}

/** Voids the charge for lost crates too. */
export async function voidCrateMove(tx: Transaction, moveId: number, options: EditOptions): Promise<void> {
  const reason = parseReason(options.reason);
  const before = await tx.db.selectFrom('crateMove').selectAll().where('id', '=', moveId).executeTakeFirstOrThrow();
  if (isVoid(before)) throw new RuleError({ code: 'alreadyVoid' });
  await subtractFromCrateCount(tx, 'crateMove', before);
  await updateRow(tx, 'crateMove', { action: 'void', before, changes: { voidReason: reason }, reason });
  if (before.chargeId !== null && !isVoid(await getEntry(tx, before.chargeId))) {
    await voidEntry(tx, { entryId: before.chargeId, ...options });
  }
}
