import type { ReactNode } from 'react';
import type { ChequePayment } from '../../domain/entry';
import { isPostDated } from '../../domain/payment';
import { Button, ButtonRow } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';

export type ChequeAction = 'clear' | 'bounce' | 'present' | 'revert';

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
  const t = useTranslator();
  const today = useToday();
  return (
    <ButtonRow>
      {listChequeActions(cheque).map((action) => (
        <Button
          key={action}
          variant="secondary"
          label={t(`cheques.actions.${action}`)}
          disabled={cheque.chequeStatus === 'pending' && isPostDated(cheque, today)}
          onPress={() => onSelect(action)}
        />
      ))}
    </ButtonRow>
  );
}
