import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { getListRowHeight, List } from '../../src/ui/list';

const SCREEN_HEIGHT = 740;
const NAMES = Array.from({ length: 11 }, (_, index) => `Stall ${index + 1}`);

beforeEach(() => {
  render(
    <List
      items={NAMES}
      getKey={String}
      renderItem={(name) => <Text>{name}</Text>}
      getMinRowHeight={getListRowHeight}
    />,
  );
});

const countCells = () => screen.getAllByText(/^Stall/).length;

test('a list at its top holds only the rows that fill the screen', () => {
  expect(countCells()).toBe(10);
});

test('a list that leaves out a row is tall enough to scroll', () => {
  const { contentContainerStyle } = screen.UNSAFE_getByType(ScrollView).props;
  expect(StyleSheet.flatten(contentContainerStyle).minHeight).toBeGreaterThanOrEqual(SCREEN_HEIGHT);
});

test('a scroll gives a list all its rows', () => {
  const size = { width: 360, height: SCREEN_HEIGHT };
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 0, y: 1 }, contentSize: size, layoutMeasurement: size },
  });
  expect(countCells()).toBe(11);
});
