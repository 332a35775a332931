import { getBooksVersion } from '../../src/books/dump/books-summary';
import { bounceCheque, clearCheque, presentChequeAgain } from '../../src/books/bank/cheque-commands';
import { confirmBankMatches } from '../../src/books/imports/bank-matches';
import { TODAY } from '../support/test-books';
import { type BankBooks, buildCredit, buildWithdrawal, createBankBooks, getAprilDate } from './support';

let bank: BankBooks;
let paymentId: number;
beforeEach(async () => {
  bank = await createBankBooks();
  paymentId = await bank.recordCheque();
});

const DEPOSIT = buildCredit(2, 'CHQ DEP - CTS CLG1', '0000000000004417');
const RETURN = buildWithdrawal(3, 'CHQ DEP RET- FUNDS INSUFFICIENT', '0000000000004417');
const SECOND_DEPOSIT = buildCredit(6, 'CHQ DEP - CTS CLG1', '0000000000004417');
const BOUNCED_ENTRIES = [{ chequeStatus: 'bounced' }, { kind: 'bounce', date: '2026-04-03' }];

describe('a deposit', () => {
  test.each([
    ['CLG', '4417'],
    ['CLG', '0000000000004417'],
    ['CHQ DEP 004417', ''],
    ['BY INST 4417', ''],
    ['CLG/NEELA FISH STALL', ''],
  ])('worded "%s" with reference "%s" clears the cheque on its date', async (narration, reference) => {
    await bank.confirmRows(buildCredit(3, narration, reference));
    expect(await bank.listEntries()).toMatchObject([{ chequeStatus: 'cleared', confirmedOn: '2026-04-03' }]);
  });

  test('matched to a cheque that is already cleared raises the revision, which makes a backup due', async () => {
    const [{ line }] = await bank.matchRows(DEPOSIT);
    await bank.books.write(clearCheque, { paymentId, date: TODAY });
    const { revision } = await bank.books.read(getBooksVersion);
    await bank.books.write(confirmBankMatches, [{ paymentId, line }]);
    expect(await bank.books.read(getBooksVersion)).toMatchObject({ revision: revision + 1 });
  });

  test('on a closed day clears the cheque today', async () => {
    await bank.closeDate('2026-04-02');
    await bank.confirmRows(DEPOSIT);
    expect(await bank.listEntries()).toMatchObject([{ chequeStatus: 'cleared', confirmedOn: TODAY }]);
  });

  test.each([
    ['seven days later, without a number', buildCredit(8, 'BY CLEARING', 'S81234567')],
    ['that is a transfer from the same customer', buildCredit(1, 'UPI/NEELA FISH STALL')],
    ['that does not say how it was paid', buildCredit(1, 'TRANSFER FROM NEELA FISH STALL')],
    ['that is a transfer with the number in its reference', buildCredit(1, 'NEFT', '4417')],
    ['with another number', buildCredit(1, 'CLG NEELA FISH STALL', '004418')],
    ['with the number and the name of another customer', buildCredit(1, 'CLG TIDE HOTEL', '004417')],
  ])('%s has the cheque only as a candidate', async (_, row) => {
    expect([await bank.listStatuses(row), await bank.listCandidateIds(row)]).toEqual([['unmatched'], [paymentId]]);
  });

  test("with a number that two customers' cheques share goes to the one whom it names", async () => {
    const id = await bank.recordCheque({ customerId: bank.tideId });
    expect(await bank.matchRows(DEPOSIT, buildCredit(2, 'CLG TIDE HOTEL', '004417'))).toMatchObject([
      { status: 'unmatched' },
      { payment: { id } },
    ]);
  });
});

describe('a return', () => {
  test.each([
    RETURN,
    buildWithdrawal(3, 'REJECT:4417:FUNDS INSUFFICIENT'),
    buildWithdrawal(3, 'O/W CHQ RTN-004417-SIGNATURE DIFFERS'),
    buildWithdrawal(3, 'OUT-CHQ RETURN'),
    buildCredit(3, 'CHQ RETURNED', '004417', -500),
  ])('as %s bounces the cheque on its date', async (row) => {
    await bank.confirmRows(DEPOSIT, row);
    expect(await bank.listEntries()).toMatchObject(BOUNCED_ENTRIES);
  });

  test('bounces the cheque in a statement that starts with the newest line', async () => {
    await bank.confirmRows(RETURN, DEPOSIT);
    expect(await bank.listEntries()).toMatchObject(BOUNCED_ENTRIES);
  });

  test('without a number bounces the cheque of the customer whom its deposit names', async () => {
    await bank.confirmRows(buildCredit(2, 'CLG NEELA FISH'), buildWithdrawal(3, 'CHQ RETURN'));
    expect(await bank.listEntries()).toMatchObject(BOUNCED_ENTRIES);
  });

  test('bounces a cheque that the previous statement cleared', async () => {
    await bank.confirmRows(DEPOSIT);
    await bank.confirmRows(RETURN);
    expect(await bank.listEntries()).toMatchObject(BOUNCED_ENTRIES);
  });

  test('on a closed day bounces the cheque today', async () => {
    await bank.closeDate('2026-04-03');
    await bank.confirmRows(DEPOSIT, RETURN);
    expect(await bank.listEntries()).toMatchObject([{ chequeStatus: 'bounced' }, { date: TODAY }]);
  });

  test('is already recorded when its statement is matched again', async () => {
    await bank.confirmRows(DEPOSIT, RETURN);
    expect(await bank.listStatuses(DEPOSIT, RETURN)).toEqual(['returned', 'recorded']);
  });

  test("is not the bank's fee for it, even of the same amount", async () => {
    expect(await bank.listStatuses(DEPOSIT, buildWithdrawal(3, 'CHQ DEP RET CHGS'))).toEqual(['proposed', 'ignored']);
  });

  test('is not a smaller withdrawal that repeats its words', async () => {
    expect(await bank.listStatuses(RETURN, buildWithdrawal(3, 'OW CHQ : 4417 REJ', '', 118))).toEqual(['proposed']);
  });

  test('of a cheque that the books lack is asked about', async () => {
    expect(await bank.listStatuses(buildWithdrawal(3, 'CHQ DEP RET', '551204', 900))).toEqual(['unmatched']);
  });

  test('that has only the number leaves both lines to the owner', async () => {
    expect(await bank.listStatuses(DEPOSIT, buildWithdrawal(3, 'TO CLG', '004417'))).toEqual(['returned', 'unmatched']);
  });

  test('that fits two deposits keeps both from being ticked', async () => {
    const otherId = await bank.recordCheque({ customerId: bank.tideId, chequeNumber: '551204' });
    const rows = [buildWithdrawal(3, 'CHQ RETURN'), DEPOSIT, buildCredit(2, 'CLG', '551204')];
    expect(await bank.listStatuses(...rows)).toEqual(['unmatched', 'unmatched', 'unmatched']);
    expect(await bank.listCandidateIds(...rows)).toEqual([paymentId, otherId]);
  });

  test('is not ticked for a cheque that was marked as cleared on a later day', async () => {
    await bank.books.write(clearCheque, { paymentId, date: '2026-04-08' });
    expect(await bank.listStatuses(RETURN)).toEqual(['unmatched']);
  });

  test('changes nothing after a later statement has cleared the cheque', async () => {
    await bank.confirmRows(SECOND_DEPOSIT);
    expect(await bank.listStatuses(DEPOSIT, RETURN)).toEqual(['returned', 'returned']);
  });
});

describe('a cheque that is paid the second time', () => {
  const PAID_ENTRIES = [
    ...BOUNCED_ENTRIES,
    { chequeStatus: 'cleared', date: '2026-04-06', presentedFromId: expect.any(Number) },
  ];

  test('is bounced, presented again and cleared by one statement', async () => {
    await bank.confirmRows(SECOND_DEPOSIT, RETURN, DEPOSIT);
    expect(await bank.listEntries()).toMatchObject(PAID_ENTRIES);
    expect(await bank.listStatuses(DEPOSIT, RETURN, SECOND_DEPOSIT)).toEqual(['returned', 'recorded', 'recorded']);
  });

  test('is presented again although a closed day dated its bounce after the second deposit', async () => {
    await bank.closeDate('2026-04-03');
    await bank.confirmRows(DEPOSIT, RETURN);
    await bank.confirmRows(SECOND_DEPOSIT);
    expect(await bank.getBalance(bank.neelaId)).toBe(-500);
  });

  test('stays cleared if the first deposit had cleared it', async () => {
    await bank.confirmRows(DEPOSIT);
    expect(await bank.listStatuses(DEPOSIT, RETURN, SECOND_DEPOSIT)).toEqual(['returned', 'returned', 'recorded']);
  });
});

test('a cheque that is returned twice bounces once', async () => {
  await bank.confirmRows(DEPOSIT, RETURN, SECOND_DEPOSIT, buildWithdrawal(7, 'CHQ DEP RET', '004417'));
  expect(await bank.listEntries()).toMatchObject(BOUNCED_ENTRIES);
});

describe('a cheque that the owner bounced on 3 April', () => {
  beforeEach(() => bank.books.write(bounceCheque, { paymentId, date: '2026-04-03' }));

  async function presentAgain(day: number) {
    return (await bank.books.write(presentChequeAgain, { paymentId, date: getAprilDate(day) })).payment.id;
  }

  test('keeps its failed deposit from being offered as a new payment', async () => {
    expect(await bank.listStatuses(DEPOSIT)).toEqual(['returned']);
  });

  test('is only a candidate for a later deposit', async () => {
    expect([await bank.listStatuses(SECOND_DEPOSIT), await bank.listCandidateIds(SECOND_DEPOSIT)]).toEqual([
      ['unmatched'],
      [paymentId],
    ]);
  });

  test.each([[[DEPOSIT]], [[RETURN]], [[DEPOSIT, RETURN]]])(
    'keeps its second presentation pending after %j',
    async (rows) => {
      await presentAgain(3);
      await bank.confirmRows(...rows);
      expect(await bank.listEntries()).toMatchObject([...BOUNCED_ENTRIES, { chequeStatus: 'pending' }]);
    },
  );

  test('refuses to clear its second presentation with the failed deposit', async () => {
    const [{ line }] = await bank.matchRows(DEPOSIT);
    const confirmation = bank.books.write(confirmBankMatches, [{ paymentId: await presentAgain(5), line }]);
    await expect(confirmation).rejects.toMatchObject({ violation: { code: 'dateTooEarly' } });
  });

  test('has its second presentation cleared by the second deposit', async () => {
    await presentAgain(5);
    await bank.confirmRows(DEPOSIT, RETURN, SECOND_DEPOSIT);
    expect(await bank.listEntries()).toMatchObject([
      ...BOUNCED_ENTRIES,
      { date: '2026-04-05', confirmedOn: '2026-04-06' },
    ]);
  });

  test('has its second presentation bounced by the second return', async () => {
    const id = await presentAgain(5);
    expect(await bank.matchRows(buildWithdrawal(7, 'CHQ DEP RET', '004417'))).toMatchObject([
      { status: 'proposed', payment: { id } },
    ]);
  });
});
