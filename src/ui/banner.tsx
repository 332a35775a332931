import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Column, LAYOUT, Row } from './layout';
import { Text } from './text';
import { ColorsContext, RADIUS, SPACING, type Tone, useColors } from './theme';
import { useTranslator } from './use-translator';

const ICONS = { muted: Info, primary: Info, danger: CircleAlert, success: CircleCheck, warning: TriangleAlert };

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  /** Buttons, under the message. */
  children?: ReactNode;
  onDismiss?: () => void;
}

export function Banner({ tone, title, message, children, onDismiss }: BannerProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const Icon = ICONS[tone];
  return (
    <Column style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Row gap="md">
        <Icon size={22} color={colors[tone]} />
        <View accessible role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={LAYOUT.fill}>
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text variant={title === undefined ? 'body' : 'caption'}>{message}</Text>
        </View>
        {onDismiss && (
          <IconButton icon={X} tone="muted" label={t('common.dismiss')} onPress={onDismiss} style={styles.dismiss} />
        )}
      </Row>
      {/* A soft button would merge with the banner's soft background. */}
      <ColorsContext value={{ ...colors, primarySoft: colors.card, dangerSoft: colors.card }}>{children}</ColorsContext>
    </Column>
  );
}

/** A warning compact enough for a screen's footer, where it cannot be scrolled out of sight. */
export function InlineWarning({ message }: { message: string }): ReactNode {
  const colors = useColors();
  return (
    <Row accessible role="status" aria-live="polite" style={[styles.inline, { backgroundColor: colors.warningSoft }]}>
      <TriangleAlert size={18} color={colors.warning} />
      <Text variant="barCaption" style={LAYOUT.fill}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, padding: SPACING.md },
  dismiss: { margin: -SPACING.md },
  inline: { borderRadius: RADIUS.control, paddingHorizontal: SPACING.sm, paddingVertical: 6 },
});
