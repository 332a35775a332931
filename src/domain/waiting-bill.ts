import type { IsoDate } from './date';
import type { Sale } from './entry';
import type { Money } from './money';
import { requireQuantity } from './quantity';
import { type MeasuredLineInput, parseSaleLine, type SaleLine, type SaleLineInput } from './sale-total';
import { parseNote, parseRequiredText } from './strings';
import { RuleError } from './violation';

/** Fish that left before its price was fixed. */
export interface UnpricedLine extends Omit<Required<MeasuredLineInput>, 'rate'> {
  rate: null;
  amount: null;
}

/** A line of a bill that is being written or is waiting. A sale has only the priced kinds. */
export type BillLine = SaleLine | UnpricedLine;

export function isPriced(line: BillLine): line is SaleLine {
  return line.amount !== null;
}

export function parseBillLine(input: SaleLineInput | UnpricedLine): BillLine {
  if (typeof input.rate === 'number' || input.amount !== null) return parseSaleLine(input);
  return {
    item: parseRequiredText(input.item, 'item'),
    unit: input.unit,
    quantityThousandths: requireQuantity(input.quantityThousandths, 'quantity'),
    rate: null,
    weighings: parseNote(input.weighings, 'quantity'),
    amount: null,
  };
}

/**
 * Returns the dates of the sale that `bill` becomes when it is priced for `date`. If that is the bill's own day and is
 * closed, the sale is dated today and records when the fish was taken.
 */
export function getPricedDates(
  bill: { date: IsoDate; isDayClosed: boolean },
  date: IsoDate,
  today: IsoDate,
): Pick<Sale, 'date' | 'takenOn'> {
  return date === bill.date && bill.isDayClosed && date < today
    ? { date: today, takenOn: date }
    : { date, takenOn: null };
}

export interface LineRate {
  billId: number;
  lineIndex: number;
  rate: Money;
}

/** Returns the lines of one bill with `rates` given to them. A line that is priced already is never repriced. */
export function applyRates(lines: readonly BillLine[], rates: readonly LineRate[]): BillLine[] {
  const pricedLines = [...lines];
  for (const { lineIndex, rate } of rates) {
    const line = lines[lineIndex];
    if (!line || isPriced(line)) throw new RuleError({ code: 'notWaiting' });
    pricedLines[lineIndex] = parseSaleLine({ ...line, rate });
  }
  return pricedLines;
}
