import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { confirmBankMatches, recordBankCredit } from '../../src/books/imports/bank-matches';
import { listProposedMatches, matchCredits } from '../../src/importing/bank/match-credits';
import { readStatement } from '../../src/importing/bank/read-statement';
import { TODAY } from '../support/test-books';
import { createImportBooks, type ImportBooks } from './support';

let testBooks: ImportBooks;
let customerId: number;
beforeEach(async () => {
  testBooks = await createImportBooks();
  customerId = await testBooks.addCustomer();
});

async function readLines(lines: string[]) {
  const { layout, settings } = await testBooks.prepareSheet('bank', lines);
  return readStatement(layout, settings);
}

/** Each row is a credit of 500, as "date,narration,reference". */
async function matchRows(...rows: string[]) {
  const statement = await readLines(['Date,Narration,Chq./Ref.No.,Deposit', ...rows.map((row) => `${row},500`)]);
  return testBooks.books.read(matchCredits, statement.records);
}

async function listStatuses(...rows: string[]) {
  return (await matchRows(...rows)).map(({ status }) => status);
}

async function confirmRows(...rows: string[]) {
  await testBooks.books.write(confirmBankMatches, listProposedMatches(await matchRows(...rows)));
}

function addTransfer(transferReference?: string, rupees = 500) {
  return testBooks.addPayment(customerId, '2026-04-01', rupees, { method: 'transfer', transferReference });
}

describe('reading a statement', () => {
  test.each([
    ['two amount columns', 'Withdrawal Amt.,Deposit Amt.', ',500', '200,0.00'],
    ['Dr and Cr in the headers', 'Amount (Dr),Amount (Cr)', ',500', '200,'],
    ['D and C under an unknown header', 'Amount,Flag', '500,C', '200,D'],
    ['an overdrawn account', 'Amount,Balance,Dr/Cr', '500,900,Dr', '-200,1100,Dr'],
    ['a signed amount', 'Amount', '500', '-200'],
    ['Cr and Dr after the amount', 'Amount', '500.00(Cr)', '200.00 Dr'],
    ['a second Dr / Cr for the balance', 'Amount,Dr / Cr,Balance,Dr / Cr', '500,CR,900,CR', '200,DR,700,CR'],
  ])('only the credit is taken from %s', async (_, header, credit, debit) => {
    const statement = await readLines([`Date,${header}`, `2026-04-01,${credit}`, `2026-04-02,${debit}`]);
    expect(statement).toMatchObject({ records: [{ date: '2026-04-01', amount: 50000 }], errors: [] });
  });

  test.each(['2026-04-01,Reversal,-500', '2026-04-01,No amount,', ',No date,500'])(
    'the row %s is an error',
    async (row) => {
      expect(await readLines(['Date,Narration,Deposit', row])).toMatchObject({
        records: [],
        errors: [{ row: { rowNumber: 2 } }],
      });
    },
  );
});

describe('matching', () => {
  test.each([
    ['607011110002', '2026-04-09,UPI,0000607011110002', 'proposed'],
    ['UTR 607011110002', '2026-04-09,UPI/607011110002/NEELA,S123', 'proposed'],
    ['n0520260104', '2026-04-09,NEFT SBIN0001234N0520260104,', 'proposed'],
    ['607011110002', '2026-04-01,UPI,607011110003', 'unmatched'],
    ['607011110002', '2026-04-01,UPI/607011110003/NEELA,', 'unmatched'],
    ['607011110002', '2026-04-02,Transfer,', 'proposed'],
    [undefined, '2026-04-05,UPI,607011110002', 'proposed'],
    [undefined, '2026-04-06,UPI,607011110002', 'unmatched'],
    [undefined, '2026-04-01,BY CASH DEP,', 'unmatched'],
  ])('a transfer of 1 April with reference %s and the credit %s: %s', async (reference, row, status) => {
    await addTransfer(reference);
    expect(await listStatuses(row)).toEqual([status]);
  });

  test.each(['CLG,4417', 'CLG,0000000000004417', 'CHQ DEP 004417,'])('cheque 004417 is found in %s', async (cells) => {
    await testBooks.addCheque(customerId, '2026-03-01', 500);
    expect(await listStatuses(`2026-04-02,${cells}`)).toEqual(['proposed']);
  });

  test('the same reference with another amount does not match', async () => {
    await addTransfer('607011110002', 501);
    expect(await listStatuses('2026-04-01,UPI,607011110002')).toEqual(['unmatched']);
  });

  test('a credit that fits two payments is left to the owner', async () => {
    const candidates = [{ id: await addTransfer() }, { id: await addTransfer() }];
    expect(await matchRows('2026-04-01,UPI,')).toMatchObject([{ status: 'unmatched', candidates }]);
  });

  test('a payment that fits two credits matches neither', async () => {
    await addTransfer();
    expect(await listStatuses('2026-04-01,UPI,', '2026-04-02,UPI,')).toEqual(['unmatched', 'unmatched']);
  });

  test("a bounced cheque's credit is not offered as a new payment", async () => {
    const paymentId = await testBooks.addCheque(customerId, '2026-04-01', 500);
    await testBooks.books.write(bounceCheque, { paymentId, date: '2026-04-03' });
    expect(await listStatuses('2026-04-02,CLG,004417')).toEqual(['recorded']);
  });
});

describe('confirming', () => {
  test("a cheque clears on the credit's date", async () => {
    await testBooks.addCheque(customerId, '2026-04-01', 500);
    await confirmRows('2026-04-03,CLG,004417');
    expect(await testBooks.listRows('entry')).toMatchObject([{ chequeStatus: 'cleared', confirmedOn: '2026-04-03' }]);
  });

  test("a cheque clears today if the credit's day is closed", async () => {
    await testBooks.addCheque(customerId, '2026-04-01', 500);
    await testBooks.closeDate('2026-04-03');
    await confirmRows('2026-04-03,CLG,004417');
    expect(await testBooks.listRows('entry')).toMatchObject([{ chequeStatus: 'cleared', confirmedOn: TODAY }]);
  });

  test('a bank line serves once, across overlapping statements', async () => {
    const firstId = await addTransfer();
    await confirmRows('2026-04-03,UPI,');
    const secondId = await addTransfer();
    expect(await matchRows('2026-04-01,UPI,', '2026-04-03,UPI,')).toMatchObject([
      { status: 'proposed', payment: { id: secondId } },
      { status: 'recorded', payment: { id: firstId } },
    ]);
  });

  test.each([
    ['2026-04-03,UPI/607011110002/NEELA,', { method: 'transfer', transferReference: '607011110002' }],
    ['2026-04-03,CHQ DEP,0000004417', { method: 'cheque', chequeNumber: '004417', chequeStatus: 'cleared' }],
  ])('the leftover credit %s becomes a payment that is then already recorded', async (row, payment) => {
    const [{ credit }] = await matchRows(row);
    await testBooks.books.write(recordBankCredit, customerId, credit);
    expect(await matchRows(row)).toMatchObject([{ status: 'recorded', payment }]);
  });
});
