import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { Column, LAYOUT, Row, SectionTitle } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

/** How much of the line stays visible before a chip that is scrolled into view. */
const SCROLL_LEAD = 120;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({ label, isSelected, onPress, onLayout, role = 'radio' }: ChipProps): ReactNode {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primarySoft, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={[LAYOUT.grow, styles.chip, isSelected && styles.selected, colorStyle]}
    >
      <Text tone={isSelected ? 'primary' : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Value[];
  value: Value | null;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
  /** One horizontally scrolling line, instead of wrapping lines that fill the width. */
  scrolls?: boolean;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>): ReactNode {
  const { label, options, value, getLabel, onChange, scrolls = false } = props;
  const scrollRef = useRef<ScrollView>(null);
  const [initialValue] = useState(value);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(nativeEvent.layout.x - SCROLL_LEAD, 0), animated: false });
  }

  const chips = (
    <Row role="radiogroup" aria-label={label} wraps={!scrolls}>
      {options.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          onLayout={scrolls && option === initialValue && option === value ? scrollToChip : undefined}
        />
      ))}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <View>
      <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always">
        {chips}
      </ScrollView>
    </View>
  );
}

/** A `ChipGroup` under its visible label. */
export function TitledChipGroup<Value extends string | number>(props: ChipGroupProps<Value>): ReactNode {
  return (
    <Column>
      <SectionTitle>{props.label}</SectionTitle>
      <ChipGroup {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.control, borderWidth: 1, paddingHorizontal: SPACING.md + 1 },
  selected: { borderWidth: 2, paddingHorizontal: SPACING.md },
});
