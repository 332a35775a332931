import { utils } from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';
import { saveLogo } from '../../src/books/business/logo';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { recordCashSale } from '../../src/books/sales/counter-sale';
import { buildAccountsWorkbook } from '../../src/reports/documents/accounts-workbook';
import { createTestBooks, TODAY } from '../support/test-books';
import { exportWorkbook, parseWorkbook, readSheetRows } from './read-report';
import { addEveryEntryKind, APRIL, LOGO, MIXED_LINES } from './report-books';

const HEADER = ['Date', 'Voucher type', 'Number', 'Party', 'Debit', 'Credit', 'Method', 'Narration'];

let fixture;
beforeEach(async () => {
  fixture = await createTestBooks();
});

const exportBytes = async () => (await exportWorkbook(fixture.books, buildAccountsWorkbook, APRIL)).bytes;
const exportSheet = async () => parseWorkbook(await exportBytes()).Sheets.Vouchers;
const exportRows = async () => readSheetRows(await exportSheet(), HEADER.length);

test('the sheet holds a header and one row for each entry', async () => {
  await addEveryEntryKind(fixture, TODAY);
  const party = 'Tara Sea Foods';
  expect(await exportRows()).toEqual([
    HEADER,
    [TODAY, 'Journal', null, party, 1000, null, null, 'Opening balance'],
    [TODAY, 'Sales', '1', party, 5000, null, null, 'Bill 1'],
    [TODAY, 'Credit Note', null, party, null, 600, null, 'Return on bill 1'],
    [TODAY, 'Credit Note', null, party, null, 400, null, 'Dispute adjustment on bill 1'],
    [TODAY, 'Receipt', '1', party, null, 4950, 'Cheque', 'Cheque 004417'],
    [TODAY, 'Journal', null, party, null, 50, null, 'Waiver on receipt 1'],
    [TODAY, 'Payment', null, party, 4950, null, 'Cheque', 'Cheque 004417 bounced'],
    [TODAY, 'Journal', null, party, 50, null, null, 'Waiver reversed'],
    [TODAY, 'Debit Note', null, party, 200, null, null, 'Charge'],
    [TODAY, 'Journal', null, party, null, 700, null, 'Write-off'],
    [TODAY, 'Receipt', '2', party, null, 5500, 'Transfer', 'Transfer · UTR55'],
    [TODAY, 'Journal', null, party, 700, null, null, 'Write-off recovered on receipt 2'],
    [TODAY, 'Payment', null, party, 100, null, 'Cash', 'Refund'],
  ]);
});

test('a void entry has no row', async () => {
  const entryId = await fixture.addSale(await fixture.addCustomer(), TODAY, 500);
  await fixture.books.write(voidEntry, { entryId, reason: 'Typed twice' });
  expect(await exportRows()).toEqual([HEADER]);
});

test('a cash sale is a sales voucher and a receipt', async () => {
  await fixture.books.write(recordCashSale, { date: TODAY, lines: MIXED_LINES }, 'cash');
  expect((await exportRows()).slice(1)).toEqual([
    [TODAY, 'Sales', '1', 'Cash sale', 6415, null, null, 'Bill 1'],
    [TODAY, 'Receipt', '1', 'Cash sale', null, 6415, 'Cash', 'Cash'],
  ]);
});

test('saved as CSV, a row has an ISO date and an ungrouped amount', async () => {
  await fixture.addSale(await fixture.addCustomer('Ravi'), TODAY, 123_456.5, { note: 'Wedding order' });
  const [, line] = utils.sheet_to_csv(await exportSheet()).split('\n');
  expect(line).toBe('2026-04-10,Sales,1,Ravi,123456.50,,,Bill 1 · Wedding order');
});

test('it is the only sheet without the logo', async () => {
  await fixture.books.write(saveLogo, LOGO);
  const bytes = await exportBytes();
  const files = unzipSync(bytes);
  const hasDrawing = (index) => strFromU8(files[`xl/worksheets/sheet${index + 1}.xml`]).includes('<drawing');
  expect(parseWorkbook(bytes).SheetNames.filter((_, index) => !hasDrawing(index))).toEqual(['Vouchers']);
});
