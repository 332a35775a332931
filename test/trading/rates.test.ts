import { recordCashSale } from '../../src/books/sales/counter-sale';
import { listItemSuggestions } from '../../src/books/sales/item-suggestions';
import { recordWaitingBill, setWaitingRates } from '../../src/books/sales/waiting-commands';
import { CASH_ACCOUNT_ID } from '../../src/domain/cash-sale';
import { findUsualValue } from '../../src/domain/outliers';
import { suggestRate } from '../../src/domain/rates';
import type { LineRate } from '../../src/domain/waiting-bill';
import { type AccountFixture, createAccountFixture } from '../books/account-fixture';
import { buildUnpricedLine, TODAY, toPaise } from '../support/test-books';

const YESTERDAY = '2026-04-09';
const VENDORS = ['Lakshmi', 'Mary', 'Usha'];
let fixture: AccountFixture;
let idsByName: Record<string, number>;

beforeEach(async () => {
  fixture = await createAccountFixture();
  idsByName = {};
  for (const name of ['Hotel', 'Newcomer', ...VENDORS]) idsByName[name] = await fixture.addCustomer(name);
});

function buildSeerLine(rupees: number) {
  return { item: 'Seer', unit: 'kg', quantityThousandths: 10_000, rate: toPaise(rupees) } as const;
}

/** Returns the id of the last sale. */
async function sellSeer(date: string, rupees: number, ...names: string[]) {
  let saleId = 0;
  for (const name of names)
    saleId = await fixture.addSale(idsByName[name], date, 0, { lines: [buildSeerLine(rupees)] });
  return saleId;
}

async function getSeer(customerId: number, date = TODAY) {
  const items = await fixture.books.read(listItemSuggestions, customerId, date);
  return items.filter((item) => item.name === 'Seer')[0];
}

async function getFilledRate(name: string, date = TODAY) {
  const suggestion = suggestRate(await getSeer(idsByName[name], date), date);
  return suggestion && suggestion.rate / 100;
}

describe('after the hotel paid 950 and a vendor 820 today', () => {
  beforeEach(async () => {
    await sellSeer(TODAY, 950, 'Hotel');
    await sellSeer(TODAY, 820, 'Lakshmi');
  });

  test('the hotel gets its own 950', async () => {
    expect(await getFilledRate('Hotel')).toBe(950);
  });

  test('someone new gets no rate, because a tie has no going rate', async () => {
    expect(await getFilledRate('Newcomer')).toBeNull();
  });

  test("a buyer's further bills do not break the tie", async () => {
    await sellSeer(TODAY, 950, 'Hotel', 'Hotel');
    expect(await getFilledRate('Newcomer')).toBeNull();
  });
});

describe('after three vendors paid 820 today and one bill has a typing error of 1', () => {
  beforeEach(async () => {
    await sellSeer(TODAY, 820, ...VENDORS);
    await sellSeer(TODAY, 1, 'Hotel');
  });

  test('someone new gets 820', async () => {
    expect(await getFilledRate('Newcomer')).toBe(820);
  });

  test('another rate of 1 is still unusual', async () => {
    expect(findUsualValue('rate', 1_00, (await getSeer(idsByName.Newcomer)).recentRates)).toBe(820_00);
  });
});

describe('after the hotel paid 950 and three vendors 800 yesterday', () => {
  beforeEach(async () => {
    await sellSeer(YESTERDAY, 950, 'Hotel');
    await sellSeer(YESTERDAY, 800, ...VENDORS);
  });

  test("a vendor gets yesterday's going rate with its date", async () => {
    expect(suggestRate(await getSeer(idsByName.Usha), TODAY)).toEqual({ rate: 800_00, date: YESTERDAY });
  });

  test("a vendor gets today's going rate once there is one", async () => {
    await sellSeer(TODAY, 820, 'Lakshmi');
    expect(await getFilledRate('Usha')).toBe(820);
  });

  test('the hotel gets no rate after two vendors paid 820, and is offered 950 and 820', async () => {
    await sellSeer(TODAY, 820, 'Mary', 'Lakshmi');
    expect(await getFilledRate('Hotel')).toBeNull();
    expect(await getSeer(idsByName.Hotel)).toMatchObject({
      own: { rate: 950_00, date: YESTERDAY },
      latest: { rate: 820_00, date: TODAY, customerName: 'Lakshmi' },
    });
  });

  test("a vendor does not get the hotel's rate when only the hotel has bought today", async () => {
    await sellSeer(TODAY, 970, 'Hotel');
    expect(await getFilledRate('Usha')).toBeNull();
  });

  test("a typing error on the day's first bill does not become the going rate", async () => {
    await sellSeer(TODAY, 1, 'Lakshmi');
    expect(await getFilledRate('Usha')).toBeNull();
  });

  test('a void bill leaves no rate behind', async () => {
    await fixture.voidEntry(await sellSeer(TODAY, 900, 'Usha'));
    expect(await getFilledRate('Usha')).toBe(800);
  });

  test('a lump sum leaves no rate behind', async () => {
    await fixture.addSale(idsByName.Usha, TODAY, 0, { lines: [{ item: 'Seer', unit: 'kg', amount: 5000_00 }] });
    expect(await getFilledRate('Usha')).toBe(800);
  });

  test("a bill dated yesterday gets yesterday's rate, however many were written since", async () => {
    await sellSeer(TODAY, 820, ...Array(15).fill('Lakshmi'));
    expect(await getFilledRate('Newcomer', YESTERDAY)).toBe(800);
  });

  test('older bills that are written later do not displace the latest day', async () => {
    await sellSeer('2026-01-05', 600, ...Array(15).fill('Lakshmi'));
    expect(await getFilledRate('Newcomer')).toBe(800);
  });
});

test('a day on which the hotel was the only buyer does not make it a payer of the going rate', async () => {
  await sellSeer('2026-04-08', 950, 'Hotel');
  await sellSeer('2026-04-08', 800, ...VENDORS);
  await sellSeer(YESTERDAY, 960, 'Hotel');
  await sellSeer(TODAY, 820, 'Mary', 'Lakshmi');
  expect(await getFilledRate('Hotel')).toBeNull();
});

test('cash sales have their own rate, and together count as one buyer', async () => {
  await sellSeer(TODAY, 820, 'Mary', 'Lakshmi');
  for (let count = 0; count < 3; count++) {
    await fixture.books.write(recordCashSale, { date: TODAY, lines: [buildSeerLine(1000)] }, 'cash');
  }
  idsByName.Cash = CASH_ACCOUNT_ID;
  expect([await getFilledRate('Cash'), await getFilledRate('Newcomer')]).toEqual([1000, 820]);
});

describe("after yesterday's closed lot is priced today, at 950 for the hotel and 800 for three vendors", () => {
  beforeEach(async () => {
    const rates: LineRate[] = [];
    for (const name of ['Hotel', ...VENDORS]) {
      const request = { customerId: idsByName[name], date: YESTERDAY, lines: [buildUnpricedLine('Seer', 10)] };
      const { bill } = await fixture.books.write(recordWaitingBill, request, null);
      rates.push({ billId: bill.id, lineIndex: 0, rate: name === 'Hotel' ? 950_00 : 800_00 });
    }
    await fixture.closeDate(YESTERDAY);
    await fixture.books.write(setWaitingRates, rates);
  });

  test("a vendor's 800 is marked as yesterday's", async () => {
    expect(suggestRate(await getSeer(idsByName.Usha), TODAY)).toEqual({ rate: 800_00, date: YESTERDAY });
  });

  test.each([
    ['Usha', 820],
    ['Newcomer', 820],
    ['Hotel', null],
  ])('and two vendors pay 820 today, %s gets %s', async (name, expectedRate) => {
    await sellSeer(TODAY, 820, 'Lakshmi', 'Mary');
    expect(await getFilledRate(name)).toBe(expectedRate);
  });
});
