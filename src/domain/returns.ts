import { sumBy } from '../lib/collections';
import type { Sale } from './entry';
import { type Money, requirePositiveAmount } from './money';
import { requireQuantity, type Thousandths } from './quantity';
import { calculateLineAmount } from './sale-total';
import { RuleError } from './violation';

export interface ReturnedWeight {
  lineIndex: number;
  quantityThousandths: Thousandths;
}

/** A measured line of a sale. */
export interface ReturnableLine {
  lineIndex: number;
  itemId: number;
  rate: Money;
  quantityThousandths: Thousandths;
  returnedThousandths: Thousandths;
}

interface ReturnableSale extends Pick<Sale, 'amount' | 'subtotal'> {
  lines: readonly ReturnableLine[];
  /** The total, less the credits already tied to the sale. */
  creditableAmount: Money;
}

/** Returns total × value ÷ subtotal, rounded half up. The product can exceed the safe integers. */
function calculateShare({ amount, subtotal }: ReturnableSale, value: Money): Money {
  return Number((2n * BigInt(amount) * BigInt(value) + BigInt(subtotal)) / (2n * BigInt(subtotal)));
}

/**
 * Returns the weight's share of the sale's total, after its discount and round-off. Each return is priced as the growth
 * of the share of all returns, so rounding never accumulates, and returning everything clears the sale.
 */
export function calculateReturnAmount(sale: ReturnableSale, weight: ReturnedWeight): Money {
  const quantity = requireQuantity(weight.quantityThousandths, 'quantity');
  const line = sale.lines.find(({ lineIndex }) => lineIndex === weight.lineIndex);
  const maxThousandths = line ? line.quantityThousandths - line.returnedThousandths : 0;
  if (quantity > maxThousandths) throw new RuleError({ code: 'exceedsSoldQuantity', maxThousandths }, 'quantity');
  if (sale.creditableAmount === 0) throw new RuleError({ code: 'exceedsSaleTotal', maxAmount: 0 }, 'quantity');

  const sumReturnedValue = (addedThousandths: Thousandths): Money =>
    sumBy(sale.lines, (other) =>
      calculateLineAmount(other.returnedThousandths + (other === line ? addedThousandths : 0), other.rate),
    );
  const returnedValue = sumReturnedValue(quantity);
  if (returnedValue === sale.subtotal) return sale.creditableAmount;
  const share = calculateShare(sale, returnedValue) - calculateShare(sale, sumReturnedValue(0));
  return requirePositiveAmount(Math.min(share, sale.creditableAmount), 'quantity');
}
