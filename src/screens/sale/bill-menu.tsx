import Banknote from 'lucide-react-native/icons/banknote';
import Replace from 'lucide-react-native/icons/replace';
import Tag from 'lucide-react-native/icons/tag';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import type { SaleFormData } from '../../books/sales/sale-form-data';
import type { LineItem } from '../../domain/sale-total';
import { formatLabel } from '../../text/presets';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { type EditorAction, getOpenLine } from './bill-editor';
import type { EditorProps } from './editor-input';
import { addSuggestedRate } from './item-history';
import { ItemSheet } from './item-sheet';

interface BillMenuProps extends EditorProps {
  data: SaleFormData;
  onClose: () => void;
}

/** What only a few bills need. */
export function BillMenu({ editor, dispatch, data, onClose }: BillMenuProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const [isChangingFish, setIsChangingFish] = useRouteState(false);
  const { item, unit, pricing } = getOpenLine(editor);
  const name = formatLabel(t, item);

  function applyAction(action: EditorAction): void {
    onClose();
    dispatch(action);
  }

  function changeItem(choice: LineItem): void {
    applyAction({
      type: 'changeItem',
      item: addSuggestedRate(choice, data, currency),
    });
  }

  if (isChangingFish) return <ItemSheet items={data.items} onSelect={changeItem} onClose={onClose} />;
  return (
    <Sheet title={t('sale.menu')} onClose={onClose}>
      <RowGroup>
        {item !== '' && (
          <ListRow
            icon={Replace}
            title={t('sale.changeItem', { item: name })}
            subtitle={t('sale.changeItemHint')}
            onPress={() => setIsChangingFish(true)}
          />
        )}
        {unit !== null && pricing !== 'amount' && (
          <ListRow
            icon={Banknote}
            title={t('sale.lumpSum')}
            subtitle={t('sale.lumpSumHint', { item: name })}
            onPress={() => applyAction({ type: 'setPricing', pricing: 'amount' })}
          />
        )}
        {unit !== null && pricing === 'amount' && (
          <ListRow
            icon={Weight}
            title={t(`sale.units.${unit}`)}
            subtitle={t('sale.measuredHint', { item: name })}
            onPress={() => applyAction({ type: 'setPricing', pricing: 'rate' })}
          />
        )}
        <ListRow
          icon={Tag}
          title={t('sale.discount')}
          onPress={() => applyAction({ type: 'activateField', field: 'discount' })}
        />
      </RowGroup>
    </Sheet>
  );
}
