import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/button';
import { useSheetState } from './use-draft';

interface DraftSheetButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Unique within the screen. */
  sheetName: string;
  renderSheet: (onClose: () => void) => ReactNode;
}

/** `SheetButton` for a sheet with a draft, which it opens again after a restart. */
export function DraftSheetButton({ sheetName, renderSheet, ...buttonProps }: DraftSheetButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useSheetState(sheetName, false);
  return (
    <>
      <Button variant="secondary" {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
