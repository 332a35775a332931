import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemePreference } from '../domain/business';
import { ColorsContext, DARK_COLORS, LIGHT_COLORS } from '../ui/theme';

export function ThemeProvider({
  preference,
  children,
}: {
  preference: ThemePreference;
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ColorsContext>
  );
}
