import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COUNTER_METHODS } from '../../domain/sale-terms';
import { formatMoney, formatMoneyInput } from '../../text/format-money';
import { BarButton } from '../../ui/bar-buttons';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chips';
import { LAYOUT, Row } from '../../ui/layout';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import type { PaidShortcut } from './bill-editor';
import { EditorInput, type EditorProps } from './editor-input';
import { ChipRow } from './line-chips';
import type { PaidShortcuts } from './parse-bill';

const SHORTCUTS: PaidShortcut[] = ['oldBalance', 'thisBill', 'everything'];

/** Takes the place of the fish and the line's fields while the paid amount is typed. */
export function PaidNowFields({ editor, dispatch, shortcuts }: EditorProps & { shortcuts: PaidShortcuts }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  if (!editor.paid) return null;
  const { method, amount, shortcut } = editor.paid;

  function renderShortcut(option: PaidShortcut): ReactNode {
    const optionAmount = shortcuts[option];
    if (optionAmount === undefined) return null;
    return (
      <Chip
        isCompact
        key={option}
        label={formatMoney(optionAmount, currency)}
        detail={t(`sale.paidShortcuts.${option}`)}
        isSelected={option === shortcut}
        onPress={() => dispatch({ type: 'choosePaidShortcut', shortcut: option })}
      />
    );
  }

  return (
    <>
      <Row style={styles.methods}>
        <Row role="radiogroup" aria-label={t('sale.paidMethod')} style={LAYOUT.shrink}>
          {COUNTER_METHODS.map((option) => (
            <Chip
              isCompact
              key={option}
              label={t(`sale.paidMethods.${option}`)}
              isSelected={option === method}
              onPress={() => dispatch({ type: 'setPaidMethod', method: option })}
            />
          ))}
        </Row>
        <BarButton
          label={t('sale.fish')}
          accessibilityLabel={t('sale.backToFish')}
          onPress={() => dispatch({ type: 'returnToLine' })}
        />
      </Row>
      <EditorInput
        editor={editor}
        dispatch={dispatch}
        field="paidAmount"
        value={shortcut === null ? amount : formatMoneyInput(shortcuts[shortcut] ?? null, currency)}
        label={t('sale.paidNow')}
        trailing={
          <IconButton
            icon={X}
            tone="muted"
            label={t('sale.removePaidNow')}
            onPress={() => dispatch({ type: 'removePaid' })}
          />
        }
      />
      <ChipRow>{SHORTCUTS.map(renderShortcut)}</ChipRow>
    </>
  );
}

const styles = StyleSheet.create({ methods: { justifyContent: 'space-between' } });
