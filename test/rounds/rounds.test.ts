import { getBusiness } from '../../src/books/business/business';
import { checkBooks } from '../../src/books/check/check-books';
import { getCloseState } from '../../src/books/closing/close-queries';
import { getDayTotals } from '../../src/books/closing/day-totals';
import {
  addRoundStop,
  createRound,
  dropRound,
  type NewRoundRequest,
  type RoundResult,
  saveRound,
  undoRound,
} from '../../src/books/collect/round-commands';
import { findRoundDraft, saveRoundDraft } from '../../src/books/collect/round-drafts';
import {
  calculateRoundDifference,
  getRound,
  getRoundDetails,
  listCollectors,
} from '../../src/books/collect/round-queries';
import { setPromisedDate } from '../../src/books/collect/worklist';
import { getCustomer } from '../../src/books/customers/customer-store';
import { editPayment } from '../../src/books/payments/payment-commands';
import { recordCounterSale } from '../../src/books/sales/counter-sale';
import { getCurrency } from '../../src/domain/currency';
import { buildCollectionsByCollector } from '../../src/reports/builders/collectors';
import { buildRoundSheet } from '../../src/reports/documents/round-sheet';
import { buildRoundMessage } from '../../src/reports/messages/round-message';
import { buildDayMessage } from '../../src/screens/closing/day-summary-wording';
import { getFullAmount } from '../../src/screens/rounds/parse-sheet';
import { readRows } from '../reports/read-report';
import { buildPayment, buildSale, createTestBooks, type TestBooks, TODAY } from '../support/test-books';
import { t } from '../support/translator';
import { addRoundCustomers, RAJU_ROUND } from './round-fixture';

const RESULT: RoundResult = {
  date: TODAY,
  stops: [
    { stopNumber: 1, payment: { amount: 30_000_00, method: 'cash' }, crates: { cratesOut: null, cratesBack: 5 } },
    { stopNumber: 2, payment: { amount: 700_00, method: 'cheque', chequeNumber: '004417' } },
    { stopNumber: 3, payment: { amount: 1500_00, method: 'cash' } },
  ],
  expenses: [{ category: 'Fuel', amount: 120_00 }],
  handedCash: 30_880_00,
};

let fixture: TestBooks;
let ids: Awaited<ReturnType<typeof addRoundCustomers>>;
let roundId: number;

beforeEach(async () => {
  fixture = await createTestBooks();
  ids = await addRoundCustomers(fixture);
  roundId = await fixture.books.write(createRound, RAJU_ROUND);
});

afterEach(async () => expect(await fixture.books.read(checkBooks)).toEqual([]));

async function listStops(id = roundId) {
  return (await fixture.books.read(getRoundDetails, id)).stops;
}

async function listStopNames(request: Partial<NewRoundRequest>) {
  return (await listStops(await fixture.books.write(createRound, { ...RAJU_ROUND, ...request }))).map(
    ({ name }) => name,
  );
}

test('rows are numbered and grouped by area, however it is spelled', async () => {
  expect((await listStops()).map(({ stopNumber, name, area }) => `${stopNumber} ${name} ${area}`)).toEqual([
    '1 Usha Aroor',
    '2 Neela Kaloor',
    '3 Mani Kaloor',
  ]);
});

test.each([
  [{ areas: ['Kaloor'] }, ['Neela', 'Mani']],
  [{ scope: 'owing' }, ['Usha', 'Neela', 'Mani', 'Tara']],
  [{ scope: 'owing', areas: ['Aroor', ''] }, ['Usha', 'Tara']],
])('a round for %j has %j', async (request, expected) => {
  expect(await listStopNames(request)).toEqual(expected);
});

test('a round with nobody on it is refused', async () => {
  await expect(listStopNames({ areas: [''] })).rejects.toMatchObject({ violation: { code: 'roundEmpty' } });
});

test("a collector's name keeps its first spelling", async () => {
  await fixture.books.write(createRound, { ...RAJU_ROUND, collector: ' raju' });
  expect(await fixture.books.read(listCollectors)).toEqual(['Raju']);
});

describe('after a customer pays at the office', () => {
  beforeEach(() => fixture.addPayment(ids.neelaId, TODAY, 230, { place: 'office' }));

  test('the row keeps its figure and shows the payment', async () => {
    expect((await listStops())[1]).toMatchObject({ dueAmount: 700_00, paidSinceAmount: 230_00 });
  });

  test('Full fills in only the rest', async () => {
    expect(getFullAmount((await listStops())[1], 0)).toBe(470_00);
  });
});

test('Full is not reduced by money that paid a newer bill', async () => {
  const paidNow = { method: 'cash', amount: 200_00, isForThisBill: true } as const;
  await fixture.books.write(recordCounterSale, buildSale(ids.neelaId, TODAY, 200), paidNow);
  expect(getFullAmount((await listStops())[1], 0)).toBe(700_00);
});

test('a half-entered sheet is kept however many others are entered', async () => {
  const { books } = fixture;
  const round = await books.read(getRound, roundId);
  await books.write(saveRoundDraft, round, { handedCash: '50' });
  for (let index = 0; index < 15; index++) {
    await books.write(saveRoundDraft, await books.read(getRound, await books.write(createRound, RAJU_ROUND)), {});
  }
  expect(await books.read(findRoundDraft, round)).toEqual({ handedCash: '50' });
});

test('the paper has the same numbers, both parts of what is due, and blank columns', async () => {
  const { tables } = await fixture.books.read(buildRoundSheet, t, roundId);
  expect(tables[1].rows[0].cells.map((cell) => cell?.value ?? null)).toEqual([
    '2. Neela\n+91 90000 12345\n₹400 overdue and ₹300 due today',
    770_00,
    700_00,
    null,
    null,
    null,
  ]);
});

test('the paper marks a missed promise', async () => {
  await fixture.books.write(setPromisedDate, ids.ushaId, TODAY);
  fixture.clock.setTime('2026-04-11T10:00:00');
  const { tables } = await fixture.books.read(buildRoundSheet, t, roundId);
  expect(tables[0].rows[0].cells[0].value).toBe('1. Usha\nMissed promise: 10 Apr, ₹30,000');
});

test('the message has the same numbers, and the crates', async () => {
  const business = { ...(await fixture.books.read(getBusiness)), tracksCrates: true };
  expect(buildRoundMessage(t, await fixture.books.read(getRoundDetails, roundId), business).split('\n\n')).toEqual([
    'Harbour Fresh Fish\nRaju’s round\nRound 1 · 10 Apr 2026',
    'Aroor\n1. Usha: ₹30,000 · Holds 7 crates',
    'Kaloor\n2. Neela: ₹700\n3. Mani: ₹1,000',
    'Total to collect: ₹31,700',
  ]);
});

describe('after adding a second row for Usha and a first for Tara', () => {
  beforeEach(async () => {
    await fixture.books.write(addRoundStop, roundId, ids.ushaId);
    await fixture.books.write(addRoundStop, roundId, ids.taraId);
  });

  test("the paper's total counts each customer once", async () => {
    expect((await fixture.books.read(buildRoundSheet, t, roundId)).headline.cell.value).toBe(32_600_00);
  });

  test("the message's total counts each customer once", async () => {
    const details = await fixture.books.read(getRoundDetails, roundId);
    expect(buildRoundMessage(t, details, await fixture.books.read(getBusiness))).toContain('Total to collect: ₹32,600');
  });
});

test('one invalid row saves none', async () => {
  const stops = [...RESULT.stops, { stopNumber: 3, payment: { amount: 1, method: 'cheque' } }];
  await expect(fixture.books.write(saveRound, roundId, { ...RESULT, stops })).rejects.toThrow('chequeNumberRequired');
  expect(await fixture.getBalance(ids.ushaId)).toBe(30_000);
});

test('a cancelled round cannot be saved', async () => {
  await fixture.books.write(dropRound, roundId, 'Rain');
  await expect(fixture.books.write(saveRound, roundId, RESULT)).rejects.toThrow('roundNotOpen');
});

describe('31,500 − 120 against 30,880', () => {
  beforeEach(() => fixture.books.write(saveRound, roundId, RESULT));

  async function getDifference() {
    return calculateRoundDifference(await fixture.books.read(getRound, roundId));
  }

  test('is 500 short', async () => {
    expect(await getDifference()).toBe(-500_00);
  });

  test('credits each customer in full', async () => {
    expect(await fixture.getBalance(ids.ushaId)).toBe(0);
  });

  test('makes ordinary field payments and expenses', async () => {
    expect(await fixture.books.read(getDayTotals, TODAY)).toMatchObject({
      cashField: 31_500_00,
      chequeField: 700_00,
      cashExpenses: 120_00,
    });
  });

  test('is never saved twice', async () => {
    await expect(fixture.books.write(saveRound, roundId, RESULT)).rejects.toThrow('roundNotOpen');
  });

  test('is exact once a mistyped payment is corrected', async () => {
    const { id, customerId } = (await fixture.books.read(getRoundDetails, roundId)).payments[2];
    await fixture.books.write(editPayment, id, { ...buildPayment(customerId, TODAY, 1000), reason: 'Mistake' });
    expect(await getDifference()).toBe(0);
  });

  test('is undone as a whole', async () => {
    await fixture.books.write(undoRound, roundId, { reason: 'Mistake' });
    expect(await fixture.books.read(getDayTotals, TODAY)).toMatchObject({
      cashField: 0,
      chequeField: 0,
      cashExpenses: 0,
    });
    expect(await fixture.books.read(getCustomer, ids.ushaId)).toMatchObject({ balance: 30_000_00, crateCount: 7 });
  });

  test('counts once when it is undone and saved again', async () => {
    await fixture.books.write(undoRound, roundId, { reason: 'Mistake' });
    await fixture.books.write(saveRound, roundId, RESULT);
    expect(await getDifference()).toBe(-500_00);
  });

  test('is reported by collector', async () => {
    const report = await fixture.books.read(buildCollectionsByCollector, t, { from: TODAY, to: TODAY });
    expect(readRows(report)).toEqual([['Raju', 31_500, 0, 700, 32_200, 120, 500, 0]]);
  });

  test("is told apart from the office's own difference in the day's message", async () => {
    await fixture.closeDate(TODAY, { countedCash: 30_900_00 });
    const { closedDay } = await fixture.books.read(getCloseState, TODAY);
    expect(buildDayMessage(t, closedDay, 'Harbour', getCurrency('INR'))).toContain(
      'Difference: ₹480 short\nRaju: Sheet ₹31,500 · Spent ₹120 · ₹500 short\nOffice: ₹20 over',
    );
  });

  test('cannot be undone on a closed day', async () => {
    await fixture.closeDate(TODAY);
    await expect(fixture.books.write(undoRound, roundId, { reason: 'Mistake' })).rejects.toThrow('dayClosed');
  });
});
