import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Text } from 'react-native';
import { List } from '../../src/ui/list';
import { pressControl, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

function createLayoutEvent(height: number) {
  return { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } };
}

describe('a list', () => {
  const buildList = (rowCount: number) => (
    <List items={[...Array(rowCount).keys()]} getKey={String} renderItem={(index) => <Text>{`Row ${index}`}</Text>} />
  );

  test('shows a screen of rows before any layout event', () => {
    render(buildList(200));
    expect(screen.getAllByText(/^Row/)).toHaveLength(10);
  });

  test("survives a row's layout event that arrives after the row has gone", async () => {
    render(buildList(200));
    let cell = screen.getByText('Row 5');
    while (!cell.props.onLayout) cell = cell.parent;
    const { onLayout } = cell.props;

    screen.rerender(buildList(1));
    await act(async () => onLayout(createLayoutEvent(60)));
    expect(screen.getAllByText(/^Row/)).toHaveLength(1);
  });
});

describe('with a keyboard 300 high over a bottom inset of 24', () => {
  function getKeyboardPadding(element) {
    while (element.type !== KeyboardAvoidingView) element = element.parent;
    return element.instance.state.bottom;
  }

  beforeEach(async () => {
    const phone = createTestPhone();
    await openPhoneBooks(phone);
    await renderApp(phone).navigateTo('Backup');
    await screen.findByText('Without Google');
    for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
      await act(async () => fireEvent(view.children[0], 'layout', createLayoutEvent(740)));
    }
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 440 } }));
  });

  test('a screen adds only the rest to its inset', () => {
    expect(getKeyboardPadding(screen.getByText('Without Google'))).toBe(276);
  });

  test('a sheet that opens while it is up stays above it', async () => {
    await pressControl(/^Save a backup file/);
    expect(getKeyboardPadding(await screen.findByText('Save the file'))).toBe(276);
  });
});
