import type { Insertable } from 'kysely';
import { addDays, type IsoDate } from '../../domain/date';
import { parsePayment } from '../../domain/payment';
import type { Unit } from '../../domain/quantity';
import { memoize } from '../../lib/memoize';
import { processInBatches } from '../../lib/progress';
import type { Transaction } from '../context';
import { ensureCashAccount } from '../entries/cash-account';
import { resolveItemId } from '../sales/sale-lines';
import { insertRows } from '../sql/insert-rows';
import type { Tables } from '../tables';
import {
  CONFIRMED_AFTER_DAYS,
  isCashSale,
  type PaymentValues,
  type SaleValues,
  type StoredRecord,
  type WriteRequest,
} from './import-content';
import { getNextId, reserveBillNumbers } from './import-entries';
import { runWithIndexRebuild } from './rebuild-indexes';
import { writePayments } from './write-payments';

async function payCashSales(tx: Transaction, importId: number, sales: StoredRecord<SaleValues>[]): Promise<void> {
  const firstId = await getNextId(tx, 'entry');
  const saleIds = new Map(sales.map(({ id, record }) => [record, id]));
  const records = sales.map((sale, index): StoredRecord<PaymentValues> => {
    const { date, amount, fingerprint, cashMethod: method = 'cash' } = sale.record;
    const fields = parsePayment({ date, amount, method, place: 'office' });
    const confirmedOn = method === 'cash' || date >= addDays(tx.today, -CONFIRMED_AFTER_DAYS) ? null : date;
    const record = {
      kind: 'payment',
      date,
      amount,
      fingerprint,
      fields,
      confirmedOn,
      preferredSale: sale.record,
    } as const;
    return { ...sale, id: firstId + index, record };
  });
  await writePayments(tx, { importId, records, findSaleId: (sale) => saleIds.get(sale), onProgress: undefined });
}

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

  async function loadItemId(item: string, unit: Unit | null): Promise<number> {
    const itemId = await resolveItemId(tx, item, unit);
    getItemIds(unit).set(item, itemId);
    return itemId;
  }

  async function writeBatch(batch: StoredRecord<SaleValues>[]): Promise<void> {
    const lines: Insertable<Tables['saleLine']>[] = [];
    for (const { id: saleId, record } of batch) {
      let lineIndex = 0;
      for (const { item, unit, quantityThousandths, rate, weighings, amount } of record.bill.lines) {
        const itemId = getItemIds(unit).get(item) ?? (await loadItemId(item, unit));
        lines.push({ saleId, lineIndex: lineIndex++, itemId, quantityThousandths, rate, weighings, amount });
      }
    }
    await insertRows(tx, 'entry', batch.map(buildEntry));
    await insertRows(tx, 'saleLine', lines);
  }

  const cashSales = records.filter(({ record }) => isCashSale(record));
  if (cashSales.length > 0) await ensureCashAccount(tx);
  await runWithIndexRebuild(tx, 'sales', records.length, () => processInBatches(records, writeBatch, onProgress));
  if (cashSales.length > 0) await payCashSales(tx, importId, cashSales);
}
