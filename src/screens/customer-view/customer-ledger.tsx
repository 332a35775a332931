import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { type Account, getAccount } from '../../books/customers/account';
import { getLedgerPage } from '../../books/ledger/ledger-page';
import { listWaitingBills } from '../../books/sales/waiting-bills';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Text } from '../../ui/text';
import { TranslatorContext, useTranslator } from '../../ui/use-translator';
import { BalanceCard } from '../common/balance-card';
import { EntryRow } from '../common/entry-row';
import { useCustomerTranslator } from '../common/languages';
import { useBusiness } from '../common/services';
import { UpiCard } from '../common/upi-card';
import { useBooksQuery, usePagedQuery } from '../common/use-books-query';
import { WaitingBillRows } from '../waiting/waiting-bill-rows';
import { BillSheet } from './bill-sheet';

/** Leaves out notes, the credit limit, voided entries and every typed reason. */
function AccountView({ account }: { account: Account }): ReactNode {
  const t = useTranslator();
  const { tracksCrates } = useBusiness();
  const { id: customerId, crateCount } = account;
  const { rows, loadNextPage } = usePagedQuery(getLedgerPage, { customerId, includesVoid: false });
  const waitingBills = useBooksQuery(listWaitingBills, customerId);
  const [openSaleId, setOpenSaleId] = useState<number | null>(null);
  if (!rows || !waitingBills) return null;

  const header = (
    <>
      <Text role="heading" aria-level={2} variant="figure">
        {account.name}
      </Text>
      <BalanceCard account={account} />
      {tracksCrates && crateCount !== 0 && <Text>{t('slip.cratesHeld', { number: String(crateCount) })}</Text>}
      <WaitingBillRows isReadOnly bills={waitingBills} />
      {account.balance > 0 && <UpiCard />}
    </>
  );
  return (
    <>
      <List
        items={rows}
        getKey={({ id }) => id}
        renderItem={(row) => (
          <EntryRow isForCustomer entry={row} onPress={row.kind === 'sale' ? () => setOpenSaleId(row.id) : undefined} />
        )}
        header={header}
        empty={<EmptyState icon={ReceiptText} title={t('customerView.empty')} />}
        onEndReached={loadNextPage}
      />
      {openSaleId !== null && <BillSheet saleId={openSaleId} onClose={() => setOpenSaleId(null)} />}
    </>
  );
}

export function CustomerLedger({ customerId }: { customerId: number }): ReactNode {
  const getCustomerTranslator = useCustomerTranslator();
  const account = useBooksQuery(getAccount, customerId);
  if (!account) return null;
  return (
    <TranslatorContext value={getCustomerTranslator(account)}>
      <AccountView account={account} />
    </TranslatorContext>
  );
}
