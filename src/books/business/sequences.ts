import { requireIntegerInRange } from '../../domain/decimal';
import type { ReadContext, Transaction } from '../context';
import { recordAudit } from '../record-audit';
import { queryOneRow } from '../sql/query-rows';
import type { SequenceName } from '../tables';

export const MAX_SEQUENCE_NUMBER = 999_999_999_999;
export const SEQUENCE_ENTRY_KINDS = { bill: 'sale', receipt: 'payment' } as const;
export const SEQUENCE_FIELD_NAMES = { bill: 'nextBillNumber', receipt: 'nextReceiptNumber' } as const;

export async function getNextNumber(context: ReadContext, name: SequenceName): Promise<number> {
  const row = await queryOneRow<{ nextNumber: number }>(context, 'SELECT nextNumber FROM sequence WHERE name = ?', [
    name,
  ]);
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

/** Void entries count, since they keep their numbers. An imported number such as "A-12" does not. */
export async function getHighestUsedNumber(context: ReadContext, name: SequenceName): Promise<number> {
  const row = await queryOneRow<{ number: number }>(
    context,
    `SELECT ifnull(max(CAST(number AS INTEGER)), 0) AS number FROM entry
     WHERE kind = ? AND number NOT GLOB '*[^0-9]*' AND CAST(number AS INTEGER) < ?`,
    [SEQUENCE_ENTRY_KINDS[name], MAX_SEQUENCE_NUMBER],
  );
  return row.number;
}

/** A sequence stays above every number in use, so that none is used twice. */
export async function raiseNextNumber(tx: Transaction, name: SequenceName, nextNumber: number): Promise<void> {
  const field = SEQUENCE_FIELD_NAMES[name];
  const current = await getNextNumber(tx, name);
  if (nextNumber === current) return;
  const min = (await getHighestUsedNumber(tx, name)) + 1;
  requireIntegerInRange(nextNumber, { min, max: MAX_SEQUENCE_NUMBER }, field);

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
