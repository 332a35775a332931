import type { ReactNode } from 'react';
import type { ButtonProps } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { SheetButton } from '../../ui/sheet-button';

interface ConfirmButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'disabled'> {
  question: { title: string; message: string; confirmLabel: string; isDestructive?: boolean };
  onConfirm: () => void;
}

/** A button that asks `question` before it acts. */
export function ConfirmButton({ question, onConfirm, ...buttonProps }: ConfirmButtonProps): ReactNode {
  return (
    <SheetButton
      {...buttonProps}
      renderSheet={(onClose) => (
        <ConfirmSheet
          {...question}
          onClose={onClose}
          onConfirm={() => {
            onClose();
            onConfirm();
          }}
        />
      )}
    />
  );
}
