import { useCallback, useMemo, useState } from 'react';
import type { SheetType } from '../../importing/headers/headers';
import type { Sheet } from '../../importing/sheet';
import { applySavedMapping, chooseLayout } from '../../importing/table/choose-layout';
import type { Layout } from '../../importing/table/layout';
import type { Mapping } from '../../importing/table/suggest-mapping';
import { useBooks } from '../common/services';
import { useJob } from './use-job';

export interface LayoutState<Type extends SheetType> {
  layout: Layout<Type>;
  /** Starts again from another sheet, type or header row. */
  onSuggestionChange: (suggestion: Layout<Type>) => void;
  onMappingChange: (mapping: Mapping) => void;
}

/** The mapping is the owner's edit, else the saved one, else the suggested one. Returns null until it is loaded. */
export function useLayout<Type extends SheetType>(
  sheets: Sheet[],
  sheetTypes: readonly Type[],
): LayoutState<Type> | null {
  const books = useBooks();
  const [suggestion, setSuggestion] = useState(() => chooseLayout(sheets, sheetTypes));
  const [mapping, setMapping] = useState<Mapping | null>(null);
  const saved = useJob(useCallback(() => books.read(applySavedMapping<Type>, suggestion), [books, suggestion])).result;
  const layout = useMemo(() => (saved && mapping ? { ...saved, mapping } : saved), [saved, mapping]);

  function onSuggestionChange(nextSuggestion: Layout<Type>): void {
    setSuggestion(nextSuggestion);
    setMapping(null);
  }
  return layout ? { layout, onSuggestionChange, onMappingChange: setMapping } : null;
}
