import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { memoizeContainer } from '../../src/ui/memoize-container';

const renderFrame = jest.fn(({ label, footer, children }) => (
  <View aria-label={label}>
    <Text>{children}</Text>
    {footer !== undefined && <Text testID="footer">{footer}</Text>}
  </View>
));
const Frame = memoizeContainer(renderFrame, ['children', 'footer']);

beforeEach(() => {
  render(<Frame label="Bill">Sardine</Frame>);
  renderFrame.mockClear();
});

test('new content is displayed', () => {
  screen.rerender(<Frame label="Bill">Tuna</Frame>);
  expect(screen.getByText('Tuna')).toBeOnTheScreen();
});

test('new content does not render the container', () => {
  screen.rerender(<Frame label="Bill">Tuna</Frame>);
  expect(renderFrame).not.toHaveBeenCalled();
});

test('a change of any other prop renders the container', () => {
  screen.rerender(<Frame label="Receipt">Sardine</Frame>);
  expect(screen.getByLabelText('Receipt')).toBeOnTheScreen();
});

test('undefined content stays undefined', () => {
  expect(screen.queryByTestId('footer')).toBeNull();
});
