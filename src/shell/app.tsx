import type { NavigationContainerRef } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { initialWindowMetrics, type Metrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Ports } from '../ports/ports';
import { CorruptionGate } from '../screens/backup/recovery/corruption-gate';
import { RecoveryGate } from '../screens/backup/recovery/recovery-gate';
import { RestoreReviewGate } from '../screens/backup/restore/restore-review-gate';
import { PortsContext } from '../screens/common/services';
import type { Routes } from '../screens/routes';
import type { Translator } from '../text/translator';
import { TapGuard } from '../ui/tap-guard';
import { TranslatorContext } from '../ui/use-translator';
import { BooksLoader } from './books-loader';
import { BusinessProvider } from './business-provider';
import { CrashBoundary } from './crash-boundary';
import { OwnerNavigator } from './owner-navigator';
import { SecurityGate } from './security-gate';
import { ThemeProvider } from './theme-provider';
import { TodayProvider } from './today-provider';

interface AppProps {
  ports: Ports;
  translator: Translator;
  navigationRef?: Ref<NavigationContainerRef<Routes>>;
  initialMetrics?: Metrics | null;
}

export function App({ ports, translator, navigationRef, initialMetrics = initialWindowMetrics }: AppProps): ReactNode {
  return (
    <TapGuard>
      <PortsContext value={ports}>
        <TranslatorContext value={translator}>
          <SafeAreaProvider initialMetrics={initialMetrics}>
            <ThemeProvider preference="system">
              <CrashBoundary>
                <TodayProvider>
                  <BooksLoader>
                    <BusinessProvider>
                      <RecoveryGate>
                        <SecurityGate>
                          {(customerId) => (
                            <RestoreReviewGate>
                              <CorruptionGate>
                                <OwnerNavigator navigationRef={navigationRef} initialCustomerId={customerId} />
                              </CorruptionGate>
                            </RestoreReviewGate>
                          )}
                        </SecurityGate>
                      </RecoveryGate>
                    </BusinessProvider>
                  </BooksLoader>
                </TodayProvider>
              </CrashBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </TranslatorContext>
      </PortsContext>
    </TapGuard>
  );
}
