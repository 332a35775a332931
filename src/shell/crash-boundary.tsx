import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { isCorruptionError } from '../books/database-health';
import { UnreadableScreen } from '../screens/backup/recovery/corruption-gate';
import { useAppNavigation } from '../screens/routes';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { useRouteKey } from '../ui/use-route-state';
import { useTranslator } from '../ui/use-translator';

function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useTranslator();
  if (isCorruptionError(error)) return <UnreadableScreen />;
  const footer = <Button label={t('feedback.crashAction')} onPress={resetErrorBoundary} />;
  return (
    <Screen title={t('feedback.crashTitle')} leading={null} footer={footer}>
      <EmptyState icon={LifeBuoy} title={t('feedback.crashMessage')} />
    </Screen>
  );
}

/** Replaces children that throw with a recovery screen. Its button mounts them again. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

/** `CrashBoundary` for a screen of the stack. Its button also leaves the screen, and a new route starts without the error. */
export function RouteCrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      resetKeys={[useRouteKey()]}
      onReset={({ reason }) => reason === 'imperative-api' && navigation.canGoBack() && navigation.goBack()}
    >
      {children}
    </ErrorBoundary>
  );
}
