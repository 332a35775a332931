import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { getBusiness } from '../../src/books/business/business';
import { getSlip, getWaitingSlip } from '../../src/books/ledger/slip';
import { listOpenDebits } from '../../src/books/payments/payment-queries';
import { recordCashSale, recordCounterSale } from '../../src/books/sales/counter-sale';
import { recordWaitingBill, setWaitingRates } from '../../src/books/sales/waiting-commands';
import { parseWeighings } from '../../src/domain/weighings';
import { buildReminderMessage, buildSlipMessage, buildWaitingSlipMessage } from '../../src/reports/messages';
import { offerMessage } from '../../src/screens/common/use-share';
import { createFakeSharing } from '../fakes/files';
import { buildSale, buildUnpricedLine, createTestBooks, type TestBooks, TODAY, toPaise } from '../support/test-books';
import { t } from '../support/translator';

let fixture: TestBooks;
let customerId: number, firstSaleId: number;

beforeEach(async () => {
  fixture = await createTestBooks({ business: { upiId: 'example@bank' } });
  customerId = await fixture.addCustomer('Neela');
  firstSaleId = await fixture.addSale(customerId, '2026-03-01', 1000);
});

async function buildSlip(entryId: number) {
  return buildSlipMessage(t, await fixture.books.read(getSlip, entryId), await fixture.books.read(getBusiness));
}

async function buildReminder(name = 'Neela') {
  const debits = await fixture.books.read(listOpenDebits, customerId);
  return buildReminderMessage(t, name, debits, await fixture.books.read(getBusiness), TODAY);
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
    const slip = await fixture.books.read(getWaitingSlip, billId);
    expect(buildWaitingSlipMessage(t, slip, await fixture.books.read(getBusiness)).split('\n')).toEqual([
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

test('a reminder leaves out bills that are not due', async () => {
  await fixture.addSale(customerId, TODAY, 700);
  await fixture.addPayment(customerId, TODAY, 400);
  expect(await buildReminder()).toContain(
    '₹600 is overdue:\nBill 1, 1 Mar: ₹600\n\nTo pay as on 10 Apr 2026: ₹600\n\nPay by UPI: example@bank',
  );
});

test('a reminder gives what is overdue, what is due today and their sum', async () => {
  await fixture.addPayment(customerId, TODAY, 600);
  await fixture.addSale(customerId, '2026-04-03', 300);
  expect(await buildReminder()).toContain(
    '₹400 is overdue:\nBill 1, 1 Mar: ₹400\n\nAnother ₹300 is due today:\nBill 2, 3 Apr: ₹300\n\nTo pay as on 10 Apr 2026: ₹700',
  );
});

test('a long reminder sums the bills that it does not name', async () => {
  for (let count = 0; count < 11; count++) await fixture.addSale(customerId, '2026-03-02', 100);
  expect(await buildReminder()).toContain('and 2 more: ₹200');
});

test.each(['A & Sons', 'Stall #4', 'First\nSecond', 'கொடி மீன் கடை'])(
  'the name %j reaches WhatsApp intact',
  async (name) => {
    const sharing = createFakeSharing();
    await offerMessage(sharing, '+919000012345', await buildReminder(name));

    const url = new URL(sharing.urls[0]);
    expect(url.origin + url.pathname).toBe('https://wa.me/919000012345');
    expect(url.searchParams.get('text')).toContain(`Dear ${name},`);
  },
);

test('a message for a customer without a phone goes to the share sheet', async () => {
  const sharing = createFakeSharing();
  await offerMessage(sharing, null, 'Hello');
  expect(sharing).toMatchObject({ texts: ['Hello'], urls: [] });
});
