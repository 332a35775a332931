import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { getActivePayment } from '../../src/books/entries/entry-queries';
import { editPayment } from '../../src/books/payments/payment-commands';
import { previewCorrection } from '../../src/books/previews/preview-correction';
import { editSale } from '../../src/books/sales/sale-commands';
import type { Decisions } from '../../src/domain/decisions';
import { expectViolation } from '../support/expect-violation';
import { buildSale, TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture, REASON as reason } from './account-fixture';

let fixture: AccountFixture;
let customerId: number, saleId: number, chequeId: number, waiverId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
  saleId = await fixture.addSale(customerId, '2026-03-01', 1000);
  chequeId = await fixture.addCheque(customerId, TODAY, 950, { waivedAmount: 50_00 });
  waiverId = (await fixture.listChildEntries(chequeId))[0].id;
});

async function previewChequeEdit(changes: object, answers?: Decisions) {
  const request = { ...(await fixture.books.read(getActivePayment, chequeId)), amount: 950_00, reason, ...changes };
  return previewCorrection(
    fixture.books,
    (tx, decisions) => editPayment(tx, chequeId, { ...request, decisions }),
    answers,
  );
}

describe('moving 950 with 50 waived to someone who owes 5,000', () => {
  let otherId: number;

  beforeEach(async () => {
    otherId = await fixture.addCustomer('Tara Hotel');
    await fixture.addSale(otherId, TODAY, 5000);
  });

  test('asks about the waiver', async () => {
    const { questions } = await previewChequeEdit({ customerId: otherId });
    expect(questions).toMatchObject([{ topic: 'adjustment', entry: { id: waiverId } }]);
  });

  test('still lists the question once it is answered', async () => {
    const { questions } = await previewChequeEdit({ customerId: otherId }, { [waiverId]: 'void' });
    expect(questions).toHaveLength(1);
  });

  test.each([
    ['keep', 4000_00],
    ['void', 4050_00],
  ] as const)('with the answer "%s" previews both balances', async (decision, expectedBalance) => {
    const { accounts } = await previewChequeEdit({ customerId: otherId }, { [waiverId]: decision });
    expect(accounts).toMatchObject([
      { name: 'Neela Fish Stall', previousBalance: 0, balance: 1000_00 },
      { name: 'Tara Hotel', previousBalance: 5000_00, balance: expectedBalance },
    ]);
  });
});

describe('the preview of a bounce', () => {
  const previewBounce = () =>
    previewCorrection(fixture.books, (tx) => bounceCheque(tx, { paymentId: chequeId, date: TODAY, charge: 100_00 }));

  test('lists every entry that it adds', async () => {
    const added = (await previewBounce()).records.filter(({ action }) => action === 'create');
    expect(added.map(({ entry }) => [entry?.kind, entry?.amount])).toEqual([
      ['bounce', 950_00],
      ['reversal', 50_00],
      ['charge', 100_00],
    ]);
  });

  test('lists the bill that reopens', async () => {
    const [{ debitChanges }] = (await previewBounce()).accounts;
    expect(debitChanges).toMatchObject([{ debit: { id: saleId }, previousOpenAmount: 0, openAmount: 1000_00 }]);
  });
});

test('an answer that the books refuse can still be changed', async () => {
  const billId = await fixture.addSale(customerId, TODAY, 5000);
  const returnId = await fixture.addReturn(billId, TODAY, 600);
  const request = { ...buildSale(customerId, TODAY, 500), reason };
  const preview = await previewCorrection(fixture.books, (tx, decisions) =>
    editSale(tx, billId, { ...request, decisions }),
  );
  expect(preview).toMatchObject({ questions: [{ entry: { id: returnId } }], violation: { code: 'exceedsSaleTotal' } });
});

test('a preview is refused as its command would be', async () => {
  await fixture.closeDate(TODAY);
  const preview = previewCorrection(fixture.books, (tx) => voidEntry(tx, { entryId: chequeId, reason }));
  await expectViolation(preview, 'dayClosed');
});

describe('an edit that changes nothing', () => {
  test.each([
    ['a bill', 'sale', () => fixture.editSale(saleId, 1000)],
    ['a payment', 'payment', () => fixture.editPayment(chequeId, 950)],
    ['the bills that a payment pays', 'payment', () => fixture.editPayment(chequeId, 950, { choices: [] })],
  ] as const)('of %s is not logged', async (_description, entity, runEdit) => {
    await runEdit();
    const edits = await fixture.driver.query(`SELECT * FROM audit WHERE entity = ? AND action = 'edit'`, [entity]);
    expect(edits).toEqual([]);
  });
});

test('choosing another bill for a payment is logged with both bills', async () => {
  const debitId = await fixture.addSale(customerId, TODAY, 2000);
  const { records } = await previewChequeEdit({ choices: [{ debitId, amount: 950_00 }] });
  expect(records).toMatchObject([
    {
      before: { paidBills: [{ number: '1', amount: 950_00 }] },
      after: { paidBills: [{ number: '2', amount: 950_00 }] },
    },
  ]);
});
