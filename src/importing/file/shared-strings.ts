import { decodeText, encodeText } from '../../lib/bytes';
import { memoize } from '../../lib/memoize';
import { FileError } from './file-error';

const ITEM_START = /<(?:\w+:)?si\s*\/?>/;
const ITEM_END = /<\/(?:\w+:)?(?:si|sst)>/;
/** From a cell's `t="s"` to its value, which is an index into the shared strings. It never crosses the cell's end. */
const STRING_INDEX = /(\st=["']s["'][^>]*>(?:[^<]|<(?!\/?(?:\w+:)?[cv]\b))*<(?:\w+:)?v\b[^>]*>\s*)(\d+)/g;

/** Returns the XML inside each item of a workbook's shared strings. */
export function splitSharedStrings(xml: Uint8Array): string[] {
  return decodeText(xml)
    .split(ITEM_START)
    .slice(1)
    .map((item) => item.split(ITEM_END, 1)[0] ?? '');
}

/** Returns a table of only those `strings` that `sheets` use, and the sheets with their indexes into that table. */
export function selectSharedStrings(
  strings: readonly string[],
  sheets: Record<string, Uint8Array>,
): { table: Uint8Array; sheets: Record<string, Uint8Array> } {
  const items: string[] = [];
  const getNewIndex = memoize((index: string): number => {
    const item = strings[Number(index)];
    if (item === undefined) throw new FileError({ code: 'notSpreadsheet' });
    return items.push(`<si>${item}</si>`) - 1;
  });
  const entries = Object.entries(sheets).map(([name, xml]) => {
    const text = decodeText(xml).replace(
      STRING_INDEX,
      (_, prefix: string, index: string) => prefix + getNewIndex(index),
    );
    return [name, encodeText(text)] as const;
  });
  return { table: encodeText(`<sst>${items.join('')}</sst>`), sheets: Object.fromEntries(entries) };
}
