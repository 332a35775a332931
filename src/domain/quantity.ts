import { formatDecimal, parseDecimal } from './decimal';
import { RuleError } from './violation';

export const UNITS = ['kg', 'crate', 'piece'] as const;
export type Unit = (typeof UNITS)[number];

/** A quantity as an integer count of thousandths of its unit: 12.5 kg is 12500. */
export type Thousandths = number;

export const QUANTITY_DECIMALS = 3;
const MAX_QUANTITY: Thousandths = 10 ** 10;

export function requireQuantity(quantity: Thousandths, field: string): Thousandths {
  if (!Number.isInteger(quantity)) throw new RuleError({ code: 'invalidNumber' }, field);
  if (quantity <= 0) throw new RuleError({ code: 'notPositive' }, field);
  if (quantity > MAX_QUANTITY) throw new RuleError({ code: 'tooLarge' }, field);
  return quantity;
}

export function parseQuantity(text: string, field: string): Thousandths {
  return requireQuantity(parseDecimal(text, QUANTITY_DECIMALS, field), field);
}

export function formatThousandths(quantity: Thousandths): string {
  return formatDecimal(quantity, QUANTITY_DECIMALS);
}
