import type { ReactNode } from 'react';
import type { LedgerSummary } from '../../books/ledger/ledger-page';
import { joinDetails } from '../../text/format-text';
import { CompactButton } from '../../ui/bar-buttons';
import { ButtonRow } from '../../ui/button';
import { Hero } from '../../ui/hero';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { BalanceSummary } from '../common/balance-card';
import { FailureNotice } from '../common/failure-notice';
import { useBusiness } from '../common/services';
import { useCustomerView } from '../customer-view/customer-view-gate';
import { useAppNavigation } from '../routes';
import { useSendMessage } from '../sending/use-send-message';

export function LedgerHero({ account, usualPaymentDays }: LedgerSummary): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();

  const showToCustomer = useCustomerView();
  const { tracksCrates } = useBusiness();
  const sending = useSendMessage();
  const { id: customerId, crateCount } = account;
  const habits = joinDetails(
    usualPaymentDays !== null && t('ledger.usualPaymentDays', { count: usualPaymentDays }),
    tracksCrates && crateCount !== 0 && t('crates.held', { count: crateCount }),
  );
  return (
    <>
      <Hero>
        <BalanceSummary account={account} />
        {habits !== '' && <Caption>{habits}</Caption>}
        <ButtonRow>
          <CompactButton
            label={t('sending.sendBalance')}
            onPress={() => sending.run({ kind: 'balance', customerId })}
          />
          <CompactButton
            label={t('ledger.statement')}
            onPress={() => navigation.navigate('Statement', { customerId })}
          />

          <CompactButton label={t('ledger.showToCustomer')} onPress={() => showToCustomer(customerId)} />
        </ButtonRow>
      </Hero>
      <FailureNotice failure={sending.failure} />
    </>
  );
}
