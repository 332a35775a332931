import { recordReturn } from '../../src/books/adjustments/record-return';
import { listAuditHistory } from '../../src/books/audit/audit-records';
import { listHiddenItems, renameItem, setItemHidden } from '../../src/books/items/item-store';
import { listSalesByItem } from '../../src/books/reporting/sales-totals';
import { listSaleLines } from '../../src/books/sales/sale-lines';
import { getCurrency } from '../../src/domain/currency';
import { normalizeName } from '../../src/domain/names';
import { COMMON_FISH, encodePreset, getLabelKey } from '../../src/domain/presets';
import { describeAuditChanges, getAuditActionLabel } from '../../src/screens/audit/audit-wording';
import { formatLabel } from '../../src/text/presets';
import { type AccountFixture, createAccountFixture } from '../books/account-fixture';
import { expectViolation } from '../support/expect-violation';
import { TODAY } from '../support/test-books';
import { t } from '../support/translator';

const [PRAWN_ID, MISSPELLED_ID, CRATE_ID] = [1, 2, 3];

let fixture: AccountFixture;
let saleId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  saleId = await fixture.addSale(fixture.customerId, TODAY, 0, {
    lines: [
      { item: encodePreset('prawn'), unit: 'kg', quantityThousandths: 2000, rate: 400_00 },
      { item: 'Prwn', unit: 'kg', quantityThousandths: 1000, rate: 430_00 },
      { item: 'Chemmeen', unit: 'crate', quantityThousandths: 1000, rate: 9000_00 },
    ],
  });
});

afterEach(() => fixture.expectConsistentBooks());

async function listSales() {
  const items = await fixture.books.read(listSalesByItem, { from: TODAY, to: TODAY });
  return items.map(({ item, unit, amount }) => `${formatLabel(t, item)} ${unit} ${amount / 100}`);
}

const listHiddenIds = async () => (await fixture.books.read(listHiddenItems)).map(({ id }) => id);

test('a renamed fish has its new name on earlier bills', async () => {
  await fixture.books.write(renameItem, MISSPELLED_ID, 'Tiger prawn');
  expect((await fixture.books.read(listSaleLines, saleId))[1].item).toBe('Tiger prawn');
});

test('renaming a fish to another of its unit merges them, even on a closed day', async () => {
  await fixture.closeDate(TODAY);
  await fixture.books.write(renameItem, MISSPELLED_ID, ' PRAWN');
  expect(await listSales()).toEqual(['Chemmeen crate 9000', 'Prawn kg 1230']);
});

test('fish of different units stay apart under one name', async () => {
  await fixture.books.write(renameItem, CRATE_ID, 'Prawn');
  expect(await listSales()).toEqual(['Prawn crate 9000', 'Prawn kg 800', 'Prwn kg 430']);
});

test('a return follows its merged fish', async () => {
  const returnId = await fixture.books.write(recordReturn, {
    saleId,
    date: TODAY,
    lineIndex: 1,
    quantityThousandths: 500,
  });
  await fixture.books.write(renameItem, MISSPELLED_ID, 'Prawn');
  expect(await fixture.getEntry(returnId)).toMatchObject({ returnedItemId: PRAWN_ID, amount: -215_00 });
});

test('a blank name is rejected', async () => {
  await expectViolation(fixture.books.write(renameItem, PRAWN_ID, ' '), 'required', 'name');
});

test('a merge is audited with both names', async () => {
  await fixture.books.write(renameItem, MISSPELLED_ID, 'Prawn');
  const [record] = await fixture.books.read(listAuditHistory, 'item', PRAWN_ID);
  expect([getAuditActionLabel(t, record), ...describeAuditChanges(t, record, getCurrency('INR'))]).toEqual([
    'Merged',
    'Name: was Prwn, now Prawn',
  ]);
});

test('a hidden fish stays in the reports', async () => {
  await fixture.books.write(setItemHidden, CRATE_ID, true);
  expect([await listHiddenIds(), (await listSales())[0]]).toEqual([[CRATE_ID], 'Chemmeen crate 9000']);
});

test('a hidden fish that takes in a visible one is visible', async () => {
  await fixture.books.write(setItemHidden, PRAWN_ID, true);
  await fixture.books.write(renameItem, MISSPELLED_ID, 'Prawn');
  expect(await listHiddenIds()).toEqual([]);
});

test('each common fish is the same item as its typed English name', () => {
  expect(COMMON_FISH.map((preset) => normalizeName(formatLabel(t, preset)))).toEqual(COMMON_FISH.map(getLabelKey));
});
