import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { type CustomerWithBalance, saveCustomerWithBalance } from '../../books/adjustments/opening-balance';
import type { CustomerListItem } from '../../books/customers/customer-list';
import type { Currency } from '../../domain/currency';
import { parseOptionalMoney } from '../../domain/money';
import { formatPhoneNumber } from '../../domain/phone-number';
import { createDuplicateCustomerFinder } from '../../domain/similar-names';
import { CompactButton } from '../../ui/bar-buttons';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { FormTextField } from '../../ui/fields/form-fields';
import { LAYOUT, Row } from '../../ui/layout';
import { useTapGuard } from '../../ui/tap-guard';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { LeaveGuard } from '../common/leave-guard';
import { MoneyField } from '../common/money-field';
import { useCurrency } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useFormDraft } from '../common/use-draft';
import { DuplicateWarning } from './duplicate-warning';
import type { NotebookTerms } from './notebook-terms-sheet';
import { useContactPicker } from './use-contact-picker';

export interface NotebookValues {
  name: string;
  amount: string;
  /** In E.164 form. Only a contact sets it. */
  phone: string | null;
  terms: NotebookTerms;
}

type NotebookField = 'name' | 'amount';

interface NotebookFormProps {
  form: UseFormReturn<NotebookValues>;
  customers: CustomerListItem[];
  nextNumber: number;
}

function parseNotebookRow({ name, phone, amount, terms }: NotebookValues, currency: Currency): CustomerWithBalance {
  const { area, creditDays, date, owingSince } = terms;
  return {
    customer: { name, phone, area, creditDays },
    openingBalance: { amount: parseOptionalMoney(amount, currency, 'amount') ?? 0, date, owingSince },
  };
}

/** One customer at a time. Next moves from the name to the old balance, and from there saves and starts again. */
export function NotebookForm({ form, customers, nextNumber }: NotebookFormProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const draft = useFormDraft(form);
  const [name, amount, phone] = useWatch({ control: form.control, name: ['name', 'amount', 'phone'] });
  const finder = useMemo(() => createDuplicateCustomerFinder(customers), [customers]);
  const [activeField, setActiveField] = useState<NotebookField>('name');
  useTapGuard(activeField);
  const isBlank = name.trim() === '' && amount.trim() === '';

  function focusField(field: NotebookField): void {
    setActiveField(field);
    form.setFocus(field);
  }

  const save = useFormAction(form, {
    isSingleUse: false,
    execute: (values) => draft.write(saveCustomerWithBalance, parseNotebookRow(values, currency)),
    onSuccess() {
      focusField('name');
      // The terms stay a change from the defaults, so that the draft keeps them.
      const terms = form.getValues('terms');
      form.reset(undefined, { keepFieldsRef: true });
      form.setValue('terms', terms);
    },
  });
  const contactPicker = useContactPicker({ name, phone }, (identity) => {
    form.clearErrors('name');
    form.setValue('name', identity.name);
    form.setValue('phone', identity.phone);
    focusField('amount');
  });

  function moveToNext(): void {
    if (isBlank) focusField('name');
    else if (amount === '' && activeField === 'name') focusField('amount');
    else save.run();
  }

  const fieldProps = {
    variant: 'barAction',
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: moveToNext,
  } as const;
  return (
    <>
      <FailureNotice failure={save.failure ?? (isBlank ? contactPicker.failure : null)} />
      <DuplicateWarning duplicate={finder.findByPhone(phone) ?? finder.findByName(name)} />
      {phone !== null && (
        <Row>
          <Text variant="barAction" style={LAYOUT.fill}>
            {formatPhoneNumber(phone)}
          </Text>
          <IconButton icon={X} label={t('notebook.removePhone')} onPress={() => form.setValue('phone', null)} />
        </Row>
      )}
      <Row style={styles.fields}>
        <View style={styles.name}>
          <FormTextField
            autoFocus
            form={form}
            name="name"
            label={t('customers.name')}
            labelDetail={t('ledger.customerNumber', { number: String(nextNumber) })}
            autoCapitalize="words"
            onFocus={() => setActiveField('name')}
            {...fieldProps}
          />
        </View>
        <View style={styles.amount}>
          <MoneyField
            form={form}
            name="amount"
            label={t('notebook.oldBalance')}
            onFocus={() => setActiveField('amount')}
            {...fieldProps}
          />
        </View>
      </Row>
      <ButtonRow>
        <CompactButton label={t('customers.fromContacts')} onPress={contactPicker.run} />
        <Button label={t('notebook.next')} onPress={moveToNext} />
      </ButtonRow>
      <LeaveGuard isDirty={!isBlank} isSaved={() => false} />
    </>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' }, name: { flex: 3 }, amount: { flex: 2 } });
