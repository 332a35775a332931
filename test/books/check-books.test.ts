import { CHECK_NAMES, checkBooks, type CheckName } from '../../src/books/check/check-books';
import { createRound } from '../../src/books/collect/round-commands';
import { recordOpenedMessage } from '../../src/books/messages/opened-messages';
import { recordCashSale } from '../../src/books/sales/counter-sale';
import { recordWaitingBill } from '../../src/books/sales/waiting-commands';
import { CASH_ACCOUNT_ID } from '../../src/domain/cash-sale';
import { RAJU_ROUND } from '../rounds/round-fixture';
import { buildSale, buildUnpricedLine } from '../support/test-books';
import { createAccountFixture } from './account-fixture';

const CORRUPTIONS: Record<CheckName, string[]> = {
  databaseFile: [
    'PRAGMA ignore_check_constraints = ON',
    'UPDATE customer SET creditDays = 999',
    'PRAGMA ignore_check_constraints = OFF',
  ],
  references: ['PRAGMA foreign_keys = OFF', 'DELETE FROM item'],
  customers: ['UPDATE customer SET customerNumber = NULL'],
  saleTotals: ['UPDATE saleLine SET amount = amount + 1'],
  balances: ['UPDATE customer SET balance = balance + 1'],
  openAmounts: [`UPDATE entry SET openAmount = openAmount - 1 WHERE openAmount > 0`],
  allocations: [`UPDATE allocation SET startDate = '2026-01-01'`],
  overAllocation: [`UPDATE allocation SET endDate = '2026-04-01' WHERE endDate IS NOT NULL`],
  unappliedCredit: [`UPDATE entry SET openAmount = amount WHERE kind = 'return'`],
  tiedEntries: [`UPDATE entry SET voidReason = 'Mistake' WHERE kind = 'sale'`],
  paidNowLinks: [`UPDATE entry SET paidWithSaleId = id WHERE kind = 'payment'`],
  cashSales: [`UPDATE entry SET openAmount = amount WHERE customerId = ${CASH_ACCOUNT_ID}`],
  waitingBills: ['DELETE FROM waitingLine'],
  crateCounts: [`UPDATE entry SET cratesOut = 2 WHERE kind = 'sale'`],
  rounds: [`UPDATE entry SET roundId = 1 WHERE kind = 'payment'`],
  openedMessages: [`UPDATE openedMessage SET entryId = (SELECT id FROM entry WHERE kind = 'return')`],
  chequeStatuses: [`UPDATE entry SET chequeStatus = 'pending' WHERE kind = 'payment'`],
  bankMatches: [`INSERT INTO bankMatch (paymentId, creditDate) SELECT id, date FROM entry WHERE kind = 'sale'`],
  auditTrail: ['DROP TRIGGER audit_permanent', `DELETE FROM audit WHERE entity = 'sale'`],
  closedDays: [`UPDATE entry SET place = 'office' WHERE kind = 'payment'`],
};

test.each(CHECK_NAMES)('the %s check detects its corruption', async (check) => {
  const fixture = await createAccountFixture();
  const saleId = await fixture.addSale(fixture.customerId, '2026-03-01', 500);
  await fixture.addReturn(saleId, '2026-03-02', 100);
  await fixture.bounceCheque(await fixture.addCheque(fixture.customerId, '2026-03-05', 400), '2026-03-10');
  await fixture.closeDate('2026-03-05');
  const request = buildSale(fixture.customerId, '2026-03-06', 100);
  await fixture.books.write(recordCashSale, request, 'cash');
  await fixture.books.write(recordWaitingBill, { ...request, lines: [buildUnpricedLine('Seer', 20)] }, null);
  await fixture.books.write(createRound, RAJU_ROUND);
  await fixture.books.write(recordOpenedMessage, fixture.customerId, { kind: 'slip', entryId: saleId });

  for (const statement of CORRUPTIONS[check]) await fixture.driver.query(statement);
  expect((await fixture.books.read(checkBooks)).map((failure) => failure.check)).toContain(check);
});

test('a bill that is paid twice between a later payment and a bounce is over-allocated', async () => {
  const fixture = await createAccountFixture();
  await fixture.addSale(fixture.customerId, '2026-03-01', 500);
  await fixture.bounceCheque(await fixture.addCheque(fixture.customerId, '2026-03-05', 500), '2026-03-10');
  const paymentId = await fixture.addPayment(fixture.customerId, '2026-03-09', 500);
  expect(await fixture.books.read(checkBooks)).toEqual([]);

  await fixture.driver.query(`UPDATE allocation SET startDate = '2026-03-09' WHERE creditId = ?`, [paymentId]);
  expect(await fixture.books.read(checkBooks)).toContainEqual({ check: 'overAllocation', rowCount: 1 });
});
