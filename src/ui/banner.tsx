import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, LAYOUT, Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, type Tone, useColors } from './theme';

const ICONS = { muted: Info, primary: Info, danger: CircleAlert, success: CircleCheck, warning: TriangleAlert };

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  /** Buttons, under the message. */
  children?: ReactNode;
}

export function Banner({ tone, title, message, children }: BannerProps): ReactNode {
  const colors = useColors();
  const Icon = ICONS[tone];
  return (
    <Column style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Row gap="md" accessible role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
        <Icon size={22} color={colors[tone]} />
        <View style={LAYOUT.fill}>
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text variant={title === undefined ? 'body' : 'caption'}>{message}</Text>
        </View>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: RADIUS.card, padding: SPACING.md } });
