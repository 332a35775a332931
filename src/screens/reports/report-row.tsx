import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Column, ItemLink, Row as TableRow, RowLink } from '../../reports/report';
import { joinDetails } from '../../text/format-text';
import { LAYOUT, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Caption } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { useAppNavigation } from '../routes';
import { arrangeRow } from './arrange-row';

interface ReportRowProps {
  columns: Column[];
  row: TableRow;
  onOpenItem?: (item: ItemLink) => void;
}

export function ReportRow({ columns, row, onOpenItem }: ReportRowProps): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const { cells, details = [], link } = row;
  const { main, breakdown } = arrangeRow(t, columns, cells, currency);
  const lines = [...breakdown, ...details.map((detail) => arrangeRow(t, columns, detail, currency).main)];

  function openLink(target: RowLink): void {
    switch (target.kind) {
      case 'item':
        return onOpenItem?.(target);
      case 'customer':
        return navigation.navigate('Ledger', { customerId: target.customerId });
      case 'entry':
        return navigation.navigate('Entry', { entryId: target.entryId });
      case 'expense':
        return navigation.navigate('ExpenseForm', { expenseId: target.expenseId });
      case 'day':
        return navigation.navigate('DayBook', { date: target.date, filter: target.filter });
    }
  }

  const content = (
    <>
      <ListRow {...main} />
      {lines.length > 0 && (
        <View style={styles.lines}>
          {lines.map(({ title, subtitle, value }, index) => (
            <Row key={index} wraps style={styles.line}>
              <Caption style={LAYOUT.shrink}>{joinDetails(title, subtitle)}</Caption>
              <Caption align="right" style={LAYOUT.grow}>
                {value}
              </Caption>
            </Row>
          ))}
        </View>
      )}
    </>
  );
  return link ? <Touchable onPress={() => openLink(link)}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  lines: { gap: 2, marginTop: -SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  line: { rowGap: 0 },
});
