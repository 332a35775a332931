import { RuleError, type Violation } from '../../domain/violation';
import type { Field } from '../headers/headers';
import type { SheetRow } from '../sheet';

export type CellProblem =
  | 'empty'
  | 'errorValue'
  | 'notNumber'
  | 'otherCurrency'
  | 'notDate'
  | 'notPhone'
  | 'unknownPhone'
  | 'lostDigits'
  | 'unknownKeyword'
  | 'otherVoucherType'
  | 'partsMismatch'
  | 'otherMeasure'
  | 'unknownSide'
  | 'extraCells'
  | 'cashParty'
  | 'discountWithoutBill';

export class CellError extends Error {
  override readonly name = 'CellError';
  readonly problem: CellProblem;
  readonly field: Field | null;
  /** Defaults to the first column of `field`. */
  readonly columnIndex: number | undefined;

  constructor(problem: CellProblem, field: Field | null, columnIndex?: number) {
    super(`${problem} (field: ${field})`);
    this.problem = problem;
    this.field = field;
    this.columnIndex = columnIndex;
  }
}

export interface RowError {
  /** The row at fault. */
  row: SheetRow;
  /** Every row that is skipped because of it: all the lines of a bill. */
  rows: SheetRow[];
  field: Field | null;
  columnIndex?: number | undefined;
  cause: CellProblem | Violation;
}

/** The form parsers' field names that differ from the importer's. */
const PARSER_FIELDS: Record<string, Field> = {
  name: 'customer',
  notes: 'note',
  transferReference: 'reference',
  lines: 'amount',
};

/** Converts an error from a cell reader or a form parser. Any other error is a bug, and is rethrown. */
export function convertToRowError(error: unknown, row: SheetRow, rows = [row]): RowError {
  if (error instanceof CellError)
    return { row, rows, field: error.field, columnIndex: error.columnIndex, cause: error.problem };
  if (!(error instanceof RuleError)) throw error;
  if (error.violation.code === 'dayClosed') return { row, rows, field: 'date', cause: error.violation };
  const field = error.field === undefined ? null : (PARSER_FIELDS[error.field] ?? (error.field as Field));
  return { row, rows, field, cause: error.violation.code === 'required' ? 'empty' : error.violation };
}

export function requireValue<Value>(value: Value | null, field: Field): Value {
  if (value === null) throw new CellError('empty', field);
  return value;
}
