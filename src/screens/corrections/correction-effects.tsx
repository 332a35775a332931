import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AuditRecord } from '../../books/audit/audit-records';
import type { AccountChange, CorrectionPreview, DebitChange } from '../../books/previews/preview-correction';
import { getEntryTitle } from '../../text/entries';
import { formatBalance, formatMoney } from '../../text/format-money';
import { LAYOUT, Row, Section } from '../../ui/layout';
import { ListRow, ValueRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { describeAuditChanges, describeAuditSubject } from '../audit/audit-wording';
import { useCurrency } from '../common/services';

const MAX_LISTED_DEBITS = 4;

function RecordRow({ record }: { record: AuditRecord }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { action, entity, entry } = record;
  const title = describeAuditSubject(t, record);
  if (entry === null || entity === 'dispute' || (action !== 'create' && action !== 'void')) {
    const changes = describeAuditChanges(t, { ...record, reason: null }, currency);
    return <ListRow title={title} subtitle={changes.join('\n')} subtitleTone="text" />;
  }
  return (
    <ListRow
      title={title}
      subtitle={t(`correction.actions.${action}`)}
      subtitleTone={action === 'void' ? 'danger' : 'text'}
      value={formatMoney(Math.abs(entry.amount), currency)}
      isStruckOut={action === 'void'}
    />
  );
}

function DebitRow({ change: { debit, previousOpenAmount, openAmount } }: { change: DebitChange }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const amount = formatMoney(openAmount, currency);
  const key = previousOpenAmount === 0 ? 'correction.reopens' : 'correction.willHaveLeft';
  return (
    <ValueRow
      label={getEntryTitle(t, debit)}
      value={openAmount === 0 ? t('correction.willBeSettled') : t(key, { amount })}
    />
  );
}

/** Each record that a correction changes, then the bills that it leaves more or less paid. */
export function CorrectionEffects({ preview }: { preview: CorrectionPreview }): ReactNode {
  const t = useTranslator();
  const debitChanges = preview.accounts.flatMap((account) => account.debitChanges);
  const unlistedCount = debitChanges.length - MAX_LISTED_DEBITS;
  return (
    <Section title={t('correction.effects')}>
      {preview.records.map((record) => (
        <RecordRow key={record.id} record={record} />
      ))}
      {debitChanges.slice(0, MAX_LISTED_DEBITS).map((change) => (
        <DebitRow key={change.debit.id} change={change} />
      ))}
      {unlistedCount > 0 && <ValueRow label={t('correction.moreDebits', { count: unlistedCount })} value="" />}
      {preview.accounts.map(
        ({ customerId, name, crateCount, previousCrateCount }) =>
          crateCount !== previousCrateCount && (
            <ValueRow key={customerId} label={name} value={t('crates.willHold', { count: crateCount })} />
          ),
      )}
    </Section>
  );
}

export function ResultingBalance({
  account: { name, previousBalance, balance },
}: {
  account: AccountChange;
}): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  return (
    <Row accessible role="status" aria-live="polite" style={styles.balance}>
      <View style={LAYOUT.fill}>
        <Text variant="barCaption" numberOfLines={2}>
          {t(balance < 0 ? 'correction.willHaveAdvance' : 'correction.willOwe', { name })}
        </Text>
        <Text variant="barCaption" tone="muted">
          {balance === previousBalance
            ? t('correction.sameBalance')
            : t('correction.balanceNow', { balance: formatBalance(t, previousBalance, currency) })}
        </Text>
      </View>
      <Text variant="figure" tone={balance < 0 ? 'warning' : 'text'}>
        {formatMoney(Math.abs(balance), currency)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ balance: { paddingTop: SPACING.sm } });
