import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { type Account, getAccount } from '../../books/customers/account';
import { getLedgerPage } from '../../books/ledger/ledger-page';
import { describeAmountOverdue } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { CUSTOMER_VIEW_TEXT } from '../../text/lock';
import { EmptyState } from '../../ui/empty-state';
import { Card } from '../../ui/layout';
import { List } from '../../ui/list';
import { Caption, Text } from '../../ui/text';
import { EntryRow } from '../shared/entry-row';
import { useCurrency } from '../shared/services';
import { UpiCard } from '../shared/upi-card';
import { useBooksQuery, usePagedQuery } from '../shared/use-books-query';
import { BillSheet } from './bill-sheet';

function BalanceCard({ account: { name, balance, overdueAmount, unclearedAmount } }: { account: Account }): ReactNode {
  const currency = useCurrency();
  return (
    <Card accessible gap="xs">
      <Text tone="muted">{CUSTOMER_VIEW_TEXT.describeAccount(name, balance < 0)}</Text>
      <Text variant="display">{formatMoney(Math.abs(balance), currency)}</Text>
      {overdueAmount > 0 && (
        <Text variant="strong" tone="danger">
          {describeAmountOverdue(formatMoney(overdueAmount, currency))}
        </Text>
      )}
      {unclearedAmount > 0 && (
        <Caption>{CUSTOMER_VIEW_TEXT.describeUncleared(formatMoney(unclearedAmount, currency))}</Caption>
      )}
    </Card>
  );
}

/** Leaves out notes, the credit limit, voided entries and every typed reason. */
export function CustomerLedger({ customerId }: { customerId: number }): ReactNode {
  const account = useBooksQuery(getAccount, customerId);
  const { rows, loadNextPage } = usePagedQuery(getLedgerPage, { customerId, includesVoid: false });
  const [openSaleId, setOpenSaleId] = useState<number | null>(null);
  if (!account || !rows) return null;

  const header = (
    <>
      <BalanceCard account={account} />
      {account.balance > 0 && <UpiCard amount={account.balance} />}
    </>
  );
  return (
    <>
      <List
        items={rows}
        getKey={({ id }) => id}
        renderItem={(row) => (
          <EntryRow entry={row} onPress={row.kind === 'sale' ? () => setOpenSaleId(row.id) : undefined} />
        )}
        header={header}
        empty={<EmptyState icon={ReceiptText} title={CUSTOMER_VIEW_TEXT.empty} />}
        onEndReached={loadNextPage}
      />
      {openSaleId !== null && <BillSheet saleId={openSaleId} onClose={() => setOpenSaleId(null)} />}
    </>
  );
}
