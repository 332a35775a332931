import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { saveBusiness } from '../../books/business/business';
import { FormTextField } from '../../ui/fields/form-fields';
import { ListRow } from '../../ui/list-row';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FormSheet } from '../common/form-containers';
import { useBusiness } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useSheetDraft, useSheetState } from '../common/use-draft';
import { CustomerLanguageChips } from './language-fields';

function MessageSettingSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslator();
  const business = useBusiness();
  const form = useForm({
    defaultValues: { customerLanguage: business.customerLanguage, reminderLine: business.reminderLine ?? '' },
  });
  const customerLanguage = useWatch({ control: form.control, name: 'customerLanguage' });
  const draft = useSheetDraft(form, 'messageSetting');
  const action = useFormAction(form, { execute: (values) => draft.write(saveBusiness, values), onSuccess: onClose });
  return (
    <FormSheet
      title={t('sending.businessSettings')}
      form={form}
      action={action}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <CustomerLanguageChips
        label={t('languages.forCustomers')}
        inheritedLabel={t('languages.sameAsApp')}
        value={customerLanguage}
        onChange={(language) => form.setValue('customerLanguage', language, { shouldDirty: true })}
      />
      <Caption>{t('languages.forCustomersHint')}</Caption>
      <FormTextField
        form={form}
        name="reminderLine"
        label={t('sending.reminderLine')}
        hint={t('sending.reminderLineHint')}
      />
    </FormSheet>
  );
}

export function MessageSettingRow(): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useSheetState('messageSetting', false);
  return (
    <>
      <ListRow
        icon={MessageCircle}
        title={t('sending.businessSettings')}
        subtitle={t('sending.businessSettingsHint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MessageSettingSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
