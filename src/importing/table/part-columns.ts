import { cleanText } from '../cells/text';
import { isKnownHeader, normalizeHeader } from '../headers/headers';
import { type Layout, listSampleCells } from './layout';

const NON_CATEGORY_HEADER = /^$|\b(s?no|sl|sr|serial|number|id|day|total|balance)\b|#/i;
const PAYMENT_APP_KEY = /^(gpay|googlepay|phonepe|paytm|neft)$/;

/**
 * Returns the indexes of the columns of an expense sheet that has one amount column for each category, as in
 * "Date, Ice, Labour, Total". Returns none for a sheet with a category column.
 */
export function listCategoryColumns(layout: Layout): number[] {
  const { sheetType, headers, mapping } = layout;
  if (sheetType !== 'expenses' || 'category' in mapping) return [];
  const columnIndexes = headers.flatMap((header, index) => {
    if (Object.values(mapping).includes(index) || isKnownHeader(header) || NON_CATEGORY_HEADER.test(header)) return [];
    const texts = listSampleCells(layout, index).map(cleanText);
    return texts.every((text) => text === '' || /\d/.test(text)) ? [index] : [];
  });
  return columnIndexes.length > 1 ? columnIndexes : [];
}

/** Returns the indexes of further transfer columns beside the mapped one, as in "Cash, GPay, PhonePe". */
export function listExtraTransferColumns({ headers, mapping }: Layout): number[] {
  if (!('transferAmount' in mapping)) return [];
  return headers.flatMap((header, index) =>
    !Object.values(mapping).includes(index) && PAYMENT_APP_KEY.test(normalizeHeader(header)) ? [index] : [],
  );
}
