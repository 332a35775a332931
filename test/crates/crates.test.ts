import { presentChequeAgain } from '../../src/books/bank/cheque-commands';
import { saveBusiness } from '../../src/books/business/business';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { type CrateMoveRequest, recordCrateMove, voidCrateMove } from '../../src/books/crates/crate-commands';
import { getCratePage, listCrateHolders } from '../../src/books/crates/crate-queries';
import { getCustomer } from '../../src/books/customers/customer-store';
import { mergeCustomers } from '../../src/books/customers/merge-customers';
import { previewCorrection } from '../../src/books/previews/preview-correction';
import type { WaitingBill } from '../../src/books/sales/waiting-bills';
import {
  dropWaitingBill,
  recordWaitingBill,
  restoreWaitingBills,
  setWaitingRates,
} from '../../src/books/sales/waiting-commands';
import { NO_CRATES } from '../../src/domain/crates';
import { buildStatement } from '../../src/reports/documents/statement';
import { type AccountFixture, createAccountFixture, REASON } from '../books/account-fixture';
import { readFigures } from '../reports/read-report';
import { readMessage } from '../sending/read-message';
import { buildUnpricedLine, TODAY } from '../support/test-books';
import { t } from '../support/translator';

let fixture: AccountFixture;

beforeEach(async () => {
  fixture = await createAccountFixture({ business: { tracksCrates: true } });
});

afterEach(() => fixture.expectConsistentBooks());

function lendCrates(cratesOut: number) {
  return fixture.addSale(fixture.customerId, TODAY, 500, { crates: { cratesOut, cratesBack: null } });
}

function recordMove(request: Partial<CrateMoveRequest>) {
  return fixture.books.write(recordCrateMove, {
    ...NO_CRATES,
    customerId: fixture.customerId,
    kind: 'exchange',
    date: TODAY,
    ...request,
  });
}

async function getCrateCount(customerId = fixture.customerId) {
  return (await fixture.books.read(getCustomer, customerId)).crateCount;
}

describe('out 3, out 4 and back 5', () => {
  let secondSaleId: number;

  beforeEach(async () => {
    await lendCrates(3);
    secondSaleId = await lendCrates(4);
    await fixture.addPayment(fixture.customerId, TODAY, 100, { crates: { cratesOut: null, cratesBack: 5 } });
  });

  test('is 2', async () => {
    expect(await getCrateCount()).toBe(2);
  });

  test('is −2 once the second bill is voided', async () => {
    await fixture.voidEntry(secondSaleId);
    expect(await fixture.books.read(listCrateHolders)).toMatchObject([{ crateCount: -2 }]);
  });

  test('is previewed as −2 before that void', async () => {
    const preview = await previewCorrection(fixture.books, (tx) =>
      voidEntry(tx, { entryId: secondSaleId, reason: REASON }),
    );
    expect(preview.accounts).toMatchObject([{ previousCrateCount: 2, crateCount: -2 }]);
  });

  test('moves with a bill', async () => {
    const customerId = await fixture.addCustomer('Usha');
    await fixture.editSale(secondSaleId, 500, { customerId });
    expect([await getCrateCount(), await getCrateCount(customerId)]).toEqual([-2, 4]);
  });

  test('is on the slip', async () => {
    expect(await readMessage(fixture.books, { kind: 'slip', entryId: secondSaleId })).toContain(
      'Crates taken: 4\nOur crates with you: 2',
    );
  });

  test('is on the reminder', async () => {
    expect(await readMessage(fixture.books, { kind: 'reminder', customerId: fixture.customerId })).toContain(
      'Our crates with you: 2',
    );
  });

  test('is on the statement', async () => {
    expect(readFigures(await fixture.books.read(buildStatement, t, fixture.customerId))).toMatchObject({
      'Our crates with you today': 2,
    });
  });

  test('is on no slip once crates are switched off', async () => {
    await fixture.books.write(saveBusiness, { tracksCrates: false });
    expect(await readMessage(fixture.books, { kind: 'slip', entryId: secondSaleId })).not.toMatch(/crates/i);
  });
});

test('an opening count changes no balance', async () => {
  await recordMove({ kind: 'opening', cratesOut: 7 });
  expect([await getCrateCount(), await fixture.getBalance(fixture.customerId)]).toEqual([7, 0]);
});

test('crates come back on a closed day', async () => {
  await fixture.closeDate(TODAY);
  await recordMove({ cratesBack: 1 });
  expect(await getCrateCount()).toBe(-1);
});

test('a move without a count is refused', async () => {
  await expect(recordMove({ cratesOut: 0 })).rejects.toMatchObject({ violation: { code: 'crateCountRequired' } });
});

describe('lost crates with a charge', () => {
  let moveId: number;

  beforeEach(async () => {
    await lendCrates(3);
    moveId = await recordMove({ kind: 'loss', cratesBack: 2, chargeAmount: 400_00 });
  });

  test('come off the count and add to the balance', async () => {
    expect([await getCrateCount(), await fixture.getBalance(fixture.customerId)]).toEqual([1, 900]);
  });

  test('are voided together', async () => {
    await fixture.books.write(voidCrateMove, moveId, { reason: REASON });
    expect([await getCrateCount(), await fixture.getBalance(fixture.customerId)]).toEqual([3, 500]);
  });
});

test('crates that came back with a cheque count once, through its bounce and second presentation', async () => {
  await lendCrates(3);
  const paymentId = await fixture.addCheque(fixture.customerId, TODAY, 500, {
    crates: { cratesOut: null, cratesBack: 2 },
  });
  await fixture.bounceCheque(paymentId, TODAY);
  await fixture.books.write(presentChequeAgain, { paymentId, date: TODAY });
  expect(await getCrateCount()).toBe(1);
});

test('a merge adds the two counts', async () => {
  const mergedId = await fixture.addCustomer('Neela 2');
  await lendCrates(3);
  await recordMove({ customerId: mergedId, cratesOut: 4 });
  await fixture.books.write(mergeCustomers, { keptId: fixture.customerId, mergedId, reason: REASON });
  expect(await getCrateCount()).toBe(7);
});

describe('crates on a waiting bill', () => {
  let bill: WaitingBill;

  beforeEach(async () => {
    const request = {
      customerId: fixture.customerId,
      date: TODAY,
      lines: [buildUnpricedLine('Seer', 20)],
      crates: { cratesOut: 2, cratesBack: null },
    };
    ({ bill } = await fixture.books.write(recordWaitingBill, request, null));
  });

  function priceBill() {
    return fixture.books.write(setWaitingRates, [{ billId: bill.id, lineIndex: 0, rate: 800_00 }]);
  }

  test('count at once', async () => {
    expect(await getCrateCount()).toBe(2);
  });

  test('pass to its sale', async () => {
    await priceBill();
    expect((await fixture.books.read(getCratePage, fixture.customerId)).rows).toMatchObject([
      { kind: 'sale', cratesOut: 2 },
    ]);
  });

  test('still count after the pricing is undone', async () => {
    await priceBill();
    await fixture.books.write(restoreWaitingBills, [bill], { reason: REASON });
    expect(await getCrateCount()).toBe(2);
  });

  test('go when it is dropped', async () => {
    await fixture.books.write(dropWaitingBill, bill.id, { reason: REASON });
    expect(await getCrateCount()).toBe(0);
  });
});
