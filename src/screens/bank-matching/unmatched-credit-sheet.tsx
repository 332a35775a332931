import { type ReactNode, useState } from 'react';
import type { Command } from '../../books/context';
import { confirmBankMatches, recordBankCredit } from '../../books/imports/bank-matches';
import type { UnmatchedCredit } from '../../importing/bank/match-credits';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { CustomerSheet } from '../customers/customer-sheet';
import { describeBankPayment } from './match-wording';

/** Records the owner's choice, and returns the message that confirms it. */
export type CreditResolution = Command<[], string>;

interface UnmatchedCreditSheetProps {
  match: UnmatchedCredit;
  onResolve: (resolution: CreditResolution) => void;
  onClose: () => void;
}

/** Asks which of several payments a credit is or, if it is none, which customer paid it. */
export function UnmatchedCreditSheet({ match, onResolve, onClose }: UnmatchedCreditSheetProps): ReactNode {
  const t = useTranslator();
  const { credit, candidates } = match;
  const today = useToday();
  const amount = formatMoney(credit.amount, useCurrency());
  const [isChoosingCustomer, setIsChoosingCustomer] = useState(false);

  function resolveCredit(customerName: string, command: Command<[], void>): void {
    onResolve((tx) => command(tx).then(() => t('bankMatching.added', { amount, customerName })));
    onClose();
  }

  const customerSheet = (
    <CustomerSheet
      onSelect={({ id, name }) => resolveCredit(name, (tx) => recordBankCredit(tx, id, credit))}
      onClose={onClose}
    />
  );
  if (candidates.length === 0) return customerSheet;
  return (
    <Sheet title={t('bankMatching.candidatesTitle')} onClose={onClose}>
      <Text>{joinDetails(amount, credit.narration)}</Text>
      <RowGroup>
        {candidates.map((payment) => (
          <ListRow
            key={payment.id}
            title={payment.customerName}
            subtitle={describeBankPayment(t, payment, today)}
            onPress={() =>
              resolveCredit(payment.customerName, (tx) => confirmBankMatches(tx, [{ paymentId: payment.id, credit }]))
            }
          />
        ))}
      </RowGroup>
      <Button variant="outline" label={t('bankMatching.noCandidate')} onPress={() => setIsChoosingCustomer(true)} />
      {isChoosingCustomer && customerSheet}
    </Sheet>
  );
}
