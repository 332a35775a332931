import { isCashAccount } from '../../domain/cash-sale';
import { type IsoDate, requireOnOrAfter } from '../../domain/date';
import type { Sale } from '../../domain/entry';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { requireQuantity, type Thousandths } from '../../domain/quantity';
import type { CounterMethod } from '../../domain/sale-terms';
import { calculateLineAmount } from '../../domain/sale-total';
import { parseNote } from '../../domain/strings';
import { ignoreViolation, RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../context';
import { type AdjustmentDecisions, applyCorrection } from '../corrections/apply-correction';
import { getCreditableAmount, requireWithinSaleTotal } from '../entries/adjustment-limits';
import { insertCashRefund } from '../entries/cash-account';
import { getActiveSale } from '../entries/entry-queries';
import { insertEntry } from '../entries/entry-writes';
import { requireTodayOrOpenDay } from '../entries/guards';
import { queryOneRow } from '../sql/query-rows';

interface ReturnedWeight {
  lineIndex: number;
  quantityThousandths: Thousandths;
}

interface ReturnDetails {
  saleId: number;
  date: IsoDate;
  /** Also the reason for any adjustment that `decisions` voids. */
  note?: string | null;
  decisions?: AdjustmentDecisions;
  /** How a return on a cash sale is paid back. */
  refundMethod?: CounterMethod;
}

export type ReturnRequest = ReturnDetails & (ReturnedWeight | { amount: Money });

interface PricedReturn {
  amount: Money;
  returnedItemId?: number;
  returnedThousandths?: Thousandths;
}

const RETURNABLE_LINE = `
  SELECT itemId, rate, min(quantityThousandths,
    (SELECT sum(quantityThousandths) FROM saleLine WHERE saleId = line.saleId AND itemId = line.itemId)
    - (SELECT ifnull(sum(returnedThousandths), 0) FROM entry
       WHERE parentId = line.saleId AND returnedItemId = line.itemId AND voidReason IS NULL)) AS maxThousandths
  FROM saleLine line WHERE saleId = ? AND lineIndex = ? AND rate IS NOT NULL`;

/** Prices the weight at the line's rate, capped so that a discounted bill is never credited above its total. */
async function priceReturnedWeight(context: ReadContext, sale: Sale, weight: ReturnedWeight): Promise<PricedReturn> {
  const quantity = requireQuantity(weight.quantityThousandths, 'quantity');
  const line = await queryOneRow<{ itemId: number; rate: Money; maxThousandths: Thousandths }>(
    context,
    RETURNABLE_LINE,
    [sale.id, weight.lineIndex],
  );
  if (quantity > line.maxThousandths) {
    throw new RuleError({ code: 'exceedsSoldQuantity', maxThousandths: Math.max(line.maxThousandths, 0) }, 'quantity');
  }
  const maxAmount = await getCreditableAmount(context, sale);
  if (maxAmount === 0) throw new RuleError({ code: 'exceedsSaleTotal', maxAmount }, 'quantity');
  const amount = Math.min(calculateLineAmount(quantity, line.rate), maxAmount);
  return { amount, returnedItemId: line.itemId, returnedThousandths: quantity };
}

/** Returns what `recordReturn` would credit for `weight`, or null if it would reject it. */
export async function findReturnAmount(
  context: ReadContext,
  saleId: number,
  weight: ReturnedWeight,
): Promise<Money | null> {
  const sale = await getActiveSale(context, saleId);
  return priceReturnedWeight(context, sale, weight).then(({ amount }) => amount, ignoreViolation);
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
