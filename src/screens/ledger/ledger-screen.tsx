import BookOpen from 'lucide-react-native/icons/book-open';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { getAccount } from '../../books/customers/account';
import { getLedgerPage } from '../../books/ledger/ledger-page';
import { joinDetails } from '../../text/format-text';
import { BlankScreen } from '../../ui/blank-screen';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { BalanceCard } from '../common/balance-card';
import { EntryRow } from '../common/entry-row';
import { FailureNotice } from '../common/failure-notice';
import { useBooksQuery, usePagedQuery } from '../common/use-books-query';
import { offerCall, useShare } from '../common/use-share';
import type { RouteProps } from '../routes';
import { SavedEntryBanner } from '../saved-entry/saved-entry-banner';
import { useSavedEntry } from '../saved-entry/saved-entry-context';
import { ArchivedBanner } from './archived-banner';
import { LedgerActions } from './ledger-actions';
import { LedgerMenu } from './ledger-menu';

export function LedgerScreen({ navigation, route }: RouteProps<'Ledger'>): ReactNode {
  const t = useTranslator();
  const { customerId } = route.params;
  const account = useBooksQuery(getAccount, customerId);
  const { rows, loadNextPage } = usePagedQuery(getLedgerPage, { customerId, includesVoid: true });
  const savedEntry = useSavedEntry();
  const share = useShare();
  if (!account || !rows) return <BlankScreen />;
  const { phone } = account;

  const actions = (
    <>
      {phone !== null && (
        <IconButton
          icon={Phone}
          label={t('ledger.call')}
          onPress={() => share.run((sharing) => offerCall(sharing, phone))}
        />
      )}
      <LedgerMenu customer={account} />
    </>
  );
  const footer = (
    <>
      <FailureNotice failure={share.failure} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('ledger.receivePayment')}
          onPress={() => navigation.navigate('NewPayment', { customerId })}
        />
        <Button
          icon={Plus}
          label={t('ledger.newSale')}
          onPress={() => navigation.navigate('NewSale', { customerId })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={account.name}
      subtitle={joinDetails(account.area, t('ledger.terms', { count: account.creditDays }))}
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
        empty={<EmptyState icon={BookOpen} title={t('ledger.empty')} message={t('ledger.emptyHint')} />}
      />
    </Screen>
  );
}
