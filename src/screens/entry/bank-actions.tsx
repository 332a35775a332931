import type { ReactNode } from 'react';
import type { CustomerPayment } from '../../books/bank/bank-queries';
import type { EntryDetails } from '../../books/ledger/entry-details';
import { type ChequePayment, isVoid } from '../../domain/entry';
import { useTranslator } from '../../ui/use-translator';
import { type ChequeAction, ChequeButtons } from '../cheques/cheque-buttons';
import { ChequeSheet } from '../cheques/cheque-sheets';
import { DraftSheetButton } from '../common/draft-sheet-button';
import { useSheetState } from '../common/use-draft';
import { TransferSheet } from '../transfers/transfer-sheet';

function ChequeActions({ cheque }: { cheque: CustomerPayment<ChequePayment> }): ReactNode {
  const [action, setAction] = useSheetState<ChequeAction | null>('cheque', null);
  return (
    <>
      <ChequeButtons cheque={cheque} onSelect={setAction} />
      {action !== null && <ChequeSheet action={action} cheque={cheque} onClose={() => setAction(null)} />}
    </>
  );
}

/** What can happen next to a cheque or transfer. */
export function BankActions({ details: { entry, isPresentedAgain } }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  if (isVoid(entry) || entry.kind !== 'payment' || entry.method === 'cash') return null;
  if (entry.method === 'cheque') return !isPresentedAgain && <ChequeActions cheque={entry} />;
  return (
    <DraftSheetButton
      sheetName="transfer"
      label={entry.confirmedOn === null ? t('transfers.reconcile') : t('transfers.untick')}
      renderSheet={(onClose) => <TransferSheet transfer={entry} onClose={onClose} />}
    />
  );
}
