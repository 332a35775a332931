import { type ReactNode, useEffect, useState } from 'react';
import { type BooksFile, openBooksFile } from '../books/snapshot/books-file';
import { OpenFailureScreen } from '../screens/backup/recovery/open-failure-screen';
import { usePorts } from '../screens/common/services';
import { BlankScreen } from '../ui/blank-screen';
import { Card } from '../ui/layout';
import { OverlayHost } from '../ui/overlay';
import { ProgressBar } from '../ui/progress-bar';
import { Screen } from '../ui/screen';
import { Caption, Text } from '../ui/text';
import { useTranslator } from '../ui/use-translator';
import { BackupProvider } from './backup-provider';
import { BooksProvider } from './books-provider';

function UpgradeScreen({ fraction }: { fraction: number }): ReactNode {
  const t = useTranslator();
  return (
    <Screen title={t('upgrade.title')} leading={null}>
      <Card>
        <Text variant="strong">{t('upgrade.running')}</Text>
        <ProgressBar label={t('upgrade.title')} fraction={fraction} />
      </Card>
      <Caption>{t('upgrade.hint')}</Caption>
    </Screen>
  );
}

export function BooksLoader({ children }: { children: ReactNode }): ReactNode {
  const ports = usePorts();
  const [booksFile, setBooksFile] = useState<BooksFile | null>(null);
  const [upgradeFraction, setUpgradeFraction] = useState<number | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (!failure)
      openBooksFile(ports, setUpgradeFraction).then(setBooksFile, (error: unknown) => setFailure({ error }));
  }, [ports, failure]);
  useEffect(() => () => void booksFile?.books.close(), [booksFile]);

  if (failure) {
    return (
      <OverlayHost backButton={ports.backButton}>
        <OpenFailureScreen error={failure.error} onRetry={() => setFailure(null)} />
      </OverlayHost>
    );
  }
  if (!booksFile) return upgradeFraction === null ? <BlankScreen /> : <UpgradeScreen fraction={upgradeFraction} />;
  return (
    <BooksProvider books={booksFile.books}>
      <BackupProvider booksFile={booksFile}>{children}</BackupProvider>
    </BooksProvider>
  );
}
