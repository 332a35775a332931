import type { RowCounter } from './limits';

// Record types from [MS-XLS] section 2.3.
const CELL_TYPES = {
  Number: 0x203,
  RK: 0x27e,
  MulRk: 0x0bd,
  BoolErr: 0x205,
  Label: 0x204,
  LabelSst: 0x0fd,
  RString: 0x0d6,
  Formula: 0x006,
};
const RECORD_TYPES = {
  ...CELL_TYPES,
  BOF: 0x809,
  EOF: 0x00a,
  FilePass: 0x02f,
  CodePage: 0x042,
  Date1904: 0x022,
  Format: 0x41e,
  XF: 0x0e0,
  BoundSheet8: 0x085,
  SST: 0x0fc,
  Continue: 0x03c,
  String: 0x207,
  MergeCells: 0x0e5,
};
const COUNTED_TYPES = new Set(Object.values(CELL_TYPES));
const KEPT_TYPES = new Set(Object.values(RECORD_TYPES));
/** DBCell, which SheetJS skips without parsing. */
const IGNORED_TYPE = 0x0d7;
const HEADER_BYTE_COUNT = 4;
const FORMULA_LENGTH_OFFSET = 20;

/** A cell record starts with its row and column indexes. MulRk holds several cells, and ends with its last column. */
function readLastCell(view: DataView, offset: number): { rowIndex: number; columnIndex: number } {
  const bodyOffset = offset + HEADER_BYTE_COUNT;
  const columnOffset = view.getUint16(offset, true) === CELL_TYPES.MulRk ? view.getUint16(offset + 2, true) - 2 : 2;
  return { rowIndex: view.getUint16(bodyOffset, true), columnIndex: view.getUint16(bodyOffset + columnOffset, true) };
}

/**
 * Disables, in place, every record of a workbook stream that cell values do not need, and empties each formula,
 * keeping its result. SheetJS loops without end on a damaged formula. It also counts the rows. Throws if the
 * stream ends inside a sheet.
 */
export function stripBiffRecords(stream: Uint8Array, countRow: RowCounter): void {
  const view = new DataView(stream.buffer, stream.byteOffset, stream.length);
  const isBof = (offset: number): boolean =>
    offset + HEADER_BYTE_COUNT <= stream.length && view.getUint16(offset, true) === RECORD_TYPES.BOF;
  if (!isBof(0)) throw new Error('The stream does not start with a BOF record');

  const cellCounts = new Map<number, number>();
  let depth = 0;
  let offset = 0;
  while (depth > 0 || isBof(offset)) {
    const type = view.getUint16(offset, true);
    const byteCount = view.getUint16(offset + 2, true);
    if (type === RECORD_TYPES.BOF) depth++;
    if (type === RECORD_TYPES.EOF) {
      depth--;
      for (const cellCount of cellCounts.values()) countRow(cellCount);
      cellCounts.clear();
    }
    if (COUNTED_TYPES.has(type)) {
      const { rowIndex, columnIndex } = readLastCell(view, offset);
      cellCounts.set(rowIndex, Math.max(cellCounts.get(rowIndex) ?? 0, columnIndex + 1));
    }
    if (type === RECORD_TYPES.Formula) {
      // This view ends with the record, so a record that is too short throws.
      new DataView(stream.buffer, stream.byteOffset + offset + HEADER_BYTE_COUNT, byteCount).setUint16(
        FORMULA_LENGTH_OFFSET,
        0,
      );
    }
    if (!KEPT_TYPES.has(type)) view.setUint16(offset, IGNORED_TYPE, true);
    offset += HEADER_BYTE_COUNT + byteCount;
  }
}
