import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useRouteKey } from './use-route-state';

const ORIGIN = { x: 0, y: 0 };

interface ScrollPosition {
  /** Give these two to the `ScrollView`. */
  scrollRef: RefObject<ScrollView | null>;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
  getOffset: () => typeof ORIGIN;
}

/** Follows the offset of a `ScrollView`, and scrolls it back to its start for each new route of a reused screen. */
export function useScrollPosition(): ScrollPosition {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(ORIGIN);
  const routeKey = useRouteKey();
  useLayoutEffect(() => {
    const { x, y } = offsetRef.current;
    if (x !== 0 || y !== 0) scrollRef.current?.scrollTo({ ...ORIGIN, animated: false });
    offsetRef.current = ORIGIN;
  }, [routeKey]);
  return {
    scrollRef,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: (event) => (offsetRef.current = { ...event.nativeEvent.contentOffset }),
    },
    getOffset: () => offsetRef.current,
  };
}
