import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { recordCrateMove } from '../../books/crates/crate-commands';
import { CRATE_MOVE_KINDS, type CrateMove } from '../../books/market-tables';
import type { Customer } from '../../books/tables';
import { type CrateCounts, type CrateInput, formatCrateInput, NO_CRATES, parseCrateInput } from '../../domain/crates';
import type { IsoDate } from '../../domain/date';
import { parseOptionalMoney } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { FormChipGroup, FormTextField } from '../../ui/fields/form-fields';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { EntryDateField } from '../common/entry-date-field';
import { FormSheet } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useDateRollover } from '../common/use-date-rollover';
import { useSheetDraft } from '../common/use-draft';

interface CrateMoveValues extends CrateInput {
  kind: CrateMove['kind'];
  date: IsoDate;
  /** The charge for lost crates. */
  amount: string;
}

/** Reads only the fields that `kind` shows. */
function parseCounts({ kind, cratesOut, cratesBack }: CrateMoveValues): CrateCounts {
  return parseCrateInput({
    cratesOut: kind === 'loss' ? '' : cratesOut,
    cratesBack: kind === 'opening' ? '' : cratesBack,
  });
}

interface CrateMoveSheetProps {
  customer: Pick<Customer, 'id' | 'name' | 'crateCount'>;
  onClose: () => void;
}

export function CrateMoveSheet({ customer, onClose }: CrateMoveSheetProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const form = useForm<CrateMoveValues>({
    defaultValues: { ...formatCrateInput(), kind: 'exchange', date: useToday(), amount: '' },
  });
  const values = useWatch({ control: form.control }) as CrateMoveValues;
  useDateRollover(form);
  const draft = useSheetDraft(form, `crateMove ${customer.id}`);
  const action = useFormAction(form, {
    execute: (submitted, decisions) =>
      draft.write(recordCrateMove, {
        ...parseCounts(submitted),
        customerId: customer.id,
        kind: submitted.kind,
        date: submitted.date,
        chargeAmount: submitted.kind === 'loss' ? parseOptionalMoney(submitted.amount, currency, 'amount') : null,
        decisions,
      }),
    onSuccess: onClose,
  });
  const { kind } = values;
  const { cratesOut, cratesBack } = tryParse(() => parseCounts(values)) ?? NO_CRATES;
  const count = customer.crateCount + (cratesOut ?? 0) - (cratesBack ?? 0);

  return (
    <FormSheet
      title={customer.name}
      form={form}
      action={action}
      submitLabel={t('crates.save')}
      footer={
        <Text role="status" variant="barAction" align="right">
          {t('crates.willHold', { count })}
        </Text>
      }
      onClose={onClose}
    >
      <FormChipGroup
        form={form}
        name="kind"
        label={t('crates.kind')}
        options={CRATE_MOVE_KINDS}
        getLabel={(option) => t(`crates.kinds.${option}`)}
      />
      {kind !== 'loss' && (
        <FormTextField
          form={form}
          name="cratesOut"
          inputMode="numeric"
          label={t(kind === 'opening' ? 'crates.openingCount' : 'crates.fields.cratesOut')}
        />
      )}
      {kind !== 'opening' && (
        <FormTextField
          form={form}
          name="cratesBack"
          inputMode="numeric"
          label={t(kind === 'loss' ? 'crates.lostCount' : 'crates.fields.cratesBack')}
        />
      )}
      {kind === 'loss' && (
        <MoneyField form={form} name="amount" label={t('crates.charge')} hint={t('crates.chargeHint')} />
      )}
      <EntryDateField form={form} name="date" />
    </FormSheet>
  );
}
