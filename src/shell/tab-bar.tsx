import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { TabRoutes } from '../screens/routes';
import { memoizeControl } from '../ui/memoize-control';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useTranslator } from '../ui/use-translator';

const ICONS = { Home: House, Collect: HandCoins, Customers: Users, Reports: ChartColumn, More: Menu };
// On iOS, React Native gives the role "tab" no accessibility trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onPress: () => void;
}

function TabButtonView({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const t = useTranslator();
  const tone = isSelected ? 'primary' : 'muted';
  const Icon = ICONS[name];
  return (
    <Touchable role={TAB_ROLE} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon size={22} color={useColors()[tone]} strokeWidth={isSelected ? 2.6 : 1.8} />
      <Text tone={tone} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

const TabButton = memoizeControl(TabButtonView);

/** React Navigation's own bar has twice as many views, and renders each tab whenever a screen opens over it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const style = {
    backgroundColor: colors.card,
    borderColor: colors.line,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, style]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabRoutes}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, height: 57 },
  label: { maxWidth: '100%', fontSize: 11, fontWeight: '500' },
});
