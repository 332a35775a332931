import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { useTranslator } from '../ui/use-translator';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useTranslator();
  const footer = <Button label={t('feedback.crashAction')} onPress={resetErrorBoundary} />;
  return (
    <Screen title={t('feedback.crashTitle')} leading={null} footer={footer}>
      <EmptyState icon={LifeBuoy} title={t('feedback.crashMessage')} />
    </Screen>
  );
}

/** Replaces children that throw with a recovery screen. Its button calls `onReset`, then mounts them again. */
export function CrashBoundary({ onReset, children }: { onReset?: () => void; children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={onReset}>
      {children}
    </ErrorBoundary>
  );
}
