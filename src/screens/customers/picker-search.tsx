import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../ui/button';
import { SearchField } from '../../ui/fields/search-field';
import { Keypad, type KeypadLayout } from '../../ui/keypad';
import { LAYOUT, Row } from '../../ui/layout';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { usePorts } from '../common/services';

const KEYPAD_LAYOUT: KeypadLayout = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['backspace', '0', 'next'],
];

interface PickerSearchProps {
  text: string;
  onChangeText: Dispatch<SetStateAction<string>>;
  /** Opens the customer whose number is typed. Undefined while no customer has it. */
  onSubmit: (() => void) | undefined;
}

function applyKey(text: string, key: string): string {
  const digits = /^\d*$/.test(text) ? text : '';
  return key === 'backspace' ? digits.slice(0, -1) : digits + key;
}

/** The picker's search field, with a large keypad for customer numbers that stays open from one bill to the next. */
export function PickerSearch({ text, onChangeText, onSubmit }: PickerSearchProps): ReactNode {
  const t = useTranslator();
  const { haptics } = usePorts();
  const [isKeypadOpen, setIsKeypadOpen] = useRouteState(false);

  const closeKeypad = useLatestCallback(() => setIsKeypadOpen(false));
  const toggleKeypad = useLatestCallback(() => {
    Keyboard.dismiss();
    setIsKeypadOpen(!isKeypadOpen);
  });

  function pressKey(key: string): void {
    haptics.playFeedback('keyPress');
    if (key === 'next') onSubmit?.();
    else onChangeText((currentText) => applyKey(currentText, key));
  }

  return (
    <>
      <Row style={styles.row}>
        <View style={LAYOUT.fill}>
          <SearchField
            label={t('customers.search')}
            value={text}
            onChangeText={onChangeText}
            onFocus={closeKeypad}
            onSubmitEditing={onSubmit}
          />
        </View>
        <View>
          <Button
            variant={isKeypadOpen ? 'primary' : 'secondary'}
            label="123"
            accessibilityLabel={isKeypadOpen ? t('common.hideKeypad') : t('customers.typeNumber')}
            onPress={toggleKeypad}
          />
        </View>
      </Row>
      {isKeypadOpen && <Keypad layout={KEYPAD_LAYOUT} disabledKeys={onSubmit ? [] : ['next']} onKeyPress={pressKey} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
