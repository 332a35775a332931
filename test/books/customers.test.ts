import { findOpeningBalance, setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { listWorklist } from '../../src/books/collect/worklist';
import { deleteCustomer, editCustomer, setCustomerArchived } from '../../src/books/customers/customer-store';
import { getHomeSummary } from '../../src/books/home/home-summary';
import { expectViolation } from '../support/expect-violation';
import { TODAY, toPaise } from '../support/test-books';
import { type AccountFixture, createAccountFixture, REASON } from './account-fixture';

let fixture: AccountFixture;
let customerId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
});

afterEach(() => fixture.expectConsistentBooks());

test.each([-1, 181, 1.5])('%d credit days are rejected', async (creditDays) => {
  await expectViolation(fixture.addCustomer('Tara Hotel', { creditDays }), 'outOfRange', 'creditDays');
});

test('a customer without entries can be deleted', async () => {
  await fixture.books.write(deleteCustomer, customerId);
  expect(await fixture.driver.query('SELECT id FROM customer')).toEqual([]);
});

test('a customer with a void entry cannot be deleted', async () => {
  await fixture.voidEntry(await fixture.addSale(customerId, TODAY, 500));
  await expectViolation(fixture.books.write(deleteCustomer, customerId), 'customerHasEntries');
});

test('advances are not netted against the total outstanding', async () => {
  await fixture.addSale(customerId, TODAY, 500);
  await fixture.addPayment(await fixture.addCustomer('Tara Hotel'), TODAY, 200);
  expect(await fixture.books.read(getHomeSummary)).toMatchObject({ outstanding: 500_00, advances: 200_00 });
});

describe('a bill of 5,000 paid with 4,950 and the rest waived', () => {
  beforeEach(async () => {
    await fixture.addSale(customerId, '2026-03-01', 5000);
    await fixture.addPayment(customerId, TODAY, 4950, { waivedAmount: 50_00 });
  });

  test('is off the worklist', async () => {
    expect(await fixture.books.read(listWorklist)).toEqual([]);
  });

  test('counts 4,950 as collected', async () => {
    expect(await fixture.books.read(getHomeSummary)).toMatchObject({ outstanding: 0, collections: 4950_00 });
  });
});

describe('an archived customer who owes', () => {
  beforeEach(async () => {
    await fixture.addSale(customerId, '2026-03-31', 500);
    await fixture.books.write(setCustomerArchived, customerId, true);
  });

  test('stays in the total outstanding', async () => {
    expect(await fixture.books.read(getHomeSummary)).toMatchObject({ outstanding: 500_00 });
  });

  test('stays in the aging', async () => {
    expect(await fixture.getAging(TODAY)).toEqual([0, 500, 0, 0, 0]);
  });

  test('stays on the worklist', async () => {
    expect(await fixture.books.read(listWorklist)).toMatchObject([{ customerId }]);
  });
});

describe('an opening balance', () => {
  function setOpening(rupees: number, overrides = {}) {
    return fixture.books.write(setOpeningBalance, {
      customerId,
      amount: toPaise(rupees),
      date: '2026-03-01',
      ...overrides,
    });
  }

  test('ages from its owingSince date', async () => {
    await setOpening(1000, { owingSince: '2026-02-15' });
    expect(await fixture.getAging('2026-03-01')).toEqual([0, 0, 1000, 0, 0]);
  });

  test('cannot be owing since a later date than its own', async () => {
    await expectViolation(setOpening(1000, { owingSince: '2026-03-02' }), 'dateTooLate', 'owingSince');
  });

  test("that is not due yet falls due after the customer's credit days", async () => {
    await setOpening(1000, { owingSince: null });
    expect(await fixture.books.read(findOpeningBalance, customerId)).toMatchObject({ dueDate: '2026-03-08' });
  });

  test("keeps its due date when the customer's credit days change", async () => {
    await setOpening(1000, { owingSince: null });
    await fixture.books.write(editCustomer, customerId, { creditDays: 30 });
    await setOpening(1000, { owingSince: null });
    expect(await fixture.books.read(findOpeningBalance, customerId)).toMatchObject({ dueDate: '2026-03-08' });
  });

  test('that is an advance pays later sales', async () => {
    await setOpening(-300);
    expect(await fixture.getOpenAmount(await fixture.addSale(customerId, TODAY, 500))).toBe(200);
  });

  test.each([600, -600, 0])('is replaced by a second one of %i', async (rupees) => {
    await setOpening(1000);
    await setOpening(rupees, { reason: REASON });
    expect(await fixture.getBalance(customerId)).toBe(rupees);
  });

  test('cannot be changed without a reason', async () => {
    await setOpening(1000);
    await expectViolation(setOpening(600), 'reasonRequired');
  });
});
