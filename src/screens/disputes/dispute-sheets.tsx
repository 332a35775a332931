import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { acceptDispute, raiseDispute, rejectDispute } from '../../books/disputes/dispute-commands';
import type { EntrySummary } from '../../books/entries/entry-summary';
import type { Payment, Sale } from '../../domain/entry';
import { parseMoney } from '../../domain/money';
import { COMMON_TEXT } from '../../text/common';
import { DISPUTE_TEXT } from '../../text/disputes';
import { BALANCE_DIRECTION_LABELS } from '../../text/entry-details';
import { FormChipGroup, FormTextField } from '../../ui/fields/form-fields';
import { Text } from '../../ui/text';
import { ReasonSheet } from '../common/failure-notice';
import { FormSheet } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { useBooks, useCurrency } from '../common/services';
import { useFormCommand } from '../common/use-command';
import { EntryCard } from '../entry/entry-card';

export function RaiseDisputeSheet({ entry, onClose }: { entry: Sale | Payment; onClose: () => void }): ReactNode {
  const books = useBooks();
  return (
    <ReasonSheet
      title={DISPUTE_TEXT.raise}
      message={DISPUTE_TEXT.raiseMessage}
      confirmLabel={DISPUTE_TEXT.raiseConfirm}
      suggestions={DISPUTE_TEXT.reasons[entry.kind]}
      execute={(reason) => books.write(raiseDispute, { entryId: entry.id, reason })}
      onClose={onClose}
    />
  );
}

interface ResolutionValues {
  outcome: keyof typeof DISPUTE_TEXT.outcomes;
  direction: keyof typeof BALANCE_DIRECTION_LABELS;
  amount: string;
  resolution: string;
}

interface ResolveDisputeSheetProps {
  disputeId: number;
  entry: EntrySummary;
  onClose: () => void;
}

export function ResolveDisputeSheet({ disputeId, entry, onClose }: ResolveDisputeSheetProps): ReactNode {
  const books = useBooks();
  const currency = useCurrency();
  const form = useForm<ResolutionValues>({
    defaultValues: { outcome: 'accept', direction: 'less', amount: '', resolution: '' },
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const command = useFormCommand(form, {
    execute({ direction, resolution, ...values }, decisions) {
      if (values.outcome === 'reject') return books.write(rejectDispute, { disputeId, resolution });
      const magnitude = parseMoney(values.amount, currency, 'amount');
      const amount = direction === 'less' ? -magnitude : magnitude;
      return books.write(acceptDispute, { disputeId, resolution, amount, decisions });
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={DISPUTE_TEXT.decide}
      submitLabel={DISPUTE_TEXT.submitLabels[outcome]}
      form={form}
      command={command}
      onClose={onClose}
    >
      <EntryCard entry={entry} />
      <FormChipGroup form={form} name="outcome" label={DISPUTE_TEXT.outcome} labels={DISPUTE_TEXT.outcomes} />
      {outcome === 'accept' ? (
        <>
          <FormChipGroup
            form={form}
            name="direction"
            label={DISPUTE_TEXT.direction}
            labels={BALANCE_DIRECTION_LABELS}
          />
          <MoneyField
            form={form}
            name="amount"
            label={COMMON_TEXT.amount}
            variant="figure"
            hint={DISPUTE_TEXT.acceptHint}
          />
        </>
      ) : (
        <Text>{DISPUTE_TEXT.rejectHint}</Text>
      )}
      <FormTextField form={form} name="resolution" label={COMMON_TEXT.note} />
    </FormSheet>
  );
}
