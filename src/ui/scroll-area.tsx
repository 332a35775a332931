import { createContext, type ReactNode, useCallback, useContext, useEffect, useRef } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { memoizeContainer } from './memoize-container';
import { SPACING } from './theme';
import { useScrollPosition } from './use-scroll-position';

interface ScrollTarget {
  view: View;
  /** The edge that stays visible if the view is taller than the viewport. */
  edge: 'top' | 'bottom';
}

/** Scrolls to `target`, and again on each resize of the viewport until the returned function is called. */
type KeepVisible = (target: ScrollTarget) => () => void;

const ScrollAreaContext = createContext<KeepVisible | null>(null);

interface ScrollAreaProps {
  style: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

function ScrollAreaView({ style, contentStyle, children }: ScrollAreaProps): ReactNode {
  const viewportRef = useRef<View>(null);
  const { scrollRef, scrollProps, getOffset } = useScrollPosition();
  const targetRef = useRef<ScrollTarget>(null);

  const scrollToTarget = useCallback(() => {
    const target = targetRef.current;
    if (!target) return;
    viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      target.view.measureInWindow((_targetX, top, _targetWidth, height) => {
        const spaceAbove = top - viewportTop;
        const overflowBelow = spaceAbove + height + SPACING.xs - viewportHeight;
        const delta =
          target.edge === 'top'
            ? Math.min(spaceAbove, Math.max(overflowBelow, 0))
            : Math.max(overflowBelow, Math.min(spaceAbove, 0));
        if (Math.abs(delta) >= 1) scrollRef.current?.scrollTo({ y: getOffset().y + delta, animated: false });
      });
    });
  }, [scrollRef, getOffset]);

  const keepVisible = useCallback<KeepVisible>(
    (target) => {
      targetRef.current = target;
      scrollToTarget();
      return () => {
        if (targetRef.current === target) targetRef.current = null;
      };
    },
    [scrollToTarget],
  );

  return (
    // The keyboard, the keypad and a warning in the footer each shrink the viewport after a field becomes active.
    <View ref={viewportRef} collapsable={false} onLayout={scrollToTarget} style={style}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        {...scrollProps}
      >
        <ScrollAreaContext value={keepVisible}>{children}</ScrollAreaContext>
      </ScrollView>
    </View>
  );
}

/** A vertical `ScrollView` that `ScrollIntoView` descendants can scroll. */
export const ScrollArea = memoizeContainer(ScrollAreaView, ['children']);

interface ScrollIntoViewProps {
  isEnabled?: boolean;
  /** A change of this value scrolls again. */
  trigger?: unknown;
  edge?: ScrollTarget['edge'];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls the enclosing `ScrollArea` by the least amount that makes `children` visible. */
export function ScrollIntoView({
  isEnabled = true,
  trigger,
  edge = 'top',
  style,
  children,
}: ScrollIntoViewProps): ReactNode {
  const keepVisible = useContext(ScrollAreaContext);
  const viewRef = useRef<View>(null);
  useEffect(
    () => (isEnabled && viewRef.current ? keepVisible?.({ view: viewRef.current, edge }) : undefined),
    [isEnabled, trigger, edge, keepVisible],
  );
  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
