import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { BOOKS_FILE_NAME, openBooks } from '../../src/books/books';
import { saveBusinessWithLogo } from '../../src/books/business/logo';
import type { Transaction } from '../../src/books/context';
import { createCustomer } from '../../src/books/customers/customer-store';
import { addDays, getLocalDate, type Timestamp } from '../../src/domain/date';
import type { OpenDatabase } from '../../src/ports/sql';
import { generateTrading } from './generate-trading';
import { RUPEE } from './market';
import { createRandom } from './random';
import { SAMPLE_BUSINESS, SAMPLE_CUSTOMERS } from './sample-business';
import sampleLogo from './sample-logo.json';
import { rewindClock, writeTradingDay } from './write-trading-day';

const SEED = 2;
const DAYS_PER_TRANSACTION = 25;
const TRADING_OPTIONS = {
  customers: SAMPLE_CUSTOMERS,
  dayCount: 96,
  billCount: 600,
  paymentCount: 340,
  roundingStep: SAMPLE_BUSINESS.rounding * RUPEE,
  weightSteps: [100, 500, 500, 1000],
  rateSteps: [5 * RUPEE, 10 * RUPEE],
  iceProbability: 0.2,
  expenseScale: 0.25,
};

/** Returns the customers' ids by name. */
async function setUpBusiness(tx: Transaction): Promise<Map<string, number>> {
  await saveBusinessWithLogo(tx, SAMPLE_BUSINESS, sampleLogo);
  const customerIds = new Map<string, number>();
  for (const customer of SAMPLE_CUSTOMERS) {
    const customerId = await createCustomer(tx, customer);
    await setOpeningBalance(tx, { customerId, amount: customer.openingBalance ?? 0, date: tx.today });
    customerIds.set(customer.name, customerId);
  }
  return customerIds;
}

/** Writes an invented wholesaler's last months into empty books. Only dates and times depend on `now`. */
export async function loadSampleBooks(
  openDatabase: OpenDatabase,
  now: Timestamp,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const random = createRandom(SEED);
  const endDate = getLocalDate(now);
  const days = generateTrading(random, { ...TRADING_OPTIONS, endDate });
  const books = await openBooks(await openDatabase(BOOKS_FILE_NAME), { getTime: () => now });
  const customerIds = await books.write((tx) => setUpBusiness(rewindClock(tx, addDays(endDate, -days.length), 12)));

  function getCustomerId(name: string): number {
    const customerId = customerIds.get(name);
    if (customerId === undefined) throw new Error(`SAMPLE_CUSTOMERS has no customer with name "${name}"`);
    return customerId;
  }

  for (let startIndex = 0; startIndex < days.length; startIndex += DAYS_PER_TRANSACTION) {
    await books.write(async (tx) => {
      for (const [offset, day] of days.slice(startIndex, startIndex + DAYS_PER_TRANSACTION).entries()) {
        await writeTradingDay(tx, day, { random, getCustomerId });
        onProgress((startIndex + offset + 1) / days.length);
      }
    });
  }
  await books.close();
}
