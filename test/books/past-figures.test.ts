import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { listWorklist } from '../../src/books/collect/worklist';
import { getTradeTotals } from '../../src/books/entries/trade-totals';
import { getLedgerPage } from '../../src/books/ledger/ledger-page';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture } from './account-fixture';

let fixture: AccountFixture;
let customerId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
});

afterEach(() => fixture.expectConsistentBooks());

describe('a month of trading', () => {
  let chequeId: number;

  beforeEach(async () => {
    fixture.clock.setTime('2026-04-03T10:00:00');
    await fixture.books.write(setOpeningBalance, {
      customerId,
      date: '2026-03-01',
      amount: 10_000_00,
      owingSince: '2026-02-15',
    });
    const saleId = await fixture.addSale(customerId, '2026-03-02', 5000);
    await fixture.addReturn(saleId, '2026-03-03', 600);
    await fixture.addPayment(customerId, '2026-03-10', 4950, { waivedAmount: 50_00 });
    await fixture.addSale(customerId, '2026-03-20', 8000);
    chequeId = await fixture.addCheque(customerId, '2026-03-28', 9000);
    await fixture.addSale(customerId, '2026-03-30', 2000);
  });

  test('is aged as of its last day', async () => {
    expect(await fixture.getAging('2026-03-31')).toEqual([2000, 8000, 400, 0, 0]);
  });

  describe('whose cheque bounces on 3 April', () => {
    beforeEach(() => fixture.bounceCheque(chequeId, '2026-04-03'));

    test('has a running balance through every entry', async () => {
      const { rows } = await fixture.books.read(getLedgerPage, { customerId, includesVoid: false });
      const balances = rows.map(({ balance }) => balance / 100).reverse();
      expect(balances).toEqual([10_000, 15_000, 14_400, 9450, 9400, 17_400, 8400, 10_400, 19_400]);
    });

    test('keeps its aging as of 31 March', async () => {
      expect(await fixture.getAging('2026-03-31')).toEqual([2000, 8000, 400, 0, 0]);
    });

    test('keeps its collections', async () => {
      const totals = await fixture.books.read(getTradeTotals, { from: '2026-03-01', to: '2026-03-31' });
      expect(totals.collections).toBe(13_950_00);
    });

    test('has the reopened debits in its aging as of 3 April', async () => {
      expect(await fixture.getAging('2026-04-03')).toEqual([2000, 8000, 4400, 5000, 0]);
    });

    test('has 17,400 at 47 days on the worklist', async () => {
      expect(await fixture.books.read(listWorklist)).toMatchObject([{ overdueAmount: 17_400_00, daysOverdue: 47 }]);
    });
  });
});

describe('a sale of 500 on 1 March', () => {
  let saleId: number;

  beforeEach(async () => {
    saleId = await fixture.addSale(customerId, '2026-03-01', 500);
  });

  test.each([
    ['payment', () => fixture.addPayment(customerId, TODAY, 500)],
    ['return', () => fixture.addReturn(saleId, TODAY, 500)],
    ['write-off', () => fixture.addAdjustment('writeOff', TODAY, 500)],
    ['accepted dispute', () => fixture.addAcceptedDispute(saleId, 200)],
  ])('keeps its March aging after a %s in April', async (_description, runCommand) => {
    await runCommand();
    expect(await fixture.getAging('2026-03-31')).toEqual([0, 0, 500, 0, 0]);
  });

  test('has its March aging corrected by an edit', async () => {
    await fixture.editSale(saleId, 300);
    expect(await fixture.getAging('2026-03-31')).toEqual([0, 0, 300, 0, 0]);
  });

  test('is paid from the date of a back-dated payment, although a later payment holds the allocation', async () => {
    await fixture.addPayment(customerId, TODAY, 500);
    await fixture.addPayment(customerId, '2026-03-15', 200);
    expect(await fixture.getAging('2026-03-31')).toEqual([0, 0, 300, 0, 0]);
  });

  test('is not over-allocated by a payment back-dated to before a bounce', async () => {
    await fixture.bounceCheque(await fixture.addCheque(customerId, '2026-03-05', 500), '2026-03-20');
    await fixture.addPayment(customerId, '2026-03-10', 500);
    await fixture.expectConsistentBooks();
  });
});

test('a debit tied to one cheque and paid by another is not over-allocated when both bounce', async () => {
  const disputedChequeId = await fixture.addCheque(customerId, TODAY, 100);
  await fixture.addSale(customerId, TODAY, 100);
  await fixture.addAcceptedDispute(disputedChequeId, 50);
  const payingChequeId = await fixture.addCheque(customerId, TODAY, 50);

  fixture.clock.setTime('2026-04-20T10:00:00');
  await fixture.bounceCheque(payingChequeId, '2026-04-20');
  await fixture.bounceCheque(disputedChequeId, '2026-04-15');
  await fixture.expectConsistentBooks();
});
