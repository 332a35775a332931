import type { Insertable } from 'kysely';
import { addDays, type IsoDate } from '../../domain/date';
import type { Unit } from '../../domain/quantity';
import { memoize } from '../../lib/memoize';
import { processInBatches } from '../../lib/progress';
import type { Transaction } from '../context';
import { resolveItemId } from '../sales/sale-lines';
import { insertRows } from '../sql/insert-rows';
import type { Tables } from '../tables';
import type { SaleValues, StoredRecord, WriteRequest } from './import-content';
import { reserveBillNumbers } from './import-entries';
import { runWithIndexRebuild } from './rebuild-indexes';

export async function writeSales(
  tx: Transaction,
  { importId, records, onProgress }: WriteRequest<SaleValues>,
): Promise<void> {
  let nextNumber = await reserveBillNumbers(
    tx,
    records.map(({ record }) => record.billNumber),
  );
  const getDueDate = memoize((creditDays: number) => memoize((date: IsoDate) => addDays(date, creditDays)));
  const getItemIds = memoize<Unit | null, Map<string, number>>(() => new Map());

  function buildEntry({ id, record, customerId, creditDays }: StoredRecord<SaleValues>): Insertable<Tables['entry']> {
    const { date, amount, note, bill } = record;
    return {
      id,
      customerId,
      kind: 'sale',
      date,
      amount,
      openAmount: amount,
      dueDate: record.dueDate ?? getDueDate(creditDays)(date),
      number: record.billNumber ?? String(nextNumber++),
      note,
      subtotal: bill.subtotal,
      discount: bill.discount,
      roundOff: bill.roundOff,
      // A later edit must not round the sheet's total either.
      roundingStep: 0,
      importId,
      createdAt: tx.now,
    };
  }

  async function writeBatch(batch: StoredRecord<SaleValues>[]): Promise<void> {
    const lines: Insertable<Tables['saleLine']>[] = [];
    for (const { id: saleId, record } of batch) {
      for (const [
        lineIndex,
        { item, unit, quantityThousandths, rate, weighings, amount },
      ] of record.bill.lines.entries()) {
        const itemIds = getItemIds(unit);
        const itemId = itemIds.get(item) ?? (await resolveItemId(tx, item, unit));
        itemIds.set(item, itemId);
        lines.push({ saleId, lineIndex, itemId, quantityThousandths, rate, weighings, amount });
      }
    }
    await insertRows(tx, 'entry', batch.map(buildEntry));
    await insertRows(tx, 'saleLine', lines);
  }

  await runWithIndexRebuild(tx, 'sales', records.length, () => processInBatches(records, writeBatch, onProgress));
}
