import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CollectScreen } from '../screens/collect/collect-screen';
import { CustomersScreen } from '../screens/customers/customers-screen';
import { HomeScreen } from '../screens/home/home-screen';
import { MoreScreen } from '../screens/more/more-screen';
import { ReportsScreen } from '../screens/reports/reports-screen';
import type { TabRoutes } from '../screens/routes';
import { useColors } from '../ui/theme';
import { useTranslator } from '../ui/use-translator';
import { CrashBoundary } from './crash-boundary';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 58;
const TABS = [
  { name: 'Home', component: HomeScreen, Icon: House },
  { name: 'Collect', component: CollectScreen, Icon: HandCoins },
  { name: 'Customers', component: CustomersScreen, Icon: Users },
  { name: 'Reports', component: ReportsScreen, Icon: ChartColumn },
  { name: 'More', component: MoreScreen, Icon: Menu },
] as const;

export function TabNavigator(): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        // A label also takes its tab's padding, which "Customers" needs on a screen 320 dp wide.
        tabBarLabelStyle: { fontSize: 11, marginHorizontal: -5, maxWidth: '120%' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, component, Icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ color, focused }) => <Icon size={22} color={color} strokeWidth={focused ? 2.6 : 1.8} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
