import { createContext, type ReactNode, useCallback, useContext, useEffect, useRef } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { LAYOUT } from './layout';
import { SPACING } from './theme';

const RevealContext = createContext<((target: View) => void) | null>(null);

/** A vertical `ScrollView` that `ScrollIntoView` descendants can scroll. */
export function ScrollArea({
  contentStyle,
  children,
}: {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  const revealView = useCallback((target: View) => {
    viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      target.measureInWindow((_targetX, top, _targetWidth, height) => {
        const spaceAbove = top - viewportTop;
        const overflowBelow = spaceAbove + height + SPACING.xs - viewportHeight;
        const delta = Math.min(spaceAbove, Math.max(overflowBelow, 0));
        if (delta !== 0) scrollRef.current?.scrollTo({ y: offsetRef.current + delta, animated: false });
      });
    });
  }, []);

  return (
    <View ref={viewportRef} collapsable={false} style={LAYOUT.fill}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        scrollEventThrottle={16}
        onScroll={(event) => (offsetRef.current = event.nativeEvent.contentOffset.y)}
      >
        <RevealContext value={revealView}>{children}</RevealContext>
      </ScrollView>
    </View>
  );
}

interface ScrollIntoViewProps {
  isEnabled?: boolean;
  /** A change of this value scrolls again. */
  trigger?: unknown;
  children: ReactNode;
}

/** Scrolls the enclosing `ScrollArea` by the least amount that makes `children` visible. */
export function ScrollIntoView({ isEnabled = true, trigger, children }: ScrollIntoViewProps): ReactNode {
  const revealView = useContext(RevealContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isEnabled && viewRef.current) revealView?.(viewRef.current);
  }, [isEnabled, trigger, revealView]);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
