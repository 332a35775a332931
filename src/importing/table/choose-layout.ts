import type { ReadContext, Transaction } from '../../books/context';
import { defineDeviceSetting, type DeviceSetting } from '../../books/device-settings';
import { type Field, normalizeHeader, type SheetType } from '../headers/headers';
import type { Sheet } from '../sheet';
import { type Layout, suggestLayout } from './layout';
import { listCategoryColumns } from './part-columns';

const TITLE_WORDS: Record<SheetType, RegExp> = {
  customers: /customer|part(y|ies)|debtor|contact/i,
  sales: /sale|invoice|bill/i,
  payments: /payment|receipt|collection/i,
  expenses: /expense|petty/i,
  bank: /bank|statement/i,
};

/** Returns the fields that must get a column before the sheet can be read. */
export function listMissingFields(layout: Layout): Field[] {
  const { sheetType, mapping } = layout;
  const hasAny = (...fields: Field[]): boolean => fields.some((field) => mapping[field] !== undefined);
  const date = hasAny('date');
  const customer = hasAny('customer', 'phone');
  const requirements: Record<SheetType, Partial<Record<Field, boolean>>> = {
    customers: { customer: hasAny('customer') },
    sales: { date, customer, amount: hasAny('amount', 'total') || (hasAny('quantity') && hasAny('rate')) },
    payments: { date, customer, amount: hasAny('amount', 'cashAmount') },
    expenses: {
      date,
      category: hasAny('category') || listCategoryColumns(layout).length > 0,
      amount: hasAny('amount'),
    },
    bank: { date, credit: hasAny('credit', 'amount') },
  };
  return Object.entries(requirements[sheetType]).flatMap(([field, isMet]) => (isMet ? [] : [field as Field]));
}

/** Having the required columns and rows outweighs a telling name or title, which outweighs two more columns. */
function scoreLayout(layout: Layout): number {
  const { sheet, sheetType, headerIndex, mapping } = layout;
  const titles = [sheet.name, ...sheet.rows.slice(0, Math.max(headerIndex, 0)).flatMap((row) => row.cells)];
  const isUsable = listMissingFields(layout).length === 0 && sheet.rows.length > headerIndex + 1;
  return (isUsable ? 100 : 0) + (TITLE_WORDS[sheetType].test(titles.join(' ')) ? 2.5 : 0) + Object.keys(mapping).length;
}

/** Returns the best-fitting combination of sheet and type; the earliest on a tie. Neither list may be empty. */
export function chooseLayout<Type extends SheetType>(
  sheets: readonly Sheet[],
  sheetTypes: readonly Type[],
): Layout<Type> {
  return sheets
    .flatMap((sheet) => sheetTypes.map((sheetType) => suggestLayout(sheet, sheetType)))
    .reduce((best, layout) => (scoreLayout(layout) > scoreLayout(best) ? layout : best));
}

type SavedMapping = Pick<Layout, 'mapping' | 'savedFormats'>;

function getMappingSetting({ sheetType, headers }: Layout): DeviceSetting<SavedMapping | null> {
  return defineDeviceSetting<SavedMapping | null>(
    `importMapping:${sheetType}:${headers.map(normalizeHeader).join()}`,
    null,
  );
}

export function saveMapping(tx: Transaction, layout: Layout): Promise<void> {
  const { mapping, savedFormats } = layout;
  return getMappingSetting(layout).setValue(tx, { mapping, savedFormats });
}

/** Replaces the suggested mapping with the one last used for the same sheet type and headers, if there is one. */
export async function applySavedMapping<Type extends SheetType>(
  context: ReadContext,
  layout: Layout<Type>,
): Promise<Layout<Type>> {
  return { ...layout, ...(await getMappingSetting(layout).getValue(context)) };
}
