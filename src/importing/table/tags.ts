// The app's own files have headers in the owner's language. The row above says in codes what each column holds.

import { IMPORT_TYPES, type ImportBatch, type ImportType } from '../../books/import-tables';
import { type Field, HEADER_SEARCH_ROW_COUNT, listFields } from '../headers/headers';
import type { Sheet, SheetRow } from '../sheet';

/** Identifies one import. The time keeps a file from another phone from matching by id alone. */
export type ImportReference = Pick<ImportBatch, 'id' | 'importedAt'>;

export interface SheetTags {
  sheetType: ImportType;
  /** By column index. */
  fields: Record<number, Field>;
  isExample: boolean;
  /** The import that skipped these rows. */
  continuedImport: ImportReference | null;
}

const TAG = /^#(\w+)\.(\w+)(?:\.(\w+))?$/;
const EXAMPLE_SUFFIX = 'example';

export function isTagRow(row: SheetRow): boolean {
  return row.cells.some((cell) => TAG.test(String(cell)));
}

/** Returns one tag for each column, such as "#sales.rate". The first also carries what applies to the whole sheet. */
export function formatTags({ sheetType, fields, isExample, continuedImport }: SheetTags): string[] {
  const importSuffix = continuedImport && `${continuedImport.id}_${continuedImport.importedAt}`;
  const suffix = isExample ? EXAMPLE_SUFFIX : importSuffix;
  return Object.values(fields).map(
    (field, index) => `#${sheetType}.${field}${index === 0 && suffix !== null ? `.${suffix}` : ''}`,
  );
}

/** Returns null for a sheet that the app did not write. */
export function parseTags({ rows }: Sheet): SheetTags | null {
  const matches =
    rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .find(isTagRow)
      ?.cells.map((cell) => TAG.exec(String(cell))) ?? [];
  const [, typeName, , suffix = ''] = matches.find((match) => match !== null) ?? [];
  const sheetType = IMPORT_TYPES.find((type) => type === typeName);
  if (sheetType === undefined) return null;
  const entries = matches.flatMap((match, index) => {
    const field = listFields(sheetType).find((name) => name === match?.[2]);
    return field === undefined ? [] : [[index, field] as const];
  });
  const [id, importedAt] = suffix.split('_').map(Number);
  return {
    sheetType,
    fields: Object.fromEntries(entries),
    isExample: suffix === EXAMPLE_SUFFIX,
    continuedImport: id === undefined || importedAt === undefined ? null : { id, importedAt },
  };
}
