import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { saveBusiness } from '../../src/books/business/business';
import { editCustomer, setMessageSettings } from '../../src/books/customers/customer-store';
import { recordCashSale, recordCounterSale } from '../../src/books/sales/counter-sale';
import { recordWaitingBill, setWaitingRates } from '../../src/books/sales/waiting-commands';
import { getStatementMonth } from '../../src/domain/messages';
import { parseWeighings } from '../../src/domain/weighings';
import { offerMessage } from '../../src/screens/common/share-offers';
import { createFakeSharing } from '../fakes/files';
import { buildSale, buildUnpricedLine, createTestBooks, type TestBooks, TODAY, toPaise } from '../support/test-books';
import { readMessage } from './read-message';

let fixture: TestBooks;
let customerId: number, firstSaleId: number;

beforeEach(async () => {
  fixture = await createTestBooks({ business: { upiId: 'example@bank' } });
  customerId = await fixture.addCustomer('Neela');
  firstSaleId = await fixture.addSale(customerId, '2026-03-01', 1000);
});

function buildSlip(entryId: number) {
  return readMessage(fixture.books, { kind: 'slip', entryId });
}

function buildReminder() {
  return readMessage(fixture.books, { kind: 'reminder', customerId });
}

test('a slip shows old balance + this bill − paid = new balance', async () => {
  const paidNow = { method: 'cash', amount: toPaise(200) } as const;
  const { entries } = await fixture.books.write(recordCounterSale, buildSale(customerId, TODAY, 500), paidNow);

  expect((await buildSlip(entries[0].id)).split('\n')).toEqual([
    'Harbour Fresh Fish',
    'Bill 2 · 10 Apr 2026',
    'Neela',
    '',
    'Sardine 1 kg × ₹500 = ₹500',
    'Due 17 Apr 2026',
    '',
    'Old balance ₹1,000',
    '+ This bill ₹500',
    '− Paid ₹200 (Cash)',
    '= New balance ₹1,300',
    '',
    'Pay by UPI: example@bank',
  ]);
});

describe('with a waiting bill', () => {
  let billId: number;

  beforeEach(async () => {
    const request = { customerId, date: TODAY, lines: [buildUnpricedLine('Seer', 20)] };
    billId = (await fixture.books.write(recordWaitingBill, request, { method: 'cash', amount: 200_00 })).bill.id;
  });

  test('its slip says that the rate is to follow', async () => {
    const slip = await readMessage(fixture.books, { kind: 'slip', waitingBillId: billId });
    expect(slip.split('\n')).toEqual([
      'Harbour Fresh Fish',
      'Fish taken on 10 Apr 2026',
      'Neela',
      '',
      '20 kg Seer, rate to follow',
      '',
      'Paid ₹200 (Cash)',
      'Balance now, without this bill: ₹800',
    ]);
  });

  test("the customer's other slips mention it", async () => {
    expect(await buildSlip(firstSaleId)).toContain('not yet in the balance:\n20 kg Seer, rate to follow');
  });

  test('the slip of its sale says when the fish was taken, if that day was closed', async () => {
    await fixture.closeDate(TODAY);
    fixture.clock.setTime('2026-04-11T05:00:00');
    const [sale] = await fixture.books.write(setWaitingRates, [{ billId, lineIndex: 0, rate: 880_00 }]);
    expect(await buildSlip(sale.id)).toContain('Bill 2 · 11 Apr 2026\nNeela\n\nFish taken on 10 Apr 2026\n');
  });
});

test("a cash sale's slip prints tare as typed, and has no customer or balance", async () => {
  const line = { item: 'Seer', unit: 'kg', ...parseWeighings('3×35−6'), rate: 100_00 } as const;
  const { entries } = await fixture.books.write(recordCashSale, { date: TODAY, lines: [line] }, 'cash');
  expect(await buildSlip(entries[0].id)).toBe(
    'Harbour Fresh Fish\nBill 2 · 10 Apr 2026\n\nSeer 99 kg (3×35−6) × ₹100 = ₹9,900\n\nPaid ₹9,900 (Cash)',
  );
});

test("a bill's slip omits a payment that was saved separately", async () => {
  const saleId = await fixture.addSale(customerId, TODAY, 500);
  fixture.clock.advanceTime(1000);
  await fixture.addPayment(customerId, TODAY, 200);
  expect(await buildSlip(saleId)).toContain('+ This bill ₹500\n= New balance ₹1,500');
});

test("a payment's slip includes its waiver", async () => {
  const paymentId = await fixture.addPayment(customerId, TODAY, 950, { waivedAmount: toPaise(50) });
  expect(await buildSlip(paymentId)).toContain('− Paid ₹950 (Cash)\n− Waiver ₹50\n= New balance ₹0');
});

describe("a cheque's slip", () => {
  let paymentId: number;

  beforeEach(async () => {
    paymentId = await fixture.addCheque(customerId, '2026-04-01', 600);
  });

  test('says that it has not cleared', async () => {
    expect(await buildSlip(paymentId)).toContain('= New balance ₹400\nThe cheque has not cleared yet.');
  });

  test('gives the bounce and the balance now in place of the payment', async () => {
    await fixture.books.write(bounceCheque, { paymentId, date: '2026-04-03' });
    expect((await buildSlip(paymentId)).split('\n\n')[1]).toBe(
      'Cheque 004417 for ₹600 bounced on 3 Apr 2026, so it does not count as paid.\nBalance now, on 10 Apr 2026: ₹1,000',
    );
  });
});

test('the slip of a payment after a write-off does not name the write-off', async () => {
  await fixture.books.write(recordAdjustment, { kind: 'writeOff', customerId, date: TODAY, amount: toPaise(1000) });
  const paymentId = await fixture.addPayment(customerId, TODAY, 400);
  expect(await buildSlip(paymentId)).toContain('− Paid ₹400 (Cash)\n+ Earlier dues ₹400\n= New balance ₹0');
});

test("an earlier bill's slip also gives the current balance", async () => {
  await fixture.addPayment(customerId, TODAY, 1200);
  expect(await buildSlip(firstSaleId)).toContain('= New balance ₹1,000\nBalance now, on 10 Apr 2026: ₹200 advance');
});

test('a reminder gives the total, what is overdue and what is due today, and asks for a date', async () => {
  await fixture.addPayment(customerId, TODAY, 600);
  await fixture.addSale(customerId, '2026-04-03', 300);
  await fixture.addSale(customerId, TODAY, 50);
  expect((await buildReminder()).split('\n\n')).toEqual([
    'Dear Neela,\nTotal to pay as on 10 Apr 2026: ₹750',
    'Of this, overdue: ₹400\nBill 1, 1 Mar: ₹400',
    'Of this, due today: ₹300\nBill 2, 3 Apr: ₹300',
    'Kindly tell us by what date you can pay. Thank you.\nPay by UPI: example@bank',
    'Harbour Fresh Fish',
  ]);
});

test("a reminder ends with the owner's own line", async () => {
  await fixture.books.write(saveBusiness, { reminderLine: 'Closed on Sunday' });
  expect(await buildReminder()).toMatch(/\nHarbour Fresh Fish\nClosed on Sunday$/);
});

test('a reminder by SMS lists no bills', async () => {
  await fixture.books.write(setMessageSettings, customerId, { phone: null, language: null, channel: 'sms' });
  expect(await buildReminder()).toContain('Of this, overdue: ₹1,000\nKindly tell us');
});

test('the balance of a customer in advance asks for nothing', async () => {
  await fixture.addPayment(customerId, TODAY, 1200);
  expect(await readMessage(fixture.books, { kind: 'balance', customerId })).toBe(
    'Dear Neela,\nYour advance with us as on 10 Apr 2026: ₹200\n\nHarbour Fresh Fish',
  );
});

test("a month's statement adds up to its last day, then gives today's total", async () => {
  await fixture.addSale(customerId, '2026-02-10', 300);
  await fixture.addPayment(customerId, '2026-03-05', 450, { waivedAmount: 50_00 });
  await fixture.addPayment(customerId, TODAY, 100);
  const subject = { kind: 'statement', customerId, range: getStatementMonth(TODAY) } as const;
  expect((await readMessage(fixture.books, subject)).split('\n\n').slice(0, 3)).toEqual([
    'Dear Neela,\nYour statement for March 2026',
    'Old balance ₹300\n+ Bills ₹1,000\n− Paid ₹450\n− Other changes ₹50\n= Balance on 31 Mar 2026: ₹800',
    'Total to pay as on 10 Apr 2026: ₹700',
  ]);
});

test('a long reminder sums the bills that it does not name', async () => {
  for (let count = 0; count < 11; count++) await fixture.addSale(customerId, '2026-03-02', 100);
  expect(await buildReminder()).toContain('and 2 more: ₹200');
});

test.each(['A & Sons', 'Stall #4', 'First\nSecond', 'கொடி மீன் கடை'])(
  'the name %j reaches WhatsApp intact',
  async (name) => {
    const sharing = createFakeSharing();
    await fixture.books.write(editCustomer, customerId, { name });
    await offerMessage(sharing, { phone: '+919000012345', channel: null }, await buildReminder());

    const url = new URL(sharing.urls[0]);
    expect(url.origin + url.pathname).toBe('https://wa.me/919000012345');
    expect(url.searchParams.get('text')).toContain(`Dear ${name},`);
  },
);

test.each(['A & Sons', 'Stall #4', '100% + Fresh', 'கொடி மீன் கடை'])(
  'the name %j reaches an SMS intact',
  async (name) => {
    const sharing = createFakeSharing();
    await fixture.books.write(editCustomer, customerId, { name });
    await offerMessage(sharing, { phone: '+919000012345', channel: 'sms' }, await buildReminder());
    expect(sharing.smsMessages).toEqual([{ phone: '+919000012345', text: expect.stringContaining(`Dear ${name},`) }]);
  },
);

test('a message for a customer without a phone goes to the share sheet', async () => {
  const sharing = createFakeSharing();
  await offerMessage(sharing, { phone: null, channel: null }, 'Hello');
  expect(sharing).toMatchObject({ texts: ['Hello'], urls: [] });
});
