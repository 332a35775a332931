import { useCallback, useState } from 'react';
import { chooseLayout } from '../../importing/columns/choose-layout';
import { applySavedMapping } from '../../importing/columns/saved-mappings';
import type { SheetType } from '../../importing/headers/headers';
import type { Sheet } from '../../importing/sheet';
import type { Layout } from '../../importing/table/layout';
import { useBooks } from '../common/services';
import { useJob } from './use-job';

export interface LayoutState<Type extends SheetType> {
  layout: Layout<Type>;
  onLayoutChange: (layout: Layout<Type>) => void;
}

/** Starts from the saved mapping of the best-fitting sheet, else the suggested one. Returns null until it is loaded. */
export function useLayout<Type extends SheetType>(
  sheets: Sheet[],
  sheetTypes: readonly Type[],
): LayoutState<Type> | null {
  const books = useBooks();
  const [suggestion] = useState(() => chooseLayout(sheets, sheetTypes));
  const [edited, setEdited] = useState<Layout<Type>>();
  const saved = useJob(useCallback(() => books.read(applySavedMapping<Type>, suggestion), [books, suggestion])).result;
  const layout = edited ?? saved;
  return layout ? { layout, onLayoutChange: setEdited } : null;
}
