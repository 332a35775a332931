import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ReadContext } from '../../books/context';
import { type CustomerWithOpeningAmount, listCustomersWithOpeningAmounts } from '../../books/customers/customer-list';
import { getNextCustomerNumber } from '../../books/customers/customer-numbers';
import { DEFAULT_CREDIT_DAYS } from '../../books/customers/customer-store';
import { formatPhoneNumber } from '../../domain/phone-number';
import { sumBy } from '../../lib/collections';
import { formatInlineDate } from '../../text/format-date';
import { formatBalance } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { BarLink } from '../../ui/bar-buttons';
import { BlankScreen } from '../../ui/blank-screen';
import { LAYOUT, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { NumberTile } from '../../ui/number-tile';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useSheetState } from '../common/use-draft';
import { useAppNavigation } from '../routes';
import { NotebookForm, type NotebookValues } from './notebook-form';
import { NotebookTermsSheet } from './notebook-terms-sheet';

interface Notebook {
  customers: CustomerWithOpeningAmount[];
  nextNumber: number;
}

async function getNotebook(context: ReadContext): Promise<Notebook> {
  return {
    customers: await listCustomersWithOpeningAmounts(context),
    nextNumber: await getNextCustomerNumber(context),
  };
}

function NotebookRow({ id, customerNumber, name, phone, openingAmount }: CustomerWithOpeningAmount): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<NumberTile number={customerNumber} />}
      title={name}
      subtitle={phone === null ? null : formatPhoneNumber(phone)}
      value={formatBalance(t, openingAmount, currency)}
      valueTone={openingAmount === 0 ? 'muted' : 'text'}
      onPress={() => navigation.navigate('CustomerForm', { customerId: id })}
    />
  );
}

/** Adds customers with their old balances one after another, above a total to check against the notebook. */
export function NotebookScreen(): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const currency = useCurrency();
  const notebook = useBooksQuery(getNotebook);
  const form = useForm<NotebookValues>({
    defaultValues: {
      name: '',
      amount: '',
      phone: null,
      terms: { area: '', creditDays: DEFAULT_CREDIT_DAYS, date: today, owingSince: null },
    },
  });
  const terms = useWatch({ control: form.control, name: 'terms' });
  const [isChangingTerms, setIsChangingTerms] = useSheetState('terms', false);
  if (!notebook) return <BlankScreen />;
  const { customers } = notebook;

  const subtitle = joinDetails(
    terms.area,
    t('ledger.terms', { count: terms.creditDays }),
    t('notebook.asOn', { date: formatInlineDate(t, terms.date, today) }),
    terms.owingSince !== null && t('customers.openingDueOptions.alreadyDue'),
  );
  const footer = (
    <>
      {customers.length > 0 && (
        <Row accessible role="status">
          <Text variant="barCaption" tone="muted" style={LAYOUT.fill}>
            {t('notebook.savedCount', { count: customers.length })}
          </Text>
          <Text variant="figure">
            {formatBalance(
              t,
              sumBy(customers, ({ openingAmount }) => openingAmount),
              currency,
            )}
          </Text>
        </Row>
      )}
      <NotebookForm form={form} {...notebook} />
    </>
  );

  return (
    <Screen
      title={t('notebook.title')}
      subtitle={subtitle}
      actions={<BarLink label={t('common.change')} onPress={() => setIsChangingTerms(true)} />}
      footer={footer}
      scrolls={false}
    >
      <List
        items={customers}
        getKey={(customer) => customer.id}
        renderItem={(customer) => <NotebookRow {...customer} />}
        scrollResetKey={customers.length}
        empty={<Text tone="muted">{t('notebook.instructions')}</Text>}
      />
      {isChangingTerms && (
        <NotebookTermsSheet
          terms={terms}
          onChange={(newTerms) => form.setValue('terms', newTerms)}
          onClose={() => setIsChangingTerms(false)}
        />
      )}
    </Screen>
  );
}
