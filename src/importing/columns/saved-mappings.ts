import type { ReadContext, Transaction } from '../../books/context';
import { findColumnMapping, storeColumnMapping } from '../../books/imports/import-history';
import { recordMappingChange } from '../../books/imports/mapping-audit';
import { getHeaderKey } from '../headers/header-key';
import type { SheetType } from '../headers/headers';
import type { Layout, LayoutChoices } from '../table/layout';
import { suggestLayout } from './suggest-layout';

type SavedChoices = Pick<LayoutChoices, 'fields' | 'formats'>;

/** Remembers the owner's choices for the next sheet of this type with the same headers. Returns false if none is new. */
export async function saveMapping(tx: Transaction, { sheetType, headers, choices }: Layout): Promise<boolean> {
  const { fields, formats } = choices;
  if (!fields && !formats) return false;
  return storeColumnMapping(tx, { sheetType, headerKey: getHeaderKey(headers) }, { fields, formats });
}

/** `saveMapping` outside an import. Without an audit entry, the books would still count as backed up. */
export async function saveAuditedMapping(tx: Transaction, layout: Layout): Promise<void> {
  if (await saveMapping(tx, layout)) await recordMappingChange(tx, layout.sheetType);
}

/** Suggests the layout again with the choices last saved for its type and headers, if there are any. */
export async function applySavedMapping<Type extends SheetType>(
  context: ReadContext,
  layout: Layout<Type>,
): Promise<Layout<Type>> {
  const { sheet, sheetType, headers, choices } = layout;
  const saved = await findColumnMapping<SavedChoices>(context, { sheetType, headerKey: getHeaderKey(headers) });
  return saved ? suggestLayout(sheet, sheetType, { ...choices, ...saved }) : layout;
}
