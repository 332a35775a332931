// The arithmetic of a bill's line: gross − tare = quantity, and quantity × rate = amount.

import { sumBy } from '../../lib/collections';
import { hasConcept } from '../cells/words';
import { type Field, PAID_FIELDS, QUANTITY_FIELDS } from '../headers/headers';
import { findSum, isProduct, isSameQuantity, type Sign, type Vector } from './equations';
import { confirmField, type FigureColumn, filterColumns, hasFigures, isUnnamed, mayBe } from './figures';
import { findColumn, isNamedExactly } from './match-columns';

/** Fields to try for some of the columns, by column index. */
export type Hypothesis = [columnIndex: number, field: Field][];

const LINE_FIELDS: Field[] = ['quantity', 'grossQuantity', 'otherQuantity', 'rate', 'amount', 'total'];

/** Returns the columns whose product is a line's amount, and each row's product. */
export function calculateLines(columns: FigureColumn[]): { factors: FigureColumn[]; amounts: Vector } | null {
  const weight = findColumn(columns, 'quantity', 'grossQuantity');
  const rate = findColumn(columns, 'rate');
  if (!weight || !rate) return null;
  const tares = weight.field === 'grossQuantity' ? filterColumns(columns, 'tare') : [];
  const amounts = rate.values.map((rateValue, rowIndex) => {
    const tare = sumBy(tares, ({ values }) => Math.abs(values[rowIndex] ?? 0));
    return ((weight.values[rowIndex] ?? 0) - tare) * rateValue;
  });
  return { factors: [weight, rate, ...tares], amounts };
}

export function confirmProduct(columns: FigureColumn[]): void {
  const lines = calculateLines(columns);
  const amount = findColumn(columns, 'amount');
  if (
    !lines ||
    !amount ||
    !isProduct(
      amount.stated,
      lines.amounts,
      lines.amounts.map(() => 1),
    )
  )
    return;
  for (const column of [...lines.factors, amount]) column.isConfirmed = true;
}

function listWeightSigns(column: FigureColumn): Sign[] {
  if (column.field === 'tare' || hasConcept(column.header, 'less', 'tare', 'returned')) return [-1, 0];
  // Ice can be a weight too.
  if (column.field === 'charge') return [0, -1];
  return column.field === 'grossQuantity' ? [1, 0] : [0, 1, -1];
}

/** Finds the columns from which the quantity follows: gross − tare, or the sum of several weighings. */
export function confirmWeights(columns: FigureColumn[]): void {
  const quantity = findColumn(columns, 'quantity');
  if (!quantity) return;
  const isWeight = (column: FigureColumn): boolean =>
    column.field === null ? !mayBe(column, ...PAID_FIELDS) : [...QUANTITY_FIELDS, 'charge'].includes(column.field);
  const candidates = columns.filter((column) => column !== quantity && isWeight(column));
  const terms = candidates.map((column) => ({ values: column.values.map(Math.abs), signs: listWeightSigns(column) }));
  const signs = findSum(quantity.stated, [], terms, isSameQuantity)?.signs ?? [];
  const added = candidates.filter((_, index) => signs[index] === 1);
  const subtracted = candidates.filter((_, index) => signs[index] === -1);

  // Weight = less + net holds as well, so the quantity must be shown to be the result.
  const isResult = quantity.isConfirmed || subtracted.length > 0 || added.every(({ index }) => index < quantity.index);
  const isTareSmall = sumBy(subtracted, ({ values }) => sumBy(values, Math.abs)) < sumBy(quantity.values, Number);
  if (!isResult || !isTareSmall || added.length + subtracted.length < 2) return;
  quantity.isConfirmed = true;
  for (const column of added) confirmField(columns, column, added.length === 1 ? 'grossQuantity' : 'calculated');
  for (const column of subtracted) confirmField(columns, column, added.length === 1 ? 'tare' : 'calculated');
}

/** Returns each three columns of which one is the product of the others, those that agree most with their headers first. */
function listProductHypotheses(columns: FigureColumn[]): Hypothesis[] {
  const candidates = columns.filter(
    (column) => hasFigures(column) && (isUnnamed(column) || mayBe(column, ...LINE_FIELDS)),
  );
  const products: { hypothesis: Hypothesis; namedCount: number }[] = [];
  for (const quantity of candidates) {
    for (const rate of candidates.filter((column) => column !== quantity)) {
      for (const amount of candidates.filter(
        (column) => column !== quantity && column !== rate && !isNamedExactly(column, ...QUANTITY_FIELDS),
      )) {
        if (!isProduct(amount.stated, quantity.values, rate.values)) continue;
        const isNamed = [mayBe(quantity, 'quantity'), mayBe(rate, 'rate'), mayBe(amount, 'amount', 'total')];
        const namedCount = isNamed.filter(Boolean).length;
        const isTrivial = [quantity, rate].some(({ values }) => values.every((value) => value <= 1));
        if (isTrivial && namedCount < isNamed.length) continue;
        products.push({
          namedCount,
          hypothesis: [
            [quantity.index, 'quantity'],
            [rate.index, 'rate'],
            [amount.index, 'amount'],
          ],
        });
      }
    }
  }
  return products.sort((first, second) => second.namedCount - first.namedCount).map(({ hypothesis }) => hypothesis);
}

/** Returns the other ways in which the columns could give a line's amount. */
export function listLineHypotheses(columns: FigureColumn[]): Hypothesis[] {
  const listCandidates = (...fields: Field[]): FigureColumn[] => [
    ...columns.filter((column) => !isUnnamed(column) && mayBe(column, ...fields)),
    ...columns.filter((column) => isUnnamed(column) && hasFigures(column)),
  ];
  const tryEach = (candidates: FigureColumn[], field: Field): Hypothesis[] =>
    candidates.filter((column) => column.field !== field).map(({ index }) => [[index, field]]);
  const products = listProductHypotheses(columns);
  const weight = findColumn(columns, 'grossQuantity', 'quantity');
  if (!findColumn(columns, 'rate')) {
    const rates = weight ? tryEach(listCandidates('rate'), 'rate') : [];
    return [...products, ...tryEach(listCandidates('amount', 'total'), 'amount'), ...rates];
  }
  const tares = listCandidates('tare').flatMap(({ index }): Hypothesis[] =>
    weight
      ? [
          [
            [weight.index, 'grossQuantity'],
            [index, 'tare'],
          ],
        ]
      : [],
  );
  return [...products, ...tryEach(listCandidates('quantity'), 'quantity'), ...tares];
}
