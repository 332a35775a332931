import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { getDayTotals } from '../../src/books/closing/day-totals';
import { createRound, type RoundResult, saveRound } from '../../src/books/collect/round-commands';
import { recordCrateMove } from '../../src/books/crates/crate-commands';
import { recordExpense } from '../../src/books/expenses/expense-commands';
import { recordCashSale } from '../../src/books/sales/counter-sale';
import { recordWaitingBill, setWaitingRates } from '../../src/books/sales/waiting-commands';
import { CASH_ACCOUNT_ID } from '../../src/domain/cash-sale';
import type { SqlDriver } from '../../src/ports/sql';
import { createAccountFixture } from '../books/account-fixture';
import { buildSale, buildUnpricedLine, TODAY } from '../support/test-books';

export const CLOSED_DATE = '2026-02-01';
export const EXPENSE = { date: TODAY, category: 'Ice', amount: 800_00, paidBy: 'cash' } as const;

export const NEW_ROUND = { date: TODAY, collector: 'Raju', areas: [], scope: 'owing' } as const;
export const ROUND_RESULT: RoundResult = {
  date: TODAY,
  stops: [
    { stopNumber: 1, payment: { amount: 50_00, method: 'cash' }, crates: { cratesOut: null, cratesBack: 1 } },
    { stopNumber: 2, payment: null, crates: { cratesOut: 2, cratesBack: null } },
  ],
  expenses: [{ category: 'Fuel', amount: 20_00 }],
  handedCash: 30_00,
};

/** Books with a record in every state that a command can start from. */
export async function createScenario(driver: SqlDriver) {
  const fixture = await createAccountFixture({ driver });
  const { books, customerId } = fixture;
  await books.write(setOpeningBalance, { customerId, date: '2026-03-01', amount: 100_00 });
  const saleId = await fixture.addSale(customerId, '2026-03-02', 5000, { crates: { cratesOut: 3, cratesBack: null } });
  const returnId = await fixture.addReturn(saleId, '2026-03-03', 600);
  const chequeId = await fixture.addCheque(customerId, '2026-03-05', 950, { waivedAmount: 50_00 });
  const [{ id: waiverId }] = await fixture.listChildEntries(chequeId);
  const transferId = await fixture.addPayment(customerId, '2026-03-06', 500, { method: 'transfer' });
  const disputeId = await fixture.addDispute(transferId);
  const bouncedChequeId = await fixture.addCheque(customerId, '2026-03-07', 490, { waivedAmount: 10_00 });
  await fixture.bounceCheque(bouncedChequeId, '2026-03-09');

  const writtenOffCustomerId = await fixture.addCustomer('Tara Hotel');
  const writtenOffSaleId = await fixture.addSale(writtenOffCustomerId, '2026-03-02', 2000);
  const writeOffId = await fixture.addAdjustment('writeOff', '2026-03-10', 2000, { customerId: writtenOffCustomerId });
  await fixture.addPayment(writtenOffCustomerId, '2026-03-15', 800);

  const cashSale = await books.write(recordCashSale, buildSale(CASH_ACCOUNT_ID, '2026-03-16', 300), 'cash');
  const waiting = {
    customerId: await fixture.addCustomer('Usha'),
    date: '2026-03-17',
    lines: [buildUnpricedLine('Seer', 20)],
    crates: { cratesOut: 2, cratesBack: null },
  };
  const { bill: waitingBill } = await books.write(recordWaitingBill, waiting, { method: 'cash', amount: 100_00 });
  const { bill: pricedBill } = await books.write(recordWaitingBill, waiting, null);
  await books.write(setWaitingRates, [{ billId: pricedBill.id, lineIndex: 0, rate: 800_00 }]);

  const savedRoundId = await books.write(createRound, NEW_ROUND);
  await books.write(saveRound, savedRoundId, ROUND_RESULT);
  const loss = { customerId, kind: 'loss', date: TODAY, cratesOut: null, cratesBack: 2, chargeAmount: 400_00 } as const;

  await fixture.closeDate(CLOSED_DATE);
  return {
    ...fixture,
    saleId,
    returnId,
    chequeId,
    waiverId,
    transferId,
    disputeId,
    bouncedChequeId,
    writtenOffCustomerId,
    writtenOffSaleId,
    writeOffId,
    cashSaleId: cashSale.entries[0].id,
    waitingBill,
    pricedBill,
    savedRoundId,
    openRoundId: await books.write(createRound, NEW_ROUND),
    loss,
    lossId: await books.write(recordCrateMove, loss),
    unusedCustomerId: await fixture.addCustomer('Anbu Stores'),
    expenseId: await books.write(recordExpense, EXPENSE),
    todayTotals: await books.read(getDayTotals, TODAY),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
