import { recordReturn } from '../../src/books/adjustments/record-return';
import type { SaleLineInput } from '../../src/domain/sale-total';
import { expectViolation } from '../support/expect-violation';
import { TODAY, toPaise } from '../support/test-books';
import { type AccountFixture, createAccountFixture } from './account-fixture';

let fixture: AccountFixture;

beforeEach(async () => {
  fixture = await createAccountFixture({ business: { rounding: 10 } });
});

afterEach(() => fixture.expectConsistentBooks());

function buildLine(kg: number, rate: number): SaleLineInput {
  return { item: 'Sardine', unit: 'kg', quantityThousandths: kg * 1000, rate: toPaise(rate) };
}

function addBill(lines: SaleLineInput[], discount = 0) {
  return fixture.addSale(fixture.customerId, TODAY, 0, { lines, discount: toPaise(discount) });
}

/** Returns the credit in rupees. */
async function returnWeight(saleId: number, kg: number, lineIndex = 0) {
  const request = { saleId, date: TODAY, lineIndex, quantityThousandths: Math.round(kg * 1000) };
  return -(await fixture.getEntry(await fixture.books.write(recordReturn, request))).amount / 100;
}

test("weight is credited at its line's rate", async () => {
  expect(await returnWeight(await addBill([buildLine(10, 100)]), 2.5)).toBe(250);
});

test('weight is credited at its share of a discounted total', async () => {
  expect(await returnWeight(await addBill([buildLine(10, 100)], 200), 8)).toBe(640);
});

test('all the weight clears a bill that was rounded up', async () => {
  expect(await returnWeight(await addBill([buildLine(5, 197)]), 5)).toBe(990);
});

test('all the weight, returned in thirds, clears the bill to the paisa', async () => {
  const saleId = await addBill([buildLine(3, 333)]);
  for (let count = 0; count < 3; count++) await returnWeight(saleId, 1);
  expect(await fixture.getOpenAmount(saleId)).toBe(0);
});

test("all the fish leaves the ice's share to pay", async () => {
  const saleId = await addBill([buildLine(9, 100), { item: 'Ice', unit: null, amount: 100_00 }], 200);
  expect(await returnWeight(saleId, 9)).toBe(720);
});

test('the share of a very large bill is exact', async () => {
  expect(await returnWeight(await addBill([buildLine(90_000, 99_999)], 910_000), 30_000)).toBe(2_999_666_666.67);
});

describe('a bill with two lines of one fish', () => {
  const lines = [buildLine(5, 200), buildLine(5, 100)];
  let saleId: number;

  beforeEach(async () => {
    saleId = await addBill(lines);
    await returnWeight(saleId, 3);
  });

  test('limits each line to its own weight', async () => {
    await expectViolation(returnWeight(saleId, 2.001), 'exceedsSoldQuantity', 'quantity');
  });

  test('still takes back all of the other line', async () => {
    expect(await returnWeight(saleId, 5, 1)).toBe(500);
  });

  test('keeps counting a return after an edit has moved its line', async () => {
    const [{ id: returnId }] = await fixture.listChildEntries(saleId);
    const editedLines = [{ item: 'Ice', unit: null, amount: 100_00 }, ...lines];
    await fixture.editSale(saleId, 0, { lines: editedLines, decisions: { [returnId]: 'keep' } });
    await expectViolation(returnWeight(saleId, 2.001, 1), 'exceedsSoldQuantity', 'quantity');
  });
});
