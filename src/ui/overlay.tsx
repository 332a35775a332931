import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BackButton } from '../ports/device';
import { LAYOUT } from './layout';
import { useRequiredContext } from './use-required-context';

/** True while something, such as the lock, covers the screens. */
export const CoveredContext = createContext(false);

/** Null content removes the layer. */
type SetLayer = (layerId: string, content: ReactNode) => void;

const SetLayerContext = createContext<SetLayer | null>(null);
const BackButtonContext = createContext<BackButton | null>(null);

/**
 * Draws each `Overlay` among its descendants above `children`, in the order in which they opened. React Native's
 * `Modal` is not used: on iOS, unmounting one that presents another leaves an invisible view that takes every touch.
 * An overlay sees only the contexts above its host, so the host belongs directly around the screens.
 */
export function OverlayHost({ backButton, children }: { backButton: BackButton; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(() => new Map());
  const setLayer = useCallback<SetLayer>((layerId, content) => {
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers).set(layerId, content);
      if (content === null) nextLayers.delete(layerId);
      return nextLayers;
    });
  }, []);

  return (
    <SetLayerContext value={setLayer}>
      <BackButtonContext value={backButton}>
        <View style={LAYOUT.fill}>
          {/* A flattened view would reparent the native screens each time `aria-hidden` changes. */}
          <View collapsable={false} aria-hidden={layers.size > 0} style={LAYOUT.fill}>
            {children}
          </View>
          {/* It stays mounted, because one that mounts while the keyboard is open gets no event, and no padding. */}
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[StyleSheet.absoluteFill, layers.size === 0 && styles.untouchable]}
          >
            <View style={LAYOUT.fill}>
              {[...layers].map(([layerId, content], index) => (
                <View
                  key={layerId}
                  collapsable={false}
                  aria-hidden={index < layers.size - 1}
                  style={StyleSheet.absoluteFill}
                >
                  {content}
                </View>
              ))}
            </View>
          </KeyboardAvoidingView>
        </View>
      </BackButtonContext>
    </SetLayerContext>
  );
}

/** Renders `children` in the `OverlayHost`, with the navigation and the error boundary of the screen that mounts it. */
export function Overlay({ onBack, children }: { onBack: () => void; children: ReactNode }): ReactNode {
  const layerId = useId();
  const setLayer = useRequiredContext(SetLayerContext, 'OverlayHost');
  const backButton = useRequiredContext(BackButtonContext, 'OverlayHost');
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isCovered = useContext(CoveredContext);
  const [crash, setCrash] = useState<{ error: unknown } | null>(null);
  if (crash) throw crash.error;

  const handleBack = useEffectEvent(() => {
    if (!isCovered) onBack();
    return !isCovered;
  });
  useEffect(() => backButton.subscribe(() => handleBack()), [backButton]);

  useLayoutEffect(() => {
    // Otherwise the keyboard would keep typing into a field under the overlay.
    Keyboard.dismiss();
    return () => setLayer(layerId, null);
  }, [setLayer, layerId]);

  useLayoutEffect(() => {
    setLayer(
      layerId,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ErrorBoundary fallback={null} onError={(error) => setCrash({ error })}>
            {children}
          </ErrorBoundary>
        </NavigationRouteContext>
      </NavigationContext>,
    );
  }, [setLayer, layerId, navigation, route, children]);

  return null;
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
