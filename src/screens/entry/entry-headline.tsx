import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EntrySummary } from '../../books/entries/entry-summary';
import { isVoid } from '../../domain/entry';
import { formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import { Badge } from '../../ui/badge';
import { Card, LAYOUT, Row, RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Caption, Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { getEntryBadge } from '../common/entry-row';
import { useCurrency, useToday } from '../common/services';
import { useAppNavigation } from '../routes';

function getAmountLabel(t: Translator, { kind, amount }: EntrySummary): string {
  if (kind === 'sale') return t('common.total');
  if (kind === 'payment') return t('entry.received');
  if (kind === 'refund') return t('entry.refunded');
  return amount < 0 ? t('entry.directions.less') : t('entry.directions.more');
}

/** The amount and state of an entry, and a link to its customer's ledger. */
export function EntryHeadline({ entry }: { entry: EntrySummary }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const badge = getEntryBadge(t, entry, useToday());
  return (
    <RowGroup>
      <Card gap="xs">
        <Caption>{getAmountLabel(t, entry)}</Caption>
        <Row wraps>
          <Text
            variant="display"
            tone={isVoid(entry) ? 'muted' : 'text'}
            style={[LAYOUT.grow, isVoid(entry) && styles.struckOut]}
          >
            {formatMoney(Math.abs(entry.amount), currency)}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
      </Card>
      <ListRow
        title={entry.customerName}
        subtitle={t('entry.openLedger')}
        onPress={() => navigation.navigate('Ledger', { customerId: entry.customerId })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ struckOut: { textDecorationLine: 'line-through' } });
