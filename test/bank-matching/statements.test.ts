import { type Statement, swapSides } from '../../src/importing/bank/read-statement';
import { type BankBooks, createBankBooks } from './support';

let bank: BankBooks;
beforeAll(async () => {
  bank = await createBankBooks();
});

/** In rupees, with withdrawals negative. */
function listAmounts({ lines }: Statement) {
  return lines.map(({ amount, isCredit }) => (isCredit ? amount : -amount) / 100);
}

test.each([
  ['two amount columns', 'Withdrawal Amt.,Deposit Amt.', ',500', '200,0.00'],
  ['Dr and Cr in the headers', 'Amount (Dr),Amount (Cr)', ',500', '200,'],
  ['D and C under an unknown header', 'Amount,Flag', '500,C', '200,D'],
  ['an overdrawn account', 'Amount,Balance,Dr/Cr', '500,900,Dr', '-200,1100,Dr'],
  ['a signed amount', 'Amount', '500', '-200'],
  ['Cr and Dr after the amount', 'Withdrawal (Dr)/Deposit (Cr)', '500.00(Cr)', '200.00 Dr'],
  ['a second Dr / Cr for the balance', 'Amount,Dr / Cr,Balance,Dr / Cr', '500,CR,900,CR', '200,DR,700,CR'],
  ['a minus on each withdrawal', 'Debit,Credit', ',500', '-200,'],
  ['an unknown header over the withdrawals', 'Xyz,Credit', ',500', '200,'],
  ['a type beside two amount columns', 'Type,Debit,Credit,Balance', 'Credit,,500,900', 'Debit,200,,700'],
  ['the headers of a pass book', 'Payment,Receipt', ',500', '200,'],
  ['a negative deposit', 'Debit,Credit', ',500', ',-200'],
])('the credit and the withdrawal are read from %s', async (_, header, credit, debit) => {
  const statement = await bank.readContent([`Date,${header}`, `2026-04-01,${credit}`, `2026-04-02,${debit}`]);
  expect(listAmounts(statement)).toEqual([500, -200]);
  expect(statement).toMatchObject({ errors: [], sidesDecidedBy: null, unbalancedRows: [] });
});

test('a negative withdrawal among positive ones is money that came back', async () => {
  const rows = ['2026-04-01,200,', '2026-04-02,-200,', '2026-04-03,300,'];
  expect(listAmounts(await bank.readContent(['Date,Debit,Credit', ...rows]))).toEqual([-200, 200, -300]);
});

test.each(['2026-04-01,No amount,', ',No date,500'])('the row %s is an error', async (row) => {
  expect(await bank.readContent(['Date,Narration,Deposit', row])).toMatchObject({
    lines: [],
    errors: [{ row: { rowNumber: 2 } }],
  });
});

test.each(['UPI/607011110002', 'CHQ DEP'])(
  '"%s" is read as a narration, not as a figure or a side',
  async (narration) => {
    const { lines } = await bank.readContent(['Date,Narration,Deposit', `2026-04-01,${narration},500`]);
    expect(lines).toMatchObject([{ narration }]);
  },
);

test('a narration that continues in the next rows is read whole', async () => {
  const { lines } = await bank.readContent([
    'Date,Narration,Deposit',
    '2026-04-01,UPI/607011110002/,500',
    ',TIDE,',
    ',HOTEL,',
  ]);
  expect(lines).toMatchObject([{ narration: 'UPI/607011110002/ TIDE HOTEL' }]);
});

test('the reference of a line is one that the bank does not repeat', async () => {
  const { lines } = await bank.readContent([
    'Date,Description,Ref No./Cheque No.,Credit',
    '2026-04-01,BY TRANSFER-UPI/CR/607011110002/NEELA,TRANSFER FROM 4897691162095,500',
    '2026-04-01,BY TRANSFER-UPI/CR/607011110003/TIDE HOT,TRANSFER FROM 4897691162095,500',
  ]);
  expect(lines.map(({ reference }) => reference)).toEqual(['607011110002', '607011110003']);
});

describe('the running balance', () => {
  const HEADER = 'Date,Particulars,DR,CR,BAL';
  const SWAPPED_ROWS = [
    '2026-04-01,UPI/KAYAL,4200,,14200',
    '2026-04-02,UPI/ICE,,900,13300',
    '2026-04-03,NEFT/TIDE,6100,,19400',
  ];

  test('overturns headers that are the wrong way round', async () => {
    const statement = await bank.readContent([HEADER, ...SWAPPED_ROWS]);
    expect([statement.sidesDecidedBy, listAmounts(statement)]).toEqual(['balance', [4200, -900, 6100]]);
  });

  test('overturns them in a statement that starts with the newest line', async () => {
    expect(listAmounts(await bank.readContent([HEADER, ...[...SWAPPED_ROWS].reverse()]))).toEqual([6100, -900, 4200]);
  });

  test('can be overruled by the owner', async () => {
    expect(listAmounts(swapSides(await bank.readContent([HEADER, ...SWAPPED_ROWS])))).toEqual([-4200, 900, -6100]);
  });

  test('keeps the headers of one day that fits both orders', async () => {
    const rows = ['2026-04-01,UPI/ICE,500,,1000', '2026-04-01,UPI/KAYAL,,500,1500'];
    expect(listAmounts(await bank.readContent([HEADER, ...rows]))).toEqual([-500, 500]);
  });

  test.each([
    ['a minus', [HEADER, '2026-04-01,UPI,,500,-9500', '2026-04-02,UPI,200,,-9700']],
    ['Dr in its cell', [HEADER, '2026-04-01,UPI,,500,9500Dr', '2026-04-02,UPI,200,,9700Dr']],
    ['Dr in the next cell', [`${HEADER},Type`, '2026-04-01,UPI,,500,9500,Dr', '2026-04-02,UPI,200,,9700,Dr']],
    ['the narrations', [HEADER, '2026-04-01,BY CLG,,500,9500', '2026-04-02,ATM WDL,200,,9700']],
    ['the title', ['Cash Credit account', HEADER, '2026-04-01,UPI,,500,9500', '2026-04-02,UPI,200,,9700']],
  ])('of an overdraft, shown by %s, swaps nothing', async (_, content) => {
    expect(listAmounts(await bank.readContent(content))).toEqual([500, -200]);
  });

  test('gives the sides of amounts that have none', async () => {
    const rows = [
      ',Opening Balance,,1000',
      '2026-04-01,ICE,200,800',
      '2026-04-02,TIDE,500,1300',
      '2026-04-03,RENT,300,1000',
    ];
    expect(listAmounts(await bank.readContent(['Date,Narration,Amount,Balance', ...rows]))).toEqual([-200, 500, -300]);
  });

  test('reports an amount without a side that no earlier balance explains', async () => {
    const rows = ['2026-04-01,ICE,200,800', '2026-04-02,TIDE,500,1300', '2026-04-03,RENT,300,1000'];
    const statement = await bank.readContent(['Date,Narration,Amount,Balance', ...rows]);
    expect(listAmounts(statement)).toEqual([500, -300]);
    expect(statement.errors).toMatchObject([{ row: { rowNumber: 2 }, cause: 'unknownSide' }]);
  });

  test('points to the row after a missing line', async () => {
    const rows = ['2026-04-01,UPI,,500,1500', '2026-04-02,UPI,,500,2700', '2026-04-03,UPI,,500,3200'];
    expect((await bank.readContent([HEADER, ...rows])).unbalancedRows).toMatchObject([{ rowNumber: 3 }]);
  });

  test("may be stated only on each day's last line", async () => {
    const rows = ['2026-04-01,UPI,,500,1500', '2026-04-02,UPI,,500,', '2026-04-02,ICE,200,,1800'];
    expect((await bank.readContent([HEADER, ...rows])).unbalancedRows).toEqual([]);
  });
});
