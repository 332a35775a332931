import { getBooksVersion } from '../../src/books/dump/books-summary';
import { saveCustomerWithBalance, setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { recordReturn } from '../../src/books/adjustments/record-return';
import { clearCheque, presentChequeAgain } from '../../src/books/bank/cheque-commands';
import { reconcileTransfer, unreconcileTransfer } from '../../src/books/bank/transfer-commands';
import { saveBusinessWithLogo } from '../../src/books/business/logo';
import { raiseNextNumber } from '../../src/books/business/sequences';
import { closeDay, reopenDay } from '../../src/books/closing/close-commands';
import { addRoundStop, createRound, dropRound, saveRound, undoRound } from '../../src/books/collect/round-commands';
import { setPromisedDate } from '../../src/books/collect/worklist';
import { undoEntries } from '../../src/books/corrections/void-entry';
import { recordCrateMove, voidCrateMove } from '../../src/books/crates/crate-commands';
import {
  deleteCustomer,
  editCustomer,
  setCustomerArchived,
  setMessageSettings,
} from '../../src/books/customers/customer-store';
import { mergeCustomers } from '../../src/books/customers/merge-customers';
import { acceptDispute, rejectDispute } from '../../src/books/disputes/dispute-commands';
import { editExpense, recordExpense, voidExpense } from '../../src/books/expenses/expense-commands';
import { renameItem, setItemHidden } from '../../src/books/items/item-store';
import { recordOpenedMessage } from '../../src/books/messages/opened-messages';
import { editPayment } from '../../src/books/payments/payment-commands';
import { recordCashSale, recordCounterSale } from '../../src/books/sales/counter-sale';
import { editSale } from '../../src/books/sales/sale-commands';
import { resolveItemId } from '../../src/books/sales/sale-lines';
import {
  dropWaitingBill,
  editWaitingBill,
  recordWaitingBill,
  restoreWaitingBills,
  setWaitingRates,
} from '../../src/books/sales/waiting-commands';
import { CASH_ACCOUNT_ID } from '../../src/domain/cash-sale';
import { sumDayTotals } from '../../src/domain/day-close';
import { REASON as reason } from '../books/account-fixture';
import { buildPayment, buildSale, TODAY as date } from '../support/test-books';
import { createFaultyDriver, FAULT_MESSAGE } from './faulty-driver';
import { CLOSED_DATE, createScenario, EXPENSE, NEW_ROUND, ROUND_RESULT, type Scenario } from './scenario';

const LOGO = { pngBase64: 'AAAA', width: 1, height: 1 };

/** Each runs exactly one transaction. */
const COMMANDS: Record<string, (scenario: Scenario) => Promise<unknown>> = {
  recordSale: ({ addSale, customerId }) => addSale(customerId, date, 500),
  recordCounterSale: ({ books, customerId }) =>
    books.write(recordCounterSale, buildSale(customerId, date, 500), { method: 'cash', amount: 500_00 }),
  recordCashSale: ({ books }) => books.write(recordCashSale, buildSale(CASH_ACCOUNT_ID, date, 500), 'cash'),
  'editSale of a cash sale': ({ books, cashSaleId }) =>
    books.write(editSale, cashSaleId, { ...buildSale(CASH_ACCOUNT_ID, date, 400), cashMethod: 'transfer', reason }),
  'recordReturn on a cash sale': ({ addReturn, cashSaleId }) => addReturn(cashSaleId, date, 100),
  'voidEntry of a cash sale': ({ voidEntry, cashSaleId }) => voidEntry(cashSaleId),
  recordWaitingBill: ({ books, waitingBill }) =>
    books.write(recordWaitingBill, waitingBill, { method: 'cash', amount: 100_00 }),
  editWaitingBill: ({ books, waitingBill }) =>
    books.write(editWaitingBill, waitingBill.id, {
      ...waitingBill,
      date,
      decisions: { [Number(waitingBill.paymentId)]: 'move' },
    }),
  setWaitingRates: ({ books, waitingBill }) =>
    books.write(setWaitingRates, [{ billId: waitingBill.id, lineIndex: 0, rate: 880_00 }]),
  restoreWaitingBills: ({ books, pricedBill }) => books.write(restoreWaitingBills, [pricedBill], { reason }),
  dropWaitingBill: ({ books, waitingBill }) =>
    books.write(dropWaitingBill, waitingBill.id, { reason, decisions: { [Number(waitingBill.paymentId)]: 'void' } }),
  editSale: ({ books, saleId, returnId, waiverId, unusedCustomerId }) =>
    books.write(editSale, saleId, {
      ...buildSale(unusedCustomerId, '2026-03-02', 4000),
      reason,
      decisions: { [returnId]: 'keep', [waiverId]: 'void' },
    }),
  'recordPayment with a waiver': ({ addPayment, customerId, saleId }) =>
    addPayment(customerId, date, 490, { waivedAmount: 10_00, choices: [{ debitId: saleId, amount: 490_00 }] }),
  'recordPayment with a recovery': ({ addPayment, writtenOffCustomerId }) =>
    addPayment(writtenOffCustomerId, date, 500),
  'recordPayment before the opening balance': ({ addPayment, customerId }) =>
    addPayment(customerId, '2026-02-20', 50, { decisions: { 1: 'move' } }),
  editPayment: ({ books, customerId, chequeId }) =>
    books.write(editPayment, chequeId, { ...buildPayment(customerId, date, 950), reason }),
  'voidEntry of a written-off sale': ({ voidEntry, writtenOffSaleId, writeOffId }) =>
    voidEntry(writtenOffSaleId, { decisions: { [writeOffId]: 'void' } }),
  'voidEntry of a bounced cheque': ({ voidEntry, bouncedChequeId }) => voidEntry(bouncedChequeId),
  undoEntries: ({ books, saleId, chequeId }) => books.write(undoEntries, [saleId, chequeId], { reason }),
  clearCheque: ({ books, chequeId }) => books.write(clearCheque, { paymentId: chequeId, date }),
  bounceCheque: ({ bounceCheque, chequeId }) => bounceCheque(chequeId, date, { charge: 50_00 }),
  revertCheque: ({ revertCheque, bouncedChequeId }) => revertCheque(bouncedChequeId),
  presentChequeAgain: ({ books, bouncedChequeId }) =>
    books.write(presentChequeAgain, { paymentId: bouncedChequeId, date }),
  reconcileTransfer: ({ books, transferId }) => books.write(reconcileTransfer, { paymentId: transferId }),
  unreconcileTransfer: ({ books, transferId }) => books.write(unreconcileTransfer, transferId),
  recordAdjustment: ({ addAdjustment }) => addAdjustment('writeOff', date, 100),
  'recordReturn by weight': ({ books, saleId }) =>
    books.write(recordReturn, { saleId, date, lineIndex: 0, quantityThousandths: 100 }),
  'recordReturn on a written-off sale': ({ addReturn, writtenOffSaleId, writeOffId }) =>
    addReturn(writtenOffSaleId, date, 100, { note: reason, decisions: { [writeOffId]: 'void' } }),
  'setOpeningBalance, new': ({ books, unusedCustomerId }) =>
    books.write(setOpeningBalance, { customerId: unusedCustomerId, date, amount: 100_00 }),
  'setOpeningBalance, existing': ({ books, customerId }) =>
    books.write(setOpeningBalance, { customerId, date, amount: -100_00, reason, decisions: { 1: 'move' } }),
  raiseDispute: ({ addDispute, saleId }) => addDispute(saleId),
  acceptDispute: ({ books, disputeId }) => books.write(acceptDispute, { disputeId, amount: -100_00 }),
  rejectDispute: ({ books, disputeId }) => books.write(rejectDispute, { disputeId }),
  recordExpense: ({ books }) => books.write(recordExpense, EXPENSE),
  editExpense: ({ books, expenseId }) => books.write(editExpense, expenseId, { ...EXPENSE, amount: 900_00, reason }),
  voidExpense: ({ books, expenseId }) => books.write(voidExpense, { expenseId, reason }),
  closeDay: ({ books, todayTotals }) => books.write(closeDay, { date, confirmedTotals: todayTotals, countedCash: 0 }),
  'closeDay with an earlier day': ({ books, todayTotals }) =>
    books.write(closeDay, {
      date,
      confirmedTotals: todayTotals,
      earlierDays: [{ date: '2026-02-02', totals: sumDayTotals([]) }],
      countedCash: 0,
    }),
  reopenDay: ({ books }) => books.write(reopenDay, { date: CLOSED_DATE, reason }),
  recordCrateMove: ({ books, loss }) => books.write(recordCrateMove, loss),
  voidCrateMove: ({ books, lossId }) => books.write(voidCrateMove, lossId, { reason }),
  createRound: ({ books }) => books.write(createRound, NEW_ROUND),
  addRoundStop: ({ books, openRoundId, unusedCustomerId }) => books.write(addRoundStop, openRoundId, unusedCustomerId),
  saveRound: ({ books, openRoundId }) => books.write(saveRound, openRoundId, ROUND_RESULT),
  undoRound: ({ books, savedRoundId }) => books.write(undoRound, savedRoundId, { reason }),
  dropRound: ({ books, openRoundId }) => books.write(dropRound, openRoundId, reason),
  recordOpenedMessage: ({ books, customerId, saleId }) =>
    books.write(recordOpenedMessage, customerId, { kind: 'slip', entryId: saleId }),
  setMessageSettings: ({ books, customerId }) =>
    books.write(setMessageSettings, customerId, { phone: '9000012345', channel: 'sms', language: 'ta' }),
  createCustomer: ({ addCustomer }) => addCustomer('Mani Mess'),
  editCustomer: ({ books, customerId }) => books.write(editCustomer, customerId, { creditDays: 30 }),
  setPromisedDate: ({ books, customerId }) => books.write(setPromisedDate, customerId, date),
  setCustomerArchived: ({ books, customerId }) => books.write(setCustomerArchived, customerId, true),
  deleteCustomer: ({ books, unusedCustomerId }) => books.write(deleteCustomer, unusedCustomerId),
  saveCustomerWithBalance: ({ books }) =>
    books.write(saveCustomerWithBalance, {
      customer: { name: 'Mani Mess' },
      openingBalance: { date, amount: 100_00, owingSince: null },
    }),
  mergeCustomers: ({ books, customerId, writtenOffCustomerId }) =>
    books.write(mergeCustomers, { keptId: writtenOffCustomerId, mergedId: customerId, reason }),
  renameItem: ({ books }) => books.write(renameItem, 1, 'Mathi'),
  'renameItem to another item': ({ books }) =>
    books.write(async (tx) => {
      await resolveItemId(tx, 'Mathi', 'kg');
      await renameItem(tx, 1, 'Mathi');
    }),
  setItemHidden: ({ books }) => books.write(setItemHidden, 1, true),
  saveBusinessWithLogo: ({ books }) => books.write(saveBusinessWithLogo, { rounding: 10 }, LOGO),
  raiseNextNumber: ({ books }) => books.write(raiseNextNumber, 'bill', 5000),
};

async function openScenario() {
  const database = createFaultyDriver();
  return { ...database, scenario: await createScenario(database.driver) };
}

async function runWithoutFault(runCommand: (scenario: Scenario) => Promise<unknown>) {
  const { scenario, injectFault, listStatements, dumpDatabase } = await openScenario();
  const getRevision = async () => (await scenario.books.read(getBooksVersion)).revision;
  const initialRevision = await getRevision();
  injectFault({ statementIndexes: [] });
  await runCommand(scenario);
  return { statements: listStatements(), dump: await dumpDatabase(), initialRevision, revision: await getRevision() };
}

describe.each(Object.entries(COMMANDS))('%s', (_name, runCommand) => {
  let expected: Awaited<ReturnType<typeof runWithoutFault>>;
  beforeAll(async () => {
    expected = await runWithoutFault(runCommand);
  });

  test('raises the revision, which makes a backup due', () => {
    expect(expected.revision).toBeGreaterThan(expected.initialRevision);
  });

  test('changes nothing when any statement fails, and a retry works', async () => {
    expect(expected.statements.indexOf('COMMIT')).toBe(expected.statements.length - 1);
    const { scenario, injectFault, dumpDatabase } = await openScenario();
    const initialDump = await dumpDatabase();
    expect(expected.dump).not.toEqual(initialDump);

    for (const statementIndex of expected.statements.keys()) {
      for (const rollsBack of [false, true]) {
        injectFault({ statementIndexes: [statementIndex], rollsBack });
        await expect(runCommand(scenario)).rejects.toThrow(FAULT_MESSAGE);
        expect(await dumpDatabase()).toEqual(initialDump);
      }
    }

    injectFault({ statementIndexes: [] });
    await runCommand(scenario);
    expect(await dumpDatabase()).toEqual(expected.dump);
  });
});
