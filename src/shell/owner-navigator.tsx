import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { type ComponentType, type ReactNode, type Ref, useMemo } from 'react';
import { useQueryCoordinator } from '../screens/common/query-coordinator';
import { useBusinessState, usePorts } from '../screens/common/services';
import { DraftStoreContext } from '../screens/common/use-draft';
import type { Routes } from '../screens/routes';
import { SavedEntryProvider } from '../screens/saved-entry/saved-entry-context';
import { BlankScreen } from '../ui/blank-screen';
import { OverlayHost } from '../ui/overlay';
import { useColors } from '../ui/theme';
import { RouteCrashBoundary } from './crash-boundary';
import { listRouteNames, SCREENS } from './screen-table';
import { Stack } from './stack-navigator';
import { useDraftStore } from './use-draft-store';

function buildInitialState(draftRoutes: InitialState['routes'], customerId: number | null): InitialState | undefined {
  if (draftRoutes.length > 0) return { routes: draftRoutes };
  if (customerId === null) return undefined;
  return {
    routes: [
      { name: 'Tabs', state: { routes: [{ name: 'Customers' }] } },
      { name: 'Ledger', params: { customerId } },
    ],
  };
}

interface OwnerNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<Routes>>;
  /** Without a draft to reopen, the navigator starts on this customer's ledger, or on Home if it is null. */
  initialCustomerId: number | null;
}

export function OwnerNavigator({ navigationRef, initialCustomerId }: OwnerNavigatorProps): ReactNode {
  const { isOnboarded } = useBusinessState();
  const { backButton } = usePorts();
  const { background, card, text, primary, line } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card, text, primary, border: line } }),
    [background, card, text, primary, line],
  );
  const coordinator = useQueryCoordinator();
  const drafts = useDraftStore();
  if (!drafts) return <BlankScreen />;

  return (
    // The key discards the onboarding stack, including any restore screen, once the business exists.
    <NavigationContainer
      key={String(isOnboarded)}
      ref={navigationRef}
      initialState={buildInitialState(drafts.routes, initialCustomerId)}
      onStateChange={(state) => {
        coordinator.handleNavigation();
        if (state) drafts.store.setRoutes(state.routes);
      }}
      theme={theme}
    >
      <DraftStoreContext value={drafts.store}>
        <SavedEntryProvider>
          <OverlayHost backButton={backButton}>
            <Stack.Navigator
              // A transition would add its duration twice to each of a morning's hundred bills.
              screenOptions={{ headerShown: false, animation: 'none' }}
              screenLayout={({ children }) => <RouteCrashBoundary>{children}</RouteCrashBoundary>}
            >
              {listRouteNames(isOnboarded).map((name) => (
                <Stack.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
              ))}
            </Stack.Navigator>
          </OverlayHost>
        </SavedEntryProvider>
      </DraftStoreContext>
    </NavigationContainer>
  );
}
