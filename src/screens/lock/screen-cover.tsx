import { type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../ui/layout';
import { CoveredContext } from '../../ui/overlay';
import { useColors } from '../../ui/theme';
import { usePorts } from '../common/services';

interface ScreenCoverProps {
  /** Shown in place of `children`, which stay mounted but cannot be seen, focused or read aloud. Null shows them. */
  cover: ReactNode;
  /** Hides the app in the app switcher, and until the lock has handled the resume event. */
  hidesInBackground: boolean;
  children: ReactNode;
}

export function ScreenCover({ cover, hidesInBackground, children }: ScreenCoverProps): ReactNode {
  const { lifecycle, security } = usePorts();
  const colors = useColors();
  const [isInBackground, setIsInBackground] = useState(false);
  const isCovered = cover !== null;
  const isHidden = isCovered || (hidesInBackground && isInBackground);

  useEffect(() => lifecycle.subscribe((state) => setIsInBackground(state === 'background')), [lifecycle]);
  useEffect(() => {
    if (!hidesInBackground) return;
    security.appSwitcher.setPreviewHidden(true);
    return () => security.appSwitcher.setPreviewHidden(false);
  }, [security, hidesInBackground]);

  return (
    <View style={[LAYOUT.fill, { backgroundColor: colors.background }]}>
      <View
        // A flattened view would reparent the native screens each time these props change.
        collapsable={false}
        aria-hidden={isCovered}
        style={[LAYOUT.fill, isCovered && styles.covered, isHidden && styles.transparent]}
      >
        <CoveredContext value={isHidden}>{children}</CoveredContext>
      </View>
      {cover}
    </View>
  );
}

const styles = StyleSheet.create({
  covered: Platform.select({
    // On iOS, `display: 'none'` destroys the native views, navigation stack included. A transparent view takes no focus.
    ios: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
  transparent: { opacity: 0 },
});
