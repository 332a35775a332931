import { NavigationProvider } from '@react-navigation/native';
import type { NativeStackView } from '@react-navigation/native-stack';
import { type ComponentProps, type ComponentType, memo, type ReactNode, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';
import type { Routes } from '../screens/routes';
import { LAYOUT } from '../ui/layout';
import { memoizeContainer } from '../ui/memoize-container';
import { useColors } from '../ui/theme';
import { RouteCrashBoundary } from './crash-boundary';
import { SCREENS } from './screen-table';

type StackViewProps = ComponentProps<typeof NativeStackView>;
type ScreenProps = Pick<StackViewProps['descriptors'][string], 'route' | 'navigation'>;

/** The screen under one of these stays attached, because it is shown again after every bill or payment. */
const FORM_NAMES: readonly string[] = ['NewSale', 'NewPayment'] satisfies (keyof Routes)[];
/** In drawing order. Their state must be declared with `useRouteState`. */
const REUSED_NAMES: readonly (keyof Routes)[] = ['CustomerPicker', 'Ledger', 'NewSale', 'NewPayment'];

type Activity = 'detached' | 'covered' | 'onTop';

/** For react-native-screens. A detached screen keeps its views and their layout. Covering a screen changes nothing there. */
const ACTIVITY_STATES = { detached: 0, covered: 2, onTop: 2 } as const;

const SceneContainer = memoizeContainer(ScreenContainer, ['children']);
const SceneFrame = memoizeContainer<ComponentProps<typeof Screen>>(Screen, ['children']);

function Scene({ activity, children }: { activity: Activity; children: ReactNode }): ReactNode {
  const isOnTop = activity === 'onTop';
  return (
    <SceneFrame activityState={ACTIVITY_STATES[activity]} style={StyleSheet.absoluteFill}>
      <View
        collapsable={false}
        aria-hidden={!isOnTop}
        style={[LAYOUT.fill, { backgroundColor: useColors().background }]}
      >
        {children}
      </View>
    </SceneFrame>
  );
}

/** Takes the place of `descriptor.render()`, whose element has the route's key and so would mount again. */
function ReusedContent({ route, navigation }: ScreenProps): ReactNode {
  const Component = SCREENS[route.name as keyof Routes] as ComponentType<ScreenProps>;
  return (
    <NavigationProvider route={route} navigation={navigation}>
      <RouteCrashBoundary>
        <Component route={route} navigation={navigation} />
      </RouteCrashBoundary>
    </NavigationProvider>
  );
}

/** Without `route`, it keeps its last one mounted. */
const ReusedScene = memo(function ReusedScene({
  activity,
  route,
  navigation,
}: Partial<ScreenProps> & { activity: Activity }): ReactNode {
  const [lastProps, setLastProps] = useState<ScreenProps | null>(null);
  if (route && navigation && (route !== lastProps?.route || navigation !== lastProps.navigation)) {
    setLastProps({ route, navigation });
  }
  if (!lastProps) return null;
  return (
    <Scene activity={activity}>
      <ReusedContent {...lastProps} />
    </Scene>
  );
});

/**
 * Draws a stack without transitions, and keeps the daily screens mounted after they close. Opening one again then
 * updates its texts instead of creating a hundred views.
 */
export function ReusingStackView({ state: { routes }, descriptors }: StackViewProps): ReactNode {
  const topRoute = routes.at(-1);
  const coveredRoute = topRoute && FORM_NAMES.includes(topRoute.name) ? routes.at(-2) : undefined;
  // A screen that is in the stack twice is reused only for its lower route.
  const reusedRoutes = REUSED_NAMES.map((name) => routes.find((route) => route.name === name));
  // Otherwise the keyboard would keep typing into a field of a hidden screen.
  useLayoutEffect(() => () => Keyboard.dismiss(), [topRoute?.key]);

  function getActivity(route: typeof topRoute): Activity {
    if (route === topRoute) return 'onTop';
    return route && route === coveredRoute ? 'covered' : 'detached';
  }

  return (
    <SceneContainer style={LAYOUT.fill}>
      {routes
        .filter((route) => !reusedRoutes.includes(route))
        .map((route) => (
          <Scene key={route.key} activity={getActivity(route)}>
            {descriptors[route.key]?.render()}
          </Scene>
        ))}
      {reusedRoutes.map((route, index) => (
        <ReusedScene
          key={REUSED_NAMES[index]}
          activity={getActivity(route)}
          route={route}
          navigation={route && descriptors[route.key]?.navigation}
        />
      ))}
    </SceneContainer>
  );
}
