import { findFocusedRoute, type NavigationState } from '@react-navigation/native';
import type { Books } from '../../books/books';
import { useAppNavigation } from '../routes';
import { useQueryCoordinator } from './query-coordinator';

/** For a screen above the tabs, returns the key of the selected tab. */
function findPreviousRouteKey({ routes, index }: NavigationState): string | undefined {
  return findFocusedRoute({ routes, index: index - 1 })?.key;
}

/**
 * Wraps `write` for a form that goes back after it. The result resolves once the previous screen has the new figures,
 * so that screen never shows the old ones, and no other query runs first.
 */
export function useClosingWrite(write: Books['write']): Books['write'] {
  const coordinator = useQueryCoordinator();
  const navigation = useAppNavigation();
  return (command, ...args) => {
    const routeKey = findPreviousRouteKey(navigation.getState());
    const runWrite = (): ReturnType<typeof command> => write(command, ...args);
    return routeKey === undefined ? runWrite() : coordinator.runForRoute(routeKey, runWrite);
  };
}
