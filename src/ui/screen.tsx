import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, LAYOUT } from './layout';
import { memoizeContainer } from './memoize-container';
import { CoveredContext } from './overlay';
import { ScrollArea } from './scroll-area';
import { useTapGuard } from './tap-guard';
import { Text } from './text';
import { ColorsContext, HERO_COLORS, SPACING, useColors } from './theme';
import { useTranslator } from './use-translator';
import { WhenVisible } from './when-visible';

export interface ScreenProps {
  title: string;
  /** A string, or nested `Text` for a part in another tone. */
  subtitle?: ReactNode;
  /** Draws the header in the hero colour. The content, or its `List` header, must then start with a `Hero`. */
  hasHero?: boolean;
  /** Replaces the back button. Null shows nothing. A tab has no back button. */
  leading?: ReactNode;
  /** Replaces the back button's default action. */
  onBack?: () => void;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** The main action: fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a `List`, which scrolls and pads itself. */
  scrolls?: boolean;
  children?: ReactNode;
}

function useIsTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

function BackButton({ onBack }: Pick<ScreenProps, 'onBack'>): ReactNode {
  const t = useTranslator();
  const navigation = useContext(NavigationContext);
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      onPress={onBack ?? (() => navigation?.goBack())}
      style={styles.backButton}
    />
  );
}

function Heading({ title, subtitle = '' }: Pick<ScreenProps, 'title' | 'subtitle'>): ReactNode {
  return (
    <>
      <Text role="heading" aria-level={1} variant="title" numberOfLines={2}>
        {title}
      </Text>
      {subtitle !== '' && (
        <Text variant="barCaption" tone="muted">
          {subtitle}
        </Text>
      )}
    </>
  );
}

/** The last `StatusBar` to mount sets the style, and hidden screens stay mounted. */
function HeroStatusBar(): ReactNode {
  return (
    !useContext(CoveredContext) && (
      <WhenVisible>
        <StatusBar style="light" />
      </WhenVisible>
    )
  );
}

interface ScreenFrameProps extends Omit<ScreenProps, 'title' | 'subtitle' | 'onBack'> {
  heading: ReactNode;
}

function ScreenFrameView(props: ScreenFrameProps): ReactNode {
  const { leading, heading, actions, hasHero = false, footer, scrolls = true, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: useIsTab() ? 0 : insets.bottom,
  };

  return (
    // An edge-to-edge Android window does not shrink for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insetStyle.paddingBottom}
      style={[LAYOUT.fill, { backgroundColor: colors.background }]}
    >
      <View testID="screen" style={[LAYOUT.fill, insetStyle]}>
        <View style={[{ paddingTop: insets.top }, hasHero && { backgroundColor: colors.hero }]}>
          {hasHero && <HeroStatusBar />}
          <ColorsContext value={hasHero ? HERO_COLORS : colors}>
            <View style={styles.header}>
              {leading}
              <View style={LAYOUT.fill}>{heading}</View>
              {actions !== undefined && <View style={styles.actions}>{actions}</View>}
            </View>
          </ColorsContext>
        </View>
        {scrolls ? (
          <ScrollArea style={LAYOUT.fill} contentStyle={styles.content}>
            {children}
          </ScrollArea>
        ) : (
          <View style={LAYOUT.fill}>{children}</View>
        )}
        {footer !== undefined && <Column style={styles.footer}>{footer}</Column>}
      </View>
    </KeyboardAvoidingView>
  );
}

const ScreenFrame = memoizeContainer(ScreenFrameView, ['leading', 'heading', 'actions', 'children', 'footer']);

export function Screen({ title, subtitle, leading, onBack, ...frameProps }: ScreenProps): ReactNode {
  const isTab = useIsTab();
  useTapGuard(title);
  return (
    <ScreenFrame
      leading={leading === undefined && !isTab ? <BackButton onBack={onBack} /> : leading}
      heading={<Heading title={title} subtitle={subtitle} />}
      {...frameProps}
    />
  );
}

/** Fixed content, such as a search field, above the `List` of a non-scrolling `Screen`. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  actions: { flexDirection: 'row', alignItems: 'center' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
