import type { Money } from '../../src/domain/money';
import type { MeasuredLineInput, SaleLineInput } from '../../src/domain/sale-total';
import { sumBy } from '../../src/lib/collections';
import { FISH, type Fish, RUPEE } from './market';
import type { Random } from './random';

const LINE_COUNTS = [1, 1, 1, 2, 2, 3];
const USUAL_FISH_PROBABILITY = 0.85;
const DISCOUNT_PROBABILITY = 0.12;
const HAGGLE_PROBABILITY = 0.05;

export interface MarketRate {
  fish: Fish;
  rate: Money;
}

export interface BillingOptions {
  /** 0 disables rounding. */
  roundingStep: Money;
  /** The resolutions of the scales in use, in grams. */
  weightSteps: number[];
  /** The day's rates are multiples of the smallest of these, and a buyer who haggles gets one of them off. */
  rateSteps: Money[];
  iceProbability: number;
}

export interface BillContents {
  lines: SaleLineInput[];
  discount: Money;
  /** Calculated without src/domain, so that it is an independent check of the app's arithmetic. */
  total: Money;
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function createMarketRates(): MarketRate[] {
  return FISH.map((fish) => ({ fish, rate: fish.typicalRupees * RUPEE }));
}

/** Moves each rate by one day of a random walk that reverts to the typical rate. */
export function driftMarketRates(random: Random, marketRates: MarketRate[]): void {
  for (const marketRate of marketRates) {
    const typicalRate = marketRate.fish.typicalRupees * RUPEE;
    marketRate.rate = Math.round((0.85 * marketRate.rate + 0.15 * typicalRate) * random.nextFactor(0.07));
  }
}

function generateLine(
  random: Random,
  options: BillingOptions,
  { fish, rate }: MarketRate,
  markup: number,
): MeasuredLineInput {
  const quantityStep = fish.unit === 'kg' ? random.pickItem(options.weightSteps) : 1000;
  const quantityThousandths = roundToStep(random.nextInteger(1000, fish.maxQuantity * 1000), quantityStep);
  const isHaggled = random.nextBoolean(HAGGLE_PROBABILITY);
  const reduction = random.pickItem(options.rateSteps);
  const askedRate = roundToStep(rate * (1 + markup), Math.min(...options.rateSteps));
  return { item: fish.name, unit: fish.unit, quantityThousandths, rate: isHaggled ? askedRate - reduction : askedRate };
}

function getLineAmount(line: SaleLineInput): Money {
  return typeof line.rate !== 'number' ? line.amount : Math.round((line.quantityThousandths * line.rate) / 1000);
}

export function generateBill(
  random: Random,
  options: BillingOptions,
  rates: { usual: MarketRate[]; all: MarketRate[]; markup: number },
): BillContents {
  const lineCount = random.pickItem(LINE_COUNTS);
  const chosenRates = new Set<MarketRate>();
  while (chosenRates.size < lineCount) {
    chosenRates.add(random.pickItem(random.nextBoolean(USUAL_FISH_PROBABILITY) ? rates.usual : rates.all));
  }
  const lines: SaleLineInput[] = [...chosenRates].map((rate) => generateLine(random, options, rate, rates.markup));
  if (random.nextBoolean(options.iceProbability)) {
    lines.push({ item: 'Ice', unit: null, amount: random.nextInteger(2, 8) * 20 * RUPEE });
  }

  const subtotal = sumBy(lines, getLineAmount);
  const discountPercent = random.nextBoolean(DISCOUNT_PROBABILITY) ? random.nextInteger(1, 4) : 0;
  const discount = roundToStep((subtotal * discountPercent) / 100, RUPEE);
  const net = subtotal - discount;
  return { lines, discount, total: options.roundingStep === 0 ? net : roundToStep(net, options.roundingStep) };
}
