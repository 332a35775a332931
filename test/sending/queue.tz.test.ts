import { voidEntry } from '../../src/books/corrections/void-entry';
import {
  getQueueView,
  listQueueItems,
  type QueueRequest,
  restoreSkippedItems,
  skipQueueItem,
} from '../../src/books/messages/message-queue';
import { recordOpenedMessage } from '../../src/books/messages/opened-messages';
import { recordCashSale, recordCounterSale } from '../../src/books/sales/counter-sale';
import { editSale } from '../../src/books/sales/sale-commands';
import { dropWaitingBill, editWaitingBill, recordWaitingBill } from '../../src/books/sales/waiting-commands';
import { getStatementMonth } from '../../src/domain/messages';
import { buildSale, buildUnpricedLine, createTestBooks, type TestBooks, TODAY } from '../support/test-books';

const SLIPS = { kind: 'slip', date: TODAY } as const;
const REMINDERS = { kind: 'reminder', date: TODAY } as const;
const STATEMENTS = { kind: 'statement', date: TODAY } as const;

let fixture: TestBooks;
let neelaId: number, ushaId: number;

beforeEach(async () => {
  fixture = await createTestBooks();
  neelaId = await fixture.addCustomer('Neela');
  ushaId = await fixture.addCustomer('Usha');
  await fixture.addSale(neelaId, '2026-03-20', 500);
  await fixture.addSale(ushaId, '2026-02-01', 200);
});

async function listItems(request: QueueRequest) {
  return (await fixture.books.read(listQueueItems, request)).map(({ name, status }) => `${name} ${status}`);
}

function openReminder(customerId: number) {
  return fixture.books.write(recordOpenedMessage, customerId, { kind: 'reminder', customerId });
}

test('reminders start with the longest overdue, and leave out who is not due', async () => {
  await fixture.addSale(await fixture.addCustomer('Tara'), TODAY, 900);
  expect(await listItems(REMINDERS)).toEqual(['Usha pending', 'Neela pending']);
});

test('a customer who pays up leaves the reminders', async () => {
  await fixture.addPayment(ushaId, TODAY, 200);
  expect(await listItems(REMINDERS)).toEqual(['Neela pending']);
});

test('a reminder that was opened stays in the count after the customer pays', async () => {
  await openReminder(ushaId);
  await fixture.addPayment(ushaId, TODAY, 200);
  expect(await listItems(REMINDERS)).toEqual(['Usha opened', 'Neela pending']);
});

describe('after one reminder is opened and one skipped', () => {
  beforeEach(async () => {
    await openReminder(ushaId);
    const [, second] = await fixture.books.read(listQueueItems, REMINDERS);
    await fixture.books.write(skipQueueItem, REMINDERS, second.key);
  });

  test('the queue is finished', async () => {
    expect((await fixture.books.read(getQueueView, REMINDERS, null)).message).toBeNull();
  });

  test('the skipped one can be brought back', async () => {
    await fixture.books.write(restoreSkippedItems, REMINDERS);
    expect(await listItems(REMINDERS)).toEqual(['Usha opened', 'Neela pending']);
  });

  test('the next day starts afresh', async () => {
    expect(await listItems({ kind: 'reminder', date: '2026-04-11' })).toEqual(['Usha pending', 'Neela pending']);
  });
});

test("slips are the day's bills, waiting bills and separate payments, without cash sales", async () => {
  const { books } = fixture;
  const paidNow = { method: 'cash', amount: 10_00 } as const;
  await books.write(recordCounterSale, buildSale(neelaId, TODAY, 100), paidNow);
  await books.write(recordCashSale, buildSale(neelaId, TODAY, 70), 'cash');
  await fixture.addPayment(ushaId, TODAY, 30);
  fixture.clock.advanceTime(1000);
  await books.write(
    recordWaitingBill,
    { customerId: ushaId, date: TODAY, lines: [buildUnpricedLine('Seer', 2)] },
    paidNow,
  );
  expect((await books.read(listQueueItems, SLIPS)).map(({ amount }) => amount)).toEqual([100_00, 30_00, null]);
});

test('a bill that moves to another customer needs its slip again', async () => {
  const entryId = await fixture.addSale(neelaId, TODAY, 100);
  await fixture.books.write(recordOpenedMessage, neelaId, { kind: 'slip', entryId });
  await fixture.books.write(editSale, entryId, { ...buildSale(ushaId, TODAY, 100), reason: 'Mistake' });
  expect(await listItems(SLIPS)).toEqual(['Usha pending']);
});

test('a payment that outlives its voided bill gets its own slip', async () => {
  const { books } = fixture;
  const paidNow = { method: 'cash', amount: 10_00 } as const;
  const [sale, payment] = (await books.write(recordCounterSale, buildSale(neelaId, TODAY, 100), paidNow)).entries;
  await books.write(voidEntry, { entryId: sale.id, reason: 'Mistake', decisions: { [payment.id]: 'keep' } });
  expect(await books.read(listQueueItems, SLIPS)).toMatchObject([{ entryId: payment.id }]);
});

describe('a waiting bill', () => {
  const request = { date: TODAY, lines: [buildUnpricedLine('Seer', 2)] };

  test('that is dropped leaves a slip for the payment that is kept', async () => {
    const { books } = fixture;
    const paidNow = { method: 'cash', amount: 10_00 } as const;
    const { bill, payment } = await books.write(recordWaitingBill, { ...request, customerId: neelaId }, paidNow);
    await books.write(dropWaitingBill, bill.id, { reason: 'Mistake', decisions: { [payment.id]: 'keep' } });
    expect(await books.read(listQueueItems, SLIPS)).toMatchObject([{ entryId: payment.id }]);
  });

  test('that moves to another customer needs its slip again', async () => {
    const { books } = fixture;
    const { bill } = await books.write(recordWaitingBill, { ...request, customerId: neelaId }, null);
    await books.write(recordOpenedMessage, neelaId, { kind: 'slip', waitingBillId: bill.id });
    await books.write(editWaitingBill, bill.id, { ...request, customerId: ushaId });
    expect(await listItems(SLIPS)).toEqual(['Usha pending']);
  });
});

test('statements are for those who traded in the month or still owe from before', async () => {
  const settledId = await fixture.addCustomer('Settled in February');
  await fixture.addSale(settledId, '2026-02-01', 100);
  await fixture.addPayment(settledId, '2026-02-02', 100);
  await fixture.addSale(await fixture.addCustomer('New in April'), TODAY, 900);
  expect(await listItems(STATEMENTS)).toEqual(['Neela pending', 'Usha pending']);
});

test.each([
  ['2026-04-10', '2026-03-01', '2026-03-31'],
  ['2026-04-30', '2026-04-01', '2026-04-30'],
  ['2027-01-01', '2026-12-01', '2026-12-31'],
  ['2028-02-28', '2028-01-01', '2028-01-31'],
])('on %s statements run from %s to %s', (date, from, to) => {
  expect(getStatementMonth(date)).toEqual({ from, to });
});
