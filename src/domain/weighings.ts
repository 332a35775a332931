import { sumBy } from '../lib/collections';
import { parseQuantity, QUANTITY_DECIMALS, requireQuantity, type Thousandths } from './quantity';
import { RuleError } from './violation';

const FIELD = 'quantity';

function multiplyQuantities(first: Thousandths, second: Thousandths): Thousandths {
  const product = first * second;
  if (!Number.isSafeInteger(product)) throw new RuleError({ code: 'tooLarge' }, FIELD);
  if (product % 1000 !== 0) throw new RuleError({ code: 'tooManyDecimals', maxDecimals: QUANTITY_DECIMALS }, FIELD);
  return product / 1000;
}

function parseProduct(text: string): Thousandths {
  return text
    .split('×')
    .map((factor) => parseQuantity(factor, FIELD))
    .reduce(multiplyQuantities);
}

/**
 * Parses a quantity typed as it is called out: "12.5", "12.5+13.2" or "3×35+4". A trailing operator is ignored.
 * `weighings` is the normalized expression, or null for a single number.
 */
export function parseWeighings(text: string): { quantityThousandths: Thousandths; weighings: string | null } {
  const expression = text
    .trim()
    .replace(/[x*]/gi, '×')
    .replace(/ ?([+×]) ?/g, '$1')
    .replace(/[+×]$/, '');
  if (/(^|[+×])([+×])|[+×]$/.test(expression)) throw new RuleError({ code: 'invalidNumber' }, FIELD);
  return {
    quantityThousandths: requireQuantity(sumBy(expression.split('+'), parseProduct), FIELD),
    weighings: /[+×]/.test(expression) ? expression : null,
  };
}
