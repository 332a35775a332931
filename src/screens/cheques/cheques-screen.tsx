import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Cheque, getChequePage, getPendingChequeTotal } from '../../books/bank/bank-queries';
import type { IsoDate } from '../../domain/date';
import type { ChequeStatus } from '../../domain/entry';
import { isPostDated } from '../../domain/payment';
import { BANK_TEXT, CHEQUE_TEXT } from '../../text/bank';
import { CHEQUE_STATUS_LABELS, ENTRY_BADGE_TEXT, getEntryTitle } from '../../text/entries';
import { formatInlineDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { BadgeProps } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { FilterTabs } from '../../ui/filter-tabs';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { useCurrency, useToday } from '../common/services';
import { useBooksQuery, usePagedQuery } from '../common/use-books-query';
import { useAppNavigation } from '../navigation';
import { type ChequeAction, ChequeButtons } from './cheque-buttons';
import { ChequeSheet } from './cheque-sheets';

function getChequeBadge(cheque: Cheque, today: IsoDate): BadgeProps | null {
  if (cheque.presentedAgainOn !== null) return { label: CHEQUE_TEXT.presentedAgain, tone: 'muted' };
  const isWaiting = cheque.chequeStatus === 'pending' && isPostDated(cheque, today);
  return isWaiting ? { label: ENTRY_BADGE_TEXT.postDated, tone: 'warning' } : null;
}

function ChequeRow({ cheque, onSelect }: { cheque: Cheque; onSelect: (action: ChequeAction) => void }): ReactNode {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const { chequeDate, confirmedOn, bouncedOn } = cheque;
  const dates = joinDetails(
    CHEQUE_TEXT.describeChequeDate(formatInlineDate(chequeDate, today)),
    confirmedOn !== null && CHEQUE_TEXT.describeClearance(formatInlineDate(confirmedOn, today)),
    bouncedOn !== null && CHEQUE_TEXT.describeBounce(formatInlineDate(bouncedOn, today)),
  );
  return (
    <>
      <ListRow
        title={cheque.customerName}
        subtitle={`${joinDetails(getEntryTitle(cheque), cheque.bank)}\n${dates}`}
        badge={getChequeBadge(cheque, today)}
        value={formatMoney(Math.abs(cheque.amount), currency)}
        onPress={() => navigation.navigate('Entry', { entryId: cheque.id })}
      />
      {cheque.presentedAgainOn === null && (
        <View style={styles.buttons}>
          <ChequeButtons cheque={cheque} onSelect={onSelect} />
        </View>
      )}
    </>
  );
}

export function ChequesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const [status, setStatus] = useState<ChequeStatus>('pending');
  const [selection, setSelection] = useState<{ cheque: Cheque; action: ChequeAction } | null>(null);
  const { rows, loadNextPage } = usePagedQuery(getChequePage, status);
  const pending = useBooksQuery(getPendingChequeTotal);
  const receivePayment = (): void => navigation.navigate('CustomerPicker', { target: 'NewPayment' });

  return (
    <Screen
      title={CHEQUE_TEXT.title}
      subtitle={pending && CHEQUE_TEXT.describePending(pending.paymentCount, formatMoney(pending.amount, currency))}
      scrolls={false}
    >
      <FilterTabs label={CHEQUE_TEXT.title} labels={CHEQUE_STATUS_LABELS} value={status} onChange={setStatus} />
      {rows && (
        <List
          scrollResetKey={status}
          items={rows}
          getKey={(cheque) => cheque.id}
          renderItem={(cheque) => <ChequeRow cheque={cheque} onSelect={(action) => setSelection({ cheque, action })} />}
          onEndReached={loadNextPage}
          empty={
            <EmptyState
              icon={Landmark}
              title={CHEQUE_TEXT.empty[status]}
              action={{ label: BANK_TEXT.receivePayment, onPress: receivePayment }}
            />
          }
        />
      )}
      {selection && <ChequeSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
