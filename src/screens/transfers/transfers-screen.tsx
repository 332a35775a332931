import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type CustomerPayment,
  getTransferPage,
  getUnreconciledTotal,
  type TransferFilter,
} from '../../books/bank/bank-queries';
import type { TransferPayment } from '../../domain/entry';
import { formatCustomerName } from '../../text/entries';
import { formatRelativeDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FilterTabs } from '../../ui/filter-tabs';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { useBooksQuery, usePagedQuery } from '../common/use-books-query';
import { useSheetState } from '../common/use-draft';
import { useAppNavigation } from '../routes';
import { TransferSheet } from './transfer-sheet';

function TransferRow({
  transfer,
  onToggle,
}: {
  transfer: CustomerPayment<TransferPayment>;
  onToggle: () => void;
}): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const colors = useColors();
  const today = useToday();
  const amount = formatMoney(Math.abs(transfer.amount), useCurrency());
  const isReconciled = transfer.confirmedOn !== null;
  const Icon = isReconciled ? SquareCheck : Square;
  return (
    <ListRow
      title={formatCustomerName(t, transfer)}
      subtitle={joinDetails(
        formatRelativeDate(t, transfer.date, today),
        transfer.bankReference ?? transfer.transferReference,
      )}
      value={amount}
      onPress={() => navigation.navigate('Entry', { entryId: transfer.id })}
      actions={
        <Touchable
          role="checkbox"
          aria-checked={isReconciled}
          aria-label={t('transfers.tick', { transfer: joinDetails(formatCustomerName(t, transfer), amount) })}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <Icon size={26} color={colors.primary} />
        </Touchable>
      }
    />
  );
}

export function TransfersScreen(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const [filter, setFilter] = useState<TransferFilter>('unreconciled');
  const [selectedTransfer, setSelectedTransfer] = useSheetState<CustomerPayment<TransferPayment> | null>(
    'transfer',
    null,
  );
  const { rows, loadNextPage } = usePagedQuery(getTransferPage, filter);
  const total = useBooksQuery(getUnreconciledTotal);
  const receivePayment = (): void => navigation.navigate('CustomerPicker', { target: 'NewPayment' });

  return (
    <Screen
      title={t('transfers.title')}
      subtitle={
        total &&
        t('transfers.unreconciledTotal', { count: total.paymentCount, amount: formatMoney(total.amount, currency) })
      }
      scrolls={false}
      footer={
        <Button
          variant="secondary"
          icon={FileSpreadsheet}
          label={t('transfers.matchStatement')}
          onPress={() => navigation.navigate('BankMatching')}
        />
      }
    >
      <FilterTabs
        label={t('transfers.title')}
        options={['unreconciled', 'reconciled']}
        getLabel={(option) => t(`transfers.filters.${option}`)}
        value={filter}
        onChange={setFilter}
      />
      {rows && (
        <List
          scrollResetKey={filter}
          items={rows}
          getKey={(transfer) => transfer.id}
          renderItem={(transfer) => <TransferRow transfer={transfer} onToggle={() => setSelectedTransfer(transfer)} />}
          onEndReached={loadNextPage}
          empty={
            <EmptyState
              icon={ArrowLeftRight}
              title={t(`transfers.empty.${filter}`)}
              action={{ label: t('bank.receivePayment'), onPress: receivePayment }}
            />
          }
        />
      )}
      {selectedTransfer && <TransferSheet transfer={selectedTransfer} onClose={() => setSelectedTransfer(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ checkbox: { alignItems: 'center' } });
