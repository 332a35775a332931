import type { ReactNode } from 'react';
import type { ChequePayment } from '../../domain/entry';
import { isPostDated } from '../../domain/payment';
import { CHEQUE_TEXT } from '../../text/bank';
import { Button, ButtonRow } from '../../ui/button';
import { useToday } from '../common/services';

export type ChequeAction = keyof typeof CHEQUE_TEXT.actions;

function listChequeActions(cheque: ChequePayment): ChequeAction[] {
  if (cheque.chequeStatus === 'cleared') return ['revert'];
  if (cheque.chequeStatus === 'bounced') return ['present', 'revert'];
  return ['clear', 'bounce'];
}

interface ChequeButtonsProps {
  cheque: ChequePayment;
  onSelect: (action: ChequeAction) => void;
}

export function ChequeButtons({ cheque, onSelect }: ChequeButtonsProps): ReactNode {
  const today = useToday();
  return (
    <ButtonRow>
      {listChequeActions(cheque).map((action) => (
        <Button
          key={action}
          variant="outline"
          label={CHEQUE_TEXT.actions[action]}
          disabled={action === 'clear' && isPostDated(cheque, today)}
          onPress={() => onSelect(action)}
        />
      ))}
    </ButtonRow>
  );
}
