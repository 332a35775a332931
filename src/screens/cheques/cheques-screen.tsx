import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Cheque, getChequePage, getPendingChequeTotal } from '../../books/bank/bank-queries';
import type { IsoDate } from '../../domain/date';
import type { ChequeStatus } from '../../domain/entry';
import { isPostDated } from '../../domain/payment';
import { getEntryTitle } from '../../text/entries';
import { formatInlineDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import type { BadgeProps } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { FilterTabs } from '../../ui/filter-tabs';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { useBooksQuery, usePagedQuery } from '../common/use-books-query';
import { useSheetState } from '../common/use-draft';
import { useAppNavigation } from '../routes';
import { type ChequeAction, ChequeButtons } from './cheque-buttons';
import { ChequeSheet } from './cheque-sheets';

function getChequeBadge(t: Translator, cheque: Cheque, today: IsoDate): BadgeProps | null {
  if (cheque.presentedAgainOn !== null) return { label: t('cheques.presentedAgain'), tone: 'muted' };
  const isWaiting = cheque.chequeStatus === 'pending' && isPostDated(cheque, today);
  return isWaiting ? { label: t('entryBadges.postDated'), tone: 'warning' } : null;
}

function ChequeRow({ cheque, onSelect }: { cheque: Cheque; onSelect: (action: ChequeAction) => void }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const { chequeDate, confirmedOn, bouncedOn } = cheque;
  const dates = joinDetails(
    t('cheques.chequeDate', { date: formatInlineDate(t, chequeDate, today) }),
    confirmedOn !== null && t('cheques.clearance', { date: formatInlineDate(t, confirmedOn, today) }),
    bouncedOn !== null && t('cheques.bounce', { date: formatInlineDate(t, bouncedOn, today) }),
  );
  return (
    <>
      <ListRow
        title={cheque.customerName}
        subtitle={`${joinDetails(getEntryTitle(t, cheque), cheque.bank)}\n${dates}`}
        badge={getChequeBadge(t, cheque, today)}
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
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const [status, setStatus] = useState<ChequeStatus>('pending');
  const [selection, setSelection] = useSheetState<{ cheque: Cheque; action: ChequeAction } | null>('cheque', null);
  const { rows, loadNextPage } = usePagedQuery(getChequePage, status);
  const pending = useBooksQuery(getPendingChequeTotal);
  const receivePayment = (): void => navigation.navigate('CustomerPicker', { target: 'NewPayment' });

  return (
    <Screen
      title={t('cheques.title')}
      subtitle={
        pending &&
        t('cheques.pendingTotal', { count: pending.paymentCount, amount: formatMoney(pending.amount, currency) })
      }
      scrolls={false}
    >
      <FilterTabs
        label={t('cheques.title')}
        options={['pending', 'cleared', 'bounced']}
        getLabel={(option) => t(`chequeStatuses.${option}`)}
        value={status}
        onChange={setStatus}
      />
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
              title={t(`cheques.empty.${status}`)}
              action={{ label: t('bank.receivePayment'), onPress: receivePayment }}
            />
          }
        />
      )}
      {selection && <ChequeSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
