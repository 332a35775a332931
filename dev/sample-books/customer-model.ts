import type { CustomerInput } from '../../src/books/customers/customer-store';
import type { Money } from '../../src/domain/money';
import { sumBy } from '../../src/lib/collections';
import { type MarketRate, roundToStep } from './generate-bill';
import { RUPEE } from './market';
import type { Random } from './random';

const USUAL_FISH_COUNT = 4;
const MIN_DEPOSIT = 20_000 * RUPEE;
const MIN_SPLIT_AMOUNT = 2000 * RUPEE;
const FULL_PAYMENT_PROBABILITY = 0.45;
const MIN_DAYS_SINCE_DEFAULT = 75;

/**
 * `punctual` pays around the due date, `late` weeks after it, `prepaid` keeps a deposit, and `defaulted` stops
 * trading with bills unpaid.
 */
export type PaymentBehaviour = 'punctual' | 'late' | 'prepaid' | 'defaulted';

export interface CustomerProfile extends CustomerInput {
  creditDays: number;
  behaviour: PaymentBehaviour;
  openingBalance?: Money;
  /** The fraction above the going rate that the customer pays, as hotels do for picked fish. */
  rateMarkup?: number;
  /** The days from a bill to its payment. Defaults to a random value that fits `behaviour`. */
  paymentDelayDays?: number;
}

/** The generator's state for one customer. */
export interface CustomerModel {
  profile: CustomerProfile;
  /** The relative frequency of bills and collection visits. */
  weight: number;
  usualRates: MarketRate[];
  paymentDelayDays: number;
  lastDayIndex: number;
  balance: Money;
  bills: { dayIndex: number; total: Money }[];
}

function choosePaymentDelay(random: Random, { behaviour, creditDays }: CustomerProfile): number {
  return behaviour === 'late' ? creditDays + random.nextInteger(15, 80) : random.nextInteger(0, creditDays);
}

/** Earlier profiles trade more often. */
export function createCustomerModels(
  random: Random,
  { customers, dayCount }: { customers: readonly CustomerProfile[]; dayCount: number },
  marketRates: MarketRate[],
): CustomerModel[] {
  return customers.map((profile, rank) => ({
    profile,
    weight: 1 / (rank + 15),
    usualRates: Array.from({ length: USUAL_FISH_COUNT }, () => random.pickItem(marketRates)),
    paymentDelayDays: profile.paymentDelayDays ?? choosePaymentDelay(random, profile),
    lastDayIndex:
      profile.behaviour === 'defaulted'
        ? random.nextInteger(Math.floor(dayCount / 5), dayCount - MIN_DAYS_SINCE_DEFAULT)
        : dayCount - 1,
    balance: profile.openingBalance ?? 0,
    bills: [],
  }));
}

/** Returns what the customer pays when visited on `dayIndex`, which may be 0. */
export function choosePaymentAmount(random: Random, customer: CustomerModel, dayIndex: number): Money {
  const { profile, balance, bills, paymentDelayDays } = customer;
  if (profile.behaviour === 'prepaid') {
    if (-balance >= MIN_DEPOSIT) return 0;
    return roundToStep(Math.max(balance, 0) + random.nextInteger(25_000, 50_000) * RUPEE, 5000 * RUPEE);
  }

  const lastPayableIndex = bills.findLastIndex((bill) => bill.dayIndex + paymentDelayDays <= dayIndex);
  const payableAmount = balance - sumBy(bills.slice(lastPayableIndex + 1), (bill) => bill.total);
  if (payableAmount < MIN_SPLIT_AMOUNT || random.nextBoolean(FULL_PAYMENT_PROBABILITY)) return payableAmount;
  return Math.min(roundToStep((payableAmount * random.nextInteger(50, 95)) / 100, 500 * RUPEE), payableAmount);
}

/** The numbers are invented. */
export function createPhoneNumber(customerIndex: number): string {
  return `+91${9_000_000_001 + customerIndex}`;
}
