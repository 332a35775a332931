import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { FEEDBACK_TEXT } from '../text/common';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const footer = <Button label={FEEDBACK_TEXT.crashAction} onPress={resetErrorBoundary} />;
  return (
    <Screen title={FEEDBACK_TEXT.crashTitle} leading={null} footer={footer}>
      <EmptyState icon={LifeBuoy} title={FEEDBACK_TEXT.crashMessage} />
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
