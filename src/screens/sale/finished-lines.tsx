import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import { describeLineQuantity } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import { IconButton } from '../../ui/button';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { findLineWarning } from './line-warnings';
import type { SaleFormProps } from './sale-form-values';
import { useLineActions } from './use-line-actions';

export function FinishedLines({ items, ...props }: SaleFormProps & { items: ItemSuggestion[] }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const lines = useWatch({ control: props.form.control, name: 'finishedLines' });
  const { editFinishedLine, removeFinishedLine } = useLineActions(props);
  return (
    <RowGroup>
      {lines.map((line, index) => {
        const warning = findLineWarning(t, line, items, currency);
        return (
          <ListRow
            key={index}
            title={formatLabel(t, line.item)}
            subtitle={joinDetails(describeLineQuantity(t, line, currency), warning)}
            subtitleTone={warning === null ? 'muted' : 'warning'}
            value={formatMoney(line.amount, currency)}
            onPress={() => editFinishedLine(index)}
            actions={
              <IconButton
                icon={X}
                tone="muted"
                label={t('sale.removal', { item: formatLabel(t, line.item) })}
                onPress={() => removeFinishedLine(index)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
