import { addDays, type IsoDate } from '../../src/domain/date';
import type { Money } from '../../src/domain/money';
import type { PaymentInput } from '../../src/domain/payment';
import { choosePaymentAmount, createCustomerModels, type CustomerModel, type CustomerProfile } from './customer-model';
import {
  type BillContents,
  type BillingOptions,
  createMarketRates,
  driftMarketRates,
  generateBill,
  type MarketRate,
  roundToStep,
} from './generate-bill';
import { generatePayment } from './generate-payment';
import { EXPENSE_TYPES, RUPEE } from './market';
import type { Random } from './random';

const DAILY_VOLUME_SPREAD = 0.3;
const MAX_VISITS_PER_PAYMENT = 5;

export interface TradingOptions extends BillingOptions {
  /** Names must be unique. */
  customers: readonly CustomerProfile[];
  endDate: IsoDate;
  dayCount: number;
  /** Approximate totals for the whole period. */
  billCount: number;
  paymentCount: number;
  /** Multiplies every expense. */
  expenseScale: number;
}

export type GeneratedBill = BillContents & { customerName: string; date: IsoDate };
type GeneratedPayment = PaymentInput & { customerName: string };

export interface TradingDay {
  date: IsoDate;
  bills: GeneratedBill[];
  payments: GeneratedPayment[];
  expenses: { date: IsoDate; category: string; amount: Money; note: string | null }[];
}

interface DayContext {
  random: Random;
  options: TradingOptions;
  dayIndex: number;
  date: IsoDate;
  activeCustomers: CustomerModel[];
  marketRates: MarketRate[];
}

function chooseDailyCount({ random, options }: DayContext, totalCount: number): number {
  return Math.round((totalCount / options.dayCount) * random.nextFactor(DAILY_VOLUME_SPREAD));
}

function generateBills(day: DayContext): GeneratedBill[] {
  const { random, options, dayIndex, date } = day;
  return Array.from({ length: chooseDailyCount(day, options.billCount) }, () => {
    const customer = random.pickWeighted(day.activeCustomers);
    const bill = generateBill(random, options, {
      usual: customer.usualRates,
      all: day.marketRates,
      markup: customer.profile.rateMarkup ?? 0,
    });
    customer.bills.push({ dayIndex, total: bill.total });
    customer.balance += bill.total;
    return { ...bill, date, customerName: customer.profile.name };
  });
}

function generatePayments(day: DayContext): GeneratedPayment[] {
  const { random, options, dayIndex, date } = day;
  const targetCount = chooseDailyCount(day, options.paymentCount);
  const payments: GeneratedPayment[] = [];
  for (let visit = 0; visit < targetCount * MAX_VISITS_PER_PAYMENT && payments.length < targetCount; visit++) {
    const customer = random.pickWeighted(day.activeCustomers);
    const amount = choosePaymentAmount(random, customer, dayIndex);
    if (amount === 0) continue;
    customer.balance -= amount;
    payments.push({ ...generatePayment(random, date, amount), customerName: customer.profile.name });
  }
  return payments;
}

function generateExpenses({ random, options, date }: DayContext): TradingDay['expenses'] {
  const incurredTypes = EXPENSE_TYPES.filter((type) => random.nextBoolean(type.dailyProbability));
  return incurredTypes.map(({ category, note, minRupees, maxRupees }) => {
    const rupees = roundToStep(random.nextInteger(minRupees, maxRupees) * options.expenseScale, 10);
    return { date, category, note, amount: rupees * RUPEE };
  });
}

/** Simulates a wholesaler's trading. `endDate` shifts the dates and changes nothing else. */
export function generateTrading(random: Random, options: TradingOptions): TradingDay[] {
  const marketRates = createMarketRates();
  const customers = createCustomerModels(random, options, marketRates);
  return Array.from({ length: options.dayCount }, (_, dayIndex) => {
    driftMarketRates(random, marketRates);
    const date = addDays(options.endDate, dayIndex + 1 - options.dayCount);
    const activeCustomers = customers.filter((customer) => dayIndex <= customer.lastDayIndex);
    const day = { random, options, dayIndex, date, activeCustomers, marketRates };
    return { date, bills: generateBills(day), payments: generatePayments(day), expenses: generateExpenses(day) };
  });
}
