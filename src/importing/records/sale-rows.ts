import { type Money, requireNonNegativeAmount, requirePositiveAmount } from '../../domain/money';
import { UNNAMED_FISH } from '../../domain/presets';
import { QUANTITY_DECIMALS, requireQuantity, type Unit } from '../../domain/quantity';
import { calculateLineAmount, parseSaleLine, type SaleLine } from '../../domain/sale-total';
import { RuleError } from '../../domain/violation';
import { parseKeyword, UNIT_WORDS } from '../cells/keywords';
import type { ParsedNumber } from '../cells/numbers';
import type { Field } from '../headers/headers';
import type { SheetRow } from '../sheet';
import { createKeywordReader, createMoneyReader, createNumberReader, createTextReader } from '../table/columns';
import { CellError } from '../table/row-error';
import { getCell, getHeader } from '../table/table';
import { applyDefault, type Source } from './source';

/** The figures of one row of a bill. */
export interface SaleRow {
  line: SaleLine;
  /** Whether `line.amount` is the sheet's quantity × rate, as opposed to taken from `amount` or `total`. */
  isCalculated: boolean;
  /** The amount and total cells. Either can hold the line's amount or the whole bill's. */
  amount: Money | null;
  total: Money | null;
  discount: Money;
  isPercentDiscount: boolean;
  roundOff: Money;
}

const PERCENT_DECIMALS = 3;

function hasPercentDiscount(source: Source, row: SheetRow): boolean {
  return getHeader(source, 'discount').includes('%') || String(getCell(source, row, 'discount')).endsWith('%');
}

function createDiscountReader(source: Source): (row: SheetRow, lineAmount: Money) => Money {
  const readMoney = createMoneyReader(source, 'discount', 'debit');
  const readPercentage = createNumberReader(source, 'discount', PERCENT_DECIMALS);
  // Some sheets write a discount with a minus sign, and it still lowers the bill.
  return (row, lineAmount) => {
    if (!hasPercentDiscount(source, row)) return Math.abs(readMoney(row) ?? 0);
    return Math.round((lineAmount * Math.abs(readPercentage(row)?.scaled ?? 0)) / (100 * 10 ** PERCENT_DECIMALS));
  };
}

/** Returns the unit in "12.5 kg" or "140/kg". */
function parseUnitLabel(number: ParsedNumber | null, field: 'quantity' | 'rate'): Unit | null {
  if (number === null || number.label === '') return null;
  const unit = parseKeyword(number.label, UNIT_WORDS);
  if (unit === null || !/^(per )?\w+$/.test(number.label)) throw new CellError('unknownKeyword', field);
  return unit;
}

/** Returns the rate that gives exactly `amount`, or 0 if there is none. */
function deriveRate(quantityThousandths: number, amount: Money): Money {
  const rate = Math.round((amount * 1000) / requireQuantity(quantityThousandths, 'quantity'));
  return calculateLineAmount(quantityThousandths, rate) === amount ? rate : 0;
}

/** Names the cell that keeps a row without an amount from having quantity × rate. */
function createMissingFigureError(
  { mapping }: Source,
  quantity: ParsedNumber | null,
  rate: ParsedNumber | null,
): Error {
  if (quantity && rate) return new RuleError({ code: 'notPositive' }, quantity.scaled === 0 ? 'quantity' : 'rate');
  const candidates: Field[] = [
    ...(quantity ? ['rate' as const] : []),
    ...(rate ? ['quantity' as const] : []),
    'amount',
    'total',
  ];
  return new CellError('empty', candidates.find((field) => field in mapping) ?? 'quantity');
}

export function createSaleRowParser(source: Source): (row: SheetRow) => SaleRow {
  const readItem = createTextReader(source, 'item');
  const readQuantity = createNumberReader(source, 'quantity');
  const readUnit = createKeywordReader(source, 'unit', UNIT_WORDS);
  const readRate = createNumberReader(source, 'rate');
  const readAmount = createMoneyReader(source, 'amount', 'debit');
  const readTotal = createMoneyReader(source, 'total', 'debit');
  const readRoundOff = createMoneyReader(source, 'roundOff', 'credit');
  const readDiscount = createDiscountReader(source);
  const headerUnit = parseKeyword(getHeader(source, 'quantity').replace(/weight|wt/i, 'kg'), UNIT_WORDS);

  return (row) => {
    const item = readItem(row) ?? UNNAMED_FISH;
    const quantity = readQuantity(row);
    const statedRate = readRate(row);
    const amount = readAmount(row);
    const total = readTotal(row);
    const labelUnit = parseUnitLabel(quantity, 'quantity') ?? parseUnitLabel(statedRate, 'rate');
    if (amount !== null) requirePositiveAmount(amount, 'amount');
    if (total !== null) requirePositiveAmount(total, 'total');
    if (quantity?.isRounded)
      throw new RuleError({ code: 'tooManyDecimals', maxDecimals: QUANTITY_DECIMALS }, 'quantity');
    if (statedRate?.isRounded && (amount ?? total) === null) {
      throw new RuleError({ code: 'tooManyDecimals', maxDecimals: source.currency.decimals }, 'rate');
    }

    const quantityThousandths = quantity?.scaled ?? 0;
    let rate = quantityThousandths === 0 ? 0 : requireNonNegativeAmount(statedRate?.scaled ?? 0, 'rate');
    const isCalculated = rate > 0;
    const roundOff = readRoundOff(row) ?? 0;
    const grossAmount = amount ?? (total === null ? null : total + readDiscount(row, 0) - roundOff);
    if (!isCalculated && quantityThousandths !== 0 && grossAmount !== null)
      rate = deriveRate(quantityThousandths, grossAmount);

    let line: SaleLine;
    if (rate > 0) {
      const unit = readUnit(row) ?? labelUnit ?? headerUnit ?? applyDefault(source, 'unit');
      line = parseSaleLine({ item, unit, quantityThousandths, rate });
    } else if (grossAmount !== null) {
      line = parseSaleLine({ item, unit: null, amount: grossAmount });
    } else {
      throw createMissingFigureError(source, quantity, statedRate);
    }
    const discount = readDiscount(row, line.amount);
    const isPercentDiscount = discount > 0 && hasPercentDiscount(source, row);
    return { line, isCalculated, amount, total, discount, isPercentDiscount, roundOff };
  };
}
