import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { acceptDispute, raiseDispute, rejectDispute } from '../../books/disputes/dispute-commands';
import type { EntrySummary } from '../../books/entries/entry-summary';
import type { Payment, Sale } from '../../domain/entry';
import { parseMoney } from '../../domain/money';
import type { ReasonCode } from '../../text/presets';
import { FormChipGroup, FormTextField } from '../../ui/fields/form-fields';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { EntryCard } from '../common/entry-card';
import { ReasonSheet } from '../common/failure-notice';
import { FormSheet } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { useBooks, useCurrency } from '../common/services';
import { useFormAction } from '../common/use-action';

const REASONS: Record<'sale' | 'payment', ReasonCode[]> = {
  sale: ['shortWeight', 'wrongRate', 'poorQuality', 'notDelivered'],
  payment: ['saysTheyPaidMore', 'wrongAmount', 'notInTheBank'],
};

export function RaiseDisputeSheet({ entry, onClose }: { entry: Sale | Payment; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  return (
    <ReasonSheet
      title={t('disputes.raise')}
      message={t('disputes.raiseMessage')}
      confirmLabel={t('disputes.raiseConfirm')}
      suggestions={REASONS[entry.kind]}
      execute={(reason) => books.write(raiseDispute, { entryId: entry.id, reason })}
      onClose={onClose}
    />
  );
}

interface ResolutionValues {
  outcome: 'accept' | 'reject';
  direction: 'less' | 'more';
  amount: string;
  resolution: string;
}

interface ResolveDisputeSheetProps {
  disputeId: number;
  entry: EntrySummary;
  onClose: () => void;
}

export function ResolveDisputeSheet({ disputeId, entry, onClose }: ResolveDisputeSheetProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const currency = useCurrency();
  const form = useForm<ResolutionValues>({
    defaultValues: { outcome: 'accept', direction: 'less', amount: '', resolution: '' },
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const action = useFormAction(form, {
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
      title={t('disputes.decide')}
      submitLabel={t(`disputes.submitLabels.${outcome}`)}
      form={form}
      action={action}
      onClose={onClose}
    >
      <EntryCard entry={entry} />
      <FormChipGroup
        form={form}
        name="outcome"
        label={t('disputes.outcome')}
        options={['accept', 'reject']}
        getLabel={(option) => t(`disputes.outcomes.${option}`)}
      />
      {outcome === 'accept' ? (
        <>
          <FormChipGroup
            form={form}
            name="direction"
            label={t('disputes.direction')}
            options={['less', 'more']}
            getLabel={(option) => t(`entry.directions.${option}`)}
          />
          <MoneyField
            form={form}
            name="amount"
            label={t('common.amount')}
            variant="figure"
            hint={t('disputes.acceptHint')}
          />
        </>
      ) : (
        <Text>{t('disputes.rejectHint')}</Text>
      )}
      <FormTextField form={form} name="resolution" label={t('common.note')} />
    </FormSheet>
  );
}
