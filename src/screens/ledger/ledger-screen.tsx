import BookOpen from 'lucide-react-native/icons/book-open';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getOwnerLedgerPage, type LedgerEntry } from '../../books/ledger/ledger-page';
import { joinDetails } from '../../text/format-text';
import { BlankScreen } from '../../ui/blank-screen';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { offerCall } from '../common/share-offers';
import { usePagedQuery } from '../common/use-books-query';
import { useSheetState } from '../common/use-draft';
import { useOpenScreen } from '../common/use-open-screen';
import { useShare } from '../common/use-share';
import type { RouteProps } from '../routes';
import { SavedEntryBanner } from '../saved-entry/saved-entry-banner';
import { useSavedEntryKey } from '../saved-entry/saved-entry-context';
import { WaitingBillRows } from '../waiting/waiting-bill-rows';
import { ArchivedBanner } from './archived-banner';
import { LedgerHero } from './ledger-hero';
import { LedgerMenu } from './ledger-menu';
import { LedgerColumnHeadings, LedgerEntryRow } from './ledger-row';

type LedgerItem = LedgerEntry | 'headings';

const MIN_HEIGHTS = { hero: 135, headings: 28, entry: 52, day: 23 };

function getMinRowHeight(item: LedgerItem): number {
  return item === 'headings' ? MIN_HEIGHTS.headings : MIN_HEIGHTS.entry + (item.startsDay ? MIN_HEIGHTS.day : 0);
}

export function LedgerScreen({ navigation, route }: RouteProps<'Ledger'>): ReactNode {
  const t = useTranslator();
  const { customerId } = route.params;
  const { rows, summary, loadNextPage } = usePagedQuery(getOwnerLedgerPage, customerId);
  const savedEntryKey = useSavedEntryKey();
  const [isMenuOpen, setIsMenuOpen] = useSheetState('menu', false);
  const share = useShare();
  const { openScreen } = useOpenScreen();
  const openEntry = useLatestCallback((entryId: number) => navigation.navigate('Entry', { entryId }));
  const renderItem = (item: LedgerItem): ReactNode =>
    item === 'headings' ? <LedgerColumnHeadings /> : <LedgerEntryRow entry={item} onSelect={openEntry} />;
  if (!summary || !rows) return <BlankScreen />;
  const { account } = summary;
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
      <IconButton icon={EllipsisVertical} label={t('ledger.moreActions')} onPress={() => setIsMenuOpen(true)} />
    </>
  );
  const footer = (
    <>
      <SavedEntryBanner />
      <FailureNotice failure={share.failure} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('ledger.receivePayment')}
          onPress={() => void openScreen('NewPayment', { customerId })}
        />
        <Button icon={Plus} label={t('ledger.newSale')} onPress={() => void openScreen('NewSale', { customerId })} />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      hasHero
      title={account.name}
      subtitle={joinDetails(
        t('ledger.customerNumber', { number: String(account.customerNumber) }),
        account.area,
        t('ledger.terms', { count: account.creditDays }),
      )}
      actions={actions}
      footer={footer}
      scrolls={false}
    >
      <List<LedgerItem>
        items={rows.length === 0 ? rows : ['headings', ...rows]}
        getKey={(item) => (item === 'headings' ? item : item.id)}
        renderItem={renderItem}
        occupiedHeight={MIN_HEIGHTS.hero}
        getMinRowHeight={getMinRowHeight}
        onEndReached={loadNextPage}
        scrollResetKey={savedEntryKey}
        header={
          <>
            <LedgerHero {...summary} />
            {account.archivedAt !== null && <ArchivedBanner customerId={customerId} />}
            <WaitingBillRows bills={summary.waitingBills} />
          </>
        }
        empty={<EmptyState icon={BookOpen} title={t('ledger.empty')} message={t('ledger.emptyHint')} />}
      />
      {isMenuOpen && <LedgerMenu customer={account} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
