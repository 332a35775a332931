import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { useRouteState } from './use-route-state';

interface SheetButtonProps extends Omit<ButtonProps, 'onPress'> {
  renderSheet: (onClose: () => void) => ReactNode;
}

/** A button that opens a sheet. It keeps state, so it must not be used in a recycled list row. */
export function SheetButton({ renderSheet, ...buttonProps }: SheetButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useRouteState(false);
  return (
    <>
      <Button variant="secondary" {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
