import Fish from 'lucide-react-native/icons/fish';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getLogoDataUri, type Logo } from '../domain/business';
import { RADIUS, useColors } from './theme';

const AVATAR_SIZE = 40;

/** The business's logo, or a fish where it has none. */
export function LogoMark({ logo }: { logo: Logo | null }): ReactNode {
  const colors = useColors();
  if (logo)
    return <Image aria-hidden source={{ uri: getLogoDataUri(logo) }} resizeMode="contain" style={styles.logo} />;
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors.primarySoft }]}>
      <Fish size={22} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  logo: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: RADIUS.control },
});
