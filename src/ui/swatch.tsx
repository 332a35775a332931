import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/** The colour key beside the label of a chart series. */
export function Swatch({ style }: { style: ViewStyle }): ReactNode {
  return <View style={[styles.swatch, style]} />;
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 2 } });
