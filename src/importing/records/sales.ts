import { type IsoDate, requireOnOrAfter } from '../../domain/date';
import { normalizeName } from '../../domain/names';
import { parseNote, parseOptionalText } from '../../domain/strings';
import { isPercentage } from '../cells/numbers';
import type { SheetRow } from '../sheet';
import { createDateReader, createIdentifierReader, createNoteReader } from '../table/columns';
import { getHeader, listColumns } from '../table/layout';
import { CellError } from '../table/row-error';
import { listDistinctCells } from '../table/table';
import { type BillContext, calculateBill } from './calculate-bill';
import type { ResolveDoubt } from './doubts';
import { mapRows } from './parse-groups';
import { getCompactLabelKey, type Party } from './party';
import type { RowGroup, SaleRecord } from './record';
import { createSaleRowParser } from './sale-rows';
import type { Source } from './source';

/** What the first row of a bill or payment says about all of its rows. */
export interface EntryHeading {
  rows: RowGroup;
  date: IsoDate;
  party: Party;
}

export function createSaleParser(
  source: Source,
): (heading: EntryHeading, lineRows: SheetRow[], resolveDoubt: ResolveDoubt) => SaleRecord {
  const parseSaleRow = createSaleRowParser(source);
  const readBillNumber = createIdentifierReader(source, 'billNumber');
  const readDueDate = createDateReader(source, 'dueDate');
  const readNote = createNoteReader(source);
  const context: BillContext = {
    currency: source.currency,
    hasBillTotalHeader: /bill|invoice|grand/i.test(getHeader(source, 'total')),
    hasPercentages: listColumns(source, 'discount', 'charge').some((index) =>
      listDistinctCells(source, index).some((cell) => isPercentage(source.headers[index] ?? '', cell)),
    ),
  };

  return ({ rows, date, party }, lineRows, resolveDoubt) => {
    const billNumber = parseOptionalText(readBillNumber(rows[0]), 'billNumber');
    let dueDate: IsoDate | null = null;
    let note: string | null = null;
    const saleRows = mapRows(lineRows, (row) => {
      dueDate ??= readDueDate(row);
      note ??= parseNote(readNote(row));
      if (dueDate !== null) requireOnOrAfter(dueDate, date, 'dueDate');
      return parseSaleRow(row, resolveDoubt);
    });

    if (saleRows.every(({ line, charges }) => !line && charges.length === 0))
      throw new CellError('discountWithoutBill', 'item');

    const { bill: statedBill, ambiguity } = calculateBill(saleRows, context);
    const answer =
      ambiguity &&
      resolveDoubt({ code: ambiguity.code, total: statedBill.total, alternativeTotal: ambiguity.alternative.total });
    const bill = ambiguity && answer === 'alternative' ? ambiguity.alternative : statedBill;
    const identity =
      billNumber === null ? getCompactLabelKey(statedBill.lines[0]?.item ?? '') : normalizeName(billNumber);
    const fingerprint = [party.key, statedBill.total, identity].join('|');
    return { kind: 'sale', rows, date, amount: bill.total, fingerprint, party, billNumber, bill, dueDate, note };
  };
}
