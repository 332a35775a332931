import { isCashAccount } from '../../domain/cash-sale';
import { type IsoDate, requireOnOrAfter } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import type { Sale } from '../../domain/entry';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { calculateReturnAmount, type ReturnableLine, type ReturnedWeight } from '../../domain/returns';
import type { CounterMethod } from '../../domain/sale-terms';
import { parseNote } from '../../domain/strings';
import type { ReadContext, Transaction } from '../context';
import { applyCorrection } from '../corrections/apply-correction';
import { getCreditableAmount, requireWithinSaleTotal } from '../entries/adjustment-limits';
import { insertCashRefund } from '../entries/cash-account';
import { getActiveSale } from '../entries/entry-queries';
import { insertEntry, type NewEntry } from '../entries/entry-writes';
import { requireTodayOrOpenDay } from '../entries/guards';

interface ReturnDetails {
  saleId: number;
  date: IsoDate;
  /** Also the reason for any adjustment that `decisions` voids. */
  note?: string | null;
  decisions?: Decisions;
  /** How a return on a cash sale is paid back. */
  refundMethod?: CounterMethod;
}

export type ReturnRequest = ReturnDetails & (ReturnedWeight | { amount: Money });

/**
 * Returns the measured lines of a sale, each with the weight returned from it. If an edit has since moved or shrunk a
 * return's line, the weight counts against the item's other lines.
 */
export async function listReturnableLines({ driver }: ReadContext, saleId: number): Promise<ReturnableLine[]> {
  const lines = await driver.query<ReturnableLine>(
    `SELECT lineIndex, itemId, rate, quantityThousandths, 0 AS returnedThousandths
     FROM saleLine WHERE saleId = ? AND rate IS NOT NULL ORDER BY lineIndex`,
    [saleId],
  );
  const returns = await driver.query<ReturnedWeight & { itemId: number }>(
    `SELECT returnedItemId AS itemId, returnedLineIndex AS lineIndex, returnedThousandths AS quantityThousandths
     FROM entry WHERE parentId = ? AND returnedItemId IS NOT NULL AND voidReason IS NULL ORDER BY id`,
    [saleId],
  );
  for (const { itemId, lineIndex, quantityThousandths } of returns) {
    const itemLines = lines.filter((line) => line.itemId === itemId);
    let remaining = quantityThousandths;
    for (const line of [...itemLines.filter((own) => own.lineIndex === lineIndex), ...itemLines]) {
      const part = Math.min(remaining, line.quantityThousandths - line.returnedThousandths);
      line.returnedThousandths += part;
      remaining -= part;
    }
  }
  return lines;
}

async function priceReturnedWeight(
  context: ReadContext,
  sale: Sale,
  weight: ReturnedWeight,
): Promise<Pick<NewEntry, 'amount' | 'returnedItemId' | 'returnedLineIndex' | 'returnedThousandths'>> {
  const lines = await listReturnableLines(context, sale.id);
  const creditableAmount = await getCreditableAmount(context, sale);
  return {
    amount: calculateReturnAmount({ ...sale, lines, creditableAmount }, weight),
    returnedItemId: lines.find(({ lineIndex }) => lineIndex === weight.lineIndex)?.itemId,
    returnedLineIndex: weight.lineIndex,
    returnedThousandths: weight.quantityThousandths,
  };
}

/** Records a return or short weight against a sale, and returns its id. */
export async function recordReturn(tx: Transaction, request: ReturnRequest): Promise<number> {
  const sale = await getActiveSale(tx, request.saleId);
  const priced = 'amount' in request ? { amount: request.amount } : await priceReturnedWeight(tx, sale, request);
  await requireWithinSaleTotal(tx, sale, requirePositiveAmount(priced.amount, 'amount'));
  await requireTodayOrOpenDay(tx, requireOnOrAfter(request.date, sale.date));

  const entryId = await insertEntry(tx, {
    ...priced,
    kind: 'return',
    customerId: sale.customerId,
    parentId: sale.id,
    date: request.date,
    amount: -priced.amount,
    note: parseNote(request.note),
  });
  await applyCorrection(tx, {
    targets: [sale],
    decisions: request.decisions,
    reason: request.note,
    reasonField: 'note',
  });
  if (isCashAccount(sale.customerId)) {
    await insertCashRefund(tx, sale.id, { date: request.date, amount: priced.amount, method: request.refundMethod });
  }
  return entryId;
}
