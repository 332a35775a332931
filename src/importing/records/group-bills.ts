import type { IsoDate } from '../../domain/date';
import { parseOptionalText } from '../../domain/strings';
import { processInBatches, type ProgressListener } from '../../lib/progress';
import type { Field } from '../headers/headers';
import { isFilled, type SheetRow } from '../sheet';
import { createIdentifierReader } from '../table/columns';
import { createRowValidator } from '../table/row-checks';
import { convertToRowError, type RowError } from '../table/row-error';
import { getCell } from '../table/table';
import { createPartyReader, type Party } from './party';
import type { RowGroup } from './record';
import { createEntryDateReader, type Source } from './source';

/** The rows of one bill. `date` or `party` is null if its cell could not be read, and `error` then says why. */
export interface BillRows {
  rows: RowGroup;
  billNumber: string | null;
  date: IsoDate | null;
  party: Party | null;
  error: RowError | null;
}

function createHeadingReader(source: Source): (row: SheetRow) => BillRows {
  const validateRow = createRowValidator(source);
  const readIdentifier = createIdentifierReader(source, 'billNumber');
  const readBillNumber = (row: SheetRow): string | null => parseOptionalText(readIdentifier(row), 'billNumber');
  const readDate = createEntryDateReader(source);
  const readParty = createPartyReader(source);

  function tryRead<Value>(bill: BillRows, readValue: (row: SheetRow) => Value): Value | null {
    try {
      return readValue(bill.rows[0]);
    } catch (error) {
      bill.error ??= convertToRowError(error, bill.rows[0]);
      return null;
    }
  }

  return (row) => {
    const bill: BillRows = { rows: [row], billNumber: null, date: null, party: null, error: null };
    tryRead(bill, validateRow);
    bill.date = tryRead(bill, readDate);
    bill.party = tryRead(bill, readParty);
    bill.billNumber = tryRead(bill, readBillNumber);
    return bill;
  };
}

/** An unreadable date or customer matches any, so that the bad line takes its whole bill with it. */
function isSameBill(first: BillRows, second: BillRows): boolean {
  const isSameDate = first.date === null || second.date === null || first.date === second.date;
  return isSameDate && (!first.party || !second.party || first.party.key === second.party.key);
}

/** Whether `line` is a further line of the numbered bill above it, whose heading is written only once. */
function isContinuation(source: Source, line: BillRows, previous: BillRows): boolean {
  const hasCell = (field: Field): boolean => isFilled(getCell(source, line.rows[0], field));
  if (line.error?.cause !== 'empty' || previous.billNumber === null) return false;
  if (line.billNumber !== null) return line.billNumber === previous.billNumber && isSameBill(previous, line);
  return !hasCell('date') && !hasCell('customer') && (hasCell('item') || hasCell('rate'));
}

/** Groups rows by customer, date and bill number, in order of first appearance. Rows without a number stay apart. */
export async function groupBillRows(source: Source, onProgress?: ProgressListener): Promise<BillRows[]> {
  const readHeading = createHeadingReader(source);
  const bills: BillRows[] = [];
  const billsByKey = new Map<string, BillRows>();
  const latestByNumber = new Map<string, BillRows>();
  let previous: BillRows | undefined;

  /** Returns the earlier bill that `line` belongs to, or else registers `line` as a new bill and returns it. */
  function resolveBill(line: BillRows): BillRows {
    // Each voucher type has its own series of numbers.
    if (line.billNumber === null || line.error?.cause === 'otherVoucherType') return line;
    const numberKey = line.billNumber.toLowerCase();
    const latest = latestByNumber.get(numberKey);
    if (latest && isSameBill(latest, line)) return latest;
    // Numbers are seldom reused, so the full key is built only for those that are.
    const getKey = ({ date, party }: BillRows): string => `${numberKey}|${date}|${party?.key}`;
    if (latest) billsByKey.set(getKey(latest), latest);
    const bill = (latest && billsByKey.get(getKey(line))) ?? line;
    latestByNumber.set(numberKey, bill);
    return bill;
  }

  function appendRow(row: SheetRow): void {
    const line = readHeading(row);
    if (previous && isContinuation(source, line, previous)) {
      previous.rows.push(row);
      return;
    }
    previous = resolveBill(line);
    previous.error ??= line.error;
    if (previous === line) bills.push(line);
    else previous.rows.push(row);
  }

  await processInBatches(source.dataRows, (rows) => rows.forEach(appendRow), onProgress);
  return bills;
}
