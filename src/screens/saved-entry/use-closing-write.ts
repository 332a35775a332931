import { findFocusedRoute, type NavigationState } from '@react-navigation/native';
import type { Books } from '../../books/books';
import { useGuardLastTouch } from '../../ui/tap-guard';
import { useQueryCoordinator } from '../common/query-coordinator';
import { useAppNavigation } from '../routes';
import { type SavedWork, useSetSavedEntry } from './saved-entry-context';

/** For a screen above the tabs, returns the key of the selected tab. */
function findPreviousRouteKey({ routes, index }: NavigationState): string | undefined {
  return findFocusedRoute({ routes, index: index - 1 })?.key;
}

interface ClosingWrite {
  /** Resolves once the previous screen has the new figures, so it never shows the old ones. No other query runs first. */
  write: Books['write'];
  /** Returns to the previous screen, which renders its new figures and the confirmation in the same commit. */
  closeForm: (savedWork: SavedWork | null) => void;
}

/** Wraps `write` for a form that goes back after it. */
export function useClosingWrite(write: Books['write']): ClosingWrite {
  const coordinator = useQueryCoordinator();
  const navigation = useAppNavigation();
  const setSavedEntry = useSetSavedEntry();
  const guardLastTouch = useGuardLastTouch();
  return {
    write(command, ...args) {
      const routeKey = findPreviousRouteKey(navigation.getState());
      const runWrite = (): ReturnType<typeof command> => write(command, ...args);
      return routeKey === undefined ? runWrite() : coordinator.runForRoute(routeKey, runWrite);
    },
    closeForm(savedWork) {
      coordinator.releaseResults();
      setSavedEntry(savedWork, findPreviousRouteKey(navigation.getState()));
      guardLastTouch();
      navigation.goBack();
    },
  };
}
