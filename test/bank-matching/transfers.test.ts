import { reconcileTransfer, unreconcileTransfer } from '../../src/books/bank/transfer-commands';
import { type BankBooks, buildCredit, buildWithdrawal, createBankBooks } from './support';

let bank: BankBooks;
beforeEach(async () => {
  bank = await createBankBooks();
});

describe('a transfer of 1 April', () => {
  test.each([
    ['607011110002', buildCredit(9, 'UPI', '0000607011110002')],
    ['UTR 607011110002', buildCredit(9, 'UPI/607011110002/JOSEPH', 'S123')],
    ['n0520260104', buildCredit(9, 'NEFT SBIN0001234N0520260104')],
    ['607011110002', buildCredit(2, 'Transfer from Neela Fish')],
    ['', buildCredit(5, 'UPI/607011110002/NEELA FISH')],
    ['0002', buildCredit(1, 'UPI/607011110002/NEELA FISH')],
  ])('with reference "%s" is ticked for %s', async (reference, row) => {
    await bank.recordTransfer({ reference });
    expect(await bank.listStatuses(row)).toEqual(['proposed']);
  });

  test.each([
    ['only amount and date', '', buildCredit(1, 'UPI', '607011110002')],
    ['the name of another customer', '', buildCredit(1, 'UPI/TIDE HOTEL')],
    ['its reference under the name of another customer', '607011110002', buildCredit(1, 'UPI/607011110002/TIDE HOTEL')],
    ['the name five days later', '', buildCredit(6, 'UPI/NEELA FISH')],
    ['the name with another reference', '607011110002', buildCredit(1, 'UPI/607011110003/NEELA FISH')],
    ['its last four digits', '0002', buildCredit(1, 'UPI/607011110002/JOSEPH')],
    ["the bank's id instead of the app's", 'CICAgOCd7pXyZw', buildCredit(1, 'UPI/607011110002/JOSEPH')],
    ['its phone number', '9847011222', buildCredit(1, 'UPI/607011110002/9847011222@ybl')],
    ['the name on a cheque deposit', '', buildCredit(1, 'CHQ DEP NEELA FISH')],
  ])('is only a candidate for a line with %s', async (_, reference, row) => {
    const paymentId = await bank.recordTransfer({ reference });
    expect([await bank.listStatuses(row), await bank.listCandidateIds(row)]).toEqual([['unmatched'], [paymentId]]);
  });
});

test('the same reference with another amount does not match', async () => {
  await bank.recordTransfer({ reference: '607011110002', rupees: 501 });
  expect(await bank.listStatuses(buildCredit(1, 'UPI', '607011110002'))).toEqual(['unmatched']);
});

test('a name that two customers share ticks nothing', async () => {
  await bank.addCustomer('Neela Fish Stall');
  await bank.recordTransfer();
  expect(await bank.listStatuses(buildCredit(1, 'UPI/NEELA FISH STALL'))).toEqual(['unmatched']);
});

test('a customer who pays the same amount daily is matched day by day', async () => {
  const secondId = await bank.recordTransfer({ day: 2 });
  const thirdId = await bank.recordTransfer({ day: 3 });
  const matches = await bank.matchRows(...[1, 2, 3].map((day) => buildCredit(day, 'UPI/NEELA FISH')));
  expect(matches.map(({ payment }) => payment?.id)).toEqual([undefined, secondId, thirdId]);
});

test('candidates are ranked by reference, then name, then date', async () => {
  const laterId = await bank.recordTransfer({ customerId: bank.tideId, day: 3 });
  const sameDayId = await bank.recordTransfer({ customerId: bank.tideId });
  const namedId = await bank.recordTransfer({ day: 8 });
  const quotedId = await bank.recordTransfer({ day: 9, reference: '0002' });
  expect(await bank.listCandidateIds(buildCredit(1, 'UPI/607011110002/NEELA'))).toEqual([
    quotedId,
    namedId,
    sameDayId,
    laterId,
  ]);
});

test.each([
  ['BY CASH DEP-BRANCH COUNTER', 'ignored'],
  ['CAM/12345/CASH DEP-Self', 'ignored'],
  ['INTT.PD:01-01-26 TO 31-03-26', 'ignored'],
  ['I/W CHQ RETURN 000212', 'ignored'],
  ['CASH DEP BY TIDE HOTEL', 'unmatched'],
  ['UPI/607011110002/JOSEPH/cash deposit', 'unmatched'],
])('the credit "%s" is %s', async (narration, status) => {
  await bank.recordTransfer();
  expect(await bank.listStatuses(buildCredit(1, narration))).toEqual([status]);
});

test('an ordinary withdrawal of the same amount is not listed', async () => {
  await bank.recordTransfer();
  expect(await bank.matchRows(buildWithdrawal(1, 'ICE PLANT'))).toEqual([]);
});

test('a transfer that the bank reversed is pointed out and not ticked', async () => {
  const id = await bank.recordTransfer({ reference: '607011110002' });
  const matches = await bank.matchRows(buildCredit(1, 'UPI/607011110002'), buildWithdrawal(2, 'UPI REV 607011110002'));
  expect(matches).toMatchObject([{ status: 'reversed', payment: { id } }]);
});

describe('already recorded', () => {
  const REPEATED_REFERENCE = 'TRANSFER FROM 4897691162095';
  const NEELA_ROW = buildCredit(1, 'UPI/607011110002/NEELA FISH', REPEATED_REFERENCE);

  async function addTickedTransfer(reference = '') {
    const paymentId = await bank.recordTransfer({ reference });
    await bank.books.write(reconcileTransfer, { paymentId });
  }

  test('is a line with the unique reference of a ticked transfer', async () => {
    await addTickedTransfer('607011110002');
    expect(await bank.listStatuses(NEELA_ROW)).toEqual(['recorded']);
  });

  test.each(['UPI/TIDE HOTEL', 'UPI/JOSEPH'])(
    "is not %s, of the amount of another's ticked transfer",
    async (narration) => {
      await addTickedTransfer();
      expect(await bank.listStatuses(buildCredit(1, narration))).toEqual(['unmatched']);
    },
  );

  test('is not a line with a reference that the statement repeats', async () => {
    await addTickedTransfer('4897691162095');
    const rows = [1, 2].map((day) => buildCredit(day, 'UPI/JOSEPH', REPEATED_REFERENCE));
    expect(await bank.listStatuses(...rows)).toEqual(['unmatched', 'unmatched']);
  });

  describe('after a line has confirmed a transfer', () => {
    let paymentId: number;
    beforeEach(async () => {
      paymentId = await bank.recordTransfer();
      await bank.confirmRows(NEELA_ROW);
    });

    test('is that line in an overlapping statement', async () => {
      expect(await bank.listStatuses(NEELA_ROW)).toEqual(['recorded']);
    });

    test('is that line with its narration cut short', async () => {
      expect(await bank.listStatuses(buildCredit(1, 'UPI/607011110002/NE', REPEATED_REFERENCE))).toEqual(['recorded']);
    });

    test('is only one of two identical lines', async () => {
      expect(await bank.listStatuses(NEELA_ROW, NEELA_ROW)).toEqual(['recorded', 'unmatched']);
    });

    test.each([1, 2])('is not another line of %i April with the reference that the bank repeats', async (day) => {
      const row = buildCredit(day, 'UPI/607011110003/JOSEPH', REPEATED_REFERENCE);
      expect(await bank.listStatuses(row)).toEqual(['unmatched']);
    });

    test('keeps the line from serving a second payment', async () => {
      await bank.recordTransfer();
      expect(await bank.matchRows(NEELA_ROW)).toMatchObject([{ status: 'recorded', payment: { id: paymentId } }]);
    });

    test('is no longer that line once the transfer is unticked and ticked by hand', async () => {
      await bank.books.write(unreconcileTransfer, paymentId);
      await bank.books.write(reconcileTransfer, { paymentId, bankReference: '607011119999' });
      expect(await bank.listStatuses(NEELA_ROW)).toEqual(['unmatched']);
    });
  });
});
