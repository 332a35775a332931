import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useContext, useDeferredValue } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON_TEXT } from '../text/common';
import { IconButton } from './button';
import { Column, LAYOUT, Row } from './layout';
import { ScrollArea, ScrollAreaContext } from './scroll-area';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';

/** True while something, such as the lock, covers the screens. A native modal would otherwise stay on top of it. */
export const CoveredContext = createContext(false);

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False when the child is a `List`. The sheet then takes the full height. */
  scrolls?: boolean;
  children?: ReactNode;
}

/**
 * Detaches a sheet's content from the screen's `ScrollArea`, and opens a nested sheet one commit after its parent.
 * Android stacks modals in order of creation, which is innermost first when the lock uncovers several at once.
 */
function SheetScope({ children }: { children: ReactNode }): ReactNode {
  const isFirstCommit = useDeferredValue(false, true);
  return (
    <CoveredContext value={isFirstCommit}>
      <ScrollAreaContext value={null}>{children}</ScrollAreaContext>
    </CoveredContext>
  );
}

/**
 * A modal bottom sheet, open for as long as it is mounted. Its children unmount while it is covered, so keep
 * typed text in the component that renders it. iOS shows a second sheet only if it is nested inside the first.
 */
export function Sheet({ title, onClose, footer, scrolls = true, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (useContext(CoveredContext)) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <SheetScope>
        <KeyboardAvoidingView behavior="padding" style={[LAYOUT.fill, { backgroundColor: colors.backdrop }]}>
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
              <IconButton icon={X} label={COMMON_TEXT.close} onPress={onClose} />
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
        </KeyboardAvoidingView>
      </SheetScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
