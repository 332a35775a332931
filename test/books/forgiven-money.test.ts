import { expectViolation } from '../support/expect-violation';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture, REASON } from './account-fixture';

let fixture: AccountFixture;
let customerId: number, saleId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
  saleId = await fixture.addSale(customerId, '2026-03-02', 20_000);
});

afterEach(() => fixture.expectConsistentBooks());

async function expectQuestion(command: Promise<unknown>, adjustmentIds: number[]) {
  const violation = { code: 'decisionRequired', questions: adjustmentIds.map((id) => ({ entry: { id } })) };
  await expect(command).rejects.toMatchObject({ violation });
}

describe.each(['waiver', 'writeOff'] as const)('a %s', (kind) => {
  test('is at most what is owed', async () => {
    await expectViolation(fixture.addAdjustment(kind, TODAY, 20_000.01), 'exceedsBalance', 'amount');
  });

  test('is at most what was owed on its own date', async () => {
    await expectViolation(fixture.addAdjustment(kind, '2026-03-01', 100), 'exceedsPastBalance', 'amount');
  });

  test('requires a decision when the bounce that it followed is reverted', async () => {
    const chequeId = await fixture.addCheque(customerId, '2026-03-05', 20_000);
    await fixture.bounceCheque(chequeId, '2026-03-10');
    const adjustmentId = await fixture.addAdjustment(kind, '2026-03-20', 20_000);
    await expectQuestion(fixture.revertCheque(chequeId), [adjustmentId]);
  });

  describe('of the 15,000 left after a payment', () => {
    let paymentId: number, adjustmentId: number;

    beforeEach(async () => {
      paymentId = await fixture.addPayment(customerId, '2026-03-05', 5000);
      adjustmentId = await fixture.addAdjustment(kind, '2026-03-20', 15_000);
    });

    test.each([
      ['the sale is voided', () => fixture.voidEntry(saleId)],
      ['the sale is lowered', () => fixture.editSale(saleId, 19_000)],
      ['the sale is moved', async () => fixture.editSale(saleId, 20_000, { customerId: await fixture.addCustomer() })],
      ['goods are returned', () => fixture.addReturn(saleId, TODAY, 600)],
      ['a dispute lowers the sale', () => fixture.addAcceptedDispute(saleId, -600)],
      ['a dispute raises the payment', () => fixture.addAcceptedDispute(paymentId, -600)],
      ['the payment is raised', () => fixture.editPayment(paymentId, 6000)],
    ])('requires a decision when %s', (_description, runCommand) => expectQuestion(runCommand(), [adjustmentId]));

    test.each([
      ['keep', -600],
      ['void', 14_400],
    ])('with the decision "%s" leaves a balance of %i after a return of 600', async (decision, expected) => {
      await fixture.addReturn(saleId, TODAY, 600, { note: REASON, decisions: { [adjustmentId]: decision } });
      expect(await fixture.getBalance(customerId)).toBe(expected);
    });

    test("cannot be voided by a return without the return's note as the reason", async () => {
      const decisions = { [adjustmentId]: 'void' };
      await expectViolation(fixture.addReturn(saleId, TODAY, 600, { decisions }), 'reasonRequired', 'note');
    });

    test('requires no decision for a return that leaves no advance', async () => {
      await fixture.addSale(customerId, TODAY, 1000);
      await fixture.addReturn(saleId, TODAY, 600);
      expect(await fixture.getBalance(customerId)).toBe(400);
    });
  });
});

test('a waiver with a payment is at most what the payment leaves', async () => {
  const command = fixture.addPayment(customerId, TODAY, 19_950, { waivedAmount: 50_01 });
  await expectViolation(command, 'exceedsBalance', 'waivedAmount');
});

test('a waiver requires a decision when its payment moves to a customer who owes less', async () => {
  const paymentId = await fixture.addPayment(customerId, TODAY, 19_950, { waivedAmount: 50_00 });
  const [waiver] = await fixture.listChildEntries(paymentId);
  await expectQuestion(fixture.editPayment(paymentId, 19_950, { customerId: await fixture.addCustomer() }), [
    waiver.id,
  ]);
});

test('a write-off of a debit tied to a sale requires a decision when the sale is voided', async () => {
  await fixture.addPayment(customerId, '2026-03-05', 20_000);
  await fixture.addAcceptedDispute(saleId, 300);
  const writeOffId = await fixture.addAdjustment('writeOff', TODAY, 300);
  await expectQuestion(fixture.voidEntry(saleId), [writeOffId]);
});

test('a second question repeats the adjustments of the first', async () => {
  const waiverId = await fixture.addAdjustment('waiver', '2026-03-03', 20_000);
  await fixture.addSale(customerId, '2026-03-04', 1000);
  const writeOffId = await fixture.addAdjustment('writeOff', TODAY, 1000);
  await expectQuestion(fixture.voidEntry(saleId, { decisions: { [waiverId]: 'keep' } }), [waiverId, writeOffId]);
});
