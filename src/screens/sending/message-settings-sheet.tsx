import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { setMessageSettings } from '../../books/customers/customer-store';
import type { Customer } from '../../books/tables';
import { CHANNELS } from '../../domain/messages';
import { parsePhoneNumber, splitPhoneNumber } from '../../domain/phone-number';
import { TitledChipGroup } from '../../ui/chips';
import { FormPhoneField } from '../../ui/fields/phone-field';
import { useTranslator } from '../../ui/use-translator';
import { FormSheet } from '../common/form-containers';
import { useBusiness } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useSheetDraft } from '../common/use-draft';
import { CustomerLanguageChips } from '../settings/language-fields';

interface MessageSettingsSheetProps {
  customer: Customer;
  onClose: () => void;
}

/** One customer's phone number, channel and language. */
export function MessageSettingsSheet({ customer, onClose }: MessageSettingsSheetProps): ReactNode {
  const t = useTranslator();
  const { country } = useBusiness();
  const form = useForm({
    defaultValues: {
      phone: splitPhoneNumber(customer.phone, country),
      channel: customer.channel,
      language: customer.language,
    },
  });
  const [channel, language] = useWatch({ control: form.control, name: ['channel', 'language'] });
  const draft = useSheetDraft(form, `messageSettings ${customer.id}`);
  const action = useFormAction(form, {
    execute: ({ phone, ...values }) =>
      draft.write(setMessageSettings, customer.id, {
        ...values,
        phone: parsePhoneNumber(phone.nationalNumber, phone.country),
      }),
    onSuccess: onClose,
  });
  return (
    <FormSheet title={customer.name} form={form} action={action} submitLabel={t('common.save')} onClose={onClose}>
      <FormPhoneField form={form} name="phone" />
      <TitledChipGroup
        label={t('sending.channel')}
        options={CHANNELS}
        value={channel ?? 'whatsapp'}
        getLabel={(option) => t(`sending.channels.${option}`)}
        onChange={(option) => form.setValue('channel', option, { shouldDirty: true })}
      />
      <CustomerLanguageChips
        label={t('languages.title')}
        inheritedLabel={t('languages.usual')}
        value={language}
        onChange={(option) => form.setValue('language', option, { shouldDirty: true })}
      />
    </FormSheet>
  );
}
