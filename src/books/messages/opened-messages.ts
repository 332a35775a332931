import type { Timestamp } from '../../domain/date';
import type { MessageSubject } from '../../domain/messages';
import type { ReadContext, Transaction } from '../context';
import { recordAudit } from '../record-audit';
import { insertRows } from '../sql/insert-rows';

/** Records that a message was handed to another app. Its audit entry has the customer's id. */
export async function recordOpenedMessage(tx: Transaction, customerId: number, subject: MessageSubject): Promise<void> {
  const { kind } = subject;
  await insertRows(tx, 'openedMessage', [
    {
      customerId,
      kind,
      date: kind === 'statement' ? subject.range.to : tx.today,
      entryId: 'entryId' in subject ? subject.entryId : null,
      waitingBillId: 'waitingBillId' in subject ? subject.waitingBillId : null,
      openedAt: tx.now,
    },
  ]);
  await recordAudit(tx, { entity: 'message', entityId: customerId, action: 'create', after: { messageKind: kind } });
}

export async function findLastOpeningTime(
  { driver }: ReadContext,
  customerId: number,
  kind: MessageSubject['kind'],
): Promise<Timestamp | null> {
  const [message] = await driver.query<{ openedAt: Timestamp }>(
    'SELECT openedAt FROM openedMessage WHERE customerId = ? AND kind = ? ORDER BY date DESC, id DESC LIMIT 1',
    [customerId, kind],
  );
  return message?.openedAt ?? null;
}

export async function hasOpenedSlips({ driver }: ReadContext): Promise<boolean> {
  return (await driver.query('SELECT 1 FROM openedMessage WHERE entryId IS NOT NULL LIMIT 1')).length > 0;
}
