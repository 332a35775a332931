import type { ReactNode, Ref } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Column, Row, SectionTitle } from './layout';
import { memoizeContainer } from './memoize-container';
import { memoizeControl } from './memoize-control';
import { Text } from './text';
import { MIN_TOUCH_SIZE, useColors } from './theme';
import { Touchable } from './touchable';
import { useRouteState } from './use-route-state';
import { useScrollPosition } from './use-scroll-position';

/** How much of the line stays visible before a chip that is scrolled into view. */
const SCROLL_LEAD = 120;

interface ChipProps {
  label: string;
  /** A smaller second line. */
  detail?: string;
  /** Without it the chip is a button, such as one that fills in a field or opens more choices. */
  isSelected?: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** For a row of fixed height: it shrinks to fit, and grows little with large text. */
  isCompact?: boolean;
  style?: ViewStyle;
  onLayout?: (event: LayoutChangeEvent) => void;
}

const TEXT_VARIANTS = {
  regular: { label: 'body', labelOverDetail: 'strong', detail: 'caption' },
  compact: { label: 'barBody', labelOverDetail: 'barAction', detail: 'barCaption' },
} as const;

function ChipView(props: ChipProps): ReactNode {
  const { label, detail, isSelected, onPress, onLayout, style, role = 'radio', isCompact = false } = props;
  const variants = TEXT_VARIANTS[isCompact ? 'compact' : 'regular'];
  const colors = useColors();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={[
        styles.chip,
        isCompact && styles.compact,
        { backgroundColor: isSelected ? colors.primary : colors.chip },
        style,
      ]}
    >
      <Text
        variant={detail === undefined ? variants.label : variants.labelOverDetail}
        numberOfLines={isCompact ? 2 : undefined}
        tone={isSelected ? 'onPrimary' : 'text'}
        align="center"
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text
          variant={variants.detail}
          numberOfLines={isCompact ? 1 : undefined}
          tone={isSelected ? 'onPrimary' : 'muted'}
          align="center"
        >
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

export const Chip = memoizeControl(ChipView);

function ChipLineView({ children, ...props }: ScrollViewProps & { ref: Ref<ScrollView> }): ReactNode {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always" {...props}>
        {children}
      </ScrollView>
    </View>
  );
}

const ChipLine = memoizeContainer(ChipLineView, ['children']);

interface ChipGroupProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Value[];
  value: Value | null;
  getLabel: (option: Value) => string;
  getDetail?: (option: Value) => string | undefined;
  onChange: (option: Value) => void;
  /** One horizontally scrolling line, instead of wrapping lines. */
  scrolls?: boolean;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>): ReactNode {
  const { label, options, value, getLabel, getDetail, onChange, scrolls = false } = props;
  const { scrollRef, scrollProps } = useScrollPosition();
  const [initialValue] = useRouteState(value);
  const selectOption = useLatestCallback(onChange);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(nativeEvent.layout.x - SCROLL_LEAD, 0), animated: false });
  }

  const chips = (
    <Row role="radiogroup" aria-label={label} wraps={!scrolls}>
      {options.map((option, index) => (
        <Chip
          key={index}
          label={getLabel(option)}
          detail={getDetail?.(option)}
          isSelected={option === value}
          onPress={() => selectOption(option)}
          onLayout={scrolls && option === initialValue && option === value ? scrollToChip : undefined}
        />
      ))}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <ChipLine ref={scrollRef} {...scrollProps}>
      {chips}
    </ChipLine>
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
  chip: { maxWidth: '100%', borderRadius: MIN_TOUCH_SIZE / 2, paddingHorizontal: 14, paddingVertical: 2 },
  compact: { flexShrink: 1, paddingHorizontal: 9 },
});
