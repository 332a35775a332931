import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, type Ref, useMemo } from 'react';
import { Platform } from 'react-native';
import { useQueryCoordinator } from '../screens/common/query-coordinator';
import { useBusinessState, usePorts } from '../screens/common/services';
import { DraftStoreContext } from '../screens/common/use-draft';
import type { Routes } from '../screens/routes';
import { SavedEntryProvider } from '../screens/saved-entry/saved-entry-context';
import { BlankScreen } from '../ui/blank-screen';
import { OverlayHost } from '../ui/overlay';
import { useColors } from '../ui/theme';
import { CrashBoundary } from './crash-boundary';
import { listRouteNames, SCREENS } from './screen-table';
import { useDraftStore } from './use-draft-store';

const Stack = createNativeStackNavigator<Routes>();

// Android detaches the screen under a card, and has to attach and draw it again after each bill. Under a transparent
// modal it stays, and the form's own background covers it. On iOS a modal would lose the swipe back.
const ENTRY_FORM_OPTIONS: NativeStackNavigationOptions = {
  presentation: Platform.OS === 'ios' ? 'card' : 'transparentModal',
};

const ROUTE_OPTIONS: Partial<Record<keyof Routes, NativeStackNavigationOptions>> = {
  NewSale: ENTRY_FORM_OPTIONS,
  NewPayment: ENTRY_FORM_OPTIONS,
};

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
              screenLayout={({ navigation, children }) => (
                <CrashBoundary onReset={() => navigation.canGoBack() && navigation.goBack()}>{children}</CrashBoundary>
              )}
            >
              {listRouteNames(isOnboarded).map((name) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={SCREENS[name] as ComponentType}
                  options={ROUTE_OPTIONS[name]}
                />
              ))}
            </Stack.Navigator>
          </OverlayHost>
        </SavedEntryProvider>
      </DraftStoreContext>
    </NavigationContainer>
  );
}
