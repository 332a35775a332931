import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getNextNumber, raiseNextNumbers } from '../../books/business/sequences';
import { parseDecimal } from '../../domain/decimal';
import { FormTextField } from '../../ui/fields/form-fields';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FormSheet } from '../common/form-containers';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useSheetDraft, useSheetState } from '../common/use-draft';

function NumberingSheet({ bill, receipt, onClose }: { bill: number; receipt: number; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const form = useForm({ defaultValues: { nextBillNumber: String(bill), nextReceiptNumber: String(receipt) } });
  const draft = useSheetDraft(form, 'numbering');
  const action = useFormAction(form, {
    execute: (values) =>
      draft.write(raiseNextNumbers, {
        bill: parseDecimal(values.nextBillNumber, 0, 'nextBillNumber'),
        receipt: parseDecimal(values.nextReceiptNumber, 0, 'nextReceiptNumber'),
      }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('settings.numbering')}
      form={form}
      action={action}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Text>{t('settings.numberingHint')}</Text>
      <FormTextField form={form} name="nextBillNumber" label={t('settings.nextBillNumber')} inputMode="numeric" />
      <FormTextField form={form} name="nextReceiptNumber" label={t('settings.nextReceiptNumber')} inputMode="numeric" />
    </FormSheet>
  );
}

export function NumberingRow(): ReactNode {
  const t = useTranslator();
  const bill = useBooksQuery(getNextNumber, 'bill');
  const receipt = useBooksQuery(getNextNumber, 'receipt');
  const [isOpen, setIsOpen] = useSheetState('numbering', false);
  const isLoaded = bill !== undefined && receipt !== undefined;
  return (
    <>
      <ListRow
        icon={Hash}
        title={t('settings.numbering')}
        subtitle={isLoaded ? t('settings.numbers', { bill: String(bill), receipt: String(receipt) }) : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isLoaded && <NumberingSheet bill={bill} receipt={receipt} onClose={() => setIsOpen(false)} />}
    </>
  );
}
