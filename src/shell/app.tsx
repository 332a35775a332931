import type { NavigationContainerRef } from '@react-navigation/native';
import { type ReactNode, type Ref, useState } from 'react';
import { initialWindowMetrics, type Metrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { suggestLanguage } from '../domain/languages';
import type { Ports } from '../ports/ports';
import { CorruptionGate } from '../screens/backup/recovery/corruption-gate';
import { RecoveryGate } from '../screens/backup/recovery/recovery-gate';
import { RestoreReviewGate } from '../screens/backup/restore/restore-review-gate';
import { PortsContext } from '../screens/common/services';
import type { Routes } from '../screens/routes';
import { createTranslatorSource, type TranslatorSource } from '../text/languages';
import { TapGuard } from '../ui/tap-guard';
import { BooksLoader } from './books-loader';
import { BusinessProvider } from './business-provider';
import { CrashBoundary } from './crash-boundary';
import { LanguageProvider } from './language-provider';
import { OwnerNavigator } from './owner-navigator';
import { SecurityGate } from './security-gate';
import { ThemeProvider } from './theme-provider';
import { TodayProvider } from './today-provider';

interface AppProps {
  ports: Ports;
  /** Defaults to the catalogs. */
  getTranslator?: TranslatorSource;
  /** BCP 47 tags, the preferred one first. They decide the language until the books are open and the owner has chosen. */
  phoneLanguageTags?: readonly string[];
  navigationRef?: Ref<NavigationContainerRef<Routes>>;
  initialMetrics?: Metrics | null;
}

export function App(props: AppProps): ReactNode {
  const { ports, phoneLanguageTags = [], navigationRef, initialMetrics = initialWindowMetrics } = props;
  const [loadTranslator] = useState(createTranslatorSource);
  return (
    <TapGuard>
      <PortsContext value={ports}>
        <LanguageProvider
          ownerLanguage={suggestLanguage(phoneLanguageTags)}
          getTranslator={props.getTranslator ?? loadTranslator}
        >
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
        </LanguageProvider>
      </PortsContext>
    </TapGuard>
  );
}
