import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CollectScreen } from '../screens/collect/collect-screen';
import { CustomersScreen } from '../screens/customers/customers-screen';
import { HomeScreen } from '../screens/home/home-screen';
import { MoreScreen } from '../screens/more/more-screen';
import { ReportsScreen } from '../screens/reports/reports-screen';
import type { TabRoutes } from '../screens/routes';
import { CrashBoundary } from './crash-boundary';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Collect" component={CollectScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
