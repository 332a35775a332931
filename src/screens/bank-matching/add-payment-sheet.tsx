import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getAccount } from '../../books/customers/account';
import { recordBankCredit } from '../../books/imports/bank-matches';
import { listPossibleDuplicates } from '../../importing/bank/candidates';
import { findSolePayer } from '../../importing/bank/evidence';
import type { LineMatch, Matching } from '../../importing/bank/match-statement';
import { releaseLine } from '../../importing/bank/reassign-line';
import { formatCustomerName } from '../../text/entries';
import { formatShortDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { Banner } from '../../ui/banner';
import { useTranslator } from '../../ui/use-translator';
import { EntryDateField } from '../common/entry-date-field';
import { useCurrency, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { CorrectionSheet } from '../corrections/correction-sheet';
import { CustomerField, CustomerSheet } from '../customers/customer-sheet';
import { LineCard } from './line-row';

interface AddPaymentSheetProps {
  matching: Matching;
  match: LineMatch;
  onSuccess: () => void;
  onClose: () => void;
}

function AddPaymentForm({
  matching,
  match,
  initialCustomerId,
  ...callbacks
}: AddPaymentSheetProps & { initialCustomerId: number }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const currency = useCurrency();
  const { line } = match;
  const form = useForm({ defaultValues: { customerId: initialCustomerId, date: line.date } });
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const customer = useBooksQuery(getAccount, customerId);
  const [duplicate] = listPossibleDuplicates(matching, match, customerId);
  if (!customer) return null;

  return (
    <CorrectionSheet
      draftKey={`addPayment ${line.date} ${line.amount} ${line.fingerprint}`}
      title={t('bankMatching.addPayment')}
      submitLabel={t(duplicate ? 'bankMatching.saveAnyway' : 'bankMatching.savePayment')}
      form={form}
      command={async (tx, values, decisions) => {
        await releaseLine(tx, match, decisions);
        await recordBankCredit(tx, { ...values, line, decisions });
      }}
      {...callbacks}
    >
      <LineCard line={line} />
      {duplicate && (
        <Banner
          tone="warning"
          message={t('bankMatching.possibleDuplicate', {
            customerName: formatCustomerName(t, duplicate),
            amount: formatMoney(line.amount, currency),
            date: formatShortDate(t, duplicate.date, today),
          })}
        />
      )}
      <CustomerField name={customer.distinctName} onChange={(id) => form.setValue('customerId', id)} />
      <EntryDateField form={form} name="date" minDate={line.date} />
    </CorrectionSheet>
  );
}

/** Records a credit as a new payment. It starts with the customer whom the narration names, or asks for one. */
export function AddPaymentSheet(props: AddPaymentSheetProps): ReactNode {
  const [customerId, setCustomerId] = useState(findSolePayer(props.match.line)?.id);
  if (customerId === undefined)
    return <CustomerSheet onSelect={({ id }) => setCustomerId(id)} onClose={props.onClose} />;
  return <AddPaymentForm {...props} initialCustomerId={customerId} />;
}
