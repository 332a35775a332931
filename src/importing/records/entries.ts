// Reads a sales or payments sheet. Either can hold bills, payments and the balances that its customers start with.

import { type Money, requireNonNegativeAmount } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { memoize } from '../../lib/memoize';
import { processInBatches, type ProgressListener, scaleProgress } from '../../lib/progress';
import { isCashParty, isPaymentDescription, parseLineLabel } from '../cells/keywords';
import { hasConcept, parseHeader, parsePhrase } from '../cells/words';
import { PAID_FIELDS } from '../headers/headers';
import { type Cell, isFilled, type SheetRow } from '../sheet';
import {
  type ColumnReader,
  createDateReader,
  createMoneyReader,
  createNoteReader,
  createNumberReader,
  createTextReader,
  listMoneyReaders,
  selectColumn,
} from '../table/columns';
import { createCellGetter, getCell, hasBillColumns, hasColumn, listColumns } from '../table/layout';
import { createVoucherTypeReader } from '../table/row-checks';
import { CellError } from '../table/row-error';
import { createBillPaymentReader, getCashMethod } from './bill-payments';
import { assumeLikeliest, type EntryKind, type ResolveDoubt } from './doubts';
import { createBillRowTest, createLenientReader, groupBillRows } from './group-bills';
import { convertGroupError, type GroupParser, mapRows, parseGroups, type SheetRecords } from './parse-groups';
import { createPartyReader } from './party';
import { createPaidPartsReader, createPaymentBuilder, createRepeatedPaymentFilter, type PaidPart } from './payments';
import { getBalanceEffect, type PaymentRecord, type RowGroup, type SaleRecord } from './record';
import { type BalanceRow, followBalances } from './running-balances';
import { createLineLabelReader } from './sale-rows';
import { createSaleParser, type EntryHeading } from './sales';
import { applyDefault, createEntryDateReader, type Source } from './source';

function askKind(resolveDoubt: ResolveDoubt, text: Cell, kinds: EntryKind[]): EntryKind {
  return resolveDoubt({ code: 'entryKind', text: String(text), kinds }) as EntryKind;
}

/** Returns a function that tells what a row's amount is, where the sheet has one column for bills and payments. */
function createEntryKindReader(source: Source): (row: SheetRow, resolveDoubt: ResolveDoubt) => EntryKind {
  const amountField = hasColumn(source, 'amount') ? 'amount' : 'total';
  const readNumber = createNumberReader(source, amountField);
  const readAmount = createMoneyReader(source, amountField, 'debit');
  const readRate = createLenientReader(createNumberReader(source, 'rate'));
  const readVoucherText = createTextReader(source, 'voucherType');
  const getVoucherType = createVoucherTypeReader(source);
  const detailIndexes = hasColumn(source, ...PAID_FIELDS, 'side') ? [] : listColumns(source, 'item', 'note');
  // A remark can mention a discount or a payment on a bill, but an item or a description names the row itself.
  const hintReaders = detailIndexes.map((index) => {
    const isRemark = hasConcept(parseHeader(source.headers[index] ?? ''), 'note');
    const isHint = memoize((cell: Cell) =>
      isRemark ? isPaymentDescription(parsePhrase(cell)) : parseLineLabel(cell) !== null,
    );
    return ({ cells }: SheetRow): Cell | undefined => (isHint(cells[index] ?? '') ? cells[index] : undefined);
  });
  const allKinds: EntryKind[] = ['bill', 'paidBill', 'payment'];

  return (row, resolveDoubt) => {
    const voucherType = getVoucherType(row);
    const isPriced = (readRate(row)?.scaled ?? 0) > 0;
    if (voucherType === 'receipt')
      return isPriced ? askKind(resolveDoubt, readVoucherText(row) ?? '', allKinds) : 'payment';
    if (voucherType !== null) return voucherType === 'cashSale' ? 'paidBill' : 'bill';
    if ((readNumber(row)?.scaled ?? 0) < 0)
      return askKind(resolveDoubt, getCell(source, row, amountField), ['payment']);
    if ((readAmount(row) ?? 0) < 0) return 'payment';
    if (isPriced) return 'bill';
    const hint = readVoucherText(row) ?? hintReaders.map((read) => read(row)).find(Boolean);
    return hint === undefined ? 'bill' : askKind(resolveDoubt, hint, allKinds);
  };
}

/** Returns a parser of the bill and the payments in a group of rows. */
function createEntryParser(
  source: Source,
): (rows: RowGroup, resolveDoubt: ResolveDoubt) => (SaleRecord | PaymentRecord)[] {
  const readDate = createEntryDateReader(source);
  const readPaymentDate = createDateReader(source, 'paymentDate');
  const readParty = createPartyReader(source);
  const readNote = createNoteReader(source);
  const getVoucherType = createVoucherTypeReader(source);
  const readEntryKind = createEntryKindReader(source);
  const isBillRow = createBillRowTest(source);
  const parseSale = createSaleParser(source);
  const readLineLabel = createLineLabelReader(source);
  const isPaymentLine = (row: SheetRow): boolean => readLineLabel(row) === 'payment';
  const getDateCell = createCellGetter(source, 'date');
  const readBillPayments = createBillPaymentReader(source);
  const readPaidParts = createPaidPartsReader(source);
  const buildPayment = createPaymentBuilder(source);
  const removeRepeatedPayments = createRepeatedPaymentFilter(source);
  const amountReaders = [createMoneyReader(source, 'total', 'debit'), createMoneyReader(source, 'amount', 'debit')];
  const discountReaders = listMoneyReaders(source, 'discount', 'debit').map(createLenientReader);
  const isCashName = memoize(isCashParty);
  const hasBills = hasBillColumns(source);
  const hasPaidColumn = hasColumn(source, ...PAID_FIELDS);
  // A sheet of balances lists customers who neither bought nor paid that day.
  const allowsIdleRows = hasColumn(source, 'oldBalance', 'balance') || (hasBills && source.sheetType === 'payments');

  function createMissingAmountError(): CellError {
    const fields = ['amount', 'total', 'quantity', 'paid', 'cashAmount'] as const;
    return new CellError('empty', fields.find((field) => hasColumn(source, field)) ?? 'paid');
  }

  /** A further line need not repeat the date, but one that it has must be valid. */
  function requireValidOwnDate(row: SheetRow): void {
    if (isFilled(getDateCell(row))) readDate(row);
  }

  function readAmountAsPaid(row: SheetRow): PaidPart {
    return { row, amount: Math.abs(amountReaders.map((read) => read(row)).find(Boolean) ?? 0), method: null };
  }

  function parsePayments(heading: EntryHeading, resolveDoubt: ResolveDoubt): PaymentRecord[] {
    const row = heading.rows[0];
    const parts = heading.rows.length === 1 ? readPaidParts(row) : heading.rows.flatMap(readPaidParts);
    if (parts.length === 0 && readAmountAsPaid(row).amount > 0) parts.push(readAmountAsPaid(row));

    const discount = sumBy(discountReaders, (read) => Math.abs(read(row) ?? 0));
    if (parts.length === 0 && discount > 0) throw new CellError('discountWithoutBill', 'discount');
    if (parts.length === 0 && !allowsIdleRows) throw createMissingAmountError();
    if (discount > 0) resolveDoubt({ code: 'paymentDiscount', amount: discount });
    const note = hasBills ? readNote(row) : null;
    if (note !== null && hasConcept(parsePhrase(note), 'discount', 'less', 'otherEntry', 'species')) {
      resolveDoubt({ code: 'entryKind', text: note, kinds: ['payment'] });
    }
    return removeRepeatedPayments(parts.map((part) => buildPayment(heading, part, resolveDoubt)));
  }

  return (rows, resolveDoubt) => {
    const row = rows[0];
    const voucherType = getVoucherType(row) ?? 'receipt';
    if (voucherType === 'expense' || voucherType === 'other' || (voucherType !== 'receipt' && !hasBills)) {
      throw new CellError('otherVoucherType', 'voucherType');
    }
    const lineRows = hasPaidColumn || allowsIdleRows ? rows.filter(isBillRow) : rows;
    if (voucherType !== 'receipt' && lineRows.length === 0) throw createMissingAmountError();
    const kind = hasBills && lineRows.length > 0 ? readEntryKind(row, resolveDoubt) : 'payment';
    const date = (kind === 'payment' ? readPaymentDate(row) : null) ?? readDate(row);
    const heading = { rows, date, party: readParty(row) };
    const isCash = isCashName(heading.party.name);
    if (kind === 'payment' && isCash) throw new CellError('cashParty', 'customer');
    if (kind === 'payment') return parsePayments(heading, resolveDoubt);

    if (rows.length > 1) mapRows(rows, requireValidOwnDate);
    const paymentRows = lineRows.some(isPaymentLine)
      ? lineRows.filter((line) => line !== row && isPaymentLine(line))
      : [];
    const sale = parseSale(
      heading,
      paymentRows.length > 0 ? lineRows.filter((line) => !paymentRows.includes(line)) : lineRows,
      resolveDoubt,
    );
    const parts =
      paymentRows.length > 0
        ? mapRows(paymentRows, readAmountAsPaid)
        : readBillPayments(sale, isCash || kind === 'paidBill', resolveDoubt);
    if (isCash) return [{ ...sale, cashMethod: getCashMethod(source, sale, parts) }];
    if (parts.length === 0) return [sale];
    return [sale, ...parts.map((part) => buildPayment(heading, part, resolveDoubt, sale))];
  };
}

/** Returns a reader of the balance that a row says its customer had before it. */
function createEarlierBalanceReader(source: Source): ColumnReader<Money> {
  const readPaidParts = createPaidPartsReader(source);
  const readOldBalance = createMoneyReader(source, 'oldBalance', 'debit');
  const readBalance = createMoneyReader(source, 'balance', 'debit');
  const amountReaders = (['amount', 'total', 'pending'] as const).map((field) =>
    createMoneyReader(source, field, 'debit'),
  );
  return (row) => {
    if (!source.openingRowNumbers.has(row.rowNumber)) return readOldBalance(row);
    const [advance] = readPaidParts(row);
    const before = advance
      ? -advance.amount
      : [readOldBalance, ...amountReaders].map((read) => read(row)).find(Boolean);
    // Its running balance is then its only figure, and must be readable.
    if (before === undefined) readBalance(row);
    return before ?? null;
  };
}

/** Returns a reader of what a group of rows states about its customer's balance, and does to it. */
function createBalanceRowReader(source: Source, parseEntries: GroupParser): (rows: RowGroup) => BalanceRow[] {
  const readParty = createLenientReader(createPartyReader(source));
  const readDate = createLenientReader(createEntryDateReader(source));
  const isCashName = memoize(isCashParty);
  const readEarlierBalance = createLenientReader(createEarlierBalanceReader(source));
  const readBalance = createLenientReader(createMoneyReader(source, 'balance', 'debit'));
  const readCellAsBalance = createLenientReader(
    createMoneyReader(selectColumn(source, 'oldBalance', 0), 'oldBalance', 'debit'),
  );

  /** A column of balances gives the same figure. */
  function readHeadingBalance({ rowNumber }: SheetRow): Money | null {
    const cell = hasColumn(source, 'oldBalance', 'balance') ? undefined : source.headingBalances.get(rowNumber);
    return cell === undefined ? null : readCellAsBalance({ rowNumber, cells: [cell] });
  }

  function getMovement(rows: RowGroup): Money | null {
    try {
      return sumBy(parseEntries(rows, assumeLikeliest), getBalanceEffect);
    } catch (error) {
      convertGroupError(error, rows);
      return null;
    }
  }

  return (rows) => {
    const row = rows[0];
    const party = readParty(row);
    if (!party || isCashName(party.name)) return [];
    const after =
      rows
        .map(readBalance)
        .filter((balance) => balance !== null)
        .at(-1) ?? null;
    const common = { row, partyKey: party.key, date: readDate(row), after };
    const before = readEarlierBalance(row);
    if (source.openingRowNumbers.has(row.rowNumber)) return [{ ...common, before, movement: 0 }];
    const entry = { ...common, before, movement: getMovement(rows) };
    const headingBalance = readHeadingBalance(row);
    return headingBalance === null ? [entry] : [{ ...common, date: null, before: headingBalance, movement: 0 }, entry];
  };
}

export interface EntryRecords extends SheetRecords {
  /** By party key, the balance at which the sheet says that each customer ends. */
  statedBalances: Map<string, Money>;
}

export async function parseEntrySheet(source: Source, onProgress?: ProgressListener): Promise<EntryRecords> {
  const groups = await groupBillRows(source, scaleProgress(onProgress, 0, 0.2));
  const parseEntries = createEntryParser(source);
  const onParseProgress = scaleProgress(onProgress, 0.4, 1);
  // Read as payments, a sheet gives up its bills, and its balances then mean nothing.
  const omitsBills = source.sheetType === 'payments' && hasBillColumns(source);
  const hasOpenings = source.openingRowNumbers.size + source.headingBalances.size > 0;
  if (!omitsBills && !hasOpenings && !hasColumn(source, 'oldBalance', 'balance')) {
    return { ...(await parseGroups(source, groups, parseEntries, onParseProgress)), statedBalances: new Map() };
  }

  const balanceRows: BalanceRow[] = [];
  if (!omitsBills) {
    const readBalanceRow = createBalanceRowReader(source, parseEntries);
    const appendBatch = (batch: RowGroup[]): void => void balanceRows.push(...batch.flatMap(readBalanceRow));
    await processInBatches(groups, appendBatch, scaleProgress(onProgress, 0.2, 0.4));
  }
  const { openings, closings } = followBalances(source, balanceRows);
  const readParty = createPartyReader(source);
  const readEarlierBalance = createEarlierBalanceReader(source);

  const parseGroup: GroupParser = (rows, resolveDoubt) => {
    const entries = source.openingRowNumbers.has(rows[0].rowNumber) ? [] : parseEntries(rows, resolveDoubt);
    if (omitsBills) return entries.filter(({ kind }) => kind === 'payment');
    // It was read leniently above. This reports an unreadable one as the row's error.
    readEarlierBalance(rows[0]);
    const opening = openings.get(rows[0].rowNumber);
    if (!opening && entries.length > 0) return entries;

    // An opening balance row without a customer is an error too.
    const party = readParty(rows[0]);
    if (!opening) return [];
    const { amount } = opening;
    requireNonNegativeAmount(Math.abs(amount), 'balance');
    const date = opening.date ?? applyDefault(source, 'balanceDate');
    return [
      { kind: 'opening', rows, date, amount, fingerprint: `${party.key}|${amount}`, party, owingSince: date },
      ...entries,
    ];
  };
  const records = await parseGroups(source, groups, parseGroup, onParseProgress);
  return { ...records, statedBalances: closings };
}
