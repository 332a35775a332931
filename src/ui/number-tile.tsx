import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { SPACING, useColors } from './theme';

interface NumberTileProps {
  number: number | null;
  /** Adds a check mark, which takes no room, and names it for screen readers. */
  checkLabel?: string;
}

/** A short number at the start of a row. */
export function NumberTile({ number, checkLabel }: NumberTileProps): ReactNode {
  const colors = useColors();
  const tone = checkLabel === undefined ? 'primary' : 'success';
  const tile = (
    <Text
      variant="barAction"
      tone={tone}
      align="center"
      style={[styles.tile, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      {number}
    </Text>
  );
  if (checkLabel === undefined) return tile;
  return (
    <View>
      {tile}
      <View
        role="img"
        aria-label={checkLabel}
        style={[styles.badge, { backgroundColor: colors.success, borderColor: colors.card }]}
      >
        <View style={[styles.checkMark, { borderColor: colors.card }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 40,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 9,
    borderRadius: 10,
    overflow: 'hidden',
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  badge: {
    position: 'absolute',
    top: -7,
    right: -7,
    width: 19,
    height: 19,
    alignItems: 'center',
    borderRadius: 10,
    borderWidth: 2,
  },
  // Two borders of a rotated box, which mount quicker than an SVG icon after each bill.
  checkMark: {
    width: 5,
    height: 9,
    marginTop: 2,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
});
