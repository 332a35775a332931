// The state of "Set rates": the waiting lines by fish, and the rates typed for them.

import type { WaitingBill } from '../../books/sales/waiting-bills';
import { type Currency, getCurrency } from '../../domain/currency';
import { type Money, parseMoney, requirePositiveAmount } from '../../domain/money';
import type { Unit } from '../../domain/quantity';
import { calculateSaleAmounts, type RoundingSettings } from '../../domain/sale-terms';
import { calculateLineAmount, getLineItemKey, type LineItem, type SaleLine } from '../../domain/sale-total';
import { RuleError } from '../../domain/violation';
import { applyRates, isPriced, type LineRate, type UnpricedLine } from '../../domain/waiting-bill';
import { groupBy } from '../../lib/collections';

export interface WaitingRow {
  /**
   * The name of the row's field. It survives an edit of the bill, unless that adds or removes a waiting line of the same
   * fish, after which a typed rate could pass to the wrong line.
   */
  key: string;
  bill: WaitingBill;
  lineIndex: number;
  line: UnpricedLine;
}

export interface Lot {
  /** The name of its "Rate for all" field. */
  key: string;
  item: LineItem & { unit: Unit };
  rows: WaitingRow[];
}

/** Typed text by field name. */
export type RateTexts = Record<string, string>;

/** Groups the unpriced lines by fish, the fish that has waited longest first. */
export function listLots(bills: readonly WaitingBill[]): Lot[] {
  const lots = new Map<string, Lot>();
  for (const bill of bills) {
    const rows = bill.lines.flatMap((line, lineIndex) => (isPriced(line) ? [] : { bill, lineIndex, line }));
    for (const [key, itemRows] of groupBy(rows, ({ line }) => getLineItemKey(line))) {
      for (const [index, row] of itemRows.entries()) {
        const lot = lots.get(key) ?? { key, item: { item: row.line.item, unit: row.line.unit }, rows: [] };
        lot.rows.push({ ...row, key: [key, bill.id, index, itemRows.length].join(' ') });
        lots.set(key, lot);
      }
    }
  }
  return [...lots.values()];
}

/** Returns null if neither the row nor its lot has a rate. A violation's field is the key of the one at fault. */
function parseRowRate(lot: Lot, row: WaitingRow, texts: RateTexts, currency: Currency): LineRate | null {
  const field = [row.key, lot.key].find((key) => (texts[key] ?? '').trim() !== '');
  if (field === undefined) return null;
  const rate = requirePositiveAmount(parseMoney(texts[field] ?? '', currency, field), field);
  requirePositiveAmount(calculateLineAmount(row.line.quantityThousandths, rate), field);
  return { billId: row.bill.id, lineIndex: row.lineIndex, rate };
}

export interface PricingPlan {
  rates: LineRate[];
  /** The bills that get at least one rate. */
  changedBills: WaitingBill[];
  /** The total of each bill that becomes a sale. */
  totals: Money[];
}

function calculatePricedTotal(bill: WaitingBill, lines: SaleLine[], settings: RoundingSettings, field: string): Money {
  try {
    return calculateSaleAmounts({ lines, discount: bill.discount }, settings).amount;
  } catch (error) {
    throw error instanceof RuleError ? new RuleError(error.violation, field) : error;
  }
}

/** Returns what `setWaitingRates` is given and what it then does. */
export function planPricing(lots: readonly Lot[], texts: RateTexts, settings: RoundingSettings): PricingPlan {
  const currency = getCurrency(settings.currencyCode);
  const ratedRows = lots.flatMap((lot) =>
    lot.rows.flatMap((row) => {
      const rate = parseRowRate(lot, row, texts, currency);
      return rate ? { ...row, rate } : [];
    }),
  );
  const rowsByBill = groupBy(ratedRows, (row) => row.bill);
  const totals = [...rowsByBill].flatMap(([bill, rows]) => {
    const lines = applyRates(
      bill.lines,
      rows.map((row) => row.rate),
    );
    return lines.every(isPriced) ? calculatePricedTotal(bill, lines, settings, rows[0]?.key ?? '') : [];
  });
  return { rates: ratedRows.map((row) => row.rate), changedBills: [...rowsByBill.keys()], totals };
}
