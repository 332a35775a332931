import type { ReactNode } from 'react';
import { Button, ButtonRow } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { useTranslator } from './use-translator';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const t = useTranslator();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), onConfirm, onClose } = props;

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
      <Button variant={props.isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
      {props.children}
    </Sheet>
  );
}
