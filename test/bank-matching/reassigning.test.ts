import { checkBooks } from '../../src/books/check/check-books';
import { recordBankCredit } from '../../src/books/imports/bank-matches';
import { listCandidates, listPossibleDuplicates } from '../../src/importing/bank/candidates';
import { reassignLine } from '../../src/importing/bank/reassign-line';
import { TODAY } from '../support/test-books';
import { type BankBooks, buildCredit, buildWithdrawal, createBankBooks } from './support';

let bank: BankBooks;
beforeEach(async () => {
  bank = await createBankBooks();
});
afterEach(async () => expect(await bank.books.read(checkBooks)).toEqual([]));

const ROW = buildCredit(3, 'UPI/607011110002/NEELA');

async function giveToFirstCandidate(row: string) {
  const matching = await bank.getMatching([row]);
  const [match] = matching.matches;
  await bank.books.write(reassignLine, match, listCandidates(matching, match, TODAY)[0].payment);
}

async function removeMatch(row: string) {
  await bank.books.write(reassignLine, (await bank.matchRows(row))[0], null);
}

async function addFromRow(row: string, date = '2026-04-03') {
  const [{ line }] = await bank.matchRows(row);
  await bank.books.write(recordBankCredit, { customerId: bank.neelaId, date, line });
}

test("a recorded line can be given to another customer's transfer", async () => {
  await bank.recordTransfer({ reference: '607011110002' });
  const id = await bank.recordTransfer({ customerId: bank.tideId });
  await bank.confirmRows(ROW);
  await giveToFirstCandidate(ROW);
  expect(await bank.listEntries()).toMatchObject([{ confirmedOn: null }, { bankReference: '607011110002' }]);
  expect(await bank.matchRows(ROW)).toMatchObject([{ status: 'recorded', payment: { id } }]);
});

test('a return can be moved to another cheque', async () => {
  const row = buildWithdrawal(3, 'CHQ RETURN', '004417');
  await bank.recordCheque();
  await bank.recordCheque({ customerId: bank.tideId, chequeNumber: '551204' });
  await bank.confirmRows(row);
  await giveToFirstCandidate(row);
  expect(await bank.getBalances()).toEqual({ 'Neela Fish Stall': -500, 'Tide Hotel': 0 });
});

test('removing the match of a cheque puts it back to pending', async () => {
  const row = buildCredit(3, 'CLG', '004417');
  await bank.recordCheque();
  await bank.confirmRows(row);
  await removeMatch(row);
  expect(await bank.listEntries()).toMatchObject([{ chequeStatus: 'pending' }]);
});

describe('adding a line as a payment', () => {
  test.each([
    [ROW, { method: 'transfer', transferReference: '607011110002' }],
    [buildCredit(3, 'CHQ DEP', '0000004417'), { method: 'cheque', chequeNumber: '004417', chequeStatus: 'cleared' }],
    [buildCredit(3, 'BY INST 12 : MICR CLG 01/04/26'), { method: 'cheque', chequeNumber: '000012' }],
  ])('makes %s already recorded', async (row, payment) => {
    await addFromRow(row);
    expect(await bank.matchRows(row)).toMatchObject([{ status: 'recorded', payment }]);
  });

  test('on a later day leaves its own closed day alone', async () => {
    await bank.closeDate('2026-04-03');
    await addFromRow(ROW, TODAY);
    expect(await bank.matchRows(ROW)).toMatchObject([{ status: 'recorded', payment: { date: TODAY } }]);
  });

  test('is undone by removing the match', async () => {
    await addFromRow(ROW);
    await removeMatch(ROW);
    expect([await bank.listEntries(), await bank.listStatuses(ROW)]).toEqual([[], ['unmatched']]);
  });

  test('is taken back when the line is given to the payment that it doubled', async () => {
    await bank.recordTransfer({ customerId: bank.tideId });
    await addFromRow(ROW);
    await giveToFirstCandidate(ROW);
    expect(await bank.getBalances()).toEqual({ 'Neela Fish Stall': 0, 'Tide Hotel': -500 });
  });

  test('warns of the unconfirmed payments of its amount that have no line', async () => {
    const id = await bank.recordTransfer({ customerId: bank.tideId });
    await bank.recordTransfer({ reference: '607011110009' });
    await bank.recordTransfer({ rupees: 600 });
    const matching = await bank.getMatching([buildCredit(3, 'UPI/JOSEPH'), buildCredit(3, 'UPI/607011110009')]);
    expect(listPossibleDuplicates(matching, matching.matches[0], bank.neelaId)).toMatchObject([{ id }]);
  });
});
