import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import { describeLineQuantity } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { SALE_TEXT } from '../../text/selling';
import { IconButton } from '../../ui/button';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useCurrency } from '../common/services';
import { findLineWarning } from './line-warnings';
import type { SaleFormProps } from './sale-form-values';
import { useLineActions } from './use-line-actions';

export function FinishedLines({ items, ...props }: SaleFormProps & { items: ItemSuggestion[] }): ReactNode {
  const currency = useCurrency();
  const lines = useWatch({ control: props.form.control, name: 'finishedLines' });
  const { editFinishedLine, removeFinishedLine } = useLineActions(props);
  return (
    <RowGroup>
      {lines.map((line, index) => {
        const warning = findLineWarning(line, items, currency);
        return (
          <ListRow
            key={index}
            title={line.item}
            subtitle={joinDetails(describeLineQuantity(line, currency), warning)}
            subtitleTone={warning === null ? 'muted' : 'warning'}
            value={formatMoney(line.amount, currency)}
            onPress={() => editFinishedLine(index)}
            actions={
              <IconButton
                icon={X}
                tone="muted"
                label={SALE_TEXT.describeRemoval(line.item)}
                onPress={() => removeFinishedLine(index)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
