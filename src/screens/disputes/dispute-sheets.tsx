import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Transaction } from '../../books/context';
import { acceptDispute, raiseDispute, rejectDispute } from '../../books/disputes/dispute-commands';
import type { EntrySummary } from '../../books/entries/entry-summary';
import type { Decisions } from '../../domain/decisions';
import type { Payment, Sale } from '../../domain/entry';
import { parseMoney } from '../../domain/money';
import { RuleError } from '../../domain/violation';
import type { ReasonCode } from '../../text/presets';
import { TitledChipGroup } from '../../ui/chips';
import { FieldError } from '../../ui/fields/field-frame';
import { FormChipGroup } from '../../ui/fields/form-fields';
import { useFormField } from '../../ui/fields/use-form-field';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { EntryCard } from '../common/entry-card';
import { ReasonSheet } from '../common/failure-notice';
import { MoneyField } from '../common/money-field';
import { useCurrency } from '../common/services';
import { CorrectionSheet } from '../corrections/correction-sheet';

const REASONS: Record<'sale' | 'payment', ReasonCode[]> = {
  sale: ['shortWeight', 'wrongRate', 'poorQuality', 'notDelivered'],
  payment: ['saysTheyPaidMore', 'wrongAmount', 'notInTheBank'],
};

export function RaiseDisputeSheet({ entry, onClose }: { entry: Sale | Payment; onClose: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <ReasonSheet
      draftKey={`raiseDispute ${entry.id}`}
      title={t('disputes.raise')}
      message={t('disputes.raiseMessage')}
      confirmLabel={t('disputes.raiseConfirm')}
      suggestions={REASONS[entry.kind]}
      command={(tx, reason) => raiseDispute(tx, { entryId: entry.id, reason })}
      onClose={onClose}
    />
  );
}

type Direction = 'less' | 'more';

interface ResolutionValues {
  outcome: 'accept' | 'reject';
  direction: Direction | null;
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
  const currency = useCurrency();
  const form = useForm<ResolutionValues>({
    defaultValues: { outcome: 'accept', direction: null, amount: '', resolution: '' },
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const direction = useFormField<ResolutionValues, Direction | null>({ form, name: 'direction' });

  function decideDispute(tx: Transaction, values: ResolutionValues, decisions: Decisions): Promise<void> {
    const { resolution } = values;
    if (values.outcome === 'reject') return rejectDispute(tx, { disputeId, resolution });
    if (values.direction === null) throw new RuleError({ code: 'directionRequired' }, 'direction');
    const magnitude = parseMoney(values.amount, currency, 'amount');
    const amount = values.direction === 'less' ? -magnitude : magnitude;
    return acceptDispute(tx, { disputeId, resolution, amount, decisions });
  }

  return (
    <CorrectionSheet
      draftKey={`resolveDispute ${disputeId}`}
      title={t('disputes.decide')}
      submitLabel={t(`disputes.submitLabels.${outcome}`)}
      form={form}
      command={decideDispute}
      reason={{ name: 'resolution', suggestions: ['agreedWithCustomer'] }}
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
          <TitledChipGroup<Direction>
            label={t('disputes.direction')}
            options={['less', 'more']}
            value={direction.value}
            getLabel={(option) => t(`entry.directions.${option}`)}
            onChange={direction.onChange}
          />
          <FieldError error={direction.error} />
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
    </CorrectionSheet>
  );
}
