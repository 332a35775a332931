import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { type AdjustmentRequest, recordAdjustment } from '../../books/adjustments/adjustment-commands';
import type { Transaction } from '../../books/context';
import { type Account, getAccount } from '../../books/customers/account';
import { isDayClosed } from '../../books/entries/guards';
import type { IsoDate } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/entry';
import { type Money, parseMoney } from '../../domain/money';
import { decodePreset } from '../../domain/presets';
import { tryParse } from '../../domain/violation';
import { describeBalance, formatMoney, formatMoneyInput } from '../../text/format-money';
import type { ReasonCode } from '../../text/presets';
import { InlineWarning } from '../../ui/banner';
import { BlankScreen } from '../../ui/blank-screen';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { FieldWithAction } from '../../ui/fields/field-with-action';
import { FormChipGroup } from '../../ui/fields/form-fields';
import { useFormField } from '../../ui/fields/use-form-field';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { ClosedDayNotice } from '../common/closed-day-notice';
import { EntryDateField } from '../common/entry-date-field';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { ReasonField } from '../common/reason-field';
import { useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useDateRollover } from '../common/use-date-rollover';
import { useFormDraft } from '../common/use-draft';
import { ResultingBalance } from '../corrections/correction-effects';
import { useCorrectionPreview } from '../corrections/use-correction-preview';
import { type RouteProps, useAppNavigation } from '../routes';

type Kind = AdjustmentRequest['kind'];

interface AdjustmentValues {
  kind: Kind;
  amount: string;
  method: PaymentMethod;
  date: IsoDate;
  note: string;
}

const REASONS: Record<Kind, ReasonCode[]> = {
  waiver: ['roundedDown', 'goodwill'],
  writeOff: ['shopClosed', 'cannotBeReached', 'willNotPay'],
  charge: ['bankCharge', 'cratesNotReturned', 'transport'],
  refund: ['paidTooMuch', 'accountClosed'],
};

/** The first kind is the default. */
function listAvailableKinds(balance: Money): [Kind, ...Kind[]] {
  if (balance === 0) return ['charge'];
  return balance < 0 ? ['refund', 'charge'] : ['waiver', 'writeOff', 'charge'];
}

function AdjustmentForm({ account }: { account: Account }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const today = useToday();
  const currency = useCurrency();
  const kinds = listAvailableKinds(account.balance);
  const form = useForm<AdjustmentValues>({
    defaultValues: { kind: kinds[0], amount: '', method: 'cash', date: today, note: '' },
  });
  useDateRollover(form);
  const { value: kind, onChange: setKind } = useFormField<AdjustmentValues, Kind>({ form, name: 'kind' });
  const { date, amount } = useWatch({ control: form.control }) as AdjustmentValues;

  function saveAdjustment(tx: Transaction, values: AdjustmentValues, decisions?: Decisions): Promise<number> {
    const request = { ...values, customerId: account.id, amount: parseMoney(values.amount, currency, 'amount') };
    return recordAdjustment(tx, { ...request, decisions });
  }

  const isClosed = useBooksQuery(isDayClosed, date);
  const draft = useFormDraft(form);
  const preview = useCorrectionPreview(form, saveAdjustment, { reasonName: 'note' });
  const action = useFormAction(form, {
    execute: (values, decisions) => draft.write(saveAdjustment, values, decisions),
    onSuccess: navigation.goBack,
  });
  const refundedAmount = kind === 'refund' ? (tryParse(() => parseMoney(amount, currency, 'amount')) ?? 0) : 0;
  const clearedAdvance = Math.max(-account.balance - account.unclearedAmount, 0);
  const footer = (
    <>
      {isClosed && (kind === 'refund' || date !== today) && action.failure === null && <ClosedDayNotice date={date} />}
      {account.unclearedAmount > 0 && refundedAmount > clearedAdvance && (
        <InlineWarning
          message={t('adjustment.unclearedRefund', { amount: formatMoney(account.unclearedAmount, currency) })}
        />
      )}
      {preview?.accounts.map((change) => (
        <ResultingBalance key={change.customerId} account={change} />
      ))}
    </>
  );

  /** A reason from a chip belongs to its kind, and a typed one stays. */
  function selectKind(newKind: Kind): void {
    if (newKind !== kind && decodePreset(form.getValues('note')) !== null)
      form.setValue('note', '', { shouldDirty: true });
    setKind(newKind);
  }

  function fillBalance(): void {
    form.clearErrors('amount');
    form.setValue('amount', formatMoneyInput(account.balance, currency), { shouldDirty: true });
  }

  return (
    <FormScreen
      title={account.distinctName}
      subtitle={describeBalance(t, account.balance, currency)}
      form={form}
      action={action}
      footer={footer}
      submitLabel={t(`adjustment.kinds.${kind}.save`)}
    >
      <ChipGroup
        label={t('adjustment.kind')}
        options={kinds}
        value={kind}
        getLabel={(option) => t(`entryKinds.${option}`)}
        onChange={selectKind}
      />
      <Text tone="muted">{t(`adjustment.kinds.${kind}.hint`)}</Text>
      <FieldWithAction
        action={
          kind !== 'charge' && <Button variant="link" label={t('adjustment.fillBalance')} onPress={fillBalance} />
        }
      >
        <MoneyField form={form} name="amount" label={t('common.amount')} variant="display" />
      </FieldWithAction>
      {kind === 'refund' && (
        <FormChipGroup
          form={form}
          name="method"
          label={t('entry.fields.method')}
          options={PAYMENT_METHODS}
          getLabel={(option) => t(`methods.${option}`)}
        />
      )}
      <ReasonField form={form} name="note" suggestions={REASONS[kind]} />
      <EntryDateField form={form} name="date" />
    </FormScreen>
  );
}

export function AdjustmentScreen({ route }: RouteProps<'Adjustment'>): ReactNode {
  const account = useBooksQuery(getAccount, route.params.customerId);
  return account ? <AdjustmentForm account={account} /> : <BlankScreen />;
}
