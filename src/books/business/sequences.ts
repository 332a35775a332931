import { requireIntegerInRange } from '../../domain/decimal';
import type { ReadContext, Transaction } from '../context';
import { recordAudit } from '../record-audit';
import { queryOneRow } from '../sql/query-rows';
import type { SequenceName } from '../tables';

export const MAX_SEQUENCE_NUMBER = 999_999_999_999;
const FIELD_NAMES = { bill: 'nextBillNumber', receipt: 'nextReceiptNumber' } as const;

export async function getNextNumber({ db }: ReadContext, name: SequenceName): Promise<number> {
  const row = await db.selectFrom('sequence').select('nextNumber').where('name', '=', name).executeTakeFirstOrThrow();
  return row.nextNumber;
}

/** Reserves `count` consecutive numbers and returns the first. */
export async function reserveNumbers(tx: Transaction, name: SequenceName, count = 1): Promise<number> {
  const row = await queryOneRow<{ nextNumber: number }>(
    tx,
    'UPDATE sequence SET nextNumber = nextNumber + ? WHERE name = ? RETURNING nextNumber',
    [count, name],
  );
  return row.nextNumber - count;
}

/** A sequence only moves forward, so that no number is used twice. */
export async function raiseNextNumber(tx: Transaction, name: SequenceName, nextNumber: number): Promise<void> {
  const field = FIELD_NAMES[name];
  const current = await getNextNumber(tx, name);
  if (nextNumber === current) return;
  requireIntegerInRange(nextNumber, { min: current, max: MAX_SEQUENCE_NUMBER }, field);

  await reserveNumbers(tx, name, nextNumber - current);
  await recordAudit(tx, {
    entity: 'business',
    entityId: null,
    action: 'edit',
    before: { [field]: current },
    after: { [field]: nextNumber },
  });
}

export async function raiseNextNumbers(tx: Transaction, nextNumbers: Record<SequenceName, number>): Promise<void> {
  await raiseNextNumber(tx, 'bill', nextNumbers.bill);
  await raiseNextNumber(tx, 'receipt', nextNumbers.receipt);
}
