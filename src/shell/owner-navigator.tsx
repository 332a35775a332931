import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, type Ref, useMemo } from 'react';
import { useBusinessState, usePorts } from '../screens/common/services';
import type { Routes } from '../screens/routes';
import { SavedEntryProvider } from '../screens/saved-entry/saved-entry-context';
import { OverlayHost } from '../ui/overlay';
import { useColors } from '../ui/theme';
import { CrashBoundary } from './crash-boundary';
import { listRouteNames, SCREENS } from './screen-table';

const Stack = createNativeStackNavigator<Routes>();

function buildLedgerState(customerId: number): InitialState {
  return {
    routes: [
      { name: 'Tabs', state: { routes: [{ name: 'Customers' }] } },
      { name: 'Ledger', params: { customerId } },
    ],
  };
}

interface OwnerNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<Routes>>;
  /** The navigator starts on this customer's ledger, or on Home if it is null. */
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

  return (
    // The key discards the onboarding stack, including any restore screen, once the business exists.
    <NavigationContainer
      key={String(isOnboarded)}
      ref={navigationRef}
      initialState={initialCustomerId === null ? undefined : buildLedgerState(initialCustomerId)}
      theme={theme}
    >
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
              <Stack.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
            ))}
          </Stack.Navigator>
        </OverlayHost>
      </SavedEntryProvider>
    </NavigationContainer>
  );
}
