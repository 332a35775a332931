import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { useRouteState } from './use-route-state';

export interface SheetButtonProps extends Omit<ButtonProps, 'onPress'> {
  renderSheet: (onClose: () => void) => ReactNode;
}

interface ControlledSheetButtonProps extends SheetButtonProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

export function ControlledSheetButton({
  isOpen,
  onOpenChange,
  renderSheet,
  ...buttonProps
}: ControlledSheetButtonProps): ReactNode {
  return (
    <>
      <Button variant="secondary" {...buttonProps} onPress={() => onOpenChange(true)} />
      {isOpen && renderSheet(() => onOpenChange(false))}
    </>
  );
}

/** A button that opens a sheet. It keeps state, so it must not be used in a list row. */
export function SheetButton(props: SheetButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useRouteState(false);
  return <ControlledSheetButton {...props} isOpen={isOpen} onOpenChange={setIsOpen} />;
}
