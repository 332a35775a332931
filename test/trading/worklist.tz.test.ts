import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { filterByArea, listWorklist, setPromisedDate } from '../../src/books/collect/worklist';
import { setCustomerArchived } from '../../src/books/customers/customer-store';
import { raiseDispute } from '../../src/books/disputes/dispute-commands';
import { expectViolation } from '../support/expect-violation';
import { createTestBooks, type TestBooks, TODAY, toPaise } from '../support/test-books';

let fixture: TestBooks;
let customerId: number, saleId: number;

beforeEach(async () => {
  fixture = await createTestBooks();
  customerId = await fixture.addCustomer('Neela', { area: 'North Market' });
  saleId = await fixture.addSale(customerId, '2026-03-31', 500);
});

const listRows = () => fixture.books.read(listWorklist);

async function addDebtor(name: string, date: string, rupees: number) {
  await fixture.addSale(await fixture.addCustomer(name), date, rupees);
}

test('rows are ordered by days overdue, then amount, with those due today last', async () => {
  await addDebtor('Due today', '2026-04-03', 9000);
  await addDebtor('Larger', '2026-03-31', 600);
  await addDebtor('Older', '2026-03-01', 100);
  await addDebtor('Not due', '2026-04-04', 9000);

  expect((await listRows()).map(({ name, daysOverdue }) => [name, daysOverdue])).toEqual([
    ['Older', 33],
    ['Larger', 3],
    ['Neela', 3],
    ['Due today', 0],
  ]);
});

test("a row has the overdue remainder and today's payments", async () => {
  await fixture.addSale(customerId, TODAY, 2000);
  await fixture.addPayment(customerId, TODAY, 200);
  expect(await listRows()).toMatchObject([{ overdueAmount: toPaise(300), paidToday: toPaise(200) }]);
});

test('an archived customer stays listed while owing', async () => {
  await fixture.books.write(setCustomerArchived, customerId, true);
  expect(await listRows()).toHaveLength(1);
});

test('a disputed bill is marked', async () => {
  await fixture.books.write(raiseDispute, { entryId: saleId, reason: 'Short weight' });
  expect(await listRows()).toMatchObject([{ hasOpenDispute: true }]);
});

test('a bill reopened by a bounce is marked', async () => {
  const paymentId = await fixture.addCheque(customerId, TODAY, 500);
  await fixture.books.write(bounceCheque, { paymentId, date: TODAY });
  expect(await listRows()).toMatchObject([{ hasBouncedCheque: true, paidToday: 0 }]);
});

test('the area filter ignores case and spacing', async () => {
  await addDebtor('No area', '2026-03-01', 100);
  expect(filterByArea(await listRows(), 'north  market')).toMatchObject([{ name: 'Neela' }]);
});

test('a promise cannot be for a past day', async () => {
  await expectViolation(fixture.books.write(setPromisedDate, customerId, '2026-04-09'), 'dateTooEarly');
});

describe('a promise for 12 April, two days later', () => {
  beforeEach(async () => {
    await fixture.books.write(setPromisedDate, customerId, '2026-04-12');
    fixture.clock.setTime('2026-04-14T10:00:00');
  });

  test('stays without a payment', async () => {
    expect(await listRows()).toMatchObject([{ promisedDate: '2026-04-12' }]);
  });

  test('stays, for the rest, after a part payment on that day', async () => {
    await fixture.addPayment(customerId, '2026-04-12', 10);
    expect(await listRows()).toMatchObject([{ promisedDate: '2026-04-12', promisedAmount: toPaise(490) }]);
  });

  describe('when another bill has fallen due', () => {
    beforeEach(() => fixture.addSale(customerId, '2026-04-04', 900));

    test('is kept by its own amount', async () => {
      await fixture.addPayment(customerId, '2026-04-12', 500);
      expect(await listRows()).toMatchObject([{ promisedDate: null }]);
    });

    test('is kept when the rest is waived', async () => {
      await fixture.addPayment(customerId, '2026-04-12', 480, { waivedAmount: toPaise(20) });
      expect(await listRows()).toMatchObject([{ promisedDate: null }]);
    });

    test('comes back when the cheque that kept it bounces', async () => {
      const paymentId = await fixture.addCheque(customerId, '2026-04-12', 500);
      await fixture.books.write(bounceCheque, { paymentId, date: '2026-04-14' });
      expect(await listRows()).toMatchObject([{ promisedDate: '2026-04-12', promisedAmount: toPaise(500) }]);
    });
  });
});

test('a promise for today stands after an earlier payment today', async () => {
  await fixture.addPayment(customerId, TODAY, 200);
  await fixture.books.write(setPromisedDate, customerId, TODAY);
  expect(await listRows()).toMatchObject([{ promisedDate: TODAY, promisedAmount: toPaise(300) }]);
});
