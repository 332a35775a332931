import { clearCheque, presentChequeAgain } from '../../src/books/bank/cheque-commands';
import { reconcileTransfer } from '../../src/books/bank/transfer-commands';
import { getAccount } from '../../src/books/customers/account';
import { expectViolation } from '../support/expect-violation';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture } from './account-fixture';

let fixture: AccountFixture;
let customerId: number, saleId: number, chequeId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
  saleId = await fixture.addSale(customerId, '2026-03-05', 500);
  chequeId = await fixture.addCheque(customerId, '2026-03-06', 500, { chequeDate: '2026-03-10' });
});

afterEach(() => fixture.expectConsistentBooks());

function clearOn(date: string) {
  return fixture.books.write(clearCheque, { paymentId: chequeId, date });
}

async function presentAgain(paymentId = chequeId, date = TODAY) {
  return (await fixture.books.write(presentChequeAgain, { paymentId, date })).payment.id;
}

describe('a new cheque', () => {
  test('requires a number', async () => {
    await expectViolation(fixture.addCheque(customerId, TODAY, 100, { chequeNumber: ' ' }), 'chequeNumberRequired');
  });

  test('cannot be received in the future', async () => {
    await expectViolation(fixture.addCheque(customerId, '2026-04-11', 100), 'futureDate');
  });

  test('can be post-dated', async () => {
    const paymentId = await fixture.addCheque(customerId, TODAY, 100, { chequeDate: '2026-05-01' });
    expect(await fixture.getEntry(paymentId)).toMatchObject({ chequeDate: '2026-05-01', chequeStatus: 'pending' });
  });

  test('cannot bounce before its own date', async () => {
    const paymentId = await fixture.addCheque(customerId, TODAY, 100, { chequeDate: '2026-05-01' });
    await expectViolation(fixture.bounceCheque(paymentId, TODAY), 'dateTooEarly');
  });
});

describe('a pending cheque', () => {
  test('lowers the balance and counts as uncleared', async () => {
    expect(await fixture.books.read(getAccount, customerId)).toMatchObject({ balance: 0, unclearedAmount: 500_00 });
  });

  test('cannot clear before its own date', () => expectViolation(clearOn('2026-03-09'), 'dateTooEarly'));

  test('cannot bounce before it was received', () =>
    expectViolation(fixture.bounceCheque(chequeId, '2026-03-05'), 'dateTooEarly'));

  test('cannot be presented again', () => expectViolation(presentAgain(), 'chequeNotBounced'));
});

describe('a cleared cheque', () => {
  beforeEach(() => clearOn('2026-03-10'));

  test('no longer counts as uncleared', async () => {
    expect(await fixture.books.read(getAccount, customerId)).toMatchObject({ balance: 0, unclearedAmount: 0 });
  });

  test('cannot bounce', () => expectViolation(fixture.bounceCheque(chequeId, TODAY), 'chequeNotPending'));

  test('can be reverted to pending', async () => {
    await fixture.revertCheque(chequeId);
    expect(await fixture.getEntry(chequeId)).toMatchObject({ chequeStatus: 'pending', confirmedOn: null });
  });

  test('cannot be reverted without a reason', () =>
    expectViolation(fixture.revertCheque(chequeId, { reason: '' }), 'reasonRequired'));

  test('is pending again once its amount is edited', async () => {
    await fixture.editPayment(chequeId, 400);
    expect(await fixture.getEntry(chequeId)).toMatchObject({ chequeStatus: 'pending' });
  });
});

describe('a cheque that bounced with a charge of 50', () => {
  beforeEach(() => fixture.bounceCheque(chequeId, '2026-03-20', { charge: 50_00 }));

  test('gains a debit on the date of the bounce', async () => {
    expect(await fixture.listChildEntries(chequeId)).toMatchObject([
      { kind: 'bounce', date: '2026-03-20', amount: 500_00 },
    ]);
  });

  test('raises the balance by its amount and the charge', async () => {
    expect(await fixture.getBalance(customerId)).toBe(550);
  });

  test('cannot be edited', () => expectViolation(fixture.editPayment(chequeId, 400), 'chequeBounced'));

  test('leaves the charge when it is reverted', async () => {
    await fixture.revertCheque(chequeId);
    expect(await fixture.getBalance(customerId)).toBe(50);
  });

  test('pays its original sale when it is reverted', async () => {
    await fixture.addSale(customerId, '2026-03-01', 500);
    await fixture.revertCheque(chequeId);
    expect(await fixture.getOpenAmount(saleId)).toBe(0);
  });

  test('is presented again as a new pending payment', async () => {
    expect(await fixture.getEntry(await presentAgain())).toMatchObject({
      number: '2',
      amount: -500_00,
      chequeStatus: 'pending',
    });
  });

  test('cannot be presented again before the bounce', () =>
    expectViolation(presentAgain(chequeId, '2026-03-19'), 'dateTooEarly'));

  test.each([
    ['reverted', () => fixture.revertCheque(chequeId)],
    ['voided', () => fixture.voidEntry(chequeId)],
    ['presented once more', () => presentAgain()],
  ])('cannot be %s after it was presented again', async (_description, runCommand) => {
    await presentAgain();
    await expectViolation(runCommand(), 'chequePresentedAgain');
  });

  test('can be presented once more after the new payment is voided', async () => {
    await fixture.voidEntry(await presentAgain());
    await presentAgain();
    expect(await fixture.getBalance(customerId)).toBe(50);
  });
});

test('reconciling a transfer does not change the balance', async () => {
  const paymentId = await fixture.addPayment(customerId, TODAY, 300, { method: 'transfer' });
  await fixture.books.write(reconcileTransfer, { paymentId, bankReference: 'UTR123' });
  expect(await fixture.getBalance(customerId)).toBe(-300);
});
