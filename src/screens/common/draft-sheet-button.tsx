import type { ReactNode } from 'react';
import { ControlledSheetButton, type SheetButtonProps } from '../../ui/sheet-button';
import { useSheetState } from './use-draft';

/** `SheetButton` for a sheet with a draft, which it opens again after a restart. `sheetName` must be unique within the screen. */
export function DraftSheetButton({ sheetName, ...props }: SheetButtonProps & { sheetName: string }): ReactNode {
  const [isOpen, setIsOpen] = useSheetState(sheetName, false);
  return <ControlledSheetButton {...props} isOpen={isOpen} onOpenChange={setIsOpen} />;
}
