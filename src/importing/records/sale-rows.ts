import { ROUNDING_OPTIONS } from '../../domain/business';
import type { Currency } from '../../domain/currency';
import {
  convertToMinorUnits,
  type Money,
  requireNonNegativeAmount,
  requirePositiveAmount,
  roundToMultiple,
} from '../../domain/money';
import { OTHER_CHARGES, UNNAMED_FISH } from '../../domain/presets';
import { QUANTITY_DECIMALS, requireQuantity, type Thousandths, type Unit } from '../../domain/quantity';
import { calculateLineAmount, parseSaleLine, type SaleLine } from '../../domain/sale-total';
import { RuleError } from '../../domain/violation';
import { sumBy } from '../../lib/collections';
import { memoize } from '../../lib/memoize';
import { findUnit, parseLineLabel, parseUnit } from '../cells/keywords';
import { isPercentage, type ParsedNumber } from '../cells/numbers';
import { cleanText, foldText } from '../cells/text';
import { hasConcept, parseHeader, parsePhrase } from '../cells/words';
import type { Field } from '../headers/headers';
import { isFilled, type SheetRow } from '../sheet';
import {
  createKeywordReader,
  createMoneyReader,
  createNumberReader,
  createTextReader,
  selectColumn,
} from '../table/columns';
import { createCellGetter, getCell, getHeader, hasColumn, listColumns } from '../table/layout';
import { CellError } from '../table/row-error';
import type { ResolveDoubt } from './doubts';
import { applyDefault, type Source } from './source';

/** The figures of one row of a bill. */
export interface SaleRow {
  /** Null in a row that has only charges. */
  line: SaleLine | null;
  /** Whether `line.amount` is the sheet's quantity × rate, as opposed to taken from `amount` or `total`. */
  isCalculated: boolean;
  /** The amount and total cells. Either can hold the line's amount or the whole bill's. */
  amount: Money | null;
  total: Money | null;
  charges: readonly SaleLine[];
  discount: Money;
  roundOff: Money;
}

const EMPTY_ROW: SaleRow = {
  line: null,
  isCalculated: false,
  amount: null,
  total: null,
  charges: [],
  discount: 0,
  roundOff: 0,
};
const PERCENT_DECIMALS = 3;

/** Returns a reader for each charge or discount column. A percentage is one of `lineAmount`. */
function listAdjustmentReaders(
  source: Source,
  field: 'charge' | 'discount',
): ((row: SheetRow, lineAmount: Money) => Money)[] {
  return listColumns(source, field).map((columnIndex) => {
    const column = selectColumn(source, field, columnIndex);
    const readMoney = createMoneyReader(column, field, 'debit');
    const readPercentage = createNumberReader(column, field, PERCENT_DECIMALS);
    return (row, lineAmount) => {
      const cell = row.cells[columnIndex] ?? '';
      if (cell === '') return 0;
      if (!isPercentage(getHeader(column, field), cell)) return readMoney(row) ?? 0;
      return Math.round((lineAmount * (readPercentage(row)?.scaled ?? 0)) / (100 * 10 ** PERCENT_DECIMALS));
    };
  });
}

/** Returns the unit in "12.5 kg" or "140/kg". */
function parseUnitLabel(number: ParsedNumber | null, field: Field): Unit | null {
  if (number === null || number.label === '') return null;
  const unit = parseUnit(number.label);
  if (unit === null || parsePhrase(number.label).unknownWords.length > 0) throw new CellError('unknownKeyword', field);
  return unit;
}

interface Quantity {
  thousandths: Thousandths;
  /** From the cell or its header. */
  unit: Unit | null;
  weighings: string | null;
}

function listQuantityReaders(source: Source, field: Field): ((row: SheetRow) => Quantity | null)[] {
  return listColumns(source, field).map((columnIndex) => {
    const readNumber = createNumberReader(selectColumn(source, field, columnIndex), field);
    const headerUnit = findUnit(parseHeader(source.headers[columnIndex] ?? ''));
    return (row) => {
      const number = readNumber(row);
      if (number === null || number.scaled === 0) return null;
      if (number.isRounded) throw new RuleError({ code: 'tooManyDecimals', maxDecimals: QUANTITY_DECIMALS }, field);
      return { thousandths: number.scaled, unit: parseUnitLabel(number, field) ?? headerUnit, weighings: null };
    };
  });
}

/** Reads the stated quantity, checked against gross − tare, or else that difference. */
function createNetQuantityReader(source: Source): (row: SheetRow, resolveDoubt: ResolveDoubt) => Quantity | null {
  const [readStated = () => null] = listQuantityReaders(source, 'quantity');
  const [readGross] = listQuantityReaders(source, 'grossQuantity');
  const tareReaders = listQuantityReaders(source, 'tare');
  return (row, resolveDoubt) => {
    const stated = readStated(row);
    const gross = readGross?.(row);
    if (!gross || (stated && tareReaders.length === 0)) return stated;
    const tares = tareReaders
      .flatMap((readTare) => readTare(row) ?? [])
      .map(({ thousandths }) => Math.abs(thousandths));
    const calculated = gross.thousandths - sumBy(tares, Number);
    if (stated && stated.thousandths !== calculated) {
      resolveDoubt({ code: 'figureMismatch', field: 'quantity', stated: stated.thousandths, calculated });
      return stated;
    }
    const weighings =
      tares.length === 0 ? null : [gross.thousandths, ...tares].map((weight) => weight / 1000).join('−');
    return { thousandths: calculated, unit: stated?.unit ?? gross.unit, weighings };
  };
}

/** As in "Rate per 20 kg", "Rate/100" and "Rate (10 kg)", but not "Rate 2". */
const SEVERAL_UNITS = /(?:per|[/(]) ?(?:[2-9]|[1-9]\d)|\d{2} ?(?:kg|pc|no)/;

/** Returns a function that tells whether a row's rate is for another unit than its quantity, or for several units. */
function createOtherMeasureTest(source: Source): (quantity: Quantity, cellUnit: Unit | null) => boolean {
  const header = parseHeader(getHeader(source, 'rate'));
  // In "Rate per 20 kg box" the weight only describes the crate.
  const headerUnit = hasConcept(header, 'crate') && /\d/.test(getHeader(source, 'rate')) ? 'crate' : findUnit(header);
  const isForSeveral = headerUnit !== 'crate' && SEVERAL_UNITS.test(foldText(getHeader(source, 'rate')));
  return ({ unit }, cellUnit) => isForSeveral || (unit !== null && unit !== (cellUnit ?? headerUnit ?? unit));
}

/** Returns the rate that gives exactly `amount`, or 0 if there is none. */
function deriveRate(quantityThousandths: number, amount: Money): Money {
  const rate = Math.round((amount * 1000) / requireQuantity(quantityThousandths, 'quantity'));
  return calculateLineAmount(quantityThousandths, rate) === amount ? rate : 0;
}

/** Names the cell that keeps a row without an amount from having quantity × rate. */
function createMissingFigureError(
  source: Source,
  row: SheetRow,
  quantity: Quantity | null,
  rate: ParsedNumber | null,
): Error {
  const missingFactors: Field[] = quantity ? ['rate'] : ['quantity', 'grossQuantity'];
  const candidates: Field[] = [...((quantity ?? rate) ? missingFactors : []), 'amount', 'total'];
  const field = candidates.find((candidate) => hasColumn(source, candidate)) ?? 'quantity';
  const isBlank = cleanText(getCell(source, row, field)) === '';
  return isBlank ? new CellError('empty', field) : new RuleError({ code: 'notPositive' }, field);
}

/** Returns a function that tells whether a row's item takes something off its bill, or pays it. */
export function createLineLabelReader(source: Source): (row: SheetRow) => ReturnType<typeof parseLineLabel> {
  const parseLabel = memoize(parseLineLabel);
  const getItemCell = createCellGetter(source, 'item');
  return (row) => {
    const label = parseLabel(getItemCell(row));
    return label === 'payment' && isFilled(getCell(source, row, 'rate')) ? null : label;
  };
}

export function createSaleRowParser(source: Source): (row: SheetRow, resolveDoubt: ResolveDoubt) => SaleRow {
  const readItem = createTextReader(source, 'item');
  const readLineLabel = createLineLabelReader(source);
  const isCharge = memoize(
    (item: string) =>
      hasConcept(parsePhrase(item), 'charge', 'commission', 'expense') &&
      !hasConcept(parsePhrase(item), 'species', 'item'),
  );
  const readNetQuantity = createNetQuantityReader(source);
  const otherQuantityReaders = listQuantityReaders(source, 'otherQuantity');
  const readUnit = createKeywordReader(source, 'unit', parseUnit);
  const readRate = createNumberReader(source, 'rate');
  const isOtherMeasure = createOtherMeasureTest(source);
  const readAmount = createMoneyReader(source, 'amount', 'debit');
  const readTotal = createMoneyReader(source, 'total', 'debit');
  const readRoundOff = createMoneyReader(source, 'roundOff', 'credit');
  const discountReaders = listAdjustmentReaders(source, 'discount');
  const chargeReaders = listAdjustmentReaders(source, 'charge');
  const chargeNames = listColumns(source, 'charge').map(
    (index) => source.headers[index]?.replace(/\s*\(.*\)$/, '') ?? '',
  );

  // Some sheets write a discount with a minus sign, and it still lowers the bill.
  const readDiscount = (row: SheetRow, lineAmount: Money): Money =>
    discountReaders.reduce((sum, read) => sum + Math.abs(read(row, lineAmount)), 0);

  function readCharges(row: SheetRow, lineAmount: Money): SaleLine[] {
    if (chargeReaders.length === 0) return [];
    return chargeReaders.flatMap((readCharge, index) => {
      const amount = readCharge(row, lineAmount);
      const name = chargeNames[index] ?? '';
      return amount === 0
        ? []
        : buildChargeLine(name === '' ? OTHER_CHARGES : name, requirePositiveAmount(amount, 'charge'));
    });
  }

  function givesAmount({ thousandths }: Quantity, rate: Money, amount: Money | null): boolean {
    return amount !== null && isRoundingOf(amount, calculateLineAmount(thousandths, rate), source.currency);
  }

  /** Returns the rate for one unit of `quantity`, or 0 if only `amount` can price the row. */
  function getUnitRate(
    quantity: Quantity,
    statedRate: ParsedNumber | null,
    rateUnit: Unit | null,
    amount: Money | null,
  ): Money {
    const rate = requireNonNegativeAmount(statedRate?.scaled ?? 0, 'rate');
    if (rate === 0 || !isOtherMeasure(quantity, rateUnit) || givesAmount(quantity, rate, amount)) return rate;
    if (amount === null) throw new CellError('otherMeasure', 'rate');
    return 0;
  }

  /** A sheet can price some rows by weight and others by the crate. */
  function chooseQuantity(row: SheetRow, net: Quantity | null, rate: Money, amount: Money | null): Quantity | null {
    if (otherQuantityReaders.length === 0) return net;
    const quantities = [net, ...otherQuantityReaders.map((read) => read(row))].filter((quantity) => quantity !== null);
    return quantities.find((quantity) => givesAmount(quantity, rate, amount)) ?? quantities[0] ?? null;
  }

  /** Returns what is left of a total without the row's charges, discount and round-off. */
  function removeAdjustments(row: SheetRow, total: Money, roundOff: Money): Money {
    return total - sumBy(readCharges(row, 0), ({ amount }) => amount) + readDiscount(row, 0) - roundOff;
  }

  return (row, resolveDoubt) => {
    const item = readItem(row) ?? UNNAMED_FISH;
    const statedRate = readRate(row);
    const amount = readAmount(row);
    const total = readTotal(row);
    const quantity = chooseQuantity(row, readNetQuantity(row, resolveDoubt), statedRate?.scaled ?? 0, amount ?? total);
    const rateUnit = parseUnitLabel(statedRate, 'rate');
    const label = readLineLabel(row);
    if (label === 'discount' || label === 'roundOff') {
      const figure = amount ?? total ?? calculateLineAmount(quantity?.thousandths ?? 0, statedRate?.scaled ?? 0);
      return { ...EMPTY_ROW, [label]: label === 'discount' ? Math.abs(figure) : figure };
    }
    if (amount !== null) requirePositiveAmount(amount, 'amount');
    if (total !== null) requirePositiveAmount(total, 'total');
    if (statedRate?.isRounded && (amount ?? total) === null) {
      throw new RuleError({ code: 'tooManyDecimals', maxDecimals: source.currency.decimals }, 'rate');
    }

    let rate = quantity ? getUnitRate(quantity, statedRate, rateUnit, amount ?? total) : 0;
    const isCalculated = rate > 0;
    const roundOff = readRoundOff(row) ?? 0;
    const lineAmount = amount ?? (total === null ? 0 : removeAdjustments(row, total, roundOff));
    if (!isCalculated && quantity && lineAmount > 0) rate = deriveRate(quantity.thousandths, lineAmount);

    let line: SaleLine | null = null;
    if (quantity && rate > 0) {
      const unit = readUnit(row) ?? (isCalculated ? rateUnit : null) ?? quantity.unit ?? applyDefault(source, 'unit');
      line = parseSaleLine({
        item,
        unit,
        quantityThousandths: quantity.thousandths,
        rate,
        weighings: quantity.weighings,
      });
    } else if (lineAmount !== 0) {
      const unit = isCharge(item) ? null : (quantity?.unit ?? source.options.unit);
      line = parseSaleLine({ item, unit, amount: lineAmount });
    }
    // A total alone already has any percentage in it.
    const percentBase = isCalculated || amount !== null ? (line?.amount ?? 0) : 0;
    const charges = readCharges(row, percentBase);
    if (!line && (charges.length === 0 || quantity)) throw createMissingFigureError(source, row, quantity, statedRate);
    return { line, isCalculated, amount, total, charges, discount: readDiscount(row, percentBase), roundOff };
  };
}

export function buildChargeLine(item: string, amount: Money): SaleLine {
  return parseSaleLine({ item, unit: null, amount });
}

/** Whether `stated` is `calculated`, give or take the small change or the rounding that traders apply. */
export function isRoundingOf(stated: Money, calculated: Money, currency: Currency): boolean {
  if (Math.abs(stated - calculated) < convertToMinorUnits(1, currency)) return true;
  return ROUNDING_OPTIONS.some(
    (step) => step > 0 && stated === roundToMultiple(calculated, convertToMinorUnits(step, currency)),
  );
}
