import { findActiveClose, reopenDay } from '../../src/books/closing/close-commands';
import { getCloseState, listDatesToClose } from '../../src/books/closing/close-queries';
import { findDateToClose, MAX_UNCOUNTED_DAYS } from '../../src/books/closing/unclosed-days';
import { recordExpense } from '../../src/books/expenses/expense-commands';
import { addDays } from '../../src/domain/date';
import { type AccountFixture, createAccountFixture, REASON } from '../books/account-fixture';
import { expectViolation } from '../support/expect-violation';
import { NOW, TODAY } from '../support/test-books';

const YESTERDAY = addDays(TODAY, -1);
const MISSED_DATE = '2026-04-04';
const CLOSED_DATE = '2026-04-03';

let fixture: AccountFixture;
beforeEach(async () => (fixture = await createAccountFixture()));

async function addSales(...dates: string[]) {
  for (const date of dates) await fixture.addSale(fixture.customerId, date, 500);
}

const reopenDate = (date: string) => fixture.books.write(reopenDay, { date, reason: REASON });

describe('listDatesToClose', () => {
  const listDates = () => fixture.books.read(listDatesToClose);

  test('has every past day with trade since the last close', async () => {
    await addSales('2026-04-01', MISSED_DATE, '2026-04-07', TODAY);
    await fixture.closeDate(CLOSED_DATE);
    expect(await listDates()).toEqual([MISSED_DATE, '2026-04-07']);
  });

  test('has only yesterday for an owner who has never closed a day', async () => {
    await addSales(MISSED_DATE, YESTERDAY);
    expect(await listDates()).toEqual([YESTERDAY]);
  });

  test('has only yesterday for an owner who stopped closing days', async () => {
    await fixture.closeDate('2026-01-01');
    await addSales(...Array.from({ length: MAX_UNCOUNTED_DAYS + 1 }, (_, index) => addDays(YESTERDAY, -index)));
    expect(await listDates()).toEqual([YESTERDAY]);
  });

  test('excludes a day whose only bill is void', async () => {
    await fixture.voidEntry(await fixture.addSale(fixture.customerId, YESTERDAY, 500));
    expect(await listDates()).toEqual([]);
  });

  test('excludes yesterday once it is closed', async () => {
    await addSales(YESTERDAY);
    await fixture.closeDate(YESTERDAY);
    expect(await listDates()).toEqual([]);
  });

  test('includes an older day that was reopened', async () => {
    await fixture.closeDate('2026-03-01');
    await reopenDate('2026-03-01');
    expect(await listDates()).toEqual(['2026-03-01']);
  });

  test('excludes a future day that was reopened while the clock was wrong', async () => {
    fixture.clock.setTime('2027-04-10T10:00:00');
    await addSales('2027-04-10');
    await fixture.closeDate('2027-04-10');
    await reopenDate('2027-04-10');
    fixture.clock.setTime(NOW);
    expect(await listDates()).toEqual([]);
  });
});

describe('findDateToClose', () => {
  const findDate = () => fixture.books.read(findDateToClose);

  test('is the latest day with trade', async () => {
    await addSales('2026-04-01', MISSED_DATE);
    expect(await findDate()).toBe(MISSED_DATE);
  });

  test('is null when there was no trade since the last close', async () => {
    await addSales('2026-04-01');
    await fixture.closeDate(CLOSED_DATE);
    expect(await findDate()).toBeNull();
  });

  test('is the last closed day once it is reopened', async () => {
    await fixture.closeDate(CLOSED_DATE);
    await reopenDate(CLOSED_DATE);
    expect(await findDate()).toBe(CLOSED_DATE);
  });

  test('ignores trade that is dated in the future', async () => {
    fixture.clock.setTime('2027-04-10T10:00:00');
    await addSales(YESTERDAY, '2027-04-10');
    fixture.clock.setTime(NOW);
    expect(await findDate()).toBe(YESTERDAY);
  });
});

describe('one count for a missed day and today', () => {
  beforeEach(async () => {
    await fixture.closeDate(CLOSED_DATE, { countedCash: 2000_00, retainedCash: 2000_00 });
    await fixture.addPayment(fixture.customerId, MISSED_DATE, 6000);
    await fixture.addPayment(fixture.customerId, TODAY, 3000);
  });

  async function closeBothDays(countedCash: number) {
    const { earlierDays, defaults } = await fixture.books.read(getCloseState, TODAY);
    return fixture.closeDate(TODAY, { earlierDays, openingCash: defaults.openingCash, countedCash });
  }

  test('expects the float and the cash of both days', async () => {
    expect(await closeBothDays(10_950_00)).toMatchObject({ difference: -50_00 });
  });

  test('freezes the missed day', async () => {
    await closeBothDays(11_000_00);
    await expectViolation(addSales(MISSED_DATE), 'dayClosed');
  });

  test('carries forward a missed day on which more was spent than the drawer held', async () => {
    await fixture.books.write(recordExpense, { date: MISSED_DATE, category: 'Ice', amount: 9000_00, paidBy: 'cash' });
    expect(await closeBothDays(2000_00)).toMatchObject({ difference: 0 });
    await fixture.expectConsistentBooks();
  });

  test('closes neither day if the totals of one have changed', async () => {
    const { earlierDays, totals } = await fixture.books.read(getCloseState, TODAY);
    await fixture.addPayment(fixture.customerId, TODAY, 1);
    await expectViolation(fixture.closeDate(TODAY, { earlierDays, confirmedTotals: totals }), 'dayTotalsChanged');
    expect(await fixture.books.read(findActiveClose, MISSED_DATE)).toBeNull();
  });

  test('is shown whole for the missed day', async () => {
    await closeBothDays(10_950_00);
    expect((await fixture.books.read(getCloseState, MISSED_DATE)).closedDay?.count).toMatchObject({
      range: { from: MISSED_DATE, to: TODAY },
      openingCash: 2000_00,
      cashField: 9000_00,
      countedCash: 10_950_00,
    });
  });

  test.each([MISSED_DATE, TODAY])('is reopened whole from %s', async (date) => {
    await closeBothDays(11_000_00);
    await reopenDate(date);
    expect(await fixture.books.read(listDatesToClose)).toEqual([MISSED_DATE, TODAY]);
  });

  test('starts from the same float and count after it is reopened', async () => {
    await closeBothDays(10_950_00);
    await reopenDate(TODAY);
    expect((await fixture.books.read(getCloseState, TODAY)).defaults).toMatchObject({
      openingCash: 2000_00,
      countedCash: 10_950_00,
      includesEarlierDays: true,
    });
  });
});
