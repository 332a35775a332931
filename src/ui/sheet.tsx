import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, LAYOUT, Row } from './layout';
import { Overlay } from './overlay';
import { ScrollArea } from './scroll-area';
import { useTapGuard } from './tap-guard';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { useTranslator } from './use-translator';
import { WhenVisible } from './when-visible';

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False when the child is a `List`. The sheet then takes the full height. */
  scrolls?: boolean;
  children?: ReactNode;
}

/** It renders in the host, so it has the app's colours even when a `Hero` opens it. */
function SheetPanel({ title, onClose, footer, scrolls = true, children }: SheetProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[LAYOUT.fill, { backgroundColor: colors.backdrop }]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[scrolls && LAYOUT.fill, { minHeight: insets.top + SPACING.xl }]}
      />
      <View
        style={[
          styles.sheet,
          !scrolls && LAYOUT.fill,
          { backgroundColor: colors.background, paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="title" style={LAYOUT.fill}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        {scrolls ? (
          <ScrollArea style={LAYOUT.shrink} contentStyle={styles.content}>
            {children}
          </ScrollArea>
        ) : (
          <View style={LAYOUT.fill}>{children}</View>
        )}
        {footer !== undefined && <Column style={styles.footer}>{footer}</Column>}
      </View>
    </View>
  );
}

/** A bottom sheet, open for as long as it is mounted and its screen is the visible one. */
export function Sheet(props: SheetProps): ReactNode {
  useTapGuard(props.title);
  return (
    <WhenVisible>
      <Overlay onBack={props.onClose}>
        <SheetPanel {...props} />
      </Overlay>
    </WhenVisible>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
