import FileDown from 'lucide-react-native/icons/file-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { LICENCE_FILE_NAME } from '../../licence/licence-file';
import {
  buyLicence,
  findInstalledLicence,
  importLicence,
  type InstalledLicence,
  type InstallResult,
  restorePurchase,
} from '../../licence/licensing';
import { formatDate } from '../../text/format-date';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { Card, Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { ExpectedError } from '../common/failures';
import { useBooks, usePorts } from '../common/services';
import { useAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useShare } from '../common/use-share';

function StatusCard({ licence }: { licence: InstalledLicence | null }): ReactNode {
  const t = useTranslator();
  return (
    <Card accessible gap="xs">
      <Caption>{t('licence.status')}</Caption>
      <Text variant="display" tone={licence ? 'success' : 'text'}>
        {licence ? t('licence.licensed') : t('licence.free')}
      </Text>
      <Text>{licence ? licence.licensee : t('licence.freeMessage')}</Text>
      {licence && <Caption>{t('licence.issueDate', { date: formatDate(t, licence.issuedOn) })}</Caption>}
    </Card>
  );
}

type InstallLicence = () => Promise<InstallResult>;

export function LicenceScreen(): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const ports = usePorts();
  const { licenceProvider: provider, licencePublicKey } = ports.security;
  const licence = useBooksQuery((context) => findInstalledLicence(context, ports));
  const share = useShare();
  const [isInstalled, setIsInstalled] = useState(false);
  const installation = useAction({
    // A cancelled installation succeeds without saving anything.
    kind: 'check',
    async execute(installLicence: InstallLicence) {
      setIsInstalled(false);
      const result = await installLicence();
      if (result === 'cancelled') return;
      if (result !== 'installed') throw new ExpectedError(result, (t) => t(`licence.results.${result}`));
      ports.haptics.playFeedback('success');
      setIsInstalled(true);
    },
  });

  function exportFile(bytes: Uint8Array): void {
    share.run((sharing) =>
      sharing.shareFile({ fileName: LICENCE_FILE_NAME, mimeType: 'application/octet-stream', bytes }),
    );
  }

  if (licence === undefined) return <Screen title={t('licence.title')} />;

  const footer = (
    <>
      {isInstalled && <Banner tone="success" message={t('licence.results.installed')} />}
      <FailureNotice failure={installation.failure} />
      <FailureNotice failure={share.failure} />
      {provider && !licence && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('licence.restore')}
            disabled={installation.isRunning}
            onPress={() => installation.run(() => restorePurchase(books, ports, provider))}
          />
          <Button
            label={t('licence.buy')}
            disabled={installation.isRunning}
            onPress={() => installation.run(() => buyLicence(books, ports, provider))}
          />
        </ButtonRow>
      )}
    </>
  );

  return (
    <Screen title={t('licence.title')} footer={footer}>
      <StatusCard licence={licence} />
      <Section title={t('licence.moveTitle')}>
        {licence && (
          <ListRow
            icon={Share2}
            title={t('licence.export')}
            subtitle={t('licence.exportHint')}
            onPress={() => exportFile(licence.file)}
          />
        )}
        {licencePublicKey !== null && (
          <ListRow
            icon={FileDown}
            title={t('licence.import')}
            subtitle={t('licence.importHint')}
            onPress={() => installation.run(() => importLicence(books, ports))}
          />
        )}
      </Section>
    </Screen>
  );
}
