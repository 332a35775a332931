import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LAYOUT } from './layout';
import { useColors } from './theme';

/** Fills the few milliseconds before a local query's first result, where a spinner would only flash. */
export function BlankScreen(): ReactNode {
  return <View style={[LAYOUT.fill, { backgroundColor: useColors().background }]} />;
}
