import { sumBy } from '../lib/collections';
import type { Translator } from '../text/translator';
import type { Cell, CellKind, Cells, CellValues, ColumnRole, Quantity, RowLink, Table } from './report';

type ValueSource<Item> = {
  [Kind in CellKind]: { kind: Kind; getValue: (item: Item) => CellValues[Kind] | null | undefined };
}[CellKind];

export type ColumnDefinition<Item> = (ValueSource<Item> | { kind: 'blank' }) & {
  label: string;
  /** Defaults to `labelledCaption`. */
  role?: ColumnRole;
  /** Replaces the sum in the totals row. Null suits a column whose sum means nothing, such as a rate. */
  total?: Cell | null;
};

interface TableDefinition<Item> {
  title: string;
  columns: ColumnDefinition<Item>[];
  /** The first cell of the totals row. Defaults to "Total". */
  totalLabel?: string;
  getLink?: (item: Item) => RowLink | undefined;
  getDetails?: (item: Item) => Item[] | undefined;
}

function buildCells<Item>(columns: ColumnDefinition<Item>[], item: Item): Cells {
  return columns.map((column) => {
    const value = column.kind === 'blank' ? null : (column.getValue(item) ?? null);
    return value === null ? null : ({ kind: column.kind, value } as Cell);
  });
}

/** Quantities in different units have no sum. */
function sumQuantities(quantities: Quantity[]): Cell | null {
  const unit = quantities[0]?.unit;
  if (unit === undefined || quantities.some((quantity) => quantity.unit !== unit)) return null;
  return { kind: 'quantity', value: { unit, thousandths: sumBy(quantities, (quantity) => quantity.thousandths) } };
}

function buildTotal<Item>(column: ColumnDefinition<Item>, items: readonly Item[]): Cell | null {
  if (column.total !== undefined) return column.total;
  switch (column.kind) {
    case 'count':
    case 'money':
    case 'balance':
      return { kind: column.kind, value: sumBy(items, (item) => column.getValue(item) ?? 0) };
    case 'quantity':
      return sumQuantities(items.flatMap((item) => column.getValue(item) ?? []));
    default:
      return null;
  }
}

/** Builds one row for each item, and a totals row that sums the numeric columns. */
export function buildTable<Item>(
  t: Translator,
  items: readonly Item[],
  definition: TableDefinition<NoInfer<Item>>,
): Table {
  const { title, columns, totalLabel = t('common.total'), getLink, getDetails } = definition;
  const totals = columns.slice(1).map((column) => buildTotal(column, items));
  return {
    title,
    columns: columns.map(({ label, kind, role = 'labelledCaption' }) => ({ label, kind, role })),
    rows: items.map((item) => ({
      cells: buildCells(columns, item),
      details: getDetails?.(item)?.map((detail) => buildCells(columns, detail)),
      link: getLink?.(item),
    })),
    totals: [[{ kind: 'text', value: totalLabel }, ...totals]],
  };
}
