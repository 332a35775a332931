import { getWrittenOffAmount } from '../../src/books/entries/adjustment-limits';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture } from './account-fixture';

let fixture: AccountFixture;
let customerId: number, saleId: number, largeWriteOffId: number, smallWriteOffId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
  saleId = await fixture.addSale(customerId, '2026-03-02', 20_000);
  largeWriteOffId = await fixture.addAdjustment('writeOff', '2026-03-20', 15_000);
  smallWriteOffId = await fixture.addAdjustment('writeOff', '2026-03-20', 5000);
});

afterEach(() => fixture.expectConsistentBooks());

test('a payment recovers only what exceeds the balance', async () => {
  await fixture.addSale(customerId, TODAY, 3000);
  const paymentId = await fixture.addPayment(customerId, TODAY, 8000);
  expect(await fixture.listChildEntries(paymentId)).toMatchObject([{ kind: 'recovery', amount: 5000_00 }]);
});

test('a payment beyond the write-offs leaves an advance', async () => {
  await fixture.addPayment(customerId, TODAY, 21_000);
  expect(await fixture.getBalance(customerId)).toBe(-1000);
});

test('a payment becomes an advance if the owner declines the recovery', async () => {
  await fixture.addPayment(customerId, TODAY, 8000, { recoversWriteOff: false });
  expect(await fixture.getBalance(customerId)).toBe(-8000);
});

test('an edit leaves a declined recovery declined', async () => {
  await fixture.editPayment(await fixture.addPayment(customerId, TODAY, 8000, { recoversWriteOff: false }), 800);
  expect(await fixture.getBalance(customerId)).toBe(-800);
});

test('a payment that an edit raises beyond the balance gains a recovery', async () => {
  await fixture.addSale(customerId, TODAY, 3000);
  await fixture.editPayment(await fixture.addPayment(customerId, TODAY, 800), 8000);
  expect(await fixture.getBalance(customerId)).toBe(0);
});

test('a payment back-dated to before the write-offs lowers the balance from its own date', async () => {
  await fixture.addPayment(customerId, '2026-03-05', 8000);
  expect(await fixture.getAging('2026-03-05')).toEqual([12_000, 0, 0, 0, 0]);
});

describe('after a cheque of 8,000', () => {
  let chequeId: number;

  beforeEach(async () => {
    chequeId = await fixture.addCheque(customerId, '2026-04-01', 8000);
  });

  test('there is no advance', async () => {
    expect(await fixture.getBalance(customerId)).toBe(0);
  });

  test('12,000 remains written off', async () => {
    expect(await fixture.books.read(getWrittenOffAmount, customerId)).toBe(12_000_00);
  });

  test.each([
    [800, 0],
    [18_000, 0],
    [21_000, -1000],
  ])('editing it to %i leaves a balance of %i', async (rupees, expected) => {
    await fixture.editPayment(chequeId, rupees);
    expect(await fixture.getBalance(customerId)).toBe(expected);
  });

  test('editing it leaves a later bill unpaid', async () => {
    await fixture.addSale(customerId, TODAY, 1000);
    await fixture.editPayment(chequeId, 9000);
    expect(await fixture.getBalance(customerId)).toBe(1000);
  });

  test("moving the cheque pays the other customer's bills before their write-off", async () => {
    const otherId = await fixture.addCustomer('Tara Hotel');
    await fixture.addSale(otherId, '2026-03-25', 13_000);
    await fixture.addAdjustment('writeOff', '2026-03-26', 5000, { customerId: otherId });
    await fixture.editPayment(chequeId, 8000, { customerId: otherId });
    expect(await fixture.getBalance(otherId)).toBe(0);
  });

  test('a bounce restores the whole write-off', async () => {
    await fixture.bounceCheque(chequeId, TODAY);
    expect(await fixture.books.read(getWrittenOffAmount, customerId)).toBe(20_000_00);
  });

  test('voiding the write-offs leaves the sale less the cheque', async () => {
    await fixture.voidEntry(largeWriteOffId);
    await fixture.voidEntry(smallWriteOffId);
    expect(await fixture.getBalance(customerId)).toBe(12_000);
  });

  test('voiding one write-off lowers the recovery to the other', async () => {
    await fixture.voidEntry(largeWriteOffId);
    expect(await fixture.listChildEntries(chequeId)).toMatchObject([{ kind: 'recovery', amount: 5000_00 }]);
  });

  test('voiding the sale with its write-offs leaves the cheque as an advance', async () => {
    await fixture.voidEntry(saleId, { decisions: { [largeWriteOffId]: 'void', [smallWriteOffId]: 'void' } });
    expect(await fixture.getBalance(customerId)).toBe(-8000);
  });

  test('moving the cheque credits the other customer in full', async () => {
    const otherId = await fixture.addCustomer('Tara Hotel');
    await fixture.addSale(otherId, '2026-03-25', 8000);
    await fixture.editPayment(chequeId, 8000, { customerId: otherId });
    expect(await fixture.getBalance(otherId)).toBe(0);
  });

  test('reverting its bounce does not recover the same write-off twice', async () => {
    await fixture.bounceCheque(chequeId, '2026-04-03');
    await fixture.addPayment(customerId, TODAY, 20_000);
    await fixture.revertCheque(chequeId);
    expect(await fixture.getBalance(customerId)).toBe(-8000);
  });
});
