import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import type { CustomerPayment } from '../../books/bank/bank-queries';
import type { EntryDetails } from '../../books/ledger/entry-details';
import { type ChequePayment, isVoid } from '../../domain/entry';
import { ButtonRow } from '../../ui/button';
import { Column } from '../../ui/layout';
import { SheetButton } from '../../ui/sheet-button';
import { useTranslator } from '../../ui/use-translator';
import { ReturnSheet } from '../adjustments/return-sheet';
import { type ChequeAction, ChequeButtons } from '../cheques/cheque-buttons';
import { ChequeSheet } from '../cheques/cheque-sheets';
import { RaiseDisputeSheet } from '../disputes/dispute-sheets';
import { TransferSheet } from '../transfers/transfer-sheet';
import { EntryShareActions } from './entry-share-actions';

function ChequeActions({ cheque }: { cheque: CustomerPayment<ChequePayment> }): ReactNode {
  const [action, setAction] = useState<ChequeAction | null>(null);
  return (
    <>
      <ChequeButtons cheque={cheque} onSelect={setAction} />
      {action !== null && <ChequeSheet action={action} cheque={cheque} onClose={() => setAction(null)} />}
    </>
  );
}

/** The actions on a sale or payment that is not void, apart from edit and void. */
export function EntryActions({ details }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  const { entry, lines, disputes, isPresentedAgain } = details;
  if (isVoid(entry) || (entry.kind !== 'sale' && entry.kind !== 'payment')) return null;
  const isDisputable = entry.chequeStatus !== 'bounced' && disputes.every(({ status }) => status !== 'open');

  return (
    <Column>
      <EntryShareActions entry={entry} />
      {entry.kind === 'payment' && entry.method === 'cheque' && !isPresentedAgain && <ChequeActions cheque={entry} />}
      <ButtonRow>
        {entry.kind === 'payment' && entry.method === 'transfer' && (
          <SheetButton
            label={entry.confirmedOn === null ? t('transfers.reconcile') : t('transfers.untick')}
            renderSheet={(onClose) => <TransferSheet transfer={entry} onClose={onClose} />}
          />
        )}
        {entry.kind === 'sale' && (
          <SheetButton
            icon={Undo2}
            label={t('returns.title')}
            renderSheet={(onClose) => <ReturnSheet sale={entry} lines={lines} onClose={onClose} />}
          />
        )}
        {isDisputable && (
          <SheetButton
            icon={Scale}
            label={t('disputes.raise')}
            renderSheet={(onClose) => <RaiseDisputeSheet entry={entry} onClose={onClose} />}
          />
        )}
      </ButtonRow>
    </Column>
  );
}
