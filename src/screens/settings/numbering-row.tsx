import Hash from 'lucide-react-native/icons/hash';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getNextNumber, raiseNextNumbers } from '../../books/business/sequences';
import { parseDecimal } from '../../domain/decimal';
import { COMMON_TEXT } from '../../text/common';
import { SETTINGS_TEXT } from '../../text/settings';
import { FormTextField } from '../../ui/fields/form-fields';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { FormSheet } from '../common/form-containers';
import { useBooks } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useFormCommand } from '../common/use-command';

function NumberingSheet({ bill, receipt, onClose }: { bill: number; receipt: number; onClose: () => void }): ReactNode {
  const books = useBooks();
  const form = useForm({ defaultValues: { nextBillNumber: String(bill), nextReceiptNumber: String(receipt) } });
  const command = useFormCommand(form, {
    execute: (values) =>
      books.write(raiseNextNumbers, {
        bill: parseDecimal(values.nextBillNumber, 0, 'nextBillNumber'),
        receipt: parseDecimal(values.nextReceiptNumber, 0, 'nextReceiptNumber'),
      }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={SETTINGS_TEXT.numbering}
      form={form}
      command={command}
      submitLabel={COMMON_TEXT.save}
      onClose={onClose}
    >
      <Text>{SETTINGS_TEXT.numberingHint}</Text>
      <FormTextField form={form} name="nextBillNumber" label={SETTINGS_TEXT.nextBillNumber} inputMode="numeric" />
      <FormTextField form={form} name="nextReceiptNumber" label={SETTINGS_TEXT.nextReceiptNumber} inputMode="numeric" />
    </FormSheet>
  );
}

export function NumberingRow(): ReactNode {
  const bill = useBooksQuery(getNextNumber, 'bill');
  const receipt = useBooksQuery(getNextNumber, 'receipt');
  const [isOpen, setIsOpen] = useState(false);
  const isLoaded = bill !== undefined && receipt !== undefined;
  return (
    <>
      <ListRow
        icon={Hash}
        title={SETTINGS_TEXT.numbering}
        subtitle={isLoaded ? SETTINGS_TEXT.describeNumbers(bill, receipt) : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isLoaded && <NumberingSheet bill={bill} receipt={receipt} onClose={() => setIsOpen(false)} />}
    </>
  );
}
