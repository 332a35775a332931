import { sumBy } from '../lib/collections';
import { type Money, requireNonNegativeAmount, requirePositiveAmount, roundToMultiple } from './money';
import { getLabelKey } from './presets';
import { requireQuantity, type Thousandths, type Unit } from './quantity';
import { parseNote, parseRequiredText } from './strings';
import { RuleError } from './violation';

/** A fish in one unit or, with a null `unit`, a charge such as ice. */
export interface LineItem {
  item: string;
  unit: Unit | null;
}

export function getLineItemKey({ item, unit }: LineItem): string {
  return `${unit}:${getLabelKey(item)}`;
}

export interface MeasuredLineInput {
  item: string;
  unit: Unit;
  quantityThousandths: Thousandths;
  rate: Money;
  /** The expression that the quantity was typed as, such as "12.5+13.2". */
  weighings?: string | null;
}

/** A line without a quantity: a charge, or a fish sold for a lump sum. */
interface AmountLineInput extends LineItem {
  amount: Money;
  rate?: null;
}

export type SaleLineInput = MeasuredLineInput | AmountLineInput;

export type SaleLine =
  | (Required<MeasuredLineInput> & { amount: Money })
  | (Required<AmountLineInput> & { quantityThousandths: null; weighings: null });

export interface SaleTotals {
  subtotal: Money;
  discount: Money;
  roundOff: Money;
  total: Money;
}

/** Returns quantity × rate, rounded half up. Whole units are multiplied separately to stay within safe integers. */
export function calculateLineAmount(quantity: Thousandths, rate: Money): Money {
  const fraction = quantity % 1000;
  const wholeUnits = (quantity - fraction) / 1000;
  return wholeUnits * rate + roundToMultiple(fraction * rate, 1000) / 1000;
}

export function parseSaleLine(input: SaleLineInput): SaleLine {
  const item = parseRequiredText(input.item, 'item');
  if (typeof input.rate !== 'number') {
    const amount = requirePositiveAmount(input.amount, 'amount');
    return { item, unit: input.unit, quantityThousandths: null, rate: null, weighings: null, amount };
  }
  const quantityThousandths = requireQuantity(input.quantityThousandths, 'quantity');
  const rate = requirePositiveAmount(input.rate, 'rate');
  const weighings = parseNote(input.weighings, 'quantity');
  const amount = requirePositiveAmount(calculateLineAmount(quantityThousandths, rate), 'quantity');
  return { item, unit: input.unit, quantityThousandths, rate, weighings, amount };
}

/** `roundingStep` is in minor units; 0 disables rounding. A total that would round to 0 is not rounded. */
export function calculateSaleTotals(
  lines: readonly { amount: Money }[],
  discount: Money,
  roundingStep: Money,
): SaleTotals {
  if (lines.length === 0) throw new RuleError({ code: 'lineRequired' }, 'lines');
  const subtotal = sumBy(lines, (line) => line.amount);
  if (requireNonNegativeAmount(discount, 'discount') >= subtotal) {
    throw new RuleError({ code: 'discountTooLarge' }, 'discount');
  }
  const net = subtotal - discount;
  const rounded = roundingStep === 0 ? net : roundToMultiple(net, roundingStep);
  const total = requirePositiveAmount(rounded === 0 ? net : rounded, 'lines');
  return { subtotal, discount, roundOff: total - net, total };
}

/** Totals for an edit of `sale`. While subtotal and discount are unchanged, an imported round-off is preserved. */
export function recalculateSaleTotals(
  sale: { subtotal: Money; discount: Money; roundOff: Money; roundingStep: Money; amount: Money },
  lines: readonly { amount: Money }[],
  discount: Money,
): SaleTotals {
  const totals = calculateSaleTotals(lines, discount, sale.roundingStep);
  const isUnchanged = totals.subtotal === sale.subtotal && totals.discount === sale.discount;
  return isUnchanged ? { ...totals, roundOff: sale.roundOff, total: sale.amount } : totals;
}
