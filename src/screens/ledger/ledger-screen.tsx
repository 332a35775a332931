import BookOpen from 'lucide-react-native/icons/book-open';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { getAccount } from '../../books/customers/account';
import { getLedgerPage } from '../../books/ledger/ledger-page';
import { LEDGER_TEXT } from '../../text/customers';
import { joinDetails } from '../../text/format-text';
import { BlankScreen } from '../../ui/blank-screen';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import type { RouteProps } from '../navigation';
import { SavedEntryBanner } from '../saved-entry/saved-entry-banner';
import { useSavedEntry } from '../saved-entry/saved-entry-context';
import { offerCall } from '../common/contact';
import { EntryRow } from '../common/entry-row';
import { useBooksQuery, usePagedQuery } from '../common/use-books-query';
import { useShare } from '../common/use-share';
import { ArchivedBanner } from './archived-banner';
import { BalanceCard } from './balance-card';
import { LedgerActions } from './ledger-actions';
import { LedgerMenu } from './ledger-menu';

export function LedgerScreen({ navigation, route }: RouteProps<'Ledger'>): ReactNode {
  const { customerId } = route.params;
  const account = useBooksQuery(getAccount, customerId);
  const { rows, loadNextPage } = usePagedQuery(getLedgerPage, { customerId, includesVoid: true });
  const savedEntry = useSavedEntry();
  const { share, failureBanner } = useShare();
  if (!account || !rows) return <BlankScreen />;
  const { phone } = account;

  const actions = (
    <>
      {phone !== null && (
        <IconButton
          icon={Phone}
          label={LEDGER_TEXT.call}
          onPress={() => share((sharing) => offerCall(sharing, phone))}
        />
      )}
      <LedgerMenu customer={account} />
    </>
  );
  const footer = (
    <>
      {failureBanner}
      <ButtonRow>
        <Button
          variant="secondary"
          label={LEDGER_TEXT.receivePayment}
          onPress={() => navigation.navigate('NewPayment', { customerId })}
        />
        <Button
          icon={Plus}
          label={LEDGER_TEXT.newSale}
          onPress={() => navigation.navigate('NewSale', { customerId })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={account.name}
      subtitle={joinDetails(account.area, LEDGER_TEXT.describeTerms(account.creditDays))}
      actions={actions}
      footer={footer}
      scrolls={false}
    >
      <List
        items={rows}
        getKey={(row) => row.id}
        renderItem={(row) => <EntryRow entry={row} onPress={() => navigation.navigate('Entry', { entryId: row.id })} />}
        onEndReached={loadNextPage}
        scrollResetKey={savedEntry?.entries[0].id}
        header={
          <>
            <SavedEntryBanner />
            {account.archivedAt !== null && <ArchivedBanner customerId={customerId} />}
            <BalanceCard account={account} />
            <LedgerActions customerId={customerId} />
          </>
        }
        empty={<EmptyState icon={BookOpen} title={LEDGER_TEXT.empty} message={LEDGER_TEXT.emptyHint} />}
      />
    </Screen>
  );
}
