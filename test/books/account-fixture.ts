import { type AdjustmentRequest, recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { recordReturn } from '../../src/books/adjustments/record-return';
import { listAccountAging } from '../../src/books/aging/account-aging';
import { bounceCheque, revertCheque } from '../../src/books/bank/cheque-commands';
import { checkBooks } from '../../src/books/check/check-books';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { acceptDispute, raiseDispute } from '../../src/books/disputes/dispute-commands';
import { getActivePayment, getEntry, listChildEntries } from '../../src/books/entries/entry-queries';
import { editPayment } from '../../src/books/payments/payment-commands';
import { editSale } from '../../src/books/sales/sale-commands';
import { AGING_BUCKETS } from '../../src/domain/aging';
import { buildSale, createTestBooks, toPaise } from '../support/test-books';

export const REASON = 'Mistake';

/** Books with one customer, and shorthands for corrections. Amounts are in rupees, except inside `overrides`. */
export async function createAccountFixture(options?: Parameters<typeof createTestBooks>[0]) {
  const fixture = await createTestBooks(options);
  const { books } = fixture;
  const customerId = await fixture.addCustomer();

  function addDispute(entryId: number) {
    return books.write(raiseDispute, { entryId, reason: 'Short weight' });
  }
  return {
    ...fixture,
    customerId,
    addDispute,
    addAcceptedDispute: async (entryId: number, rupees: number, overrides = {}) =>
      books.write(acceptDispute, { disputeId: await addDispute(entryId), amount: toPaise(rupees), ...overrides }),
    addAdjustment: (kind: AdjustmentRequest['kind'], date: string, rupees: number, overrides = {}) =>
      books.write(recordAdjustment, { kind, customerId, date, amount: toPaise(rupees), ...overrides }),
    addReturn: (saleId: number, date: string, rupees: number, overrides = {}) =>
      books.write(recordReturn, { saleId, date, amount: toPaise(rupees), ...overrides }),
    bounceCheque: (paymentId: number, date: string, overrides = {}) =>
      books.write(bounceCheque, { paymentId, date, ...overrides }),
    revertCheque: (paymentId: number, overrides = {}) =>
      books.write(revertCheque, { paymentId, reason: REASON, ...overrides }),
    voidEntry: (entryId: number, overrides = {}) => books.write(voidEntry, { entryId, reason: REASON, ...overrides }),
    async editSale(saleId: number, rupees: number, overrides = {}) {
      const sale = await books.read(getEntry, saleId);
      await books.write(editSale, saleId, {
        ...buildSale(sale.customerId, sale.date, rupees),
        reason: REASON,
        ...overrides,
      });
    },
    async editPayment(paymentId: number, rupees: number, overrides = {}) {
      const payment = await books.read(getActivePayment, paymentId);
      await books.write(editPayment, paymentId, { ...payment, amount: toPaise(rupees), reason: REASON, ...overrides });
    },
    getEntry: (entryId: number) => books.read(getEntry, entryId),
    listChildEntries: (parentId: number) => books.read(listChildEntries, parentId),
    /** Returns the customer's five buckets, from not yet due to over 60 days. */
    async getAging(asOf: string) {
      const account = (await books.read(listAccountAging, asOf)).find((row) => row.customerId === customerId);
      return AGING_BUCKETS.map((bucket) => (account?.aging[bucket] ?? 0) / 100);
    },
    expectConsistentBooks: async () => expect(await books.read(checkBooks)).toEqual([]),
  };
}

export type AccountFixture = Awaited<ReturnType<typeof createAccountFixture>>;
