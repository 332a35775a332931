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

/** Parses a product and the tares that follow it. The result can be negative. */
function parseDifference(text: string): Thousandths {
  const [gross = '', ...tares] = text.split('−');
  return parseProduct(gross) - sumBy(tares, parseProduct);
}

/**
 * Parses a quantity typed as it is called out: "12.5", "12.5+13.2" or, with tare, "3×35−6". A trailing operator is
 * ignored. `weighings` is the normalized expression, or null for a single number.
 */
export function parseWeighings(text: string): { quantityThousandths: Thousandths; weighings: string | null } {
  const expression = text
    .trim()
    .replace(/[x*]/gi, '×')
    .replace(/[-–]/g, '−')
    .replace(/ ?([+−×]) ?/g, '$1')
    .replace(/[+−×]$/, '');
  if (/(^|[+−×])[+−×]|[+−×]$/.test(expression)) throw new RuleError({ code: 'invalidNumber' }, FIELD);
  const netQuantity = sumBy(expression.split('+'), parseDifference);
  if (netQuantity <= 0) throw new RuleError({ code: 'tareTooLarge' }, FIELD);
  return {
    quantityThousandths: requireQuantity(netQuantity, FIELD),
    weighings: /[+−×]/.test(expression) ? expression : null,
  };
}
