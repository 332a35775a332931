import { listWorklist } from '../../src/books/collect/worklist';
import { acceptDispute, rejectDispute } from '../../src/books/disputes/dispute-commands';
import { expectViolation } from '../support/expect-violation';
import { TODAY, toPaise } from '../support/test-books';
import { type AccountFixture, createAccountFixture } from './account-fixture';

let fixture: AccountFixture;
let customerId: number, saleId: number, disputeId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
  saleId = await fixture.addSale(customerId, '2026-03-31', 500);
  disputeId = await fixture.addDispute(saleId);
});

afterEach(() => fixture.expectConsistentBooks());

function acceptAt(rupees: number) {
  return fixture.books.write(acceptDispute, { disputeId, amount: toPaise(rupees) });
}

describe('a disputed sale', () => {
  test('keeps its amount, ages, and is marked on the worklist', async () => {
    expect(await fixture.books.read(listWorklist)).toMatchObject([
      { overdueAmount: 500_00, daysOverdue: 3, hasOpenDispute: true },
    ]);
  });

  test('takes payments', async () => {
    await fixture.addPayment(customerId, TODAY, 200);
    expect(await fixture.getOpenAmount(saleId)).toBe(300);
  });

  test.each([
    ['edited', () => fixture.editSale(saleId, 300)],
    ['voided', () => fixture.voidEntry(saleId)],
    ['disputed again', () => fixture.addDispute(saleId)],
  ])('cannot be %s', (_description, runCommand) => expectViolation(runCommand(), 'disputeOpen'));
});

describe('accepting', () => {
  test('at 200 less lowers the balance by 200', async () => {
    await acceptAt(-200);
    expect(await fixture.getBalance(customerId)).toBe(300);
  });

  test('dates the adjustment on the day of the decision', async () => {
    fixture.clock.setTime('2026-04-15T09:00:00');
    await acceptAt(-200);
    expect(await fixture.listChildEntries(saleId)).toMatchObject([{ kind: 'dispute', date: '2026-04-15' }]);
  });

  test("at more gives the debit the sale's due date", async () => {
    await acceptAt(100);
    expect(await fixture.listChildEntries(saleId)).toMatchObject([{ dueDate: '2026-04-07' }]);
  });

  test("cannot credit more than the sale's total", () => expectViolation(acceptAt(-500.01), 'exceedsSaleTotal'));

  test('twice is rejected', async () => {
    await acceptAt(-200);
    await expectViolation(acceptAt(-200), 'disputeClosed');
  });
});

test('rejecting makes the sale editable again', async () => {
  await fixture.books.write(rejectDispute, { disputeId });
  await fixture.editSale(saleId, 300);
  expect(await fixture.getBalance(customerId)).toBe(300);
});

test('a bounce closes the dispute on its cheque without an adjustment', async () => {
  const chequeId = await fixture.addCheque(customerId, TODAY, 500);
  await fixture.addDispute(chequeId);
  await fixture.bounceCheque(chequeId, TODAY);
  const disputes = await fixture.driver.query('SELECT * FROM dispute WHERE entryId = ?', [chequeId]);
  expect(disputes).toMatchObject([{ status: 'bounced', adjustmentId: null, closedOn: TODAY }]);
});

describe('a dispute on a payment of 1,000', () => {
  let paymentId: number;

  beforeEach(async () => {
    paymentId = await fixture.addPayment(customerId, TODAY, 1000, { method: 'transfer' });
  });

  test('can take back all of it', async () => {
    await fixture.addAcceptedDispute(paymentId, 1000);
    expect(await fixture.getBalance(customerId)).toBe(500);
  });

  test('cannot take back more', async () => {
    await expectViolation(fixture.addAcceptedDispute(paymentId, 1000.01), 'exceedsPayment', 'amount');
  });

  test('shares that limit with earlier disputes', async () => {
    await fixture.addAcceptedDispute(paymentId, 600);
    await expectViolation(fixture.addAcceptedDispute(paymentId, 500), 'exceedsPayment', 'amount');
  });

  test('cannot be kept when the payment is lowered below it', async () => {
    await fixture.addAcceptedDispute(paymentId, 600);
    const [adjustment] = await fixture.listChildEntries(paymentId);
    await expectViolation(
      fixture.editPayment(paymentId, 500, { decisions: { [adjustment.id]: 'keep' } }),
      'exceedsPayment',
    );
  });
});
