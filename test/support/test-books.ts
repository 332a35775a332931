import { type Books, openBooks } from '../../src/books/books';
import { saveBusiness } from '../../src/books/business/business';
import { closeDay, type CloseRequest } from '../../src/books/closing/close-commands';
import { getDayTotals } from '../../src/books/closing/day-totals';
import { createCustomer, type CustomerInput, getCustomer } from '../../src/books/customers/customer-store';
import { getEntry } from '../../src/books/entries/entry-queries';
import { type NewPaymentRequest, recordPayment } from '../../src/books/payments/payment-commands';
import { recordSale, type SaleRequest } from '../../src/books/sales/sale-commands';
import type { Business } from '../../src/domain/business';
import type { UnpricedLine } from '../../src/domain/waiting-bill';
import type { SqlDriver } from '../../src/ports/sql';
import { createFakeClock, type FakeClock } from '../fakes/device';
import { openNodeSqlite } from './node-sqlite';
import { applySchemaTemplate } from './schema-template';

export const TODAY = '2026-04-10';
export const NOW = `${TODAY}T10:00:00`;

/** Converts rupees to paise. */
export function toPaise(rupees: number) {
  return Math.round(rupees * 100);
}

/** A one-line sale of 1 kg, so that its total is `rupees`. */
export function buildSale(customerId: number, date: string, rupees: number): SaleRequest {
  return {
    customerId,
    date,
    lines: [{ item: 'Sardine', unit: 'kg', quantityThousandths: 1000, rate: toPaise(rupees) }],
  };
}

export function buildUnpricedLine(item: string, kilograms: number): UnpricedLine {
  return { item, unit: 'kg', quantityThousandths: kilograms * 1000, rate: null, weighings: null, amount: null };
}

export function buildPayment(customerId: number, date: string, rupees: number): NewPaymentRequest {
  return { customerId, date, amount: toPaise(rupees), method: 'cash', place: 'field' };
}

/** Shorthands over the real commands. Arguments and results are in rupees; the `add…` methods return ids. */
export function createBookHelpers(books: Books) {
  async function addPayment(customerId: number, date: string, rupees: number, overrides?: Partial<NewPaymentRequest>) {
    return (await books.write(recordPayment, { ...buildPayment(customerId, date, rupees), ...overrides })).payment.id;
  }
  return {
    addCustomer: (name = 'Neela Fish Stall', overrides?: Partial<CustomerInput>) =>
      books.write(createCustomer, { name, ...overrides }),
    addSale: async (customerId: number, date: string, rupees: number, overrides?: Partial<SaleRequest>) =>
      (await books.write(recordSale, { ...buildSale(customerId, date, rupees), ...overrides })).sale.id,
    addPayment,
    addCheque: (customerId: number, date: string, rupees: number, overrides?: Partial<NewPaymentRequest>) =>
      addPayment(customerId, date, rupees, { method: 'cheque', chequeNumber: '004417', ...overrides }),
    closeDate: async (date: string, overrides?: Partial<CloseRequest>) =>
      books.write(closeDay, {
        date,
        confirmedTotals: await books.read(getDayTotals, date),
        countedCash: 0,
        ...overrides,
      }),
    getBalance: async (customerId: number) => (await books.read(getCustomer, customerId)).balance / 100,
    getOpenAmount: async (entryId: number) => (await books.read(getEntry, entryId)).openAmount / 100,
  };
}

interface TestBooksOptions {
  business?: Partial<Business>;
  driver?: SqlDriver;
  clock?: FakeClock;
}

/** Opens onboarded rupee books, in memory by default. */
export async function createTestBooks(options: TestBooksOptions = {}) {
  const { business, driver = openNodeSqlite(), clock = createFakeClock(NOW) } = options;
  const books = await openBooks(await applySchemaTemplate(driver), clock);
  await books.write(saveBusiness, { name: 'Harbour Fresh Fish', ...business });
  return { books, driver, clock, ...createBookHelpers(books) };
}

export type TestBooks = Awaited<ReturnType<typeof createTestBooks>>;
