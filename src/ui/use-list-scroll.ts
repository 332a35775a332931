import { NavigationContext } from '@react-navigation/native';
import { type RefObject, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';
import { useRouteKey } from './use-route-state';

interface ListScroll extends Pick<ScrollViewProps, 'onScroll'> {
  listRef: RefObject<FlatList | null>;
  isAtTop: boolean;
}

/** Follows whether a list is at its top. It scrolls there for a new route, and when `resetKey` gets a defined value. */
export function useListScroll(resetKey: string | number | undefined): ListScroll {
  const listRef = useRef<FlatList>(null);
  const navigation = useContext(NavigationContext);
  const routeKey = useRouteKey();
  const [isAtTop, setIsAtTop] = useState(true);
  const scrollToTop = useEffectEvent(() => {
    if (!isAtTop) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => {
    if (resetKey !== undefined) scrollToTop();
  }, [resetKey]);
  // A screen that is removed from under another gets no blur event.
  useEffect(() => scrollToTop(), [routeKey]);
  // A reused screen drops its scrolled rows when it closes, which would otherwise delay its next opening.
  useEffect(
    () =>
      navigation?.addListener('blur', () => {
        if (navigation.getState().routes.some(({ key }) => key === routeKey)) return;
        scrollToTop();
        setIsAtTop(true);
      }),
    [navigation, routeKey],
  );
  return { listRef, isAtTop, onScroll: ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0) };
}
