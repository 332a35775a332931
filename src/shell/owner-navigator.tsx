import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, type Ref, useMemo } from 'react';
import type { Routes } from '../screens/navigation';
import { OnboardingScreen } from '../screens/onboarding/onboarding-screen';
import { BACKUP_SCREENS } from '../screens/routes/backup-routes';
import { IMPORT_SCREENS } from '../screens/routes/import-routes';
import { OFFICE_SCREENS } from '../screens/routes/office-routes';
import { REPORT_SCREENS } from '../screens/routes/report-routes';
import { SECURITY_SCREENS } from '../screens/routes/security-routes';
import { TRADING_SCREENS } from '../screens/routes/trading-routes';
import { SavedEntryProvider } from '../screens/saved-entry/saved-entry-context';
import { useBusinessState } from '../screens/common/services';
import { useColors } from '../ui/theme';
import { CrashBoundary } from './crash-boundary';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<Routes>();

const ONBOARDING_SCREENS = { Onboarding: OnboardingScreen, ...BACKUP_SCREENS };
const OWNER_SCREENS = {
  Tabs: TabNavigator,
  ...TRADING_SCREENS,
  ...OFFICE_SCREENS,
  ...REPORT_SCREENS,
  ...IMPORT_SCREENS,
  ...BACKUP_SCREENS,
  ...SECURITY_SCREENS,
};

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
      documentTitle={{ enabled: false }}
    >
      <SavedEntryProvider>
        <Stack.Navigator
          // A transition would add its duration twice to each of a morning's hundred bills.
          screenOptions={{ headerShown: false, animation: 'none' }}
          screenLayout={({ navigation, children }) => (
            <CrashBoundary onReset={() => navigation.canGoBack() && navigation.goBack()}>{children}</CrashBoundary>
          )}
        >
          {Object.entries(isOnboarded ? OWNER_SCREENS : ONBOARDING_SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name as keyof Routes} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </SavedEntryProvider>
    </NavigationContainer>
  );
}
