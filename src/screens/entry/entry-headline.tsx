import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EntrySummary } from '../../books/entries/entry-summary';
import { isVoid } from '../../domain/entry';
import { COMMON_TEXT } from '../../text/common';
import { BALANCE_DIRECTION_LABELS, ENTRY_TEXT } from '../../text/entry-details';
import { formatMoney } from '../../text/format-money';
import { Badge } from '../../ui/badge';
import { Card, LAYOUT, Row, RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Caption, Text } from '../../ui/text';
import { getEntryBadge } from '../common/entry-row';
import { useCurrency, useToday } from '../common/services';
import { useAppNavigation } from '../navigation';

function getAmountLabel({ kind, amount }: EntrySummary): string {
  if (kind === 'sale') return COMMON_TEXT.total;
  if (kind === 'payment') return ENTRY_TEXT.received;
  if (kind === 'refund') return ENTRY_TEXT.refunded;
  return amount < 0 ? BALANCE_DIRECTION_LABELS.less : BALANCE_DIRECTION_LABELS.more;
}

/** The amount and state of an entry, and a link to its customer's ledger. */
export function EntryHeadline({ entry }: { entry: EntrySummary }): ReactNode {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const badge = getEntryBadge(entry, useToday());
  return (
    <RowGroup>
      <Card gap="xs">
        <Caption>{getAmountLabel(entry)}</Caption>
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
        subtitle={ENTRY_TEXT.openLedger}
        onPress={() => navigation.navigate('Ledger', { customerId: entry.customerId })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ struckOut: { textDecorationLine: 'line-through' } });
